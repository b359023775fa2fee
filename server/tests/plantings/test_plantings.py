from tests.support.community import create_item, find_pin, list_ids, put_item
from tests.support.errors import get_error
from tests.support.trees import OAK


def test_planting_is_on_the_map_with_its_species(ranger):
    planting = create_item(ranger, "planting", speciesTaxonId=OAK)

    pin = find_pin(ranger, planting)

    assert (pin["speciesTaxonId"], pin["mission"]) == (OAK, "newlyPlanted")


def test_species_may_be_one_that_the_catalogue_lacks(ranger):
    planting = create_item(ranger, "planting", speciesName="Omas Apfel „Gravensteiner“")

    assert planting.body["speciesName"] == "Omas Apfel „Gravensteiner“"
    assert planting.body["speciesTaxonId"] is None


def test_unknown_taxon_id_is_refused(ranger):
    response = put_item(ranger, "planting", speciesTaxonId="no-such-tree")

    assert get_error(response) == (422, "SPECIES_UNKNOWN")


def test_blank_species_name_is_refused(ranger):
    assert get_error(put_item(ranger, "planting", speciesName=" ")) == (422, "INVALID_REQUEST")


def test_local_date_ahead_of_utc_is_accepted_and_not_shifted(ranger):
    planting = create_item(
        ranger, "planting", plantedOn="2027-01-12", capturedAt="2027-01-12T00:10:00+14:00"
    )

    assert ranger.get(planting.path).json()["plantedOn"] == "2027-01-12"


def test_date_after_the_local_capture_date_is_refused(ranger):
    response = put_item(
        ranger, "planting", plantedOn="2027-01-12", capturedAt="2027-01-11T23:50:00-11:00"
    )

    assert get_error(response) == (422, "PLANTED_IN_FUTURE")


def test_own_list_has_the_callers_plantings_newest_first(ranger, other_ranger):
    older, newer = create_item(ranger, "planting"), create_item(ranger, "planting")
    create_item(other_ranger, "planting")

    assert list_ids(ranger, "/me/plantings") == [newer.id, older.id]

from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.errors import get_error
from tests.support.trees import DEGREES_PER_METRE, OAK, build_tree_upload, create_tree, put_tree
from tests.support.waiting import run_concurrently
from treeward.rewards.models import LedgerEntry
from treeward.trees.models import SpeciesState, Tree


@pytest.fixture
def inventory_tree(session):
    tree = Tree(
        id=uuid4(), lat=48.1, lng=16.37, species_state=SpeciesState.CONFIRMED, species_taxon_id=OAK
    )
    session.add(tree)
    session.flush()
    return tree


def scan_existing_tree(account, tree_id, distance_metres=5, scan_id=None):
    lat = 48.1 + distance_metres * DEGREES_PER_METRE
    return put_tree(account, scan_id, lat=lat, existingTreeId=str(tree_id))


def test_confirmed_scan_is_stored_as_an_active_tree(ranger):
    tree = create_tree(ranger, confidence=0.8)

    assert (tree["status"], tree["speciesState"]) == ("active", "confirmed")
    assert (tree["speciesName"], tree["confidence"]) == ("Quercus robur", 0.8)


def test_scan_earns_five_eit(ranger):
    assert create_tree(ranger)["award"]["amount"] == ranger.get_balance() == 5


def test_unknown_scan_is_active_without_a_species(ranger):
    tree = create_tree(ranger, speciesTaxonId=None, isSpeciesUnknown=True)

    assert (tree["status"], tree["speciesState"], tree["speciesName"]) == (
        "active",
        "unknown",
        None,
    )


def test_simultaneous_repeats_store_one_tree_and_one_ledger_row(ranger, session):
    path, upload = f"/trees/{uuid4()}", build_tree_upload(ranger)

    responses = run_concurrently([lambda: ranger.put(path, json=upload)] * 6)

    assert {response.status_code for response in responses} == {200}
    assert session.scalar(select(func.count(Tree.id))) == 1
    assert session.scalar(select(func.count(LedgerEntry.id))) == 1


def test_repeat_returns_the_stored_tree(ranger):
    tree = create_tree(ranger)

    assert put_tree(ranger, tree["id"], lat=10).json() == tree


def test_id_of_another_user_gives_409(ranger, other_ranger):
    assert get_error(put_tree(other_ranger, create_tree(ranger)["id"])) == (409, "ID_IN_USE")


def test_late_put_does_not_recreate_a_deleted_tree(ranger):
    tree = create_tree(ranger)
    ranger.delete(f"/trees/{tree['id']}")

    assert get_error(put_tree(ranger, tree["id"])) == (410, "TREE_REMOVED")


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": 0, "lng": 0},
        {"lat": 90.1},
        {"lng": "nan"},
        {"capturedAt": "2027-01-11T10:00:00"},
        {"capturedAt": "0001-01-01T00:00:00+14:00"},
        {"capturedAt": "2027-01-11T10:00:00+23:00"},
        {"confidence": 1.5},
    ],
    ids=str,
)
def test_invalid_field_is_refused(ranger, fields):
    assert get_error(put_tree(ranger, **fields)) == (422, "INVALID_REQUEST")


@pytest.mark.parametrize("offset", ["+14:00", "-12:00"])
def test_capture_time_in_a_distant_time_zone_is_accepted(ranger, offset):
    assert put_tree(ranger, capturedAt=f"2027-01-11T23:59:00{offset}").status_code == 200


def test_refused_scan_leaves_its_photo_attachable(ranger):
    upload = build_tree_upload(ranger, speciesTaxonId="no-such-species")
    assert get_error(ranger.put(f"/trees/{uuid4()}", json=upload)) == (422, "SPECIES_UNKNOWN")

    assert put_tree(ranger, photoKey=upload["photoKey"]).status_code == 200


def test_nearby_lists_trees_within_15_metres_nearest_first(ranger):
    trees = {
        metres: create_tree(ranger, lat=48.1 + metres * DEGREES_PER_METRE) for metres in (14, 16, 5)
    }

    items = ranger.get("/trees/nearby", params={"lat": 48.1, "lng": 16.37}).json()["items"]

    assert [item["tree"]["id"] for item in items] == [trees[5]["id"], trees[14]["id"]]


def test_first_photo_of_an_existing_tree_earns_the_award(ranger, inventory_tree):
    tree = scan_existing_tree(ranger, inventory_tree.id).json()

    assert tree["id"] == str(inventory_tree.id)
    assert ranger.get(f"/media/{tree['photoKey']}").status_code == 200
    assert tree["award"]["amount"] == 5


def test_later_scan_of_an_existing_tree_changes_and_earns_nothing(ranger, other_ranger):
    tree = create_tree(ranger, lat=48.1)

    response = scan_existing_tree(other_ranger, tree["id"])

    assert response.json()["photoKey"] == tree["photoKey"]
    assert other_ranger.get_balance() == 0


def test_repeated_scan_of_an_existing_tree_earns_once(ranger, inventory_tree):
    scan_id = uuid4()
    scan_existing_tree(ranger, inventory_tree.id, scan_id=scan_id)

    scan_existing_tree(ranger, inventory_tree.id, scan_id=scan_id).raise_for_status()

    assert ranger.get_balance() == 5


def test_existing_tree_beyond_15_metres_is_refused(ranger, inventory_tree):
    response = scan_existing_tree(ranger, inventory_tree.id, distance_metres=16)

    assert get_error(response) == (422, "TREE_TOO_FAR")


def test_own_trees_are_paged_newest_first(ranger, monkeypatch):
    monkeypatch.setattr("treeward.pagination.PAGE_SIZE", 2)
    tree_ids = [create_tree(ranger)["id"] for _ in range(3)]

    first_page = ranger.get("/me/trees?relation=scanned").json()
    last_page = ranger.get(f"/me/trees?relation=scanned&cursor={first_page['nextCursor']}").json()

    assert [tree["id"] for tree in first_page["items"] + last_page["items"]] == tree_ids[::-1]
    assert last_page["nextCursor"] is None

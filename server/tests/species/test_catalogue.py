import re
from collections import Counter

import pytest

from treeward.errors import ApiError
from treeward.species.catalogue import (
    CrownForm,
    LeafType,
    find_genus,
    find_species,
    get_species_or_raise,
    list_species,
    read_rows,
)


def test_catalogue_has_at_least_150_species():
    assert len(list_species()) >= 150


@pytest.mark.parametrize("column", ["taxon_id", "scientific_name", "name_en", "name_de"])
def test_identifiers_and_names_are_unique(column):
    counts = Counter(row[column] for row in read_rows("species.csv"))

    assert [value for value, count in counts.items() if count > 1] == []


def test_taxon_ids_are_url_safe():
    taxon_ids = [species.taxon_id for species in list_species()]

    assert [value for value in taxon_ids if not re.fullmatch(r"[a-z]+(-[a-z]+)+", value)] == []


def test_every_species_has_a_short_hint_in_both_languages():
    hints = [hint for species in list_species() for hint in (species.hint_en, species.hint_de)]

    assert [hint for hint in hints if not 20 <= len(hint) <= 90] == []


def test_every_genus_with_several_species_has_names():
    counts = Counter(species.genus for species in list_species())

    assert [genus for genus, count in counts.items() if count > 1 and not find_genus(genus)] == []


def test_every_drawing_is_used_by_a_species():
    assert {species.crown_form for species in list_species()} == set(CrownForm)
    assert {species.leaf_type for species in list_species()} == set(LeafType)


def test_genus_of_a_hybrid_is_its_first_word():
    assert find_species("platanus-x-hispanica").genus == "Platanus"


def test_get_species_or_raise_refuses_an_unknown_taxon_id():
    with pytest.raises(ApiError) as raised:
        get_species_or_raise("quercus-imaginaria")

    assert (raised.value.status_code, raised.value.code) == (422, "SPECIES_UNKNOWN")

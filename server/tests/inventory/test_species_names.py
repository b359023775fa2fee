import pytest

from treeward.inventory.species_names import match_species
from treeward.species.catalogue import list_species


@pytest.mark.parametrize(
    ("name", "expected_taxon_id"),
    [
        ("ACER PLATANOIDES", "acer-platanoides"),
        ("Acer platanoides 'Columnare'", "acer-platanoides"),
        ("acer  platanoides L. (Spitzahorn)", "acer-platanoides"),
        ("Acer platanoides cv. Globosum", "acer-platanoides"),
        ("Platanus ×hispanica", "platanus-x-hispanica"),
        ("Platanus hispanica", "platanus-x-hispanica"),
        ("Platanus X acerifolia ‘Tremonia’", "platanus-x-hispanica"),
        ("Tilia x euchlora", "tilia-euchlora"),
    ],
)
def test_name_variant_matches_its_species(name, expected_taxon_id):
    assert match_species(name).taxon_id == expected_taxon_id


@pytest.mark.parametrize("name", ["Tilia spec.", "Tilia", "Populus 'Alba'", "Acer truncatum", "?"])
def test_name_that_the_catalogue_lacks_matches_nothing(name):
    assert match_species(name) is None


def test_every_catalogue_name_matches_itself():
    assert [match_species(species.scientific_name) for species in list_species()] == list_species()

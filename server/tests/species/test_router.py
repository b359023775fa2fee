from treeward.species.catalogue import find_species, list_species


def test_get_species_returns_the_whole_catalogue_without_sign_in(client):
    items = client.get("/species").json()["items"]

    assert [item["taxonId"] for item in items] == [species.taxon_id for species in list_species()]


def test_get_species_describes_a_species_in_both_languages(client):
    oak = find_species("quercus-robur")

    assert {
        "taxonId": "quercus-robur",
        "scientificName": "Quercus robur",
        "genus": "Quercus",
        "names": {"en": "English oak", "de": "Stiel-Eiche"},
        "hints": {"en": oak.hint_en, "de": oak.hint_de},
        "crownForm": "oak",
        "leafType": "english-oak",
    } in client.get("/species").json()["items"]

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from treeward.recognition.location_prior import Neighbour
from treeward.recognition.model_directory import ImageModel, ModelMetadata
from treeward.recognition.recogniser import Recogniser
from treeward.species.catalogue import list_species

ENGLISH_OAK = "quercus-robur"
SESSILE_OAK = "quercus-petraea"
MAPLE = "acer-platanoides"
LINDEN = "tilia-cordata"
UNLABELLED_LINDEN = "tilia-tomentosa"
TAXON_IDS = [species.taxon_id for species in list_species()]
LABELS = [label for label in [*TAXON_IDS, "not_plant"] if label != UNLABELLED_LINDEN]

recogniser = Recogniser(ImageModel(ModelMetadata(labels=LABELS, image_size=32), session=None))

neighbour_lists = st.lists(
    st.builds(
        Neighbour,
        st.sampled_from(TAXON_IDS),
        st.floats(0, 1000),
    )
)


def create_logits(probabilities):
    return np.log([probabilities.get(label, 1e-6) for label in LABELS])


def recognise(*photos, neighbours=()):
    return recogniser.recognise_logits([create_logits(photo) for photo in photos], neighbours)


def list_taxon_ids(recognition):
    return [suggestion.taxon_id for suggestion in recognition.suggestions]


def test_three_suggestions_are_ordered_by_confidence():
    recognition = recognise({ENGLISH_OAK: 0.2, MAPLE: 0.5, LINDEN: 0.3})

    assert list_taxon_ids(recognition) == [MAPLE, LINDEN, ENGLISH_OAK]


def test_an_empty_area_keeps_the_confidence_of_the_photo():
    recognition = recognise({MAPLE: 0.7, LINDEN: 0.3})

    assert recognition.suggestions[0].confidence == pytest.approx(0.7, abs=0.03)


def test_nearby_trees_decide_an_ambiguous_photo():
    recognition = recognise({MAPLE: 0.6, LINDEN: 0.4}, neighbours=[Neighbour(LINDEN, 30)])

    assert list_taxon_ids(recognition)[:2] == [LINDEN, MAPLE]


def test_a_near_tree_outweighs_a_distant_one():
    neighbours = [Neighbour(MAPLE, 300), Neighbour(LINDEN, 20)]

    assert list_taxon_ids(recognise({MAPLE: 0.5, LINDEN: 0.5}, neighbours=neighbours))[0] == LINDEN


def test_one_distant_tree_does_not_overturn_the_photo():
    recognition = recognise({MAPLE: 0.7, LINDEN: 0.3}, neighbours=[Neighbour(LINDEN, 900)])

    assert list_taxon_ids(recognition)[0] == MAPLE


def test_a_clear_photo_of_a_locally_new_species_wins_in_an_avenue():
    avenue = [Neighbour(LINDEN, distance) for distance in range(5, 1000, 5)]

    assert list_taxon_ids(recognise({MAPLE: 0.92, LINDEN: 0.08}, neighbours=avenue))[0] == MAPLE


@given(neighbour_lists)
def test_confidences_are_probabilities_for_any_neighbours(neighbours):
    recognition = recognise({MAPLE: 0.6, LINDEN: 0.4}, neighbours=neighbours)

    assert 0 < sum(suggestion.confidence for suggestion in recognition.suggestions) <= 1.001


def test_a_species_without_a_model_output_is_suggested_from_genus_and_location():
    neighbours = [Neighbour(UNLABELLED_LINDEN, 20)] * 5

    recognition = recognise({LINDEN: 0.6, MAPLE: 0.4}, neighbours=neighbours)

    assert list_taxon_ids(recognition)[0] == UNLABELLED_LINDEN


def test_several_photos_give_the_species_that_they_share():
    recognition = recognise({MAPLE: 0.6, LINDEN: 0.4}, {ENGLISH_OAK: 0.6, LINDEN: 0.4})

    assert list_taxon_ids(recognition)[0] == LINDEN


def test_a_photo_without_a_plant_gets_no_suggestions_even_among_trees():
    recognition = recognise({"not_plant": 0.9, MAPLE: 0.1}, neighbours=[Neighbour(MAPLE, 5)])

    assert (recognition.is_plant, recognition.suggestions, recognition.genus) == (False, [], None)


def test_a_photo_without_a_plant_is_ignored_beside_one_with_a_plant():
    leaf = {LINDEN: 0.7, MAPLE: 0.3}

    assert recognise({"not_plant": 0.9, MAPLE: 0.1}, leaf) == recognise(leaf)


def test_the_genus_is_named_when_only_the_species_is_uncertain():
    recognition = recognise({ENGLISH_OAK: 0.5, SESSILE_OAK: 0.45, MAPLE: 0.05})

    assert recognition.genus.model_dump() == {
        "scientificName": "Quercus",
        "names": {"en": "an oak", "de": "eine Eiche"},
    }


def test_a_certain_species_has_no_genus_line():
    recognition = recognise({ENGLISH_OAK: 0.95, SESSILE_OAK: 0.05})

    assert (recognition.genus, recognition.is_low_confidence) == (None, False)


def test_an_uncertain_genus_has_low_confidence_and_no_genus_line():
    recognition = recognise({ENGLISH_OAK: 0.4, MAPLE: 0.3, LINDEN: 0.3})

    assert (recognition.genus, recognition.is_low_confidence) == (None, True)

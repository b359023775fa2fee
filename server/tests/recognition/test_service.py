import pytest

from tests.recognition.factories import POSITION, add_tree
from tests.support.trees import MAPLE, OAK
from treeward.recognition.location_prior import NEIGHBOUR_RADIUS_METRES
from treeward.recognition.service import list_neighbours
from treeward.trees.models import SpeciesState, TreeStatus


def test_neighbours_are_confirmed_trees_with_their_distance(session):
    add_tree(session, MAPLE, distance_metres=200)
    add_tree(session, OAK, distance_metres=20)

    assert list_neighbours(session, POSITION) == [
        (OAK, pytest.approx(20, abs=1)),
        (MAPLE, pytest.approx(200, abs=1)),
    ]


@pytest.mark.parametrize(
    "columns",
    [
        {"species_state": SpeciesState.SUGGESTED},
        {"status": TreeStatus.REMOVED},
        {"status": TreeStatus.FLAGGED},
        {"is_hidden": True},
        {"species_taxon_id": None, "species_name": "Acer truncatum"},
        {"distance_metres": NEIGHBOUR_RADIUS_METRES + 50},
    ],
)
def test_unconfirmed_withdrawn_and_distant_trees_are_not_neighbours(session, columns):
    add_tree(session, OAK, **columns)

    assert list_neighbours(session, POSITION) == []

from uuid import uuid4

from tests.support.trees import DEGREES_PER_METRE
from treeward.geography import Position
from treeward.trees.models import SpeciesState, Tree

POSITION = Position(lat=48.2, lng=16.37)


def add_tree(session, taxon_id, distance_metres=20, **columns):
    """Store a confirmed tree `distance_metres` north of POSITION."""
    defaults = {
        "id": uuid4(),
        "lat": POSITION.lat + distance_metres * DEGREES_PER_METRE,
        "lng": POSITION.lng,
        "species_state": SpeciesState.CONFIRMED,
        "species_taxon_id": taxon_id,
    }
    session.add(Tree(**defaults | columns))
    session.flush()

from collections.abc import Sequence
from functools import cache

from PIL import Image
from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.config import get_settings
from treeward.geography import Position, create_point
from treeward.recognition.location_prior import (
    MAX_NEIGHBOUR_COUNT,
    NEIGHBOUR_RADIUS_METRES,
    Neighbour,
)
from treeward.recognition.model_directory import BUNDLED_MODEL_DIRECTORY, load_image_model
from treeward.recognition.recogniser import Recogniser
from treeward.recognition.schemas import Recognition
from treeward.trees.models import SpeciesState, Tree, TreeStatus

# A species that the server filled in is not confirmed, so the model never learns from itself.
IS_CONFIRMED_TREE = (
    (Tree.species_state == SpeciesState.CONFIRMED)
    & (Tree.status == TreeStatus.ACTIVE)
    & ~Tree.is_hidden
    & Tree.species_taxon_id.is_not(None)
)


@cache
def load_recogniser() -> Recogniser:
    """Raises ModelDirectoryError if the configured directory does not follow the contract."""
    directory = get_settings().recognition_model_directory or BUNDLED_MODEL_DIRECTORY
    return Recogniser(load_image_model(directory))


def list_neighbours(session: Session, position: Position | None) -> list[Neighbour]:
    """Return the confirmed trees that are nearest to `position`."""
    if position is None:
        return []
    distance = Tree.location.distance_centroid(create_point(position.lat, position.lng))
    rows = session.execute(
        select(Tree.species_taxon_id, distance)
        .where(
            IS_CONFIRMED_TREE, Tree.is_within(position.lat, position.lng, NEIGHBOUR_RADIUS_METRES)
        )
        .order_by(distance)
        .limit(MAX_NEIGHBOUR_COUNT)
    )
    return [Neighbour(*row) for row in rows]


def recognise_species(
    session: Session, images: Sequence[Image.Image], position: Position | None
) -> Recognition:
    """Return one result for RGB `images` of one tree."""
    return load_recogniser().recognise_images(images, list_neighbours(session, position))

"""Recognition of the scans that were saved without a species."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.database import open_transaction
from treeward.errors import InvalidInputError
from treeward.events.publisher import publish_user_event
from treeward.events.schemas import SpeciesRecognisedEvent
from treeward.geography import Position
from treeward.jobs import celery_app, enqueue_after_commit
from treeward.media.photos import RECOGNITION_SIZE_PIXELS, decode_photo
from treeward.media.storage import Variant, get_media_path
from treeward.recognition.service import recognise_species
from treeward.trees.models import SpeciesState, Tree
from treeward.trees.scans import RECOGNISE_TREE_TASK
from treeward.trees.schemas import StoredSuggestion
from treeward.trees.service import assign_species, find_locked_tree, publish_tree

logger = logging.getLogger(__name__)

OVERDUE_RECOGNITION_AGE = timedelta(minutes=1)
MAX_REQUEUED_TREE_COUNT = 200


def suggest_species(session: Session, tree: Tree) -> list[StoredSuggestion]:
    if tree.photo_key is None:
        return []
    try:
        content = get_media_path(tree.photo_key, Variant.PHOTO).read_bytes()
        image = decode_photo(content, RECOGNITION_SIZE_PIXELS)
    except (FileNotFoundError, InvalidInputError):
        # Retrying cannot help, and the tree must not stay pending.
        logger.exception("The photo of tree %s is missing or corrupt", tree.id)
        return []
    recognition = recognise_species(session, [image], Position(lat=tree.lat, lng=tree.lng))
    return [StoredSuggestion.model_validate(entry) for entry in recognition.suggestions]


@celery_app.task(name=RECOGNISE_TREE_TASK)
def recognise_tree(tree_id: str) -> None:
    with open_transaction() as session:
        tree = find_locked_tree(session, UUID(tree_id))
        if tree is None or tree.species_state is not SpeciesState.PENDING:
            return
        suggestions = suggest_species(session, tree)
        tree.suggestions = [suggestion.model_dump() for suggestion in suggestions]
        if suggestions:
            best = suggestions[0]
            assign_species(session, tree, best.taxon_id, SpeciesState.SUGGESTED, best.confidence)
        else:
            tree.species_state = SpeciesState.UNKNOWN
        publish_tree(session, tree)
        if tree.created_by is not None:
            publish_user_event(session, tree.created_by, SpeciesRecognisedEvent(tree_id=tree.id))


@celery_app.task
def requeue_overdue_recognitions() -> None:
    """Recover the tasks that a Redis outage or a killed worker lost."""
    with open_transaction() as session:
        tree_ids = session.scalars(
            select(Tree.id)
            .where(
                Tree.species_state == SpeciesState.PENDING,
                Tree.created_at < get_current_time() - OVERDUE_RECOGNITION_AGE,
            )
            .order_by(Tree.created_at)
            .limit(MAX_REQUEUED_TREE_COUNT)
        )
        for tree_id in tree_ids:
            enqueue_after_commit(session, RECOGNISE_TREE_TASK, str(tree_id))

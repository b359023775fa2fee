"""Stores an uploaded scan as a new tree or as a sighting of an existing one."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.database import acquire_advisory_lock
from treeward.errors import InvalidInputError
from treeward.items.service import require_same_user
from treeward.jobs import enqueue_after_commit
from treeward.media.models import MediaKind
from treeward.media.service import attach_media, delete_media
from treeward.rewards.models import Activity
from treeward.rewards.service import grant_award
from treeward.trees.models import Sighting, SpeciesState, Tree
from treeward.trees.schemas import TreeUpload
from treeward.trees.service import (
    SAME_TREE_RADIUS_METRES,
    assign_species,
    get_tree_or_raise,
    publish_tree,
)
from treeward.users.models import User

RECOGNISE_TREE_TASK = "treeward.trees.tasks.recognise_tree"


def store_scan(session: Session, user: User, scan_id: UUID, upload: TreeUpload) -> Tree:
    """Idempotent: a repeat of `scan_id` returns the stored tree and changes nothing."""
    acquire_advisory_lock(session, f"scan:{scan_id}")
    if tree := session.get(Tree, scan_id):
        require_same_user(tree.created_by, user)
        return get_tree_or_raise(session, tree.id, user)
    if sighting := session.get(Sighting, scan_id):
        require_same_user(sighting.user_id, user)
        return get_tree_or_raise(session, sighting.tree_id, user)
    if upload.existing_tree_id is not None:
        tree = get_tree_or_raise(session, upload.existing_tree_id, user, for_update=True)
        record_sighting(session, user, scan_id, upload, tree)
        return tree
    return create_tree(session, user, scan_id, upload)


def create_tree(session: Session, user: User, tree_id: UUID, upload: TreeUpload) -> Tree:
    photo = attach_media(session, user, upload.photo_key, MediaKind.PHOTO)
    tree = Tree(
        id=tree_id,
        lat=upload.lat,
        lng=upload.lng,
        accuracy_metres=upload.accuracy_metres,
        photo_key=photo.key,
        species_state=SpeciesState.PENDING,
        created_by=user.id,
        captured_at=upload.captured_at,
    )
    if upload.species_taxon_id is not None or upload.is_species_unknown:
        assign_species(
            session, tree, upload.species_taxon_id, SpeciesState.CONFIRMED, upload.confidence
        )
    else:
        enqueue_after_commit(session, RECOGNISE_TREE_TASK, str(tree.id))
    publish_tree(session, tree)
    session.add(tree)
    grant_award(session, user.id, Activity.SCAN, tree.id, photo=photo)
    return tree


def record_sighting(
    session: Session, user: User, scan_id: UUID, upload: TreeUpload, tree: Tree
) -> None:
    """Only a tree's first photo is kept and earns the award."""
    is_in_range = session.scalar(
        select(Tree.is_within(upload.lat, upload.lng, SAME_TREE_RADIUS_METRES)).where(
            Tree.id == tree.id
        )
    )
    if not is_in_range:
        raise InvalidInputError(
            "TREE_TOO_FAR", f"existingTreeId is more than {SAME_TREE_RADIUS_METRES} m away."
        )
    photo = attach_media(session, user, upload.photo_key, MediaKind.PHOTO)
    session.add(Sighting(id=scan_id, tree_id=tree.id, user_id=user.id))
    if tree.photo_key is not None:
        delete_media(session, photo.key)
        return
    tree.photo_key = photo.key
    photo.is_public = tree.is_public
    publish_tree(session, tree)
    grant_award(session, user.id, Activity.SCAN, scan_id, photo=photo)

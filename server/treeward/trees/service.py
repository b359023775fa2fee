"""Reading trees, and the state changes that every writer shares."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from treeward.database import acquire_advisory_lock
from treeward.errors import ConflictError, ForbiddenError
from treeward.geography import Position
from treeward.items.models import ItemType
from treeward.items.service import (
    ItemNotFoundError,
    ItemRemovedError,
    delete_item,
    is_author_or_moderator,
)
from treeward.map.models import Mission, PinType
from treeward.map.pins import put_pin, remove_pin
from treeward.map.schemas import Pin
from treeward.media.service import delete_media
from treeward.rewards.models import Activity
from treeward.rewards.service import reverse_award
from treeward.species.catalogue import get_species_or_raise
from treeward.stories.models import Story
from treeward.trees.models import Sighting, SpeciesState, Tree, TreeStatus
from treeward.trees.schemas import NearbyTree, TreeSummary
from treeward.users.models import User

DUPLICATE_RADIUS_METRES = 3
SAME_TREE_RADIUS_METRES = 15
MAX_NEARBY_TREE_COUNT = 10

IS_TREE_PUBLIC: ColumnElement[bool] = (Tree.status != TreeStatus.REMOVED) & ~Tree.is_hidden


def find_locked_tree(session: Session, tree_id: UUID) -> Tree | None:
    return session.get(Tree, tree_id, with_for_update={"key_share": True}, populate_existing=True)


def get_tree_or_raise(
    session: Session, tree_id: UUID, viewer: User | None, *, for_update: bool = False
) -> Tree:
    tree = find_locked_tree(session, tree_id) if for_update else session.get(Tree, tree_id)
    if tree is not None and tree.status is TreeStatus.REMOVED:
        raise ItemRemovedError(ItemType.TREE)
    if tree is None or (tree.is_hidden and not is_author_or_moderator(tree.created_by, viewer)):
        raise ItemNotFoundError(ItemType.TREE)
    return tree


def require_active_tree(tree: Tree) -> None:
    if tree.status is not TreeStatus.ACTIVE:
        raise ConflictError("TREE_NOT_ACTIVE", f"The tree's status is {tree.status}, not active.")


def list_nearby_trees(session: Session, position: Position) -> list[NearbyTree]:
    distance = Tree.measure_distance(position.lat, position.lng)
    rows = session.execute(
        select(Tree, distance)
        .where(IS_TREE_PUBLIC, Tree.is_within(position.lat, position.lng, SAME_TREE_RADIUS_METRES))
        .order_by(distance)
        .limit(MAX_NEARBY_TREE_COUNT)
    )
    return [
        NearbyTree(tree=TreeSummary.model_validate(tree), distance_metres=round(metres, 1))
        for tree, metres in rows
    ]


def derive_tree_mission(*, has_photo: bool, is_guarded: bool) -> Mission:
    if not has_photo:
        return Mission.NEEDS_PHOTO
    return Mission.GUARDED if is_guarded else Mission.NEEDS_GUARDIAN


def derive_tree_status(tree: Tree) -> TreeStatus:
    if tree.is_hidden or tree.is_possible_duplicate:
        return TreeStatus.FLAGGED
    if tree.species_state is SpeciesState.PENDING:
        return TreeStatus.PENDING
    return TreeStatus.ACTIVE


def publish_tree(session: Session, tree: Tree) -> None:
    """Update the status and the pin. Call it after every change to a tree that is not removed."""
    tree.status = derive_tree_status(tree)
    if tree.is_hidden:
        remove_pin(session, PinType.TREE, tree.id)
        return
    is_guarded = tree.guardian_id is not None
    pin = Pin(
        id=tree.id,
        type=PinType.TREE,
        lat=tree.lat,
        lng=tree.lng,
        species_taxon_id=tree.species_taxon_id,
        mission=derive_tree_mission(has_photo=tree.photo_key is not None, is_guarded=is_guarded),
        is_guarded=is_guarded,
    )
    put_pin(session, pin)


def find_duplicate_id(session: Session, tree: Tree, taxon_id: str) -> UUID | None:
    # Without the lock, two simultaneous scans of one tree would not see each other.
    acquire_advisory_lock(session, f"duplicates:{taxon_id}")
    return session.scalar(
        select(Tree.id)
        .where(
            Tree.is_within(tree.lat, tree.lng, DUPLICATE_RADIUS_METRES),
            Tree.species_taxon_id == taxon_id,
            Tree.status != TreeStatus.REMOVED,
            Tree.id != tree.id,
            Tree.duplicate_of_id.is_distinct_from(tree.id),
        )
        .order_by(Tree.created_at)
        .limit(1)
    )


def lock_duplicates(session: Session, original: Tree) -> Sequence[Tree]:
    return session.scalars(
        select(Tree)
        .where(Tree.duplicate_of_id == original.id)
        .order_by(Tree.created_at)
        .with_for_update(key_share=True)
    ).all()


def recheck_duplicates(session: Session, duplicates: Sequence[Tree]) -> None:
    """Call it after their original was removed or got another species."""
    for duplicate in duplicates:
        taxon_id = duplicate.species_taxon_id
        duplicate.duplicate_of_id = (
            find_duplicate_id(session, duplicate, taxon_id) if taxon_id else None
        )
        publish_tree(session, duplicate)


def assign_species(
    session: Session,
    tree: Tree,
    taxon_id: str | None,
    state: SpeciesState,
    confidence: float | None,
) -> None:
    """Set the species and run the duplicate check. No `taxon_id` means Unknown."""
    species = get_species_or_raise(taxon_id) if taxon_id is not None else None
    tree.duplicate_of_id = find_duplicate_id(session, tree, species.taxon_id) if species else None
    tree.species_state = state if species else SpeciesState.UNKNOWN
    tree.species_taxon_id = taxon_id
    tree.species_name = species.scientific_name if species else None
    tree.confidence = confidence if species else None


def correct_species(session: Session, tree: Tree, user: User, taxon_id: str | None) -> None:
    if not is_author_or_moderator(tree.created_by, user):
        raise ForbiddenError("NOT_OWNER", "Only the creator or a moderator can set the species.")
    confidences = {entry["taxonId"]: entry["confidence"] for entry in tree.suggestions or []}
    confidences[tree.species_taxon_id] = tree.confidence
    duplicates = lock_duplicates(session, tree) if taxon_id != tree.species_taxon_id else []
    assign_species(session, tree, taxon_id, SpeciesState.CONFIRMED, confidences.get(taxon_id))
    publish_tree(session, tree)
    recheck_duplicates(session, duplicates)


def delete_own_tree(session: Session, tree: Tree, user: User) -> None:
    if tree.created_by != user.id:
        raise ForbiddenError("NOT_OWNER", "Only the creator can delete a tree.")
    if tree.guardian_id not in (None, user.id):
        raise ConflictError("TREE_HAS_GUARDIAN", "Another user guards this tree.")
    remove_tree(session, tree)


def remove_tree(session: Session, tree: Tree) -> None:
    """Replace a locked tree with its tombstone, delete its stories and reverse its awards."""
    duplicates = lock_duplicates(session, tree)
    photo_key = tree.photo_key
    tree.status = TreeStatus.REMOVED
    tree.guardian_id = tree.guarded_since = tree.duplicate_of_id = tree.photo_key = None
    if tree.species_state is SpeciesState.PENDING:
        tree.species_state = SpeciesState.UNKNOWN
    delete_media(session, photo_key)
    remove_pin(session, PinType.TREE, tree.id)
    for story in session.scalars(select(Story).filter_by(tree_id=tree.id).with_for_update()).all():
        delete_item(session, story)

    recheck_duplicates(session, duplicates)

    reverse_award(session, tree.created_by, Activity.SCAN, tree.id)
    for sighting in session.scalars(select(Sighting).where(Sighting.tree_id == tree.id)):
        reverse_award(session, sighting.user_id, Activity.SCAN, sighting.id)

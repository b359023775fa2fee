"""A user's scans: the trees that the user created and those that the user sighted."""

from uuid import UUID

from sqlalchemy import func, select, union_all
from sqlalchemy.orm import Session

from treeward.progress.schemas import FoundSpecies
from treeward.trees.models import Sighting, Tree, TreeStatus

TREE_COLUMNS = (Tree.id.label("tree_id"), Tree.species_taxon_id)
IS_NOT_REMOVED = Tree.status != TreeStatus.REMOVED

SCANS = union_all(
    select(Tree.created_by.label("user_id"), Tree.created_at, *TREE_COLUMNS).where(
        IS_NOT_REMOVED, Tree.created_by.is_not(None)
    ),
    select(Sighting.user_id, Sighting.created_at, *TREE_COLUMNS).join(Tree).where(IS_NOT_REMOVED),
).subquery("scans")


def list_found_species(session: Session, user_id: UUID) -> list[FoundSpecies]:
    first_found_at = func.min(SCANS.c.created_at).label("first_found_at")
    rows = session.execute(
        select(
            SCANS.c.species_taxon_id.label("taxon_id"),
            func.count(SCANS.c.tree_id.distinct()).label("tree_count"),
            first_found_at,
        )
        .where(SCANS.c.user_id == user_id, SCANS.c.species_taxon_id.is_not(None))
        .group_by(SCANS.c.species_taxon_id)
        .order_by(first_found_at.desc())
    )
    return [FoundSpecies.model_validate(row) for row in rows]

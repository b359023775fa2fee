from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from treeward.atlas.models import AtlasEntry
from treeward.atlas.schemas import AtlasKind, WasteAtlas
from treeward.games.quiz.waste_kinds import WASTE_KINDS


def get_unlocked_kind_ids(session: Session, user_id: UUID) -> set[int]:
    return set(
        session.scalars(select(AtlasEntry.waste_kind_id).where(AtlasEntry.user_id == user_id))
    )


def unlock_kinds(session: Session, user_id: UUID, kind_ids: Sequence[int]) -> list[int]:
    """Return those of `kind_ids` that were locked, in the given order."""
    if not kind_ids:
        return []
    # Concurrent runs insert in the same order, so they cannot deadlock.
    rows = [{"user_id": user_id, "waste_kind_id": kind_id} for kind_id in sorted(kind_ids)]
    statement = insert(AtlasEntry).values(rows).on_conflict_do_nothing()
    new_kind_ids = set(session.scalars(statement.returning(AtlasEntry.waste_kind_id)))
    return [kind_id for kind_id in kind_ids if kind_id in new_kind_ids]


def get_atlas(session: Session, user_id: UUID) -> WasteAtlas:
    entries = session.scalars(select(AtlasEntry).where(AtlasEntry.user_id == user_id))
    unlock_times = {entry.waste_kind_id: entry.first_at for entry in entries}
    return WasteAtlas(
        kinds=[
            AtlasKind(id=kind.id, slug=kind.slug, bin=kind.bin, first_at=unlock_times.get(kind.id))
            for kind in WASTE_KINDS
        ]
    )

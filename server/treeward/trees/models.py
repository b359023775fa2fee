from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from treeward.clock import get_current_time
from treeward.database import Base
from treeward.geography import LocatedMixin
from treeward.items.models import ItemType
from treeward.users.models import User

IS_UNCATALOGUED_SQL = "species_taxon_id IS NULL AND species_name IS NOT NULL AND status = 'active'"


class TreeStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    FLAGGED = "flagged"
    # A tombstone, so that a late PUT cannot recreate the tree.
    REMOVED = "removed"


class SpeciesState(StrEnum):
    PENDING = "pending"
    SUGGESTED = "suggested"
    CONFIRMED = "confirmed"
    UNKNOWN = "unknown"


def create_partial_index(*column_names: str, condition: str, unique: bool = False) -> Index:
    return Index(None, *column_names, unique=unique, postgresql_where=text(condition))


class Tree(LocatedMixin, Base):
    __tablename__ = "trees"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        # Most trees are imported and have no user or photo, so these indexes are partial.
        create_partial_index("created_by", "created_at", "id", condition="created_by IS NOT NULL"),
        create_partial_index(
            "guardian_id", "guarded_since", "id", condition="guardian_id IS NOT NULL"
        ),
        create_partial_index("photo_key", condition="photo_key IS NOT NULL", unique=True),
        create_partial_index("duplicate_of_id", condition="duplicate_of_id IS NOT NULL"),
        create_partial_index("created_at", condition="species_state = 'pending'"),
        create_partial_index(
            "source_name", "source_id", condition="source_id IS NOT NULL", unique=True
        ),
        create_partial_index("created_at", "id", condition="photo_key IS NOT NULL"),
        create_partial_index("species_name", condition=IS_UNCATALOGUED_SQL),
    )

    item_type: ClassVar[ItemType] = ItemType.TREE

    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[TreeStatus] = mapped_column(default=TreeStatus.ACTIVE)
    species_state: Mapped[SpeciesState]
    species_taxon_id: Mapped[str | None]
    # The scientific name. An imported tree can have one that the catalogue lacks.
    species_name: Mapped[str | None]
    confidence: Mapped[float | None]
    suggestions: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    accuracy_metres: Mapped[float | None]
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("media.key", ondelete="SET NULL"))
    guardian_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    guarded_since: Mapped[datetime | None]
    duplicate_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("trees.id"))
    is_hidden: Mapped[bool] = mapped_column(default=False, server_default="false")
    source_name: Mapped[str | None]
    source_id: Mapped[str | None]
    planting_year: Mapped[int | None]
    circumference_cm: Mapped[float | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    captured_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    creator: Mapped[User | None] = relationship(foreign_keys=[created_by], lazy="raise")
    guardian: Mapped[User | None] = relationship(foreign_keys=[guardian_id], lazy="raise")

    @property
    def is_possible_duplicate(self) -> bool:
        return self.duplicate_of_id is not None

    @property
    def is_public(self) -> bool:
        return self.status is not TreeStatus.REMOVED and not self.is_hidden

    @property
    def media_key(self) -> str | None:
        return self.photo_key


class Sighting(Base):
    """A scan of a tree that was already on the map. Its ID is the scan's client-made ID."""

    __tablename__ = "sightings"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    tree_id: Mapped[UUID] = mapped_column(ForeignKey("trees.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

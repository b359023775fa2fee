from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from treeward.clock import get_current_time
from treeward.database import Base
from treeward.trees.models import Tree


class Rarity(StrEnum):
    COMMON = "common"
    UNCOMMON = "uncommon"
    RARE = "rare"


class Card(Base):
    """The species and the rarity are those of the moment of crafting."""

    __tablename__ = "cards"
    __table_args__ = (
        UniqueConstraint("tree_id", "owner_id"),
        Index(None, "owner_id", "crafted_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    tree_id: Mapped[UUID] = mapped_column(ForeignKey("trees.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    species_taxon_id: Mapped[str | None]
    species_name: Mapped[str]
    rarity: Mapped[Rarity]
    # The row stays, so that crafting again restores the same card and cannot change its rarity.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    crafted_at: Mapped[datetime] = mapped_column(default=get_current_time)

    tree: Mapped[Tree] = relationship(lazy="selectin")

    @property
    def is_tree_available(self) -> bool:
        return self.tree.is_public

    @property
    def photo_key(self) -> str | None:
        return self.tree.photo_key if self.tree.is_public else None

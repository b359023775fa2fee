from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from treeward.items.models import ItemType, UserItem
from treeward.media.audio import MAX_AUDIO_SECONDS


class Story(UserItem):
    __tablename__ = "stories"
    __table_args__ = (
        CheckConstraint(f"duration_sec BETWEEN 1 AND {MAX_AUDIO_SECONDS}", name="duration_range"),
        Index(None, "tree_id", "created_at", "id"),
    )

    item_type = ItemType.STORY

    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True
    )
    tree_id: Mapped[UUID] = mapped_column(ForeignKey("trees.id"))
    audio_key: Mapped[str] = mapped_column(ForeignKey("media.key", ondelete="CASCADE"), unique=True)
    duration_sec: Mapped[int]

    @property
    def media_key(self) -> str:
        return self.audio_key

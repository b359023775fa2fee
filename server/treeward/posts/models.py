from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from treeward.items.models import ItemType, PhotoItem

MAX_POST_LENGTH = 300


class Post(PhotoItem):
    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint(f"char_length(text) BETWEEN 1 AND {MAX_POST_LENGTH}", name="text_length"),
        Index(None, "created_at", "id"),
        Index(None, "created_by", "created_at", "id"),
    )

    item_type = ItemType.POST

    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), nullable=False
    )
    text: Mapped[str]

    @property
    def author_id(self) -> UUID | None:
        return self.created_by

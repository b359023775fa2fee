"""What reports, plantings, posts and stories have in common."""

from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from treeward.clock import get_current_time
from treeward.database import Base
from treeward.users.models import User


class ItemType(StrEnum):
    TREE = "tree"
    REPORT = "report"
    PLANTING = "planting"
    POST = "post"
    STORY = "story"


class UserItem(Base):
    """Content that a user uploads under a client-made ID, and that other users can flag."""

    __abstract__ = True

    item_type: ClassVar[ItemType]

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Items that account deletion removes override this column with ON DELETE CASCADE.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def author(cls) -> Mapped[User | None]:
        return relationship(User, lazy="selectin")

    @property
    def media_key(self) -> str | None:
        raise NotImplementedError

    @property
    def is_public(self) -> bool:
        return not self.is_hidden


class PhotoItem(UserItem):
    __abstract__ = True

    photo_key: Mapped[str | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL"), unique=True
    )

    @property
    def media_key(self) -> str | None:
        return self.photo_key


class Tombstone(Base):
    """The ID of a deleted item, so that a late PUT cannot recreate it and its link gives 410."""

    __tablename__ = "tombstones"

    item_type: Mapped[ItemType] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True)

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from treeward.clock import get_current_time
from treeward.database import Base
from treeward.items.models import ItemType
from treeward.users.models import User


class FlagReason(StrEnum):
    WRONG_SPECIES = "wrongSpecies"
    NOT_THERE = "notThere"
    OFFENSIVE = "offensive"
    PRIVACY = "privacy"
    SPAM = "spam"
    OTHER = "other"


class DecisionAction(StrEnum):
    KEEP = "keep"
    REMOVE = "remove"
    VERIFY = "verify"
    REJECT = "reject"
    RESOLVE = "resolve"


class Flag(Base):
    """Kept after review, so that the same users cannot hide the item a second time."""

    __tablename__ = "flags"
    __table_args__ = (
        UniqueConstraint("item_type", "item_id", "user_id"),
        Index(None, "created_at", "id", postgresql_where=text("NOT is_reviewed")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    item_type: Mapped[ItemType]
    item_id: Mapped[UUID]
    # The flag outlives the account, or an item that it hid would drop out of the queue.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[FlagReason]
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Block(Base):
    """`user_id` does not see the posts and stories of `blocked_user_id`."""

    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("user_id <> blocked_user_id", name="distinct_users"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Decision(Base):
    """The audit log of moderation. It outlives the item and the moderator's account."""

    __tablename__ = "moderation_decisions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    item_type: Mapped[ItemType]
    item_id: Mapped[UUID]
    action: Mapped[DecisionAction]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    moderator: Mapped[User | None] = relationship(lazy="selectin")

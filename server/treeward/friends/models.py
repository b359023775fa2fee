from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from treeward.clock import get_current_time
from treeward.database import Base
from treeward.users.models import User


class Friendship(Base):
    """One direction of a friendship: the slot that `friend_id` fills for `user_id`."""

    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("user_id <> friend_id", name="distinct_users"),
        CheckConstraint("slot_boost_pct BETWEEN 0 AND 30", name="slot_boost_range"),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    friend_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    slot_boost_pct: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    friend: Mapped[User] = relationship(foreign_keys=[friend_id], lazy="raise")


class FriendRemoval(Base):
    """`removed_user_id` cannot enter the invite code of `user_id` again."""

    __tablename__ = "friend_removals"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    removed_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )

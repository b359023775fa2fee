from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from treeward.clock import get_current_time
from treeward.database import Base


class Vote(Base):
    """The primary key is the rule of one vote per user per day."""

    __tablename__ = "votes"
    __table_args__ = (Index(None, "day", "tree_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date] = mapped_column(primary_key=True)
    tree_id: Mapped[UUID] = mapped_column(ForeignKey("trees.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

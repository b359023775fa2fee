from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from treeward.clock import get_current_time
from treeward.database import Base


class AtlasEntry(Base):
    __tablename__ = "atlas_entries"
    __table_args__ = (CheckConstraint("waste_kind_id BETWEEN 1 AND 40", name="waste_kind_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    waste_kind_id: Mapped[int] = mapped_column(primary_key=True)
    first_at: Mapped[datetime] = mapped_column(default=get_current_time)

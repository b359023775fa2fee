from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from treeward.database import Base


class EcoSchoolPass(Base):
    """A user's best attempt of a day, whether or not it passed."""

    __tablename__ = "eco_school_passes"
    __table_args__ = (CheckConstraint("correct BETWEEN 0 AND 5", name="correct_range"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date] = mapped_column(primary_key=True)
    correct: Mapped[int]
    passed: Mapped[bool]

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from treeward.clock import get_current_time
from treeward.database import Base


class Role(StrEnum):
    RANGER = "ranger"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("eit_balance >= 0 AND rank_points >= 0", name="totals_not_negative"),
        CheckConstraint("(oasis_since IS NULL) = (next_tree_date IS NULL)", name="oasis_dates"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Null until the user finishes onboarding.
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.RANGER)
    invite_code: Mapped[str] = mapped_column(unique=True)
    invited_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    neighbourhood_id: Mapped[str | None]
    city_id: Mapped[str | None]
    city_name: Mapped[str | None]
    country_code: Mapped[str | None]
    home_area_changeable_at: Mapped[datetime | None]
    eit_balance: Mapped[int] = mapped_column(default=0)
    rank_points: Mapped[int] = mapped_column(default=0)
    # Breaks ties on the leaderboards.
    rank_points_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    oasis_since: Mapped[date | None]
    next_tree_date: Mapped[date | None]
    rainforest_tree_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR


# One index per leaderboard scope, in leaderboard order.
for scope_name, scope_columns in {
    "neighbourhood": [User.neighbourhood_id],
    "city": [User.city_id],
    "country": [User.country_code],
    "world": [],
}.items():
    Index(
        f"ix_users_{scope_name}_leaderboard",
        *scope_columns,
        User.rank_points.desc(),
        User.rank_points_changed_at,
        User.id,
        postgresql_where=User.display_name.is_not(None),
    )

Index(
    "ix_users_rainforest",
    User.next_tree_date,
    User.id,
    postgresql_where=User.next_tree_date.is_not(None),
)

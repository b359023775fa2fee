from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from treeward.clock import get_current_time
from treeward.database import Base
from treeward.games.grade import Game
from treeward.users.models import User


class SetupColumns:
    """What is played: the flight route of `route_day`, or the rounds in `quiz_setup`."""

    game: Mapped[Game]
    route_day: Mapped[date | None]
    quiz_setup: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class GameRun(SetupColumns, Base):
    __tablename__ = "game_runs"
    __table_args__ = (
        CheckConstraint(
            "(game = 'flight') = (route_day IS NOT NULL) "
            "AND (game = 'flight') = (quiz_setup IS NULL)",
            name="setup_matches_game",
        ),
        CheckConstraint(
            "num_nulls(finished_at, score, correct_count, round_count) IN (0, 4)",
            name="result_is_complete",
        ),
        CheckConstraint("user_id IS NOT NULL OR NOT is_competitive", name="guest_not_competitive"),
        CheckConstraint(
            "NOT is_ranked OR (is_competitive AND score IS NOT NULL)", name="ranked_has_score"
        ),
        Index("ix_game_runs_leaderboard", "game", "day", postgresql_where=text("is_ranked")),
        Index(
            "ix_game_runs_unfinished", "started_at", postgresql_where=text("finished_at IS NULL")
        ),
        Index(None, "user_id", "day"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for a guest.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    challenge_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("challenges.id", ondelete="SET NULL"), index=True
    )
    day: Mapped[date]
    # Whether the run can earn EIT and be ranked.
    is_competitive: Mapped[bool]
    is_ranked: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    finished_at: Mapped[datetime | None]
    score: Mapped[int | None]
    correct_count: Mapped[int | None]
    round_count: Mapped[int | None]
    new_waste_kind_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)


class Challenge(SetupColumns, Base):
    __tablename__ = "challenges"
    __table_args__ = (Index(None, "challenger_id", "expires_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Makes creation idempotent. A foreign key would form a cycle with `GameRun.challenge_id`.
    run_id: Mapped[UUID] = mapped_column(unique=True)
    challenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    challenger_score: Mapped[int]
    expires_at: Mapped[datetime]

    challenger: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class DailyPayout(Base):
    """Marks a day as paid. It outlives the accounts of that day's winners."""

    __tablename__ = "daily_payouts"

    day: Mapped[date] = mapped_column(primary_key=True)
    paid_at: Mapped[datetime] = mapped_column(default=get_current_time)

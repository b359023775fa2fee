"""The daily leaderboard of each game: every player's best run of the day."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, FromClause, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from treeward.games.grade import Game
from treeward.games.models import GameRun
from treeward.leaderboards.schemas import Leaderboard
from treeward.leaderboards.service import NEIGHBOUR_COUNT, TOP_ENTRY_COUNT, build_entry
from treeward.users.models import User


def build_run_order(game: Game, runs: FromClause) -> list[ColumnElement[Any]]:
    duration = [] if game is Game.FLIGHT else [runs.c.finished_at - runs.c.started_at]
    return [runs.c.score.desc(), *duration, runs.c.finished_at, runs.c.id]


def build_standings(game: Game, day: date) -> CTE:
    """Columns: run_id, user_id, score, position and player_count."""
    best_runs = (
        select(GameRun.id, GameRun.user_id, GameRun.score, GameRun.started_at, GameRun.finished_at)
        .where(GameRun.is_ranked, GameRun.game == game, GameRun.day == day)
        .ext(distinct_on(GameRun.user_id))
        .order_by(GameRun.user_id, *build_run_order(game, GameRun.__table__))
        .subquery()
    )
    return select(
        best_runs.c.id.label("run_id"),
        best_runs.c.user_id,
        best_runs.c.score,
        func.row_number().over(order_by=build_run_order(game, best_runs)).label("position"),
        func.count().over().label("player_count"),
    ).cte("standings")


def get_daily_leaderboard(session: Session, user_id: UUID, game: Game, day: date) -> Leaderboard:
    standings = build_standings(game, day)
    position = standings.c.position
    own_position = select(position).where(standings.c.user_id == user_id).scalar_subquery()
    rows = session.execute(
        select(position, User.id, User.display_name, User.rank_points, standings.c.score)
        .join(standings, standings.c.user_id == User.id)
        .where(
            (position <= TOP_ENTRY_COUNT) | (func.abs(position - own_position) <= NEIGHBOUR_COUNT)
        )
        .order_by(position)
    )
    entries = [build_entry(*row) for row in rows]
    own_entry = next((entry for entry in entries if entry.user.id == user_id), None)
    return Leaderboard(
        top_entries=entries[:TOP_ENTRY_COUNT],
        own_entry=own_entry,
        neighbour_entries=[
            entry
            for entry in entries
            if own_entry and abs(entry.position - own_entry.position) <= NEIGHBOUR_COUNT
        ],
    )


def get_best_scores(session: Session, user_id: UUID, day: date) -> dict[Game, int | None]:
    rows = session.execute(
        select(GameRun.game, func.max(GameRun.score))
        .where(GameRun.is_ranked, GameRun.user_id == user_id, GameRun.day == day)
        .group_by(GameRun.game)
    )
    return dict.fromkeys(Game) | dict(rows.all())

"""The daily leaderboard of each game: every player's best run of the day."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from treeward.games.grade import Game
from treeward.games.models import GameRun
from treeward.leaderboards.schemas import Leaderboard, LeaderboardEntry
from treeward.leaderboards.service import NEIGHBOUR_COUNT, TOP_ENTRY_COUNT
from treeward.progress.ranks import get_rank
from treeward.users.models import User
from treeward.users.schemas import PublicUser


def build_standings(game: Game, day: date) -> CTE:
    """Columns: run_id, user_id, score, position and player_count."""
    order: list[SQLColumnExpression[Any]] = [GameRun.score.desc()]
    if game is not Game.FLIGHT:
        order.append(GameRun.finished_at - GameRun.started_at)
    order += [GameRun.finished_at, GameRun.id]

    runs = (
        select(
            GameRun.id,
            GameRun.user_id,
            GameRun.score,
            func.row_number().over(order_by=order).label("overall_index"),
            func.row_number().over(partition_by=GameRun.user_id, order_by=order).label("own_index"),
        )
        .where(GameRun.is_ranked, GameRun.game == game, GameRun.day == day)
        .subquery()
    )
    return (
        select(
            runs.c.id.label("run_id"),
            runs.c.user_id,
            runs.c.score,
            func.row_number().over(order_by=runs.c.overall_index).label("position"),
            func.count().over().label("player_count"),
        )
        .where(runs.c.own_index == 1)
        .cte("standings")
    )


def get_daily_leaderboard(session: Session, user_id: UUID, game: Game, day: date) -> Leaderboard:
    standings = build_standings(game, day)
    position = standings.c.position
    own_position = select(position).where(standings.c.user_id == user_id).scalar_subquery()
    is_neighbour = func.abs(position - own_position) <= NEIGHBOUR_COUNT
    rows = session.execute(
        select(User, position, standings.c.score, is_neighbour)
        .join(standings, standings.c.user_id == User.id)
        .where((position <= TOP_ENTRY_COUNT) | is_neighbour)
        .order_by(position)
    )
    leaderboard = Leaderboard(top_entries=[], own_entry=None, neighbour_entries=[])
    for user, entry_position, score, is_entry_neighbour in rows:
        entry = LeaderboardEntry(
            position=entry_position,
            user=PublicUser.model_validate(user),
            rank=get_rank(user.rank_points),
            score=score,
        )
        if entry.position <= TOP_ENTRY_COUNT:
            leaderboard.top_entries.append(entry)
        if is_entry_neighbour:
            leaderboard.neighbour_entries.append(entry)
        if user.id == user_id:
            leaderboard.own_entry = entry
    return leaderboard


def get_best_scores(session: Session, user_id: UUID, day: date) -> dict[Game, int | None]:
    rows = session.execute(
        select(GameRun.game, func.max(GameRun.score))
        .where(GameRun.is_ranked, GameRun.user_id == user_id, GameRun.day == day)
        .group_by(GameRun.game)
    )
    return dict.fromkeys(Game) | dict(rows.all())

"""The flight game's daily top-five reward."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.games.days import get_last_closed_day, lock_day
from treeward.games.grade import Game
from treeward.games.leaderboards import build_standings
from treeward.games.models import DailyPayout, GameRun
from treeward.rewards.models import Activity
from treeward.rewards.service import grant_award
from treeward.school.models import EcoSchoolPass

DAILY_REWARD_AMOUNT = 100
MAX_WINNER_COUNT = 5


@dataclass(frozen=True)
class DailyReward:
    user_id: UUID
    position: int
    """The position on the leaderboard, which also lists players without a pass."""
    amount: int


def list_unpaid_days(session: Session) -> list[date]:
    return list(
        session.scalars(
            select(GameRun.day)
            .distinct()
            .where(
                GameRun.is_ranked,
                GameRun.game == Game.FLIGHT,
                GameRun.day <= get_last_closed_day(),
                GameRun.day.not_in(select(DailyPayout.day)),
            )
            .order_by(GameRun.day)
        )
    )


def pay_day(session: Session, day: date) -> list[DailyReward] | None:
    """Pay the winners of a closed `day`. Return None if it was already paid."""
    lock_day(session, day, is_shared=False)
    if session.get(DailyPayout, day) is not None:
        return None
    session.add(DailyPayout(day=day))

    standings = build_standings(Game.FLIGHT, day)
    winners = session.execute(
        select(standings.c.user_id, standings.c.position)
        .join(EcoSchoolPass, EcoSchoolPass.user_id == standings.c.user_id)
        .where(EcoSchoolPass.day == day, EcoSchoolPass.passed, standings.c.score > 0)
        .order_by(standings.c.position)
        .limit(MAX_WINNER_COUNT)
    ).all()
    rewards = [
        DailyReward(user_id, position, amount=DAILY_REWARD_AMOUNT // len(winners))
        for user_id, position in winners
    ]
    # Each award locks its user's row; a fixed order prevents a deadlock between two days.
    for reward in sorted(rewards, key=lambda reward: reward.user_id):
        activity = Activity.DAILY_TOP_FIVE
        grant_award(session, reward.user_id, activity, day.isoformat(), unit_count=reward.amount)
    return rewards

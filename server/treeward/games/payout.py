"""The flight game's daily top-five reward."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from treeward.games.days import get_last_closed_day, lock_day
from treeward.games.grade import Game
from treeward.games.leaderboards import build_standings
from treeward.games.models import DailyPayout, DailyReward, GameRun
from treeward.rewards.models import Activity
from treeward.rewards.service import grant_award
from treeward.school.models import EcoSchoolPass

DAILY_REWARD_AMOUNT = 100
MAX_WINNER_COUNT = 5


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
        select(standings.c.user_id, standings.c.position, standings.c.score)
        .join(EcoSchoolPass, EcoSchoolPass.user_id == standings.c.user_id)
        .where(EcoSchoolPass.day == day, EcoSchoolPass.passed, standings.c.score > 0)
        .order_by(standings.c.position)
        .limit(MAX_WINNER_COUNT)
    ).all()
    rewards = [
        DailyReward(
            day=day,
            user_id=user_id,
            position=position,
            score=score,
            amount=DAILY_REWARD_AMOUNT // len(winners),
        )
        for user_id, position, score in winners
    ]
    # Each award locks its user's row; a fixed order prevents a deadlock between two days.
    for reward in sorted(rewards, key=lambda reward: reward.user_id):
        activity = Activity.DAILY_TOP_FIVE
        grant_award(session, reward.user_id, activity, day.isoformat(), unit_count=reward.amount)
    session.add_all(rewards)
    return rewards


def list_unseen_rewards(session: Session, user_id: UUID) -> list[DailyReward]:
    query = select(DailyReward).filter_by(user_id=user_id, is_seen=False).order_by(DailyReward.day)
    return list(session.scalars(query))


def mark_reward_seen(session: Session, user_id: UUID, day: date) -> None:
    session.execute(update(DailyReward).filter_by(user_id=user_id, day=day).values(is_seen=True))

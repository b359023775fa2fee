"""The EIT boost that active friends give."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Date, cast, func, select, update
from sqlalchemy.orm import Session

from treeward.clock import get_current_day, get_day_start
from treeward.friends.models import Friendship
from treeward.rewards.models import LedgerEntry
from treeward.rewards.rules import MAX_BOOST_PCT

# Today and the six days before it.
ACTIVITY_WINDOW_DAYS = 7
BOOST_PCT_PER_ACTIVE_DAY = 10
MAX_SLOT_BOOST_PCT = 30


def get_boost_pct(session: Session, user_id: UUID) -> int:
    slot_sum = session.scalar(
        select(func.sum(Friendship.slot_boost_pct)).where(Friendship.user_id == user_id)
    )
    return min(MAX_BOOST_PCT, slot_sum or 0)


def refresh_slots(session: Session, friend_id: UUID | None = None) -> None:
    """Recompute from the ledger the slots that `friend_id` fills, or else every slot."""
    first_day = get_current_day() - timedelta(days=ACTIVITY_WINDOW_DAYS - 1)
    active_day_count = (
        select(func.count(cast(LedgerEntry.created_at, Date).distinct()))
        .where(
            LedgerEntry.user_id == Friendship.friend_id,
            LedgerEntry.amount > 0,
            LedgerEntry.created_at >= get_day_start(first_day),
        )
        .scalar_subquery()
    )
    slot_boost_pct = func.least(MAX_SLOT_BOOST_PCT, active_day_count * BOOST_PCT_PER_ACTIVE_DAY)
    statement = (
        update(Friendship)
        .where(Friendship.slot_boost_pct != slot_boost_pct)
        .values(slot_boost_pct=slot_boost_pct)
        .execution_options(synchronize_session=False)
    )
    if friend_id is not None:
        statement = statement.where(Friendship.friend_id == friend_id)
    session.execute(statement)

"""When a day's leaderboards close."""

from datetime import date, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from treeward.clock import get_current_time, get_day_start

SUBMISSION_GRACE_PERIOD = timedelta(minutes=5)


def get_closing_time(day: date) -> datetime:
    return get_day_start(day + timedelta(days=1)) + SUBMISSION_GRACE_PERIOD


def get_last_closed_day() -> date:
    return (get_current_time() - SUBMISSION_GRACE_PERIOD).date() - timedelta(days=1)


def lock_day(session: Session, day: date, *, is_shared: bool) -> None:
    """Submissions share the lock and the payout excludes them.

    Otherwise the payout could miss a run that was ranked at 00:04:59 and committed at 00:05:00.
    """
    acquire_lock = func.pg_advisory_xact_lock_shared if is_shared else func.pg_advisory_xact_lock
    session.execute(select(acquire_lock(func.hashtextextended(f"game-day:{day}", 0))))

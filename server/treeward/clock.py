"""The server's clock. A "day" is always a UTC day."""

from datetime import UTC, date, datetime, time


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_day() -> date:
    return get_current_time().date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, UTC)

"""Oasis membership, and the Rainforest trees that members gain."""

import math
from datetime import date, timedelta

from sqlalchemy import Integer, cast, update
from sqlalchemy.orm import Session

from treeward.clock import get_current_day
from treeward.users.models import User

OASIS_RANK_POINTS = 100
TREE_INTERVAL_WEEKS = 12
TREE_INTERVAL_DAYS = TREE_INTERVAL_WEEKS * 7


def join_oasis_if_eligible(user: User) -> None:
    if user.oasis_since is None and user.rank_points >= OASIS_RANK_POINTS:
        user.oasis_since = get_current_day()
        user.next_tree_date = user.oasis_since + timedelta(days=TREE_INTERVAL_DAYS)


def count_weeks_left(next_tree_date: date) -> int:
    return max(0, math.ceil((next_tree_date - get_current_day()).days / 7))


def grant_due_trees(session: Session) -> None:
    """Grant every tree that is due, including those of intervals that passed during downtime."""
    today = get_current_day()
    due_tree_count = cast(today - User.next_tree_date, Integer) // TREE_INTERVAL_DAYS + 1
    session.execute(
        update(User)
        .where(User.next_tree_date <= today)
        .values(
            rainforest_tree_count=User.rainforest_tree_count + due_tree_count,
            next_tree_date=User.next_tree_date + due_tree_count * TREE_INTERVAL_DAYS,
        )
    )

"""Counts the users ahead on a leaderboard without reading their rows."""

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from treeward.leaderboards.models import PointTally
from treeward.leaderboards.schemas import Scope

COMPACT_TALLIES = text("""
    WITH merged_tallies AS (
        DELETE FROM point_tallies
        WHERE (scope, area_id, rank_points) IN (
            SELECT scope, area_id, rank_points FROM point_tallies WHERE NOT is_compacted
        )
        RETURNING *
    )
    INSERT INTO point_tallies (scope, area_id, rank_points, user_count, is_compacted)
    SELECT scope, area_id, rank_points, sum(user_count), true FROM merged_tallies
    GROUP BY scope, area_id, rank_points
    HAVING sum(user_count) <> 0
    ORDER BY scope, area_id, rank_points
""")


def count_users_above(session: Session, scope: Scope, area_id: str, rank_points: int) -> int:
    user_count = session.scalar(
        select(func.sum(PointTally.user_count)).where(
            PointTally.scope == scope,
            PointTally.area_id == area_id,
            PointTally.rank_points > rank_points,
        )
    )
    return user_count or 0


def compact_tallies(session: Session) -> None:
    """Merge the appended rows. The sums are the same before and after."""
    session.execute(COMPACT_TALLIES)

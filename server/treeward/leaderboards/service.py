"""Area leaderboards. Each list is a range scan of the scope's index on `users`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select, tuple_
from sqlalchemy.orm import Session

from treeward.errors import ConflictError
from treeward.leaderboards.schemas import Leaderboard, LeaderboardEntry, Scope
from treeward.leaderboards.tallies import count_users_above
from treeward.progress.ranks import get_rank
from treeward.users.models import User
from treeward.users.schemas import PublicUser

TOP_ENTRY_COUNT = 100
NEIGHBOUR_COUNT = 2
WORLD_AREA_ID = ""

AREA_COLUMNS = {
    Scope.NEIGHBOURHOOD: User.neighbourhood_id,
    Scope.CITY: User.city_id,
    Scope.COUNTRY: User.country_code,
}
BEST_FIRST = (User.rank_points.desc(), User.rank_points_changed_at, User.id)
WORST_FIRST = (User.rank_points, User.rank_points_changed_at.desc(), User.id.desc())
TIE_BREAKER = tuple_(User.rank_points_changed_at, User.id)

RankedUser = Row[UUID, str | None, int]


def get_area_id_or_raise(scope: Scope, user: User) -> str:
    if scope is Scope.WORLD:
        return WORLD_AREA_ID
    area_id: str | None = getattr(user, AREA_COLUMNS[scope].key)
    if area_id is None:
        raise ConflictError("HOME_AREA_REQUIRED", f"The {scope} leaderboard needs a home area.")
    return area_id


def build_scope_condition(scope: Scope, area_id: str) -> ColumnElement[bool]:
    has_name = User.display_name.is_not(None)
    return has_name if scope is Scope.WORLD else has_name & (AREA_COLUMNS[scope] == area_id)


def list_ranked_users(
    session: Session, condition: ColumnElement[bool], limit: int, *, is_best_first: bool = True
) -> list[RankedUser]:
    return list(
        session.execute(
            select(User.id, User.display_name, User.rank_points)
            .where(condition)
            .order_by(*(BEST_FIRST if is_best_first else WORST_FIRST))
            .limit(limit)
        )
    )


def build_entry(
    position: int, user_id: UUID, display_name: str | None, rank_points: int, score: int
) -> LeaderboardEntry:
    user = PublicUser(id=user_id, display_name=display_name)
    return LeaderboardEntry(position=position, user=user, rank=get_rank(rank_points), score=score)


def build_entries(users: Sequence[RankedUser], first_position: int) -> list[LeaderboardEntry]:
    return [
        build_entry(position, user_id, display_name, rank_points, score=rank_points)
        for position, (user_id, display_name, rank_points) in enumerate(users, first_position)
    ]


def list_neighbour_entries(
    session: Session, scope: Scope, area_id: str, user: User
) -> list[LeaderboardEntry]:
    in_scope = build_scope_condition(scope, area_id)
    # The sort directions differ, so no single row comparison means "ahead of the user".
    own_tie_breaker = (user.rank_points_changed_at, user.id)
    is_tied = in_scope & (User.rank_points == user.rank_points)
    is_tied_ahead = is_tied & (own_tie_breaker > TIE_BREAKER)
    is_tied_behind_or_self = is_tied & (own_tie_breaker <= TIE_BREAKER)
    has_more_points = in_scope & (User.rank_points > user.rank_points)
    has_fewer_points = in_scope & (User.rank_points < user.rank_points)

    tied_ahead_count = session.execute(select(func.count()).where(is_tied_ahead)).scalar_one()
    ahead_count = count_users_above(session, scope, area_id, user.rank_points) + tied_ahead_count
    users_ahead = [
        *list_ranked_users(session, is_tied_ahead, NEIGHBOUR_COUNT, is_best_first=False),
        *list_ranked_users(session, has_more_points, NEIGHBOUR_COUNT, is_best_first=False),
    ][:NEIGHBOUR_COUNT]
    users_from_self = [
        *list_ranked_users(session, is_tied_behind_or_self, NEIGHBOUR_COUNT + 1),
        *list_ranked_users(session, has_fewer_points, NEIGHBOUR_COUNT),
    ][: NEIGHBOUR_COUNT + 1]
    first_position = ahead_count - len(users_ahead) + 1
    return build_entries([*reversed(users_ahead), *users_from_self], first_position)


def get_area_leaderboard(session: Session, user: User, scope: Scope) -> Leaderboard:
    area_id = get_area_id_or_raise(scope, user)
    in_scope = build_scope_condition(scope, area_id)
    neighbour_entries = (
        list_neighbour_entries(session, scope, area_id, user) if user.display_name else []
    )
    return Leaderboard(
        top_entries=build_entries(list_ranked_users(session, in_scope, TOP_ENTRY_COUNT), 1),
        own_entry=next((entry for entry in neighbour_entries if entry.user.id == user.id), None),
        neighbour_entries=neighbour_entries,
    )

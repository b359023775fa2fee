from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from treeward.pagination import PAGE_SIZE, Page
from treeward.progress.oasis import count_weeks_left
from treeward.progress.schemas import RainforestMember
from treeward.users.models import User
from treeward.users.schemas import PublicUser

# A date's ordinal and a user ID.
RainforestCursor = Annotated[str | None, Query(pattern=r"^[1-9][0-9]{5}-[0-9a-f]{32}$")]


def find_membership(user: User) -> RainforestMember | None:
    if user.oasis_since is None or user.next_tree_date is None:
        return None
    return RainforestMember(
        user=PublicUser.model_validate(user),
        oasis_since=user.oasis_since,
        next_tree_date=user.next_tree_date,
        weeks_left=count_weeks_left(user.next_tree_date),
        tree_count=user.rainforest_tree_count,
    )


def fetch_member_page(session: Session, cursor: str | None) -> Page[RainforestMember]:
    """The member whose next tree is soonest comes first."""
    statement = select(User).where(User.next_tree_date.is_not(None))
    if cursor is not None:
        ordinal, user_id = cursor.split("-")
        last_key = (date.fromordinal(int(ordinal)), UUID(user_id))
        statement = statement.where(tuple_(User.next_tree_date, User.id) > last_key)
    users = session.scalars(statement.order_by(User.next_tree_date, User.id).limit(PAGE_SIZE + 1))
    members = [member for user in users if (member := find_membership(user))]
    if len(members) <= PAGE_SIZE:
        return Page(items=members, next_cursor=None)
    last_member = members[PAGE_SIZE - 1]
    next_cursor = f"{last_member.next_tree_date.toordinal()}-{last_member.user.id.hex}"
    return Page(items=members[:PAGE_SIZE], next_cursor=next_cursor)

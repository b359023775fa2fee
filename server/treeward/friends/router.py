from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.friends import service
from treeward.friends.models import Friendship
from treeward.friends.schemas import Boost, Friend, FriendRequest
from treeward.pagination import Cursor, Page, fetch_page
from treeward.rate_limits import enforce_rate_limit

# Makes guessing codes impractical.
INVITE_CODE_LIMIT_PER_USER = "60/hour"

router = APIRouter(tags=["friends"])


@router.get("/friends")
def list_friends(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[Friend]:
    statement = (
        select(Friendship)
        .where(Friendship.user_id == user.id)
        .options(joinedload(Friendship.friend))
    )
    friendships, next_cursor = fetch_page(
        session, statement, Friendship.created_at, Friendship.friend_id, cursor
    )
    return Page(items=list(map(service.build_friend, friendships)), next_cursor=next_cursor)


@router.post("/friends")
def add_friend(body: FriendRequest, user: CurrentUser, session: DatabaseSession) -> Friend:
    enforce_rate_limit(INVITE_CODE_LIMIT_PER_USER, "invite code", str(user.id))
    return service.build_friend(service.add_friend(session, user, body.invite_code))


@router.delete("/friends/{friend_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_friend(friend_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.remove_friend(session, user.id, friend_id)


@router.get("/me/boost")
def get_boost(user: CurrentUser, session: DatabaseSession) -> Boost:
    return service.describe_boost(session, user.id)

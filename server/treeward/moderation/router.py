from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from treeward.auth.dependencies import CurrentModerator, CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.moderation.blocks import add_block, remove_block
from treeward.moderation.decisions import apply_decision
from treeward.moderation.flags import add_flag
from treeward.moderation.models import Block, Decision
from treeward.moderation.queue import count_queue_entries, fetch_queue_page
from treeward.moderation.schemas import (
    DecisionDetail,
    DecisionRequest,
    FlagRequest,
    QueueCounts,
    QueueEntry,
    QueueSection,
)
from treeward.pagination import Cursor, Page, fetch_page
from treeward.users.models import User
from treeward.users.schemas import PublicUser

router = APIRouter(tags=["moderation"])


@router.post("/flags", status_code=HTTPStatus.NO_CONTENT)
def flag_item(request: FlagRequest, user: CurrentUser, session: DatabaseSession) -> None:
    add_flag(session, user, request)


@router.get("/blocks")
def list_blocked_users(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[PublicUser]:
    statement = (
        select(User).join(Block, Block.blocked_user_id == User.id).where(Block.user_id == user.id)
    )
    users, next_cursor = fetch_page(session, statement, Block.created_at, User.id, cursor)
    items = [PublicUser.model_validate(blocked_user) for blocked_user in users]
    return Page(items=items, next_cursor=next_cursor)


@router.put("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def block_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    add_block(session, user, user_id)


@router.delete("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def unblock_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    remove_block(session, user, user_id)


@router.get("/moderation/queue")
def list_queue_entries(
    section: QueueSection,
    moderator: CurrentModerator,
    session: DatabaseSession,
    cursor: Cursor = None,
) -> Page[QueueEntry]:
    return fetch_queue_page(session, moderator, section, cursor)


@router.get("/moderation/counts")
def get_queue_counts(moderator: CurrentModerator, session: DatabaseSession) -> QueueCounts:
    return count_queue_entries(session, moderator)


@router.post("/moderation/decisions")
def create_decision(
    request: DecisionRequest, moderator: CurrentModerator, session: DatabaseSession
) -> DecisionDetail:
    return DecisionDetail.model_validate(apply_decision(session, moderator, request))


@router.get("/moderation/decisions")
def list_decisions(
    _moderator: CurrentModerator, session: DatabaseSession, cursor: Cursor = None
) -> Page[DecisionDetail]:
    decisions, next_cursor = fetch_page(
        session, select(Decision), Decision.created_at, Decision.id, cursor
    )
    items = [DecisionDetail.model_validate(decision) for decision in decisions]
    return Page(items=items, next_cursor=next_cursor)

"""A block hides posts and stories only. Hiding reports would reveal who wrote them."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from treeward.errors import InvalidInputError, NotFoundError
from treeward.items.models import UserItem
from treeward.moderation.models import Block
from treeward.users.models import User


def has_blocked_author(model: type[UserItem], viewer: User) -> ColumnElement[bool]:
    return exists().where(Block.user_id == viewer.id, Block.blocked_user_id == model.created_by)


def require_unblocked_author(session: Session, item: UserItem, viewer: User) -> None:
    if session.get(Block, {"user_id": viewer.id, "blocked_user_id": item.created_by}):
        raise NotFoundError("AUTHOR_BLOCKED", f"The caller blocked this {item.item_type}'s author.")


def add_block(session: Session, user: User, blocked_user_id: UUID) -> None:
    if blocked_user_id == user.id:
        raise InvalidInputError("CANNOT_BLOCK_SELF", "The user ID is the caller's own.")
    if session.get(User, blocked_user_id) is None:
        raise NotFoundError("USER_NOT_FOUND", "No user has this ID.")
    session.execute(
        insert(Block)
        .values(user_id=user.id, blocked_user_id=blocked_user_id)
        .on_conflict_do_nothing()
    )


def remove_block(session: Session, user: User, blocked_user_id: UUID) -> None:
    session.execute(delete(Block).filter_by(user_id=user.id, blocked_user_id=blocked_user_id))

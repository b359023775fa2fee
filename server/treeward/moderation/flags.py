from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from treeward.errors import ForbiddenError
from treeward.moderation.models import Flag
from treeward.moderation.schemas import FlagRequest
from treeward.moderation.targets import Target, lock_target, set_target_visibility
from treeward.rate_limits import enforce_rate_limit
from treeward.users.models import User

FLAG_COUNT_TO_HIDE = 3
FLAG_LIMIT_PER_USER = "60/hour"


def is_pending_flag_of(target: Target) -> ColumnElement[bool]:
    return (Flag.item_type == target.item_type) & (Flag.item_id == target.id) & ~Flag.is_reviewed


def count_pending_flags(session: Session, target: Target) -> int:
    return session.execute(select(func.count()).where(is_pending_flag_of(target))).scalar_one()


def mark_flags_reviewed(session: Session, target: Target) -> None:
    session.execute(update(Flag).where(is_pending_flag_of(target)).values(is_reviewed=True))


def add_flag(session: Session, user: User, request: FlagRequest) -> None:
    """A user's second flag on the same item changes nothing."""
    enforce_rate_limit(FLAG_LIMIT_PER_USER, "flag", str(user.id))
    target = lock_target(session, request.item_type, request.item_id, user)
    if target.created_by == user.id:
        raise ForbiddenError("OWN_ITEM", f"The author cannot flag their own {target.item_type}.")
    session.execute(
        insert(Flag)
        .values(user_id=user.id, **request.model_dump(by_alias=False))
        .on_conflict_do_nothing()
    )
    if target.is_public and count_pending_flags(session, target) >= FLAG_COUNT_TO_HIDE:
        set_target_visibility(session, target, is_hidden=True)

"""Assembles what a moderator sees of one item."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from treeward.moderation.flags import is_pending_flag_of
from treeward.moderation.models import DecisionAction, Flag
from treeward.moderation.schemas import DuplicateMatch, FlagCount, ModeratedItem, QueueEntry
from treeward.moderation.targets import Target
from treeward.reports.models import Report
from treeward.trees.models import Tree
from treeward.users.models import User
from treeward.users.schemas import PublicUser


def describe_target(session: Session, target: Target) -> ModeratedItem:
    item = ModeratedItem.model_validate(target)
    if isinstance(target, Report):
        item.report_type, item.text = target.type, target.note
    elif isinstance(target, Tree) and target.created_by is not None:
        item.author = PublicUser.model_validate(session.get_one(User, target.created_by))
    return item


def count_flags_by_reason(session: Session, target: Target) -> list[FlagCount]:
    flag_count = func.count().label("flag_count")
    rows = session.execute(
        select(Flag.reason, flag_count)
        .where(is_pending_flag_of(target))
        .group_by(Flag.reason)
        .order_by(flag_count.desc(), Flag.reason)
    )
    return [FlagCount.model_validate(row) for row in rows]


def find_duplicate_match(session: Session, target: Target) -> DuplicateMatch | None:
    if not isinstance(target, Tree) or target.duplicate_of_id is None:
        return None
    original, metres = session.execute(
        select(Tree, Tree.measure_distance(target.lat, target.lng)).where(
            Tree.id == target.duplicate_of_id
        )
    ).one()
    return DuplicateMatch(
        original=describe_target(session, original), distance_metres=round(metres, 1)
    )


def build_queue_entry(
    session: Session, target: Target, actions: list[DecisionAction]
) -> QueueEntry:
    return QueueEntry(
        item=describe_target(session, target),
        flags=count_flags_by_reason(session, target),
        duplicate=find_duplicate_match(session, target),
        actions=actions,
    )

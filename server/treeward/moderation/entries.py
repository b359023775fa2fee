"""Assembles what a moderator sees of a page of items, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased, joinedload

from treeward.items.models import ItemType
from treeward.moderation.models import DecisionAction, Flag
from treeward.moderation.schemas import DuplicateMatch, FlagCount, ModeratedItem, QueueEntry
from treeward.moderation.targets import Target
from treeward.reports.models import Report
from treeward.trees.models import Tree
from treeward.users.schemas import PublicUser

TargetKey = tuple[ItemType, UUID]


def get_target_key(target: Target) -> TargetKey:
    return target.item_type, target.id


def describe_target(target: Target) -> ModeratedItem:
    """A tree needs its `creator` loaded."""
    item = ModeratedItem.model_validate(target)
    if isinstance(target, Report):
        item.report_type, item.text = target.type, target.note
    elif isinstance(target, Tree) and target.creator is not None:
        item.author = PublicUser.model_validate(target.creator)
    return item


def count_flags_by_reason(
    session: Session, targets: Sequence[Target]
) -> defaultdict[TargetKey, list[FlagCount]]:
    flag_count = func.count().label("flag_count")
    rows = session.execute(
        select(Flag.item_type, Flag.item_id, Flag.reason, flag_count)
        .where(~Flag.is_reviewed, Flag.item_id.in_([target.id for target in targets]))
        .group_by(Flag.item_type, Flag.item_id, Flag.reason)
        .order_by(flag_count.desc(), Flag.reason)
    )
    flag_counts = defaultdict(list)
    for row in rows:
        flag_counts[row.item_type, row.item_id].append(FlagCount.model_validate(row))
    return flag_counts


def find_duplicate_matches(
    session: Session, targets: Sequence[Target]
) -> dict[TargetKey, DuplicateMatch]:
    duplicate = aliased(Tree)
    rows = session.execute(
        select(duplicate.id, Tree, func.ST_Distance(duplicate.location, Tree.location))
        .join(Tree, Tree.id == duplicate.duplicate_of_id)
        .where(duplicate.id.in_([target.id for target in targets if isinstance(target, Tree)]))
        .options(joinedload(Tree.creator))
    )
    return {
        (ItemType.TREE, tree_id): DuplicateMatch(
            original=describe_target(original), distance_metres=round(metres, 1)
        )
        for tree_id, original, metres in rows
    }


def build_queue_entries(
    session: Session, targets: Sequence[Target], actions: list[DecisionAction]
) -> list[QueueEntry]:
    flag_counts = count_flags_by_reason(session, targets)
    duplicate_matches = find_duplicate_matches(session, targets)
    return [
        QueueEntry(
            item=describe_target(target),
            flags=flag_counts[get_target_key(target)],
            duplicate=duplicate_matches.get(get_target_key(target)),
            actions=actions,
        )
        for target in targets
    ]

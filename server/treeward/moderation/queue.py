"""The Moderation Queue. It omits a moderator's own items, on which they cannot decide."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, exists, func, or_, select, tuple_
from sqlalchemy.orm import Session, aliased, joinedload

from treeward.items.models import ItemType
from treeward.moderation.entries import build_queue_entries, get_target_key
from treeward.moderation.models import DecisionAction, Flag
from treeward.moderation.schemas import QueueCounts, QueueEntry, QueueSection
from treeward.moderation.targets import USER_ITEM_MODELS, Target
from treeward.pagination import Page, fetch_page
from treeward.reports.models import Report, ReportStatus
from treeward.trees.models import Tree, TreeStatus
from treeward.users.models import User

TARGET_MODELS: dict[ItemType, type[Target]] = {ItemType.TREE: Tree, **USER_ITEM_MODELS}

SECTION_ACTIONS = {
    QueueSection.FLAGGED: [DecisionAction.KEEP, DecisionAction.REMOVE],
    QueueSection.DUPLICATES: [DecisionAction.KEEP, DecisionAction.REMOVE],
    QueueSection.OPEN_REPORTS: [DecisionAction.VERIFY, DecisionAction.REJECT],
    QueueSection.VERIFIED_REPORTS: [DecisionAction.RESOLVE],
}
SECTION_REPORT_STATUSES = {
    QueueSection.OPEN_REPORTS: ReportStatus.OPEN,
    QueueSection.VERIFIED_REPORTS: ReportStatus.VERIFIED,
}


def is_flag_on_decidable_item(model: type[Target], moderator: User) -> ColumnElement[bool]:
    """False for a flag whose item has been deleted since."""
    item_exists = exists().where(
        model.id == Flag.item_id, model.created_by.is_distinct_from(moderator.id)
    )
    if model is Tree:
        item_exists = item_exists.where(Tree.status != TreeStatus.REMOVED)
    return (Flag.item_type == model.item_type) & item_exists


def select_first_flags(moderator: User) -> Select[Flag]:
    """One row per flagged item: its earliest flag that awaits review."""
    other_flag = aliased(Flag)
    has_earlier_flag = exists().where(
        other_flag.item_type == Flag.item_type,
        other_flag.item_id == Flag.item_id,
        ~other_flag.is_reviewed,
        tuple_(other_flag.created_at, other_flag.id) < tuple_(Flag.created_at, Flag.id),
    )
    return select(Flag).where(
        ~Flag.is_reviewed,
        ~has_earlier_flag,
        or_(*(is_flag_on_decidable_item(model, moderator) for model in TARGET_MODELS.values())),
    )


def select_duplicates(moderator: User) -> Select[Tree]:
    return select(Tree).where(
        Tree.duplicate_of_id.is_not(None), Tree.created_by.is_distinct_from(moderator.id)
    )


def select_reports(moderator: User, status: ReportStatus) -> Select[Report]:
    return select(Report).where(
        Report.status == status, Report.created_by.is_distinct_from(moderator.id)
    )


def load_flagged_targets(session: Session, flags: Sequence[Flag]) -> list[Target]:
    item_ids = [flag.item_id for flag in flags]
    trees = select(Tree).where(Tree.id.in_(item_ids)).options(joinedload(Tree.creator))
    targets: list[Target] = list(session.scalars(trees))
    for model in USER_ITEM_MODELS.values():
        targets += session.scalars(select(model).where(model.id.in_(item_ids)))
    targets_by_key = {get_target_key(target): target for target in targets}
    # An author can have deleted an item since its flag was read.
    keys = [(flag.item_type, flag.item_id) for flag in flags]
    return [targets_by_key[key] for key in keys if key in targets_by_key]


def fetch_targets(
    session: Session, moderator: User, section: QueueSection, cursor: str | None
) -> tuple[Sequence[Target], str | None]:
    if section is QueueSection.FLAGGED:
        flags, next_cursor = fetch_page(
            session, select_first_flags(moderator), Flag.created_at, Flag.id, cursor
        )
        return load_flagged_targets(session, flags), next_cursor
    if section is QueueSection.DUPLICATES:
        trees = select_duplicates(moderator).options(joinedload(Tree.creator))
        return fetch_page(session, trees, Tree.created_at, Tree.id, cursor)
    reports = select_reports(moderator, SECTION_REPORT_STATUSES[section])
    return fetch_page(session, reports, Report.created_at, Report.id, cursor)


def fetch_queue_page(
    session: Session, moderator: User, section: QueueSection, cursor: str | None
) -> Page[QueueEntry]:
    targets, next_cursor = fetch_targets(session, moderator, section, cursor)
    entries = build_queue_entries(session, targets, SECTION_ACTIONS[section])
    return Page(items=entries, next_cursor=next_cursor)


def count_rows(session: Session, statement: Select[Any]) -> int:
    return session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()


def count_queue_entries(session: Session, moderator: User) -> QueueCounts:
    return QueueCounts(
        flagged=count_rows(session, select_first_flags(moderator)),
        duplicates=count_rows(session, select_duplicates(moderator)),
        open_reports=count_rows(session, select_reports(moderator, ReportStatus.OPEN)),
        verified_reports=count_rows(session, select_reports(moderator, ReportStatus.VERIFIED)),
    )

"""Monthly missions, derived from what the user did. They give a badge and no EIT."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, intersect, literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from treeward.clock import get_current_day
from treeward.plantings.models import Planting
from treeward.progress.models import MissionBadge
from treeward.progress.scans import SCANS
from treeward.progress.schemas import MonthlyMission, MonthlyMissionKind, MonthlyMissions
from treeward.school.models import EcoSchoolPass
from treeward.trees.models import Tree


@dataclass(frozen=True)
class MissionRule:
    """Progress is the number of distinct `subject` values whose `time` lies in the month."""

    target: int
    user_id: SQLColumnExpression[Any]
    subject: SQLColumnExpression[Any]
    time: SQLColumnExpression[Any]
    condition: SQLColumnExpression[bool]

    def select_user_ids(self, month: date) -> Select[Any]:
        return select(self.user_id).where(
            self.condition,
            self.user_id.is_not(None),
            self.time >= month,
            self.time < get_next_month(month),
        )

    @property
    def progress(self) -> SQLColumnExpression[int]:
        return func.count(self.subject.distinct())


MISSION_RULES = {
    MonthlyMissionKind.SCAN: MissionRule(
        10, SCANS.c.user_id, SCANS.c.tree_id, SCANS.c.created_at, true()
    ),
    MonthlyMissionKind.PROTECT: MissionRule(
        3, Tree.guardian_id, Tree.id, Tree.guarded_since, true()
    ),
    MonthlyMissionKind.PLANT: MissionRule(
        1, Planting.created_by, Planting.id, Planting.created_at, true()
    ),
    MonthlyMissionKind.LESSON: MissionRule(
        4, EcoSchoolPass.user_id, EcoSchoolPass.day, EcoSchoolPass.day, EcoSchoolPass.passed
    ),
}


def get_next_month(month: date) -> date:
    return (month + timedelta(days=31)).replace(day=1)


def describe_missions(session: Session, user_id: UUID) -> MonthlyMissions:
    today = get_current_day()
    month = today.replace(day=1)
    progress_queries = [
        rule.select_user_ids(month)
        .where(rule.user_id == user_id)
        .with_only_columns(rule.progress)
        .scalar_subquery()
        for rule in MISSION_RULES.values()
    ]
    counts = session.execute(select(*progress_queries)).one()
    missions = [
        MonthlyMission(kind=kind, progress=min(count, rule.target), target=rule.target)
        for (kind, rule), count in zip(MISSION_RULES.items(), counts, strict=True)
    ]
    badge_months = set(session.scalars(select(MissionBadge.month).filter_by(user_id=user_id)))
    # The badge shows at once, although a scheduled task stores it.
    if all(mission.progress == mission.target for mission in missions):
        badge_months.add(month)
    return MonthlyMissions(
        month=month,
        days_left=(get_next_month(month) - today).days,
        items=missions,
        badge_months=sorted(badge_months, reverse=True),
    )


def store_badges(session: Session, month: date) -> None:
    """A stored badge stays, even if the user later releases a tree or deletes a scan."""
    completers = intersect(
        *(
            rule.select_user_ids(month).group_by(rule.user_id).having(rule.progress >= rule.target)
            for rule in MISSION_RULES.values()
        )
    ).subquery()
    session.execute(
        insert(MissionBadge)
        .from_select(["user_id", "month"], select(completers, literal(month)))
        .on_conflict_do_nothing()
    )

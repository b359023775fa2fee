from datetime import datetime
from uuid import UUID

from treeward.rewards.models import Activity, Outcome, Reason
from treeward.schemas import ApiModel


class Award(ApiModel):
    amount: int
    base_amount: int
    boost_pct: int
    outcome: Outcome


class HistoryEntry(Award):
    id: UUID
    reason: Reason
    activity: Activity
    ref_id: str
    created_at: datetime


class RewardRates(ApiModel):
    """Base EIT per action."""

    scan: int
    report: int
    plant: int

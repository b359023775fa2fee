"""The numbers and the arithmetic of EIT."""

from dataclasses import dataclass

from treeward.rewards.models import Activity, Reason

MAX_BOOST_PCT = 300


@dataclass(frozen=True)
class RewardRule:
    reason: Reason
    # Base EIT for one unit: an item or a correct answer.
    unit_amount: int
    daily_unit_limit: int | None
    is_boosted: bool = True


REWARD_RULES = {
    Activity.SCAN: RewardRule(Reason.SCAN, unit_amount=5, daily_unit_limit=50),
    Activity.REPORT: RewardRule(Reason.REPORT, unit_amount=5, daily_unit_limit=10),
    Activity.PLANT: RewardRule(Reason.PLANT, unit_amount=10, daily_unit_limit=20),
    Activity.WASTE: RewardRule(Reason.GAME, unit_amount=1, daily_unit_limit=50),
    Activity.LEAF: RewardRule(Reason.GAME, unit_amount=1, daily_unit_limit=50),
    Activity.SIZE: RewardRule(Reason.GAME, unit_amount=1, daily_unit_limit=50),
    Activity.DAILY_TOP_FIVE: RewardRule(
        Reason.DAILY_TOP_FIVE, unit_amount=1, daily_unit_limit=None, is_boosted=False
    ),
}


def apply_boost(base_amount: int, boost_pct: int) -> int:
    """Round half up, in integers."""
    return (base_amount * (100 + boost_pct) + 50) // 100

from datetime import date, datetime
from enum import StrEnum

from pydantic import Field

from treeward.progress.ranks import Rank
from treeward.schemas import ApiModel
from treeward.users.schemas import PublicUser


class MonthlyMissionKind(StrEnum):
    SCAN = "scan"
    PROTECT = "protect"
    PLANT = "plant"
    LESSON = "lesson"


class MonthlyMission(ApiModel):
    kind: MonthlyMissionKind
    progress: int
    target: int


class MonthlyMissions(ApiModel):
    month: date
    days_left: int
    items: list[MonthlyMission]
    badge_months: list[date]


class RankLevel(ApiModel):
    id: Rank
    number: int
    min_points: int


class RainforestMember(ApiModel):
    user: PublicUser
    oasis_since: date
    next_tree_date: date
    weeks_left: int
    tree_count: int


class Oasis(ApiModel):
    required_points: int
    interval_weeks: int
    membership: RainforestMember | None


class FoundSpecies(ApiModel):
    taxon_id: str
    tree_count: int
    first_found_at: datetime


class Progress(ApiModel):
    rank: RankLevel
    next_rank: RankLevel | None
    ranks: list[RankLevel]
    rank_points: int
    eit_balance: int
    boost_pct: int
    co2_kg_per_year: int = Field(alias="co2KgPerYear")
    co2_kg_per_tree: int = Field(alias="co2KgPerTree")
    # The distinct trees that the user scanned or guards, and the plantings.
    tree_count: int
    guarded_tree_count: int
    planting_count: int
    species_count: int
    card_count: int
    friend_count: int
    missions: MonthlyMissions
    oasis: Oasis

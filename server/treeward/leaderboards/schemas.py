from enum import StrEnum

from treeward.progress.ranks import Rank
from treeward.schemas import ApiModel
from treeward.users.schemas import PublicUser


class Scope(StrEnum):
    NEIGHBOURHOOD = "neighbourhood"
    CITY = "city"
    COUNTRY = "country"
    WORLD = "world"


class LeaderboardEntry(ApiModel):
    position: int
    user: PublicUser
    rank: Rank
    score: int


class Leaderboard(ApiModel):
    top_entries: list[LeaderboardEntry]
    own_entry: LeaderboardEntry | None
    # The caller's entry with those directly above and below it, in order.
    neighbour_entries: list[LeaderboardEntry]

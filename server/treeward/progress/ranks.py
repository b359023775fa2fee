from enum import StrEnum


class Rank(StrEnum):
    SEED = "seed"
    SPROUT = "sprout"
    SAPLING = "sapling"
    YOUNG_TREE = "youngTree"
    OAK = "oak"
    ANCIENT_OAK = "ancientOak"


RANK_THRESHOLDS = {
    Rank.SEED: 0,
    Rank.SPROUT: 50,
    Rank.SAPLING: 200,
    Rank.YOUNG_TREE: 600,
    Rank.OAK: 1500,
    Rank.ANCIENT_OAK: 5000,
}


def get_rank(rank_points: int) -> Rank:
    return [rank for rank, threshold in RANK_THRESHOLDS.items() if threshold <= rank_points][-1]

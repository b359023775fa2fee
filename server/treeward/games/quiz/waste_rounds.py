from collections.abc import Set
from random import Random

from treeward.games.quiz.schemas import WASTE_ROUND_COUNT, WasteRound, WasteSetup
from treeward.games.quiz.waste_kinds import WASTE_KINDS

POINTS_PER_ANSWER = 10
FIRST_TIME_LIMIT_MS = 5_000
LAST_TIME_LIMIT_MS = 2_500


def get_time_limit_ms(round_index: int) -> int:
    total_decrease_ms = FIRST_TIME_LIMIT_MS - LAST_TIME_LIMIT_MS
    return FIRST_TIME_LIMIT_MS - total_decrease_ms * round_index // (WASTE_ROUND_COUNT - 1)


def create_waste_setup(random: Random, unlocked_kind_ids: Set[int]) -> WasteSetup:
    """Locked kinds come first, where the time limit is longest."""
    kinds = random.sample(WASTE_KINDS, len(WASTE_KINDS))
    kinds.sort(key=lambda kind: kind.id in unlocked_kind_ids)
    rounds = [
        WasteRound(
            kind_id=kind.id, slug=kind.slug, bin=kind.bin, time_limit_ms=get_time_limit_ms(index)
        )
        for index, kind in enumerate(kinds[:WASTE_ROUND_COUNT])
    ]
    return WasteSetup(game="waste", points_per_answer=POINTS_PER_ANSWER, rounds=rounds)

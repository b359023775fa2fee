"""The vocabulary that every game's grader shares."""

from dataclasses import dataclass
from enum import StrEnum


class Game(StrEnum):
    FLIGHT = "flight"
    WASTE = "waste"
    LEAF = "leaf"
    SIZE = "size"


@dataclass(frozen=True)
class Grade:
    score: int
    correct_count: int
    round_count: int
    min_duration_ms: int
    """The shortest time in which the graded input can be played."""
    correct_waste_kind_ids: tuple[int, ...] = ()


class InvalidPlayError(ValueError):
    """The submitted input cannot have come from the run's setup."""

"""A setup includes the right answers, so that the app can give feedback without a request."""

from typing import Annotated, Literal

from pydantic import Field

from treeward.games.quiz.leaf_species import LeafSpecies
from treeward.games.quiz.size_subjects import SizeReference, SizeSubject
from treeward.games.quiz.waste_kinds import WasteBin, WasteKindSlug
from treeward.schemas import ApiModel

WASTE_ROUND_COUNT = 20
LEAF_ROUND_COUNT = 10
SIZE_ROUND_COUNT = 10

ANSWERS_DESCRIPTION = "One per round, in order. Null is a timeout. A run ended early has fewer."


class WasteRound(ApiModel):
    kind_id: int
    slug: WasteKindSlug
    bin: WasteBin
    time_limit_ms: int


class LeafRound(ApiModel):
    species: LeafSpecies
    choices: list[LeafSpecies]
    time_limit_ms: int


class SizeSlider(ApiModel):
    """The slider runs from `step_mm` to `max_mm`."""

    step_mm: int
    max_mm: int
    initial_mm: int


class SizeRound(ApiModel):
    subject: SizeSubject
    size_mm: int
    min_correct_mm: int
    max_correct_mm: int
    reference: SizeReference
    reference_size_mm: int
    slider: SizeSlider
    time_limit_ms: int


class WasteSetup(ApiModel):
    game: Literal["waste"]
    points_per_answer: int
    rounds: list[WasteRound]


class LeafSetup(ApiModel):
    game: Literal["leaf"]
    points_per_answer: int
    rounds: list[LeafRound]


class SizeSetup(ApiModel):
    game: Literal["size"]
    points_per_answer: int
    rounds: list[SizeRound]


class WastePlay(ApiModel):
    game: Literal["waste"]
    answers: Annotated[
        list[WasteBin | None], Field(max_length=WASTE_ROUND_COUNT, description=ANSWERS_DESCRIPTION)
    ]


class LeafPlay(ApiModel):
    game: Literal["leaf"]
    answers: Annotated[
        list[LeafSpecies | None],
        Field(max_length=LEAF_ROUND_COUNT, description=ANSWERS_DESCRIPTION),
    ]


class SizePlay(ApiModel):
    """Each answer is an estimate in millimetres."""

    game: Literal["size"]
    answers: Annotated[
        list[int | None], Field(max_length=SIZE_ROUND_COUNT, description=ANSWERS_DESCRIPTION)
    ]


QuizSetup = WasteSetup | LeafSetup | SizeSetup
QuizPlay = WastePlay | LeafPlay | SizePlay

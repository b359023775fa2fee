from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from treeward.languages import LocalisedText
from treeward.schemas import ApiModel

CARD_COUNT = 5
QUESTION_COUNT = 5
OPTION_COUNT = 3

LessonSlug = Literal["trees", "pollinators", "water", "soil", "recycling", "climate", "wildlife"]

LessonIllustration = Literal[
    "sunlight",
    "roots",
    "rings",
    "bark",
    "autumn",
    "pollen",
    "fruit",
    "wild-bees",
    "caterpillar",
    "meadow",
    "water-cycle",
    "ocean",
    "rain",
    "watering",
    "shower",
    "microbes",
    "earthworm",
    "fungi",
    "compost",
    "topsoil",
    "reduce",
    "glass",
    "cans",
    "plastic",
    "batteries",
    "greenhouse",
    "carbon",
    "shade",
    "old-tree",
    "cycling",
    "hedgehog",
    "acorns",
    "dead-wood",
    "night",
    "fledgling",
]

OptionIndex = Annotated[int, Field(ge=0, lt=OPTION_COUNT)]


class LessonCard(ApiModel):
    illustration: LessonIllustration
    title: LocalisedText
    body: LocalisedText


class LessonQuestion(ApiModel):
    text: LocalisedText
    options: Annotated[list[LocalisedText], Field(min_length=OPTION_COUNT, max_length=OPTION_COUNT)]


class DailyLesson(ApiModel):
    slug: LessonSlug
    day: date
    title: LocalisedText
    cards: list[LessonCard]
    questions: list[LessonQuestion]
    required_correct_count: int
    has_passed_today: bool


class LessonAttempt(ApiModel):
    lesson_slug: LessonSlug
    option_indices: Annotated[
        list[OptionIndex], Field(min_length=QUESTION_COUNT, max_length=QUESTION_COUNT)
    ]


class GradedAnswer(ApiModel):
    option_index: int
    correct_option_index: int
    explanation: LocalisedText


class LessonResult(ApiModel):
    correct_count: int
    is_passed: bool
    # True also when this attempt failed and an earlier one of the day passed.
    has_passed_today: bool
    answers: list[GradedAnswer]

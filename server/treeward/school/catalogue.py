"""Loads the lessons from `lessons/<slug>.toml` and assigns one to each day."""

import tomllib
from datetime import date
from functools import cache
from pathlib import Path
from typing import Annotated, get_args

from pydantic import Field

from treeward.languages import LocalisedText
from treeward.schemas import ApiModel
from treeward.school.schemas import (
    CARD_COUNT,
    QUESTION_COUNT,
    LessonCard,
    LessonQuestion,
    LessonSlug,
    OptionIndex,
)

LESSON_DIRECTORY = Path(__file__).parent / "lessons"
LESSON_SLUGS: tuple[LessonSlug, ...] = get_args(LessonSlug)


class SolvedQuestion(LessonQuestion):
    correct_option_index: OptionIndex
    explanation: LocalisedText


class Lesson(ApiModel):
    title: LocalisedText
    cards: Annotated[list[LessonCard], Field(min_length=CARD_COUNT, max_length=CARD_COUNT)]
    questions: Annotated[
        list[SolvedQuestion], Field(min_length=QUESTION_COUNT, max_length=QUESTION_COUNT)
    ]


@cache
def load_lesson(slug: LessonSlug) -> Lesson:
    with (LESSON_DIRECTORY / f"{slug}.toml").open("rb") as lesson_file:
        return Lesson.model_validate(tomllib.load(lesson_file))


def get_lesson_slug(day: date) -> LessonSlug:
    return LESSON_SLUGS[day.toordinal() % len(LESSON_SLUGS)]

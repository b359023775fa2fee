from datetime import date, timedelta
from typing import get_args

import pytest

from treeward.school.catalogue import LESSON_SLUGS, get_lesson_slug, load_lesson
from treeward.school.schemas import LessonIllustration


def test_seven_consecutive_days_have_seven_different_lessons():
    days = [date(2027, 12, 28) + timedelta(days=offset) for offset in range(7)]

    assert len({get_lesson_slug(day) for day in days}) == 7


def test_each_card_has_its_own_illustration():
    illustrations = [card.illustration for slug in LESSON_SLUGS for card in load_lesson(slug).cards]

    assert sorted(illustrations) == sorted(get_args(LessonIllustration))


@pytest.mark.parametrize("slug", LESSON_SLUGS)
def test_correct_options_use_every_position(slug):
    indices = {question.correct_option_index for question in load_lesson(slug).questions}

    assert indices == {0, 1, 2}

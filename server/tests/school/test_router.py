from datetime import UTC, datetime, time, timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import select

from tests.support.errors import get_error
from tests.support.waiting import run_concurrently
from treeward.clock import get_current_day
from treeward.school.catalogue import load_lesson
from treeward.school.models import EcoSchoolPass


def travel_to(day_offset, time_of_day):
    day = get_current_day() + timedelta(days=day_offset)
    return time_machine.travel(datetime.combine(day, time_of_day, UTC))


def get_lesson(account):
    return account.get("/school/lesson").json()


def submit_attempt(account, correct_count, slug=None):
    slug = slug or get_lesson(account)["slug"]
    option_indices = [
        (question.correct_option_index + (index >= correct_count)) % 3
        for index, question in enumerate(load_lesson(slug).questions)
    ]
    return account.post(
        "/school/attempts", json={"lessonSlug": slug, "optionIndices": option_indices}
    )


def test_lesson_has_five_cards_and_five_questions(ranger):
    lesson = get_lesson(ranger)

    assert (len(lesson["cards"]), len(lesson["questions"])) == (5, 5)


def test_lesson_does_not_reveal_solutions(ranger):
    for question in get_lesson(ranger)["questions"]:
        assert set(question) == {"text", "options"}


def test_lesson_requires_sign_in(client):
    assert client.get("/school/lesson").status_code == 401


@pytest.mark.parametrize(
    ("correct_count", "is_passed"), [(0, False), (3, False), (4, True), (5, True)]
)
def test_four_correct_answers_pass(ranger, correct_count, is_passed):
    result = submit_attempt(ranger, correct_count).json()

    assert (result["correctCount"], result["isPassed"]) == (correct_count, is_passed)
    assert get_lesson(ranger)["hasPassedToday"] is is_passed


def test_result_gives_the_solution_and_explanation_of_each_question(ranger):
    questions = load_lesson(get_lesson(ranger)["slug"]).questions

    answers = submit_attempt(ranger, 0).json()["answers"]

    assert [(answer["correctOptionIndex"], answer["explanation"]["de"]) for answer in answers] == [
        (question.correct_option_index, question.explanation.de) for question in questions
    ]


def test_retake_can_pass(ranger):
    submit_attempt(ranger, 2)

    assert submit_attempt(ranger, 4).json()["hasPassedToday"] is True


def test_failed_retake_keeps_the_pass(ranger):
    submit_attempt(ranger, 5)

    result = submit_attempt(ranger, 1).json()

    assert (result["isPassed"], result["hasPassedToday"]) == (False, True)


def test_concurrent_attempts_store_one_row_with_the_best_result(ranger, session):
    responses = run_concurrently([partial(submit_attempt, ranger, count) for count in range(6)])

    assert {response.status_code for response in responses} == {200}
    rows = session.execute(select(EcoSchoolPass.correct, EcoSchoolPass.passed)).all()
    assert rows == [(5, True)]


def test_pass_does_not_count_for_another_user(ranger, other_ranger):
    submit_attempt(ranger, 5)

    assert get_lesson(other_ranger)["hasPassedToday"] is False


def test_pass_does_not_count_on_the_next_day(ranger):
    submit_attempt(ranger, 5)

    with travel_to(1, time(0)):
        assert get_lesson(ranger)["hasPassedToday"] is False


def test_lesson_finished_just_after_midnight_counts_for_the_new_day(ranger):
    slug = get_lesson(ranger)["slug"]

    with travel_to(1, time(0, 10)):
        submit_attempt(ranger, 5, slug)
        assert get_lesson(ranger)["hasPassedToday"] is True


def test_previous_lesson_is_refused_after_the_grace_period(ranger):
    slug = get_lesson(ranger)["slug"]

    with travel_to(1, time(0, 31)):
        assert get_error(submit_attempt(ranger, 5, slug)) == (409, "LESSON_EXPIRED")


@pytest.mark.parametrize("option_indices", [[0] * 4, [0] * 6, [0, 0, 0, 0, 3], [0, 0, 0, 0, -1]])
def test_invalid_option_indices_are_refused(ranger, option_indices):
    attempt = {"lessonSlug": get_lesson(ranger)["slug"], "optionIndices": option_indices}

    assert ranger.post("/school/attempts", json=attempt).status_code == 422

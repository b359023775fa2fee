from random import Random

import pytest
from pydantic import TypeAdapter, ValidationError

from tests.games.quiz_plays import create_perfect_play
from treeward.games.grade import Game, InvalidPlayError
from treeward.games.quiz.grading import grade_quiz
from treeward.games.quiz.leaf_species import ALL_LEAF_SPECIES
from treeward.games.quiz.rounds import create_quiz_setup
from treeward.games.quiz.schemas import LeafPlay, QuizPlay, SizePlay, SizeSetup, WastePlay
from treeward.games.quiz.size_rounds import create_round


def create_setup(game):
    return create_quiz_setup(game, seed=1, unlocked_waste_kind_ids=set())


def grade_hedgehog_estimate(estimate_mm):
    """The hedgehog is 250 mm long."""
    setup = SizeSetup(
        game="size", points_per_answer=1, rounds=[create_round(Random(1), "hedgehog")]
    )
    return grade_quiz(setup, SizePlay(game="size", answers=[estimate_mm]))


@pytest.mark.parametrize(
    ("game", "expected_score", "expected_correct_count"),
    [(Game.WASTE, 200, 20), (Game.LEAF, 10, 10), (Game.SIZE, 10, 10)],
)
def test_perfect_play_gets_the_full_score(game, expected_score, expected_correct_count):
    setup = create_setup(game)
    play = TypeAdapter(QuizPlay).validate_python(create_perfect_play(setup.model_dump()))

    grade = grade_quiz(setup, play)

    assert (grade.score, grade.correct_count) == (expected_score, expected_correct_count)


def test_only_correct_sorts_count_for_the_atlas():
    setup = create_setup(Game.WASTE)
    wrong_bin = "glass" if setup.rounds[1].bin == "paper" else "paper"

    grade = grade_quiz(
        setup, WastePlay(game="waste", answers=[setup.rounds[0].bin, wrong_bin, None])
    )

    assert (grade.correct_count, grade.correct_waste_kind_ids) == (1, (setup.rounds[0].kind_id,))


def test_run_ended_before_the_first_answer_scores_zero():
    grade = grade_quiz(create_setup(Game.WASTE), WastePlay(game="waste", answers=[]))

    assert (grade.score, grade.round_count, grade.min_duration_ms) == (0, 20, 0)


def test_timeout_takes_the_whole_time_limit():
    setup = create_setup(Game.LEAF)

    grade = grade_quiz(setup, LeafPlay(game="leaf", answers=[None, setup.rounds[1].species]))

    assert grade.min_duration_ms == 8_000 + 500


def test_wrong_leaf_scores_zero():
    setup = create_setup(Game.LEAF)
    first_round = setup.rounds[0]
    wrong_choice = next(choice for choice in first_round.choices if choice != first_round.species)

    assert grade_quiz(setup, LeafPlay(game="leaf", answers=[wrong_choice])).score == 0


@pytest.mark.parametrize(
    ("estimate_mm", "expected_score"), [(199, 0), (200, 1), (300, 1), (301, 0)]
)
def test_estimate_is_correct_within_20_percent(estimate_mm, expected_score):
    assert grade_hedgehog_estimate(estimate_mm).score == expected_score


@pytest.mark.parametrize("estimate_mm", [-250, 0, 10**30])
def test_estimate_outside_the_slider_is_refused(estimate_mm):
    with pytest.raises(InvalidPlayError, match="maxMm"):
        grade_hedgehog_estimate(estimate_mm)


def test_leaf_that_was_not_offered_is_refused():
    setup = create_setup(Game.LEAF)
    species = next(leaf for leaf in ALL_LEAF_SPECIES if leaf not in setup.rounds[0].choices)

    with pytest.raises(InvalidPlayError, match="not in choices"):
        grade_quiz(setup, LeafPlay(game="leaf", answers=[species]))


def test_play_of_another_game_is_refused():
    with pytest.raises(InvalidPlayError, match="differs"):
        grade_quiz(create_setup(Game.LEAF), WastePlay(game="waste", answers=["paper"]))


def test_more_answers_than_rounds_are_refused():
    with pytest.raises(ValidationError, match="at most 20"):
        WastePlay(game="waste", answers=["paper"] * 21)

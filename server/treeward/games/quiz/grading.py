"""Grades the answers of a run against its stored setup."""

from collections.abc import Callable, Sequence
from typing import TypeVar

from treeward.games.grade import Grade, InvalidPlayError
from treeward.games.quiz.leaf_species import LeafSpecies
from treeward.games.quiz.schemas import (
    LeafPlay,
    LeafRound,
    LeafSetup,
    QuizPlay,
    QuizSetup,
    SizePlay,
    SizeRound,
    SizeSetup,
    WastePlay,
    WasteRound,
    WasteSetup,
)
from treeward.games.quiz.waste_kinds import WasteBin

# The app shows the feedback on each answer for longer than this (MIN_FEEDBACK_DURATION_MS).
MIN_ANSWER_DURATION_MS = 500

Round = TypeVar("Round")
Answer = TypeVar("Answer")


def is_bin_correct(waste_round: WasteRound, answer: WasteBin) -> bool:
    return answer == waste_round.bin


def is_leaf_correct(leaf_round: LeafRound, answer: LeafSpecies) -> bool:
    if answer not in leaf_round.choices:
        raise InvalidPlayError(f"answer={answer} is not in choices={leaf_round.choices}")
    return answer == leaf_round.species


def is_estimate_correct(size_round: SizeRound, answer: int) -> bool:
    if not 0 < answer <= size_round.slider.max_mm:
        raise InvalidPlayError(f"answer must be between 1 and maxMm={size_round.slider.max_mm}")
    return size_round.min_correct_mm <= answer <= size_round.max_correct_mm


def get_correct_rounds(
    rounds: Sequence[Round],
    answers: Sequence[Answer | None],
    is_correct: Callable[[Round, Answer], bool],
) -> list[Round]:
    return [
        quiz_round
        for quiz_round, answer in zip(rounds, answers, strict=False)
        if answer is not None and is_correct(quiz_round, answer)
    ]


def get_min_duration_ms(setup: QuizSetup, play: QuizPlay) -> int:
    return sum(
        setup.rounds[index].time_limit_ms if answer is None else MIN_ANSWER_DURATION_MS
        for index, answer in enumerate(play.answers)
    )


def grade_quiz(setup: QuizSetup, play: QuizPlay) -> Grade:
    correct_waste_kind_ids: tuple[int, ...] = ()
    if isinstance(setup, WasteSetup) and isinstance(play, WastePlay):
        correct_rounds = get_correct_rounds(setup.rounds, play.answers, is_bin_correct)
        correct_waste_kind_ids = tuple(waste_round.kind_id for waste_round in correct_rounds)
        correct_count = len(correct_rounds)
    elif isinstance(setup, LeafSetup) and isinstance(play, LeafPlay):
        correct_count = len(get_correct_rounds(setup.rounds, play.answers, is_leaf_correct))
    elif isinstance(setup, SizeSetup) and isinstance(play, SizePlay):
        correct_count = len(get_correct_rounds(setup.rounds, play.answers, is_estimate_correct))
    else:
        raise InvalidPlayError(f"play.game={play.game} differs from the run's game={setup.game}")
    return Grade(
        score=correct_count * setup.points_per_answer,
        correct_count=correct_count,
        round_count=len(setup.rounds),
        min_duration_ms=get_min_duration_ms(setup, play),
        correct_waste_kind_ids=correct_waste_kind_ids,
    )

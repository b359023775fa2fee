from collections import Counter
from random import Random
from typing import get_args

import pytest

from treeward.games.grade import Game
from treeward.games.quiz.leaf_species import (
    ALL_LEAF_SPECIES,
    EASY_LEAF_SPECIES,
    LeafSpecies,
    get_similar_species,
)
from treeward.games.quiz.rounds import create_quiz_setup
from treeward.games.quiz.size_rounds import create_round
from treeward.games.quiz.size_subjects import SUBJECT_SIZES_MM, SizeSubject
from treeward.games.quiz.waste_kinds import WASTE_KINDS, WasteBin, WasteKindSlug

QUIZ_GAMES = [Game.WASTE, Game.LEAF, Game.SIZE]
SEEDS = range(200)


def create_rounds(game, seed=1, unlocked_kind_ids=frozenset()):
    return create_quiz_setup(game, seed, unlocked_kind_ids).rounds


@pytest.fixture(scope="module")
def size_rounds():
    return [create_round(Random(seed), subject) for subject in SUBJECT_SIZES_MM for seed in SEEDS]


@pytest.mark.parametrize("game", QUIZ_GAMES)
def test_same_seed_gives_same_rounds(game):
    assert create_rounds(game, seed=7) == create_rounds(game, seed=7)


@pytest.mark.parametrize("game", QUIZ_GAMES)
def test_other_seed_gives_other_rounds(game):
    assert create_rounds(game, seed=7) != create_rounds(game, seed=8)


@pytest.mark.parametrize(
    ("game", "field", "expected_count"),
    [(Game.WASTE, "kind_id", 20), (Game.LEAF, "species", 10), (Game.SIZE, "subject", 10)],
)
def test_run_has_its_round_count_without_repeats(game, field, expected_count):
    for seed in SEEDS:
        values = [getattr(quiz_round, field) for quiz_round in create_rounds(game, seed)]
        assert len(values) == len(set(values)) == expected_count


def test_flight_has_no_quiz_setup():
    with pytest.raises(ValueError, match="game=flight"):
        create_rounds(Game.FLIGHT)


def test_waste_kinds_have_ids_1_to_40():
    assert [kind.id for kind in WASTE_KINDS] == list(range(1, 41))


def test_each_bin_has_at_least_five_kinds():
    kind_counts = Counter(kind.bin for kind in WASTE_KINDS)
    assert min(kind_counts[waste_bin] for waste_bin in get_args(WasteBin)) >= 5


@pytest.mark.parametrize(
    ("values", "literal_type"),
    [
        ([kind.slug for kind in WASTE_KINDS], WasteKindSlug),
        (ALL_LEAF_SPECIES, LeafSpecies),
        (SUBJECT_SIZES_MM, SizeSubject),
    ],
)
def test_catalogue_lists_each_value_of_its_api_type_once(values, literal_type):
    assert sorted(values) == sorted(get_args(literal_type))


def test_waste_time_limit_falls_from_5000_to_2500_ms():
    limits = [waste_round.time_limit_ms for waste_round in create_rounds(Game.WASTE)]
    assert (limits[0], limits[-1]) == (5_000, 2_500)
    assert limits == sorted(limits, reverse=True)


def test_locked_waste_kinds_come_first():
    locked_kind_ids = {3, 17, 40}
    rounds = create_rounds(Game.WASTE, unlocked_kind_ids=set(range(1, 41)) - locked_kind_ids)
    assert {waste_round.kind_id for waste_round in rounds[:3]} == locked_kind_ids


def test_leaf_round_has_four_distinct_choices_including_the_answer():
    for seed in SEEDS:
        for leaf_round in create_rounds(Game.LEAF, seed):
            assert len(set(leaf_round.choices)) == len(leaf_round.choices) == 4
            assert leaf_round.species in leaf_round.choices


def test_leaf_rounds_offer_more_similar_choices_as_the_run_goes_on():
    similar_choice_counts = [
        len(set(leaf_round.choices) & set(get_similar_species(leaf_round.species)))
        for leaf_round in create_rounds(Game.LEAF)
    ]
    assert similar_choice_counts == [0, 0, 0, 1, 1, 1, 2, 2, 2, 3]


def test_leaf_run_starts_with_easy_species():
    for seed in SEEDS:
        first_species = {leaf_round.species for leaf_round in create_rounds(Game.LEAF, seed)[:3]}
        assert first_species <= set(EASY_LEAF_SPECIES)


def test_size_slider_has_at_least_three_correct_steps(size_rounds):
    for size_round in size_rounds:
        slider = size_round.slider
        values = range(slider.step_mm, slider.max_mm + 1, slider.step_mm)
        correct_range = range(size_round.min_correct_mm, size_round.max_correct_mm + 1)
        assert sum(value in correct_range for value in values) >= 3


def test_size_slider_starts_on_a_wrong_step(size_rounds):
    for size_round in size_rounds:
        slider = size_round.slider
        assert slider.initial_mm in range(slider.step_mm, size_round.min_correct_mm, slider.step_mm)


def test_no_fixed_slider_position_is_right_in_a_third_of_rounds(size_rounds):
    for position_pct in range(5, 101, 5):
        correct_count = sum(
            size_round.min_correct_mm
            <= size_round.slider.max_mm * position_pct / 100
            <= size_round.max_correct_mm
            for size_round in size_rounds
        )
        assert correct_count / len(size_rounds) < 1 / 3

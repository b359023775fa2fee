"""Generates the rounds of a run. The same arguments always give the same setup."""

from collections.abc import Set
from random import Random

from treeward.games.grade import Game
from treeward.games.quiz.leaf_rounds import create_leaf_setup
from treeward.games.quiz.schemas import QuizSetup
from treeward.games.quiz.size_rounds import create_size_setup
from treeward.games.quiz.waste_rounds import create_waste_setup


def create_quiz_setup(game: Game, seed: int, unlocked_waste_kind_ids: Set[int]) -> QuizSetup:
    random = Random(seed)
    match game:
        case Game.WASTE:
            return create_waste_setup(random, unlocked_waste_kind_ids)
        case Game.LEAF:
            return create_leaf_setup(random)
        case Game.SIZE:
            return create_size_setup(random)
        case _:
            raise ValueError(f"game={game} is not a quiz game")

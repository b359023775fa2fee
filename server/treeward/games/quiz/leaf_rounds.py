from random import Random

from treeward.games.quiz.leaf_species import (
    ALL_LEAF_SPECIES,
    EASY_LEAF_SPECIES,
    LeafSpecies,
    get_similar_species,
)
from treeward.games.quiz.schemas import LeafRound, LeafSetup

POINTS_PER_ANSWER = 1
TIME_LIMIT_MS = 8_000
CHOICE_COUNT = 4
# For each round, how many of the wrong choices resemble the right leaf.
SIMILAR_CHOICE_COUNTS = (0, 0, 0, 1, 1, 1, 2, 2, 2, 3)
EASY_ROUND_COUNT = SIMILAR_CHOICE_COUNTS.count(0)


def create_round(random: Random, species: LeafSpecies, similar_choice_count: int) -> LeafRound:
    similar_species = get_similar_species(species)
    dissimilar_species = [
        candidate
        for candidate in ALL_LEAF_SPECIES
        if candidate != species and candidate not in similar_species
    ]
    choices = [
        species,
        *random.sample(similar_species, similar_choice_count),
        *random.sample(dissimilar_species, CHOICE_COUNT - 1 - similar_choice_count),
    ]
    random.shuffle(choices)
    return LeafRound(species=species, choices=choices, time_limit_ms=TIME_LIMIT_MS)


def create_leaf_setup(random: Random) -> LeafSetup:
    easy_species = random.sample(EASY_LEAF_SPECIES, EASY_ROUND_COUNT)
    later_species = random.sample(
        [species for species in ALL_LEAF_SPECIES if species not in easy_species],
        len(SIMILAR_CHOICE_COUNTS) - EASY_ROUND_COUNT,
    )
    rounds = [
        create_round(random, species, similar_choice_count)
        for species, similar_choice_count in zip(
            easy_species + later_species, SIMILAR_CHOICE_COUNTS, strict=True
        )
    ]
    return LeafSetup(game="leaf", points_per_answer=POINTS_PER_ANSWER, rounds=rounds)

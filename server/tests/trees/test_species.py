from functools import partial

import pytest

from tests.support.errors import get_error
from tests.support.trees import DEGREES_PER_METRE, MAPLE, OAK, create_tree
from tests.support.waiting import run_concurrently


def create_tree_at(account, north_metres, **fields):
    return create_tree(account, lat=48.1 + north_metres * DEGREES_PER_METRE, **fields)


def set_species(account, tree, taxon_id):
    return account.put(f"/trees/{tree['id']}/species", json={"speciesTaxonId": taxon_id})


@pytest.mark.parametrize(
    ("distance_metres", "taxon_id", "expected_status"),
    [(2.9, OAK, "flagged"), (3.1, OAK, "active"), (1, MAPLE, "active")],
)
def test_same_species_within_three_metres_is_flagged(
    ranger, distance_metres, taxon_id, expected_status
):
    create_tree_at(ranger, 0)

    tree = create_tree_at(ranger, distance_metres, speciesTaxonId=taxon_id)

    assert tree["status"] == expected_status


def test_possible_duplicate_keeps_its_award(ranger):
    create_tree_at(ranger, 0)

    assert create_tree_at(ranger, 1)["award"]["amount"] == 5


def test_unknown_trees_are_never_duplicates(ranger):
    trees = [
        create_tree_at(ranger, 0, speciesTaxonId=None, isSpeciesUnknown=True) for _ in range(2)
    ]

    assert [tree["isPossibleDuplicate"] for tree in trees] == [False, False]


def test_one_of_two_simultaneous_scans_is_flagged(ranger, other_ranger):
    trees = run_concurrently([partial(create_tree_at, user, 0) for user in (ranger, other_ranger)])

    assert sorted(tree["status"] for tree in trees) == ["active", "flagged"]


def test_correction_runs_the_duplicate_check(ranger):
    create_tree_at(ranger, 0)
    maple = create_tree_at(ranger, 1, speciesTaxonId=MAPLE)

    assert set_species(ranger, maple, OAK).json()["isPossibleDuplicate"] is True


def test_correction_to_another_species_clears_the_duplicate_flag(ranger):
    create_tree_at(ranger, 0)
    duplicate = create_tree_at(ranger, 1)

    assert set_species(ranger, duplicate, MAPLE).json()["status"] == "active"


def test_deleting_the_original_clears_the_duplicate_flag(ranger):
    original, duplicate = create_tree_at(ranger, 0), create_tree_at(ranger, 1)

    ranger.delete(f"/trees/{original['id']}").raise_for_status()

    assert ranger.get(f"/trees/{duplicate['id']}").json()["status"] == "active"


def test_correction_drops_the_confidence_of_the_old_species(ranger):
    tree = create_tree(ranger, confidence=0.9)

    assert set_species(ranger, tree, MAPLE).json()["confidence"] is None


def test_another_ranger_cannot_correct_the_species(ranger, other_ranger):
    assert get_error(set_species(other_ranger, create_tree(ranger), MAPLE)) == (403, "NOT_OWNER")


def test_moderator_can_correct_the_species(ranger, moderator):
    assert set_species(moderator, create_tree(ranger), MAPLE).json()["speciesTaxonId"] == MAPLE

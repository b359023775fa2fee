from functools import partial

import pytest

from tests.support.community import create_item, find_pin
from tests.support.errors import get_error
from tests.support.waiting import run_concurrently


@pytest.fixture
def tree(create_user):
    return create_item(create_user(), "tree")


def test_protect_tree_makes_the_caller_its_guardian(ranger, tree):
    response = ranger.put(f"{tree.path}/guardian")

    assert response.json()["guardian"] == {"id": str(ranger.id), "displayName": "Ranger"}
    assert find_pin(ranger, tree)["mission"] == "guarded"


def test_protect_tree_returns_409_when_already_guarded(ranger, other_ranger, tree):
    ranger.put(f"{tree.path}/guardian")

    response = other_ranger.put(f"{tree.path}/guardian")

    assert get_error(response) == (409, "ALREADY_GUARDED")
    assert response.json()["message"] == "Already guarded"
    assert ranger.get(tree.path).json()["guardianId"] == str(ranger.id)


def test_repeated_protect_keeps_the_start_time(ranger, tree):
    first_response = ranger.put(f"{tree.path}/guardian")

    second_response = ranger.put(f"{tree.path}/guardian")

    assert second_response.json()["guardedSince"] == first_response.json()["guardedSince"]


def test_simultaneous_protects_have_one_winner(create_user, tree):
    accounts = [create_user() for _ in range(10)]

    responses = run_concurrently(
        [partial(account.put, f"{tree.path}/guardian") for account in accounts]
    )

    status_codes = [response.status_code for response in responses]
    assert sorted(status_codes) == [200] + [409] * 9
    winner = accounts[status_codes.index(200)]
    assert winner.get(tree.path).json()["guardianId"] == str(winner.id)


def test_pending_tree_cannot_be_protected(ranger):
    tree = create_item(ranger, "tree", speciesTaxonId=None)

    assert get_error(ranger.put(f"{tree.path}/guardian")) == (409, "TREE_NOT_ACTIVE")


def test_released_tree_needs_a_guardian_again(ranger, tree):
    ranger.put(f"{tree.path}/guardian")

    response = ranger.delete(f"{tree.path}/guardian")

    assert response.json()["guardian"] is None
    assert find_pin(ranger, tree)["mission"] == "needsGuardian"


def test_release_of_an_unguarded_tree_succeeds(ranger, tree):
    assert ranger.delete(f"{tree.path}/guardian").status_code == 200


def test_creator_cannot_delete_a_tree_that_another_user_guards(ranger, other_ranger):
    tree = create_item(ranger, "tree")
    other_ranger.put(f"{tree.path}/guardian")

    assert get_error(ranger.delete(tree.path)) == (409, "TREE_HAS_GUARDIAN")


def test_creator_can_delete_a_tree_that_they_guard(ranger):
    tree = create_item(ranger, "tree")
    ranger.put(f"{tree.path}/guardian")

    assert ranger.delete(tree.path).status_code == 204

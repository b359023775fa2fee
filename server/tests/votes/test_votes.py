from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine

from tests.support.community import (
    create_item,
    hide_item,
)
from tests.support.errors import get_error
from tests.support.events import receive_event, subscribe_to_events
from tests.support.waiting import run_concurrently

NOON = datetime(2027, 1, 11, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOON) as traveller:
        yield traveller


def post_vote(account, tree):
    return account.post("/votes", json={"treeId": tree.id})


def get_tree_of_the_day(account):
    return account.get("/tree-of-the-day").raise_for_status().json()


def list_candidates(account):
    candidates = get_tree_of_the_day(account)["candidates"]
    return [(candidate["treeId"], candidate["voteCount"]) for candidate in candidates]


def test_vote_shows_on_the_tree(ranger):
    tree, other_tree = create_item(ranger, "tree"), create_item(ranger, "tree")

    post_vote(ranger, tree)

    details = [ranger.get(item.path).json() for item in (tree, other_tree)]
    states = [
        (detail["voteCount"], detail["hasVotedToday"], detail["isMyVote"]) for detail in details
    ]
    assert states == [(1, True, True), (0, True, False)]


def test_second_vote_of_a_day_returns_409_and_changes_no_count(ranger):
    tree, other_tree = create_item(ranger, "tree"), create_item(ranger, "tree")
    post_vote(ranger, tree)

    response = post_vote(ranger, other_tree)

    assert get_error(response) == (409, "ALREADY_VOTED")
    assert response.json()["message"] == "Already voted today"
    assert list_candidates(ranger) == [(tree.id, 1), (other_tree.id, 0)]


def test_simultaneous_votes_of_one_user_count_once(ranger):
    trees = [create_item(ranger, "tree") for _ in range(4)]

    responses = run_concurrently([partial(post_vote, ranger, tree) for tree in trees * 3])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 11
    assert sum(vote_count for _, vote_count in list_candidates(ranger)) == 1


def test_simultaneous_votes_of_many_users_each_get_their_own_count(ranger, create_user):
    tree = create_item(ranger, "tree")

    responses = run_concurrently([partial(post_vote, create_user(), tree) for _ in range(6)])

    assert sorted(response.json()["voteCount"] for response in responses) == [1, 2, 3, 4, 5, 6]


def test_limit_resets_at_utc_midnight(ranger, clock):
    tree = create_item(ranger, "tree")
    post_vote(ranger, tree)
    resets_at = datetime.fromisoformat(get_tree_of_the_day(ranger)["resetsAt"])

    clock.move_to(resets_at)

    assert resets_at == NOON + timedelta(hours=12)
    assert post_vote(ranger, tree).json()["voteCount"] == 1


def test_pending_tree_cannot_be_voted_for(ranger):
    tree = create_item(ranger, "tree", speciesTaxonId=None)

    assert get_error(post_vote(ranger, tree)) == (409, "TREE_NOT_ACTIVE")


def test_candidates_are_the_voted_trees_and_then_the_newest(ranger):
    oldest, middle, newest = (create_item(ranger, "tree") for _ in range(3))

    post_vote(ranger, oldest)

    assert list_candidates(ranger) == [(oldest.id, 1), (newest.id, 0), (middle.id, 0)]
    assert get_tree_of_the_day(ranger)["votedTreeId"] == oldest.id


def test_tie_goes_to_the_tree_that_reached_the_count_first(ranger, create_user, clock):
    first_voted, first_to_two = create_item(ranger, "tree"), create_item(ranger, "tree")
    for tree in (first_voted, first_to_two, first_to_two, first_voted):
        post_vote(create_user(), tree)

    clock.shift(timedelta(days=1))

    winner = get_tree_of_the_day(ranger)["winner"]
    assert (winner["treeId"], winner["voteCount"]) == (first_to_two.id, 2)


def test_hidden_tree_is_neither_candidate_nor_winner(ranger, create_user, clock):
    tree = create_item(ranger, "tree")
    post_vote(ranger, tree)
    hide_item(create_user, tree)

    clock.shift(timedelta(days=1))

    assert get_tree_of_the_day(ranger)["winner"] is None
    assert list_candidates(ranger) == []


def test_vote_reaches_sockets_that_watch_another_area(ranger, other_ranger):
    tree = create_item(ranger, "tree")

    with subscribe_to_events(other_ranger, bbox=[0, 0, 1, 1]) as socket:
        post_vote(ranger, tree)
        event = receive_event(socket, "votesChanged")

    assert event == {"type": "votesChanged", "treeId": tree.id, "voteCount": 1}

from functools import partial

import pytest

from tests.support.community import (
    COLLECTION_PATHS,
    PINNED_ITEM_TYPES,
    create_item,
    find_pin,
    flag_item,
    hide_item,
    is_visible,
    list_ids,
    list_queue_entries,
    post_decision,
)
from tests.support.errors import get_error
from tests.support.events import receive_event, subscribe_to_events
from tests.support.waiting import run_concurrently


@pytest.fixture
def report(ranger):
    return create_item(ranger, "report")


@pytest.fixture
def duplicate(ranger, other_ranger):
    create_item(other_ranger, "tree", lat=48.3)
    return create_item(ranger, "tree", lat=48.3)


@pytest.mark.parametrize("item_type", COLLECTION_PATHS)
def test_keep_makes_a_hidden_item_public_again(client, ranger, moderator, create_user, item_type):
    item = create_item(ranger, item_type)
    [flagger, *_] = hide_item(create_user, item)

    post_decision(moderator, item, "keep").raise_for_status()

    assert is_visible(flagger, item)
    assert client.get(item.media_path).status_code == 200
    assert (find_pin(flagger, item) is not None) == (item_type in PINNED_ITEM_TYPES)
    assert list_queue_entries(moderator, "flagged") == []


@pytest.mark.parametrize("item_type", COLLECTION_PATHS)
def test_remove_deletes_a_flagged_item_and_its_media(ranger, other_ranger, moderator, item_type):
    item = create_item(ranger, item_type)
    flag_item(other_ranger, item)

    post_decision(moderator, item, "remove").raise_for_status()

    assert not is_visible(ranger, item)
    assert ranger.get(item.media_path).status_code == 404


@pytest.mark.parametrize("item_type", PINNED_ITEM_TYPES)
def test_remove_reverses_the_award(ranger, other_ranger, moderator, item_type):
    item = create_item(ranger, item_type)
    flag_item(other_ranger, item)

    post_decision(moderator, item, "remove")

    assert ranger.get_balance() == 0


def test_keep_activates_a_possible_duplicate(ranger, moderator, duplicate):
    post_decision(moderator, duplicate, "keep")

    assert ranger.get(duplicate.path).json()["status"] == "active"
    assert ranger.get_balance() == 5


def test_remove_deletes_a_possible_duplicate(ranger, moderator, duplicate):
    post_decision(moderator, duplicate, "remove")

    assert get_error(ranger.get(duplicate.path)) == (410, "TREE_REMOVED")
    assert list_queue_entries(moderator, "duplicates") == []


def test_verify_and_resolve_reach_open_maps(other_ranger, moderator, report):
    missions = []
    with subscribe_to_events(other_ranger) as socket:
        for action in ("verify", "resolve"):
            post_decision(moderator, report, action)
            missions.append(receive_event(socket, "pinChanged")["pin"]["mission"])

    assert missions == ["verified", "resolved"]


def test_reject_removes_the_pin_from_open_maps(other_ranger, moderator, report):
    with subscribe_to_events(other_ranger) as socket:
        post_decision(moderator, report, "reject")

        assert receive_event(socket, "pinRemoved")["id"] == report.id


def test_rejected_report_remains_for_its_author_only(ranger, other_ranger, moderator, report):
    post_decision(moderator, report, "reject")

    assert ranger.get(report.path).json()["status"] == "rejected"
    assert get_error(other_ranger.get(report.path)) == (410, "REPORT_REMOVED")
    assert other_ranger.get(report.media_path).status_code == 404


def test_reject_and_a_later_deletion_reverse_the_award_once(ranger, moderator, report):
    create_item(ranger, "planting")

    post_decision(moderator, report, "reject")
    balance_after_rejection = ranger.get_balance()
    ranger.delete(report.path).raise_for_status()

    assert balance_after_rejection == ranger.get_balance() == 10


@pytest.mark.parametrize(
    ("item_type", "action"),
    [("report", "resolve"), ("report", "remove"), ("post", "keep"), ("tree", "verify")],
)
def test_action_that_the_state_does_not_allow_returns_409(ranger, moderator, item_type, action):
    response = post_decision(moderator, create_item(ranger, item_type), action)

    assert get_error(response) == (409, "DECISION_NOT_APPLICABLE")


def test_simultaneous_decisions_have_one_effect(moderator, report):
    actions = ["verify", "reject"] * 3

    responses = run_concurrently(
        [partial(post_decision, moderator, report, action) for action in actions]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert len(list_ids(moderator, "/moderation/decisions")) == 1


def test_moderator_cannot_decide_on_their_own_item(moderator):
    response = post_decision(moderator, create_item(moderator, "report"), "verify")

    assert get_error(response) == (403, "OWN_ITEM")


def test_decision_is_recorded_with_its_moderator(moderator, report):
    post_decision(moderator, report, "verify")

    [decision] = moderator.get("/moderation/decisions").json()["items"]

    assert (decision["itemId"], decision["action"]) == (report.id, "verify")
    assert decision["moderator"]["id"] == str(moderator.id)

from datetime import timedelta
from functools import partial

import pytest
import time_machine

from tests.support.errors import get_error
from tests.support.rewards import befriend, grant
from tests.support.waiting import run_concurrently
from treeward.friends.tasks import refresh_boost_slots


def list_friend_ids(account):
    return [friend["user"]["id"] for friend in account.get("/friends").json()["items"]]


def get_boost_pct(account):
    return account.get("/me/boost").json()["boostPct"]


def test_entering_a_code_makes_a_mutual_friendship(ranger, other_ranger):
    befriend(ranger, other_ranger)

    assert list_friend_ids(ranger) == [str(other_ranger.id)]
    assert list_friend_ids(other_ranger) == [str(ranger.id)]


def test_code_ignores_case_and_spaces(ranger, other_ranger):
    code = other_ranger.invite_code.lower()

    response = ranger.post("/friends", json={"inviteCode": f" {code[:4]} {code[4:]} "})

    assert response.json()["user"]["id"] == str(other_ranger.id)


def test_simultaneous_mutual_entries_make_one_friendship(ranger, other_ranger):
    responses = run_concurrently(
        [partial(befriend, ranger, other_ranger), partial(befriend, other_ranger, ranger)]
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert len(list_friend_ids(ranger)) == 1


def test_own_code_is_refused(ranger):
    assert get_error(befriend(ranger, ranger)) == (409, "INVITE_CODE_OWN")


def test_unknown_code_is_refused(ranger):
    response = ranger.post("/friends", json={"inviteCode": "00000000"})

    assert get_error(response) == (404, "INVITE_CODE_UNKNOWN")


def test_removal_ends_both_directions(ranger, other_ranger):
    befriend(ranger, other_ranger)

    other_ranger.delete(f"/friends/{ranger.id}")

    assert list_friend_ids(ranger) == list_friend_ids(other_ranger) == []


def test_code_of_a_user_who_removed_the_caller_is_refused(ranger, other_ranger):
    befriend(ranger, other_ranger)
    other_ranger.delete(f"/friends/{ranger.id}")

    assert get_error(befriend(ranger, other_ranger)) == (403, "INVITE_CODE_REFUSED")


def test_user_who_removed_a_friend_can_add_them_again(ranger, other_ranger):
    befriend(ranger, other_ranger)
    ranger.delete(f"/friends/{other_ranger.id}")

    assert befriend(ranger, other_ranger).status_code == 200


@pytest.mark.parametrize(
    ("active_days_ago", "expected_pct"),
    [([], 0), ([0, 0], 10), ([6, 0], 20), ([7, 0], 10), ([3, 2, 1, 0], 30)],
)
def test_slot_gives_ten_percent_per_active_day(ranger, other_ranger, active_days_ago, expected_pct):
    for days_ago in active_days_ago:
        grant(other_ranger, days_ago=days_ago)

    assert befriend(ranger, other_ranger).json()["slotBoostPct"] == expected_pct


def test_award_raises_only_the_slot_that_the_earner_fills(ranger, other_ranger):
    befriend(ranger, other_ranger)

    grant(other_ranger)

    assert (get_boost_pct(ranger), get_boost_pct(other_ranger)) == (10, 0)


def test_scheduled_refresh_lowers_the_slot_of_an_inactive_friend(ranger, other_ranger):
    befriend(ranger, other_ranger)
    grant(other_ranger)

    with time_machine.travel(timedelta(days=7)):
        refresh_boost_slots()

    assert get_boost_pct(ranger) == 0


def test_code_of_a_user_who_blocked_the_caller_is_refused(ranger, other_ranger):
    other_ranger.put(f"/blocks/{ranger.id}").raise_for_status()

    assert get_error(befriend(ranger, other_ranger)) == (403, "INVITE_CODE_REFUSED")

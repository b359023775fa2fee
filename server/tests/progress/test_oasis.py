from datetime import timedelta

import pytest

from tests.support.rewards import grant
from treeward.clock import get_current_day
from treeward.progress.tasks import grant_rainforest_trees
from treeward.rewards.models import Activity


def earn_points(account, points, days_ago=0):
    grant(account, points, Activity.DAILY_TOP_FIVE, days_ago)


def get_membership(account):
    return account.get("/me/progress").json()["oasis"]["membership"]


def test_user_below_100_points_is_no_member(ranger):
    earn_points(ranger, 99)

    assert get_membership(ranger) is None


def test_user_joins_at_100_points_with_12_weeks_left(ranger):
    earn_points(ranger, 100)

    membership = get_membership(ranger)

    assert membership["oasisSince"] == get_current_day().isoformat()
    assert membership["weeksLeft"] == 12


def test_weeks_left_are_rounded_up(ranger):
    earn_points(ranger, 100, days_ago=76)

    assert get_membership(ranger)["weeksLeft"] == 2


@pytest.mark.parametrize(
    ("member_days", "expected_tree_count", "expected_days_left"),
    [(83, 0, 1), (84, 1, 84), (200, 2, 52)],
)
def test_task_grants_each_due_tree_once(
    ranger, member_days, expected_tree_count, expected_days_left
):
    earn_points(ranger, 100, days_ago=member_days)

    grant_rainforest_trees()
    grant_rainforest_trees()

    membership = get_membership(ranger)
    assert membership["treeCount"] == expected_tree_count
    assert membership["nextTreeDate"] == str(get_current_day() + timedelta(expected_days_left))


def test_rainforest_pages_list_members_by_next_tree(create_user, ranger, monkeypatch):
    monkeypatch.setattr("treeward.progress.rainforest.PAGE_SIZE", 2)
    for days_ago in (7, 70, 35):
        earn_points(create_user(), 100, days_ago)

    first_page = ranger.get("/rainforest").json()
    last_page = ranger.get("/rainforest", params={"cursor": first_page["nextCursor"]}).json()

    members = first_page["items"] + last_page["items"]
    assert [member["weeksLeft"] for member in members] == [2, 7, 11]

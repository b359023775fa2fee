from datetime import UTC, date, datetime

import pytest
import time_machine

from tests.support.community import create_item
from tests.support.trees import create_tree
from treeward.progress.tasks import store_mission_badges
from treeward.school.models import EcoSchoolPass


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 5, 23, 12, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def completed_trees(ranger, session):
    """Completes all four missions for `ranger`, and returns the scanned trees."""
    trees = [create_tree(ranger) for _ in range(10)]
    for tree in trees[:3]:
        ranger.put(f"/trees/{tree['id']}/guardian")
    create_item(ranger, "planting")
    for day in range(1, 5):
        session.add(
            EcoSchoolPass(user_id=ranger.id, day=date(2027, 5, day), correct=4, passed=True)
        )
    session.flush()
    return trees


def get_missions(account):
    return account.get("/me/progress").json()["missions"]


def get_progress_by_kind(account):
    return {mission["kind"]: mission["progress"] for mission in get_missions(account)["items"]}


def test_progress_counts_only_the_users_own_actions(ranger, other_ranger, completed_trees):
    create_tree(other_ranger)

    assert get_progress_by_kind(ranger) == {"scan": 10, "protect": 3, "plant": 1, "lesson": 4}
    assert get_progress_by_kind(other_ranger) == {"scan": 1, "protect": 0, "plant": 0, "lesson": 0}


def test_failed_lesson_does_not_count(ranger, session):
    session.add(EcoSchoolPass(user_id=ranger.id, day=date(2027, 5, 1), correct=3, passed=False))
    session.flush()

    assert get_progress_by_kind(ranger)["lesson"] == 0


def test_days_left_include_today(ranger):
    assert get_missions(ranger)["daysLeft"] == 9


def test_progress_restarts_in_the_next_month(ranger, completed_trees, clock):
    clock.move_to(datetime(2027, 6, 1, tzinfo=UTC))

    assert set(get_progress_by_kind(ranger).values()) == {0}


def test_completing_all_missions_shows_the_badge(ranger, completed_trees):
    assert get_missions(ranger)["badgeMonths"] == ["2027-05-01"]


def test_badge_is_stored_once_after_the_month_has_ended(ranger, completed_trees, clock):
    clock.move_to(datetime(2027, 6, 3, tzinfo=UTC))

    store_mission_badges()
    store_mission_badges()

    assert get_missions(ranger)["badgeMonths"] == ["2027-05-01"]


def test_incomplete_month_gives_no_badge(ranger, completed_trees):
    ranger.delete(f"/trees/{completed_trees[-1]['id']}")

    store_mission_badges()

    assert get_missions(ranger)["badgeMonths"] == []

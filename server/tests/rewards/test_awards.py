from datetime import timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import delete, update
from sqlalchemy.exc import ProgrammingError

from dev.scenarios.boost import build_boost_cap
from tests.support.media import create_photo, upload_photo
from tests.support.rewards import grant
from tests.support.trees import create_tree
from tests.support.waiting import run_concurrently
from treeward.database import open_transaction
from treeward.rewards.models import Activity, LedgerEntry
from treeward.rewards.rules import apply_boost
from treeward.users.models import User


@pytest.fixture
def boosted_ranger(ranger):
    with open_transaction() as session:
        build_boost_cap(session, session.get(User, ranger.id))
    return ranger


@pytest.mark.parametrize(
    ("base_amount", "boost_pct", "expected"),
    [(5, 0, 5), (5, 10, 6), (5, 30, 7), (5, 90, 10), (1, 40, 1)],
)
def test_boost_rounds_half_up(base_amount, boost_pct, expected):
    assert apply_boost(base_amount, boost_pct) == expected


def test_acceptance_check_7_eleven_slots_turn_10_into_40(boosted_ranger):
    grant(boosted_ranger, activity=Activity.PLANT)

    assert boosted_ranger.get_balance() == 40


def test_rank_points_exclude_the_boost(boosted_ranger):
    create_tree(boosted_ranger)

    assert boosted_ranger.get("/me").json()["rankPoints"] == 5


def test_daily_top_five_reward_is_not_boosted(boosted_ranger):
    assert grant(boosted_ranger, 20, Activity.DAILY_TOP_FIVE).amount == 20


def test_deletion_reverses_the_exact_award_after_the_boost_changed(boosted_ranger):
    tree = create_tree(boosted_ranger)
    for friend in boosted_ranger.get("/friends").json()["items"]:
        boosted_ranger.delete(f"/friends/{friend['user']['id']}")

    boosted_ranger.delete(f"/trees/{tree['id']}")

    history = boosted_ranger.get("/me/ledger").json()["items"]
    assert [(entry["reason"], entry["amount"]) for entry in history] == [
        ("reversal", -20),
        ("scan", 20),
    ]


def test_same_photo_under_20_ids_earns_once(ranger):
    content = create_photo()

    trees = [create_tree(ranger, photoKey=upload_photo(ranger, content)) for _ in range(20)]

    assert ranger.get_balance() == 5
    assert trees[-1]["award"]["outcome"] == "photoReused"


def test_photo_that_another_user_earned_with_earns_nothing(ranger, other_ranger):
    content = create_photo()
    create_tree(ranger, photoKey=upload_photo(ranger, content))

    create_tree(other_ranger, photoKey=upload_photo(other_ranger, content))

    assert other_ranger.get_balance() == 0


def test_scan_beyond_the_daily_limit_is_saved_and_says_so(ranger):
    grant(ranger, 50, Activity.SCAN)

    award = create_tree(ranger)["award"]

    assert (award["amount"], award["outcome"]) == (0, "dailyLimit")


def test_deletion_does_not_restore_the_allowance(ranger):
    grant(ranger, 49, Activity.SCAN)
    ranger.delete(f"/trees/{create_tree(ranger)['id']}")

    assert create_tree(ranger)["award"]["amount"] == 0


def test_allowance_returns_on_the_next_day(ranger):
    grant(ranger, 50, Activity.SCAN)

    with time_machine.travel(timedelta(days=1)):
        assert create_tree(ranger)["award"]["amount"] == 5


def test_run_that_crosses_the_limit_earns_the_remainder(ranger):
    grant(ranger, 45)

    assert grant(ranger, 10).amount == 5


def test_each_game_has_its_own_limit(ranger):
    grant(ranger, 50, Activity.LEAF)

    assert grant(ranger, 10, Activity.SIZE).amount == 10


def test_simultaneous_awards_respect_the_limit(ranger):
    run_concurrently([partial(grant, ranger, 20)] * 6)

    assert ranger.get_balance() == 50


@pytest.mark.parametrize(
    "statement",
    [update(LedgerEntry).values(amount=99), delete(LedgerEntry)],
    ids=["update", "delete"],
)
def test_database_refuses_ledger_changes(ranger, session, statement):
    grant(ranger)

    with pytest.raises(ProgrammingError, match="append-only"):
        session.execute(statement)

from datetime import timedelta

import pytest
import time_machine
from typer.testing import CliRunner

from dev.scenarios.boost import build_boost_cap
from dev.seed.games import store_ranked_run
from tests.support.waiting import run_concurrently
from treeward.cli import app
from treeward.clock import get_current_day, get_day_start
from treeward.database import open_transaction
from treeward.games.grade import Game
from treeward.games.tasks import pay_unpaid_days
from treeward.school.service import record_attempt
from treeward.users.models import User
from treeward.worker import SCHEDULES

DAY = get_current_day() - timedelta(days=3)


def store_result(account, score, *, day=DAY, game=Game.FLIGHT, correct_answer_count=4):
    with open_transaction() as session:
        store_ranked_run(session, session.get(User, account.id), game, score, day)
        record_attempt(session, account.id, day, correct_answer_count)
    return account


def run_command(day):
    return CliRunner().invoke(app, ["pay-daily-rewards", "--day", str(day)])


def get_balances(accounts):
    return [account.get_balance() for account in accounts]


def test_a_player_without_a_pass_is_skipped_and_the_next_moves_up(create_user):
    players = [
        store_result(create_user(), score, correct_answer_count=3 if score == 50 else 4)
        for score in (70, 60, 50, 40, 30, 20, 10)
    ]
    assert run_command(DAY).exit_code == 0
    assert get_balances(players) == [20, 20, 0, 20, 20, 20, 0]


@pytest.mark.parametrize(("winner_count", "expected_amount"), [(1, 100), (3, 33)])
def test_fewer_winners_share_the_reward_rounded_down(create_user, winner_count, expected_amount):
    players = [store_result(create_user(), 10) for _ in range(winner_count)]
    run_command(DAY)
    assert get_balances(players) == [expected_amount] * winner_count


def test_a_player_with_several_runs_wins_once(ranger, other_ranger):
    for score in (30, 20):
        store_result(ranger, score)
    store_result(other_ranger, 10)
    run_command(DAY)
    assert get_balances([ranger, other_ranger]) == [50, 50]


def test_a_score_of_zero_or_from_another_game_wins_nothing(ranger, other_ranger):
    store_result(ranger, 0)
    store_result(other_ranger, 10, game=Game.LEAF)
    run_command(DAY)
    assert get_balances([ranger, other_ranger]) == [0, 0]


def test_a_pass_from_another_day_does_not_count(ranger):
    store_result(ranger, 10, correct_answer_count=0)
    store_result(ranger, 10, day=DAY - timedelta(days=1))
    run_command(DAY)
    assert ranger.get_balance() == 0


def test_the_reward_is_not_boosted(ranger):
    with open_transaction() as session:
        assert build_boost_cap(session, session.get(User, ranger.id)) == {"boostPct": 300}
    store_result(ranger, 10)
    run_command(DAY)
    assert ranger.get_balance() == 100


def test_a_day_is_paid_once(ranger, other_ranger):
    store_result(ranger, 10)
    run_command(DAY)
    store_result(other_ranger, 20)
    assert "already paid" in run_command(DAY).output
    assert get_balances([ranger, other_ranger]) == [100, 0]


def test_simultaneous_payouts_pay_once(ranger):
    store_result(ranger, 10)
    run_concurrently([pay_unpaid_days] * 6)
    assert ranger.get_balance() == 100


def test_the_task_pays_the_days_missed_during_downtime(ranger):
    for days_earlier in (0, 1, 20):
        store_result(ranger, 10, day=DAY - timedelta(days=days_earlier))
    pay_unpaid_days()
    assert ranger.get_balance() == 300


@pytest.mark.parametrize(("minute", "expected_balance"), [(4, 0), (5, 100)])
def test_the_task_pays_a_day_from_five_past_midnight(ranger, minute, expected_balance):
    store_result(ranger, 10)
    with time_machine.travel(get_day_start(DAY) + timedelta(days=1, minutes=minute)):
        pay_unpaid_days()
    assert ranger.get_balance() == expected_balance


def test_the_task_is_scheduled_at_five_past_midnight():
    schedule = SCHEDULES[pay_unpaid_days.name]
    assert (0 in schedule.hour, schedule.minute) == (True, {5})


def test_the_command_refuses_a_day_that_is_still_open(ranger):
    store_result(ranger, 10, day=get_current_day())
    result = run_command(get_current_day())
    assert (result.exit_code, "still open" in result.output) == (2, True)
    assert ranger.get_balance() == 0

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from tests.games.runs import (
    OPENING_FLIGHT,
    OPENING_FLIGHT_SCORE,
    backdate_start,
    create_play,
    finish_run,
    play_game,
    start_run,
    submit_play,
)
from tests.support.errors import get_error
from tests.support.waiting import run_concurrently
from treeward.clock import get_current_day, get_day_start
from treeward.games.models import GameRun
from treeward.games.tasks import clean_up_runs


def get_next_midnight():
    return get_day_start(get_current_day() + timedelta(days=1))


def test_two_players_get_the_same_route_on_one_day(ranger, other_ranger):
    assert start_run(ranger, "flight")["setup"] == start_run(other_ranger, "flight")["setup"]


def test_the_route_changes_at_midnight_utc(ranger):
    midnight = get_next_midnight()
    with time_machine.travel(midnight - timedelta(minutes=1)):
        first_setup = start_run(ranger, "flight")["setup"]
    with time_machine.travel(midnight):
        assert start_run(ranger, "flight")["setup"] != first_setup


def test_a_flight_scores_its_replayed_acorns_and_earns_no_eit(ranger):
    result = play_game(ranger, "flight")
    assert (result["score"], result["award"]) == (OPENING_FLIGHT_SCORE, None)
    assert ranger.get_balance() == 0


@pytest.mark.parametrize("game", ["waste", "leaf", "size"])
def test_each_correct_answer_earns_one_eit(ranger, game):
    assert play_game(ranger, game, correct_count=7)["award"]["amount"] == 7
    assert ranger.get_balance() == 7


def test_a_score_in_the_request_is_ignored(ranger):
    run = start_run(ranger, "flight")
    backdate_start(run)
    response = submit_play(ranger, run, OPENING_FLIGHT | {"score": 999})
    assert response.json()["score"] == OPENING_FLIGHT_SCORE


@pytest.mark.parametrize("game", ["flight", "waste", "leaf", "size"])
def test_a_run_that_is_submitted_too_fast_is_refused(ranger, game):
    with time_machine.travel(datetime.now(UTC), tick=False):
        run = start_run(ranger, game)
        response = submit_play(ranger, run, create_play(run))
    assert get_error(response) == (422, "RUN_TOO_FAST")
    assert ranger.get_balance() == 0


@pytest.mark.parametrize(("run_game", "play_game"), [("flight", "leaf"), ("leaf", "flight")])
def test_the_play_of_another_game_is_refused(ranger, run_game, play_game):
    run = start_run(ranger, run_game)
    backdate_start(run)
    response = submit_play(ranger, run, create_play(start_run(ranger, play_game)))
    assert get_error(response) == (422, "RUN_INVALID")


def test_a_repeated_submission_returns_the_first_result(ranger):
    run = start_run(ranger, "waste")
    first_result = finish_run(ranger, run, correct_count=2)
    assert submit_play(ranger, run, create_play(run)).json() == first_result
    assert ranger.get_balance() == 2


def test_simultaneous_submissions_are_graded_once(ranger):
    run = start_run(ranger, "leaf")
    backdate_start(run)
    responses = run_concurrently(
        [
            lambda count=count: submit_play(ranger, run, create_play(run, count))
            for count in range(1, 9)
        ]
    )
    assert {response.json()["score"] for response in responses} == {ranger.get_balance()}


def test_another_player_cannot_submit_a_run(ranger, other_ranger):
    run = start_run(ranger, "leaf")
    assert get_error(submit_play(other_ranger, run, create_play(run))) == (404, "RUN_NOT_FOUND")


def test_an_unknown_run_is_not_found(ranger):
    response = submit_play(ranger, {"id": uuid4()}, OPENING_FLIGHT)
    assert get_error(response) == (404, "RUN_NOT_FOUND")


def test_a_game_earns_at_most_50_base_eit_a_day(ranger):
    awards = [play_game(ranger, "waste")["award"] for _ in range(4)]
    assert [(award["amount"], award["outcome"]) for award in awards] == [
        (20, "granted"),
        (20, "granted"),
        (10, "dailyLimit"),
        (0, "dailyLimit"),
    ]


def test_a_started_run_reports_the_eit_left_in_its_own_game(ranger):
    play_game(ranger, "waste")
    play_game(ranger, "waste")
    assert start_run(ranger, "waste")["earnableEit"] == 10
    assert start_run(ranger, "flight")["earnableEit"] is None


def test_a_correct_sort_enters_the_atlas(ranger):
    run = start_run(ranger, "waste")
    result = finish_run(ranger, run, correct_count=1)
    assert result["newWasteKinds"] == [run["setup"]["rounds"][0]["slug"]]
    assert result["atlas"] == {"foundCount": 1, "kindCount": 40}


@pytest.mark.parametrize(
    ("delay", "is_ranked"),
    [(timedelta(minutes=4, seconds=59), True), (timedelta(minutes=5), False)],
)
def test_a_run_is_ranked_until_five_past_midnight(ranger, delay, is_ranked):
    midnight = get_next_midnight()
    with time_machine.travel(midnight - timedelta(minutes=1)):
        run = start_run(ranger, "flight")
    with time_machine.travel(midnight + delay, tick=False):
        result = submit_play(ranger, run, OPENING_FLIGHT).json()
    assert (result["dailyPosition"] is not None) == is_ranked


def test_only_a_better_run_is_the_best_of_the_day(ranger):
    results = [play_game(ranger, "leaf", correct_count) for correct_count in (5, 3, 6)]
    assert [result["isBestToday"] for result in results] == [True, False, True]


def test_the_summary_lists_the_best_score_of_each_game(ranger):
    play_game(ranger, "leaf", correct_count=5)
    play_game(ranger, "leaf", correct_count=3)
    games = ranger.get("/games/summary").json()["games"]
    assert {status["game"]: status["bestScore"] for status in games} == {
        "flight": None,
        "waste": None,
        "leaf": 5,
        "size": None,
    }


def test_clean_up_deletes_only_old_unfinished_runs(ranger, session):
    month_seconds = timedelta(days=31).total_seconds()
    backdate_start(start_run(ranger, "leaf"), month_seconds)
    kept_ids = {
        play_game(ranger, "leaf", seconds=month_seconds)["id"],
        start_run(ranger, "leaf")["id"],
    }
    clean_up_runs()
    assert set(map(str, session.scalars(select(GameRun.id)))) == kept_ids

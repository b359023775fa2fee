from datetime import timedelta

import time_machine

from dev.seed.games import store_ranked_run
from tests.games.runs import play_game
from treeward.clock import get_current_day, get_current_time
from treeward.games import leaderboards
from treeward.games.grade import Game
from treeward.users.models import User


def get_top_entries(account, game):
    entries = account.get(f"/games/{game}/leaderboard").json()["topEntries"]
    return [(entry["user"]["displayName"], entry["score"]) for entry in entries]


def test_each_player_appears_once_with_the_best_score(ranger, other_ranger):
    play_game(ranger, "leaf", correct_count=4)
    play_game(other_ranger, "leaf", correct_count=6)
    play_game(ranger, "leaf", correct_count=8)
    assert get_top_entries(ranger, "leaf") == [("Ranger", 8), ("Other ranger", 6)]


def test_the_earlier_flight_wins_a_tie(ranger, other_ranger):
    play_game(other_ranger, "flight", seconds=500)
    play_game(ranger, "flight", seconds=100)
    assert get_top_entries(ranger, "flight")[0][0] == "Other ranger"


def test_the_shorter_quiz_run_wins_a_tie(ranger, other_ranger):
    play_game(other_ranger, "size", seconds=500)
    play_game(ranger, "size", seconds=100)
    assert get_top_entries(ranger, "size")[0][0] == "Ranger"


def test_each_game_has_its_own_leaderboard(ranger):
    play_game(ranger, "leaf")
    assert get_top_entries(ranger, "size") == []


def test_the_leaderboard_is_empty_on_the_next_day(ranger):
    play_game(ranger, "leaf")
    with time_machine.travel(get_current_time() + timedelta(days=1)):
        assert get_top_entries(ranger, "leaf") == []


def test_a_result_reports_the_position_among_the_players(ranger, other_ranger):
    play_game(other_ranger, "leaf", correct_count=9)
    result = play_game(ranger, "leaf", correct_count=2)
    assert result["dailyPosition"] == {"position": 2, "playerCount": 2}


def test_a_player_below_the_top_gets_the_own_entry_with_its_neighbours(
    create_user, session, monkeypatch
):
    monkeypatch.setattr(leaderboards, "TOP_ENTRY_COUNT", 2)
    accounts = [create_user() for _ in range(9)]
    for index, account in enumerate(accounts):
        user = session.get(User, account.id)
        store_ranked_run(session, user, Game.FLIGHT, 50 - index, get_current_day())

    leaderboard = accounts[5].get("/games/flight/leaderboard").json()

    assert [entry["position"] for entry in leaderboard["topEntries"]] == [1, 2]
    assert leaderboard["ownEntry"]["position"] == 6
    assert [entry["position"] for entry in leaderboard["neighbourEntries"]] == [4, 5, 6, 7, 8]

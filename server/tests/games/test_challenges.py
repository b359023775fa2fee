from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.games.runs import backdate_start, create_play, finish_run, play_game, start_run
from tests.support.errors import get_error
from tests.support.waiting import run_concurrently
from treeward.clock import get_current_time
from treeward.games import guest_router


def put_challenge(account, run):
    return account.put(f"/games/runs/{run['id']}/challenge")


def create_challenge(account, game="leaf", correct_count=7):
    return put_challenge(account, play_game(account, game, correct_count)).raise_for_status().json()


def start_guest_run(client, challenge):
    return client.post(f"/challenges/{challenge['id']}/guest-runs")


def play_as_guest(client, challenge, correct_count=None):
    run = start_guest_run(client, challenge).json()
    backdate_start(run)
    play = create_play(run, correct_count)
    return client.put(f"/games/guest-runs/{run['id']}/result", json={"play": play})


def play_as_user(account, challenge):
    return finish_run(account, account.post(f"/challenges/{challenge['id']}/runs").json())


def travel_forward(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def test_a_guest_sees_the_challenger_and_the_score(ranger, client):
    challenge = client.get(f"/challenges/{create_challenge(ranger)['id']}").json()
    assert challenge["challenger"] == {"id": str(ranger.id), "displayName": "Ranger"}
    assert (challenge["game"], challenge["challengerScore"]) == ("leaf", 7)


@pytest.mark.parametrize("game", ["flight", "waste", "leaf", "size"])
def test_a_guest_gets_the_setup_of_the_challenger_days_later(ranger, client, game):
    run = start_run(ranger, game)
    finish_run(ranger, run)
    challenge = put_challenge(ranger, run).json()
    with travel_forward(days=6):
        assert start_guest_run(client, challenge).json()["setup"] == run["setup"]


def test_a_guest_run_is_graded_but_not_ranked(ranger, client):
    assert play_as_guest(client, create_challenge(ranger)).json()["score"] == 10
    assert len(ranger.get("/games/leaf/leaderboard").json()["topEntries"]) == 1
    assert ranger.get_balance() == 7


def test_the_guest_route_cannot_submit_the_run_of_a_user(ranger, client):
    run = start_run(ranger, "leaf")
    backdate_start(run)
    response = client.put(f"/games/guest-runs/{run['id']}/result", json={"play": create_play(run)})
    assert get_error(response) == (404, "RUN_NOT_FOUND")


def test_a_quiz_challenge_earns_a_user_nothing(ranger, other_ranger):
    result = play_as_user(other_ranger, create_challenge(ranger, "waste"))
    assert (result["award"], result["dailyPosition"], result["newWasteKinds"]) == (None, None, [])
    assert other_ranger.get_balance() == 0


@pytest.mark.parametrize(("days_later", "is_ranked"), [(0, True), (1, False)])
def test_a_flight_challenge_is_ranked_only_on_the_day_of_its_route(
    ranger, other_ranger, days_later, is_ranked
):
    challenge = create_challenge(ranger, "flight")
    with travel_forward(days=days_later):
        assert (play_as_user(other_ranger, challenge)["dailyPosition"] is not None) == is_ranked


def test_the_challenger_sees_the_finished_plays_of_others(ranger, client):
    challenge = create_challenge(ranger)
    play_as_guest(client, challenge, correct_count=4)
    play_as_guest(client, challenge, correct_count=8)
    start_guest_run(client, challenge)
    play_as_user(ranger, challenge)
    [own_challenge] = ranger.get("/games/summary").json()["challenges"]
    assert (own_challenge["playCount"], own_challenge["bestScore"]) == (2, 8)


def test_a_run_has_one_challenge_under_simultaneous_requests(ranger):
    run = play_game(ranger, "leaf")
    responses = run_concurrently([lambda: put_challenge(ranger, run)] * 6)
    assert len({response.json()["id"] for response in responses}) == 1


def test_an_unfinished_run_cannot_be_a_challenge(ranger):
    assert get_error(put_challenge(ranger, start_run(ranger, "leaf"))) == (409, "RUN_NOT_FINISHED")


def test_only_its_player_can_make_a_run_a_challenge(ranger, other_ranger):
    response = put_challenge(other_ranger, play_game(ranger, "leaf"))
    assert get_error(response) == (404, "RUN_NOT_FOUND")


def test_a_challenge_expires_after_seven_days(ranger, client):
    challenge = create_challenge(ranger)
    with travel_forward(days=7):
        assert get_error(start_guest_run(client, challenge)) == (410, "CHALLENGE_EXPIRED")
        assert ranger.get("/games/summary").json()["challenges"] == []


def test_guest_routes_are_rate_limited(ranger, client, monkeypatch):
    monkeypatch.setattr(guest_router, "GUEST_RATE_LIMIT", "2/hour")
    challenge = create_challenge(ranger)
    assert [start_guest_run(client, challenge).status_code for _ in range(3)] == [201, 201, 429]


def test_the_link_page_has_open_graph_tags_and_leads_to_the_game(ranger, client):
    challenge = create_challenge(ranger)
    page = client.get(f"/c/{challenge['id']}").text
    assert '<meta property="og:title" content="Ranger challenges you!">' in page
    assert "Can you beat a score of 7 in Find the Leaf?" in page
    assert f'href="/play/?challenge={challenge["id"]}"' in page


def test_the_link_page_keeps_a_display_name_as_text(create_user, client):
    challenge = create_challenge(create_user(display_name='<b>"{score}'))
    assert "&lt;b&gt;&#34;{score} challenges you!" in client.get(f"/c/{challenge['id']}").text


def test_an_expired_link_explains_itself(ranger, client):
    challenge = create_challenge(ranger)
    with travel_forward(days=8):
        response = client.get(f"/c/{challenge['id']}", headers={"Accept-Language": "de-AT"})
    assert response.status_code == 410
    assert "Diese Herausforderung ist vorbei" in response.text


@pytest.mark.parametrize("challenge_id", [uuid4(), "malformed"], ids=["unknown", "malformed"])
def test_a_broken_link_shows_a_page(client, challenge_id):
    response = client.get(f"/c/{challenge_id}")
    assert (response.status_code, "This is not available" in response.text) == (404, True)


@pytest.mark.parametrize("game", ["flight", "waste", "leaf", "size"])
def test_each_game_has_a_preview_picture(client, game):
    assert client.get(f"/share-assets/game-{game}.jpg").headers["content-type"] == "image/jpeg"


def test_deleting_the_challenger_ends_the_challenge_and_keeps_the_runs_of_others(
    ranger, other_ranger, client
):
    challenge = create_challenge(ranger, "flight")
    play_as_user(other_ranger, challenge)
    ranger.delete("/me").raise_for_status()
    assert get_error(client.get(f"/challenges/{challenge['id']}")) == (404, "CHALLENGE_NOT_FOUND")
    assert other_ranger.get("/games/flight/leaderboard").json()["ownEntry"]["position"] == 1

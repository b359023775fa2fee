"""Plays runs through the API."""

from datetime import timedelta

from sqlalchemy import update

from tests.games.quiz_plays import create_perfect_play
from treeward.database import open_transaction
from treeward.games.models import GameRun

# These flaps collect the first three acorns of every day's route.
OPENING_FLIGHT = {"game": "flight", "flapTicks": [150, 180, 210], "endTick": 250}
OPENING_FLIGHT_SCORE = 3


def start_run(account, game):
    return account.post("/games/runs", json={"game": game}).raise_for_status().json()


def backdate_start(run, seconds=300):
    with open_transaction() as session:
        started_at = GameRun.started_at - timedelta(seconds=seconds)
        session.execute(update(GameRun).filter_by(id=run["id"]).values(started_at=started_at))


def create_play(run, correct_count=None):
    if run["setup"]["game"] == "flight":
        return OPENING_FLIGHT
    play = create_perfect_play(run["setup"])
    return play | {"answers": play["answers"][:correct_count]}


def submit_play(account, run, play):
    return account.put(f"/games/runs/{run['id']}/result", json={"play": play})


def finish_run(account, run, correct_count=None, seconds=300):
    backdate_start(run, seconds)
    return submit_play(account, run, create_play(run, correct_count)).raise_for_status().json()


def play_game(account, game, correct_count=None, seconds=300):
    return finish_run(account, start_run(account, game), correct_count, seconds)

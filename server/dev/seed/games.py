"""Today's leaderboards of the four games."""

from datetime import date, timedelta

from sqlalchemy.orm import Session

from dev.seed.people import RANGER_NAME
from dev.seed.town import Town
from treeward.clock import get_current_day, get_day_start
from treeward.games.flight.route import create_route
from treeward.games.flight.schemas import FlightSetup
from treeward.games.grade import Game
from treeward.games.models import GameRun
from treeward.games.runs import create_run, get_setup
from treeward.school.service import record_attempt
from treeward.users.models import User

CORRECT_COUNT_RANGES = {
    Game.FLIGHT: (4, 70),
    Game.WASTE: (8, 19),
    Game.LEAF: (3, 9),
    Game.SIZE: (2, 8),
}
PLAYER_COUNT = 9
PASSING_ANSWER_COUNT = 5
RUN_DURATION = timedelta(seconds=70)


def store_ranked_run(
    session: Session, user: User, game: Game, correct_count: int, day: date
) -> GameRun:
    """Store a result directly, without the input that a real run is graded from."""
    run = create_run(session, user.id, game)
    setup = get_setup(run)
    run.day = day
    run.started_at = get_day_start(day)
    run.finished_at = run.started_at + RUN_DURATION
    run.correct_count = correct_count
    if isinstance(setup, FlightSetup):
        run.route_day = day
        run.score, run.round_count = correct_count, len(create_route(day).acorns)
    else:
        run.score, run.round_count = correct_count * setup.points_per_answer, len(setup.rounds)
    run.is_ranked = True
    session.flush()
    return run


def seed_games(session: Session, town: Town) -> None:
    day = get_current_day()
    neighbours = [user for name, user in town.users.items() if name != RANGER_NAME]
    for game, count_range in CORRECT_COUNT_RANGES.items():
        for user in town.random.sample(neighbours, PLAYER_COUNT):
            store_ranked_run(session, user, game, town.random.randint(*count_range), day)
    for user in town.random.sample(neighbours, PLAYER_COUNT):
        record_attempt(session, user.id, day, PASSING_ANSWER_COUNT)
    store_ranked_run(session, town.users[RANGER_NAME], Game.FLIGHT, 12, day)
    store_ranked_run(session, town.users[RANGER_NAME], Game.LEAF, 6, day)

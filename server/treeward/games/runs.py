"""Starts and grades runs. The client sends only its input; the server computes the score."""

import secrets
from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from treeward.atlas.service import get_unlocked_kind_ids, unlock_kinds
from treeward.clock import get_current_day, get_current_time
from treeward.errors import InvalidInputError, NotFoundError
from treeward.games.days import get_closing_time, lock_day
from treeward.games.flight.replay import grade_flight
from treeward.games.flight.route import create_route
from treeward.games.flight.schemas import FlightPlay, FlightSetup
from treeward.games.grade import Game, Grade, InvalidPlayError
from treeward.games.models import Challenge, GameRun
from treeward.games.quiz.grading import grade_quiz
from treeward.games.quiz.rounds import create_quiz_setup
from treeward.games.quiz.schemas import QuizSetup
from treeward.games.schemas import GamePlay, GameSetup
from treeward.rewards.models import Activity
from treeward.rewards.service import grant_award

ABANDONED_RUN_LIFETIME = timedelta(days=30)
SEED_BIT_COUNT = 64
REWARDED_ACTIVITIES = {
    Game.WASTE: Activity.WASTE,
    Game.LEAF: Activity.LEAF,
    Game.SIZE: Activity.SIZE,
}

quiz_setup_adapter: TypeAdapter[QuizSetup] = TypeAdapter(QuizSetup)


def create_run(session: Session, user_id: UUID, game: Game) -> GameRun:
    run = GameRun(user_id=user_id, game=game, day=get_current_day(), is_competitive=True)
    if game is Game.FLIGHT:
        run.route_day = run.day
    else:
        seed = secrets.randbits(SEED_BIT_COUNT)
        setup = create_quiz_setup(game, seed, get_unlocked_kind_ids(session, user_id))
        run.quiz_setup = setup.model_dump(mode="json")
    session.add(run)
    session.flush()
    return run


def create_challenge_run(session: Session, user_id: UUID | None, challenge: Challenge) -> GameRun:
    """Repeat the challenger's route or rounds. `user_id` is None for a guest."""
    day = get_current_day()
    run = GameRun(
        user_id=user_id,
        challenge_id=challenge.id,
        game=challenge.game,
        day=day,
        route_day=challenge.route_day,
        quiz_setup=challenge.quiz_setup,
        is_competitive=user_id is not None and challenge.route_day == day,
    )
    session.add(run)
    session.flush()
    return run


def get_setup(run: GameRun) -> GameSetup:
    if run.route_day is not None:
        return create_route(run.route_day)
    return quiz_setup_adapter.validate_python(run.quiz_setup)


def get_rewarded_activity(run: GameRun) -> Activity | None:
    return REWARDED_ACTIVITIES.get(run.game) if run.is_competitive else None


def lock_run_or_raise(session: Session, user_id: UUID | None, run_id: UUID) -> GameRun:
    run = session.scalar(
        select(GameRun).filter_by(id=run_id, user_id=user_id).with_for_update(key_share=True)
    )
    if run is None:
        raise NotFoundError("RUN_NOT_FOUND", f"The caller has no run with id={run_id}.")
    return run


def grade_play(setup: GameSetup, play: GamePlay) -> Grade:
    if isinstance(setup, FlightSetup) and isinstance(play, FlightPlay):
        return grade_flight(setup, play)
    if isinstance(setup, FlightSetup) or isinstance(play, FlightPlay):
        raise InvalidPlayError(f"play.game={play.game} differs from the run's game={setup.game}")
    return grade_quiz(setup, play)


def submit_run(session: Session, user_id: UUID | None, run_id: UUID, play: GamePlay) -> GameRun:
    """Grade the run once. A repeat returns the graded run and ignores `play`."""
    run = lock_run_or_raise(session, user_id, run_id)
    if run.finished_at is not None:
        return run
    try:
        grade = grade_play(get_setup(run), play)
    except InvalidPlayError as error:
        raise InvalidInputError("RUN_INVALID", str(error)) from error

    lock_day(session, run.day, is_shared=True)
    now = get_current_time()
    if now - run.started_at < timedelta(milliseconds=grade.min_duration_ms):
        raise InvalidInputError(
            "RUN_TOO_FAST", f"This play takes at least {grade.min_duration_ms} ms."
        )
    run.finished_at = now
    run.score = grade.score
    run.correct_count = grade.correct_count
    run.round_count = grade.round_count
    run.is_ranked = run.is_competitive and now < get_closing_time(run.day)

    activity = get_rewarded_activity(run)
    if user_id is not None and activity is not None and grade.correct_count > 0:
        grant_award(session, user_id, activity, run.id, unit_count=grade.correct_count)
        run.new_waste_kind_ids = unlock_kinds(session, user_id, grade.correct_waste_kind_ids)
    session.flush()
    return run


def delete_abandoned_runs(session: Session) -> None:
    cutoff = get_current_time() - ABANDONED_RUN_LIFETIME
    session.execute(
        delete(GameRun).where(GameRun.finished_at.is_(None), GameRun.started_at < cutoff)
    )

"""A challenge lets anyone who has its link play the route or rounds of a finished run."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.errors import ConflictError, GoneError, NotFoundError
from treeward.games.models import Challenge, GameRun
from treeward.games.runs import lock_run_or_raise
from treeward.games.schemas import OwnChallenge, PublicChallenge
from treeward.users.models import User

CHALLENGE_LIFETIME = timedelta(days=7)
LISTED_CHALLENGE_COUNT = 10


def create_challenge(session: Session, user: User, run_id: UUID) -> Challenge:
    """A run has one challenge, so a repeat returns the first."""
    run = lock_run_or_raise(session, user.id, run_id)
    if run.score is None:
        raise ConflictError("RUN_NOT_FINISHED", f"The run with id={run_id} has no result yet.")
    if challenge := session.scalar(select(Challenge).filter_by(run_id=run_id)):
        return challenge
    challenge = Challenge(
        run_id=run_id,
        game=run.game,
        route_day=run.route_day,
        quiz_setup=run.quiz_setup,
        challenger=user,
        challenger_score=run.score,
        expires_at=get_current_time() + CHALLENGE_LIFETIME,
    )
    session.add(challenge)
    session.flush()
    return challenge


def get_open_challenge_or_raise(session: Session, challenge_id: UUID) -> Challenge:
    challenge = session.get(Challenge, challenge_id)
    if challenge is None:
        raise NotFoundError("CHALLENGE_NOT_FOUND", f"No challenge has id={challenge_id}.")
    if challenge.expires_at <= get_current_time():
        raise GoneError("CHALLENGE_EXPIRED", f"The challenge with id={challenge_id} has expired.")
    return challenge


def list_own_challenges(session: Session, user_id: UUID) -> list[OwnChallenge]:
    """The challenger's own replays do not count as plays."""
    is_play = (GameRun.challenge_id == Challenge.id) & GameRun.user_id.is_distinct_from(user_id)
    rows = session.execute(
        select(
            Challenge,
            select(func.count(GameRun.score)).where(is_play).scalar_subquery(),
            select(func.max(GameRun.score)).where(is_play).scalar_subquery(),
        )
        .where(Challenge.challenger_id == user_id, Challenge.expires_at > get_current_time())
        .order_by(Challenge.expires_at.desc())
        .limit(LISTED_CHALLENGE_COUNT)
    )
    return [
        OwnChallenge(
            **dict(PublicChallenge.model_validate(challenge)),
            play_count=play_count,
            best_score=best_score,
        )
        for challenge, play_count, best_score in rows
    ]

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.clock import get_current_day
from treeward.dependencies import DatabaseSession
from treeward.games import guest_page, guest_router
from treeward.games.challenges import create_challenge, get_open_challenge_or_raise
from treeward.games.grade import Game
from treeward.games.leaderboards import get_daily_leaderboard
from treeward.games.responses import build_run_result, build_started_run, build_summary
from treeward.games.runs import create_challenge_run, create_run, submit_run
from treeward.games.schemas import (
    GamesSummary,
    PublicChallenge,
    RunRequest,
    RunResult,
    RunSubmission,
    StartedRun,
)
from treeward.leaderboards.schemas import Leaderboard
from treeward.rate_limits import enforce_rate_limit

RUN_START_RATE_LIMIT = "120/minute"

router = APIRouter(tags=["games"])
router.include_router(guest_router.router)
router.include_router(guest_page.router)


@router.get("/games/summary")
def get_games_summary(user: CurrentUser, session: DatabaseSession) -> GamesSummary:
    return build_summary(session, user.id)


@router.get("/games/{game}/leaderboard")
def get_game_leaderboard(game: Game, user: CurrentUser, session: DatabaseSession) -> Leaderboard:
    return get_daily_leaderboard(session, user.id, game, get_current_day())


@router.post("/games/runs", status_code=HTTPStatus.CREATED)
def start_run(run_request: RunRequest, user: CurrentUser, session: DatabaseSession) -> StartedRun:
    enforce_rate_limit(RUN_START_RATE_LIMIT, "run start", str(user.id))
    return build_started_run(session, user.id, create_run(session, user.id, run_request.game))


@router.post("/challenges/{challenge_id}/runs", status_code=HTTPStatus.CREATED)
def start_challenge_run(
    challenge_id: UUID, user: CurrentUser, session: DatabaseSession
) -> StartedRun:
    enforce_rate_limit(RUN_START_RATE_LIMIT, "run start", str(user.id))
    run = create_challenge_run(session, user.id, get_open_challenge_or_raise(session, challenge_id))
    return build_started_run(session, user.id, run)


@router.put("/games/runs/{run_id}/result")
def submit_run_result(
    run_id: UUID, submission: RunSubmission, user: CurrentUser, session: DatabaseSession
) -> RunResult:
    return build_run_result(session, user.id, submit_run(session, user.id, run_id, submission.play))


@router.put("/games/runs/{run_id}/challenge")
def put_challenge(run_id: UUID, user: CurrentUser, session: DatabaseSession) -> PublicChallenge:
    return PublicChallenge.model_validate(create_challenge(session, user, run_id))

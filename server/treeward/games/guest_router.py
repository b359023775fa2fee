"""The routes of the Guest Game Page, which need no account."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from treeward.dependencies import DatabaseSession
from treeward.games.challenges import get_open_challenge_or_raise
from treeward.games.runs import create_challenge_run, get_setup, submit_run
from treeward.games.schemas import PublicChallenge, RunScore, RunSubmission, StartedRun
from treeward.rate_limits import enforce_rate_limit, get_client_address

# Per route and IP address. A school class behind one address stays below it.
GUEST_RATE_LIMIT = "240/minute"


def enforce_guest_rate_limit(request: Request) -> None:
    route_name = request.scope["route"].name
    enforce_rate_limit(GUEST_RATE_LIMIT, route_name, get_client_address(request))


router = APIRouter(dependencies=[Depends(enforce_guest_rate_limit)])


@router.get("/challenges/{challenge_id}")
def get_challenge(challenge_id: UUID, session: DatabaseSession) -> PublicChallenge:
    return PublicChallenge.model_validate(get_open_challenge_or_raise(session, challenge_id))


@router.post("/challenges/{challenge_id}/guest-runs", status_code=HTTPStatus.CREATED)
def start_guest_run(challenge_id: UUID, session: DatabaseSession) -> StartedRun:
    run = create_challenge_run(session, None, get_open_challenge_or_raise(session, challenge_id))
    return StartedRun(id=run.id, setup=get_setup(run))


@router.put("/games/guest-runs/{run_id}/result")
def submit_guest_run(run_id: UUID, submission: RunSubmission, session: DatabaseSession) -> RunScore:
    return RunScore.model_validate(submit_run(session, None, run_id, submission.play))

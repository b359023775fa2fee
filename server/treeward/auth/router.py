from functools import partial
from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool

from treeward.auth.codes import issue_code, redeem_code, withdraw_code
from treeward.auth.dependencies import BearerToken
from treeward.auth.mail import send_code_mail
from treeward.auth.schemas import CodeRequest, CodeVerification, SessionToken
from treeward.auth.sessions import create_session_token, revoke_session
from treeward.config import get_settings
from treeward.dependencies import DatabaseSession, run_in_transaction
from treeward.error_handlers import create_error_response
from treeward.errors import ApiError
from treeward.languages import RequestLanguage
from treeward.rate_limits import enforce_rate_limit, get_client_address
from treeward.users.service import get_or_create_user

VERIFICATIONS_PER_CODE = 3

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(body: CodeRequest, request: Request, language: RequestLanguage) -> None:
    # The route is async, so that a slow mail server holds neither a thread nor a connection.
    limit = f"{get_settings().sign_in_codes_per_ip_hour}/hour"
    await run_in_threadpool(enforce_rate_limit, limit, "sign-in code", get_client_address(request))
    code_id, code = await run_in_transaction(request, partial(issue_code, email=body.email))
    try:
        await send_code_mail(body.email, code, language)
    except ApiError:
        await run_in_transaction(request, partial(withdraw_code, code_id=code_id))
        raise


@router.post("/verify", response_model=SessionToken)
def verify_code(
    body: CodeVerification, request: Request, session: DatabaseSession
) -> SessionToken | Response:
    hourly_limit = get_settings().sign_in_codes_per_ip_hour * VERIFICATIONS_PER_CODE
    enforce_rate_limit(f"{hourly_limit}/hour", "sign-in", get_client_address(request))
    if not redeem_code(session, body.email, body.code):
        # Returned, not raised: an exception would roll back the count of failed attempts.
        return create_error_response(
            HTTPStatus.BAD_REQUEST, "CODE_INVALID", "The code is wrong, used or expired."
        )
    user = get_or_create_user(session, body.email)
    return SessionToken(token=create_session_token(session, user))


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(token: BearerToken, session: DatabaseSession) -> None:
    revoke_session(session, token)

from http import HTTPStatus

from anyio import from_thread
from fastapi import APIRouter, Request, Response

from treeward.auth.codes import issue_code, redeem_code, withdraw_code
from treeward.auth.dependencies import BearerToken
from treeward.auth.mail import send_code_mail
from treeward.auth.schemas import CodeRequest, CodeVerification, SessionToken
from treeward.auth.sessions import create_session_token, revoke_session
from treeward.config import get_settings
from treeward.database import open_transaction
from treeward.dependencies import DatabaseSession
from treeward.error_handlers import create_error_response
from treeward.errors import ApiError
from treeward.languages import RequestLanguage
from treeward.rate_limits import enforce_rate_limit, get_client_address
from treeward.users.service import get_or_create_user

VERIFICATIONS_PER_CODE = 3

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=HTTPStatus.NO_CONTENT)
def request_code(body: CodeRequest, request: Request, language: RequestLanguage) -> None:
    hourly_limit = get_settings().sign_in_codes_per_ip_hour
    enforce_rate_limit(f"{hourly_limit}/hour", "sign-in code", get_client_address(request))
    # The transaction ends first, so that a slow mail server holds no database connection.
    with open_transaction() as session:
        code_id, code = issue_code(session, body.email)
    try:
        from_thread.run(send_code_mail, body.email, code, language)
    except ApiError:
        with open_transaction() as session:
            withdraw_code(session, code_id)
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

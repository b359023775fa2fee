"""Sessions, and the signed tokens that name them."""

from datetime import timedelta
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from treeward.auth.models import AuthSession
from treeward.clock import get_current_time
from treeward.config import get_settings
from treeward.errors import UnauthorisedError
from treeward.users.models import User

SESSION_IDLE_LIFETIME = timedelta(days=30)
# Most requests write nothing, because `last_used_at` advances only this often.
LAST_USE_RESOLUTION = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

# Built once, because every request runs it.
SELECT_LIVE_SESSION = (
    select(User, AuthSession.last_used_at)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("id"), AuthSession.last_used_at > bindparam("expiry_time"))
)


def create_session_token(session: Session, user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    session.flush()
    # The token has no `exp` claim: expiry slides with use, so the session row decides it.
    return jwt.encode(
        {"sub": str(user.id), "sid": str(auth_session.id)},
        get_settings().secret_key.get_secret_value(),
        algorithm=TOKEN_ALGORITHM,
    )


def decode_session_id(token: str) -> UUID:
    secret_key = get_settings().secret_key.get_secret_value()
    # RecursionError comes from deeply nested JSON in the header, which is parsed unverified.
    try:
        return UUID(jwt.decode(token, secret_key, algorithms=[TOKEN_ALGORITHM])["sid"])
    except (JWTError, KeyError, ValueError, RecursionError) as error:
        raise UnauthorisedError("UNAUTHORISED", "The session token is invalid.") from error


def authenticate_token(session: Session, token: str) -> User:
    now = get_current_time()
    session_id = decode_session_id(token)
    parameters = {"id": session_id, "expiry_time": now - SESSION_IDLE_LIFETIME}
    row = session.execute(SELECT_LIVE_SESSION, parameters).one_or_none()
    if row is None:
        raise UnauthorisedError("UNAUTHORISED", "The session has expired or was revoked.")
    user, last_used_at = row
    if now - last_used_at > LAST_USE_RESOLUTION:
        session.execute(update(AuthSession).filter_by(id=session_id).values(last_used_at=now))
    return user


def revoke_session(session: Session, token: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == decode_session_id(token)))


def delete_expired_sessions(session: Session) -> None:
    expiry_time = get_current_time() - SESSION_IDLE_LIFETIME
    session.execute(delete(AuthSession).where(AuthSession.last_used_at < expiry_time))

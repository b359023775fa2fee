"""Sessions, and the signed tokens that name them."""

from datetime import timedelta
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import delete, select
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
    try:
        return UUID(jwt.decode(token, secret_key, algorithms=[TOKEN_ALGORITHM])["sid"])
    except (JWTError, KeyError, ValueError) as error:
        raise UnauthorisedError("UNAUTHORISED", "The session token is invalid.") from error


def authenticate_token(session: Session, token: str) -> User:
    now = get_current_time()
    row = session.execute(
        select(AuthSession, User)
        .join(User)
        .where(
            AuthSession.id == decode_session_id(token),
            AuthSession.last_used_at > now - SESSION_IDLE_LIFETIME,
        )
    ).one_or_none()
    if row is None:
        raise UnauthorisedError("UNAUTHORISED", "The session has expired or was revoked.")
    auth_session, user = row
    if now - auth_session.last_used_at > LAST_USE_RESOLUTION:
        auth_session.last_used_at = now
    return user


def revoke_session(session: Session, token: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == decode_session_id(token)))


def delete_expired_sessions(session: Session) -> None:
    expiry_time = get_current_time() - SESSION_IDLE_LIFETIME
    session.execute(delete(AuthSession).where(AuthSession.last_used_at < expiry_time))

"""One-time sign-in codes."""

import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from treeward.auth.models import SignInCode
from treeward.clock import get_current_time
from treeward.database import acquire_advisory_lock
from treeward.errors import RateLimitError

CODE_LIFETIME = timedelta(minutes=10)
CODE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_WINDOW = 5
MAX_FAILED_ATTEMPTS = 5


def issue_code(session: Session, email: str) -> tuple[int, str]:
    """Store a new code's hash, and return its row ID and the code."""
    acquire_advisory_lock(session, f"sign-in:{email}")
    recent_code_count = session.execute(
        select(func.count()).where(
            SignInCode.email == email,
            SignInCode.created_at > get_current_time() - CODE_LIMIT_WINDOW,
        )
    ).scalar_one()
    if recent_code_count >= MAX_CODES_PER_WINDOW:
        raise RateLimitError(
            "TOO_MANY_CODES", f"An address can request {MAX_CODES_PER_WINDOW} codes per hour."
        )
    code = f"{secrets.randbelow(1_000_000):06}"
    stored_code = SignInCode(email=email, code_hash=pbkdf2_sha256.hash(code))
    session.add(stored_code)
    session.flush()
    return stored_code.id, code


def withdraw_code(session: Session, code_id: int) -> None:
    session.execute(delete(SignInCode).where(SignInCode.id == code_id))


def redeem_code(session: Session, email: str, code: str) -> bool:
    """Consume the code if it is valid; otherwise count a failed attempt."""
    stored_code = session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email)
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    if (
        stored_code is None
        or stored_code.is_used
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
        or stored_code.created_at + CODE_LIFETIME <= get_current_time()
    ):
        return False
    if not pbkdf2_sha256.verify(code, stored_code.code_hash):
        stored_code.failed_attempt_count += 1
        return False
    stored_code.is_used = True
    return True


def delete_expired_codes(session: Session) -> None:
    session.execute(
        delete(SignInCode).where(SignInCode.created_at < get_current_time() - CODE_LIMIT_WINDOW)
    )

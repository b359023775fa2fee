import secrets
from uuid import UUID

import h3
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from treeward.errors import UnauthorisedError
from treeward.users.models import User
from treeward.users.schemas import HomeArea, Profile

INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def get_or_create_user(session: Session, email: str) -> User:
    # The insert does nothing on an invite code collision, and the loop draws another code.
    while (user := find_user_by_email(session, email)) is None:
        session.execute(
            insert(User)
            .values(email=email, invite_code=generate_invite_code())
            .on_conflict_do_nothing()
        )
    return user


def find_locked_user(session: Session, user_id: UUID) -> User | None:
    """Reload the user under a row lock, which serialises the changes to that user's totals."""
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_user(session: Session, user_id: UUID) -> User:
    """Only for the caller's own account: the 401 makes the app sign out."""
    user = find_locked_user(session, user_id)
    if user is None:
        raise UnauthorisedError("UNAUTHORISED", "The account no longer exists.")
    return user


def build_profile(user: User) -> Profile:
    profile = Profile.model_validate(user)
    if user.neighbourhood_id is not None:
        centre_lat, centre_lng = h3.cell_to_latlng(user.neighbourhood_id)
        profile.home_area = HomeArea(
            neighbourhood_id=user.neighbourhood_id,
            centre_lat=centre_lat,
            centre_lng=centre_lng,
            city_id=user.city_id,
            city_name=user.city_name,
            country_code=user.country_code,
            changeable_at=user.home_area_changeable_at,
        )
    return profile

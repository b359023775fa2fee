from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.users.schemas import Profile, ProfileUpdate
from treeward.users.service import build_profile, lock_user

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(user: CurrentUser) -> Profile:
    return build_profile(user)


@router.patch("/me")
def update_profile(update: ProfileUpdate, user: CurrentUser, session: DatabaseSession) -> Profile:
    lock_user(session, user.id).display_name = update.display_name
    return build_profile(user)

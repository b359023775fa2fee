from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.users.schemas import Profile, ProfileUpdate
from treeward.users.service import build_profile

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(user: CurrentUser) -> Profile:
    return build_profile(user)


@router.patch("/me")
def update_profile(update: ProfileUpdate, user: CurrentUser) -> Profile:
    user.display_name = update.display_name
    return build_profile(user)

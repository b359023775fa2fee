from fastapi import APIRouter

from treeward.areas.cities import list_city_choices
from treeward.areas.schemas import CityChoice, HomeAreaUpdate
from treeward.areas.service import apply_home_area
from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.geography import Position
from treeward.pagination import ItemList
from treeward.users.schemas import Profile
from treeward.users.service import build_profile, lock_user

router = APIRouter(tags=["areas"])


@router.post("/areas/cities")
def find_cities(position: Position, _user: CurrentUser) -> ItemList[CityChoice]:
    """A POST, so that the home position stays out of proxy logs."""
    return ItemList(items=list_city_choices(position))


@router.put("/me/home-area")
def set_home_area(update: HomeAreaUpdate, user: CurrentUser, session: DatabaseSession) -> Profile:
    apply_home_area(lock_user(session, user.id), update)
    return build_profile(user)

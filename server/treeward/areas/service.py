from datetime import timedelta

import h3

from treeward.areas.cities import list_city_choices
from treeward.areas.schemas import HomeAreaUpdate
from treeward.clock import get_current_time
from treeward.errors import ConflictError, InvalidInputError
from treeward.users.models import User

NEIGHBOURHOOD_H3_RESOLUTION = 7
HOME_AREA_RESET_INTERVAL = timedelta(days=30)


def apply_home_area(user: User, update: HomeAreaUpdate) -> None:
    """Store the IDs of the areas around the position, and never the position itself."""
    city = next((city for city in list_city_choices(update) if city.id == update.city_id), None)
    if city is None:
        raise InvalidInputError("CITY_NOT_NEARBY", "cityId is not a choice for this position.")
    neighbourhood_id = h3.latlng_to_cell(update.lat, update.lng, NEIGHBOURHOOD_H3_RESOLUTION)
    if (neighbourhood_id, city.id) == (user.neighbourhood_id, user.city_id):
        return

    now = get_current_time()
    if user.home_area_changeable_at is not None and now < user.home_area_changeable_at:
        raise ConflictError(
            "HOME_AREA_LOCKED",
            f"The home area cannot change before {user.home_area_changeable_at.isoformat()}.",
        )
    is_reset = user.neighbourhood_id is not None
    user.home_area_changeable_at = now + HOME_AREA_RESET_INTERVAL if is_reset else now
    user.neighbourhood_id = neighbourhood_id
    user.city_id = city.id
    user.city_name = city.name
    user.country_code = city.country_code

import unicodedata
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from treeward.schemas import ApiModel
from treeward.users.models import Role


def require_visible_character(display_name: str) -> str:
    if all(unicodedata.category(character)[0] in "CMZ" for character in display_name):
        raise ValueError("displayName must contain a visible character")
    return display_name


DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=2,
        max_length=30,
        pattern=r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$",
    ),
    AfterValidator(require_visible_character),
]


class PublicUser(ApiModel):
    """All that other users may learn about a user."""

    id: UUID
    display_name: str | None


class HomeArea(ApiModel):
    neighbourhood_id: str
    # The centre of the neighbourhood's H3 cell, not the position that the user gave.
    centre_lat: float
    centre_lng: float
    city_id: str
    city_name: str
    country_code: str
    changeable_at: datetime


class Profile(PublicUser):
    """The signed-in user's own account."""

    email: str
    role: Role
    invite_code: str
    invited_by: UUID | None
    neighbourhood_id: str | None
    city_id: str | None
    country_code: str | None
    home_area: HomeArea | None = None
    eit_balance: int
    rank_points: int
    oasis_since: date | None
    next_tree_date: date | None
    created_at: datetime


class ProfileUpdate(ApiModel):
    display_name: DisplayName

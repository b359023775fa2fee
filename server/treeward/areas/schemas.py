from pydantic import Field

from treeward.geography import ItemPosition
from treeward.schemas import ApiModel, StorableText


class CityChoice(ApiModel):
    id: str
    name: str
    country_code: str
    distance_km: float


class HomeAreaUpdate(ItemPosition):
    city_id: StorableText = Field(max_length=20)

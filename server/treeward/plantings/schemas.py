from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from treeward.geography import ItemPosition
from treeward.map.models import Mission
from treeward.media.schemas import MediaKey
from treeward.rewards.schemas import Award
from treeward.schemas import ApiModel, DeviceTime, StorableText
from treeward.trees.schemas import CO2_KG_PER_TREE_YEAR, TaxonId
from treeward.users.schemas import PublicUser

MAX_SPECIES_NAME_LENGTH = 100
EARLIEST_PLANTING_DATE = date(1900, 1, 1)


class PlantingUpload(ItemPosition):
    species_name: Annotated[
        StorableText,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SPECIES_NAME_LENGTH),
    ]
    species_taxon_id: TaxonId | None = None
    photo_key: MediaKey
    planted_on: Annotated[date, Field(ge=EARLIEST_PLANTING_DATE)]
    captured_at: DeviceTime


class PlantingSummary(ApiModel):
    id: UUID
    species_name: str
    species_taxon_id: str | None
    lat: float
    lng: float
    photo_key: str | None
    planted_on: date
    is_hidden: bool
    created_by: UUID | None
    created_at: datetime


class PlantingDetail(PlantingSummary):
    captured_at: datetime
    author: PublicUser | None
    mission: Mission = Mission.NEWLY_PLANTED
    co2_kg_per_year: int = Field(default=CO2_KG_PER_TREE_YEAR, alias="co2KgPerYear")
    is_own: bool = False
    # What the caller earned for this planting.
    award: Award | None = None

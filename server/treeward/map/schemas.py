from uuid import UUID

from treeward.map.models import Mission, PinType, ReportType
from treeward.schemas import ApiModel


class Pin(ApiModel):
    id: UUID
    type: PinType
    lat: float
    lng: float
    mission: Mission
    species_taxon_id: str | None = None
    report_type: ReportType | None = None
    is_guarded: bool = False


class Cluster(ApiModel):
    lat: float
    lng: float
    pin_count: int


class MapContents(ApiModel):
    pins: list[Pin]
    clusters: list[Cluster]


class NearbyMission(Pin):
    distance_metres: float

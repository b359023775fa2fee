from sqlalchemy import func, select
from sqlalchemy.orm import Session

from treeward.geography import Position, create_point
from treeward.map.bounds import Bounds, surround_position
from treeward.map.clusters import PinFilter, list_clusters
from treeward.map.models import MapPin, Mission
from treeward.map.pin_queries import IS_INSIDE_BOX, PIN_COLUMNS, list_pins_at, list_pins_in
from treeward.map.schemas import MapContents, NearbyMission

MAX_ENTRY_COUNT = 300
# A wider radius is searched only if the narrower one has too few missions.
MISSION_RADII_METRES = (150, 600, 2400)
MAX_MISSION_COUNT = 20


def get_map_contents(session: Session, bounds: Bounds, pin_filter: PinFilter) -> MapContents:
    clusters = list_clusters(session, bounds, pin_filter)
    if sum(cluster.pin_count for cluster in clusters) <= MAX_ENTRY_COUNT:
        pins = list_pins_in(session, bounds, pin_filter, MAX_ENTRY_COUNT)
        return MapContents(pins=pins, clusters=[])

    single_clusters = [cluster for cluster in clusters if cluster.pin_count == 1]
    return MapContents(
        pins=list_pins_at(session, single_clusters, pin_filter),
        clusters=[cluster for cluster in clusters if cluster.pin_count > 1],
    )


def list_missions_within(
    session: Session, position: Position, radius_metres: float
) -> list[NearbyMission]:
    distance = func.ST_Distance(
        func.geography(MapPin.location), create_point(position.lat, position.lng), False
    ).label("distance_metres")
    statement = (
        select(*PIN_COLUMNS, distance)
        .where(
            IS_INSIDE_BOX,
            distance <= radius_metres,
            MapPin.mission.not_in([Mission.GUARDED, Mission.RESOLVED]),
        )
        .order_by(distance)
        .limit(MAX_MISSION_COUNT)
    )
    missions = [
        NearbyMission.model_validate(row._asdict())
        for box in surround_position(position, radius_metres).split_at_antimeridian()
        for row in session.execute(statement, box._asdict())
    ]
    return sorted(missions, key=lambda mission: mission.distance_metres)[:MAX_MISSION_COUNT]


def list_nearby_missions(session: Session, position: Position) -> list[NearbyMission]:
    """The nearest pins that still have a next step."""
    for radius_metres in MISSION_RADII_METRES:
        missions = list_missions_within(session, position, radius_metres)
        if len(missions) == MAX_MISSION_COUNT:
            break
    return missions

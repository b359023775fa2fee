from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, Text, and_, cast, func, or_, select, true
from sqlalchemy.orm import Session

from treeward.geography import Position, create_point
from treeward.map.bounds import Bounds, surround_position
from treeward.map.clusters import PinFilter, list_clusters
from treeward.map.models import MapPin, Mission
from treeward.map.schemas import Cluster, MapContents, NearbyMission, Pin

MAX_ENTRY_COUNT = 300
# Covers the rounding error in a cell's coordinate sums; about 10 cm.
CENTROID_TOLERANCE_DEGREES = 1e-6
# A wider radius is searched only if the narrower one has too few missions.
MISSION_RADII_METRES = (150, 600, 2400)
MAX_MISSION_COUNT = 20

PIN_LIST = TypeAdapter(list[Pin])
PIN_COLUMNS = [MapPin.__table__.c[name] for name in Pin.model_fields]


def is_inside(bounds: Bounds) -> ColumnElement[bool]:
    # `&&` uses the index but compares float32 boxes, so the exact comparison follows it.
    return or_(
        *(
            and_(
                MapPin.location.intersects(func.ST_MakeEnvelope(*part, 4326)),
                MapPin.lng.between(part.west, part.east),
                MapPin.lat.between(part.south, part.north),
            )
            for part in bounds.split_at_antimeridian()
        )
    )


def select_pins(bounds: Bounds, pin_filter: PinFilter) -> Select[*tuple[Any, ...]]:
    statement = select(*PIN_COLUMNS).where(is_inside(bounds), MapPin.type.in_(pin_filter.types))
    if pin_filter.species_taxon_id is not None:
        statement = statement.where(MapPin.species_taxon_id == pin_filter.species_taxon_id)
    return statement.limit(MAX_ENTRY_COUNT)


def fetch_pins(session: Session, statement: Select[*tuple[Any, ...]]) -> list[Pin]:
    """One JSON array is several times faster to transfer and validate than 300 rows."""
    pins = statement.subquery()
    pins_json = session.scalar(select(cast(func.json_agg(pins.table_valued()), Text)))
    return PIN_LIST.validate_json(pins_json or "[]")


def get_map_contents(session: Session, bounds: Bounds, pin_filter: PinFilter) -> MapContents:
    clusters = list_clusters(session, bounds, pin_filter)
    if sum(cluster.pin_count for cluster in clusters) <= MAX_ENTRY_COUNT:
        return MapContents(pins=fetch_pins(session, select_pins(bounds, pin_filter)), clusters=[])

    single_clusters = [cluster for cluster in clusters if cluster.pin_count == 1]
    return MapContents(
        pins=list_pins_at(session, single_clusters, bounds, pin_filter),
        clusters=[cluster for cluster in clusters if cluster.pin_count > 1],
    )


def list_pins_at(
    session: Session, single_clusters: list[Cluster], bounds: Bounds, pin_filter: PinFilter
) -> list[Pin]:
    """The centroid of a cluster of one is the position of its pin."""
    if not single_clusters:
        return []
    centroids = (
        func.unnest(
            [cluster.lat for cluster in single_clusters],
            [cluster.lng for cluster in single_clusters],
        )
        .table_valued("lat", "lng")
        .render_derived()
    )
    centroid = func.ST_SetSRID(func.ST_MakePoint(centroids.c.lng, centroids.c.lat), 4326)
    nearest_pin = (
        select_pins(bounds, pin_filter)
        .where(func.ST_DWithin(MapPin.location, centroid, CENTROID_TOLERANCE_DEGREES))
        .order_by(func.ST_Distance(MapPin.location, centroid))
        .limit(1)
        .lateral()
    )
    return fetch_pins(session, select(nearest_pin).select_from(centroids).join(nearest_pin, true()))


def list_nearby_missions(session: Session, position: Position) -> list[NearbyMission]:
    """The nearest pins that still have a next step."""
    distance = func.ST_Distance(
        func.geography(MapPin.location), create_point(position.lat, position.lng), False
    ).label("distance_metres")
    for radius_metres in MISSION_RADII_METRES:
        rows = session.execute(
            select(*PIN_COLUMNS, distance)
            .where(
                is_inside(surround_position(position, radius_metres)),
                distance <= radius_metres,
                MapPin.mission.not_in([Mission.GUARDED, Mission.RESOLVED]),
            )
            .order_by(distance)
            .limit(MAX_MISSION_COUNT)
        ).all()
        if len(rows) == MAX_MISSION_COUNT:
            break
    return [NearbyMission.model_validate(row._asdict()) for row in rows]

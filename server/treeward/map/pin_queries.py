"""The statements that read pins. They are built once, because building costs more than running."""

from functools import cache
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Double, Select, bindparam, func, select, true
from sqlalchemy.orm import Session

from treeward.database import aggregate_as_json
from treeward.map.bounds import Bounds
from treeward.map.clusters import PinFilter
from treeward.map.models import MapPin
from treeward.map.schemas import Cluster, Pin

# Covers the rounding error in a cell's coordinate sums; about 10 cm.
CENTROID_TOLERANCE_DEGREES = 1e-6

PIN_LIST = TypeAdapter(list[Pin])
PIN_COLUMNS = [MapPin.__table__.c[name] for name in Pin.model_fields]

WEST, SOUTH, EAST, NORTH = (bindparam(edge, type_=Double) for edge in Bounds._fields)
# `&&` uses the index but compares float32 boxes, so the exact comparison follows it.
IS_INSIDE_BOX = (
    MapPin.location.intersects(func.ST_MakeEnvelope(WEST, SOUTH, EAST, NORTH, 4326))
    & MapPin.lng.between(WEST, EAST)
    & MapPin.lat.between(SOUTH, NORTH)
)


def select_matching_pins(has_species_filter: bool) -> Select[*tuple[Any, ...]]:
    statement = select(*PIN_COLUMNS).where(MapPin.type.in_(bindparam("types")))
    if has_species_filter:
        return statement.where(MapPin.species_taxon_id == bindparam("species"))
    return statement


@cache
def build_box_statement(has_species_filter: bool) -> Select[str]:
    pins = select_matching_pins(has_species_filter).where(IS_INSIDE_BOX).limit(bindparam("limit"))
    return aggregate_as_json(pins)


@cache
def build_centroid_statement(has_species_filter: bool) -> Select[str]:
    centroids = (
        func.unnest(bindparam("lats", type_=ARRAY(Double)), bindparam("lngs", type_=ARRAY(Double)))
        .table_valued("lat", "lng")
        .render_derived()
    )
    centroid = func.ST_SetSRID(func.ST_MakePoint(centroids.c.lng, centroids.c.lat), 4326)
    nearest_pin = (
        select_matching_pins(has_species_filter)
        .where(func.ST_DWithin(MapPin.location, centroid, CENTROID_TOLERANCE_DEGREES))
        .order_by(func.ST_Distance(MapPin.location, centroid))
        .limit(1)
        .lateral()
    )
    return aggregate_as_json(select(nearest_pin).select_from(centroids).join(nearest_pin, true()))


def list_pins_in(session: Session, bounds: Bounds, pin_filter: PinFilter, limit: int) -> list[Pin]:
    statement = build_box_statement(pin_filter.species_taxon_id is not None)
    pins: list[Pin] = []
    for box in bounds.split_at_antimeridian():
        parameters = {**box._asdict(), **pin_filter.build_parameters(), "limit": limit - len(pins)}
        pins += PIN_LIST.validate_json(session.scalars(statement, parameters).one())
    return pins


def list_pins_at(
    session: Session, single_clusters: list[Cluster], pin_filter: PinFilter
) -> list[Pin]:
    """The centroid of a cluster of one is the position of its pin."""
    if not single_clusters:
        return []
    statement = build_centroid_statement(pin_filter.species_taxon_id is not None)
    parameters = {
        "lats": [cluster.lat for cluster in single_clusters],
        "lngs": [cluster.lng for cluster in single_clusters],
        **pin_filter.build_parameters(),
    }
    return PIN_LIST.validate_json(session.scalars(statement, parameters).one())

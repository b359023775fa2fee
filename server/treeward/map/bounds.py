"""Bounding boxes in degrees."""

import math
from typing import NamedTuple

from treeward.errors import InvalidInputError
from treeward.geography import Latitude, Longitude, Position

METRES_PER_DEGREE = 111_320


class Bounds(NamedTuple):
    """Includes its edges. `west` > `east` crosses the antimeridian."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    def contains_position(self, lat: float, lng: float) -> bool:
        if not self.south <= lat <= self.north:
            return False
        if self.west <= self.east:
            return self.west <= lng <= self.east
        return lng >= self.west or lng <= self.east

    def split_at_antimeridian(self) -> list["Bounds"]:
        if self.west <= self.east:
            return [self]
        return [self._replace(east=180.0), self._replace(west=-180.0)]


def parse_bounds(bbox: str) -> Bounds:
    try:
        west, south, east, north = map(float, bbox.split(","))
    except ValueError as error:
        raise InvalidInputError("INVALID_BBOX", "bbox must be west,south,east,north.") from error
    if not (-180 <= west <= 180 and -180 <= east <= 180 and -90 <= south <= north <= 90):
        raise InvalidInputError(
            "INVALID_BBOX", "bbox needs longitudes within ±180 and -90 <= south <= north <= 90."
        )
    return Bounds(west, south, east, north)


def surround_position(position: Position, radius_metres: float) -> Bounds:
    lat_radius = radius_metres / METRES_PER_DEGREE
    lng_radius = min(90, lat_radius / math.cos(math.radians(position.lat)))
    return Bounds(
        west=math.remainder(position.lng - lng_radius, 360),
        south=max(-90, position.lat - lat_radius),
        east=math.remainder(position.lng + lng_radius, 360),
        north=min(90, position.lat + lat_radius),
    )

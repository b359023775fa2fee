"""Positions, and the SQL expressions that measure distances between them."""

from typing import Annotated, Any, Self

from geoalchemy2 import Geography
from pydantic import Field, field_validator, model_validator
from sqlalchemy import ColumnElement, Computed, cast, func
from sqlalchemy.orm import Mapped, mapped_column

from treeward.schemas import ApiModel

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]

# About 0.1 mm.
MIN_COORDINATE_MAGNITUDE = 1e-9
GEOGRAPHY_POINT = Geography("POINT", srid=4326)


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class ItemPosition(Position):
    """The position of something that a user stores."""

    @field_validator("lat", "lng")
    @classmethod
    def flush_to_zero(cls, degrees: float) -> float:
        """PostgreSQL raises on underflow, so one subnormal value would fail every map count."""
        return 0.0 if abs(degrees) < MIN_COORDINATE_MAGNITUDE else degrees

    @model_validator(mode="after")
    def refuse_origin(self) -> Self:
        if self.lat == 0 and self.lng == 0:
            raise ValueError("lat=0, lng=0 is the value of a failed GPS fix")
        return self


def create_point(lat: float, lng: float) -> ColumnElement[Any]:
    return cast(func.ST_SetSRID(func.ST_MakePoint(lng, lat), 4326), GEOGRAPHY_POINT)


class LocatedMixin:
    """`lat` and `lng` columns, with an indexed `location` that PostgreSQL derives from them."""

    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[Any] = mapped_column(
        Geography("POINT", srid=4326),
        Computed("(st_setsrid(st_makepoint(lng, lat), 4326))::geography", persisted=True),
        deferred=True,
    )

    @classmethod
    def is_within(cls, lat: float, lng: float, radius_metres: float) -> ColumnElement[bool]:
        return func.ST_DWithin(cls.location, create_point(lat, lng), radius_metres)

    @classmethod
    def measure_distance(cls, lat: float, lng: float) -> ColumnElement[float]:
        """The distance in metres."""
        return func.ST_Distance(cls.location, create_point(lat, lng))

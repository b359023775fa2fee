from enum import StrEnum
from typing import Any
from uuid import UUID

from geoalchemy2 import Geometry
from sqlalchemy import BigInteger, Computed, Identity, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from treeward.database import Base


class PinType(StrEnum):
    TREE = "tree"
    REPORT = "report"
    PLANTING = "planting"


class ReportType(StrEnum):
    DUMPING = "dumping"
    HAZARD = "hazard"
    RAGWEED = "ragweed"


class Mission(StrEnum):
    """A pin's next step."""

    NEEDS_PHOTO = "needsPhoto"
    NEEDS_GUARDIAN = "needsGuardian"
    GUARDED = "guarded"
    AWAITING_CHECK = "awaitingCheck"
    VERIFIED = "verified"
    RESOLVED = "resolved"
    NEWLY_PLANTED = "newlyPlanted"


class MapPin(Base):
    """One row per item that is on the map. Triggers log each write in `map_count_changes`."""

    __tablename__ = "map_pins"
    __table_args__ = (Index(None, "type", "species_taxon_id", "lng", "lat"),)

    # Clients choose IDs, so an ID is unique only within its type.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[PinType] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[Any] = mapped_column(
        Geometry("POINT", srid=4326),
        Computed("st_setsrid(st_makepoint(lng, lat), 4326)", persisted=True),
        deferred=True,
    )
    species_taxon_id: Mapped[str | None]
    report_type: Mapped[ReportType | None]
    mission: Mapped[Mission]
    is_guarded: Mapped[bool] = mapped_column(default=False)


class MapCell(Base):
    """The pins in one square of the grid whose side is 2 ** `level` degrees."""

    __tablename__ = "map_cells"

    level: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    # The empty string totals all species.
    species_taxon_id: Mapped[str] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    type: Mapped[PinType] = mapped_column(primary_key=True)
    pin_count: Mapped[int]
    lat_sum: Mapped[float]
    lng_sum: Mapped[float]


class MapCountChange(Base):
    """A pin that was added (+1) or removed (-1) and that `map_cells` does not yet include.

    Writers only append here. Updating the cells directly would make every upload in a country
    wait for the same row.
    """

    __tablename__ = "map_count_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    type: Mapped[PinType]
    species_taxon_id: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    delta: Mapped[int] = mapped_column(SmallInteger)

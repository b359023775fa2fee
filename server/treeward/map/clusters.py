"""Exact pin counts for any bounding box, from the precomputed cells."""

import json
from dataclasses import dataclass

from sqlalchemy import text
from sqlalchemy.orm import Session

from treeward.database import acquire_advisory_lock
from treeward.map.bounds import Bounds
from treeward.map.grid import CELL_LEVELS, Rectangle, choose_cluster_level, partition_bounds
from treeward.map.models import PinType
from treeward.map.schemas import Cluster

ALL_SPECIES = ""


@dataclass(frozen=True)
class PinFilter:
    types: list[PinType]
    species_taxon_id: str | None

    def build_parameters(self) -> dict[str, object]:
        return {
            "types": [pin_type.value for pin_type in self.types],
            "species": self.species_taxon_id or ALL_SPECIES,
        }


# One statement, so that its three sources are read from one snapshot.
COUNT_PINS = text("""
    WITH weighted_positions (lat, lng, pin_count, lat_sum, lng_sum) AS (
        SELECT cell.y * 2 ^ area.level, cell.x * 2 ^ area.level,
               cell.pin_count, cell.lat_sum, cell.lng_sum
        FROM json_to_recordset(CAST(:cell_ranges AS json))
            AS area (level smallint, west int, south int, east int, north int)
        CROSS JOIN LATERAL (
            SELECT * FROM map_cells
            WHERE level = area.level AND species_taxon_id = :species AND type = ANY(:types)
              AND x >= area.west AND x < area.east AND y >= area.south AND y < area.north
            OFFSET 0
        ) AS cell
        UNION ALL
        SELECT lat, lng, delta, lat * delta, lng * delta
        FROM json_to_recordset(CAST(:interiors AS json))
            AS area (west float8, south float8, east float8, north float8)
        JOIN map_count_changes
          ON lng >= area.west AND lng < area.east AND lat >= area.south AND lat < area.north
        WHERE type = ANY(:types) AND (:species = '' OR species_taxon_id = :species)
        UNION ALL
        SELECT lat, lng, 1, lat, lng
        FROM json_to_recordset(CAST(:margins AS json))
            AS area (west float8, south float8, east float8, north float8)
        CROSS JOIN LATERAL (
            SELECT lat, lng, type, species_taxon_id FROM map_pins
            WHERE location && ST_MakeEnvelope(area.west, area.south, area.east, area.north, 4326)
            OFFSET 0
        ) AS pin
        WHERE lng >= area.west AND lng < area.east AND lat >= area.south AND lat < area.north
          AND type = ANY(:types) AND (:species = '' OR species_taxon_id = :species)
    )
    SELECT sum(lat_sum) / sum(pin_count), sum(lng_sum) / sum(pin_count), sum(pin_count)
    FROM weighted_positions
    GROUP BY floor(lat / :cluster_side), floor(lng / :cluster_side)
    HAVING sum(pin_count) > 0
""")

APPLY_COUNT_CHANGES = text("""
    WITH changes AS (DELETE FROM map_count_changes RETURNING *)
    INSERT INTO map_cells AS cell
        (level, species_taxon_id, x, y, type, pin_count, lat_sum, lng_sum)
    SELECT level, species, floor(lng / 2 ^ level), floor(lat / 2 ^ level), type,
           sum(delta), sum(lat * delta), sum(lng * delta)
    FROM changes,
         unnest(CAST(:levels AS int[])) AS level,
         LATERAL (VALUES (''), (species_taxon_id)) AS totals (species)
    WHERE species IS NOT NULL
    GROUP BY 1, 2, 3, 4, 5
    ON CONFLICT (level, species_taxon_id, x, y, type) DO UPDATE SET
        pin_count = cell.pin_count + excluded.pin_count,
        lat_sum = cell.lat_sum + excluded.lat_sum,
        lng_sum = cell.lng_sum + excluded.lng_sum
""")


def convert_to_cell_range(level: int, rectangle: Rectangle) -> dict[str, int]:
    indices = {edge: round(value / 2.0**level) for edge, value in rectangle._asdict().items()}
    return {"level": level, **indices}


def list_clusters(session: Session, bounds: Bounds, pin_filter: PinFilter) -> list[Cluster]:
    """Every matching pin inside `bounds` is counted in exactly one cluster."""
    cluster_level = choose_cluster_level(bounds)
    partition = partition_bounds(bounds, cluster_level)
    rows = session.execute(
        COUNT_PINS,
        {
            "cell_ranges": json.dumps(
                [convert_to_cell_range(*entry) for entry in partition.cell_rectangles]
            ),
            "interiors": json.dumps([rectangle._asdict() for rectangle in partition.interiors]),
            "margins": json.dumps([rectangle._asdict() for rectangle in partition.margins]),
            "cluster_side": 2.0**cluster_level,
            **pin_filter.build_parameters(),
        },
    )
    return [Cluster(lat=lat, lng=lng, pin_count=pin_count) for lat, lng, pin_count in rows]


def apply_count_changes(session: Session) -> None:
    """Fold the change log into the cells. Counts are exact before and after."""
    acquire_advisory_lock(session, "map-cells")
    session.execute(APPLY_COUNT_CHANGES, {"levels": list(CELL_LEVELS)})

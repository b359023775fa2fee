"""Writes inventory trees and their pins in bulk."""

from collections.abc import Iterable
from typing import NamedTuple, cast

import psycopg
from sqlalchemy import text
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.database import get_engine
from treeward.events.publisher import publish_global_event
from treeward.events.schemas import MapChangedEvent
from treeward.inventory.records import InventoryTree
from treeward.map.clusters import apply_count_changes
from treeward.map.models import PinType
from treeward.trees.service import derive_tree_mission

CREATE_STAGING_TABLE = text("""
    CREATE TEMPORARY TABLE staged_trees (
        source_id text, lat float8, lng float8, species_taxon_id text, species_name text,
        planting_year int, circumference_cm float8
    ) ON COMMIT DROP
""")

# A removed tree stays removed. A tree's photo, guardian and moderation state are never touched,
# and a row with no species keeps the species that a moderator has set since.
SELECT_CHANGES = text("""
    CREATE TEMPORARY TABLE changed_trees ON COMMIT DROP AS
    SELECT tree.id, staged.source_id, staged.lat, staged.lng,
           staged.planting_year, staged.circumference_cm,
           coalesce(staged.species_name, tree.species_name) AS species_name,
           CASE WHEN staged.species_name IS NULL THEN tree.species_taxon_id
                ELSE staged.species_taxon_id END AS species_taxon_id
    FROM staged_trees AS staged
    LEFT JOIN trees AS tree
        ON tree.source_name = :source_name AND tree.source_id = staged.source_id
    WHERE tree.id IS NULL OR tree.status <> 'removed' AND (
        (tree.lat, tree.lng, tree.planting_year, tree.circumference_cm) IS DISTINCT FROM
            (staged.lat, staged.lng, staged.planting_year, staged.circumference_cm)
        OR staged.species_name IS NOT NULL
            AND (tree.species_name, tree.species_taxon_id) IS DISTINCT FROM
                (staged.species_name, staged.species_taxon_id)
    )
""")

# Geohash order puts neighbouring trees on the same pages, which makes map queries faster.
APPLY_CHANGES = text("""
    WITH written_trees AS (
        INSERT INTO trees (
            id, status, species_state, source_name, created_at, source_id, lat, lng,
            species_taxon_id, species_name, planting_year, circumference_cm
        )
        SELECT gen_random_uuid(), 'active',
               CASE WHEN species_name IS NULL THEN 'unknown' ELSE 'confirmed' END,
               :source_name, :now, source_id, lat, lng,
               species_taxon_id, species_name, planting_year, circumference_cm
        FROM changed_trees
        ORDER BY ST_GeoHash(ST_MakePoint(lng, lat), 9) COLLATE "C"
        ON CONFLICT (source_name, source_id) WHERE source_id IS NOT NULL DO UPDATE SET
            lat = excluded.lat, lng = excluded.lng, species_state = excluded.species_state,
            species_taxon_id = excluded.species_taxon_id, species_name = excluded.species_name,
            planting_year = excluded.planting_year, circumference_cm = excluded.circumference_cm
        RETURNING id, lat, lng, species_taxon_id, status <> 'removed' AND NOT is_hidden AS is_public
    )
    INSERT INTO map_pins (id, type, lat, lng, species_taxon_id, mission, is_guarded)
    SELECT id, :pin_type, lat, lng, species_taxon_id, :new_tree_mission, false
    FROM written_trees WHERE is_public
    ON CONFLICT (id, type) DO UPDATE SET
        lat = excluded.lat, lng = excluded.lng, species_taxon_id = excluded.species_taxon_id
""")


class ChangeCounts(NamedTuple):
    new_count: int
    updated_count: int


def stage_trees(session: Session, source_name: str, trees: Iterable[InventoryTree]) -> ChangeCounts:
    """Compare `trees` with the stored ones, in temporary tables only."""
    session.execute(CREATE_STAGING_TABLE)
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor().copy("COPY staged_trees FROM STDIN") as copy:
        for tree in trees:
            copy.write_row(tree)
    session.execute(text("ANALYZE staged_trees"))
    session.execute(SELECT_CHANGES, {"source_name": source_name})
    counts = session.execute(text("SELECT count(*) - count(id), count(id) FROM changed_trees"))
    return ChangeCounts(*counts.one())


def apply_staged_trees(session: Session, source_name: str) -> None:
    session.execute(text("SET LOCAL work_mem = '64MB'"))
    session.execute(
        APPLY_CHANGES,
        {
            "source_name": source_name,
            "now": get_current_time(),
            "pin_type": PinType.TREE.value,
            "new_tree_mission": derive_tree_mission(has_photo=False, is_guarded=False).value,
        },
    )
    apply_count_changes(session)
    publish_global_event(session, MapChangedEvent())


def vacuum_map_tables() -> None:
    """Until autovacuum runs, map queries would use stale statistics and scan dead change rows."""
    with get_engine().execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        connection.execute(text("VACUUM ANALYZE map_count_changes, map_cells, map_pins, trees"))

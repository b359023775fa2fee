"""Create the triggers that maintain map and leaderboard counts, and that protect the ledger."""

from alembic import op

revision = "0002"
down_revision = "0001"

MAP_PIN_TRANSITION_TABLES = {
    "INSERT": "NEW TABLE AS new_pins",
    "UPDATE": "OLD TABLE AS old_pins NEW TABLE AS new_pins",
    "DELETE": "OLD TABLE AS old_pins",
}


def create_map_count_triggers() -> None:
    op.execute("""
        CREATE FUNCTION log_map_count_changes() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP <> 'INSERT' THEN
                INSERT INTO map_count_changes (type, species_taxon_id, lat, lng, delta)
                SELECT type, species_taxon_id, lat, lng, -1 FROM old_pins;
            END IF;
            IF TG_OP <> 'DELETE' THEN
                INSERT INTO map_count_changes (type, species_taxon_id, lat, lng, delta)
                SELECT type, species_taxon_id, lat, lng, 1 FROM new_pins;
            END IF;
            RETURN NULL;
        END $$
    """)
    for operation, transition_tables in MAP_PIN_TRANSITION_TABLES.items():
        op.execute(f"""
            CREATE TRIGGER log_{operation.lower()} AFTER {operation} ON map_pins
            REFERENCING {transition_tables}
            FOR EACH STATEMENT EXECUTE FUNCTION log_map_count_changes()
        """)


def create_point_tally_trigger() -> None:
    op.execute("""
        CREATE FUNCTION append_point_tallies() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- OLD is null for an insert, and NEW for a deletion.
            INSERT INTO point_tallies (scope, area_id, rank_points, user_count)
            SELECT scope, area_id, (account).rank_points, delta
            FROM (VALUES (OLD, -1), (NEW, 1)) AS versions (account, delta),
                 LATERAL (VALUES
                     ('neighbourhood', (account).neighbourhood_id),
                     ('city', (account).city_id),
                     ('country', (account).country_code),
                     ('world', '')
                 ) AS areas (scope, area_id)
            WHERE (account).display_name IS NOT NULL AND area_id IS NOT NULL;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER append_tallies AFTER INSERT OR DELETE
            OR UPDATE OF display_name, neighbourhood_id, city_id, country_code, rank_points ON users
        FOR EACH ROW EXECUTE FUNCTION append_point_tallies()
    """)


def create_ledger_trigger() -> None:
    op.execute("""
        CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- Account deletion is the one exception: its cascade runs after the user is gone.
            IF TG_OP = 'UPDATE' OR EXISTS (SELECT FROM users WHERE id = OLD.user_id) THEN
                RAISE EXCEPTION 'eit_ledger is append-only';
            END IF;
            RETURN OLD;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON eit_ledger
        FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change()
    """)


def upgrade() -> None:
    create_map_count_triggers()
    create_point_tally_trigger()
    create_ledger_trigger()


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION log_map_count_changes, append_point_tallies, refuse_ledger_change CASCADE"
    )

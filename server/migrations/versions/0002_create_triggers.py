"""Create the triggers that log map count changes and keep the ledger append-only."""

from alembic import op

revision = "0002"
down_revision = "0001"

MAP_PIN_TRANSITION_TABLES = {
    "INSERT": "NEW TABLE AS new_pins",
    "UPDATE": "OLD TABLE AS old_pins NEW TABLE AS new_pins",
    "DELETE": "OLD TABLE AS old_pins",
}


def upgrade() -> None:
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


def downgrade() -> None:
    op.execute("DROP FUNCTION log_map_count_changes, refuse_ledger_change CASCADE")

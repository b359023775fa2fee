"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.create_table(
        "daily_payouts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("day", name=op.f("pk_daily_payouts")),
    )
    op.create_table(
        "map_cells",
        sa.Column("level", sa.SmallInteger(), nullable=False),
        sa.Column("species_taxon_id", sa.Text(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("tree", "report", "planting", name="pintype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pin_count", sa.Integer(), nullable=False),
        sa.Column("lat_sum", sa.Double(), nullable=False),
        sa.Column("lng_sum", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint(
            "level", "species_taxon_id", "x", "y", "type", name=op.f("pk_map_cells")
        ),
    )
    op.create_table(
        "map_count_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum("tree", "report", "planting", name="pintype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("species_taxon_id", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("delta", sa.SmallInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_count_changes")),
    )
    op.create_geospatial_table(
        "map_pins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("tree", "report", "planting", name="pintype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Geometry(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            sa.Computed("st_setsrid(st_makepoint(lng, lat), 4326)", persisted=True),
            nullable=False,
        ),
        sa.Column("species_taxon_id", sa.Text(), nullable=True),
        sa.Column(
            "report_type",
            sa.Enum(
                "dumping", "hazard", "ragweed", name="reporttype", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "mission",
            sa.Enum(
                "needsPhoto",
                "needsGuardian",
                "guarded",
                "awaitingCheck",
                "verified",
                "resolved",
                "newlyPlanted",
                name="mission",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_guarded", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", "type", name=op.f("pk_map_pins")),
    )
    op.create_geospatial_index(
        "idx_map_pins_location",
        "map_pins",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(
        op.f("ix_map_pins_type_species_taxon_id_lng_lat"),
        "map_pins",
        ["type", "species_taxon_id", "lng", "lat"],
        unique=False,
    )
    op.create_table(
        "point_tallies",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "scope",
            sa.Enum(
                "neighbourhood",
                "city",
                "country",
                "world",
                name="scope",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("area_id", sa.Text(), nullable=False),
        sa.Column("rank_points", sa.Integer(), nullable=False),
        sa.Column("user_count", sa.Integer(), nullable=False),
        sa.Column("is_compacted", sa.Boolean(), server_default="false", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_tallies")),
    )
    op.create_index(
        "ix_point_tallies_not_compacted",
        "point_tallies",
        ["id"],
        unique=False,
        postgresql_where=sa.text("NOT is_compacted"),
    )
    op.create_index(
        op.f("ix_point_tallies_scope_area_id_rank_points"),
        "point_tallies",
        ["scope", "area_id", "rank_points"],
        unique=False,
        postgresql_include=["user_count"],
    )
    op.create_table(
        "rewarded_photos",
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("content_hash", name=op.f("pk_rewarded_photos")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column(
            "item_type",
            sa.Enum(
                "tree",
                "report",
                "planting",
                "post",
                "story",
                name="itemtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("item_type", "item_id", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("ranger", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("neighbourhood_id", sa.Text(), nullable=True),
        sa.Column("city_id", sa.Text(), nullable=True),
        sa.Column("city_name", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("home_area_changeable_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("eit_balance", sa.Integer(), nullable=False),
        sa.Column("rank_points", sa.Integer(), nullable=False),
        sa.Column("rank_points_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("oasis_since", sa.Date(), nullable=True),
        sa.Column("next_tree_date", sa.Date(), nullable=True),
        sa.Column("rainforest_tree_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(oasis_since IS NULL) = (next_tree_date IS NULL)", name=op.f("ck_users_oasis_dates")
        ),
        sa.CheckConstraint(
            "eit_balance >= 0 AND rank_points >= 0", name=op.f("ck_users_totals_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["invited_by"], ["users.id"], name=op.f("fk_users_invited_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_users_invite_code")),
    )
    op.create_index(
        "ix_users_city_leaderboard",
        "users",
        ["city_id", sa.literal_column("rank_points DESC"), "rank_points_changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("display_name IS NOT NULL"),
    )
    op.create_index(
        "ix_users_country_leaderboard",
        "users",
        ["country_code", sa.literal_column("rank_points DESC"), "rank_points_changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("display_name IS NOT NULL"),
    )
    op.create_index(op.f("ix_users_invited_by"), "users", ["invited_by"], unique=False)
    op.create_index(
        "ix_users_neighbourhood_leaderboard",
        "users",
        ["neighbourhood_id", sa.literal_column("rank_points DESC"), "rank_points_changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("display_name IS NOT NULL"),
    )
    op.create_index(
        "ix_users_rainforest",
        "users",
        ["next_tree_date", "id"],
        unique=False,
        postgresql_where=sa.text("next_tree_date IS NOT NULL"),
    )
    op.create_index(
        "ix_users_world_leaderboard",
        "users",
        [sa.literal_column("rank_points DESC"), "rank_points_changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("display_name IS NOT NULL"),
    )
    op.create_table(
        "atlas_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("waste_kind_id", sa.Integer(), nullable=False),
        sa.Column("first_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "waste_kind_id BETWEEN 1 AND 40", name=op.f("ck_atlas_entries_waste_kind_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_atlas_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "waste_kind_id", name=op.f("pk_atlas_entries")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("user_id <> blocked_user_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_user_id"), "blocks", ["blocked_user_id"], unique=False)
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("challenger_id", sa.Uuid(), nullable=False),
        sa.Column("challenger_score", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "game",
            sa.Enum("flight", "waste", "leaf", "size", name="game", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("route_day", sa.Date(), nullable=True),
        sa.Column(
            "quiz_setup", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["challenger_id"],
            ["users.id"],
            name=op.f("fk_challenges_challenger_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        sa.UniqueConstraint("run_id", name=op.f("uq_challenges_run_id")),
    )
    op.create_index(
        op.f("ix_challenges_challenger_id_expires_at"),
        "challenges",
        ["challenger_id", "expires_at"],
        unique=False,
    )
    op.create_table(
        "eco_school_passes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("correct", sa.Integer(), nullable=False),
        sa.Column("passed", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "correct BETWEEN 0 AND 5", name=op.f("ck_eco_school_passes_correct_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_eco_school_passes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "day", name=op.f("pk_eco_school_passes")),
    )
    op.create_table(
        "eit_ledger",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "scan",
                "report",
                "plant",
                "game",
                "dailyTop5",
                "reversal",
                name="reason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "activity",
            sa.Enum(
                "scan",
                "report",
                "plant",
                "waste",
                "leaf",
                "size",
                "dailyTop5",
                name="activity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Text(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("base_amount", sa.Integer(), nullable=False),
        sa.Column("boost_pct", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "granted", "dailyLimit", "photoReused", name="outcome", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(reason = 'reversal') = (amount < 0)", name=op.f("ck_eit_ledger_sign_matches_reason")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_eit_ledger_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_eit_ledger")),
        sa.UniqueConstraint(
            "user_id", "reason", "ref_id", name=op.f("uq_eit_ledger_user_id_reason_ref_id")
        ),
    )
    op.create_index(
        op.f("ix_eit_ledger_user_id_created_at_id"),
        "eit_ledger",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "item_type",
            sa.Enum(
                "tree",
                "report",
                "planting",
                "post",
                "story",
                name="itemtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "wrongSpecies",
                "notThere",
                "offensive",
                "privacy",
                "spam",
                "other",
                name="flagreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_reviewed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_flags_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
        sa.UniqueConstraint(
            "item_type", "item_id", "user_id", name=op.f("uq_flags_item_type_item_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_flags_created_at_id"),
        "flags",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_reviewed"),
    )
    op.create_index(op.f("ix_flags_user_id"), "flags", ["user_id"], unique=False)
    op.create_table(
        "friend_removals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("removed_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["removed_user_id"],
            ["users.id"],
            name=op.f("fk_friend_removals_removed_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_friend_removals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "removed_user_id", name=op.f("pk_friend_removals")),
    )
    op.create_index(
        op.f("ix_friend_removals_removed_user_id"),
        "friend_removals",
        ["removed_user_id"],
        unique=False,
    )
    op.create_table(
        "friendships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("friend_id", sa.Uuid(), nullable=False),
        sa.Column("slot_boost_pct", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "slot_boost_pct BETWEEN 0 AND 30", name=op.f("ck_friendships_slot_boost_range")
        ),
        sa.CheckConstraint("user_id <> friend_id", name=op.f("ck_friendships_distinct_users")),
        sa.ForeignKeyConstraint(
            ["friend_id"], ["users.id"], name=op.f("fk_friendships_friend_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_friendships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "friend_id", name=op.f("pk_friendships")),
    )
    op.create_index(op.f("ix_friendships_friend_id"), "friendships", ["friend_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "audio", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(
        "ix_media_unattached_content",
        "media",
        ["owner_id", "content_hash"],
        unique=True,
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.create_table(
        "mission_badges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mission_badges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "month", name=op.f("pk_mission_badges")),
    )
    op.create_table(
        "moderation_decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "item_type",
            sa.Enum(
                "tree",
                "report",
                "planting",
                "post",
                "story",
                name="itemtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "keep",
                "remove",
                "verify",
                "reject",
                "resolve",
                name="decisionaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_decisions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_decisions")),
    )
    op.create_index(
        op.f("ix_moderation_decisions_created_at_id"),
        "moderation_decisions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_decisions_moderator_id"),
        "moderation_decisions",
        ["moderator_id"],
        unique=False,
    )
    op.create_table(
        "game_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("challenge_id", sa.Uuid(), nullable=True),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("is_competitive", sa.Boolean(), nullable=False),
        sa.Column("is_ranked", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("correct_count", sa.Integer(), nullable=True),
        sa.Column("round_count", sa.Integer(), nullable=True),
        sa.Column("new_waste_kind_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column(
            "game",
            sa.Enum("flight", "waste", "leaf", "size", name="game", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("route_day", sa.Date(), nullable=True),
        sa.Column(
            "quiz_setup", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.CheckConstraint(
            "(game = 'flight') = (route_day IS NOT NULL) AND (game = 'flight') = (quiz_setup IS NULL)",
            name=op.f("ck_game_runs_setup_matches_game"),
        ),
        sa.CheckConstraint(
            "NOT is_ranked OR (is_competitive AND score IS NOT NULL)",
            name=op.f("ck_game_runs_ranked_has_score"),
        ),
        sa.CheckConstraint(
            "num_nulls(finished_at, score, correct_count, round_count) IN (0, 4)",
            name=op.f("ck_game_runs_result_is_complete"),
        ),
        sa.CheckConstraint(
            "user_id IS NOT NULL OR NOT is_competitive",
            name=op.f("ck_game_runs_guest_not_competitive"),
        ),
        sa.ForeignKeyConstraint(
            ["challenge_id"],
            ["challenges.id"],
            name=op.f("fk_game_runs_challenge_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_game_runs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_game_runs")),
    )
    op.create_index(op.f("ix_game_runs_challenge_id"), "game_runs", ["challenge_id"], unique=False)
    op.create_index(
        "ix_game_runs_leaderboard",
        "game_runs",
        ["game", "day"],
        unique=False,
        postgresql_where=sa.text("is_ranked"),
    )
    op.create_index(
        "ix_game_runs_unfinished",
        "game_runs",
        ["started_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(op.f("ix_game_runs_user_id_day"), "game_runs", ["user_id", "day"], unique=False)
    op.create_geospatial_table(
        "plantings",
        sa.Column("species_name", sa.Text(), nullable=False),
        sa.Column("species_taxon_id", sa.Text(), nullable=True),
        sa.Column("planted_on", sa.Date(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
                nullable=False,
            ),
            sa.Computed("(st_setsrid(st_makepoint(lng, lat), 4326))::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_plantings_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["media.key"], name=op.f("fk_plantings_photo_key"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plantings")),
        sa.UniqueConstraint("photo_key", name=op.f("uq_plantings_photo_key")),
    )
    op.create_geospatial_index(
        "idx_plantings_location",
        "plantings",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(
        op.f("ix_plantings_created_by_created_at_id"),
        "plantings",
        ["created_by", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "posts",
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 1 AND 300", name=op.f("ck_posts_text_length")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_posts_created_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["media.key"], name=op.f("fk_posts_photo_key"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("photo_key", name=op.f("uq_posts_photo_key")),
    )
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_posts_created_by_created_at_id"),
        "posts",
        ["created_by", "created_at", "id"],
        unique=False,
    )
    op.create_geospatial_table(
        "reports",
        sa.Column(
            "type",
            sa.Enum(
                "dumping", "hazard", "ragweed", name="reporttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "verified",
                "resolved",
                "rejected",
                name="reportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
                nullable=False,
            ),
            sa.Computed("(st_setsrid(st_makepoint(lng, lat), 4326))::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'resolved') = (resolved_at IS NOT NULL)", name=op.f("ck_reports_resolved_at")
        ),
        sa.CheckConstraint("char_length(note) <= 500", name=op.f("ck_reports_note_length")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_reports_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["media.key"], name=op.f("fk_reports_photo_key"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("photo_key", name=op.f("uq_reports_photo_key")),
    )
    op.create_geospatial_index(
        "idx_reports_location",
        "reports",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(op.f("ix_reports_created_by"), "reports", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_geospatial_table(
        "trees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "flagged",
                "removed",
                name="treestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "species_state",
            sa.Enum(
                "pending",
                "suggested",
                "confirmed",
                "unknown",
                name="speciesstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("species_taxon_id", sa.Text(), nullable=True),
        sa.Column("species_name", sa.Text(), nullable=True),
        sa.Column("confidence", sa.Double(), nullable=True),
        sa.Column(
            "suggestions", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("accuracy_metres", sa.Double(), nullable=True),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column("guarded_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("source_name", sa.Text(), nullable=True),
        sa.Column("source_id", sa.Text(), nullable=True),
        sa.Column("planting_year", sa.Integer(), nullable=True),
        sa.Column("circumference_cm", sa.Double(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
                nullable=False,
            ),
            sa.Computed("(st_setsrid(st_makepoint(lng, lat), 4326))::geography", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_trees_position")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_trees_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["duplicate_of_id"], ["trees.id"], name=op.f("fk_trees_duplicate_of_id")
        ),
        sa.ForeignKeyConstraint(
            ["guardian_id"], ["users.id"], name=op.f("fk_trees_guardian_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["media.key"], name=op.f("fk_trees_photo_key"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trees")),
    )
    op.create_geospatial_index(
        "idx_trees_location",
        "trees",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(
        op.f("ix_trees_created_at"),
        "trees",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("species_state = 'pending'"),
    )
    op.create_index(
        op.f("ix_trees_created_at_id"),
        "trees",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("photo_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trees_created_by_created_at_id"),
        "trees",
        ["created_by", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("created_by IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trees_duplicate_of_id"),
        "trees",
        ["duplicate_of_id"],
        unique=False,
        postgresql_where=sa.text("duplicate_of_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trees_guardian_id_guarded_since_id"),
        "trees",
        ["guardian_id", "guarded_since", "id"],
        unique=False,
        postgresql_where=sa.text("guardian_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trees_photo_key"),
        "trees",
        ["photo_key"],
        unique=True,
        postgresql_where=sa.text("photo_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trees_source_name_source_id"),
        "trees",
        ["source_name", "source_id"],
        unique=True,
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trees_species_name"),
        "trees",
        ["species_name"],
        unique=False,
        postgresql_where=sa.text(
            "species_taxon_id IS NULL AND species_name IS NOT NULL AND status = 'active'"
        ),
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tree_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("species_taxon_id", sa.Text(), nullable=True),
        sa.Column("species_name", sa.Text(), nullable=False),
        sa.Column(
            "rarity",
            sa.Enum("common", "uncommon", "rare", name="rarity", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("crafted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_cards_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["tree_id"], ["trees.id"], name=op.f("fk_cards_tree_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("tree_id", "owner_id", name=op.f("uq_cards_tree_id_owner_id")),
    )
    op.create_index(
        op.f("ix_cards_owner_id_crafted_at_id"),
        "cards",
        ["owner_id", "crafted_at", "id"],
        unique=False,
    )
    op.create_table(
        "sightings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tree_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["tree_id"], ["trees.id"], name=op.f("fk_sightings_tree_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sightings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sightings")),
    )
    op.create_index(op.f("ix_sightings_tree_id"), "sightings", ["tree_id"], unique=False)
    op.create_index(op.f("ix_sightings_user_id"), "sightings", ["user_id"], unique=False)
    op.create_table(
        "stories",
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("tree_id", sa.Uuid(), nullable=False),
        sa.Column("audio_key", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("duration_sec BETWEEN 1 AND 60", name=op.f("ck_stories_duration_range")),
        sa.ForeignKeyConstraint(
            ["audio_key"], ["media.key"], name=op.f("fk_stories_audio_key"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_stories_created_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["tree_id"], ["trees.id"], name=op.f("fk_stories_tree_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stories")),
        sa.UniqueConstraint("audio_key", name=op.f("uq_stories_audio_key")),
    )
    op.create_index(op.f("ix_stories_created_by"), "stories", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_stories_tree_id_created_at_id"),
        "stories",
        ["tree_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "votes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("tree_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["tree_id"], ["trees.id"], name=op.f("fk_votes_tree_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_votes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "day", name=op.f("pk_votes")),
    )
    op.create_index(op.f("ix_votes_day_tree_id"), "votes", ["day", "tree_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_votes_day_tree_id"), table_name="votes")
    op.drop_table("votes")
    op.drop_index(op.f("ix_stories_tree_id_created_at_id"), table_name="stories")
    op.drop_index(op.f("ix_stories_created_by"), table_name="stories")
    op.drop_table("stories")
    op.drop_index(op.f("ix_sightings_user_id"), table_name="sightings")
    op.drop_index(op.f("ix_sightings_tree_id"), table_name="sightings")
    op.drop_table("sightings")
    op.drop_index(op.f("ix_cards_owner_id_crafted_at_id"), table_name="cards")
    op.drop_table("cards")
    op.drop_index(
        op.f("ix_trees_species_name"),
        table_name="trees",
        postgresql_where=sa.text(
            "species_taxon_id IS NULL AND species_name IS NOT NULL AND status = 'active'"
        ),
    )
    op.drop_index(
        op.f("ix_trees_source_name_source_id"),
        table_name="trees",
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_trees_photo_key"),
        table_name="trees",
        postgresql_where=sa.text("photo_key IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_trees_guardian_id_guarded_since_id"),
        table_name="trees",
        postgresql_where=sa.text("guardian_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_trees_duplicate_of_id"),
        table_name="trees",
        postgresql_where=sa.text("duplicate_of_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_trees_created_by_created_at_id"),
        table_name="trees",
        postgresql_where=sa.text("created_by IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_trees_created_at_id"),
        table_name="trees",
        postgresql_where=sa.text("photo_key IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_trees_created_at"),
        table_name="trees",
        postgresql_where=sa.text("species_state = 'pending'"),
    )
    op.drop_geospatial_index(
        "idx_trees_location", table_name="trees", postgresql_using="gist", column_name="location"
    )
    op.drop_geospatial_table("trees")
    op.drop_index(op.f("ix_reports_status_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_created_by"), table_name="reports")
    op.drop_geospatial_index(
        "idx_reports_location",
        table_name="reports",
        postgresql_using="gist",
        column_name="location",
    )
    op.drop_geospatial_table("reports")
    op.drop_index(op.f("ix_posts_created_by_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_created_at_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_plantings_created_by_created_at_id"), table_name="plantings")
    op.drop_geospatial_index(
        "idx_plantings_location",
        table_name="plantings",
        postgresql_using="gist",
        column_name="location",
    )
    op.drop_geospatial_table("plantings")
    op.drop_index(op.f("ix_game_runs_user_id_day"), table_name="game_runs")
    op.drop_index(
        "ix_game_runs_unfinished",
        table_name="game_runs",
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.drop_index(
        "ix_game_runs_leaderboard", table_name="game_runs", postgresql_where=sa.text("is_ranked")
    )
    op.drop_index(op.f("ix_game_runs_challenge_id"), table_name="game_runs")
    op.drop_table("game_runs")
    op.drop_index(op.f("ix_moderation_decisions_moderator_id"), table_name="moderation_decisions")
    op.drop_index(op.f("ix_moderation_decisions_created_at_id"), table_name="moderation_decisions")
    op.drop_table("moderation_decisions")
    op.drop_table("mission_badges")
    op.drop_index(
        "ix_media_unattached_content",
        table_name="media",
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_friendships_friend_id"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_index(op.f("ix_friend_removals_removed_user_id"), table_name="friend_removals")
    op.drop_table("friend_removals")
    op.drop_index(op.f("ix_flags_user_id"), table_name="flags")
    op.drop_index(
        op.f("ix_flags_created_at_id"),
        table_name="flags",
        postgresql_where=sa.text("NOT is_reviewed"),
    )
    op.drop_table("flags")
    op.drop_index(op.f("ix_eit_ledger_user_id_created_at_id"), table_name="eit_ledger")
    op.drop_table("eit_ledger")
    op.drop_table("eco_school_passes")
    op.drop_index(op.f("ix_challenges_challenger_id_expires_at"), table_name="challenges")
    op.drop_table("challenges")
    op.drop_index(op.f("ix_blocks_blocked_user_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("atlas_entries")
    op.drop_index(
        "ix_users_world_leaderboard",
        table_name="users",
        postgresql_where=sa.text("display_name IS NOT NULL"),
    )
    op.drop_index(
        "ix_users_rainforest",
        table_name="users",
        postgresql_where=sa.text("next_tree_date IS NOT NULL"),
    )
    op.drop_index(
        "ix_users_neighbourhood_leaderboard",
        table_name="users",
        postgresql_where=sa.text("display_name IS NOT NULL"),
    )
    op.drop_index(op.f("ix_users_invited_by"), table_name="users")
    op.drop_index(
        "ix_users_country_leaderboard",
        table_name="users",
        postgresql_where=sa.text("display_name IS NOT NULL"),
    )
    op.drop_index(
        "ix_users_city_leaderboard",
        table_name="users",
        postgresql_where=sa.text("display_name IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_sign_in_codes_email"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("rewarded_photos")
    op.drop_index(
        op.f("ix_point_tallies_scope_area_id_rank_points"),
        table_name="point_tallies",
        postgresql_include=["user_count"],
    )
    op.drop_index(
        "ix_point_tallies_not_compacted",
        table_name="point_tallies",
        postgresql_where=sa.text("NOT is_compacted"),
    )
    op.drop_table("point_tallies")
    op.drop_index(op.f("ix_map_pins_type_species_taxon_id_lng_lat"), table_name="map_pins")
    op.drop_geospatial_index(
        "idx_map_pins_location",
        table_name="map_pins",
        postgresql_using="gist",
        column_name="location",
    )
    op.drop_geospatial_table("map_pins")
    op.drop_table("map_count_changes")
    op.drop_table("map_cells")
    op.drop_table("daily_payouts")

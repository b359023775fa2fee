"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from treeward.config import get_settings
from treeward.events.publisher import get_redis

DEFAULT_DATABASE_URL = "postgresql:///treeward"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def derive_database_url(suffix: str) -> str:
    """Name a separate database on the server of DATABASE_URL, so that its data is untouched."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return replace_database_name(database_url, f"{get_database_name(database_url)}_{suffix}")


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def migrate_database() -> None:
    """Upgrade the database that DATABASE_URL names."""
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")


def delete_redis_keys() -> None:
    """Delete the queued tasks and rate limit counters that belong to this database."""
    for key in get_redis().scan_iter(f"{get_settings().redis_key_prefix}*", count=10_000):
        get_redis().delete(key)

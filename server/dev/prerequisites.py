"""Checks the services that development and tests need, and says how to fix what is missing."""

import getpass

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.databases import connect_to_server, create_database_if_missing


def describe_connection_fix(error: psycopg.OperationalError, role: str) -> str:
    # libpq reports connection failures as text only, without an SQLSTATE.
    if "FATAL" not in str(error) and "password" not in str(error):
        return "Start PostgreSQL, or set DATABASE_URL to a running server."
    return (
        f"Create the role with `sudo -u postgres createuser --superuser {role}`, "
        "or set DATABASE_URL to postgresql://ROLE:PASSWORD@localhost/treeward."
    )


def prepare_postgresql(database_url: str) -> None:
    """Create the database and the PostGIS extension if they are missing."""
    role = make_url(database_url).username or getpass.getuser()
    try:
        with connect_to_server(database_url) as connection:
            query = "SELECT FROM pg_available_extensions WHERE name = 'postgis'"
            is_postgis_available = connection.execute(query).rowcount > 0
            major_version = connection.info.server_version // 10_000
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL: {error}\n{describe_connection_fix(error, role)}"
        ) from error
    if not is_postgis_available:
        raise SystemExit(
            "PostgreSQL lacks the PostGIS extension. Install it with "
            f"`sudo apt install postgresql-{major_version}-postgis-3` or `brew install postgis`."
        )
    try:
        create_database_if_missing(database_url)
        with psycopg.connect(database_url) as connection:
            connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    except psycopg.errors.InsufficientPrivilege as error:
        raise SystemExit(
            f"The role {role} cannot create the database and the PostGIS extension. Run:\n"
            f"sudo -u postgres psql -c 'ALTER ROLE \"{role}\" SUPERUSER'"
        ) from error


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=2, socket_timeout=2) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(
            f"Cannot connect to Redis: {error}\n"
            "Start it with `redis-server`, or set REDIS_URL to a running server."
        ) from error

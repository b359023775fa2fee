"""Runs the API under Uvicorn, on a new PostgreSQL database, real Redis and a local SMTP server."""

import os
import secrets
import threading
from datetime import timedelta

import httpx
import pytest
import time_machine
import uvicorn
from aiosmtpd.controller import Controller
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.databases import (
    delete_redis_keys,
    derive_database_url,
    drop_database,
    migrate_database,
)
from dev.inbox import Inbox
from dev.prerequisites import check_redis, prepare_postgresql
from dev.processes import find_free_port
from tests.support.accounts import create_account
from tests.support.waiting import wait_until
from treeward.clock import get_current_day, get_day_start
from treeward.config import get_settings
from treeward.database import Base, get_engine
from treeward.discovery import import_domain_modules
from treeward.users.models import Role

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

import_domain_modules("models")


def pytest_configure():
    os.environ.update(
        DATABASE_URL=derive_database_url(f"test_{secrets.token_hex(4)}"),
        SECRET_KEY=secrets.token_hex(32),
        SMTP_HOST="127.0.0.1",
        SMTP_PORT=str(find_free_port()),
        SMTP_USERNAME="",
        SMTP_PASSWORD="",
        PUBLIC_URL="https://treeward.example.org",
    )


@pytest.fixture(autouse=True)
def clock():
    """Every test starts at noon UTC, so that the day cannot change while it runs."""
    with time_machine.travel(get_day_start(get_current_day()) + timedelta(hours=12)) as traveller:
        yield traveller


@pytest.fixture(scope="session")
def migrated_database():
    try:
        check_redis(get_settings().redis_url)
        prepare_postgresql(os.environ["DATABASE_URL"])
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)
    migrate_database()
    yield
    get_engine().dispose()
    drop_database(os.environ["DATABASE_URL"])


@pytest.fixture
def database(migrated_database, tmp_path, monkeypatch):
    """Requests commit for real, so every table and Redis key is cleared after the test."""
    monkeypatch.setattr(get_settings(), "media_directory", tmp_path / "media")
    yield
    with get_engine().begin() as connection:
        connection.execute(text("SET LOCAL session_replication_role = replica"))
        connection.execute(text(";".join(f"DELETE FROM {name}" for name in Base.metadata.tables)))
    delete_redis_keys()


@pytest.fixture
def session(database):
    """An autocommit session for arranging and inspecting rows. Call `flush` after a change."""
    with Session(get_engine().execution_options(isolation_level="AUTOCOMMIT")) as session:
        yield session


@pytest.fixture(scope="session")
def inbox():
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=get_settings().smtp_port)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture(scope="session")
def server_url(migrated_database, inbox):
    port = find_free_port()
    config = uvicorn.Config(
        "treeward.main:app", port=port, log_level="warning", timeout_keep_alive=600
    )
    config.load()
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started or not thread.is_alive())
    yield f"http://127.0.0.1:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def client(server_url, database):
    """An anonymous caller."""
    with httpx.Client(base_url=server_url, timeout=60, trust_env=False) as client:
        yield client


@pytest.fixture
def create_user(client):
    """Returns a signed-in `Account`. Keyword arguments set columns of `User`."""
    return lambda **columns: create_account(client, **columns)


@pytest.fixture
def ranger(create_user):
    return create_user(display_name="Ranger")


@pytest.fixture
def other_ranger(create_user):
    return create_user(display_name="Other ranger")


@pytest.fixture
def moderator(create_user):
    return create_user(display_name="Moderator", role=Role.MODERATOR)

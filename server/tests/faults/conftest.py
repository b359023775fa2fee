from contextlib import ExitStack, contextmanager
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import func, select

from dev.processes import run_api
from tests.support.waiting import COUNT_BLOCKED_CONNECTIONS, wait_until
from treeward.config import get_settings
from treeward.database import open_transaction
from treeward.rewards.models import LedgerEntry
from treeward.trees.models import Tree


@pytest.fixture(autouse=True)
def share_media_directory(database, monkeypatch):
    monkeypatch.setenv("MEDIA_DIRECTORY", str(get_settings().media_directory))


@pytest.fixture
def start_api(ranger):
    """Starts a second API process, and returns it with `ranger` connected to it."""
    with ExitStack() as stack:

        def start(**environment):
            api = stack.enter_context(run_api(**environment))
            client = stack.enter_context(
                httpx.Client(base_url=api.url, timeout=60, trust_env=False)
            )
            return api.process, replace(ranger, client=client)

        yield start


@pytest.fixture
def hold_row_lock(session):
    """Blocks the writers of a row, and yields a function that waits for the first of them."""

    @contextmanager
    def hold(model, row_id):
        with open_transaction() as locking_session:
            locking_session.get(model, row_id, with_for_update={"key_share": True})
            yield lambda: wait_until(
                lambda: session.scalar(COUNT_BLOCKED_CONNECTIONS), timeout_seconds=120
            )

    return hold


@pytest.fixture
def count_trees_and_awards(session):
    return lambda: tuple(
        session.scalar(select(func.count(model.id))) for model in (Tree, LedgerEntry)
    )

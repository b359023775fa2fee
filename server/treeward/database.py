"""The engine, the declarative base and the transaction boundary."""

import enum
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Any, ClassVar

from sqlalchemy import (
    DateTime,
    Engine,
    Enum,
    MetaData,
    Select,
    Text,
    cast,
    create_engine,
    func,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Session

from treeward.config import DatabaseSettings, load_settings

POOL_SIZE = 12
POOL_OVERFLOW = 4
CONNECT_TIMEOUT_SECONDS = 5
AFTER_COMMIT_KEY = "after_commit_callbacks"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


@cache
def get_engine() -> Engine:
    return create_engine(
        load_settings(DatabaseSettings).database_url,
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        # Bound values include coordinates and e-mail addresses, which must stay out of logs.
        hide_parameters=True,
        # JIT compilation and parallel workers take longer to start than our queries to run.
        connect_args={
            "options": "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        },
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit on exit and run the after-commit callbacks; on an exception, do neither."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()
        for callback in session.info.get(AFTER_COMMIT_KEY, []):
            callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defer a side effect until `open_transaction` commits. `callback` must not raise."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Serialise the transactions that use the same `name`, where no row exists to lock."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def aggregate_as_json(statement: Select[*tuple[Any, ...]]) -> Select[str]:
    """Return the rows as one JSON array, which is several times faster to read than many rows."""
    rows_json = cast(func.json_agg(statement.subquery().table_valued()), Text)
    return select(func.coalesce(rows_json, "[]"))

"""Keyset pagination on a timestamp and a UUID."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from treeward.schemas import ApiModel

PAGE_SIZE = 30
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

Item = TypeVar("Item")
Cursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,17}-[0-9a-f]{32}$")]


class ItemList(ApiModel, Generic[Item]):
    items: list[Item]


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[Item],
    time_column: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> tuple[Sequence[Item], str | None]:
    """Return the entities after `cursor`, newest first, and the cursor of the next page."""
    if cursor is not None:
        microseconds, last_id = cursor.split("-")
        last_key = (EPOCH + int(microseconds) * MICROSECOND, UUID(last_id))
        statement = statement.where(tuple_(time_column, id_column) < last_key)
    rows = session.execute(
        statement.add_columns(time_column, id_column)
        .order_by(time_column.desc(), id_column.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    entities = [row[0] for row in rows[:PAGE_SIZE]]
    if len(rows) <= PAGE_SIZE:
        return entities, None
    _, last_time, last_row_id = rows[PAGE_SIZE - 1]
    return entities, f"{(last_time - EPOCH) // MICROSECOND}-{last_row_id.hex}"

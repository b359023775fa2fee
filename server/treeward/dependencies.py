"""The per-request database session."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session

from treeward.database import open_transaction


async def get_session(request: Request) -> AsyncIterator[Session]:
    # A request keeps its connection while it waits for a thread. Without the semaphore, every
    # thread can block on the connection pool, and the requests that hold connections starve.
    async with (
        request.state.transaction_semaphore,
        contextmanager_in_threadpool(open_transaction()) as session,
    ):
        yield session


# The "function" scope commits before the response is sent, so a failed commit is an error.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]

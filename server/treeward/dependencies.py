"""Database access from requests and sockets."""

from collections.abc import AsyncIterator, Callable
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from treeward.database import open_transaction

Result = TypeVar("Result")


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


async def run_in_transaction(
    connection: HTTPConnection, operation: Callable[[Session], Result]
) -> Result:
    """For an async route that must hold no database connection while it waits on other work."""

    def run_operation() -> Result:
        with open_transaction() as session:
            return operation(session)

    async with connection.state.transaction_semaphore:
        return await run_in_threadpool(run_operation)

"""The API process: `uvicorn treeward.main:app`."""

import asyncio
import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from treeward.config import get_settings
from treeward.database import POOL_SIZE
from treeward.discovery import import_domain_modules
from treeward.error_handlers import JsonErrorMiddleware, register_error_handlers
from treeward.errors import ErrorResponse
from treeward.events.hub import EventHub
from treeward.recognition.service import load_recogniser

# Upload routes override this limit.
MAX_BODY_BYTES = 128 * 1024
GZIP_LEVEL = 5


def strip_query_string(record: logging.LogRecord) -> bool:
    """Query strings hold coordinates, which must stay out of Uvicorn's access log."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


@asynccontextmanager
async def manage_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    load_recogniser()
    # Otherwise each full garbage collection rescans every imported module and stalls all requests.
    gc.freeze()
    event_hub = EventHub()
    relay_task = asyncio.create_task(event_hub.relay_events())
    yield {"event_hub": event_hub, "transaction_semaphore": asyncio.Semaphore(POOL_SIZE)}
    relay_task.cancel()


logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
logging.getLogger("uvicorn.access").addFilter(strip_query_string)

app = FastAPI(
    title="Treeward API",
    version="0.1.0",
    lifespan=manage_lifespan,
    # The documentation page loads its scripts from a third party's host.
    docs=None,
    generate_unique_id_function=lambda route: route.name,
    responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
)
register_error_handlers(app)
# The middleware that is added last runs first.
app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
app.add_middleware(JsonErrorMiddleware)
app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
app.add_middleware(
    CORSMiddleware,
    allow_origins=get_settings().cors_origins,
    allow_methods=["*"],
    allow_headers=["*"],
)

import_domain_modules("models")
for module in import_domain_modules("router"):
    app.include_router(module.router)


@app.head("/health", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
@app.get("/health", status_code=HTTPStatus.NO_CONTENT, tags=["health"])
async def check_health() -> None:
    """The app's reachability probe."""

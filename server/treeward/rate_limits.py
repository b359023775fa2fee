"""Rate limits that all API processes share through Redis."""

import logging
from functools import cache

from fastapi import Request
from limits import parse
from limits.errors import StorageError
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from treeward.config import get_settings
from treeward.errors import RateLimitError
from treeward.jobs import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)


@cache
def get_rate_limiter() -> FixedWindowRateLimiter:
    settings = get_settings()
    storage = RedisStorage(
        settings.redis_url,
        key_prefix=f"{settings.redis_key_prefix}limits",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


def enforce_rate_limit(limit: str, scope: str, identifier: str) -> None:
    """Count one request against `limit`, such as "60/minute". Without Redis, it is allowed."""
    try:
        is_allowed = get_rate_limiter().hit(parse(limit), scope, identifier)
    except StorageError:
        logger.warning("Rate limit %s was not checked: Redis is unavailable", scope)
        return
    if not is_allowed:
        raise RateLimitError("RATE_LIMITED", f"The {scope} limit of {limit} was exceeded.")


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"

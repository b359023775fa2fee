"""Publishes events to every API process, after the transaction commits."""

import logging
from functools import cache, partial
from uuid import UUID

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.orm import Session

from treeward.config import get_settings
from treeward.database import run_after_commit
from treeward.events.schemas import Envelope, ServerEvent
from treeward.jobs import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)


def get_channel_name() -> str:
    return f"{get_settings().redis_key_prefix}events"


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )


def send_envelope(envelope: Envelope) -> None:
    try:
        get_redis().publish(get_channel_name(), envelope.model_dump_json())
    except RedisError:
        logger.warning("A live event was dropped: Redis is unavailable")


def publish_user_event(session: Session, user_id: UUID, event: ServerEvent) -> None:
    envelope = Envelope(event_json=event.model_dump_json(), user_id=user_id)
    run_after_commit(session, partial(send_envelope, envelope))


def publish_local_event(session: Session, lat: float, lng: float, event: ServerEvent) -> None:
    """Reaches the sockets whose bounding box contains the position."""
    envelope = Envelope(event_json=event.model_dump_json(), position=(lat, lng))
    run_after_commit(session, partial(send_envelope, envelope))


def publish_global_event(session: Session, event: ServerEvent) -> None:
    run_after_commit(session, partial(send_envelope, Envelope(event_json=event.model_dump_json())))

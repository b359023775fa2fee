"""Distributes the events from Redis to the sockets of this process."""

import asyncio
import logging
from dataclasses import dataclass, field
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from treeward.config import get_settings
from treeward.events.publisher import get_channel_name
from treeward.events.schemas import Envelope, MapChangedEvent
from treeward.map.bounds import Bounds

logger = logging.getLogger(__name__)

MAX_QUEUED_EVENTS = 256
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15
MAP_CHANGED_JSON = MapChangedEvent().model_dump_json()


@dataclass(eq=False)
class Subscriber:
    user_id: UUID | None = None
    bounds: Bounds | None = None
    outbox: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_EVENTS))

    def is_in_audience(self, envelope: Envelope) -> bool:
        if self.user_id is None:
            return False
        if envelope.position is not None:
            return self.bounds is not None and self.bounds.contains_position(*envelope.position)
        return envelope.user_id in (None, self.user_id)

    def enqueue_event(self, event_json: str) -> None:
        """A slow client's backlog is replaced by one `mapChanged`, which bounds its memory."""
        if self.outbox.full():
            while not self.outbox.empty():
                self.outbox.get_nowait()
            self.outbox.put_nowait(MAP_CHANGED_JSON)
        self.outbox.put_nowait(event_json)


class EventHub:
    def __init__(self) -> None:
        self.subscribers: set[Subscriber] = set()

    def dispatch_envelope(self, envelope: Envelope) -> None:
        for subscriber in self.subscribers:
            if subscriber.is_in_audience(envelope):
                subscriber.enqueue_event(envelope.event_json)

    async def relay_events(self) -> None:
        """Run until cancelled, reconnecting whenever Redis is lost."""
        while True:
            try:
                await self.relay_until_disconnected()
            except (RedisError, OSError):
                logger.warning("Live events are paused: Redis is unavailable")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_until_disconnected(self) -> None:
        redis = Redis.from_url(
            get_settings().redis_url,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
        async with redis, redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(get_channel_name())
            # Events that were published while this process was not subscribed are lost.
            self.dispatch_envelope(Envelope(event_json=MAP_CHANGED_JSON))
            while True:
                if message := await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    self.dispatch_envelope(Envelope.model_validate_json(message["data"]))

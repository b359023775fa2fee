"""The Celery application, and enqueueing from inside a transaction."""

import logging

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from treeward.config import get_settings
from treeward.database import run_after_commit

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5

celery_app = Celery("treeward")


@celery_app.add_defaults
def get_celery_settings() -> dict[str, object]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        # Publishing fails at once when Redis is down, so that it never stalls a request.
        "task_publish_retry": False,
        "broker_transport_options": {
            "max_retries": 0,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "global_keyprefix": settings.redis_key_prefix,
        },
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        "timezone": "UTC",
    }


def enqueue_after_commit(session: Session, task_name: str, *arguments: str) -> None:
    """Delivery is best effort: a periodic task must pick up the work if the message is lost."""

    def send_task() -> None:
        try:
            celery_app.send_task(task_name, arguments)
        except OperationalError:
            logger.warning("Task %s was not enqueued: Redis is unavailable", task_name)

    run_after_commit(session, send_task)

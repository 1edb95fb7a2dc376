"""Publishes Celery tasks without making the caller depend on Redis."""

import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu import Producer

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5

# These are not in the settings, because a worker blocks on its own connection for longer.
PUBLISHER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
    "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
    "max_retries": 0,
}


def publish_task(task: "Task[..., Any]", *args: Any) -> None:
    """Publish `task(*args)` after the current transaction commits, or at once outside of one.

    A broker failure is logged, not raised, and the task is lost. Store the pending work in the
    database, so that a scheduled task can pick it up. Each call can block for
    `PUBLISH_TIMEOUT_SECONDS`, so publish one task for a batch of rows.
    """
    transaction.on_commit(lambda: _send_to_broker(task, args))


def _send_to_broker(task: "Task[..., Any]", args: tuple[Any, ...]) -> None:
    try:
        connection = task.app.connection_for_write(transport_options=PUBLISHER_TRANSPORT_OPTIONS)
        with connection:
            task.apply_async(args, producer=Producer(connection))
    except Exception as error:
        logger.warning("Could not publish task %s: %r", task.name, error)

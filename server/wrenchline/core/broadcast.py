"""Tells an organisation's WebSocket consumers, in every API process, that its data changed."""

import asyncio
import logging
import time
from concurrent.futures import ThreadPoolExecutor
from threading import Lock
from uuid import UUID

import uvloop
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 2
MIN_SEND_INTERVAL_SECONDS = 0.5


def get_group_name(organisation_id: UUID) -> str:
    return f"organisation.{organisation_id}"


class ChangeBroadcaster:
    """Sends from a background thread, so that no write waits for Redis.

    The first change is sent at once. Those that follow within `MIN_SEND_INTERVAL_SECONDS` merge
    into one message for each organisation.
    """

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="broadcast")
        self._lock = Lock()
        self._pending_ids: set[UUID] = set()

    def publish_change(self, organisation_id: UUID) -> None:
        with self._lock:
            if not self._pending_ids:
                self._executor.submit(self._send_pending_changes)
            self._pending_ids.add(organisation_id)

    def _send_pending_changes(self) -> None:
        with self._lock:
            organisation_ids, self._pending_ids = self._pending_ids, set()
        try:
            # asyncio's own loop cannot resolve a host name once the interpreter is exiting,
            # which would lose the last change of a management command.
            uvloop.run(self._send_to_groups(organisation_ids))
        except TimeoutError:
            # Sockets stay open while Redis is unresponsive, so they still need the message.
            logger.warning("Broadcast timed out after %s s. Retrying.", SEND_TIMEOUT_SECONDS)
            for organisation_id in organisation_ids:
                self.publish_change(organisation_id)
        except Exception as error:
            # Sockets close while Redis is unreachable, and a phone pulls when it reconnects.
            logger.warning("Could not broadcast a change: %s", error)
        time.sleep(MIN_SEND_INTERVAL_SECONDS)

    async def _send_to_groups(self, organisation_ids: set[UUID]) -> None:
        layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for organisation_id in organisation_ids:
                # Channels dispatches this type to `LiveConsumer.forward_change`.
                await layer.group_send(get_group_name(organisation_id), {"type": "forward.change"})


broadcaster = ChangeBroadcaster()

"""The WebSocket that tells a phone when to pull.

The client's first message is `{"access": "<access token>"}`, which keeps the token out of URLs
and logs. The server answers `{"type": "ready"}`, then `{"type": "changed"}` after writes.
"""

import asyncio
import logging
import time
from contextlib import suppress
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework_simplejwt.tokens import Token

from wrenchline.accounts.tokens import SessionEndedError, decode_access_token, get_token_user
from wrenchline.core.broadcast import get_group_name

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
REDIS_TIMEOUT_SECONDS = 5
CLOSE_CODE_TRY_AGAIN_LATER = 1013
CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_ORGANISATION_REQUIRED = 4403


class LiveConsumer(AsyncJsonWebsocketConsumer):
    token: Token
    close_timer: asyncio.Task[None] | None = None
    is_closing = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        """Close the socket in an outage, so that the client polls and reconnects."""
        try:
            await super().__call__(scope, receive, send)
        except (RedisError, TimeoutError, OperationalError) as error:
            logger.warning("Closing a live socket: %r", error)
            await self.close_once(CLOSE_CODE_TRY_AGAIN_LATER)
        finally:
            self.cancel_close_timer()

    async def connect(self) -> None:
        await self.accept()
        self.start_close_timer(AUTHENTICATION_TIMEOUT_SECONDS)

    async def websocket_disconnect(self, message: Any) -> None:
        self.is_closing = True
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            await super().websocket_disconnect(message)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        """Authenticate with the first message, and ignore later ones."""
        if self.groups or self.is_closing:
            return
        try:
            self.token = decode_access_token(_parse_access_token(text_data))
            user = await database_sync_to_async(get_token_user)(self.token)
        except SessionEndedError:
            await self.close_once(CLOSE_CODE_UNAUTHORIZED)
            return
        if user.organisation_id is None:
            await self.close_once(CLOSE_CODE_ORGANISATION_REQUIRED)
            return
        self.start_close_timer(self.token["exp"] - time.time())
        group_name = get_group_name(user.organisation_id)
        # The base class leaves `groups` on disconnect.
        self.groups = [group_name]
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send_message("ready")

    async def forward_change(self, event: dict[str, str]) -> None:
        """Ending a user's sessions is a write too, so verifying the session here covers it."""
        try:
            await database_sync_to_async(get_token_user)(self.token)
        except SessionEndedError:
            await self.close_once(CLOSE_CODE_UNAUTHORIZED)
        else:
            await self.send_message("changed")

    async def send_message(self, message_type: str) -> None:
        if not self.is_closing:
            await self.send_json({"type": message_type})

    async def close_once(self, code: int) -> None:
        if not self.is_closing:
            self.is_closing = True
            await self.close(code)

    def start_close_timer(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close_once(CLOSE_CODE_UNAUTHORIZED)

        self.cancel_close_timer()
        self.close_timer = asyncio.create_task(close_after_delay())

    def cancel_close_timer(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()


def _parse_access_token(text_data: str | None) -> str:
    with suppress(orjson.JSONDecodeError):
        match orjson.loads(text_data or ""):
            case {"access": str(encoded_token)}:
                return encoded_token
    raise SessionEndedError

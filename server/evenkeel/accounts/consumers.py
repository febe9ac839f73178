"""The WebSocket that delivers a session's events."""

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path

from evenkeel.accounts.sessions import find_session
from evenkeel.core.events import get_group_name

TOKEN_TIMEOUT_SECONDS = 10
CLOSE_SESSION_ENDED = 4401
CLOSE_TOKEN_TIMEOUT = 4408

# Returns its database connection to the pool after each call.
find_session_async = database_sync_to_async(find_session)


class EventsConsumer(AsyncJsonWebsocketConsumer):
    """The token arrives in the first message, because proxies log URLs."""

    session_id: str | None = None
    group_name: str | None = None

    async def connect(self) -> None:
        self.token_timeout = asyncio.create_task(self.close_after_token_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.token_timeout.cancel()
        if self.group_name:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.session_id:
            return
        self.token_timeout.cancel()
        if await self.subscribe_session(parse_token(text_data)):
            await self.send_json({"type": "ready"})
        else:
            await self.close(CLOSE_SESSION_ENDED)

    async def subscribe_session(self, token: str) -> bool:
        session = await find_session_async(token=token)
        if session is None:
            return False
        self.session_id = str(session.id)
        self.group_name = get_group_name(session.user_id)
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        # A sign-out between the lookup and the subscription did not reach this socket.
        return await find_session_async(token=token) is not None

    async def close_after_token_timeout(self) -> None:
        await asyncio.sleep(TOKEN_TIMEOUT_SECONDS)
        await self.close(CLOSE_TOKEN_TIMEOUT)

    async def record_changed(self, message: dict[str, str]) -> None:
        await self.send_json({"resource": message["resource"], "id": message["id"]})

    async def session_ended(self, message: dict[str, str]) -> None:
        if message["session_id"] == self.session_id:
            await self.close(CLOSE_SESSION_ENDED)


def parse_token(message_text: str | None) -> str:
    """Return the token of `{"token": "..."}`, or "" for any other message."""
    try:
        return str(json.loads(message_text or "")["token"])
    except (ValueError, TypeError, KeyError, RecursionError):
        return ""


# The type stubs of `path` accept only HTTP views.
websocket_application = URLRouter([path("api/v1/events", EventsConsumer.as_asgi())])  # type: ignore[arg-type, list-item]

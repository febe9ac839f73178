from contextlib import asynccontextmanager

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from evenkeel.accounts.consumers import websocket_application
from testing.api import ApiClient

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@asynccontextmanager
async def open_socket(client=None):
    socket = WebsocketCommunicator(websocket_application, "/api/v1/events")
    await socket.connect(TIMEOUT_SECONDS)
    if client:
        await socket.send_json_to({"token": client.token})
        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
    yield socket
    await socket.disconnect()


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_partners_change_arrives_without_content(owner, owner_client, partner_client):
    async with open_socket(partner_client) as socket:
        await database_sync_to_async(owner_client.patch)("/me", {"displayName": "Al"})
        event = await socket.receive_json_from(TIMEOUT_SECONDS)
    assert event == {"resource": "me", "id": str(owner.id)}


async def test_stranger_receives_nothing(owner_client, stranger_client):
    async with open_socket(stranger_client) as socket:
        await database_sync_to_async(owner_client.patch)("/me", {"displayName": "Al"})
        assert await socket.receive_nothing()


@pytest.mark.parametrize(
    "message",
    ['{"token": "wrong"}', '{"token": "\\ud800"}', "[]", "hello", "[" * 100_000],
    ids=["wrong token", "lone surrogate", "array", "not JSON", "deep nesting"],
)
async def test_bad_first_message_closes_the_socket(message):
    async with open_socket() as socket:
        await socket.send_to(message)
        assert await receive_close_code(socket) == 4401


async def test_socket_without_a_token_times_out(monkeypatch):
    monkeypatch.setattr("evenkeel.accounts.consumers.TOKEN_TIMEOUT_SECONDS", 0.01)
    async with open_socket() as socket:
        assert await receive_close_code(socket) == 4408


async def test_logout_closes_only_that_sessions_socket(owner, owner_client):
    other_device = await database_sync_to_async(ApiClient)(owner)
    async with open_socket(owner_client) as socket, open_socket(other_device) as other_socket:
        await database_sync_to_async(owner_client.post)("/auth/logout")
        assert await receive_close_code(socket) == 4401
        assert await other_socket.receive_nothing()


async def test_logging_others_out_closes_only_their_sockets(owner, owner_client):
    other_device = await database_sync_to_async(ApiClient)(owner)
    async with open_socket(owner_client) as socket, open_socket(other_device) as other_socket:
        await database_sync_to_async(owner_client.post)("/auth/logout-others")
        assert await receive_close_code(other_socket) == 4401
        assert await socket.receive_nothing()

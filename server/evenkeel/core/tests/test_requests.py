import asyncio
from base64 import b64encode
from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from channels.layers import InMemoryChannelLayer

from testing.api import get_error


def test_health_needs_no_session(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_unknown_route_has_the_error_shape(anonymous_client):
    assert get_error(anonymous_client.get("/nothing")) == (404, "not_found")


def test_accept_header_is_ignored(owner_client):
    assert owner_client.get("/me", headers={"Accept": "image/*"}).status_code == 200


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param("{", "parse_error", id="malformed"),
        pytest.param("[]", "invalid", id="not an object"),
        pytest.param("[" * 5000 + "]" * 5000, "parse_error", id="deeply nested"),
        pytest.param(" " * 70_000, "body_too_large", id="oversized"),
        pytest.param(" " * 3_000_000, "body_too_large", id="over Django's own limit"),
        pytest.param('{"city": "\\ud800"}', "surrogate_characters_not_allowed", id="surrogate"),
        pytest.param('{"budget": "\\ud800"}', "invalid_choice", id="surrogate quoted in the error"),
    ],
)
def test_bad_body_is_refused(owner_client, body, expected_code):
    response = owner_client.patch("/me", body, content_type="application/json")
    assert get_error(response) == (400, expected_code)


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"text": "a" * 3_000_000}, id="long field"),
        pytest.param({"text": ["a"] * 1001}, id="many fields"),
        pytest.param({"photo": [BytesIO() for _ in range(101)]}, id="many files"),
    ],
)
def test_oversized_form_is_refused(owner_client, fields):
    assert get_error(owner_client.post("/moments", fields, "multipart")) == (400, "body_too_large")


@pytest.mark.parametrize(
    ("path", "cursor"),
    [
        pytest.param("/feelings", b"p=soon", id="not a time"),
        pytest.param("/feelings", b"o=5&r=1", id="reversed"),
        pytest.param("/stories", b"p=%00", id="NUL"),
    ],
)
def test_bad_cursor_is_refused(owner_client, path, cursor):
    response = owner_client.get(path, {"cursor": b64encode(cursor).decode()})
    assert get_error(response) == (404, "not_found")


async def wait_forever(*args):
    await asyncio.Event().wait()


@pytest.mark.parametrize("group_send", [AsyncMock(side_effect=ConnectionError), wait_forever])
def test_write_succeeds_when_publishing_fails(owner_client, monkeypatch, caplog, group_send):
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", group_send)
    assert owner_client.patch("/me", {"city": "Oslo"}).status_code == 200
    assert "Publishing record.changed failed" in caplog.text

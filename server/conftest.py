"""Fixtures for every app: `owner` and `partner` are a couple, `stranger` is in another one."""

from collections import defaultdict
from unittest.mock import patch
from uuid import UUID

import pytest
from channels.layers import InMemoryChannelLayer
from django.db import connection

from evenkeel.core.rate_limits import get_limiter
from evenkeel.push.gateway import get_push_gateway
from testing.api import ApiClient
from testing.factories import make_user, pair_users


@pytest.fixture(scope="session", autouse=True)
def _empty_tables_by_deleting():
    """Django truncates every table after a transactional test, which takes about a second."""

    def build_delete_statements(style, table_names, **options):
        return [f'DELETE FROM "{table_name}"' for table_name in table_names]

    with patch.object(connection.ops, "sql_flush", build_delete_statements):
        yield


@pytest.fixture(autouse=True)
def _reset_in_memory_services():
    get_limiter.cache_clear()
    get_push_gateway.cache_clear()


@pytest.fixture
def couple(db):
    return pair_users(make_user("Alex"), make_user("Sam"))


@pytest.fixture
def owner(couple):
    return couple.inviter


@pytest.fixture
def partner(couple):
    return couple.invitee


@pytest.fixture
def stranger(db):
    return pair_users(make_user("Kim"), make_user("Lee")).inviter


@pytest.fixture
def solo(db):
    return make_user("Robin")


@pytest.fixture
def owner_client(owner):
    return ApiClient(owner)


@pytest.fixture
def partner_client(partner):
    return ApiClient(partner)


@pytest.fixture
def stranger_client(stranger):
    return ApiClient(stranger)


@pytest.fixture
def solo_client(solo):
    return ApiClient(solo)


@pytest.fixture
def anonymous_client(db):
    return ApiClient()


@pytest.fixture
def events(monkeypatch):
    """Maps a user's id to the `(resource, id)` pairs that were published to them."""
    events_by_user_id = defaultdict(list)

    async def record_event(layer, group, message):
        if message["type"] == "record.changed":
            user_id = UUID(group.removeprefix("user."))
            events_by_user_id[user_id].append((message["resource"], message["id"]))

    monkeypatch.setattr(InMemoryChannelLayer, "group_send", record_event)
    return events_by_user_id


@pytest.fixture
def pushes(owner_client, partner_client):
    """Gives both partners a push token, and holds each `PushNotification` that is sent."""
    owner_client.put("/me/push-token", {"token": "owner-token", "platform": "ios"})
    partner_client.put("/me/push-token", {"token": "partner-token", "platform": "android"})
    return get_push_gateway().notifications

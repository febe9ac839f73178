"""Requests that the app's offline queue repeats, reorders or sends late."""

from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from testing.api import ApiClient, get_error
from testing.concurrency import run_concurrently
from testing.entries import build_entry_body, list_entries, log_entry


def test_repeated_create_returns_the_first_entry(owner_client):
    entry = log_entry(owner_client, minutes=10)
    assert log_entry(owner_client, id=entry["id"], minutes=99) == entry


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_store_one_entry(owner, owner_client):
    body = build_entry_body(owner)
    requests = [partial(ApiClient(owner).post, "/entries", body) for _ in range(4)]
    assert {response.status_code for response in run_concurrently(*requests)} == {201}
    assert len(list_entries(owner_client)) == 1


def test_another_users_id_is_a_conflict(owner_client, partner, partner_client):
    body = build_entry_body(partner, id=log_entry(owner_client)["id"])
    assert get_error(partner_client.post("/entries", body)) == (409, "id_conflict")


def test_repeated_delete_succeeds(owner_client):
    path = f"/entries/{log_entry(owner_client)['id']}"
    assert [owner_client.delete(path).status_code for _ in range(2)] == [204, 204]
    assert list_entries(owner_client) == []


def test_create_that_arrives_after_its_delete_is_refused(owner, owner_client):
    body = build_entry_body(owner)
    owner_client.delete(f"/entries/{body['id']}")
    assert get_error(owner_client.post("/entries", body)) == (410, "record_deleted")


def test_another_users_delete_does_not_block_a_create(owner, owner_client, stranger_client):
    body = build_entry_body(owner)
    stranger_client.delete(f"/entries/{body['id']}")
    assert owner_client.post("/entries", body).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_undo_during_the_create_leaves_no_entry(owner, owner_client):
    for _ in range(10):
        body = build_entry_body(owner)
        run_concurrently(
            partial(ApiClient(owner).post, "/entries", body),
            partial(ApiClient(owner).delete, f"/entries/{body['id']}"),
        )
    assert list_entries(owner_client) == []


def test_late_edit_changes_only_fields_without_a_later_edit(owner_client):
    path = f"/entries/{log_entry(owner_client)['id']}"
    earlier = timezone.now() - timedelta(minutes=5)
    owner_client.patch(path, {"minutes": 30})
    entry = owner_client.patch(path, {"minutes": 20, "title": "Dishes", "editedAt": earlier}).json()
    assert (entry["minutes"], entry["title"]) == (30, "Dishes")


def test_fast_device_clock_does_not_block_later_edits(owner_client):
    path = f"/entries/{log_entry(owner_client)['id']}"
    owner_client.patch(path, {"minutes": 20, "editedAt": timezone.now() + timedelta(days=1)})
    assert owner_client.patch(path, {"minutes": 30}).json()["minutes"] == 30

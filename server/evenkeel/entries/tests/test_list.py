from base64 import b64encode

import pytest

from evenkeel.entries.views import WeekPagination
from testing.api import get_invalid_fields
from testing.entries import list_entries, log_entry


def test_week_lists_both_partners_newest_first(owner_client, partner_client):
    first, second = log_entry(owner_client), log_entry(partner_client)
    log_entry(owner_client, doneAt="2026-01-05T12:00:00Z")
    assert list_entries(owner_client) == [second, first]


def test_other_users_see_nothing(owner_client, stranger_client, solo_client):
    log_entry(owner_client)
    assert list_entries(stranger_client) == list_entries(solo_client) == []


def test_hidden_title_and_its_icon_are_withheld_from_the_partner(owner_client, partner_client):
    entry = log_entry(owner_client, title="Baked a cake", area="chores", isTitleHidden=True)
    assert entry["title"] == "Baked a cake"
    assert list_entries(partner_client) == [{**entry, "title": None, "icon": "home"}]


def test_single_entry_equals_its_list_item(owner_client, partner_client):
    entry = log_entry(owner_client, isTitleHidden=True)
    assert [partner_client.get(f"/entries/{entry['id']}").json()] == list_entries(partner_client)


def test_cursor_leads_to_the_last_page(owner_client, monkeypatch):
    monkeypatch.setattr(WeekPagination, "page_size", 2)
    entries = [log_entry(owner_client) for _ in range(3)]
    cursor = owner_client.get("/entries").json()["next"]
    last_page = owner_client.get("/entries", {"cursor": cursor}).json()
    assert last_page == {"results": [entries[0]], "next": None}


def test_invalid_cursor_is_refused(owner_client):
    assert owner_client.get("/entries", {"cursor": b64encode(b"p=x").decode()}).status_code == 404


@pytest.mark.parametrize("week_key", ["2025-W53", "2026-W00", "2026-03", "9999-W52"])
def test_invalid_week_key_is_refused(owner_client, week_key):
    assert get_invalid_fields(owner_client.get("/entries", {"weekKey": week_key})) == {"weekKey"}


def test_query_count(owner_client, partner_client, django_assert_num_queries):
    for client in [owner_client, partner_client] * 3:
        log_entry(client)
    with django_assert_num_queries(2):
        list_entries(owner_client)

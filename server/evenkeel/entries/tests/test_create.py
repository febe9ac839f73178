from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from testing.api import get_error, get_invalid_fields
from testing.entries import build_entry_body, list_entries, log_entry


def test_omitted_fields_are_filled(owner_client):
    entry = log_entry(owner_client, title="Emptied the dishwasher")
    expected = {"area": "chores", "tag": "rhythm", "minutes": 10, "icon": "dishes"}
    assert {name: entry[name] for name in expected} == expected


def test_stated_minutes_are_kept(owner_client):
    assert log_entry(owner_client, minutes=240)["minutes"] == 240


@pytest.mark.parametrize(("tag", "expected"), [("rhythm", "auto"), ("care", "user")])
def test_tag_source_tells_whether_the_suggestion_was_changed(owner_client, tag, expected):
    assert log_entry(owner_client, tag=tag)["tagSource"] == expected


def test_icon_follows_a_changed_area(owner_client):
    assert log_entry(owner_client, area="admin")["icon"] == "paperwork"


def test_title_limit_counts_code_points(owner_client):
    assert log_entry(owner_client, title="🧺" * 120)["title"] == "🧺" * 120


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("minutes", 0),
        ("minutes", 601),
        ("title", "  "),
        ("title", "x" * 121),
        ("title", "a\x00b"),
        ("area", "garden"),
        ("source", "request"),
        ("doneAt", "0001-01-01T00:00:00Z"),
        ("doneAt", "yesterday"),
    ],
)
def test_invalid_field_is_named(owner, owner_client, name, value):
    response = owner_client.post("/entries", build_entry_body(owner, **{name: value}))
    assert get_invalid_fields(response) == {name}


def test_future_time_is_clamped_to_the_present(owner_client):
    entry = log_entry(owner_client, doneAt=timezone.now() + timedelta(days=9))
    assert datetime.fromisoformat(entry["doneAt"]) <= timezone.now()


@pytest.mark.parametrize(
    ("done_at", "week_key", "local_date"),
    [
        ("2026-01-11T17:00:00Z", "2026-W02", "2026-01-11"),
        ("2026-01-12T04:59:59Z", "2026-W02", "2026-01-11"),
        ("2026-01-12T05:00:00Z", "2026-W03", "2026-01-12"),
        ("2025-12-29T12:00:00Z", "2026-W01", "2025-12-29"),
    ],
)
def test_week_follows_the_couples_zone(owner_client, partner_client, done_at, week_key, local_date):
    owner_client.patch("/me", {"timezone": "Europe/Berlin"})
    log_entry(owner_client, doneAt=done_at)
    [entry] = list_entries(partner_client, weekKey=week_key)
    assert entry["localDate"] == local_date


def test_another_couples_id_is_refused(owner, owner_client, stranger):
    body = build_entry_body(owner, coupleId=stranger.active_couple.id)
    assert get_error(owner_client.post("/entries", body)) == (409, "couple_ended")


def test_both_partners_get_the_event(owner, partner, owner_client, events):
    expected = [("entries", log_entry(owner_client)["id"])]
    assert events == {owner.id: expected, partner.id: expected}


def test_query_count_of_a_complete_entry(owner_client, django_assert_num_queries):
    fields = {"minutes": 10, "area": "chores", "tag": "rhythm", "icon": "dishes"}
    body = build_entry_body(owner_client.user, tagSource="auto", **fields)
    # Session, id lock, repeat check and insert, and the two savepoint statements.
    with django_assert_num_queries(6):
        owner_client.post("/entries", body)

import pytest
from django.db import connection

from evenkeel.couples.services import end_couple
from evenkeel.feelings.tests.helpers import (
    build_feeling_body,
    express_feeling,
    list_feelings,
    send_reply,
)
from testing.api import get_error, get_invalid_fields
from testing.factories import pair_users
from testing.unread_items import list_unread_kinds


def test_partner_reads_a_shared_feeling(owner_client, partner_client):
    feeling = express_feeling(owner_client, need="hug", note="  Long day. ")
    assert (feeling["need"], feeling["note"]) == ("hug", "Long day.")
    assert partner_client.get(f"/feelings/{feeling['id']}").json() == feeling


def test_need_and_note_are_optional(owner_client):
    feeling = express_feeling(owner_client, note=" ")
    assert (feeling["need"], feeling["note"], feeling["reply"]) == (None, None, None)


def test_repeated_create_notifies_once(owner, owner_client, partner_client, pushes):
    body = build_feeling_body(owner)
    for _ in range(2):
        assert owner_client.post("/feelings", body).status_code == 201
    assert (list_unread_kinds(partner_client), len(pushes)) == (["feeling"], 1)


def test_push_omits_the_emotion_and_the_note(owner_client, pushes):
    express_feeling(owner_client, note="Long day")
    assert [(push.title, push.body) for push in pushes] == [("Alex", "Shared a feeling with you.")]


def test_timeline_is_ordered_by_capture_time(owner_client, partner_client):
    recent = express_feeling(partner_client)
    uploaded_late = express_feeling(owner_client, createdAt="2026-01-05T12:00:00Z")
    assert list_feelings(owner_client) == [recent, uploaded_late]


def test_opening_a_feeling_tells_the_sender_nothing(owner, owner_client, partner_client, events):
    feeling = express_feeling(owner_client)
    events.clear()
    partner_client.get(f"/feelings/{feeling['id']}")
    partner_client.post("/unread-items/mark-seen", {"itemIds": [feeling["id"]]})
    assert (list_feelings(owner_client), events[owner.id]) == ([feeling], [])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("emotion", "bored"),
        ("intensity", 0),
        ("intensity", 6),
        ("need", "coffee"),
        ("note", "a" * 501),
    ],
)
def test_invalid_field_is_refused(owner, owner_client, field, value):
    response = owner_client.post("/feelings", build_feeling_body(owner, **{field: value}))
    assert get_invalid_fields(response) == {field}


def test_note_and_reply_are_encrypted_at_rest(owner_client, partner_client):
    send_reply(partner_client, express_feeling(owner_client, note="Long day"), "Long hug")
    with connection.cursor() as cursor:
        cursor.execute("SELECT note || text FROM feelings_feeling, feelings_feelingreply")
        assert "Long " not in cursor.fetchone()[0]


def test_queued_feeling_does_not_reach_a_new_partner(couple, owner, owner_client, solo):
    body = build_feeling_body(owner)
    end_couple(leaver=owner, couple_id=couple.id)
    pair_users(owner, solo)
    assert get_error(owner_client.post("/feelings", body)) == (409, "couple_ended")


def test_unpairing_withdraws_feelings(couple, owner, owner_client, partner_client):
    express_feeling(owner_client)
    end_couple(leaver=owner, couple_id=couple.id)
    assert list_feelings(partner_client) == []


def test_other_users_see_nothing(owner_client, stranger_client, solo_client):
    express_feeling(owner_client)
    assert list_feelings(stranger_client) == list_feelings(solo_client) == []


def test_query_count(owner_client, partner_client, django_assert_num_queries):
    for _ in range(3):
        express_feeling(partner_client)
        send_reply(partner_client, express_feeling(owner_client))
    with django_assert_num_queries(2):
        list_feelings(owner_client)

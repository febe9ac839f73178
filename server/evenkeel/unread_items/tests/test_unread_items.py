from uuid import uuid4

import pytest
from django.utils import timezone

from evenkeel.couples.services import end_couple
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.models import UnreadItem
from evenkeel.unread_items.selectors import RECENT_PERIOD
from evenkeel.unread_items.services import notify_partner, remove_unread_items

ITEM_ID = uuid4()


@pytest.fixture
def send_item(owner, django_capture_on_commit_callbacks):
    def send(kind, item_id=ITEM_ID):
        with django_capture_on_commit_callbacks(execute=True):
            notify_partner(sender=owner, kind=kind, item_id=item_id)

    return send


def list_kinds(client):
    return [item["kind"] for item in client.get("/unread-items").json()["results"]]


def test_items_are_listed_by_importance(send_item, partner_client):
    for kind in (UnreadKind.THANK_YOU, UnreadKind.FEELING, UnreadKind.MOMENT):
        send_item(kind, uuid4())
    assert list_kinds(partner_client) == ["feeling", "thank_you", "moment"]


def test_recent_item_precedes_an_old_more_important_one(send_item, partner_client):
    send_item(UnreadKind.FEELING)
    UnreadItem.objects.update(created_at=timezone.now() - RECENT_PERIOD)
    send_item(UnreadKind.STORY, uuid4())
    assert list_kinds(partner_client) == ["story", "feeling"]


def test_sender_has_no_unread_item(send_item, owner_client):
    send_item(UnreadKind.FEELING)
    assert list_kinds(owner_client) == []


def test_repeated_notification_keeps_one_item(send_item, partner_client):
    send_item(UnreadKind.PACT_UPDATE)
    send_item(UnreadKind.PACT_UPDATE)
    assert list_kinds(partner_client) == ["pact_update"]


def test_event_reaches_only_the_recipient(send_item, partner, events):
    send_item(UnreadKind.FEELING)
    assert events == {partner.id: [("unread-items", str(ITEM_ID))]}


def test_push_names_the_sender_and_the_kind(send_item, partner, pushes):
    send_item(UnreadKind.THANK_YOU)
    [push] = pushes
    assert (push.user_id, push.title, push.body) == (partner.id, "Alex", "Sent you a thank-you.")
    assert push.data == {"kind": "thank_you", "itemId": str(ITEM_ID)}


def test_gratitude_sends_no_push(send_item, pushes):
    send_item(UnreadKind.GRATITUDE)
    assert not pushes


def test_recipient_marks_an_item_seen(send_item, partner_client):
    send_item(UnreadKind.FEELING)
    partner_client.post("/unread-items/mark-seen", {"itemIds": [ITEM_ID]})
    assert list_kinds(partner_client) == []


def test_sender_cannot_mark_an_item_seen(send_item, owner_client, partner_client):
    send_item(UnreadKind.FEELING)
    owner_client.post("/unread-items/mark-seen", {"itemIds": [ITEM_ID]})
    assert list_kinds(partner_client) == ["feeling"]


def test_removal_by_kind_keeps_other_kinds(send_item, partner_client):
    send_item(UnreadKind.PACT_PROPOSAL)
    send_item(UnreadKind.PACT_SKIP)
    remove_unread_items(item_id=ITEM_ID, kinds=[UnreadKind.PACT_PROPOSAL])
    assert list_kinds(partner_client) == ["pact_skip"]


def test_items_end_with_the_couple(send_item, couple, owner, partner_client):
    send_item(UnreadKind.FEELING)
    end_couple(leaver=owner, couple_id=couple.id)
    assert list_kinds(partner_client) == []

import pytest

from evenkeel.feelings.models import FeelingReply
from evenkeel.feelings.services import reply_to_feeling
from evenkeel.feelings.tests.helpers import express_feeling, list_feelings, send_reply
from testing.api import get_invalid_fields
from testing.concurrency import run_concurrently, run_overlapping
from testing.unread_items import list_unread_kinds


@pytest.fixture
def feeling(owner_client):
    return express_feeling(owner_client)


def test_sender_reads_the_reply(feeling, owner_client, partner_client):
    replied_feeling = send_reply(partner_client, feeling, "Hug on its way").json()
    assert replied_feeling["reply"]["text"] == "Hug on its way"
    assert list_feelings(owner_client) == [replied_feeling]


def test_repeated_reply_notifies_once(feeling, owner_client, partner_client, pushes):
    for _ in range(2):
        send_reply(partner_client, feeling)
    assert (list_unread_kinds(owner_client), len(pushes)) == (["feeling_reply"], 1)


def test_new_reply_replaces_the_earlier_one(feeling, owner_client, partner_client):
    send_reply(partner_client, feeling)
    send_reply(partner_client, feeling, "Home by six")
    assert list_feelings(owner_client)[0]["reply"]["text"] == "Home by six"


@pytest.mark.django_db(transaction=True)
def test_concurrent_replies_store_one(feeling, partner):
    def send_same_reply():
        reply_to_feeling(user=partner, feeling_id=feeling["id"], text="I hear you")

    run_concurrently(*[send_same_reply] * 3)
    assert FeelingReply.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_feeling_can_be_deleted_during_a_reply(feeling, owner_client, partner):
    response = run_overlapping(
        lambda: reply_to_feeling(user=partner, feeling_id=feeling["id"], text="I hear you"),
        lambda: owner_client.delete(f"/feelings/{feeling['id']}"),
    )
    assert (response.status_code, FeelingReply.objects.count()) == (204, 0)


def test_only_the_partner_can_reply(feeling, owner_client, stranger_client, solo_client):
    clients = [owner_client, stranger_client, solo_client]
    assert {send_reply(client, feeling).status_code for client in clients} == {404}


def test_private_feeling_takes_no_reply(owner_client, partner_client):
    private_feeling = express_feeling(owner_client, isPrivate=True)
    assert send_reply(partner_client, private_feeling).status_code == 404


@pytest.mark.parametrize("text", ["  ", "a" * 501])
def test_invalid_text_is_refused(feeling, partner_client, text):
    assert get_invalid_fields(send_reply(partner_client, feeling, text)) == {"text"}

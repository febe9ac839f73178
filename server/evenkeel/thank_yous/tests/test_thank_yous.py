from uuid import UUID, uuid4

import pytest

from evenkeel.couples.services import end_couple
from evenkeel.entries.services import delete_entry
from evenkeel.thank_yous.models import ThankYou
from evenkeel.thank_yous.services import create_thank_you
from evenkeel.unread_items.models import UnreadItem
from testing.api import get_error, get_invalid_fields
from testing.concurrency import run_concurrently, run_overlapping
from testing.entries import log_entry


def send_thank_you(client, **fields):
    body = {"id": str(uuid4()), "coupleId": str(client.user.current_couple_id), **fields}
    return client.post("/thank-yous", body)


def list_thank_yous(client):
    return client.get("/thank-yous").json()["results"]


def list_thanked_entries(client, week_key):
    return client.get("/thanked-entries", {"weekKey": week_key}).json()["results"]


@pytest.fixture
def entry(partner_client):
    """The partner's entry in the week 2026-W02."""
    return log_entry(partner_client, title="Ordered a gift", doneAt="2026-01-06T12:00:00Z")


def test_partner_reads_a_note(owner_client, partner_client):
    thank_you = send_thank_you(owner_client, text=" For the coffee ").json()
    assert thank_you["text"] == "For the coffee"
    assert partner_client.get(f"/thank-yous/{thank_you['id']}").json() == thank_you


def test_repeated_create_notifies_once(owner_client, partner, pushes):
    thank_you = send_thank_you(owner_client, text="Thanks").json()
    assert send_thank_you(owner_client, id=thank_you["id"], text="Thanks").json() == thank_you
    assert (UnreadItem.objects.get().recipient, len(pushes)) == (partner, 1)


@pytest.mark.parametrize("text", [" ", "a" * 141])
def test_invalid_text_is_refused(owner_client, text):
    assert get_invalid_fields(send_thank_you(owner_client, text=text)) == {"text"}


def test_thanked_entry_is_listed_in_the_entrys_week(owner_client, entry):
    thank_you = send_thank_you(owner_client, entryId=entry["id"]).json()
    expected = [{"id": thank_you["id"], "entryId": entry["id"]}]
    assert list_thanked_entries(owner_client, "2026-W02") == expected
    assert list_thanked_entries(owner_client, "2026-W03") == []


@pytest.mark.django_db(transaction=True)
def test_entry_is_thanked_once(couple, owner, entry):
    def thank_for_entry():
        create_thank_you(user=owner, id=uuid4(), couple_id=couple.id, entry_id=entry["id"])

    run_concurrently(*[thank_for_entry] * 3)
    assert ThankYou.objects.count() == 1


def test_note_for_a_thanked_entry_is_still_delivered(owner_client, entry):
    send_thank_you(owner_client, entryId=entry["id"])
    second = send_thank_you(owner_client, entryId=entry["id"], text="Really").json()
    assert (second["text"], second["entry"]) == ("Really", None)


def test_entry_can_be_thanked_again_after_undo(owner_client, entry):
    first = send_thank_you(owner_client, entryId=entry["id"]).json()
    owner_client.delete(f"/thank-yous/{first['id']}")
    second = send_thank_you(owner_client, entryId=entry["id"]).json()
    assert list_thank_yous(owner_client) == [second]


def test_title_hidden_later_is_withheld_from_the_sender(owner_client, partner_client, entry):
    send_thank_you(owner_client, entryId=entry["id"])
    partner_client.patch(f"/entries/{entry['id']}", {"isTitleHidden": True})
    assert list_thank_yous(owner_client)[0]["entry"]["title"] is None
    assert list_thank_yous(partner_client)[0]["entry"]["title"] == "Ordered a gift"


def test_deleting_the_entry_keeps_the_thank_you(owner_client, partner_client, entry):
    thank_you = send_thank_you(owner_client, entryId=entry["id"]).json()
    partner_client.delete(f"/entries/{entry['id']}")
    assert list_thank_yous(partner_client) == [{**thank_you, "entry": None, "entryId": None}]


def test_queued_thank_you_for_a_deleted_entry_is_stored(owner_client, partner_client, entry):
    partner_client.delete(f"/entries/{entry['id']}")
    assert send_thank_you(owner_client, entryId=entry["id"]).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_entry_can_be_deleted_while_it_is_thanked(couple, owner, partner, entry):
    entry_id = UUID(entry["id"])
    run_overlapping(
        lambda: create_thank_you(user=owner, id=uuid4(), couple_id=couple.id, entry_id=entry_id),
        lambda: delete_entry(user=partner, entry_id=entry_id),
    )
    assert ThankYou.objects.get().entry is None


def test_only_the_partners_entry_can_be_thanked(partner_client, stranger_client, entry):
    clients = [partner_client, stranger_client]
    assert {send_thank_you(client, entryId=entry["id"]).status_code for client in clients} == {404}


def test_deleted_thank_you_leaves_no_unread_item(owner_client):
    thank_you = send_thank_you(owner_client, text="Thanks").json()
    owner_client.delete(f"/thank-yous/{thank_you['id']}")
    assert not UnreadItem.objects.exists()


def test_recipient_cannot_delete_a_thank_you(owner_client, partner_client):
    thank_you = send_thank_you(owner_client, text="Thanks").json()
    assert partner_client.delete(f"/thank-yous/{thank_you['id']}").status_code == 404


def test_other_users_see_nothing(owner_client, stranger_client, solo_client, entry):
    send_thank_you(owner_client, entryId=entry["id"])
    for client in [stranger_client, solo_client]:
        assert list_thank_yous(client) == list_thanked_entries(client, "2026-W02") == []


def test_thank_you_for_an_ended_couple_is_refused(couple, partner, owner_client):
    end_couple(leaver=partner, couple_id=couple.id)
    assert get_error(send_thank_you(owner_client, text="Thanks")) == (409, "couple_ended")


@pytest.mark.parametrize("path", ["/thank-yous", "/thanked-entries"])
def test_query_count(owner_client, partner_client, django_assert_num_queries, path):
    for _ in range(3):
        send_thank_you(owner_client, entryId=log_entry(partner_client)["id"])
    with django_assert_num_queries(2):
        owner_client.get(path)

from functools import partial
from uuid import uuid4

import pytest

from evenkeel.couples.services import end_couple
from testing.api import ApiClient, get_error, get_invalid_fields
from testing.concurrency import run_concurrently
from testing.unread_items import list_unread_ids

SUNDAY_NOON = "2026-01-11T17:00:00Z"
LAST_SECOND_OF_SUNDAY = "2026-01-12T04:59:59Z"
FIRST_SECOND_OF_MONDAY = "2026-01-12T05:00:00Z"


def post_note(client, **fields):
    defaults = {"id": uuid4(), "coupleId": client.user.current_couple_id, "text": "Warm socks"}
    return client.post("/gratitude", defaults | {"createdAt": SUNDAY_NOON} | fields)


def patch_note(client, note, **fields):
    return client.patch(f"/gratitude/{note['id']}", {"editedAt": LAST_SECOND_OF_SUNDAY} | fields)


def list_texts(client):
    return [note["text"] for note in client.get("/gratitude").json()["results"]]


@pytest.fixture
def note(owner_client):
    return post_note(owner_client).json()


class TestCreate:
    @pytest.mark.parametrize(
        ("created_at", "expected_date"),
        [(LAST_SECOND_OF_SUNDAY, "2026-01-11"), (FIRST_SECOND_OF_MONDAY, "2026-01-12")],
    )
    def test_date_is_the_couple_local_day_of_capture(self, owner_client, created_at, expected_date):
        assert post_note(owner_client, createdAt=created_at).json()["date"] == expected_date

    def test_each_partner_has_a_note_on_the_same_day(self, note, partner_client):
        post_note(partner_client, text="Soup")

        assert sorted(list_texts(partner_client)) == ["Soup", "Warm socks"]

    def test_repeat_returns_the_stored_note(self, note, owner_client):
        assert post_note(owner_client, id=note["id"]).json() == note

    def test_limit_counts_code_points(self, owner_client):
        assert post_note(owner_client, text="🌻" * 280).status_code == 201

    @pytest.mark.parametrize("text", ["  ", "x" * 281], ids=["blank", "too long"])
    def test_invalid_text_is_a_field_error(self, owner_client, text):
        assert get_invalid_fields(post_note(owner_client, text=text)) == {"text"}

    def test_ended_couple_is_refused(self, owner_client, partner, couple):
        end_couple(leaver=partner, couple_id=couple.id)

        assert get_error(post_note(owner_client, coupleId=couple.id)) == (409, "couple_ended")

    def test_partner_gets_an_event(self, events, note, partner):
        assert ("gratitude", note["id"]) in events[partner.id]

    def test_partner_gets_an_unread_item(self, note, partner_client):
        assert list_unread_ids(partner_client) == [note["id"]]


class TestList:
    def test_another_couple_reads_nothing(self, note, stranger_client):
        assert list_texts(stranger_client) == []

    def test_day_split_across_pages_keeps_both_notes(self, owner_client, partner_client):
        post_note(owner_client, createdAt="2026-01-16T17:00:00Z")
        for day in range(1, 16):
            for client in (owner_client, partner_client):
                post_note(client, createdAt=f"2026-01-{day:02}T17:00:00Z")

        first_page = owner_client.get("/gratitude").json()
        second_page = owner_client.get("/gratitude", {"cursor": first_page["next"]}).json()

        oldest_notes = [first_page["results"][-1], *second_page["results"]]
        assert [note["date"] for note in oldest_notes] == ["2026-01-01", "2026-01-01"]
        assert oldest_notes[0]["userId"] != oldest_notes[1]["userId"]


class TestEdit:
    def test_edit_captured_on_the_same_day_is_accepted_later(self, note, owner_client):
        patch_note(owner_client, note, text="Soup", previousText="Warm socks")

        assert list_texts(owner_client) == ["Soup"]

    def test_edit_captured_on_the_next_day_is_refused(self, note, owner_client):
        response = patch_note(owner_client, note, text="Soup", editedAt=FIRST_SECOND_OF_MONDAY)

        assert get_error(response) == (409, "gratitude_locked")

    def test_retried_edit_is_no_conflict(self, note, owner_client):
        patch_note(owner_client, note, text="Soup", previousText="Warm socks")

        response = patch_note(owner_client, note, text="Soup", previousText="Warm socks")

        assert response.status_code == 200

    def test_partner_cannot_edit(self, note, partner_client):
        assert patch_note(partner_client, note, text="Soup").status_code == 404


class TestDelete:
    def test_day_accepts_a_new_note(self, note, owner_client):
        owner_client.delete(f"/gratitude/{note['id']}")

        assert post_note(owner_client, text="Soup").status_code == 201

    def test_unread_item_is_withdrawn(self, note, owner_client, partner_client):
        owner_client.delete(f"/gratitude/{note['id']}")

        assert list_unread_ids(partner_client) == []

    def test_partner_cannot_delete(self, note, partner_client):
        assert partner_client.delete(f"/gratitude/{note['id']}").status_code == 404


class TestTwoDevices:
    def test_different_text_is_a_conflict(self, note, owner_client):
        assert get_error(post_note(owner_client, text="Soup")) == (409, "gratitude_conflict")

    def test_same_text_is_stored_once(self, note, owner_client):
        response = post_note(owner_client)

        assert (response.status_code, list_texts(owner_client)) == (201, ["Warm socks"])

    def test_edit_of_an_outdated_text_is_a_conflict(self, note, owner_client):
        patch_note(owner_client, note, text="Soup", previousText="Warm socks")

        response = patch_note(owner_client, note, text="Tea", previousText="Warm socks")

        assert get_error(response) == (409, "gratitude_conflict")

    def test_chosen_text_replaces_the_stored_note(self, note, owner_client):
        post_note(owner_client, text="Soup", replacesId=note["id"])

        assert list_texts(owner_client) == ["Soup"]

    def test_retried_create_does_not_restore_a_replaced_note(self, note, owner_client):
        post_note(owner_client, text="Soup", replacesId=note["id"])
        assert get_error(post_note(owner_client, id=note["id"])) == (410, "record_deleted")

    def test_replacement_leaves_one_unread_item(self, note, owner_client, partner_client):
        replacement = post_note(owner_client, text="Soup", replacesId=note["id"]).json()

        assert list_unread_ids(partner_client) == [replacement["id"]]

    @pytest.mark.django_db(transaction=True)
    def test_one_of_two_concurrent_notes_is_a_conflict(self, owner):
        responses = run_concurrently(
            partial(post_note, ApiClient(owner), text="Soup"),
            partial(post_note, ApiClient(owner), text="Tea"),
        )

        assert sorted(response.status_code for response in responses) == [201, 409]

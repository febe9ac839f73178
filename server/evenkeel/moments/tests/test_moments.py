from uuid import uuid4

import pytest
from django.core.files.storage import default_storage

from evenkeel.core.media import EncryptedStorage
from evenkeel.couples.services import end_couple
from evenkeel.moments.photos import encode_photo
from evenkeel.moments.services import update_moment
from evenkeel.moments.tests.helpers import build_image, patch_moment, post_moment
from testing.api import get_error, get_invalid_fields
from testing.concurrency import run_overlapping, spy_on_connections
from testing.unread_items import list_unread_kinds


def list_texts(client):
    return [moment["text"] for moment in client.get("/moments").json()["results"]]


def test_partner_reads_moments_newest_first_by_capture_time(owner_client, partner_client):
    post_moment(owner_client, text="Today")
    post_moment(owner_client, text="Written offline", createdAt="2026-01-05T12:00:00Z")

    assert list_texts(partner_client) == ["Today", "Written offline"]


def test_another_couple_reads_no_moments(owner_client, stranger_client):
    post_moment(owner_client)

    assert stranger_client.get("/moments").json() == {"results": [], "next": None, "count": 0}


def test_solo_user_has_an_empty_jar(solo_client):
    assert solo_client.get("/moments").json()["count"] == 0


def test_count_includes_later_pages(owner_client):
    for _ in range(31):
        post_moment(owner_client)

    page = owner_client.get("/moments").json()

    assert (len(page["results"]), page["count"]) == (30, 31)


def test_repeated_create_stores_one_moment(owner_client):
    moment_id = uuid4()

    post_moment(owner_client, id=moment_id)
    post_moment(owner_client, id=moment_id)

    assert owner_client.get("/moments").json()["count"] == 1


@pytest.mark.parametrize("text", ["  ", "x" * 501], ids=["blank", "too long"])
def test_invalid_text_is_a_field_error(owner_client, text):
    assert get_invalid_fields(post_moment(owner_client, text=text)) == {"text"}


def test_create_for_an_ended_couple_is_refused(owner_client, partner, couple):
    end_couple(leaver=partner, couple_id=couple.id)

    assert get_error(post_moment(owner_client, coupleId=couple.id)) == (409, "couple_ended")


def test_create_publishes_an_event_to_the_partner(owner_client, partner, events):
    moment = post_moment(owner_client).json()

    assert ("moments", moment["id"]) in events[partner.id]


def test_create_gives_the_partner_an_unread_item(owner_client, partner_client):
    post_moment(owner_client)

    assert list_unread_kinds(partner_client) == ["moment"]


def test_delete_withdraws_the_unread_item(owner_client, partner_client):
    moment = post_moment(owner_client).json()

    owner_client.delete(f"/moments/{moment['id']}")

    assert list_unread_kinds(partner_client) == []


def test_author_edits_the_text(owner_client):
    patch_moment(owner_client, post_moment(owner_client).json(), text="Second snow")

    assert list_texts(owner_client) == ["Second snow"]


def test_partner_cannot_edit(owner_client, partner_client):
    moment = post_moment(owner_client).json()

    assert patch_moment(partner_client, moment, text="Changed").status_code == 404


def test_partner_cannot_delete(owner_client, partner_client):
    moment = post_moment(owner_client).json()

    assert partner_client.delete(f"/moments/{moment['id']}").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_delete_during_a_photo_upload_leaves_no_file(owner, owner_client):
    moment_id = post_moment(owner_client).json()["id"]
    file_names = []

    def upload_photo():
        changes = {"photo": encode_photo(build_image())}
        moment = update_moment(user=owner, moment_id=moment_id, changes=changes, edited_at=None)
        file_names.extend([moment.photo.name, moment.thumbnail.name])

    run_overlapping(upload_photo, lambda: owner_client.delete(f"/moments/{moment_id}"))
    assert [default_storage.exists(name) for name in file_names] == [False, False]


@pytest.mark.django_db(transaction=True)
def test_photo_download_holds_no_database_connection(owner_client, monkeypatch):
    moment = post_moment(owner_client, photo=build_image()).json()
    held_connections = spy_on_connections(monkeypatch, EncryptedStorage, "open")
    owner_client.get(moment["photoPath"])
    assert held_connections == [None]

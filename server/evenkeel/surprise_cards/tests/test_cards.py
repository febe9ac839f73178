from uuid import uuid4

import pytest

from evenkeel.surprise_cards.services import MAX_SEALED_CARDS_PER_SENDER
from evenkeel.surprise_cards.tests.helpers import list_card_ids, send_card, send_vote
from testing.api import get_error, get_invalid_fields
from testing.unread_items import list_unread_ids


def test_new_card_is_sealed_without_votes(owner_client):
    card = send_card(owner_client).json()

    assert (card["status"], card["revealVotes"], card["content"]) == ("sealed", [], None)


def test_status_and_votes_are_not_writable(couple, owner_client):
    card = send_card(owner_client, status="revealed", revealVotes=couple.member_ids).json()

    assert (card["status"], card["revealVotes"]) == ("sealed", [])


@pytest.mark.parametrize("fields", [{"content": " "}, {"content": "a" * 501}, {"design": "plaid"}])
def test_invalid_input_is_a_field_error(owner_client, fields):
    assert get_invalid_fields(send_card(owner_client, **fields)) == set(fields)


def test_repeated_create_stores_one_card(owner_client, card_id):
    assert send_card(owner_client, id=card_id).status_code == 201
    assert list_card_ids(owner_client) == [card_id]


def test_card_for_another_couple_is_refused(owner_client):
    assert get_error(send_card(owner_client, coupleId=uuid4())) == (409, "couple_ended")


def test_sealed_cards_are_limited_per_sender(owner_client, partner_client):
    for _ in range(MAX_SEALED_CARDS_PER_SENDER):
        send_card(owner_client)

    assert get_error(send_card(owner_client)) == (409, "too_many_sealed_cards")
    assert send_card(partner_client).status_code == 201


def test_card_cannot_be_edited(owner_client, card_id):
    assert owner_client.patch(f"/surprise-cards/{card_id}", {"content": "New"}).status_code == 405


def test_list_filters_by_status(owner_client, card_id, revealed_card_id):
    assert list_card_ids(owner_client, status="sealed") == [card_id]
    assert list_card_ids(owner_client, status="revealed") == [revealed_card_id]


def test_collection_starts_with_the_card_revealed_last(
    owner_client, partner_client, card_id, revealed_card_id
):
    send_vote(owner_client, card_id)
    send_vote(partner_client, card_id)

    assert list_card_ids(owner_client, status="revealed") == [card_id, revealed_card_id]


def test_list_takes_one_query_after_authentication(
    owner_client, card_id, revealed_card_id, django_assert_num_queries
):
    with django_assert_num_queries(2):
        list_card_ids(owner_client)


def test_deleting_a_sealed_card_withdraws_it(owner_client, partner_client, card_id):
    owner_client.delete(f"/surprise-cards/{card_id}")

    assert (list_card_ids(partner_client), list_unread_ids(partner_client)) == ([], [])


def test_recipient_cannot_delete_a_card(partner_client, card_id):
    assert partner_client.delete(f"/surprise-cards/{card_id}").status_code == 404


def test_revealed_card_cannot_be_deleted(owner_client, revealed_card_id):
    response = owner_client.delete(f"/surprise-cards/{revealed_card_id}")

    assert get_error(response) == (409, "card_already_revealed")

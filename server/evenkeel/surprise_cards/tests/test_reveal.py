import pytest
from django.db import IntegrityError
from django.utils import timezone

from evenkeel.couples.services import end_couple
from evenkeel.surprise_cards.models import SurpriseCard
from evenkeel.surprise_cards.tests.helpers import CONTENT, send_vote
from testing.concurrency import run_concurrently
from testing.unread_items import list_unread_ids

CLIENT_FIXTURES = ["owner_client", "partner_client"]


def test_repeated_vote_leaves_the_card_sealed(partner, partner_client, card_id):
    send_vote(partner_client, card_id)

    card = send_vote(partner_client, card_id).json()

    assert (card["status"], card["revealVotes"]) == ("sealed", [str(partner.id)])


@pytest.mark.parametrize("client_fixture", CLIENT_FIXTURES)
def test_no_route_exposes_a_sealed_card(request, client_fixture, card_id):
    client = request.getfixturevalue(client_fixture)

    responses = [
        client.get("/unread-items"),
        send_vote(client, card_id),
        client.get("/surprise-cards"),
        client.get("/surprise-cards?status=revealed"),
        client.get(f"/surprise-cards/{card_id}"),
    ]

    assert {response.status_code for response in responses} == {200}
    assert not any(CONTENT in response.text for response in responses)


def test_events_carry_only_ids(partner, events, card_id):
    assert events[partner.id] == [("surprise-cards", card_id), ("unread-items", card_id)]


def test_push_omits_the_content(pushes, card_id):
    [push] = pushes

    assert CONTENT not in repr(push)


@pytest.mark.parametrize("client_fixture", CLIENT_FIXTURES)
def test_second_vote_reveals_the_card(request, client_fixture, revealed_card_id):
    client = request.getfixturevalue(client_fixture)

    card = client.get(f"/surprise-cards/{revealed_card_id}").json()

    assert (card["status"], card["content"]) == ("revealed", CONTENT)


def test_vote_is_published_to_the_other_partner(owner, partner_client, card_id, events):
    send_vote(partner_client, card_id)

    assert ("surprise-cards", card_id) in events[owner.id]


def test_revealed_card_is_unread_only_for_the_first_voter(
    owner_client, partner_client, revealed_card_id
):
    assert list_unread_ids(owner_client) == [revealed_card_id]
    assert list_unread_ids(partner_client) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_votes_reveal_the_card(owner_client, partner_client, card_id):
    responses = run_concurrently(
        lambda: send_vote(owner_client, card_id), lambda: send_vote(partner_client, card_id)
    )

    assert {response.json()["status"] for response in responses} == {"sealed", "revealed"}
    assert SurpriseCard.objects.get().status == "revealed"


@pytest.mark.parametrize("client_fixture", ["stranger_client", "solo_client"])
def test_user_outside_the_couple_cannot_vote(request, client_fixture, card_id):
    assert send_vote(request.getfixturevalue(client_fixture), card_id).status_code == 404


def test_stranger_cannot_read_a_revealed_card(stranger_client, revealed_card_id):
    assert stranger_client.get(f"/surprise-cards/{revealed_card_id}").status_code == 404


def test_card_never_opens_after_unpairing(couple, owner_client, partner_client, card_id):
    send_vote(partner_client, card_id)
    end_couple(leaver=partner_client.user, couple_id=couple.id)

    assert send_vote(owner_client, card_id).status_code == 404


def test_database_rejects_a_reveal_with_one_vote(card_id):
    with pytest.raises(IntegrityError):
        SurpriseCard.objects.update(is_sender_ready=True, revealed_at=timezone.now())

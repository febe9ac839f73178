import pytest

from evenkeel.surprise_cards.tests.helpers import send_card, send_vote


@pytest.fixture
def card_id(owner_client):
    """A sealed card from `owner`, without votes."""
    return send_card(owner_client).json()["id"]


@pytest.fixture
def revealed_card_id(owner_client, partner_client):
    card_id = send_card(owner_client).json()["id"]
    send_vote(owner_client, card_id)
    send_vote(partner_client, card_id)
    return card_id

from datetime import UTC, datetime

import pytest

from testing.pacts import make_active_pact, propose_pact


@pytest.fixture(autouse=True)
def _set_clock_to_monday(time_machine):
    time_machine.move_to(datetime(2027, 3, 22, 12, tzinfo=UTC))


@pytest.fixture
def proposal(owner_client):
    return propose_pact(owner_client)


@pytest.fixture
def pact(owner_client, partner_client):
    """An active pact of `owner`, without unread items."""
    pact = make_active_pact(owner_client, partner_client)
    owner_client.post("/unread-items/mark-seen", {"itemIds": [pact["id"]]})
    return pact

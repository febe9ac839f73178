import pytest

from evenkeel.help_requests.tests.helpers import post_action, send_request

TUESDAY_2_PM_IN_NEW_YORK = "2027-01-12T19:00:00Z"


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(TUESDAY_2_PM_IN_NEW_YORK)


@pytest.fixture
def sent_request(owner_client):
    return send_request(owner_client, window="tonight")


@pytest.fixture
def accepted_request(partner_client, sent_request):
    return post_action(partner_client, sent_request, "accept").json()

from datetime import UTC, datetime

import pytest

from evenkeel.pacts.tests.helpers import NEXT_TUESDAY, TUESDAY
from testing.pacts import (
    complete_occurrence,
    list_occurrences,
    make_active_pact,
    post_pact_action,
    propose_pact,
)

THURSDAY_NOON = datetime(2027, 3, 25, 12, tzinfo=UTC)


@pytest.fixture
def _move_couple_to_berlin(couple):
    couple.timezone = "Europe/Berlin"
    couple.save()


@pytest.mark.usefixtures("_move_couple_to_berlin")
def test_alert_keeps_its_local_time_across_a_clock_change(pact, owner_client):
    alerts = [occurrence["alertAt"] for occurrence in list_occurrences(owner_client)]

    assert alerts[:2] == ["2027-03-23T13:30:00Z", "2027-03-30T12:30:00Z"]


def test_alert_can_fall_on_the_previous_day(owner_client, partner_client, couple):
    make_active_pact(owner_client, partner_client, weekdays=[1], time="00:15")

    alert_at = datetime.fromisoformat(list_occurrences(owner_client)[1]["alertAt"])

    assert f"{alert_at.astimezone(couple.zone):%A %H:%M}" == "Sunday 23:45"


def test_owner_gets_sixty_open_alerts(pact, owner_client):
    complete_occurrence(owner_client, pact, TUESDAY)
    post_pact_action(owner_client, pact, "skip", date=NEXT_TUESDAY)

    occurrences = list_occurrences(owner_client)

    assert sum(not item["completion"] and not item["isSkipped"] for item in occurrences) == 60


def test_alerts_of_several_pacts_are_the_earliest_sixty(pact, owner_client, partner_client):
    make_active_pact(owner_client, partner_client, weekdays=[3, 4])

    pact_ids = [occurrence["pactId"] for occurrence in list_occurrences(owner_client)]

    assert (len(pact_ids), pact_ids.count(pact["id"])) == (60, 20)


def test_partner_gets_this_week_and_the_next(pact, partner_client):
    assert [item["date"] for item in list_occurrences(partner_client)] == [TUESDAY, NEXT_TUESDAY]


def test_earlier_days_of_this_week_are_included(pact, partner_client, time_machine):
    time_machine.move_to(THURSDAY_NOON)

    assert list_occurrences(partner_client)[0]["date"] == TUESDAY


def test_no_occurrence_precedes_the_agreement(proposal, partner_client, time_machine):
    time_machine.move_to(THURSDAY_NOON)
    post_pact_action(partner_client, proposal, "agree")

    assert list_occurrences(partner_client)[0]["date"] == NEXT_TUESDAY


def test_own_proposal_has_one_provisional_occurrence(proposal, owner_client):
    [occurrence] = list_occurrences(owner_client)

    assert (occurrence["date"], occurrence["isProvisional"]) == (TUESDAY, True)


def test_proposal_for_the_partner_has_no_occurrence(owner_client, partner_client, partner):
    propose_pact(owner_client, ownerUserId=str(partner.id))

    assert list_occurrences(owner_client) == list_occurrences(partner_client) == []


def test_paused_pact_has_no_occurrence(pact, owner_client):
    post_pact_action(owner_client, pact, "pause")

    assert list_occurrences(owner_client) == []


@pytest.mark.parametrize(("path", "query_count"), [("/pacts", 2), ("/pact-occurrences", 4)])
def test_query_count_is_independent_of_the_pact_count(
    owner_client, partner_client, django_assert_num_queries, path, query_count
):
    for _ in range(3):
        complete_occurrence(owner_client, make_active_pact(owner_client, partner_client), TUESDAY)

    with django_assert_num_queries(query_count):
        owner_client.get(path)

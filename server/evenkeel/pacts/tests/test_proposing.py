from uuid import uuid4

import pytest

from evenkeel.couples.services import end_couple
from evenkeel.pacts import services
from evenkeel.pacts.models import Pact
from evenkeel.pacts.tests.helpers import TUESDAY, list_pacts
from testing.api import get_error, get_invalid_fields
from testing.pacts import build_pact_body, list_occurrences, post_pact_action, propose_pact
from testing.unread_items import list_unread_kinds


def test_proposer_counts_as_agreed(proposal, owner):
    assert (proposal["status"], proposal["agreedBy"]) == ("proposed", [str(owner.id)])


def test_proposal_is_unread_for_the_partner(proposal, partner_client):
    assert list_unread_kinds(partner_client) == ["pact_proposal"]


def test_repeated_create_stores_one_pact(proposal, owner_client):
    propose_pact(owner_client, id=proposal["id"])

    assert list_pacts(owner_client) == [proposal]


def test_status_and_agreement_are_not_writable(owner_client, owner, partner):
    pact = propose_pact(owner_client, status="active", agreedBy=[str(owner.id), str(partner.id)])

    assert pact["status"] == "proposed"


def test_weekdays_are_sorted_and_distinct(owner_client):
    assert propose_pact(owner_client, weekdays=[5, 1, 5])["weekdays"] == [1, 5]


def test_omitted_minutes_are_estimated_from_the_title(owner_client, owner):
    body = build_pact_body(owner)
    del body["minutes"]
    suggestions = owner_client.post("/entry-suggestions", {"titles": [body["title"]]}).json()

    pact = owner_client.post("/pacts", body).json()

    assert pact["minutes"] == suggestions["results"][0]["minutes"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "  "),
        ("title", "x" * 121),
        ("weekdays", []),
        ("time", "24:00"),
        ("alertLeadMin", 45),
        ("minutes", 601),
        ("ownerUserId", "00000000-0000-4000-8000-000000000000"),
    ],
)
def test_invalid_term_is_a_field_error(owner_client, owner, field, value):
    response = owner_client.post("/pacts", build_pact_body(owner, **{field: value}))

    assert get_invalid_fields(response) == {field}


def test_pact_count_is_limited(proposal, owner_client, owner, monkeypatch):
    monkeypatch.setattr(services, "MAX_PACT_COUNT", 1)

    assert get_error(owner_client.post("/pacts", build_pact_body(owner))) == (409, "too_many_pacts")


def test_solo_user_cannot_propose(solo_client, solo):
    response = solo_client.post("/pacts", build_pact_body(solo, coupleId=str(uuid4())))

    assert get_error(response) == (409, "couple_ended")


def test_another_couple_lists_nothing(pact, stranger_client):
    assert list_pacts(stranger_client) == list_occurrences(stranger_client) == []


@pytest.mark.parametrize("action", ["agree", "decline", "pause", "resume", "skip", "take"])
def test_action_on_another_couples_pact_is_not_found(pact, stranger_client, action):
    assert post_pact_action(stranger_client, pact, action, date=TUESDAY).status_code == 404


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_another_couples_pact_is_not_found(pact, stranger_client, method):
    assert getattr(stranger_client, method)(f"/pacts/{pact['id']}").status_code == 404


def test_end_couple_pacts_ends_every_status(pact, proposal, couple):
    services.end_couple_pacts(couple=couple)

    assert list(Pact.objects.values_list("status", flat=True)) == ["ended", "ended"]


def test_no_alert_remains_after_the_partner_leaves(pact, couple, partner, owner_client):
    end_couple(leaver=partner, couple_id=couple.id)

    assert list_occurrences(owner_client) == []

import pytest

from evenkeel.pacts.tests.helpers import NEXT_TUESDAY, TUESDAY, get_pact
from testing.api import get_error
from testing.pacts import complete_occurrence, edit_pact, list_occurrences, post_pact_action
from testing.unread_items import list_unread_kinds


@pytest.fixture
def skipped_pact(pact, owner_client):
    post_pact_action(owner_client, pact, "skip", date=TUESDAY)
    return pact


def test_skip_marks_only_its_occurrence(skipped_pact, partner_client):
    assert [item["isSkipped"] for item in list_occurrences(partner_client)] == [True, False]


def test_skip_is_unread_for_the_partner(skipped_pact, partner_client):
    assert list_unread_kinds(partner_client) == ["pact_skip"]


def test_repeated_skip_sends_one_push(pact, owner_client, pushes):
    post_pact_action(owner_client, pact, "skip", date=TUESDAY)
    post_pact_action(owner_client, pact, "skip", date=TUESDAY)

    assert len(pushes) == 1


def test_only_the_owner_can_skip(pact, partner_client):
    response = post_pact_action(partner_client, pact, "skip", date=TUESDAY)

    assert get_error(response) == (409, "not_occurrence_owner")


@pytest.mark.parametrize("date", ["2027-03-24", "2027-03-16"], ids=["other weekday", "past"])
def test_date_without_an_upcoming_occurrence_is_refused(pact, owner_client, date):
    response = post_pact_action(owner_client, pact, "skip", date=date)

    assert get_error(response) == (409, "no_occurrence")


def test_completed_occurrence_cannot_be_skipped(pact, owner_client):
    complete_occurrence(owner_client, pact, TUESDAY)

    response = post_pact_action(owner_client, pact, "skip", date=TUESDAY)

    assert get_error(response) == (409, "occurrence_done")


def test_taker_owns_only_that_occurrence(skipped_pact, partner_client, owner, partner):
    post_pact_action(partner_client, skipped_pact, "take", date=TUESDAY)

    states = [(item["ownerUserId"], item["isSkipped"]) for item in list_occurrences(partner_client)]

    assert states == [(str(partner.id), False), (str(owner.id), False)]


def test_taking_notifies_the_owner(skipped_pact, owner_client, partner_client):
    post_pact_action(partner_client, skipped_pact, "take", date=TUESDAY)

    assert list_unread_kinds(owner_client) == ["pact_update"]
    assert get_pact(owner_client, skipped_pact)["lastChange"] == "taken"


def test_taker_can_skip_again(skipped_pact, partner_client):
    post_pact_action(partner_client, skipped_pact, "take", date=TUESDAY)

    post_pact_action(partner_client, skipped_pact, "skip", date=TUESDAY)

    assert list_occurrences(partner_client)[0]["isSkipped"]


def test_taken_occurrence_cannot_be_taken_again(skipped_pact, owner_client, partner_client):
    post_pact_action(partner_client, skipped_pact, "take", date=TUESDAY)

    response = post_pact_action(owner_client, skipped_pact, "take", date=TUESDAY)

    assert get_error(response) == (409, "occurrence_not_skipped")


def test_owner_taking_it_back_withdraws_the_skip(skipped_pact, owner_client, partner_client):
    post_pact_action(owner_client, skipped_pact, "take", date=TUESDAY)

    assert not list_occurrences(partner_client)[0]["isSkipped"]
    assert list_unread_kinds(partner_client) == []


def test_unread_skip_stays_while_another_is_open(skipped_pact, owner_client, partner_client):
    post_pact_action(owner_client, skipped_pact, "skip", date=NEXT_TUESDAY)

    post_pact_action(owner_client, skipped_pact, "take", date=TUESDAY)

    assert list_unread_kinds(partner_client) == ["pact_skip"]


def test_completion_withdraws_the_unread_skip(skipped_pact, owner_client, partner_client):
    complete_occurrence(owner_client, skipped_pact, TUESDAY)

    assert list_unread_kinds(partner_client) == []


def test_skip_does_not_apply_to_a_new_owner(skipped_pact, owner_client, partner_client, partner):
    edited = edit_pact(owner_client, skipped_pact, ownerUserId=str(partner.id)).json()

    post_pact_action(partner_client, edited, "agree")

    assert not list_occurrences(partner_client)[0]["isSkipped"]

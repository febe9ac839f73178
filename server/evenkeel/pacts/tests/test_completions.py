import pytest

from evenkeel.couples.services import end_couple
from evenkeel.pacts.selectors import KeptPact, list_kept_pacts
from evenkeel.pacts.tests.helpers import NEXT_TUESDAY, TUESDAY
from testing.api import get_error, get_invalid_fields
from testing.concurrency import run_concurrently
from testing.entries import list_entries
from testing.pacts import complete_occurrence, list_occurrences


def test_completion_logs_an_entry_for_the_caller(pact, owner_client, partner_client, partner):
    complete_occurrence(partner_client, pact, TUESDAY)

    [entry] = list_entries(owner_client)
    assert (entry["userId"], entry["minutes"], entry["source"]) == (str(partner.id), 40, "pact")


def test_completion_marks_only_its_occurrence(pact, owner_client, partner_client, owner):
    entry = complete_occurrence(owner_client, pact, TUESDAY).json()

    completions = [occurrence["completion"] for occurrence in list_occurrences(partner_client)]

    assert completions == [{"entryId": entry["id"], "userId": str(owner.id)}, None]


def test_repeated_request_returns_the_same_entry(pact, owner_client):
    entry = complete_occurrence(owner_client, pact, TUESDAY).json()

    assert complete_occurrence(owner_client, pact, TUESDAY, id=entry["id"]).json() == entry


def test_second_completion_is_refused(pact, owner_client, partner_client):
    complete_occurrence(owner_client, pact, TUESDAY)

    assert get_error(complete_occurrence(partner_client, pact, TUESDAY)) == (410, "occurrence_done")


@pytest.mark.django_db(transaction=True)
def test_concurrent_completions_log_one_entry(pact, owner_client, partner_client):
    responses = run_concurrently(
        lambda: complete_occurrence(owner_client, pact, TUESDAY),
        lambda: complete_occurrence(partner_client, pact, TUESDAY),
    )

    assert sorted(response.status_code for response in responses) == [201, 410]
    assert len(list_entries(owner_client)) == 1


def test_deleting_the_entry_reopens_the_occurrence(pact, owner_client):
    entry = complete_occurrence(owner_client, pact, TUESDAY).json()

    owner_client.delete(f"/entries/{entry['id']}")

    assert list_occurrences(owner_client)[0]["completion"] is None


def test_deleting_the_entry_is_published_as_a_pact_change(pact, owner_client, partner, events):
    entry = complete_occurrence(owner_client, pact, TUESDAY).json()

    owner_client.delete(f"/entries/{entry['id']}")

    assert ("pacts", entry["id"]) in events[partner.id]


def test_request_repeated_after_undo_does_not_complete_again(pact, owner_client):
    entry = complete_occurrence(owner_client, pact, TUESDAY).json()
    owner_client.delete(f"/entries/{entry['id']}")

    response = complete_occurrence(owner_client, pact, TUESDAY, id=entry["id"])

    assert get_error(response) == (410, "record_deleted")


def test_queued_completion_counts_after_the_pact_is_deleted(pact, owner_client, partner_client):
    partner_client.delete(f"/pacts/{pact['id']}")

    assert complete_occurrence(owner_client, pact, TUESDAY).status_code == 201


def test_queued_completion_is_private_after_the_couple_ends(
    pact, couple, partner, owner_client, partner_client
):
    end_couple(leaver=partner, couple_id=couple.id)

    complete_occurrence(owner_client, pact, TUESDAY)

    assert (len(list_entries(owner_client)), len(list_entries(partner_client))) == (1, 0)


def test_pact_that_was_never_agreed_cannot_be_completed(proposal, owner_client):
    response = complete_occurrence(owner_client, proposal, TUESDAY)

    assert get_error(response) == (409, "wrong_pact_status")


def test_distant_date_is_a_field_error(pact, owner_client):
    assert get_invalid_fields(complete_occurrence(owner_client, pact, "2027-04-06")) == {"date"}


def test_another_couples_pact_cannot_be_completed(pact, stranger_client, stranger):
    couple_id = str(stranger.current_couple_id)

    response = complete_occurrence(stranger_client, pact, TUESDAY, coupleId=couple_id)

    assert response.status_code == 404


def test_kept_pacts_name_each_title_and_doer_once(pact, couple, partner_client, partner):
    complete_occurrence(partner_client, pact, TUESDAY)
    complete_occurrence(partner_client, pact, NEXT_TUESDAY)

    kept_pacts = list_kept_pacts(couple=couple, start=TUESDAY, end=NEXT_TUESDAY)

    assert kept_pacts == [KeptPact("School pickup", partner.id)]


def test_kept_pacts_omit_other_dates(pact, couple, owner_client):
    complete_occurrence(owner_client, pact, NEXT_TUESDAY)

    assert list_kept_pacts(couple=couple, start=TUESDAY, end=TUESDAY) == []


@pytest.mark.parametrize("fields", [{"isTitleHidden": True}, {"area": "emotional"}])
def test_kept_pacts_omit_private_titles(pact, couple, owner_client, fields):
    complete_occurrence(owner_client, pact, TUESDAY, **fields)

    assert list_kept_pacts(couple=couple, start=TUESDAY, end=TUESDAY) == []

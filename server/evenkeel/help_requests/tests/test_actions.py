from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from evenkeel.help_requests.selectors import list_completed_requests
from evenkeel.help_requests.services import close_open_requests
from evenkeel.help_requests.tests.helpers import list_statuses, post_action, send_request
from testing.api import ApiClient, get_error
from testing.concurrency import run_concurrently
from testing.entries import list_entries, log_entry
from testing.unread_items import list_unread_kinds

STATUS_BY_DOER_ACTION = {
    "accept": "accepted",
    "postpone": "accepted",
    "decline": "declined",
    "complete": "done",
}
DOER_ACTIONS = list(STATUS_BY_DOER_ACTION)


@pytest.mark.parametrize(("action", "expected_status"), STATUS_BY_DOER_ACTION.items())
def test_action_sets_the_status(partner_client, sent_request, action, expected_status):
    assert post_action(partner_client, sent_request, action).json()["status"] == expected_status


@pytest.mark.parametrize("action", DOER_ACTIONS)
def test_answer_moves_the_unread_item_to_the_sender(
    owner_client, partner_client, sent_request, action
):
    post_action(partner_client, sent_request, action)
    assert list_unread_kinds(owner_client) == ["help_request_update"]
    assert list_unread_kinds(partner_client) == []


@pytest.mark.parametrize("action", DOER_ACTIONS)
def test_repeated_action_changes_nothing(partner_client, sent_request, pushes, action):
    first, second = (post_action(partner_client, sent_request, action).json() for _ in range(2))
    assert (first, len(pushes)) == (second, 1)


@pytest.mark.parametrize("action", DOER_ACTIONS)
def test_sender_cannot_answer(owner_client, sent_request, action):
    assert post_action(owner_client, sent_request, action).status_code == 404


def test_doer_cannot_cancel(partner_client, sent_request):
    assert post_action(partner_client, sent_request, "cancel").status_code == 404


@pytest.mark.parametrize("action", [*DOER_ACTIONS, "cancel", "reopen"])
def test_other_users_get_404(stranger_client, solo_client, sent_request, action):
    for client in (stranger_client, solo_client):
        assert post_action(client, sent_request, action).status_code == 404


def test_postponing_moves_the_window_to_tomorrow(partner_client, sent_request):
    postponed = post_action(partner_client, sent_request, "postpone").json()
    assert (postponed["window"], postponed["isPostponed"]) == ("tomorrow", True)
    assert postponed["expiresAt"] == "2027-01-14T05:00:00Z"


def test_canceling_an_unanswered_request_withdraws_its_unread_item(
    owner_client, partner_client, sent_request
):
    post_action(owner_client, sent_request, "cancel")
    assert list_unread_kinds(partner_client) == []


def test_canceling_an_accepted_request_tells_the_doer(
    owner_client, partner_client, accepted_request
):
    post_action(owner_client, accepted_request, "cancel")
    assert list_unread_kinds(partner_client) == ["help_request_update"]


@pytest.mark.parametrize("action", DOER_ACTIONS)
def test_canceled_request_cannot_be_answered(owner_client, partner_client, sent_request, action):
    post_action(owner_client, sent_request, "cancel")
    assert get_error(post_action(partner_client, sent_request, action)) == (409, "request_closed")


def test_request_expires_at_the_end_of_its_window(owner_client, sent_request, time_machine):
    time_machine.move_to(sent_request["expiresAt"])
    assert list_statuses(owner_client) == ["expired"]


@pytest.mark.parametrize("action", DOER_ACTIONS)
def test_expired_request_cannot_be_answered(partner_client, sent_request, time_machine, action):
    time_machine.shift(timedelta(days=1))
    assert get_error(post_action(partner_client, sent_request, action)) == (409, "request_expired")


def test_accepted_request_can_be_completed_late(partner_client, accepted_request, time_machine):
    time_machine.shift(timedelta(days=2))
    assert post_action(partner_client, accepted_request, "complete").json()["status"] == "done"


def test_completion_logs_an_entry_for_the_doer(partner, partner_client, accepted_request):
    completed = post_action(partner_client, accepted_request, "complete").json()
    [entry] = list_entries(partner_client)
    expected = {
        "id": completed["entryId"],
        "userId": str(partner.id),
        "title": "Cooked dinner",
        "minutes": 40,
        "area": "chores",
        "tag": "rhythm",
        "source": "request",
    }
    assert expected.items() <= entry.items()


def test_entry_has_the_area_and_tag_that_the_sender_uses(owner_client, partner_client):
    log_entry(owner_client, title="Cooked dinner", area="parenting", tag="care")
    post_action(partner_client, send_request(owner_client), "complete")
    entry = list_entries(partner_client)[0]
    assert (entry["source"], entry["area"], entry["tag"]) == ("request", "parenting", "care")


@pytest.mark.django_db(transaction=True)
def test_concurrent_completions_log_one_entry(partner, partner_client, accepted_request):
    responses = run_concurrently(
        *(partial(post_action, ApiClient(partner), accepted_request, "complete") for _ in range(2))
    )
    assert [response.status_code for response in responses] == [200, 200]
    assert len(list_entries(partner_client)) == 1


def test_reopening_a_completed_request_deletes_its_entry(partner_client, accepted_request):
    post_action(partner_client, accepted_request, "complete")
    assert post_action(partner_client, accepted_request, "reopen").json() == accepted_request
    assert list_entries(partner_client) == []


def test_reopened_request_can_be_completed_again(partner_client, accepted_request):
    for action in ("complete", "reopen", "complete"):
        post_action(partner_client, accepted_request, action)
    assert len(list_entries(partner_client)) == 1


def test_reopening_a_declined_request_withdraws_the_update(
    owner_client, partner_client, sent_request
):
    post_action(partner_client, sent_request, "decline")
    assert post_action(partner_client, sent_request, "reopen").json() == sent_request
    assert list_unread_kinds(owner_client) == []


def test_sender_cannot_undo_a_decline(owner_client, partner_client, sent_request):
    post_action(partner_client, sent_request, "decline")
    assert get_error(post_action(owner_client, sent_request, "reopen")) == (409, "request_closed")


def test_closing_open_requests_keeps_completed_ones(couple, owner_client, partner_client):
    post_action(partner_client, send_request(owner_client), "complete")
    send_request(owner_client)
    close_open_requests(couple=couple)
    assert list_statuses(owner_client) == ["canceled", "done"]


def test_completed_requests_are_selected_by_completion_time(
    couple, partner_client, accepted_request, time_machine
):
    week = timedelta(weeks=1)
    start = timezone.now() + week
    time_machine.move_to(start)
    post_action(partner_client, accepted_request, "complete")
    assert list_completed_requests(couple=couple, start=start - week, end=start).count() == 0
    assert list_completed_requests(couple=couple, start=start, end=start + week).count() == 1

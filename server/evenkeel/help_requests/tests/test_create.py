from datetime import timedelta
from functools import partial

import pytest

from evenkeel.couples.services import end_couple
from evenkeel.help_requests.tests.helpers import (
    list_statuses,
    post_action,
    post_request,
    send_request,
)
from testing.api import ApiClient, get_error, get_invalid_fields
from testing.concurrency import run_concurrently
from testing.unread_items import list_unread_kinds


@pytest.fixture
def three_requests(owner_client):
    return [send_request(owner_client) for _ in range(3)]


def test_request_is_addressed_to_the_partner(owner, partner, sent_request):
    assert sent_request["fromUserId"] == str(owner.id)
    assert sent_request["toUserId"] == str(partner.id)
    assert sent_request["status"] == "sent"


def test_task_is_kept_as_typed_beside_its_phrase(owner_client):
    help_request = send_request(owner_client, task="dishes please")
    assert (help_request["task"], help_request["phrase"]) == ("dishes please", "do the dishes")


def test_window_ends_in_the_couples_time_zone(sent_request):
    assert sent_request["expiresAt"] == "2027-01-13T05:00:00Z"


def test_partner_gets_an_unread_item(partner_client, sent_request):
    assert list_unread_kinds(partner_client) == ["help_request"]


def test_partner_gets_an_event(events, partner, sent_request):
    assert ("help-requests", sent_request["id"]) in events[partner.id]


def test_partner_without_a_push_token_is_reported_unreachable(sent_request):
    assert sent_request["wasReachableByPush"] is False


def test_partner_with_a_push_token_gets_one_push(pushes, sent_request):
    assert (sent_request["wasReachableByPush"], len(pushes)) == (True, 1)


def test_repeated_create_returns_the_same_request(owner_client, sent_request):
    assert send_request(owner_client, id=sent_request["id"]) == sent_request


def test_offer_starts_accepted_with_its_author_as_doer(owner, owner_client):
    offer = send_request(owner_client, isOffer=True)
    assert (offer["status"], offer["isOffer"]) == ("accepted", True)
    assert offer["toUserId"] == str(owner.id)


def test_offer_reaches_the_partner_as_an_update(owner_client, partner_client):
    send_request(owner_client, isOffer=True)
    assert list_unread_kinds(partner_client) == ["help_request_update"]


@pytest.mark.parametrize(
    ("name", "value"),
    [("task", " "), ("task", "x" * 121), ("minutes", 0), ("minutes", 601), ("window", "soon")],
)
def test_invalid_field_is_named(owner_client, name, value):
    assert get_invalid_fields(post_request(owner_client, **{name: value})) == {name}


def test_request_for_an_ended_couple_is_refused(couple, partner, owner_client):
    end_couple(leaver=partner, couple_id=couple.id)
    assert get_error(post_request(owner_client, coupleId=str(couple.id))) == (409, "couple_ended")


def test_fourth_open_request_is_refused(owner_client, three_requests):
    assert get_error(post_request(owner_client)) == (409, "too_many_open_requests")


@pytest.mark.parametrize(
    ("action", "expected_status"), [("accept", 409), ("decline", 201), ("complete", 201)]
)
def test_only_open_requests_count_toward_the_limit(
    owner_client, partner_client, three_requests, action, expected_status
):
    post_action(partner_client, three_requests[0], action)
    assert post_request(owner_client).status_code == expected_status


def test_expired_requests_do_not_count_toward_the_limit(owner_client, three_requests, time_machine):
    time_machine.shift(timedelta(hours=25))
    assert post_request(owner_client).status_code == 201


def test_limit_is_per_sender(partner_client, three_requests):
    assert post_request(partner_client).status_code == 201


def test_offers_count_toward_no_limit(owner_client, partner_client):
    for client in (owner_client, partner_client) * 4:
        send_request(client, isOffer=True)
    assert post_request(owner_client).status_code == 201


def test_reopening_cannot_exceed_the_limit(owner_client, three_requests):
    post_action(owner_client, three_requests[0], "cancel")
    send_request(owner_client)
    response = post_action(owner_client, three_requests[0], "reopen")
    assert get_error(response) == (409, "too_many_open_requests")


@pytest.mark.django_db(transaction=True)
def test_concurrent_sends_cannot_exceed_the_limit(owner, owner_client):
    responses = run_concurrently(*(partial(post_request, ApiClient(owner)) for _ in range(6)))
    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 3
    assert list_statuses(owner_client) == ["sent"] * 3


def test_other_users_list_nothing(stranger_client, solo_client, sent_request):
    assert list_statuses(stranger_client) == list_statuses(solo_client) == []


def test_list_query_count(owner_client, three_requests, django_assert_num_queries):
    with django_assert_num_queries(2):
        list_statuses(owner_client)

from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from evenkeel.couples.services import end_couple
from evenkeel.push.gateway import PushDevice, get_push_gateway
from evenkeel.push.selectors import is_reachable_by_push
from evenkeel.push.tasks import deliver_due_pushes, deliver_push
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner, remove_unread_items
from testing.api import ApiClient
from testing.concurrency import run_concurrently

ITEM_ID = uuid4()
PARTNER_DEVICE = {"token": "partner-token", "platform": "android"}


@pytest.fixture
def send_feeling(owner, pushes, django_capture_on_commit_callbacks):
    def send():
        with django_capture_on_commit_callbacks(execute=True):
            notify_partner(sender=owner, kind=UnreadKind.FEELING, item_id=ITEM_ID)

    return send


@pytest.fixture
def overnight_push(send_feeling, partner_client, time_machine):
    """Sends a feeling at 23:00 in New York, then moves to 07:00, when quiet hours end."""
    partner_client.patch("/me", {"quietStart": "22:00", "quietEnd": "07:00"})
    time_machine.move_to("2026-01-13T04:00:00Z")
    send_feeling()
    time_machine.move_to("2026-01-13T12:00:00Z")


def test_token_registered_three_times_gets_one_push(partner, send_feeling, pushes):
    for _ in range(3):
        ApiClient(partner).put("/me/push-token", PARTNER_DEVICE)
    send_feeling()
    assert [push.devices for push in pushes] == [[PushDevice(**PARTNER_DEVICE)]]


def test_token_is_registered_with_the_gateway(partner, pushes):
    assert get_push_gateway().user_id_by_token["partner-token"] == partner.id


def test_token_moves_to_the_phones_next_user(partner, solo, solo_client, pushes):
    solo_client.put("/me/push-token", PARTNER_DEVICE)
    assert (is_reachable_by_push(partner.id), is_reachable_by_push(solo.id)) == (False, True)


def test_nobody_is_reachable_without_a_gateway(partner, pushes, settings):
    settings.PUSH_GATEWAY = ""
    get_push_gateway.cache_clear()
    assert not is_reachable_by_push(partner.id)


def test_push_waits_for_the_end_of_quiet_hours(overnight_push, pushes):
    assert not pushes
    deliver_due_pushes()
    assert len(pushes) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_deliver_once(overnight_push, pushes):
    run_concurrently(*[deliver_due_pushes] * 3)
    assert len(pushes) == 1


def test_sign_out_stops_a_delayed_push(overnight_push, partner_client, pushes):
    partner_client.post("/auth/logout")
    deliver_due_pushes()
    assert not pushes


def test_unpairing_stops_a_delayed_push(overnight_push, couple, owner, pushes):
    end_couple(leaver=owner, couple_id=couple.id)
    deliver_due_pushes()
    assert not pushes


def test_withdrawing_the_item_stops_a_delayed_push(overnight_push, pushes):
    remove_unread_items(item_id=ITEM_ID)
    deliver_due_pushes()
    assert not pushes


def test_push_is_retried_after_a_gateway_failure(send_feeling, pushes, time_machine):
    with patch.object(get_push_gateway(), "send_notification", side_effect=ConnectionError):
        send_feeling()
    time_machine.move_to(timezone.now() + timedelta(minutes=6))
    deliver_due_pushes()
    assert len(pushes) == 1


def test_push_survives_an_unreachable_broker(send_feeling, pushes):
    with patch.object(deliver_push, "delay", side_effect=OperationalError):
        send_feeling()
    deliver_due_pushes()
    assert len(pushes) == 1

from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from evenkeel.couples.services import end_couple
from testing.api import ApiClient
from testing.concurrency import run_concurrently
from testing.entries import list_entries, log_entry
from testing.factories import make_user, pair_users


def pair_with_new_partner(user):
    new_partner = make_user()
    pair_users(new_partner, user)
    return ApiClient(new_partner)


def log_old_solo_entry(client):
    return log_entry(client, coupleId=None, doneAt=timezone.now() - timedelta(days=8))


def test_this_weeks_solo_entries_join_the_couple(solo, solo_client):
    for _ in range(3):
        log_entry(solo_client)
    assert len(list_entries(pair_with_new_partner(solo))) == 3


def test_earlier_solo_entry_stays_with_its_author(solo, solo_client):
    entry = log_old_solo_entry(solo_client)
    assert list_entries(pair_with_new_partner(solo), weekKey=entry["weekKey"]) == []
    assert list_entries(solo_client, weekKey=entry["weekKey"]) == [entry]


def test_queued_solo_entry_of_this_week_joins_the_couple(couple, owner_client):
    assert log_entry(owner_client, coupleId=None)["coupleId"] == str(couple.id)


def test_queued_solo_entry_of_an_earlier_week_stays_solo(owner_client):
    assert log_old_solo_entry(owner_client)["coupleId"] is None


def test_solo_entry_moved_into_this_week_joins_the_couple(owner_client, partner_client):
    entry = log_old_solo_entry(owner_client)
    owner_client.patch(f"/entries/{entry['id']}", {"doneAt": timezone.now()})
    assert len(list_entries(partner_client)) == 1


@pytest.mark.django_db(transaction=True)
def test_entries_logged_during_pairing_join_the_couple(solo):
    requests = [partial(log_entry, ApiClient(solo), coupleId=None) for _ in range(4)]
    new_partner_client, *_ = run_concurrently(partial(pair_with_new_partner, solo), *requests)
    assert len(list_entries(new_partner_client)) == 4


def test_entry_for_an_ended_couple_is_visible_to_its_author_only(
    couple, partner, owner_client, partner_client
):
    end_couple(leaver=partner, couple_id=couple.id)
    entry = log_entry(owner_client, coupleId=couple.id)
    assert list_entries(owner_client) == [entry]
    assert list_entries(partner_client) == []


def test_new_partner_sees_nothing_of_an_earlier_couple(couple, owner, owner_client):
    log_entry(owner_client)
    end_couple(leaver=owner, couple_id=couple.id)
    new_partner_client = pair_with_new_partner(owner)
    log_entry(owner_client, coupleId=couple.id)
    assert list_entries(new_partner_client) == []

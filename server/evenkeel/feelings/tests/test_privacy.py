import pytest

from evenkeel.couples.services import end_couple
from evenkeel.feelings.tests.helpers import edit_feeling, express_feeling, list_feelings
from evenkeel.push.models import PendingPush
from testing.factories import pair_users
from testing.unread_items import list_unread_kinds


def withdraw_feeling(client, feeling):
    return edit_feeling(client, feeling, isPrivate=True)


def delete_feeling(client, feeling):
    return client.delete(f"/feelings/{feeling['id']}")


@pytest.fixture(params=[withdraw_feeling, delete_feeling])
def remove_feeling(request):
    return request.param


def test_private_feeling_is_listed_for_its_author_only(owner_client, partner_client):
    feeling = express_feeling(owner_client, isPrivate=True)
    assert (list_feelings(owner_client), list_feelings(partner_client)) == ([feeling], [])


def test_private_feeling_is_a_404_for_the_partner(owner_client, partner_client):
    feeling = express_feeling(owner_client, isPrivate=True)
    assert partner_client.get(f"/feelings/{feeling['id']}").status_code == 404


def test_private_feeling_sends_no_event_or_push(
    owner_client, partner, pushes, events, remove_feeling
):
    remove_feeling(owner_client, express_feeling(owner_client, isPrivate=True))
    assert not events[partner.id]
    assert not pushes


def test_sharing_later_notifies_once(owner_client, partner_client, pushes):
    feeling = express_feeling(owner_client, isPrivate=True)
    for _ in range(2):
        edit_feeling(owner_client, feeling, isPrivate=False)
    assert (list_unread_kinds(partner_client), len(pushes)) == (["feeling"], 1)


def test_feeling_shared_later_leads_the_timeline(owner_client, partner_client):
    earlier = express_feeling(owner_client, isPrivate=True)
    express_feeling(owner_client)
    edit_feeling(owner_client, earlier, isPrivate=False)
    assert list_feelings(partner_client)[0]["id"] == earlier["id"]


def test_retried_share_does_not_undo_a_later_withdrawal(owner_client, partner_client):
    feeling = express_feeling(owner_client)
    withdraw_feeling(owner_client, feeling)
    edit_feeling(owner_client, feeling, isPrivate=False, editedAt="2026-01-05T12:00:00Z")
    assert list_feelings(partner_client) == []


def test_author_keeps_a_withdrawn_feeling(owner_client):
    feeling = express_feeling(owner_client)
    withdraw_feeling(owner_client, feeling)
    assert list_feelings(owner_client) == [{**feeling, "isPrivate": True}]


def test_removed_feeling_leaves_nothing_to_read(owner_client, partner_client, remove_feeling):
    remove_feeling(owner_client, express_feeling(owner_client))
    assert list_feelings(partner_client) == list_unread_kinds(partner_client) == []


def test_removal_updates_the_partners_open_app(owner_client, partner, events, remove_feeling):
    feeling = express_feeling(owner_client)
    events.clear()
    remove_feeling(owner_client, feeling)
    assert ("feelings", feeling["id"]) in events[partner.id]


def test_removed_feeling_leaves_no_delayed_push(
    owner_client, partner_client, pushes, time_machine, remove_feeling
):
    partner_client.patch("/me", {"quietStart": "22:00", "quietEnd": "07:00"})
    time_machine.move_to("2026-01-13T04:00:00Z")
    feeling = express_feeling(owner_client)
    assert PendingPush.objects.exists()
    remove_feeling(owner_client, feeling)
    assert not PendingPush.objects.exists()


def test_partner_cannot_remove_a_feeling(owner_client, partner_client, remove_feeling):
    assert remove_feeling(partner_client, express_feeling(owner_client)).status_code == 404


def test_new_partner_gets_no_event_for_an_earlier_feeling(
    couple, owner, owner_client, solo, events
):
    feeling = express_feeling(owner_client)
    end_couple(leaver=owner, couple_id=couple.id)
    pair_users(owner, solo)
    delete_feeling(owner_client, feeling)
    assert events[solo.id] == []

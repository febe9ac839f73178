import pytest

from evenkeel.help_requests.models import HelpRequest
from evenkeel.pacts.models import Pact
from evenkeel.privacy.tests.helpers import post_leave
from evenkeel.push.models import PendingPush
from evenkeel.unread_items.models import UnreadItem
from testing.api import get_error
from testing.entries import list_entries
from testing.pacts import list_occurrences


def test_response_is_the_solo_leaver(sam):
    user = post_leave(sam.client, sam.couple).json()
    assert (user["coupleId"], user["couple"], user["partner"]) == (None, None, None)


def test_partners_app_is_told(alex, sam, events):
    post_leave(sam.client, sam.couple)
    assert ("me", str(sam.couple.id)) in events[alex.user.id]


def test_open_request_closes(alex, sam):
    post_leave(sam.client, sam.couple)
    assert HelpRequest.objects.get(id=alex.record_ids["open_request"]).status == "canceled"


def test_pacts_end(sam):
    post_leave(sam.client, sam.couple)
    assert set(Pact.objects.values_list("status", flat=True)) == {"ended"}


def test_no_pact_alert_remains(alex, sam):
    assert list_occurrences(alex.client)
    post_leave(sam.client, sam.couple)
    assert list_occurrences(alex.client) == []


def test_card_that_the_leaver_voted_for_never_opens(alex, sam):
    reveal_path = f"/surprise-cards/{sam.record_ids['sealed_card']}/reveal"
    sam.client.post(reveal_path)
    post_leave(sam.client, sam.couple)
    assert alex.client.post(reveal_path).status_code == 404


def test_no_unread_item_survives(sam):
    assert UnreadItem.objects.exists()
    post_leave(sam.client, sam.couple)
    assert not UnreadItem.objects.exists()


def test_no_delayed_push_survives(alex, sam):
    alex.client.patch("/me", {"quietStart": "09:00", "quietEnd": "18:00"})
    sam.client.post(f"/surprise-cards/{sam.record_ids['sealed_card']}/reveal")
    assert PendingPush.objects.exists()
    post_leave(sam.client, sam.couple)
    assert not PendingPush.objects.exists()


@pytest.mark.parametrize("member_index", [0, 1], ids=["remaining partner", "leaver"])
def test_each_keeps_only_their_own_entries(members, sam, member_index):
    member = members[member_index]
    expected = [
        entry for entry in list_entries(member.client) if entry["userId"] == str(member.user.id)
    ]
    post_leave(sam.client, sam.couple)
    assert list_entries(member.client) == expected


def test_second_leave_is_refused(alex, sam):
    post_leave(sam.client, sam.couple)
    assert get_error(post_leave(alex.client, sam.couple)) == (409, "couple_ended")

from copy import deepcopy
from uuid import uuid4

import pytest

from evenkeel.couples.selectors import CoupleEndedError, lock_active_couple
from evenkeel.couples.services import end_couple


def test_both_users_become_solo(couple, owner, owner_client, partner_client):
    end_couple(leaver=owner, couple_id=couple.id)
    assert owner_client.get("/me").json()["couple"] is None
    assert partner_client.get("/me").json()["couple"] is None


def test_ended_couple_keeps_its_history(couple, owner, partner):
    end_couple(leaver=partner, couple_id=couple.id)
    couple.refresh_from_db()
    assert (couple.member_ids, couple.left_by) == ([owner.id, partner.id], partner)
    assert couple.ended_at is not None


def test_write_authenticated_before_the_end_is_refused(couple, owner, partner):
    stale_owner = deepcopy(owner)
    assert stale_owner.active_couple == couple
    end_couple(leaver=partner, couple_id=couple.id)
    with pytest.raises(CoupleEndedError):
        lock_active_couple(user=stale_owner, couple_id=couple.id)


def test_stranger_cannot_end_a_couple(couple, stranger):
    with pytest.raises(CoupleEndedError):
        end_couple(leaver=stranger, couple_id=couple.id)


def test_reference_to_a_couple_does_not_make_a_third_member(couple, solo):
    couple.current_members.add(solo)
    assert solo.active_couple is None


@pytest.mark.parametrize("path", ["/gratitude", "/moments", "/surprise-cards", "/thank-yous"])
def test_former_partner_gets_no_event_for_a_delete(
    couple, owner_client, partner, partner_client, events, path
):
    body = {"id": uuid4(), "coupleId": couple.id, "text": "Soup", "content": "Soup"}
    record = owner_client.post(path, body).json()
    partner_client.post("/couples/leave", {"coupleId": couple.id})
    events.clear()
    owner_client.delete(f"{path}/{record['id']}")
    assert events[partner.id] == []

import pytest

from evenkeel.pacts.services import delete_pact
from evenkeel.pacts.tests.helpers import get_pact, list_pacts
from testing.api import get_error
from testing.concurrency import run_concurrently, run_overlapping
from testing.pacts import edit_pact, post_pact_action
from testing.unread_items import list_unread_kinds


def test_partners_agreement_activates_the_pact(proposal, partner_client, couple):
    pact = post_pact_action(partner_client, proposal, "agree").json()

    assert pact["status"] == "active"
    assert pact["agreedBy"] == [str(user_id) for user_id in couple.member_ids]


def test_proposers_own_agreement_does_not_activate_the_pact(proposal, owner_client):
    assert post_pact_action(owner_client, proposal, "agree").json()["status"] == "proposed"


def test_repeated_agreement_sends_one_push(proposal, partner_client, pushes):
    post_pact_action(partner_client, proposal, "agree")
    response = post_pact_action(partner_client, proposal, "agree")

    assert (response.status_code, len(pushes)) == (200, 1)


def test_agreement_replaces_the_unread_proposal(proposal, owner_client, partner_client):
    post_pact_action(partner_client, proposal, "agree")

    assert list_unread_kinds(partner_client) == []
    assert list_unread_kinds(owner_client) == ["pact_update"]


@pytest.mark.parametrize("action", ["agree", "decline"])
def test_answer_to_a_stale_revision_is_refused(proposal, owner_client, partner_client, action):
    edit_pact(owner_client, proposal, time="06:00")

    assert get_error(post_pact_action(partner_client, proposal, action)) == (409, "stale_revision")


def test_edit_of_a_stale_revision_is_refused(pact, owner_client, partner_client):
    edit_pact(owner_client, pact, time="06:00")

    assert get_error(edit_pact(partner_client, pact, time="07:00")) == (409, "stale_revision")


@pytest.mark.django_db(transaction=True)
def test_agreement_during_an_edit_never_activates_unseen_terms(
    proposal, owner_client, partner_client
):
    run_concurrently(
        lambda: edit_pact(owner_client, proposal, time="06:00"),
        lambda: post_pact_action(partner_client, proposal, "agree"),
    )

    pact = get_pact(owner_client, proposal)
    assert (pact["time"], pact["status"]) == ("06:00", "proposed")


def test_edit_returns_the_pact_to_proposed(pact, partner_client, partner):
    edited = edit_pact(partner_client, pact, time="16:00").json()

    assert (edited["status"], edited["agreedBy"]) == ("proposed", [str(partner.id)])


def test_edit_without_a_change_keeps_the_agreement(pact, owner_client):
    assert edit_pact(owner_client, pact, title=" School pickup ", time="15:00").json() == pact


def test_consecutive_edits_are_compared_with_the_agreed_terms(pact, owner_client):
    edited = edit_pact(owner_client, pact, time="16:00").json()

    assert edit_pact(owner_client, edited, time="17:00").json()["previousTerms"]["time"] == "15:00"


def test_counterproposal_is_compared_with_the_proposal(pact, owner_client, partner_client):
    edited = edit_pact(owner_client, pact, time="16:00").json()

    counterproposal = edit_pact(partner_client, edited, time="17:00").json()

    assert counterproposal["previousTerms"]["time"] == "16:00"


def test_declined_new_pact_stays_listed(proposal, owner_client, partner_client):
    post_pact_action(partner_client, proposal, "decline")

    assert [pact["status"] for pact in list_pacts(owner_client)] == ["declined"]


def test_declined_edit_restores_the_agreed_pact(pact, owner_client, partner_client, partner):
    changes = {"title": "Pay the bills", "time": "16:00", "ownerUserId": str(partner.id)}
    edited = edit_pact(owner_client, pact, **changes).json()

    restored = post_pact_action(partner_client, edited, "decline").json()

    assert restored == {**pact, "revision": 3, "lastChange": "declined"}


def test_proposers_decline_is_a_withdrawal(pact, owner_client):
    edited = edit_pact(owner_client, pact, time="16:00").json()

    assert post_pact_action(owner_client, edited, "decline").json()["lastChange"] == "withdrawn"


def test_resuming_needs_agreement(pact, owner_client, partner_client):
    post_pact_action(partner_client, pact, "pause")

    resumed = post_pact_action(owner_client, pact, "resume").json()

    assert (resumed["status"], resumed["lastChange"]) == ("proposed", "resumed")


def test_declined_resumption_stays_paused(pact, owner_client, partner_client):
    post_pact_action(partner_client, pact, "pause")
    resumed = post_pact_action(owner_client, pact, "resume").json()

    assert post_pact_action(partner_client, resumed, "decline").json()["status"] == "paused"


def test_paused_pact_cannot_be_activated_by_one_partner(pact, owner_client):
    paused = post_pact_action(owner_client, pact, "pause").json()

    assert get_error(post_pact_action(owner_client, paused, "agree")) == (409, "wrong_pact_status")


@pytest.mark.parametrize(
    ("send_change", "expected_kind"),
    [
        (lambda client, pact: edit_pact(client, pact, minutes=5), "pact_proposal"),
        (lambda client, pact: post_pact_action(client, pact, "pause"), "pact_update"),
        (lambda client, pact: client.delete(f"/pacts/{pact['id']}"), "pact_update"),
    ],
    ids=["edit", "pause", "delete"],
)
def test_change_gives_the_partner_an_unread_item_and_a_push(
    pact, owner_client, partner_client, pushes, send_change, expected_kind
):
    send_change(owner_client, pact)

    assert (list_unread_kinds(partner_client), len(pushes)) == ([expected_kind], 1)


def test_change_is_published_to_both_partners(pact, owner_client, couple, events):
    post_pact_action(owner_client, pact, "pause")

    assert all(("pacts", pact["id"]) in events[user_id] for user_id in couple.member_ids)


def test_deleted_pact_is_not_listed(pact, owner_client, partner_client):
    partner_client.delete(f"/pacts/{pact['id']}")

    assert list_pacts(owner_client) == []


def test_deleted_pact_stays_readable_for_its_unread_item(pact, owner_client, partner_client):
    partner_client.delete(f"/pacts/{pact['id']}")

    deleted = get_pact(owner_client, pact)
    assert (deleted["title"], deleted["lastChange"]) == ("School pickup", "deleted")


def test_deleted_pact_cannot_be_edited(pact, owner_client):
    owner_client.delete(f"/pacts/{pact['id']}")

    assert edit_pact(owner_client, pact, time="16:00").status_code == 404


def test_repeated_delete_succeeds(pact, owner_client):
    owner_client.delete(f"/pacts/{pact['id']}")

    assert owner_client.delete(f"/pacts/{pact['id']}").status_code == 204


@pytest.mark.django_db(transaction=True)
def test_delete_during_the_partners_delete_succeeds(pact, owner, partner_client):
    response = run_overlapping(
        lambda: delete_pact(user=owner, pact_id=pact["id"]),
        lambda: partner_client.delete(f"/pacts/{pact['id']}"),
    )
    assert response.status_code == 204

"""What deleting an account does at once, while its purge has not run."""

import pytest

from evenkeel.accounts.models import User
from evenkeel.accounts.tests.identities import build_provider_proof, make_provider_user
from evenkeel.privacy.tasks import dispatch_pending_purges
from evenkeel.privacy.tests.helpers import PASSWORD_PROOF
from testing.api import ApiClient, get_error
from testing.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def _drop_enqueued_purge(monkeypatch):
    monkeypatch.setattr("evenkeel.privacy.views.enqueue_task", lambda task, **arguments: None)


def delete_account(client):
    return client.post("/me/delete", PASSWORD_PROOF)


def test_wrong_password_deletes_nothing(owner_client):
    response = owner_client.post("/me/delete", {"password": "wrong"})
    assert get_error(response) == (400, "wrong_password")
    assert owner_client.get("/me").json()["partner"]


def test_every_session_ends(owner, owner_client):
    other_device = ApiClient(owner)
    delete_account(owner_client)
    assert [client.get("/me").status_code for client in (owner_client, other_device)] == [401, 401]


def test_partner_becomes_solo(owner_client, partner_client):
    delete_account(owner_client)
    assert partner_client.get("/me").json()["partner"] is None


def test_password_no_longer_signs_in(owner, owner_client, anonymous_client):
    delete_account(owner_client)
    response = anonymous_client.post("/auth/login", {"email": owner.email, **PASSWORD_PROOF})
    assert get_error(response) == (400, "invalid_credentials")


def test_email_is_free(owner, owner_client, anonymous_client):
    delete_account(owner_client)
    response = anonymous_client.post("/auth/signup", {"email": owner.email, **PASSWORD_PROOF})
    assert response.status_code == 201


def test_open_invite_stops_working(solo_client):
    code = solo_client.post("/couples").json()["inviteCode"]
    delete_account(solo_client)
    response = ApiClient(make_provider_user()).post("/couples/join", {"code": code})
    assert get_error(response) == (404, "invite_not_found")


def test_fresh_provider_sign_in_confirms_it(db):
    client = ApiClient(make_provider_user())
    assert client.post("/me/delete", build_provider_proof()).status_code == 204
    assert get_error(client.get("/me")) == (401, "session_ended")


def test_provider_identity_opens_a_new_account(anonymous_client):
    user = make_provider_user()
    ApiClient(user).post("/me/delete", build_provider_proof())
    sign_in = anonymous_client.post("/auth/platform", build_provider_proof()).json()
    assert sign_in["user"]["id"] != str(user.id)


def test_periodic_task_runs_the_purge(owner, owner_client):
    delete_account(owner_client)
    dispatch_pending_purges()
    assert not User.objects.filter(id=owner.id).exists()


@pytest.mark.django_db(transaction=True)
def test_both_partners_can_delete_at_once(owner_client, partner_client):
    responses = run_concurrently(
        lambda: delete_account(owner_client), lambda: delete_account(partner_client)
    )
    assert [response.status_code for response in responses] == [204, 204]

import pytest

from dev.identity_issuer import LocalKeyClient
from evenkeel.accounts.tests.identities import build_provider_proof, make_provider_user
from testing.api import ApiClient, get_error, get_invalid_fields
from testing.concurrency import spy_on_connections
from testing.factories import PASSWORD

NEW_PASSWORD = "a quieter harbor"


@pytest.fixture
def provider_client(db):
    return ApiClient(make_provider_user())


def change_password(client, **proof):
    return client.post("/me/password", {"newPassword": NEW_PASSWORD, **proof})


def test_changed_password_signs_in(solo, solo_client, anonymous_client):
    change_password(solo_client, password=PASSWORD)
    response = anonymous_client.post("/auth/login", {"email": solo.email, "password": NEW_PASSWORD})
    assert response.status_code == 200


def test_password_change_ends_only_the_other_sessions(solo, solo_client):
    other_device = ApiClient(solo)
    change_password(solo_client, password=PASSWORD)
    assert (solo_client.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_wrong_password_is_refused(solo_client):
    assert get_error(change_password(solo_client, password="wrong")) == (400, "wrong_password")


@pytest.mark.parametrize("proof", [{}, {"password": ""}, {"provider": "google"}])
def test_missing_proof_is_refused(solo_client, proof):
    assert get_invalid_fields(change_password(solo_client, **proof)) == {"password"}


def test_attempts_are_limited(solo_client):
    for _ in range(10):
        change_password(solo_client, password="wrong")
    assert get_error(change_password(solo_client, password=PASSWORD)) == (429, "throttled")


def test_fresh_provider_token_lets_a_user_add_a_password(provider_client):
    assert change_password(provider_client, **build_provider_proof()).json()["hasPassword"]


def test_another_subjects_token_is_refused(provider_client):
    response = change_password(provider_client, **build_provider_proof(sub="someone-else"))
    assert get_error(response) == (400, "wrong_identity")


def test_only_the_users_own_providers_are_offered(provider_client):
    clients = provider_client.get("/me/providers").json()["results"]
    assert [client["provider"] for client in clients] == ["google"]


@pytest.mark.django_db(transaction=True)
def test_signing_key_lookup_holds_no_database_connection(provider_client, monkeypatch):
    held_connections = spy_on_connections(monkeypatch, LocalKeyClient, "get_signing_key_from_jwt")
    change_password(provider_client, **build_provider_proof())
    assert held_connections == [None]

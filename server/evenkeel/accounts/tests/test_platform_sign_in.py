import json
import time
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from dev.identity_issuer import LOCAL_PROVIDERS, build_key_set
from evenkeel.accounts.tasks import delete_expired_secrets
from evenkeel.accounts.tests.identities import PROVIDER_EMAIL, build_provider_proof
from testing.api import get_error

INVALID_TOKEN_ERROR = (400, "invalid_id_token")


@pytest.fixture(params=["google", "apple"])
def provider(request):
    return request.param


@pytest.fixture
def sign_in(anonymous_client):
    def post_token(provider="google", **claims):
        return anonymous_client.post("/auth/platform", build_provider_proof(provider, **claims))

    return post_token


class KeySetHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_response(200 if self.path == "/keys" else 503)
        self.end_headers()
        self.wfile.write(json.dumps(build_key_set()).encode())


@pytest.fixture
def use_key_server(settings):
    """Has the production key client fetch Google's keys from a path of a local HTTP server."""
    with HTTPServer(("127.0.0.1", 0), KeySetHandler) as server:
        Thread(target=server.serve_forever, args=[0.01]).start()

        def configure_path(path):
            jwks_url = f"http://127.0.0.1:{server.server_port}{path}"
            settings.IDENTITY_KEY_CLIENT = "jwt.PyJWKClient"
            settings.IDENTITY_PROVIDERS = {
                "google": LOCAL_PROVIDERS["google"] | {"jwks_url": jwks_url}
            }

        yield configure_path
        server.shutdown()


def test_only_configured_providers_are_listed(anonymous_client, settings):
    settings.IDENTITY_PROVIDERS = {"apple": {"client_ids": {"ios": "app.evenkeel"}}}
    expected = [{"provider": "apple", "platform": "ios", "clientId": "app.evenkeel"}]
    assert anonymous_client.get("/auth/providers").json()["results"] == expected


def test_unconfigured_provider_is_refused(sign_in, settings):
    settings.IDENTITY_PROVIDERS = {}
    assert get_error(sign_in()) == INVALID_TOKEN_ERROR


def test_first_sign_in_creates_an_account_without_a_password(anonymous_client, sign_in, provider):
    nonce = anonymous_client.post("/auth/nonce").json()["nonce"]
    user = sign_in(provider, nonce=nonce).json()["user"]
    assert (user["email"], user["hasPassword"]) == (PROVIDER_EMAIL, False)


def test_subject_identifies_the_account_after_an_email_change(sign_in):
    first_user = sign_in(sub="7").json()["user"]
    assert sign_in(sub="7", email="new@example.com").json()["user"]["id"] == first_user["id"]


def test_same_subject_at_another_provider_is_another_account(sign_in):
    google_user = sign_in("google", sub="7").json()["user"]
    apple_user = sign_in("apple", sub="7", email="other@example.com").json()["user"]
    assert apple_user["id"] != google_user["id"]


def test_matching_email_does_not_open_an_existing_account(sign_in, solo):
    assert get_error(sign_in(email=solo.email.upper())) == (409, "other_sign_in_method")


@pytest.mark.parametrize("flag", [False, "false"])
def test_unverified_email_creates_no_account(sign_in, flag):
    assert get_error(sign_in(email_verified=flag)) == (400, "email_unverified")


def test_apples_string_flag_counts_as_verified(sign_in):
    assert sign_in("apple", email_verified="true").status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.invalid"},
        {"aud": "another-app"},
        {"exp": int(time.time()) - 3600},
        {"nonce": "chosen-by-the-client"},
        {"nonce": None},
    ],
    ids=["issuer", "audience", "expiry", "foreign nonce", "no nonce"],
)
def test_token_with_a_wrong_claim_is_refused(sign_in, provider, claims):
    assert get_error(sign_in(provider, **claims)) == INVALID_TOKEN_ERROR


def test_token_with_another_tokens_signature_is_refused(anonymous_client, provider):
    content = build_provider_proof(provider)["idToken"].rpartition(".")[0]
    signature = build_provider_proof(provider)["idToken"].rpartition(".")[2]
    body = {"provider": provider, "idToken": f"{content}.{signature}"}
    assert get_error(anonymous_client.post("/auth/platform", body)) == INVALID_TOKEN_ERROR


def test_malformed_token_is_refused(anonymous_client, provider):
    body = {"provider": provider, "idToken": "not a tökén"}
    assert get_error(anonymous_client.post("/auth/platform", body)) == INVALID_TOKEN_ERROR


def test_token_works_once(anonymous_client, provider):
    body = build_provider_proof(provider)
    anonymous_client.post("/auth/platform", body)
    delete_expired_secrets()
    assert get_error(anonymous_client.post("/auth/platform", body)) == INVALID_TOKEN_ERROR


def test_nonce_expires_after_ten_minutes(anonymous_client, time_machine):
    body = build_provider_proof()
    time_machine.move_to(timedelta(minutes=11))
    assert get_error(anonymous_client.post("/auth/platform", body)) == INVALID_TOKEN_ERROR


def test_signing_keys_are_fetched_over_http(sign_in, use_key_server):
    use_key_server("/keys")
    assert sign_in().status_code == 200


def test_provider_outage_is_a_503(anonymous_client, sign_in, use_key_server):
    anonymous_client.raise_request_exception = False
    use_key_server("/outage")
    assert get_error(sign_in()) == (503, "provider_unreachable")

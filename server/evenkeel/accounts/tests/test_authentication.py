import pytest

from evenkeel.accounts.models import Session
from evenkeel.accounts.services import authenticate_user
from evenkeel.accounts.sessions import InvalidCredentialsError, start_session
from testing.api import ApiClient, get_error, get_invalid_fields
from testing.factories import PASSWORD


def sign_up(client, **fields):
    return client.post("/auth/signup", {"email": "new@example.com", "password": PASSWORD, **fields})


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


def test_signup_returns_a_working_token(anonymous_client):
    sign_in = sign_up(anonymous_client).json()
    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {sign_in['token']}")
    assert anonymous_client.get("/me").json() == sign_in["user"]


def test_new_user_is_solo_with_default_settings(anonymous_client):
    user = sign_up(anonymous_client, timezone="Europe/Berlin").json()["user"]
    expected = {
        "displayName": "",
        "timezone": "Europe/Berlin",
        "quietStart": "22:00",
        "couple": None,
    }
    assert expected.items() <= user.items()


def test_taken_email_is_refused_in_any_case(anonymous_client, solo):
    assert get_error(sign_up(anonymous_client, email=solo.email.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    ("name", "value"),
    [("email", "nobody"), ("password", "x7!kq"), ("password", "password")],
)
def test_invalid_signup_field_is_named(anonymous_client, name, value):
    assert get_invalid_fields(sign_up(anonymous_client, **{name: value})) == {name}


def test_unknown_device_timezone_does_not_block_signup(anonymous_client):
    assert sign_up(anonymous_client, timezone="GMT+05:30").json()["user"]["timezone"] == "UTC"


def test_login_ignores_case_and_spaces_in_the_email(anonymous_client, solo):
    assert log_in(anonymous_client, f" {solo.email.upper()} ").json()["user"]["id"] == str(solo.id)


def test_wrong_password_and_unknown_email_get_the_same_error(anonymous_client, solo):
    response = log_in(anonymous_client, solo.email, "wrong")
    assert get_error(response) == (400, "invalid_credentials")
    assert log_in(anonymous_client, "nobody@example.com").json() == response.json()


def test_failed_logins_are_limited_per_account(anonymous_client, solo):
    for _ in range(10):
        log_in(anonymous_client, solo.email, "wrong")
    response = log_in(anonymous_client, solo.email)
    assert get_error(response) == (429, "throttled")
    assert int(response["Retry-After"]) > 0


def test_logins_are_limited_per_address(anonymous_client, settings):
    settings.RATE_LIMIT_PER_ADDRESS = "2 per minute"
    statuses = [log_in(anonymous_client, f"{index}@example.com").status_code for index in range(3)]
    assert statuses == [400, 400, 429]


def test_successful_logins_do_not_lock_the_account(anonymous_client, solo):
    assert {log_in(anonymous_client, solo.email).status_code for _ in range(12)} == {200}


def test_logout_ends_only_that_devices_session(solo, solo_client):
    other_device = ApiClient(solo)
    solo_client.post("/auth/logout")
    assert get_error(solo_client.get("/me")) == (401, "session_ended")
    assert other_device.get("/me").status_code == 200


def test_token_is_not_stored(solo_client):
    assert solo_client.token not in str(Session.objects.values().get())


def test_password_matches_in_either_unicode_form(anonymous_client):
    sign_up(anonymous_client, password="caf\u00e9 by the harbor")
    response = log_in(anonymous_client, "new@example.com", "cafe\u0301 by the harbor")
    assert response.status_code == 200


def test_login_that_overlaps_a_password_change_gets_no_session(solo, solo_client):
    authenticated_user = authenticate_user(email=solo.email, password=PASSWORD)
    solo_client.post("/me/password", {"password": PASSWORD, "newPassword": "a quieter harbor"})
    with pytest.raises(InvalidCredentialsError):
        start_session(user=authenticated_user)

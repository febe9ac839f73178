import re
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from evenkeel.accounts.models import PasswordResetCode
from evenkeel.accounts.passwords import MAX_CODES_PER_WINDOW, change_password
from evenkeel.accounts.sessions import SessionEndedError, find_session
from evenkeel.accounts.tasks import delete_expired_secrets
from evenkeel.core.rate_limits import RateLimit
from testing.api import ApiClient, get_error, get_invalid_fields
from testing.concurrency import run_concurrently

NEW_PASSWORD = "a quieter harbor"
INVALID_CODE_ERROR = (400, "invalid_reset_code")


class Inbox(list):
    refusal_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal_count:
            self.refusal_count -= 1
            return "451 Try again later"
        self.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def inbox(settings, unused_tcp_port):
    """The messages that a local SMTP server has received."""
    messages = Inbox()
    controller = Controller(messages, "127.0.0.1", unused_tcp_port, server_hostname="localhost")
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = controller.hostname, controller.port
    controller.start()
    yield messages
    controller.stop()


@pytest.fixture
def request_code(solo, inbox):
    def request_and_read_code():
        ApiClient().post("/auth/reset-code", {"email": solo.email})
        return re.search(r"\d{6}", inbox[-1].get_content())[0]

    return request_and_read_code


@pytest.fixture
def _disable_rate_limits(monkeypatch):
    monkeypatch.setattr(RateLimit, "count_attempt", lambda *args, **kwargs: None)


def reset_password(user, code, new_password=NEW_PASSWORD):
    body = {"email": user.email, "code": code, "newPassword": new_password}
    return ApiClient().post("/auth/reset-password", body)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_code_is_mailed_to_the_account_in_any_case(anonymous_client, solo, inbox):
    anonymous_client.post("/auth/reset-code", {"email": f" {solo.email.upper()} "})
    assert [message["To"] for message in inbox] == [solo.email]


def test_unknown_address_gets_the_same_response_and_no_mail(anonymous_client, inbox):
    response = anonymous_client.post("/auth/reset-code", {"email": "nobody@example.com"})
    assert (response.status_code, inbox) == (204, [])


def test_unknown_address_gets_the_wrong_code_error(anonymous_client):
    body = {"email": "nobody@example.com", "code": "123456", "newPassword": NEW_PASSWORD}
    assert get_error(anonymous_client.post("/auth/reset-password", body)) == INVALID_CODE_ERROR


def test_new_password_signs_in(anonymous_client, solo, request_code):
    reset_password(solo, request_code())
    response = anonymous_client.post("/auth/login", {"email": solo.email, "password": NEW_PASSWORD})
    assert response.status_code == 200


@pytest.mark.parametrize("separator", [" ", "-"])
def test_code_may_contain_a_separator(solo, request_code, separator):
    code = request_code()
    assert reset_password(solo, f"{code[:3]}{separator}{code[3:]}").status_code == 200


def test_reset_ends_existing_sessions(solo, solo_client, request_code):
    reset_password(solo, request_code())
    assert solo_client.get("/me").status_code == 401


def test_code_is_not_stored(request_code):
    assert request_code() not in PasswordResetCode.objects.get().code_digest


def test_code_works_once(solo, request_code):
    code = request_code()
    reset_password(solo, code)
    assert get_error(reset_password(solo, code)) == INVALID_CODE_ERROR


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_resets_succeeds(solo, request_code):
    code = request_code()
    responses = run_concurrently(*[lambda: reset_password(solo, code)] * 2)
    assert sorted(response.status_code for response in responses) == [200, 400]


def test_code_expires_after_fifteen_minutes(solo, request_code, time_machine):
    code = request_code()
    time_machine.move_to(timedelta(minutes=16))
    assert get_error(reset_password(solo, code)) == INVALID_CODE_ERROR


def test_new_code_replaces_the_earlier_one(solo, request_code):
    earlier_code = request_code()
    request_code()
    assert get_error(reset_password(solo, earlier_code)) == INVALID_CODE_ERROR


def test_code_does_not_open_another_account(stranger, request_code):
    assert get_error(reset_password(stranger, request_code())) == INVALID_CODE_ERROR


def test_common_password_does_not_use_the_code_up(solo, request_code):
    code = request_code()
    assert get_invalid_fields(reset_password(solo, code, "password1")) == {"newPassword"}
    assert reset_password(solo, code).status_code == 200


@pytest.mark.usefixtures("_disable_rate_limits")
def test_five_wrong_attempts_revoke_the_code(solo, request_code):
    code = request_code()
    for _ in range(5):
        reset_password(solo, build_wrong_code(code))
    assert get_error(reset_password(solo, code)) == INVALID_CODE_ERROR


@pytest.mark.usefixtures("_disable_rate_limits")
def test_at_most_five_codes_are_mailed_per_day(request_code, inbox):
    for _ in range(6):
        request_code()
    assert len(inbox) == 5


def test_day_old_codes_are_deleted(request_code, time_machine):
    request_code()
    time_machine.move_to(timedelta(hours=25))
    delete_expired_secrets()
    assert not PasswordResetCode.objects.exists()


def test_overlapping_password_change_does_not_overwrite_a_reset(solo, solo_client, request_code):
    session = find_session(token=solo_client.token)
    reset_password(solo, request_code())
    with pytest.raises(SessionEndedError):
        change_password(session=session, new_password="another password")
    solo.refresh_from_db()
    assert solo.check_password(NEW_PASSWORD)


def test_mail_is_retried_after_a_temporary_failure(solo, inbox, request_code):
    inbox.refusal_count = 1
    assert reset_password(solo, request_code()).status_code == 200


def test_unsent_codes_do_not_count_toward_the_daily_limit(solo, inbox, request_code):
    inbox.refusal_count = MAX_CODES_PER_WINDOW
    ApiClient().post("/auth/reset-code", {"email": solo.email})
    assert reset_password(solo, request_code()).status_code == 200

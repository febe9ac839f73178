import logging
import os
import runpy
import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from config.base_settings import BASE_DIR
from config.celery import celery_app
from config.environment import read_ai_endpoints, read_identity_providers
from config.log_format import RedactingFormatter

# The deployment check connects to none of these addresses.
PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "DIGEST_KEY": secrets.token_urlsafe(32),
    "ALLOWED_HOSTS": "evenkeel.invalid",
    "DATABASE_URL": "postgres://database.invalid/evenkeel",
    "REDIS_URL": "redis://redis.invalid",
    "MEDIA_STORAGE_OPTIONS": '{"location": "media"}',
    "EMAIL_HOST": "smtp.invalid",
    "DEFAULT_FROM_EMAIL": "hello@evenkeel.invalid",
}


def run_deployment_check(**overrides):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=BASE_DIR,
        env=os.environ | PRODUCTION_ENVIRONMENT | overrides,
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deployment_check():
    result = run_deployment_check()
    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "ENCRYPTION_KEYS", "DIGEST_KEY"])
def test_server_refuses_to_start_without_a_secret(name):
    result = run_deployment_check(**{name: ""})
    assert result.returncode != 0
    assert name in result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "ENCRYPTION_KEYS", "DIGEST_KEY"])
def test_settings_refuse_a_malformed_secret(monkeypatch, name):
    for variable, value in (PRODUCTION_ENVIRONMENT | {name: "change-me"}).items():
        monkeypatch.setenv(variable, value)
    with pytest.raises(ImproperlyConfigured, match=name):
        runpy.run_module("config.settings")


def test_only_configured_ai_endpoints_are_present(monkeypatch):
    monkeypatch.setenv("AI_STORY_TEXT_URL", "http://model.invalid/v1")
    monkeypatch.setenv("AI_STORY_TEXT_MODEL", "writer")
    expected = {"url": "http://model.invalid/v1", "model": "writer", "api_key": ""}
    assert read_ai_endpoints() == {"story_text": expected}


def test_only_identity_providers_with_a_client_id_are_present(monkeypatch):
    monkeypatch.setenv("GOOGLE_ANDROID_CLIENT_ID", "android-client")
    providers = read_identity_providers()
    client_ids = {name: provider["client_ids"] for name, provider in providers.items()}
    assert client_ids == {"google": {"android": "android-client"}}


def test_logged_exception_omits_its_message():
    error = ValueError("private marker")
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (ValueError, error, None)})
    assert RedactingFormatter().format(record) == "Failed\nValueError"


def test_logged_task_failure_omits_the_exceptions_message(caplog):
    @celery_app.task
    def fail_with_user_text():
        raise ValueError("private marker".upper())

    fail_with_user_text.delay()
    [record] = caplog.records
    assert "PRIVATE MARKER" not in RedactingFormatter().format(record).splitlines()[0]

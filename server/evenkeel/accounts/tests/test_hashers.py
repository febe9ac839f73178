from threading import Barrier, BrokenBarrierError

import pytest
from django.contrib.auth.hashers import Argon2PasswordHasher, make_password

from config import base_settings
from evenkeel.accounts.hashers import MAX_CONCURRENT_HASHES
from testing.api import ApiClient
from testing.concurrency import run_concurrently, spy_on_connections
from testing.factories import PASSWORD, make_user


@pytest.fixture(autouse=True)
def _use_production_hasher(settings):
    settings.PASSWORD_HASHERS = base_settings.PASSWORD_HASHERS


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("path", "method_name"), [("/auth/login", "verify"), ("/me/password", "encode")]
)
def test_hashing_holds_no_database_connection(monkeypatch, path, method_name):
    user = make_user()
    held_connections = spy_on_connections(monkeypatch, Argon2PasswordHasher, method_name)
    body = {"email": user.email, "password": PASSWORD, "newPassword": "a quieter harbor"}
    assert ApiClient(user).post(path, body).status_code == 200
    assert held_connections == [None]


def test_concurrent_hashes_are_limited(monkeypatch):
    thread_count = MAX_CONCURRENT_HASHES + 1
    barrier = Barrier(thread_count, timeout=0.2)
    monkeypatch.setattr(Argon2PasswordHasher, "encode", lambda *args: barrier.wait())
    with pytest.raises(BrokenBarrierError):
        run_concurrently(*[lambda: make_password(PASSWORD)] * thread_count)

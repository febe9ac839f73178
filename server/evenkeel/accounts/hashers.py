from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore

from django.contrib.auth.hashers import Argon2PasswordHasher

from evenkeel.core.database import release_database_connection

# Each hash allocates 100 MiB, and ASGI does not limit the number of request threads.
MAX_CONCURRENT_HASHES = 2

_semaphore = BoundedSemaphore(MAX_CONCURRENT_HASHES)


class BoundedArgon2PasswordHasher(Argon2PasswordHasher):
    """Keeps a burst of sign-ins from exhausting the process's memory or its connection pool."""

    def encode(self, password: str, salt: str) -> str:
        with _limit_concurrency():
            return super().encode(password, salt)

    def verify(self, password: str, encoded: str) -> bool:
        with _limit_concurrency():
            return super().verify(password, encoded)


@contextmanager
def _limit_concurrency() -> Iterator[None]:
    release_database_connection()
    with _semaphore:
        yield

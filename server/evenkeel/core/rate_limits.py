"""Limits on attempts to guess a secret, counted atomically across processes."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache

import limits
from django.conf import settings
from limits.errors import StorageError
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter
from rest_framework.exceptions import Throttled
from rest_framework.request import Request

from evenkeel.core.encryption import compute_digest

STORAGE_TIMEOUT_SECONDS = 0.25

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    """One kind of attempt, limited by `per_account` and by RATE_LIMIT_PER_ADDRESS."""

    name: str
    per_account: str

    def count_attempt(self, request: Request, *, account: str) -> None:
        """Count an attempt before it is evaluated, and answer 429 above either limit."""
        with _tolerate_storage_error():
            self._count(settings.RATE_LIMIT_PER_ADDRESS, request.META.get("REMOTE_ADDR", ""))
            self._count(self.per_account, compute_digest(account))

    def clear_attempts(self, *, account: str) -> None:
        with _tolerate_storage_error():
            get_limiter().clear(limits.parse(self.per_account), self.name, compute_digest(account))

    def _count(self, rate: str, key: str) -> None:
        limit = limits.parse(rate)
        if not get_limiter().hit(limit, self.name, key):
            window = get_limiter().get_window_stats(limit, self.name, key)
            raise Throttled(wait=window.reset_time - time.time())


@cache
def get_limiter() -> FixedWindowRateLimiter:
    storage = storage_from_string(
        settings.RATE_LIMIT_STORAGE_URL,
        wrap_exceptions=True,
        socket_timeout=STORAGE_TIMEOUT_SECONDS,
        socket_connect_timeout=STORAGE_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


@contextmanager
def _tolerate_storage_error() -> Iterator[None]:
    try:
        yield
    except StorageError:
        logger.warning("The rate limit storage is unreachable; the attempt was not counted")

"""Admission control for HTTP requests."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any

AsgiApplication = Callable[..., Coroutine[Any, Any, None]]


class AdmissionQueue:
    """ASGI middleware that starts requests in order of arrival, `slot_count` at a time.

    Django runs each request in its own thread, and a burst of threads that compete for the GIL
    lowers throughput. A request that outlasts `slot_timeout_seconds`, such as an upload or a
    transcription, continues without its slot, so that it delays no other.
    """

    def __init__(
        self, application: AsgiApplication, *, slot_count: int, slot_timeout_seconds: float
    ) -> None:
        self._application = application
        self._slots = asyncio.Semaphore(slot_count)
        self._slot_timeout_seconds = slot_timeout_seconds

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        async with self._slots:
            request = asyncio.create_task(self._application(scope, receive, send))
            await asyncio.wait([request], timeout=self._slot_timeout_seconds)
        await request

import asyncio

import pytest

from evenkeel.core.admission import AdmissionQueue

LONG_TIMEOUT_SECONDS = 30


async def send_requests(application, *, scopes, slot_timeout_seconds=LONG_TIMEOUT_SECONDS):
    queue = AdmissionQueue(application, slot_count=1, slot_timeout_seconds=slot_timeout_seconds)
    async with asyncio.timeout(LONG_TIMEOUT_SECONDS):
        await asyncio.gather(*(queue(scope, None, None) for scope in scopes))


async def test_request_waits_for_a_free_slot():
    steps = []

    async def record_steps(scope, receive, send):
        steps.append(f"start {scope}")
        await asyncio.sleep(0.01)
        steps.append(f"end {scope}")

    await send_requests(record_steps, scopes=[1, 2])
    assert steps == ["start 1", "end 1", "start 2", "end 2"]


async def test_slow_request_does_not_block_the_next():
    finished_scopes = []
    has_response = asyncio.Event()

    async def handle_request(scope, receive, send):
        if scope == "slow":
            await has_response.wait()
        finished_scopes.append(scope)
        has_response.set()

    await send_requests(handle_request, scopes=["slow", "fast"], slot_timeout_seconds=0.01)
    assert finished_scopes == ["fast", "slow"]


async def test_error_of_the_application_reaches_the_server():
    async def raise_error(scope, receive, send):
        raise ValueError("The application failed.")

    with pytest.raises(ValueError, match="The application failed"):
        await send_requests(raise_error, scopes=[1])

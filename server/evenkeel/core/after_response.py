"""Work that a response does not wait for."""

import threading
from collections.abc import Callable

from django.core.signals import request_finished, request_started
from django.db import transaction
from django.dispatch import receiver

from evenkeel.core.database import release_database_connection


class RequestState(threading.local):
    """Django runs a request's signals and its view in one thread."""

    deferred_calls: list[Callable[[], None]] | None = None


_state = RequestState()


def run_after_response(call: Callable[[], None]) -> None:
    """Run `call` once the transaction has committed and any current request is answered."""
    transaction.on_commit(lambda: _defer_call(call))


def _defer_call(call: Callable[[], None]) -> None:
    if _state.deferred_calls is None:
        call()
    else:
        _state.deferred_calls.append(call)


@receiver(request_started)
def _start_deferring(**signal_arguments: object) -> None:
    _state.deferred_calls = []


@receiver(request_finished)
def _run_deferred_calls(**signal_arguments: object) -> None:
    """Django sends this signal even if the client disconnects before the response."""
    calls, _state.deferred_calls = _state.deferred_calls, None
    for call in calls or []:
        call()
        release_database_connection()  # Django has already released the request's own.

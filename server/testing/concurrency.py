"""Helpers for tests that are marked `django_db(transaction=True)`."""

from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier

from django.db import connection, transaction

POLL_INTERVAL_SECONDS = 0.01


def run_concurrently(*functions):
    """Start `functions` together and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return _run_and_disconnect(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_overlapping(first_function, second_function):
    """Commit the writes of `first_function` only once `second_function` is blocked or done."""
    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            first_function()
            future = executor.submit(_run_and_disconnect, second_function)
            while not future.done() and not _is_blocking_another_connection():
                wait([future], timeout=POLL_INTERVAL_SECONDS)
        return future.result()


def spy_on_connections(monkeypatch, target_class, method_name):
    """Return a list that gets the pooled connection, or None, held at each call of the method."""
    original_method = getattr(target_class, method_name)
    held_connections = []

    def record_connection(*args, **kwargs):
        held_connections.append(connection.connection)
        return original_method(*args, **kwargs)

    monkeypatch.setattr(target_class, method_name, record_connection)
    return held_connections


def _run_and_disconnect(function):
    try:
        return function()
    finally:
        connection.close()


def _is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0

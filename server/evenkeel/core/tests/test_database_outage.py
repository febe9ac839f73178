import psycopg
import pytest
from django.db import connection
from rest_framework.test import APIClient

from testing.api import get_error

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def _end_pooled_connections():
    """End this process's database sessions unnoticed, as a restart of PostgreSQL does."""
    connection.close()
    connection.close_pool()
    connection.pool.open(wait=True)
    with connection.pool.connection() as first, connection.pool.connection() as second:
        process_ids = [first.info.backend_pid, second.info.backend_pid]
    with psycopg.connect(**connection.get_connection_params()) as other_connection:
        for process_id in process_ids:
            other_connection.execute("SELECT pg_terminate_backend(%s, 5000)", [process_id])
    yield
    connection.close()


def test_lost_connection_is_a_retryable_error():
    assert get_error(request_health()) == (503, "database_unavailable")


def test_only_the_first_request_after_a_restart_fails():
    request_health()
    assert request_health().status_code == 200


def request_health():
    response = APIClient(raise_request_exception=False).get("/api/v1/health")
    connection.close()  # The test client omits this step of a real request.
    return response

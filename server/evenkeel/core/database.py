from django.db import connection


def release_database_connection() -> None:
    """Return the connection to the pool before slow work. The next query takes another."""
    if not connection.in_atomic_block:
        connection.close()


def replace_broken_connections() -> None:
    """After PostgreSQL restarts, each pooled connection would otherwise fail one request."""
    connection.pool.check()  # type: ignore[attr-defined]

from django.db import connection


def release_database_connection() -> None:
    """Return the connection to the pool before slow work. The next query takes another."""
    if not connection.in_atomic_block:
        connection.close()

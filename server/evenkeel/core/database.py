from typing import Any

from django.db import connection
from django.db.models import FloatField, Func


class PosixTime(Func):
    """A timestamp in seconds, for reading many rows: Django parses each timestamp in Python."""

    template = "date_part('epoch', %(expressions)s)"
    output_field = FloatField()


def execute_sql(sql: str, **parameters: Any) -> list[tuple[Any, ...]]:
    """Run one of the statements that most writes share, without the ORM's time to compile it."""
    with connection.cursor() as cursor:
        cursor.execute(sql, parameters)
        return cursor.fetchall() if cursor.description else []


def release_database_connection() -> None:
    """Return the connection to the pool before slow work. The next query takes another."""
    if not connection.in_atomic_block:
        connection.close()


def replace_broken_connections() -> None:
    """After PostgreSQL restarts, each pooled connection would otherwise fail one request."""
    connection.pool.check()  # type: ignore[attr-defined]

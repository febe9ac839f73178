"""Reading any model's rows in bounded memory, for exports, purges and key rotation."""

from collections.abc import Iterator, Sequence
from typing import Any

from django.db.models import Model, Q, QuerySet

from evenkeel.core.fields import EncryptedJSONField, EncryptedTextField
from evenkeel.core.media import EncryptedFileField

BATCH_SIZE = 500

Row = dict[str, Any]


def list_file_fields(model: type[Model]) -> list[str]:
    return [field.name for field in model._meta.fields if isinstance(field, EncryptedFileField)]


def list_encrypted_fields(model: type[Model]) -> list[str]:
    field_classes = (EncryptedTextField, EncryptedJSONField)
    return [field.name for field in model._meta.fields if isinstance(field, field_classes)]


def iterate_rows(rows: QuerySet[Any, Any], *, ordering: Sequence[str]) -> Iterator[Row]:
    """Yield the dictionaries of `rows` by keyset pagination. `ordering` must be unique.

    Unlike `QuerySet.iterator`, this holds no cursor, and so no connection, between batches.
    """
    rows = rows.order_by(*ordering)
    batch = list(rows[:BATCH_SIZE])
    while len(batch) == BATCH_SIZE:
        yield from batch
        batch = list(rows.filter(_build_keyset_condition(batch[-1], ordering))[:BATCH_SIZE])
    yield from batch


def _build_keyset_condition(last_row: Row, ordering: Sequence[str]) -> Q:
    """Match the rows that sort after `last_row`. The leading `>=` lets an index bound the scan."""
    name, *remaining_names = ordering
    is_greater = Q(**{f"{name}__gt": last_row[name]})
    if not remaining_names:
        return is_greater
    is_greater_or_equal = Q(**{f"{name}__gte": last_row[name]})
    return is_greater_or_equal & (is_greater | _build_keyset_condition(last_row, remaining_names))

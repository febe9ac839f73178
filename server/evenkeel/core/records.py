"""Create, edit and delete for records whose requests may be repeated, late or concurrent.

Call these functions inside `transaction.atomic`: their locks last until the commit.
"""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from django.contrib.auth.base_user import AbstractBaseUser
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import NotFound

from evenkeel.core.database import execute_sql
from evenkeel.core.errors import DomainError
from evenkeel.core.models import UserRecord

Record = TypeVar("Record", bound=UserRecord)

IS_ID_USED_SQL = """
    SELECT EXISTS (SELECT FROM {table_name} WHERE id = %(id)s)
        OR EXISTS (SELECT FROM core_tombstone WHERE user_id = %(user_id)s AND record_id = %(id)s)
"""
ADD_TOMBSTONE_SQL = """
    INSERT INTO core_tombstone (user_id, record_id) VALUES (%(user_id)s, %(id)s)
    ON CONFLICT DO NOTHING
"""


def find_repeated_create(
    model: type[Record], *, user: AbstractBaseUser, record_id: UUID
) -> Record | None:
    """Return the record that an earlier create stored, or None if the caller may insert it."""
    _lock_record_id(record_id)
    if not _is_id_used(model, user=user, record_id=record_id):
        return None
    record = model._default_manager.filter(id=record_id).first()
    if record is None:
        raise DomainError("record_deleted", "The record with this id was deleted.", status=410)
    if record.user_id != user.pk:
        raise DomainError("id_conflict", "Another user's record has this id.")
    return record


def lock_own_record(
    records: QuerySet[Record], *, user: AbstractBaseUser, record_id: UUID
) -> Record:
    """Return the record of `records` that `user` may edit; any other id is a 404."""
    locked_records = records.select_for_update(of=["self"], no_key=True)
    return get_object_or_404(locked_records, id=record_id, user_id=user.pk)


def apply_edit(
    record: UserRecord, *, changes: Mapping[str, Any], edited_at: datetime | None
) -> set[str]:
    """Set each field of `changes` that has no later edit, and return the names of those set.

    `record` comes from `lock_own_record`, and the caller saves it.
    """
    edit_time = (edited_at or timezone.now()).timestamp()
    applied_names = {name for name in changes if record.field_edit_times.get(name, 0) <= edit_time}
    for name in applied_names:
        setattr(record, name, changes[name])
        record.field_edit_times[name] = edit_time
    return applied_names


def delete_own_record(
    model: type[Record], *, user: AbstractBaseUser, record_id: UUID
) -> Record | None:
    """Delete and return the record, or return None if it is gone or has not arrived yet."""
    _lock_record_id(record_id)
    # The row lock waits for a concurrent edit, or for a record that will refer to this one.
    record = model._default_manager.select_for_update().filter(id=record_id).first()
    if record and record.user_id != user.pk:
        raise NotFound
    execute_sql(ADD_TOMBSTONE_SQL, id=record_id, user_id=user.pk)
    if record:
        record.delete()
        record.id = record_id  # Django clears the primary key of a deleted instance.
    return record


def _is_id_used(model: type[UserRecord], *, user: AbstractBaseUser, record_id: UUID) -> bool:
    """Return whether a record of any user, or a tombstone of `user`, has `record_id`."""
    sql = IS_ID_USED_SQL.format(table_name=model._meta.db_table)
    [(is_used,)] = execute_sql(sql, id=record_id, user_id=user.pk)
    return bool(is_used)


def _lock_record_id(record_id: UUID) -> None:
    """Take an advisory lock, which needs no existing row."""
    execute_sql("SELECT pg_advisory_xact_lock(uuid_hash_extended(%(id)s, 0))", id=record_id)

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.events import publish_event
from evenkeel.core.records import (
    apply_edit,
    delete_own_record,
    find_repeated_create,
    lock_own_record,
)
from evenkeel.todos.models import Todo


@transaction.atomic
def create_todo(
    *,
    user: User,
    id: UUID,
    title: str,
    due_at: datetime | None = None,
    remind_at: datetime | None = None,
) -> Todo:
    if existing_todo := find_repeated_create(Todo, user=user, record_id=id):
        return existing_todo
    todo = Todo.objects.create(id=id, user=user, title=title, due_at=due_at, remind_at=remind_at)
    _publish_change(todo)
    return todo


@transaction.atomic
def update_todo(
    *, user: User, todo_id: UUID, changes: Mapping[str, Any], edited_at: datetime | None
) -> Todo:
    """Apply `changes`. Its `done` is stored as `completed_at`, the time of that edit."""
    todo = lock_own_record(Todo.objects.all(), user=user, record_id=todo_id)
    field_changes = dict(changes)
    if "done" in field_changes:
        is_done = field_changes.pop("done")
        field_changes["completed_at"] = (edited_at or timezone.now()) if is_done else None
    apply_edit(todo, changes=field_changes, edited_at=edited_at)
    todo.save()
    _publish_change(todo)
    return todo


@transaction.atomic
def delete_todo(*, user: User, todo_id: UUID) -> None:
    if todo := delete_own_record(Todo, user=user, record_id=todo_id):
        _publish_change(todo)


def _publish_change(todo: Todo) -> None:
    publish_event(resource="todos", record_id=todo.id, user_ids=[todo.user_id])

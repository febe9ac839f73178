"""Starting and scheduling Celery tasks."""

import logging
from datetime import timedelta
from typing import Any

from celery import Task, current_app
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_task(task: "Task[Any, Any]", **arguments: Any) -> None:
    """Start `task` after commit. An unreachable broker is logged and does not fail the request.

    Work that must not be lost is also stored in a row, which a periodic task picks up.
    """

    def send_task() -> None:
        try:
            task.delay(**arguments)
        except OperationalError:
            logger.warning("The broker is unreachable; %s was not enqueued", task.name)

    transaction.on_commit(send_task)


def schedule_task(task: "Task[Any, Any]", *, every: timedelta) -> None:
    """Have beat run `task`. Call it at the top level of the app's tasks.py."""
    current_app.add_periodic_task(every.total_seconds(), task.s(), name=task.name)

"""Starting and scheduling Celery tasks."""

import logging
from datetime import timedelta
from typing import Any

from celery import Task, current_app
from kombu.exceptions import OperationalError

from evenkeel.core.after_response import run_after_response

logger = logging.getLogger(__name__)


def enqueue_task(task: "Task[Any, Any]", **arguments: Any) -> None:
    """Start `task` after the commit and the response. An unreachable broker is only logged.

    Work that must not be lost is also stored in a row, which a periodic task picks up.
    """

    def send_task() -> None:
        try:
            task.delay(**arguments)
        except OperationalError:
            logger.warning("The broker is unreachable; %s was not enqueued", task.name)

    run_after_response(send_task)


def schedule_task(task: "Task[Any, Any]", *, every: timedelta) -> None:
    """Have beat run `task`. Call it at the top level of the app's tasks.py."""
    current_app.add_periodic_task(every.total_seconds(), task.s(), name=task.name)

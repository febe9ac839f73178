"""When a request ends, and which window suits a task. `now` is in the couple's time zone."""

import re
from datetime import UTC, datetime, time, timedelta

from django.db import models

from evenkeel.ai.tagging import Area

MIN_DURATION = timedelta(hours=1)
DEFAULT_DURATION = timedelta(hours=24)
EVENING_START_HOUR = 17
EVENING_END_HOUR = 21
LONG_TASK_MINUTES = 60
THURSDAY, FRIDAY, SUNDAY = 4, 5, 7

HOUR_BY_TASK_PATTERN = {
    re.compile(r"\b(breakfast|morning|school run)\b", re.IGNORECASE): 8,
    re.compile(r"\blunch", re.IGNORECASE): 12,
    re.compile(r"\b(dinner|supper|bedtime|bath ?time|evening)\b", re.IGNORECASE): 19,
}


class Window(models.TextChoices):
    NEXT_HOUR = "next_hour"
    TODAY = "today"
    TONIGHT = "tonight"
    TOMORROW = "tomorrow"
    WEEKEND = "weekend"
    NONE = "none"


def compute_expiry(*, window: str, now: datetime) -> datetime:
    # Durations are added in UTC, where a daylight saving change cannot alter them.
    utc_now = now.astimezone(UTC)
    if window == Window.NEXT_HOUR:
        return utc_now + MIN_DURATION
    if window == Window.NONE:
        return utc_now + DEFAULT_DURATION
    days_until_last_day = {
        Window.TODAY: 0,
        Window.TONIGHT: 0,
        Window.TOMORROW: 1,
        Window.WEEKEND: SUNDAY - now.isoweekday(),
    }[Window(window)]
    end_date = now.date() + timedelta(days=days_until_last_day + 1)
    end = datetime.combine(end_date, time.min, now.tzinfo).astimezone(UTC)
    return max(end, utc_now + MIN_DURATION)


def choose_window(
    *, task: str, minutes: int, area: str, now: datetime, usual_hour: int | None = None
) -> Window:
    """Return the next window that suits the task. `usual_hour` is when it tends to be logged."""
    named_hours = (hour for pattern, hour in HOUR_BY_TASK_PATTERN.items() if pattern.search(task))
    task_hour = next(named_hours, usual_hour)
    is_evening_task = task_hour is not None and task_hour >= EVENING_START_HOUR
    is_long_task = minutes >= LONG_TASK_MINUTES and not is_evening_task

    if is_long_task and now.isoweekday() in (THURSDAY, FRIDAY):
        return Window.WEEKEND
    if now.hour >= EVENING_END_HOUR:
        return Window.TOMORROW
    if is_evening_task:
        return Window.TONIGHT
    if task_hour is not None and task_hour < now.hour:
        return Window.TOMORROW
    if now.hour < EVENING_START_HOUR:
        return Window.TODAY
    return Window.TOMORROW if is_long_task or area == Area.ERRANDS else Window.TONIGHT

"""The instants at which days begin, so that the app files pending items without zone rules."""

from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from evenkeel.core.weeks import get_current_week_key, get_day_start, get_week_monday, shift_week_key


def build_calendar(*, zone: ZoneInfo) -> dict[str, Any]:
    """Return the previous, current and next week."""
    current_week_key = get_current_week_key(zone)
    week_keys = [shift_week_key(current_week_key, weeks=offset) for offset in (-1, 0, 1)]
    return {"timezone": zone.key, "weeks": [_build_week(week_key, zone) for week_key in week_keys]}


def _build_week(week_key: str, zone: ZoneInfo) -> dict[str, Any]:
    monday = get_week_monday(week_key)
    days = [monday + timedelta(days=offset) for offset in range(7)]
    return {
        "week_key": week_key,
        "ends_at": get_day_start(monday + timedelta(weeks=1), zone),
        "days": [{"date": day, "starts_at": get_day_start(day, zone)} for day in days],
    }

"""Local dates and ISO week keys such as `2026-W03`."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def get_today(zone: ZoneInfo) -> date:
    return datetime.now(zone).date()


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)


def get_week_key(day: date) -> str:
    year, week, _ = day.isocalendar()
    return f"{year}-W{week:02}"


def get_current_week_key(zone: ZoneInfo) -> str:
    return get_week_key(get_today(zone))


def get_week_monday(week_key: str) -> date:
    """Raises ValueError if `week_key` names no week."""
    return date.fromisoformat(f"{week_key}-1")


def shift_week_key(week_key: str, *, weeks: int) -> str:
    return get_week_key(get_week_monday(week_key) + timedelta(weeks=weeks))

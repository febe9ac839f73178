from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo


def delay_past_quiet_hours(
    instant: datetime, *, quiet_start: time, quiet_end: time, zone: ZoneInfo
) -> datetime:
    """Return `instant`, or the end of the quiet hours that contain it.

    Quiet hours include their start, exclude their end, and are off when both are equal.
    """
    local = instant.astimezone(zone)
    has_started = local.time() >= quiet_start
    is_before_end = local.time() < quiet_end
    crosses_midnight = quiet_start > quiet_end
    is_quiet = has_started or is_before_end if crosses_midnight else has_started and is_before_end
    if not is_quiet:
        return instant
    end_date = local.date() if is_before_end else local.date() + timedelta(days=1)
    # In an hour that a clock change repeats, `fold` keeps the end after `instant`.
    return datetime.combine(end_date, quiet_end, zone).replace(fold=local.fold).astimezone(UTC)

"""The dates and instants of a pact's occurrences. Nothing here reads the database."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta
from itertools import count
from zoneinfo import ZoneInfo

from evenkeel.pacts.models import Pact


def iterate_dates(pact: Pact, *, first_date: date) -> Iterator[date]:
    """Yield the dates on the pact's weekdays from `first_date` on, without end."""
    days = (first_date + timedelta(days=offset) for offset in count())
    return (day for day in days if day.isoweekday() in pact.weekdays)


def compute_instants(pact: Pact, *, day: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the start and the alert on `day`, in UTC.

    With `fold=0`, a local time that a clock change skips moves forward by the gap, and a repeated
    one is its first instance. The lead is elapsed time, so it is subtracted in UTC.
    """
    starts_at = datetime.combine(day, pact.time, zone).astimezone(UTC)
    return starts_at, starts_at - timedelta(minutes=pact.alert_lead_min)

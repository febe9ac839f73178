"""Occurrences are computed on read. Only their skips and completions are stored."""

import heapq
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import islice, takewhile
from operator import attrgetter
from uuid import UUID

from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.weeks import get_current_week_key, get_week_monday
from evenkeel.couples.selectors import list_couple_records
from evenkeel.pacts.models import Pact, PactCompletion, PactSkip, PactStatus
from evenkeel.pacts.schedule import compute_instants, iterate_dates

# The number of local notifications that the app schedules.
UPCOMING_ALERT_COUNT = 60
SHARED_PERIOD = timedelta(weeks=2)


@dataclass(frozen=True)
class Occurrence:
    pact_id: UUID
    date: date
    starts_at: datetime
    alert_at: datetime
    owner_user_id: UUID
    is_skipped: bool
    is_provisional: bool
    completion: PactCompletion | None


def list_occurrences(*, viewer: User, pacts: list[Pact]) -> list[Occurrence]:
    """Return this and next week's occurrences, and later ones up to the viewer's 60th alert."""
    calendar = _OccurrenceCalendar(viewer)
    active_pacts = [pact for pact in pacts if pact.status == PactStatus.ACTIVE]
    shared_occurrences = [
        item for pact in active_pacts for item in calendar.iterate_shared_period(pact)
    ]
    alerts = heapq.merge(
        *(calendar.iterate_alerts(pact) for pact in pacts if pact.owner_user_id == viewer.id),
        key=attrgetter("alert_at"),
    )
    occurrences_by_key = {
        (item.pact_id, item.date): item
        for item in [*shared_occurrences, *islice(alerts, UPCOMING_ALERT_COUNT)]
    }
    return sorted(occurrences_by_key.values(), key=attrgetter("starts_at"))


class _OccurrenceCalendar:
    """The occurrences of the viewer's couple, from last Sunday on."""

    def __init__(self, viewer: User) -> None:
        self.viewer = viewer
        self.now = timezone.now()
        self.zone = viewer.calendar_zone
        self.monday = get_week_monday(get_current_week_key(self.zone))
        # Quiet hours or a snooze can delay Sunday's alert until Monday.
        self.first_date = self.monday - timedelta(days=1)
        skips = list_couple_records(PactSkip, viewer=viewer)
        completions = list_couple_records(PactCompletion, viewer=viewer)
        # A skip applies only while its author owns the pact.
        self.skips = {
            (skip.pact_id, skip.date, skip.user_id): skip
            for skip in skips.filter(date__gte=self.first_date)
        }
        self.completions = {
            (completion.pact_id, completion.date): completion
            for completion in completions.filter(date__gte=self.first_date)
        }

    def iterate_shared_period(self, pact: Pact) -> Iterator[Occurrence]:
        end_date = self.monday + SHARED_PERIOD
        return takewhile(lambda item: item.date < end_date, self._iterate_occurrences(pact))

    def iterate_alerts(self, pact: Pact) -> Iterator[Occurrence]:
        """Yield the occurrences that have yet to alert the viewer, who must own `pact`."""
        alerts = filter(self._will_alert, self._iterate_occurrences(pact))
        if pact.status == PactStatus.ACTIVE:
            return alerts
        is_own_proposal = pact.agreed_by == [self.viewer.id]
        return islice(alerts, 1 if is_own_proposal else 0)

    def _will_alert(self, item: Occurrence) -> bool:
        is_open = not item.is_skipped and not item.completion
        return is_open and item.owner_user_id == self.viewer.id and item.alert_at > self.now

    def _iterate_occurrences(self, pact: Pact) -> Iterator[Occurrence]:
        for day in iterate_dates(pact, first_date=self.first_date):
            completion = self.completions.get((pact.id, day))
            if pact.agreed_on and day < pact.agreed_on and not completion:
                continue
            skip = self.skips.get((pact.id, day, pact.owner_user_id))
            taker_id = skip.taken_by_id if skip else None
            starts_at, alert_at = compute_instants(pact, day=day, zone=self.zone)
            yield Occurrence(
                pact_id=pact.id,
                date=day,
                starts_at=starts_at,
                alert_at=alert_at,
                owner_user_id=taker_id or pact.owner_user_id,
                is_skipped=skip is not None and taker_id is None,
                is_provisional=pact.status == PactStatus.PROPOSED,
                completion=completion,
            )

"""Complete, skip or take one occurrence of a pact."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import ValidationError

from evenkeel.accounts.models import User
from evenkeel.core.errors import DomainError
from evenkeel.core.records import find_repeated_create
from evenkeel.core.weeks import get_today
from evenkeel.couples.selectors import CoupleEndedError, lock_active_couple
from evenkeel.entries.models import Entry, EntrySource
from evenkeel.entries.services import insert_entry
from evenkeel.pacts.models import Pact, PactChange, PactCompletion, PactSkip, PactStatus
from evenkeel.pacts.notifications import publish_pact_event, save_pact_change
from evenkeel.pacts.selectors import get_pact
from evenkeel.pacts.services import lock_pact, require_status
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner, remove_unread_items

MAX_DAYS_AHEAD = 14


@transaction.atomic
def complete_occurrence(
    *, user: User, id: UUID, couple_id: UUID, pact_id: UUID, date: date, **entry_fields: Any
) -> Entry:
    """Log the entry `id` for an occurrence that has none.

    The request may have been queued, so the work counts even if the pact has changed or the couple
    has ended since.
    """
    if existing_entry := find_repeated_create(Entry, user=user, record_id=id):
        return existing_entry
    _require_near_date(user, date)
    entry_fields.update(user=user, id=id, couple_id=couple_id, source=EntrySource.PACT)
    try:
        couple = lock_active_couple(user=user, couple_id=couple_id)
    except CoupleEndedError:
        return insert_entry(**entry_fields)

    pact = get_pact(viewer=user, pact_id=pact_id)
    if pact.agreed_on is None:
        raise DomainError("wrong_pact_status", "The pact has never been agreed.")
    if PactCompletion.objects.filter(pact=pact, date=date).exists():
        # The app drops a queued write that gets a 410, instead of marking it failed.
        raise DomainError("occurrence_done", "The occurrence is already completed.", status=410)
    entry = insert_entry(**entry_fields)
    PactCompletion.objects.create(couple=couple, user=user, pact=pact, date=date, entry=entry)
    _withdraw_resolved_skip_notice(pact)
    publish_pact_event(pact)
    return entry


@transaction.atomic
def skip_occurrence(*, user: User, pact_id: UUID, date: date) -> None:
    """Release an occurrence that `user` owns or has taken, and tell the partner."""
    pact, skip = _lock_open_occurrence(user, pact_id, date)
    if skip and skip.taken_by_id is None:
        return
    if user.id != (skip.taken_by_id if skip else pact.owner_user_id):
        raise DomainError("not_occurrence_owner", "The occurrence belongs to the partner.")
    PactSkip.objects.update_or_create(
        pact=pact,
        date=date,
        defaults={"couple": pact.couple, "user_id": pact.owner_user_id, "taken_by": None},
    )
    remove_unread_items(item_id=pact.id, kinds=[UnreadKind.PACT_UPDATE])
    notify_partner(sender=user, kind=UnreadKind.PACT_SKIP, item_id=pact.id)
    publish_pact_event(pact)


@transaction.atomic
def take_occurrence(*, user: User, pact_id: UUID, date: date) -> None:
    """Make a skipped occurrence the user's. For the pact's owner, this undoes the skip."""
    pact, skip = _lock_open_occurrence(user, pact_id, date)
    if skip is None or skip.taken_by_id:
        raise DomainError("occurrence_not_skipped", "The occurrence already has an owner.")
    if user.id == pact.owner_user_id:
        skip.delete()
        publish_pact_event(pact)
    else:
        skip.taken_by = user
        skip.save(update_fields=["taken_by"])
        save_pact_change(pact, user=user, change=PactChange.TAKEN)
    _withdraw_resolved_skip_notice(pact)


def _lock_open_occurrence(user: User, pact_id: UUID, day: date) -> tuple[Pact, PactSkip | None]:
    pact = lock_pact(user=user, pact_id=pact_id)
    require_status(pact, PactStatus.ACTIVE)
    _require_near_date(user, day)
    if day.isoweekday() not in pact.weekdays or day < get_today(user.calendar_zone):
        raise DomainError("no_occurrence", f"The pact has no upcoming occurrence on {day}.")
    if PactCompletion.objects.filter(pact=pact, date=day).exists():
        raise DomainError("occurrence_done", "The occurrence is already completed.")
    return pact, PactSkip.objects.filter(pact=pact, date=day, user=pact.owner_user_id).first()


def _require_near_date(user: User, day: date) -> None:
    if day > get_today(user.calendar_zone) + timedelta(days=MAX_DAYS_AHEAD):
        raise ValidationError({"date": f"Must be at most {MAX_DAYS_AHEAD} days ahead."})


def _withdraw_resolved_skip_notice(pact: Pact) -> None:
    """Remove the pact's unread skip once no skipped occurrence is left to take."""
    today = get_today(pact.couple.zone)
    open_skips = PactSkip.objects.filter(pact=pact, date__gte=today, taken_by=None)
    dates = list(open_skips.values_list("date", flat=True))
    if not dates or PactCompletion.objects.filter(pact=pact, date__in=dates).count() == len(dates):
        remove_unread_items(item_id=pact.id, kinds=[UnreadKind.PACT_SKIP])

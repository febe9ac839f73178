from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from evenkeel.accounts.models import User
from evenkeel.couples.selectors import list_couple_records
from evenkeel.entries.models import Entry
from evenkeel.thank_yous.models import ThankYou


def list_thank_yous(*, viewer: User) -> QuerySet[ThankYou]:
    return list_couple_records(ThankYou, viewer=viewer).select_related("entry")


def get_thank_you(*, viewer: User, thank_you_id: UUID) -> ThankYou:
    return get_object_or_404(list_thank_yous(viewer=viewer), id=thank_you_id)


def list_partner_entries(*, viewer: User) -> QuerySet[Entry]:
    return list_couple_records(Entry, viewer=viewer).exclude(user=viewer)


def list_entry_thank_yous(*, viewer: User, week_key: str) -> QuerySet[ThankYou]:
    """Return the viewer's thank-yous for the entries of one week, whenever they were sent."""
    entries = list_partner_entries(viewer=viewer).filter(week_key=week_key)
    return ThankYou.objects.filter(entry__in=entries).only("entry_id")

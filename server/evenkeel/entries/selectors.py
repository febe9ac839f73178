from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from evenkeel.accounts.models import User
from evenkeel.entries.models import Entry


def list_week_entries(*, viewer: User, week_key: str) -> QuerySet[Entry]:
    entries = Entry.objects.filter(_build_visibility_filter(viewer), week_key=week_key)
    # The response omits these columns, which are slow to convert.
    return entries.defer("created_at", "classified_at", "field_edit_times")


def get_entry(*, viewer: User, entry_id: UUID) -> Entry:
    return get_object_or_404(Entry, _build_visibility_filter(viewer), id=entry_id)


def can_read_title(*, viewer: User, entry: Entry) -> bool:
    return not entry.is_title_hidden or entry.user_id == viewer.id


def _build_visibility_filter(viewer: User) -> Q:
    """Match the active couple's entries, and the viewer's own from any other time."""
    couple = viewer.active_couple
    return Q(user=viewer.id) | Q(couple=couple.id) if couple else Q(user=viewer.id)

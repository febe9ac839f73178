from django.db.models import QuerySet

from evenkeel.accounts.models import User
from evenkeel.couples.selectors import list_couple_records
from evenkeel.entries.models import Entry


def list_week_entries(*, viewer: User, week_key: str) -> QuerySet[Entry]:
    """Return the active couple's entries, and the viewer's own from any other time."""
    entries = list_couple_records(Entry, viewer=viewer) | Entry.objects.filter(user=viewer)
    # Both partners refetch this list after each entry, and these columns are slow to convert.
    return entries.filter(week_key=week_key).defer(
        "created_at", "classified_at", "field_edit_times"
    )


def can_read_title(*, viewer: User, entry: Entry) -> bool:
    return not entry.is_title_hidden or entry.user_id == viewer.id

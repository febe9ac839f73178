from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound

from evenkeel.accounts.models import User
from evenkeel.core.models import Tombstone
from evenkeel.core.records import delete_own_record, find_repeated_create
from evenkeel.couples.events import publish_record_change
from evenkeel.couples.selectors import lock_active_couple
from evenkeel.entries.models import Entry
from evenkeel.thank_yous.models import ThankYou
from evenkeel.thank_yous.selectors import list_partner_entries
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner, remove_unread_items


@transaction.atomic
def create_thank_you(
    *,
    user: User,
    id: UUID,
    couple_id: UUID,
    text: str = "",
    entry_id: UUID | None = None,
    created_at: datetime | None = None,
) -> ThankYou:
    """Store a thank-you once per `id` and once per `entry_id`.

    A second one for an entry returns the first, unless it has `text`: then it is stored without
    the entry, so that the text is not lost.
    """
    if existing_thank_you := find_repeated_create(ThankYou, user=user, record_id=id):
        # The response holds the partner's entry, which is withdrawn when the couple ends.
        lock_active_couple(user=user, couple_id=existing_thank_you.couple_id)
        return existing_thank_you
    couple = lock_active_couple(user=user, couple_id=couple_id)
    entry = _lock_partner_entry(user, entry_id) if entry_id else None
    earlier_thank_you = ThankYou.objects.filter(entry=entry).first() if entry else None
    if earlier_thank_you and not text:
        return earlier_thank_you

    thank_you = ThankYou.objects.create(
        id=id,
        couple=couple,
        user=user,
        text=text,
        entry=None if earlier_thank_you else entry,
        created_at=created_at or timezone.now(),
    )
    publish_record_change(resource="thank-yous", record=thank_you)
    notify_partner(sender=user, kind=UnreadKind.THANK_YOU, item_id=id)
    return thank_you


@transaction.atomic
def delete_thank_you(*, user: User, thank_you_id: UUID) -> None:
    if thank_you := delete_own_record(ThankYou, user=user, record_id=thank_you_id):
        publish_record_change(resource="thank-yous", record=thank_you)
        remove_unread_items(item_id=thank_you_id)


def _lock_partner_entry(user: User, entry_id: UUID) -> Entry | None:
    """Return the partner's entry, or None if they deleted it. Any other `entry_id` is a 404."""
    entries = list_partner_entries(viewer=user).select_for_update(no_key=True)
    if entry := entries.filter(id=entry_id).first():
        return entry
    if Tombstone.objects.filter(user=user.partner_id, record_id=entry_id).exists():
        return None
    raise NotFound

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.errors import DomainError
from evenkeel.core.records import (
    apply_edit,
    delete_own_record,
    find_repeated_create,
    lock_own_record,
)
from evenkeel.core.weeks import get_local_date
from evenkeel.couples.events import publish_record_change
from evenkeel.couples.selectors import list_couple_records, lock_active_couple
from evenkeel.gratitude.models import Gratitude
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner, remove_unread_items


class GratitudeConflictError(DomainError):
    def __init__(self) -> None:
        super().__init__("gratitude_conflict", "Another device stored a different text that day.")


@transaction.atomic
def create_gratitude(
    *,
    user: User,
    id: UUID,
    couple_id: UUID,
    text: str,
    created_at: datetime | None = None,
    replaces_id: UUID | None = None,
) -> Gratitude:
    """Store the user's note for the couple-local day of `created_at`.

    It replaces their existing note of that day only if that has the id `replaces_id` or the same
    text.
    """
    if repeated_note := find_repeated_create(Gratitude, user=user, record_id=id):
        return repeated_note
    couple = lock_active_couple(user=user, couple_id=couple_id)
    created_at = created_at or timezone.now()
    local_date = get_local_date(created_at, couple.zone)

    if existing_note := Gratitude.objects.filter(couple=couple, date=local_date, user=user).first():
        if existing_note.id != replaces_id and existing_note.text != text:
            raise GratitudeConflictError
        delete_gratitude(user=user, gratitude_id=existing_note.id)

    note = Gratitude.objects.create(
        id=id, couple=couple, user=user, date=local_date, text=text, created_at=created_at
    )
    publish_record_change(resource="gratitude", record=note)
    notify_partner(sender=user, kind=UnreadKind.GRATITUDE, item_id=id)
    return note


@transaction.atomic
def update_gratitude(
    *,
    user: User,
    gratitude_id: UUID,
    text: str | None = None,
    previous_text: str | None = None,
    edited_at: datetime | None = None,
) -> Gratitude:
    """Edit a note. `previous_text` is the text that the editing device last saw."""
    notes = list_couple_records(Gratitude, viewer=user).select_related("couple")
    note = lock_own_record(notes, user=user, record_id=gratitude_id)
    if text in (None, note.text):
        return note
    if get_local_date(edited_at or timezone.now(), note.couple.zone) > note.date:
        raise DomainError("gratitude_locked", "editedAt is after the note's day.")
    if previous_text not in (None, note.text):
        raise GratitudeConflictError
    apply_edit(note, changes={"text": text}, edited_at=edited_at)
    note.save()
    publish_record_change(resource="gratitude", record=note)
    return note


@transaction.atomic
def delete_gratitude(*, user: User, gratitude_id: UUID) -> None:
    if note := delete_own_record(Gratitude, user=user, record_id=gratitude_id):
        remove_unread_items(item_id=note.id)
        publish_record_change(resource="gratitude", record=note)

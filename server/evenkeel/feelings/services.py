from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.events import publish_event
from evenkeel.core.records import (
    apply_edit,
    delete_own_record,
    find_repeated_create,
    lock_own_record,
)
from evenkeel.couples.selectors import lock_active_couple
from evenkeel.feelings.models import Feeling, FeelingReply
from evenkeel.feelings.selectors import list_feelings
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner, remove_unread_items


@transaction.atomic
def create_feeling(
    *,
    user: User,
    id: UUID,
    couple_id: UUID,
    emotion: str,
    intensity: int,
    need: str | None = None,
    note: str | None = None,
    is_private: bool = False,
    created_at: datetime | None = None,
) -> Feeling:
    if existing_feeling := find_repeated_create(Feeling, user=user, record_id=id):
        # The response holds the partner's reply, which is withdrawn when the couple ends.
        lock_active_couple(user=user, couple_id=existing_feeling.couple_id)
        return existing_feeling
    created_at = created_at or timezone.now()
    feeling = Feeling.objects.create(
        id=id,
        couple=lock_active_couple(user=user, couple_id=couple_id),
        user=user,
        emotion=emotion,
        intensity=intensity,
        need=need or "",
        note=note or "",
        is_private=is_private,
        created_at=created_at,
        posted_at=created_at,
    )
    _publish_change(feeling, user, includes_partner=not is_private)
    if not is_private:
        notify_partner(sender=user, kind=UnreadKind.FEELING, item_id=id)
    return feeling


@transaction.atomic
def update_feeling(
    *, user: User, feeling_id: UUID, changes: Mapping[str, Any], edited_at: datetime | None
) -> Feeling:
    """Share a private feeling or withdraw a shared one, as `changes["is_private"]` says."""
    feeling = lock_own_record(list_feelings(viewer=user), user=user, record_id=feeling_id)
    was_private = feeling.is_private
    apply_edit(feeling, changes=changes, edited_at=edited_at)
    if feeling.is_private != was_private:
        _publish_change(feeling, user, includes_partner=True)
        if feeling.is_private:
            remove_unread_items(item_id=feeling.id)
        else:
            feeling.posted_at = timezone.now()
            notify_partner(sender=user, kind=UnreadKind.FEELING, item_id=feeling.id)
    feeling.save(update_fields=["is_private", "posted_at", "field_edit_times"])
    return feeling


@transaction.atomic
def delete_feeling(*, user: User, feeling_id: UUID) -> None:
    if feeling := delete_own_record(Feeling, user=user, record_id=feeling_id):
        was_visible = not feeling.is_private and feeling.couple_id == user.current_couple_id
        _publish_change(feeling, user, includes_partner=was_visible)
        remove_unread_items(item_id=feeling_id)


@transaction.atomic
def reply_to_feeling(*, user: User, feeling_id: UUID, text: str) -> Feeling:
    """Set the one reply to a feeling of the user's partner. The same `text` again does nothing."""
    partner_feelings = list_feelings(viewer=user).exclude(user=user)
    feeling = get_object_or_404(partner_feelings.select_for_update(of=["self"]), id=feeling_id)
    reply, is_new = FeelingReply.objects.get_or_create(
        feeling=feeling, defaults={"user": user, "text": text}
    )
    is_edited = reply.text != text
    if is_edited:
        reply.text = text
        reply.created_at = timezone.now()
        reply.save()
    if is_new or is_edited:
        _publish_change(feeling, user, includes_partner=True)
        notify_partner(sender=user, kind=UnreadKind.FEELING_REPLY, item_id=feeling.id)
    feeling.reply = reply
    return feeling


def _publish_change(feeling: Feeling, user: User, *, includes_partner: bool) -> None:
    """Without `includes_partner`, the partner cannot tell that the feeling exists."""
    partner_ids = [user.partner_id] if includes_partner and user.partner_id else []
    publish_event(resource="feelings", record_id=feeling.id, user_ids=[user.id, *partner_ids])

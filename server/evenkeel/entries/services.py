from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.events import publish_event
from evenkeel.core.records import (
    apply_edit,
    delete_own_record,
    find_repeated_create,
    lock_own_record,
)
from evenkeel.core.weeks import get_local_date, get_week_key
from evenkeel.entries.membership import find_couple_for_solo_entry, get_capture_couple
from evenkeel.entries.models import Entry, EntrySource, TagSource
from evenkeel.entries.suggestions import choose_icon, compute_title_digest, suggest_locally


@transaction.atomic
def create_entry(*, user: User, id: UUID, **fields: Any) -> Entry:
    """Store an entry once per `id`. `fields` are the parameters of `insert_entry`."""
    existing_entry = find_repeated_create(Entry, user=user, record_id=id)
    return existing_entry or insert_entry(user=user, id=id, **fields)


def insert_entry(
    *,
    user: User,
    id: UUID,
    couple_id: UUID | None,
    title: str,
    source: str,
    done_at: datetime,
    minutes: int | None = None,
    area: str | None = None,
    tag: str | None = None,
    icon: str | None = None,
    tag_source: str | None = None,
    is_title_hidden: bool = False,
) -> Entry:
    """Store a new entry in the caller's transaction. The suggestion fills the omitted fields."""
    if not (minutes and area and tag and icon and tag_source):
        suggestion = suggest_locally(user=user, title=title)
        minutes = minutes or suggestion.minutes
        area = area or suggestion.area
        tag = tag or suggestion.tag
        tag_source = tag_source or (TagSource.AUTO if tag == suggestion.tag else TagSource.USER)
        if area == suggestion.area:
            icon = icon or suggestion.icon

    if user.active_couple is None:
        # Wait for a pairing in progress, which would otherwise miss this entry.
        user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))

    entry = Entry(
        id=id,
        user=user,
        couple=get_capture_couple(user=user, couple_id=couple_id) if couple_id else None,
        title=title,
        title_digest=compute_title_digest(title),
        is_title_hidden=is_title_hidden,
        minutes=minutes,
        area=area,
        tag=tag,
        icon=icon or choose_icon(title=title, area=area),
        tag_source=tag_source,
        source=source,
        done_at=done_at,
    )
    _assign_week(entry, user)
    entry.save()
    _publish_change(entry, user)
    return entry


@transaction.atomic
def update_entry(
    *, user: User, entry_id: UUID, changes: Mapping[str, Any], edited_at: datetime | None
) -> Entry:
    entry = lock_own_record(Entry.objects.select_related("couple"), user=user, record_id=entry_id)
    edited_fields = apply_edit(entry, changes=changes, edited_at=edited_at)
    if edited_fields & {"title", "minutes", "area", "tag"}:
        entry.classified_at = timezone.now()
    if edited_fields & {"title", "area"}:
        entry.title_digest = compute_title_digest(entry.title)
        entry.icon = choose_icon(title=entry.title, area=entry.area)
    if "tag" in edited_fields:
        entry.tag_source = TagSource.USER
    if "done_at" in edited_fields:
        _assign_week(entry, user)
    entry.save()
    _publish_change(entry, user)
    return entry


@transaction.atomic
def delete_entry(*, user: User, entry_id: UUID) -> None:
    remove_entry(user=user, entry_id=entry_id)


def remove_entry(*, user: User, entry_id: UUID) -> None:
    """Delete an entry in the caller's transaction."""
    if entry := delete_own_record(Entry, user=user, record_id=entry_id):
        _publish_change(entry, user)
        if entry.source == EntrySource.PACT:  # Its occurrence is open again.
            _publish_change(entry, user, resource="pacts")


def _assign_week(entry: Entry, user: User) -> None:
    """Set the day and week from `done_at`. The week decides whether a solo entry is shared."""
    zone = entry.couple.zone if entry.couple else user.calendar_zone
    entry.local_date = get_local_date(entry.done_at, zone)
    entry.week_key = get_week_key(entry.local_date)
    entry.couple = entry.couple or find_couple_for_solo_entry(user=user, week_key=entry.week_key)


def _publish_change(entry: Entry, user: User, resource: str = "entries") -> None:
    couple = user.active_couple
    viewer_ids = couple.member_ids if couple and couple.id == entry.couple_id else [user.id]
    publish_event(resource=resource, record_id=entry.id, user_ids=viewer_ids)

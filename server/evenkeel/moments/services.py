"""Creates and deletes change draw indexes, so both lock the couple before anything else."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.media import delete_files_on_commit
from evenkeel.core.records import (
    apply_edit,
    delete_own_record,
    find_repeated_create,
    lock_own_record,
)
from evenkeel.couples.events import publish_record_change
from evenkeel.couples.selectors import (
    list_couple_records,
    lock_active_couple,
    lock_couple_if_paired,
)
from evenkeel.moments.models import Moment
from evenkeel.moments.photos import EncodedPhoto
from evenkeel.moments.selectors import count_moments
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner, remove_unread_items


@transaction.atomic
def create_moment(
    *,
    user: User,
    id: UUID,
    couple_id: UUID,
    text: str,
    photo: EncodedPhoto | None = None,
    created_at: datetime | None = None,
) -> Moment:
    lock_couple_if_paired(user=user)
    if existing_moment := find_repeated_create(Moment, user=user, record_id=id):
        return existing_moment
    moment = Moment.objects.create(
        id=id,
        couple=lock_active_couple(user=user, couple_id=couple_id),
        user=user,
        text=text,
        created_at=created_at or timezone.now(),
        draw_index=count_moments(viewer=user),
        **build_photo_fields(photo),
    )
    publish_record_change(resource="moments", record=moment)
    notify_partner(sender=user, kind=UnreadKind.MOMENT, item_id=id)
    return moment


@transaction.atomic
def update_moment(
    *, user: User, moment_id: UUID, changes: Mapping[str, Any], edited_at: datetime | None
) -> Moment:
    """`changes` may hold `text`, and `photo` as an EncodedPhoto or as None to remove it."""
    moments = list_couple_records(Moment, viewer=user).select_related("couple")
    moment = lock_own_record(moments, user=user, record_id=moment_id)
    previous_files = (moment.photo, moment.thumbnail)
    if "photo" in changes:
        changes = {**changes, **build_photo_fields(changes["photo"])}
    if "photo" in apply_edit(moment, changes=changes, edited_at=edited_at):
        delete_files_on_commit(*previous_files)
    moment.save()
    publish_record_change(resource="moments", record=moment)
    return moment


@transaction.atomic
def delete_moment(*, user: User, moment_id: UUID) -> None:
    lock_couple_if_paired(user=user)
    if moment := delete_own_record(Moment, user=user, record_id=moment_id):
        _reassign_draw_index(moment)
        delete_files_on_commit(moment.photo, moment.thumbnail)
        remove_unread_items(item_id=moment.id)
        publish_record_change(resource="moments", record=moment)


def build_photo_fields(photo: EncodedPhoto | None) -> dict[str, Any]:
    if photo is None:
        return {"photo": "", "thumbnail": "", "photo_aspect_ratio": None}
    return {
        "photo": ContentFile(photo.full_size, name="photo.jpg"),
        "thumbnail": ContentFile(photo.thumbnail, name="thumbnail.jpg"),
        "photo_aspect_ratio": photo.aspect_ratio,
    }


def _reassign_draw_index(deleted_moment: Moment) -> None:
    """Move the moment with the highest `draw_index` into the gap that `deleted_moment` left."""
    later_moments = Moment.objects.filter(
        couple_id=deleted_moment.couple_id, draw_index__gt=deleted_moment.draw_index
    )
    last_id = later_moments.order_by("-draw_index").values("id")[:1]
    Moment.objects.filter(id__in=last_id).update(draw_index=deleted_moment.draw_index)

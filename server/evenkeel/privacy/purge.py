"""Erases a deleted account. Every step can be repeated, so an interrupted purge is run again."""

from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from evenkeel.accounts.models import User
from evenkeel.core.events import publish_event
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import list_couples
from evenkeel.feelings.models import FeelingReply
from evenkeel.pacts.models import Pact
from evenkeel.privacy.models import Archive
from evenkeel.privacy.purge_rules import (
    COUPLE_OWNED_MODELS,
    REASSIGNED_REFERENCES,
    USER_OWNED_MODELS,
)
from evenkeel.privacy.rows import BATCH_SIZE, list_file_fields
from evenkeel.privacy.services import leave_current_couple

# One user, who cannot sign in, replaces every purged user in their partners' records.
PLACEHOLDER_USER_ID = UUID(int=0)


def purge_user(*, user: User) -> None:
    # A pairing that was in progress may have committed after the account was closed.
    leave_current_couple(user=user)
    couple_ids = list(list_couples(user=user).values_list("id", flat=True))

    _detach_partner_records(user)
    _erase_edited_pact_text(couple_ids)
    for model in COUPLE_OWNED_MODELS:
        _delete_with_files(model._default_manager.filter(couple__in=couple_ids))
    for model in USER_OWNED_MODELS:
        _delete_with_files(model._default_manager.filter(user=user))
    _erase_name_from_archives(couple_ids)
    _delete_user_and_empty_couples(user, couple_ids)


def _detach_partner_records(user: User) -> None:
    """Keep the deletion of `user` and their records from cascading to what a partner wrote."""
    placeholder, _ = User.objects.get_or_create(
        id=PLACEHOLDER_USER_ID, defaults={"email": "deleted-user", "password": make_password(None)}
    )
    for model, field_name in REASSIGNED_REFERENCES:
        partner_records = model._default_manager.filter(**{field_name: user}).exclude(user=user)
        partner_records.update(**{field_name: placeholder})
    FeelingReply.objects.filter(feeling__user=user).update(feeling=None)


def _erase_edited_pact_text(couple_ids: list[UUID]) -> None:
    """A title that the user gave the partner's pact may be current or among its earlier terms."""
    retitled_pacts = Pact.objects.filter(couple__in=couple_ids, was_retitled_by_partner=True)
    retitled_pacts.update(title="", previous_terms=None, agreed_terms=None)


def _delete_with_files(records: QuerySet[Any]) -> None:
    """Delete each file before its row, so that an interruption leaves no unreferenced file."""
    file_fields = list_file_fields(records.model)
    while records.exists():
        with transaction.atomic():
            rows = list(records.select_for_update().values("pk", *file_fields)[:BATCH_SIZE])
            for file_name in [row[field] for row in rows for field in file_fields if row[field]]:
                default_storage.delete(file_name)
            records.filter(pk__in=[row["pk"] for row in rows]).only("pk").delete()


def _erase_name_from_archives(couple_ids: list[UUID]) -> None:
    archives = Archive.objects.filter(couple__in=couple_ids)
    archives.update(partner_name="")
    for archive in archives:
        publish_event(resource="archives", record_id=archive.id, user_ids=[archive.user_id])


@transaction.atomic
def _delete_user_and_empty_couples(user: User, couple_ids: list[UUID]) -> None:
    couples = Couple.objects.filter(id__in=couple_ids)
    # With these locks, the later of two partners' concurrent purges sees the couple empty.
    list(couples.order_by("id").select_for_update(no_key=True))
    user.delete()
    couples.filter(inviter=None, invitee=None).delete()

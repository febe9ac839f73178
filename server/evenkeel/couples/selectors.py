"""Which couple a request may read from or write to."""

from typing import TypeVar
from uuid import UUID

from django.db.models import Model, Q, QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from evenkeel.accounts.models import User
from evenkeel.core.database import execute_sql
from evenkeel.core.errors import DomainError
from evenkeel.couples.models import Couple, CoupleRecord

Record = TypeVar("Record", bound=Model)
Authored = TypeVar("Authored", bound=CoupleRecord)

LOCK_COUPLE_SQL = """
    SELECT id FROM couples_couple WHERE id = %(id)s AND ended_at IS NULL FOR NO KEY UPDATE
"""


class CoupleEndedError(DomainError):
    def __init__(self) -> None:
        super().__init__("couple_ended", "coupleId is not the caller's active couple.")


def list_couple_records(model: type[Record], *, viewer: User) -> QuerySet[Record]:
    """Return the records whose `couple` is the viewer's active one; none for a solo viewer."""
    couple = viewer.active_couple
    records = model._default_manager
    return records.filter(couple=couple) if couple else records.none()


def get_couple_record(model: type[Authored], *, viewer: User, **conditions: object) -> Authored:
    """Return a record of the active couple, or answer 404. Its `couple` costs no query."""
    if viewer.active_couple is None:
        raise NotFound
    record = get_object_or_404(model, couple=viewer.active_couple, **conditions)
    record.couple = viewer.active_couple
    return record


def list_couples(*, user: User) -> QuerySet[Couple]:
    """Return the couples in which `user` is or was paired."""
    return Couple.objects.filter(Q(inviter=user) | Q(invitee=user), paired_at__isnull=False)


def get_active_couple(*, user: User) -> Couple:
    """Return the user's active couple, or answer 409 `not_paired`."""
    if user.active_couple is None:
        raise DomainError("not_paired", "The caller has no partner.")
    return user.active_couple


def lock_active_couple(*, user: User, couple_id: UUID) -> Couple:
    """Return the user's active couple if its id is `couple_id`, or answer 409 `couple_ended`.

    The row stays locked until the commit, so the couple cannot end meanwhile, and the couple's
    other locking writes wait. That makes a check followed by an insert safe.
    """
    couple = user.active_couple
    if couple is None or couple.id != couple_id or not execute_sql(LOCK_COUPLE_SQL, id=couple_id):
        raise CoupleEndedError
    return couple


def lock_couple_if_paired(*, user: User) -> None:
    """`lock_active_couple` for a request that names a record and no couple."""
    if user.active_couple:
        lock_active_couple(user=user, couple_id=user.active_couple.id)

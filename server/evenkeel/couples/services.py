"""Inviting, pairing and unpairing. Pairing changes are serialized by locks on the user rows."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils.timezone import now

from evenkeel.accounts.models import User
from evenkeel.core.errors import DomainError
from evenkeel.core.events import publish_event
from evenkeel.couples.invite_codes import generate_invite_code, parse_invite_code
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import get_active_couple, lock_active_couple
from evenkeel.entries.membership import share_solo_entries

INVITE_LIFETIME = timedelta(days=7)


@transaction.atomic
def create_invite(*, user: User, timezone: str | None = None) -> Couple:
    """Give a solo user a new invite code. Their earlier code stops working."""
    _lock_user(user)
    _require_solo(user)
    couple = user.current_couple or Couple(inviter=user)
    couple.timezone = timezone or couple.timezone or user.timezone
    couple.invite_code = _generate_unused_code()
    couple.invite_expires_at = now() + INVITE_LIFETIME
    couple.save()
    couple.current_members.add(user)
    _publish_couple_change(couple)
    return couple


def get_open_invite(*, user: User, code: str) -> Couple:
    """Return the couple that `user` would join with `code`, or raise the reason they cannot."""
    _require_solo(user)
    invite_code = parse_invite_code(code)
    couple = Couple.objects.filter(invite_code=invite_code).first() if invite_code else None
    if couple is None or couple.inviter_id is None:
        raise DomainError("invite_not_found", "No open invite has this code.", status=404)
    if couple.inviter_id == user.id:
        raise DomainError("own_invite", "The code is the caller's own.")
    if couple.invite_expires_at is None or couple.invite_expires_at <= now():
        raise DomainError("invite_expired", "The code has expired.", status=410)
    return couple


@transaction.atomic
def join_couple(*, user: User, code: str) -> Couple:
    _lock_user(user, *get_open_invite(user=user, code=code).member_ids)
    # Either user may have paired while this request waited for the locks.
    couple = get_open_invite(user=user, code=code)

    if own_invite := user.current_couple:
        own_invite.delete()
    couple.invitee = user
    couple.paired_at = now()
    couple.invite_code = couple.invite_expires_at = None
    couple.save(update_fields=["invitee", "paired_at", "invite_code", "invite_expires_at"])
    couple.current_members.add(user)
    share_solo_entries(couple=couple)
    _publish_couple_change(couple)
    return couple


def set_couple_timezone(*, user: User, timezone: str | None = None) -> Couple:
    """Change the zone of future days and weeks. Stored week keys and dates stay."""
    couple = user.current_couple or get_active_couple(user=user)
    couple.timezone = timezone or couple.timezone
    couple.save(update_fields=["timezone"])
    _publish_couple_change(couple)
    return couple


@transaction.atomic
def end_couple(*, leaver: User, couple_id: UUID) -> Couple:
    """Make both members solo, for good. The row keeps its members, its end and who left."""
    couple = lock_active_couple(user=leaver, couple_id=couple_id)
    couple.ended_at = now()
    couple.left_by = leaver
    couple.save(update_fields=["ended_at", "left_by"])
    couple.current_members.update(current_couple=None)
    leaver.current_couple = None
    _publish_couple_change(couple)
    return couple


def _lock_user(user: User, *other_user_ids: UUID) -> None:
    """Lock the users' rows, and reload `user.current_couple`."""
    # In id order, so that two users who join each other at once do not deadlock.
    users = User.objects.filter(id__in=[user.id, *other_user_ids]).order_by("id")
    couple_ids = dict(users.select_for_update(no_key=True).values_list("id", "current_couple"))
    couple_id = couple_ids[user.id]
    user.current_couple = Couple.objects.get(id=couple_id) if couple_id else None


def _require_solo(user: User) -> None:
    if user.active_couple:
        raise DomainError("already_paired", "The caller already has a partner.")


def _generate_unused_code() -> str:
    while True:
        code = generate_invite_code()
        if not Couple.objects.filter(invite_code=code).exists():
            return code


def _publish_couple_change(couple: Couple) -> None:
    publish_event(resource="me", record_id=couple.id, user_ids=couple.member_ids)

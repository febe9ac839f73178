"""Every write holds the couple's lock, and repeating one changes nothing."""

from datetime import datetime
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.errors import DomainError
from evenkeel.core.events import publish_event
from evenkeel.core.records import find_repeated_create
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import (
    CoupleEndedError,
    get_couple_record,
    lock_active_couple,
    lock_couple_if_paired,
)
from evenkeel.entries.models import EntrySource, TagSource
from evenkeel.entries.services import insert_entry, remove_entry
from evenkeel.entries.suggestions import suggest_locally
from evenkeel.help_requests.models import UNFINISHED_STATUSES, HelpRequest, RequestStatus
from evenkeel.help_requests.selectors import list_open_requests
from evenkeel.help_requests.windows import Window, compute_expiry
from evenkeel.help_requests.wording import build_entry_title, parse_task
from evenkeel.push.selectors import is_reachable_by_push
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner, remove_unread_items

MAX_OPEN_REQUESTS = 3
# The fields that change after a request is created.
LIFECYCLE_FIELDS = (
    "status",
    "window",
    "is_postponed",
    "expires_at",
    "accepted_at",
    "responded_at",
    "completed_at",
    "entry_id",
)


@transaction.atomic
def create_request(
    *,
    user: User,
    id: UUID,
    couple_id: UUID,
    task: str,
    minutes: int,
    window: str = Window.NONE,
    is_offer: bool = False,
) -> HelpRequest:
    """Ask the partner to do `task`. With `is_offer`, take it on for them instead."""
    if existing_request := find_repeated_create(HelpRequest, user=user, record_id=id):
        return existing_request
    phrase = parse_task(task).phrase
    suggestion = suggest_locally(user=user, title=phrase or task)
    couple = lock_active_couple(user=user, couple_id=couple_id)
    if (partner_id := user.partner_id) is None:
        raise CoupleEndedError

    request = HelpRequest(
        id=id,
        couple=couple,
        user=user,
        from_user_id=partner_id if is_offer else user.id,
        to_user_id=user.id if is_offer else partner_id,
        task=task,
        phrase=phrase,
        minutes=minutes,
        area=suggestion.area,
        tag=suggestion.tag,
        icon=suggestion.icon,
        window=window,
        expires_at=compute_expiry(window=window, now=datetime.now(couple.zone)),
        was_reachable_by_push=is_reachable_by_push(partner_id),
    )
    if is_offer:
        _mark_accepted(request)
    _check_open_limit(request)
    _save_and_notify(request, actor=user)
    return request


@transaction.atomic
def accept_request(*, user: User, request_id: UUID) -> HelpRequest:
    request = _lock_request(user, id=request_id, to_user=user)
    if request.status != RequestStatus.ACCEPTED:
        _require_open(request)
        _mark_accepted(request)
        _save_and_notify(request, actor=user)
    return request


@transaction.atomic
def postpone_request(*, user: User, request_id: UUID) -> HelpRequest:
    """Accept the request for tomorrow instead of its own window."""
    request = _lock_request(user, id=request_id, to_user=user)
    _require_open(request)
    expires_at = compute_expiry(window=Window.TOMORROW, now=datetime.now(user.calendar_zone))
    if not (request.is_postponed and request.expires_at == expires_at):
        _mark_accepted(request)
        request.window = Window.TOMORROW
        request.expires_at = expires_at
        request.is_postponed = True
        _save_and_notify(request, actor=user)
    return request


@transaction.atomic
def decline_request(*, user: User, request_id: UUID) -> HelpRequest:
    """Decline a request, also after accepting it, or withdraw an offer."""
    request = _lock_request(user, id=request_id, to_user=user)
    if request.status != RequestStatus.DECLINED:
        _require_open_or_accepted(request)
        request.status = RequestStatus.DECLINED
        request.responded_at = timezone.now()
        _save_and_notify(request, actor=user)
    return request


@transaction.atomic
def complete_request(*, user: User, request_id: UUID) -> HelpRequest:
    """Mark the request done, and log its minutes for `user`."""
    request = _lock_request(user, id=request_id, to_user=user)
    if request.status == RequestStatus.DONE:
        return request
    _require_open_or_accepted(request)
    entry = insert_entry(
        user=user,
        id=uuid4(),
        couple_id=request.couple_id,
        title=build_entry_title(task=request.task, phrase=request.phrase),
        source=EntrySource.REQUEST,
        done_at=timezone.now(),
        minutes=request.minutes,
        area=request.area,
        tag=request.tag,
        icon=request.icon,
        tag_source=TagSource.AUTO,
    )
    request.status = RequestStatus.DONE
    request.entry_id = entry.id
    request.completed_at = entry.done_at
    request.responded_at = request.responded_at or entry.done_at
    _save_and_notify(request, actor=user)
    return request


@transaction.atomic
def cancel_request(*, user: User, request_id: UUID) -> HelpRequest:
    """Say that the help is not needed. The doer is told only if they had accepted."""
    request = _lock_request(user, id=request_id, from_user=user)
    if request.status != RequestStatus.CANCELED:
        _require_open_or_accepted(request)
        request.status = RequestStatus.CANCELED
        _save_and_notify(request, actor=user)
    return request


@transaction.atomic
def reopen_request(*, user: User, request_id: UUID) -> HelpRequest:
    """Undo the caller's own decline, cancellation or completion."""
    request = _lock_request(user, id=request_id)
    if request.status in UNFINISHED_STATUSES:
        return request
    is_canceled = request.status == RequestStatus.CANCELED
    if user.id != (request.from_user_id if is_canceled else request.to_user_id):
        raise DomainError("request_closed", "The caller's partner closed the request.")
    if request.entry_id:
        remove_entry(user=user, entry_id=request.entry_id)
    request.status = RequestStatus.ACCEPTED if request.accepted_at else RequestStatus.SENT
    request.responded_at = request.accepted_at
    request.completed_at = request.entry_id = None
    _check_open_limit(request)
    _save_and_notify(request, actor=user)
    return request


def close_open_requests(*, couple: Couple) -> None:
    """Cancel the open requests of a couple that is ending."""
    list_open_requests(couple=couple).update(status=RequestStatus.CANCELED)


def _lock_request(user: User, **conditions: UUID | User) -> HelpRequest:
    """Lock the user's couple and return its request that meets `conditions`, or answer 404."""
    lock_couple_if_paired(user=user)
    return get_couple_record(HelpRequest, viewer=user, **conditions)


def _require_open(request: HelpRequest) -> None:
    if request.current_status == RequestStatus.EXPIRED:
        raise DomainError("request_expired", "The request's window has ended.")
    if request.status not in UNFINISHED_STATUSES:
        raise DomainError("request_closed", f"The request's status is {request.status}.")


def _require_open_or_accepted(request: HelpRequest) -> None:
    if request.status != RequestStatus.ACCEPTED:
        _require_open(request)


def _check_open_limit(request: HelpRequest) -> None:
    """Refuse to open `request` if its sender has reached the limit. Offers are exempt."""
    if request.is_offer or request.current_status == RequestStatus.EXPIRED:
        return
    open_requests = list_open_requests(couple=request.couple)
    sent_requests = open_requests.filter(user_id=request.user_id, from_user_id=request.user_id)
    if sent_requests.count() >= MAX_OPEN_REQUESTS:
        raise DomainError(
            "too_many_open_requests", f"The sender has {MAX_OPEN_REQUESTS} open requests."
        )


def _mark_accepted(request: HelpRequest) -> None:
    request.status = RequestStatus.ACCEPTED
    request.accepted_at = request.responded_at = timezone.now()


def _save_and_notify(request: HelpRequest, *, actor: User) -> None:
    """Save `request`, and replace its unread items with one for the actor's partner."""
    request.save(update_fields=None if request._state.adding else LIFECYCLE_FIELDS)
    publish_event(
        resource="help-requests", record_id=request.id, user_ids=request.couple.member_ids
    )
    remove_unread_items(item_id=request.id)
    if request.responded_at:
        notify_partner(sender=actor, kind=UnreadKind.HELP_REQUEST_UPDATE, item_id=request.id)
    elif request.current_status == RequestStatus.SENT and actor.id == request.from_user_id:
        notify_partner(sender=actor, kind=UnreadKind.HELP_REQUEST, item_id=request.id)

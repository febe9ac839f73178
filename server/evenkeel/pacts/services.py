"""A pact's lifecycle: propose, agree, decline, edit, pause, resume and delete."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from evenkeel.accounts.models import User
from evenkeel.core.errors import DomainError
from evenkeel.core.records import find_repeated_create
from evenkeel.core.weeks import get_today
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import lock_active_couple, lock_couple_if_paired
from evenkeel.pacts.models import Pact, PactChange, PactStatus
from evenkeel.pacts.notifications import save_pact_change
from evenkeel.pacts.selectors import get_pact, list_pacts
from evenkeel.pacts.terms import apply_terms, dump_terms, load_terms

MAX_PACT_COUNT = 50


@transaction.atomic
def propose_pact(*, user: User, id: UUID, couple_id: UUID, **terms: Any) -> Pact:
    """Store a proposal once per `id`. Omitted `minutes` are estimated from the title."""
    existing_pact = find_repeated_create(Pact, user=user, record_id=id)
    couple = lock_active_couple(user=user, couple_id=couple_id)
    if existing_pact:
        return get_pact(viewer=user, pact_id=id)
    if list_pacts(viewer=user).count() >= MAX_PACT_COUNT:
        raise DomainError("too_many_pacts", f"The couple already has {MAX_PACT_COUNT} pacts.")
    pact = Pact(id=id, couple=couple, user=user, proposed_by=user)
    apply_terms(pact, user=user, terms=terms)
    save_pact_change(pact, user=user, change=PactChange.PROPOSED)
    return pact


@transaction.atomic
def edit_pact(
    *, user: User, pact_id: UUID, revision: int | None, changes: Mapping[str, Any]
) -> Pact:
    """Propose changed terms. A request that changes nothing keeps the agreement."""
    pact = lock_pact(user=user, pact_id=pact_id)
    if all(getattr(pact, name) == value for name, value in changes.items()):
        return pact
    if revision is not None:
        _require_revision(pact, revision)
    _open_proposal(pact, user)
    if user.id != pact.user_id and changes.get("title", pact.title) != pact.title:
        pact.was_retitled_by_partner = True
    apply_terms(pact, user=user, terms=changes)
    change = PactChange.EDITED if pact.previous_terms else PactChange.PROPOSED
    save_pact_change(pact, user=user, change=change)
    return pact


@transaction.atomic
def agree_to_pact(*, user: User, pact_id: UUID, revision: int) -> Pact:
    pact = lock_pact(user=user, pact_id=pact_id)
    _require_revision(pact, revision)
    if user.id in pact.agreed_by:
        return pact
    require_status(pact, PactStatus.PROPOSED)
    pact.status = PactStatus.ACTIVE
    pact.agreed_terms = dump_terms(pact)
    pact.agreed_on = get_today(user.calendar_zone)
    pact.previous_terms = None
    save_pact_change(pact, user=user, change=PactChange.AGREED)
    return pact


@transaction.atomic
def decline_pact(*, user: User, pact_id: UUID, revision: int) -> Pact:
    """Decline or withdraw a proposal. A pact that was agreed before returns to how it was."""
    pact = lock_pact(user=user, pact_id=pact_id)
    _require_revision(pact, revision)
    require_status(pact, PactStatus.PROPOSED)
    if pact.agreed_terms:
        apply_terms(pact, user=user, terms=load_terms(pact.agreed_terms))
    pact.previous_terms = None
    _start_revision(pact, pact.fallback_status)
    change = PactChange.WITHDRAWN if pact.proposed_by_id == user.id else PactChange.DECLINED
    save_pact_change(pact, user=user, change=change)
    return pact


@transaction.atomic
def pause_pact(*, user: User, pact_id: UUID) -> Pact:
    pact = lock_pact(user=user, pact_id=pact_id)
    require_status(pact, PactStatus.ACTIVE)
    _start_revision(pact, PactStatus.PAUSED)
    save_pact_change(pact, user=user, change=PactChange.PAUSED)
    return pact


@transaction.atomic
def resume_pact(*, user: User, pact_id: UUID) -> Pact:
    """Propose a paused or declined pact again, on the same terms."""
    pact = lock_pact(user=user, pact_id=pact_id)
    require_status(pact, PactStatus.PAUSED, PactStatus.DECLINED)
    _open_proposal(pact, user)
    change = PactChange.RESUMED if pact.agreed_terms else PactChange.PROPOSED
    save_pact_change(pact, user=user, change=change)
    return pact


@transaction.atomic
def delete_pact(*, user: User, pact_id: UUID) -> None:
    lock_couple_if_paired(user=user)
    pact = get_pact(viewer=user, pact_id=pact_id)
    if pact.status != PactStatus.ENDED:
        _start_revision(pact, PactStatus.ENDED)
        save_pact_change(pact, user=user, change=PactChange.DELETED)


def end_couple_pacts(*, couple: Couple) -> None:
    Pact.objects.filter(couple=couple).update(status=PactStatus.ENDED)


def lock_pact(*, user: User, pact_id: UUID) -> Pact:
    """Return a pact that `user` may change, with its couple locked. An ended pact is a 404."""
    lock_couple_if_paired(user=user)
    pact = get_pact(viewer=user, pact_id=pact_id)
    if pact.status == PactStatus.ENDED:
        raise NotFound
    return pact


def require_status(pact: Pact, *allowed_statuses: PactStatus) -> None:
    if pact.status not in allowed_statuses:
        raise DomainError("wrong_pact_status", f"The pact's status is {pact.status}.")


def _require_revision(pact: Pact, revision: int) -> None:
    if revision != pact.revision:
        raise DomainError("stale_revision", f"The pact's revision is {pact.revision}.")


def _start_revision(pact: Pact, status: str) -> None:
    pact.status = status
    pact.revision += 1


def _open_proposal(pact: Pact, user: User) -> None:
    is_open = pact.status == PactStatus.PROPOSED
    if not is_open:
        pact.fallback_status = pact.status
    # Consecutive edits by one user are shown to the partner as one change.
    if not is_open or pact.proposed_by_id != user.id:
        pact.previous_terms = dump_terms(pact)
    pact.proposed_by = user
    _start_revision(pact, PactStatus.PROPOSED)

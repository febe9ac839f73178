from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.errors import DomainError
from evenkeel.core.events import publish_event
from evenkeel.core.records import delete_own_record, find_repeated_create
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import lock_active_couple
from evenkeel.surprise_cards.models import CardStatus, SurpriseCard
from evenkeel.surprise_cards.selectors import get_card, has_voted, list_cards
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import mark_items_seen, notify_partner, remove_unread_items

# Both partners' sealed cards together fit on one page of the list.
MAX_SEALED_CARDS_PER_SENDER = 10


@transaction.atomic
def create_card(
    *, user: User, id: UUID, couple_id: UUID, content: str, design: str
) -> SurpriseCard:
    if existing_card := find_repeated_create(SurpriseCard, user=user, record_id=id):
        return existing_card
    couple = lock_active_couple(user=user, couple_id=couple_id)
    sealed_count = list_cards(viewer=user, status=CardStatus.SEALED).filter(user=user).count()
    if sealed_count >= MAX_SEALED_CARDS_PER_SENDER:
        raise DomainError("too_many_sealed_cards", f"The caller has {sealed_count} sealed cards.")
    card = SurpriseCard.objects.create(
        id=id, couple=couple, user=user, content=content, design=design
    )
    _publish_card_change(couple, card)
    notify_partner(sender=user, kind=UnreadKind.SURPRISE_CARD, item_id=card.id)
    return card


@transaction.atomic
def add_reveal_vote(*, user: User, card_id: UUID) -> SurpriseCard:
    """Record that `user` is ready. The second partner's vote reveals the card."""
    couple_id = get_card(viewer=user, card_id=card_id).couple_id
    couple = lock_active_couple(user=user, couple_id=couple_id)
    # Read again under the lock, to see a concurrent vote or delete.
    card = get_object_or_404(SurpriseCard.objects.select_for_update(), id=card_id)
    if has_voted(card=card, member_id=user.id):
        return card

    if user.id == card.user_id:
        card.is_sender_ready = True
    else:
        card.is_recipient_ready = True
    if card.is_sender_ready and card.is_recipient_ready:
        card.revealed_at = timezone.now()
    card.save(update_fields=["is_sender_ready", "is_recipient_ready", "revealed_at"])

    _publish_card_change(couple, card)
    mark_items_seen(user=user, item_ids=[card.id])
    notify_partner(sender=user, kind=UnreadKind.SURPRISE_CARD, item_id=card.id)
    return card


@transaction.atomic
def delete_sealed_card(*, user: User, card_id: UUID) -> None:
    card = SurpriseCard.objects.select_for_update().filter(id=card_id, user=user).first()
    if card and card.revealed_at:
        raise DomainError("card_already_revealed", "A revealed card cannot be deleted.")
    if deleted_card := delete_own_record(SurpriseCard, user=user, record_id=card_id):
        remove_unread_items(item_id=card_id)
        if deleted_card.couple.is_active:
            _publish_card_change(deleted_card.couple, deleted_card)


def _publish_card_change(couple: Couple, card: SurpriseCard) -> None:
    publish_event(resource="surprise-cards", record_id=card.id, user_ids=couple.member_ids)

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.errors import DomainError
from evenkeel.core.records import delete_own_record, find_repeated_create
from evenkeel.couples.events import publish_record_change
from evenkeel.couples.selectors import lock_active_couple, lock_couple_if_paired
from evenkeel.surprise_cards.models import CardStatus, SurpriseCard
from evenkeel.surprise_cards.selectors import has_voted, list_cards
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
    publish_record_change(resource="surprise-cards", record=card)
    notify_partner(sender=user, kind=UnreadKind.SURPRISE_CARD, item_id=card.id)
    return card


@transaction.atomic
def add_reveal_vote(*, user: User, card_id: UUID) -> SurpriseCard:
    """Record that `user` is ready. The second partner's vote reveals the card."""
    lock_couple_if_paired(user=user)
    cards = list_cards(viewer=user).select_related("couple").select_for_update(of=["self"])
    card = get_object_or_404(cards, id=card_id)
    if has_voted(card=card, member_id=user.id):
        return card

    if user.id == card.user_id:
        card.is_sender_ready = True
    else:
        card.is_recipient_ready = True
    if card.is_sender_ready and card.is_recipient_ready:
        card.revealed_at = timezone.now()
    card.save(update_fields=["is_sender_ready", "is_recipient_ready", "revealed_at"])

    publish_record_change(resource="surprise-cards", record=card)
    mark_items_seen(user=user, item_ids=[card.id])
    notify_partner(sender=user, kind=UnreadKind.SURPRISE_CARD, item_id=card.id)
    return card


@transaction.atomic
def delete_sealed_card(*, user: User, card_id: UUID) -> None:
    if card := delete_own_record(SurpriseCard, user=user, record_id=card_id):
        if card.revealed_at:  # The exception rolls the delete back.
            raise DomainError("card_already_revealed", "A revealed card cannot be deleted.")
        remove_unread_items(item_id=card_id)
        publish_record_change(resource="surprise-cards", record=card)

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from evenkeel.accounts.models import User
from evenkeel.couples.selectors import list_couple_records
from evenkeel.surprise_cards.models import CardStatus, SurpriseCard


def list_cards(*, viewer: User, status: str | None = None) -> QuerySet[SurpriseCard]:
    cards = list_couple_records(SurpriseCard, viewer=viewer)
    return cards.filter(revealed_at__isnull=status == CardStatus.SEALED) if status else cards


def get_card(*, viewer: User, card_id: UUID) -> SurpriseCard:
    return get_object_or_404(list_cards(viewer=viewer), id=card_id)


def has_voted(*, card: SurpriseCard, member_id: UUID) -> bool:
    return card.is_sender_ready if member_id == card.user_id else card.is_recipient_ready

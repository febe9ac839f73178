from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.pagination import Pagination
from evenkeel.core.views import ApiView
from evenkeel.surprise_cards.selectors import get_card, list_cards
from evenkeel.surprise_cards.serializers import (
    SurpriseCardCreateSerializer,
    SurpriseCardQuerySerializer,
    SurpriseCardSerializer,
)
from evenkeel.surprise_cards.services import add_reveal_vote, create_card, delete_sealed_card


class CardPagination(Pagination):
    ordering = ("-status_changed_at", "-id")


class SurpriseCardsView(ApiView):
    pagination_class = CardPagination

    @extend_schema(
        parameters=[SurpriseCardQuerySerializer], responses=SurpriseCardSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """The couple's cards, most recently sealed or revealed first."""
        cards = list_cards(viewer=self.user, **self.read_query(SurpriseCardQuerySerializer))
        return self.paginate(SurpriseCardSerializer, cards)

    @extend_schema(request=SurpriseCardCreateSerializer, responses={201: SurpriseCardSerializer})
    def post(self, request: Request) -> Response:
        """Seal and send a card. Sending is not a reveal vote."""
        card = create_card(user=self.user, **self.read_body(SurpriseCardCreateSerializer))
        return Response(self.serialize(SurpriseCardSerializer, card), status=201)


class SurpriseCardView(ApiView):
    @extend_schema(responses=SurpriseCardSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        card = get_card(viewer=self.user, card_id=pk)
        return Response(self.serialize(SurpriseCardSerializer, card))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        delete_sealed_card(user=self.user, card_id=pk)
        return Response(status=204)


class RevealVoteView(ApiView):
    @extend_schema(request=None, responses=SurpriseCardSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Vote to reveal the card. It opens with the second partner's vote."""
        card = add_reveal_vote(user=self.user, card_id=pk)
        return Response(self.serialize(SurpriseCardSerializer, card))

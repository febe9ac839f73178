from uuid import UUID

from rest_framework import serializers

from evenkeel.core.serializers import Serializer
from evenkeel.surprise_cards.models import CardDesign, CardStatus, SurpriseCard
from evenkeel.surprise_cards.selectors import has_voted

MAX_CONTENT_LENGTH = 500


class SurpriseCardCreateSerializer(Serializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    content = serializers.CharField(max_length=MAX_CONTENT_LENGTH)
    design = serializers.ChoiceField(CardDesign.values, default=CardDesign.SUNSET.value)


class SurpriseCardQuerySerializer(Serializer):
    status = serializers.ChoiceField(CardStatus.values, required=False)


class SurpriseCardSerializer(Serializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    from_user_id = serializers.UUIDField(source="user_id")
    content = serializers.SerializerMethodField(help_text="Null for both partners while sealed.")
    design = serializers.ChoiceField(CardDesign.values)
    status = serializers.ChoiceField(CardStatus.values)
    reveal_votes = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()
    revealed_at = serializers.DateTimeField(allow_null=True)

    def get_content(self, card: SurpriseCard) -> str | None:
        return card.content if card.status == CardStatus.REVEALED else None

    def get_reveal_votes(self, card: SurpriseCard) -> list[UUID]:
        viewer = self.context["viewer"]
        # The viewer's couple is already loaded. Only a repeated create returns an ended one's card.
        couple = (
            viewer.current_couple if viewer.current_couple_id == card.couple_id else card.couple
        )
        return [user_id for user_id in couple.member_ids if has_voted(card=card, member_id=user_id)]

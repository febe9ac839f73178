from rest_framework import serializers

from evenkeel.core.serializers import Serializer
from evenkeel.unread_items.kinds import UnreadKind


class UnreadItemSerializer(Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(UnreadKind.values)
    item_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()


class UnreadItemListSerializer(Serializer):
    results = UnreadItemSerializer(many=True)


class MarkSeenSerializer(Serializer):
    item_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=500, help_text="The ids of the opened records."
    )

from typing import Any

from rest_framework import serializers

from evenkeel.core.serializers import CaptureTimeField, Serializer
from evenkeel.entries.serializers import EntrySerializer
from evenkeel.thank_yous.models import MAX_TEXT_LENGTH


class ThankedEntrySerializer(Serializer):
    id = serializers.UUIDField(help_text="The id of the thank-you.")
    entry_id = serializers.UUIDField()


class ThankedEntryListSerializer(Serializer):
    results = ThankedEntrySerializer(many=True)


class ThankYouSerializer(Serializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    from_user_id = serializers.UUIDField(source="user_id")
    text = serializers.CharField(help_text="Empty when it was sent without a note.")
    entry_id = serializers.UUIDField(allow_null=True)
    entry = EntrySerializer(allow_null=True)
    created_at = serializers.DateTimeField()


class ThankYouCreateSerializer(Serializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True)
    entry_id = serializers.UUIDField(required=False, allow_null=True)
    created_at = CaptureTimeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.get("text") and not attrs.get("entry_id"):
            raise serializers.ValidationError({"text": "Required without entryId."}, "blank")
        return attrs

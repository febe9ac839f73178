from typing import Any

from rest_framework import serializers

from evenkeel.core.serializers import CaptureTimeField, EditSerializer, Serializer
from evenkeel.feelings.models import (
    MAX_INTENSITY,
    MAX_NOTE_LENGTH,
    MAX_REPLY_LENGTH,
    Emotion,
    Feeling,
    Need,
)


class FeelingReplySerializer(Serializer):
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class FeelingFieldsSerializer(Serializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    emotion = serializers.ChoiceField(Emotion.values)
    intensity = serializers.IntegerField(min_value=1, max_value=MAX_INTENSITY)


class FeelingSerializer(FeelingFieldsSerializer):
    user_id = serializers.UUIDField()
    need = serializers.ChoiceField(Need.values, allow_null=True)
    note = serializers.CharField(allow_null=True)
    is_private = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    posted_at = serializers.DateTimeField(help_text="Follows createdAt if it was shared later.")
    reply = FeelingReplySerializer(allow_null=True)

    def to_representation(self, instance: Feeling) -> dict[str, Any]:
        data = super().to_representation(instance)
        return {**data, "need": instance.need or None, "note": instance.note or None}


class FeelingCreateSerializer(FeelingFieldsSerializer):
    need = serializers.ChoiceField(Need.values, required=False, allow_null=True)
    note = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, required=False, allow_null=True, allow_blank=True
    )
    is_private = serializers.BooleanField(required=False)
    created_at = CaptureTimeField(required=False)


class FeelingEditSerializer(EditSerializer):
    is_private = serializers.BooleanField()


class FeelingReplyTextSerializer(Serializer):
    text = serializers.CharField(max_length=MAX_REPLY_LENGTH)

from rest_framework import serializers

from evenkeel.core.serializers import CaptureTimeField, EditSerializer, Serializer
from evenkeel.gratitude.models import MAX_GRATITUDE_LENGTH


class GratitudeSerializer(Serializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    date = serializers.DateField()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class GratitudeCreateSerializer(Serializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    text = serializers.CharField(max_length=MAX_GRATITUDE_LENGTH)
    created_at = CaptureTimeField(required=False)
    replaces_id = serializers.UUIDField(
        required=False, help_text="The caller's note of the same day that this one replaces."
    )


class GratitudeEditSerializer(EditSerializer):
    text = serializers.CharField(max_length=MAX_GRATITUDE_LENGTH)
    previous_text = serializers.CharField(
        required=False, help_text="The edit is a conflict if the stored text differs from this."
    )

from pathlib import PurePosixPath
from typing import Any

from rest_framework import serializers

from evenkeel.core.database import release_database_connection
from evenkeel.core.serializers import CaptureTimeField, EditSerializer, Serializer
from evenkeel.moments.models import MAX_MOMENT_LENGTH, Moment
from evenkeel.moments.photos import MAX_PHOTO_BYTES, encode_photo


class PhotoUploadField(serializers.FileField):
    """An uploaded image, whose validated value is an EncodedPhoto."""

    def to_internal_value(self, data: Any) -> Any:
        content = super().to_internal_value(data).read(MAX_PHOTO_BYTES + 1)
        release_database_connection()
        return encode_photo(content)


def build_media_path(moment: Moment, route_name: str) -> str | None:
    """The path changes with the photo, because the app caches images by path."""
    if not moment.photo.name:
        return None
    return f"/moments/{moment.id}/{route_name}?version={PurePosixPath(moment.photo.name).name[:12]}"


class MomentSerializer(Serializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    text = serializers.CharField()
    photo_path = serializers.SerializerMethodField()
    thumbnail_path = serializers.SerializerMethodField()
    photo_aspect_ratio = serializers.FloatField(allow_null=True, help_text="Width over height.")
    created_at = serializers.DateTimeField()

    def get_photo_path(self, moment: Moment) -> str | None:
        return build_media_path(moment, "photo")

    def get_thumbnail_path(self, moment: Moment) -> str | None:
        return build_media_path(moment, "thumbnail")


class MomentFieldsSerializer(Serializer):
    text = serializers.CharField(max_length=MAX_MOMENT_LENGTH)
    # An empty file fails as `invalid_photo`.
    photo = PhotoUploadField(required=False, allow_null=True, allow_empty_file=True)


class MomentCreateSerializer(MomentFieldsSerializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    created_at = CaptureTimeField(required=False)


class MomentEditSerializer(MomentFieldsSerializer, EditSerializer):
    pass


class DrawQuerySerializer(Serializer):
    previous_id = serializers.UUIDField(required=False)


class DrawSerializer(Serializer):
    moment = MomentSerializer(allow_null=True, help_text="Null when the jar is empty.")

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from evenkeel.core.serializers import Serializer
from evenkeel.privacy.models import Archive
from evenkeel.privacy.selectors import ArchiveSection, list_sections


class LeaveSerializer(Serializer):
    couple_id = serializers.UUIDField()


class ArchiveSerializer(Serializer):
    id = serializers.UUIDField()
    partner_name = serializers.CharField(help_text="Empty once that account is purged.")
    paired_at = serializers.DateTimeField(source="couple.paired_at")
    ended_at = serializers.DateTimeField(source="couple.ended_at")
    sections = serializers.SerializerMethodField(help_text="The sections that hold a record.")

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(ArchiveSection.values))
    )
    def get_sections(self, archive: Archive) -> list[ArchiveSection]:
        return list_sections(archive)


class ArchiveListSerializer(Serializer):
    results = ArchiveSerializer(many=True)


class ArchivedNoteSerializer(Serializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class ArchivedMomentSerializer(ArchivedNoteSerializer):
    photo_aspect_ratio = serializers.FloatField(allow_null=True, help_text="Null without a photo.")


class ArchivedStorySerializer(Serializer):
    id = serializers.UUIDField()
    week_key = serializers.CharField()
    title = serializers.CharField()
    text = serializers.CharField()

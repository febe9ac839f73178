from typing import Any

from rest_framework import serializers

from evenkeel.ai.tagging import GENERIC_ICON_BY_AREA, Area, Tag, TaskIcon
from evenkeel.core.serializers import (
    AttributeSerializer,
    CaptureTimeField,
    EditSerializer,
    Serializer,
)
from evenkeel.entries.frequent_tasks import FrequentTask
from evenkeel.entries.models import MAX_MINUTES, MAX_TITLE_LENGTH, Entry, EntrySource, TagSource
from evenkeel.entries.repeats import score_task_by_hour
from evenkeel.entries.selectors import can_read_title

AREAS = [area.value for area in Area]
TAGS = [tag.value for tag in Tag]
ICONS = [icon.value for icon in TaskIcon]
CLIENT_SOURCES = [EntrySource.VOICE.value, EntrySource.TEXT.value, EntrySource.TODO.value]


class SuggestionSerializer(Serializer):
    area = serializers.ChoiceField(AREAS)
    tag = serializers.ChoiceField(TAGS)
    minutes = serializers.IntegerField()
    icon = serializers.ChoiceField(ICONS)


class EntrySerializer(AttributeSerializer, SuggestionSerializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField(allow_null=True)
    user_id = serializers.UUIDField()
    title = serializers.CharField(allow_null=True, help_text="Null when hidden from the viewer.")
    is_title_hidden = serializers.BooleanField()
    tag_source = serializers.ChoiceField(TagSource.values)
    source = serializers.ChoiceField(EntrySource.values)  # type: ignore[assignment]
    done_at = serializers.DateTimeField()
    week_key = serializers.CharField()
    local_date = serializers.DateField()

    def to_representation(self, instance: Entry) -> dict[str, Any]:
        data = super().to_representation(instance)
        if not can_read_title(viewer=self.context["viewer"], entry=instance):
            data.update(title=None, icon=GENERIC_ICON_BY_AREA[Area(instance.area)])
        return data


class EntryFieldsSerializer(Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    is_title_hidden = serializers.BooleanField(required=False)
    minutes = serializers.IntegerField(min_value=1, max_value=MAX_MINUTES, required=False)
    area = serializers.ChoiceField(AREAS, required=False)
    tag = serializers.ChoiceField(TAGS, required=False)
    done_at = CaptureTimeField()


class EntryCreateSerializer(EntryFieldsSerializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField(allow_null=True)
    source = serializers.ChoiceField(CLIENT_SOURCES)  # type: ignore[assignment]
    icon = serializers.ChoiceField(ICONS, required=False)
    tag_source = serializers.ChoiceField(TagSource.values, required=False)


class EntryEditSerializer(EntryFieldsSerializer, EditSerializer):
    pass


class TitlesSerializer(Serializer):
    titles = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TITLE_LENGTH), min_length=1, max_length=10
    )


class SuggestionListSerializer(Serializer):
    results = SuggestionSerializer(many=True)


class RepeatSerializer(SuggestionSerializer):
    title = serializers.CharField()
    is_title_hidden = serializers.BooleanField()
    scores_by_utc_hour = serializers.SerializerMethodField()

    def get_scores_by_utc_hour(self, task: FrequentTask) -> list[float]:
        return score_task_by_hour(task)


class RepeatListSerializer(Serializer):
    results = RepeatSerializer(many=True)

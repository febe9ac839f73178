from rest_framework import serializers

from evenkeel.core.serializers import Serializer
from evenkeel.stories.models import StoryStatus, Visibility


class StoryVisibilitySerializer(Serializer):
    visibility = serializers.ChoiceField(Visibility.values)


class StorySerializer(StoryVisibilitySerializer):
    id = serializers.UUIDField()
    week_key = serializers.CharField()
    status = serializers.ChoiceField(StoryStatus.values)
    title = serializers.CharField(help_text="Empty until the story is ready.")
    text = serializers.CharField(help_text="Empty until the story is ready.")
    total_minutes = serializers.IntegerField()
    entry_count = serializers.IntegerField()

from rest_framework import serializers

from evenkeel.core.serializers import Serializer
from evenkeel.date_ideas.recommendation import Category, Cost, Setting

COSTS = [cost.value for cost in Cost]


class DateIdeaEditSerializer(Serializer):
    saved = serializers.BooleanField()
    dismissed = serializers.BooleanField()


class DateIdeaSerializer(DateIdeaEditSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    description = serializers.CharField()
    reason = serializers.CharField()
    est_cost = serializers.ChoiceField(COSTS)
    setting = serializers.ChoiceField([setting.value for setting in Setting])
    category = serializers.ChoiceField([category.value for category in Category])
    duration_minutes = serializers.IntegerField()


class LatestIdeasSerializer(Serializer):
    results = DateIdeaSerializer(many=True)
    generations_left = serializers.IntegerField()


class GenerateIdeasSerializer(Serializer):
    couple_id = serializers.UUIDField()
    budget = serializers.ChoiceField(COSTS)
    city = serializers.CharField(max_length=100, allow_blank=True)

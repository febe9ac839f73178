from rest_framework import serializers

from evenkeel.core.serializers import Serializer


class MinutesByUserField(serializers.DictField):
    child = serializers.IntegerField()


class WeekBalanceSerializer(Serializer):
    """Every member, tag and area is present, with 0 where nothing was logged."""

    week_key = serializers.CharField()
    minutes_by_user = MinutesByUserField()
    imbalance_flag = serializers.BooleanField()
    heavier_user_id = serializers.UUIDField(allow_null=True)
    minutes_by_tag = serializers.DictField(child=MinutesByUserField())
    minutes_by_area = serializers.DictField(child=MinutesByUserField())

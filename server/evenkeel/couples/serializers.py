from rest_framework import serializers
from rest_framework.reverse import reverse

from evenkeel.core.serializers import Serializer, TimezoneField, WallClockField, WeekKeyField
from evenkeel.couples.models import Couple


class CoupleSerializer(Serializer):
    id = serializers.UUIDField()
    timezone = serializers.CharField()
    invite_code = serializers.CharField(allow_null=True)
    invite_url = serializers.SerializerMethodField()
    invite_expires_at = serializers.DateTimeField(allow_null=True)
    paired_at = serializers.DateTimeField(allow_null=True)

    def get_invite_url(self, couple: Couple) -> str | None:
        if couple.invite_code is None:
            return None
        return reverse("invite-page", args=[couple.invite_code], request=self.context["request"])


class CoupleSettingsSerializer(Serializer):
    timezone = TimezoneField(required=False)


class JoinSerializer(Serializer):
    code = serializers.CharField(max_length=500, help_text="An invite code or link.")


class InviteSerializer(Serializer):
    inviter_name = serializers.CharField(source="inviter.display_name")


class TimezoneQuerySerializer(Serializer):
    search = serializers.CharField(max_length=100)


class TimezoneSerializer(Serializer):
    name = serializers.CharField()
    local_time = WallClockField()


class TimezoneListSerializer(Serializer):
    results = TimezoneSerializer(many=True)


class CalendarDaySerializer(Serializer):
    date = serializers.DateField()
    starts_at = serializers.DateTimeField()


class CalendarWeekSerializer(Serializer):
    week_key = WeekKeyField()
    ends_at = serializers.DateTimeField(help_text="The first instant of the following week.")
    days = CalendarDaySerializer(many=True)


class CalendarSerializer(Serializer):
    timezone = serializers.CharField()
    weeks = CalendarWeekSerializer(many=True)

"""Serializer bases and fields that features share.

Text needs no field of its own: DRF's `CharField` trims it, counts code points, and rejects NUL
and lone surrogates.
"""

from copy import copy, deepcopy
from datetime import UTC, datetime
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from evenkeel.core.weeks import get_current_week_key, get_week_monday

EARLIEST_CAPTURE_TIME = datetime(2000, 1, 1, tzinfo=UTC)
COMPOSITE_FIELD_TYPES = (serializers.BaseSerializer, serializers.DictField, serializers.ListField)

list_timezone_names = cache(available_timezones)


class Serializer(serializers.Serializer[Any]):
    """The base of request and response serializers, which declare each field explicitly."""

    def get_fields(self) -> dict[str, Any]:
        """DRF constructs every field again. Only a field that has other fields needs that."""
        return {
            name: deepcopy(field) if isinstance(field, COMPOSITE_FIELD_TYPES) else copy(field)
            for name, field in self._declared_fields.items()
        }


class AttributeSerializer(Serializer):
    """The base of a long list's items, for which it is several times faster than `Serializer`.

    The fields only name attributes and describe the schema; the JSON encoder formats the values.
    """

    def to_representation(self, instance: Any) -> dict[str, Any]:
        fields = self._declared_fields
        return {name: getattr(instance, field.source or name) for name, field in fields.items()}


class CaptureTimeField(serializers.DateTimeField):
    """An instant by the device's clock. A future one is clamped to the present."""

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if instant < EARLIEST_CAPTURE_TIME:
            raise serializers.ValidationError("Must not precede the year 2000.", "min_value")
        return min(instant, timezone.now())


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class WallClockField(serializers.TimeField):
    """A time of day as `HH:mm`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class TimezoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in list_timezone_names():
            raise serializers.ValidationError("Must be an IANA time zone name.")
        return name


class WeekKeyField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^2\d{3}-W\d{2}$", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        week_key = super().to_internal_value(data)
        try:
            get_week_monday(week_key)
        except ValueError as error:
            raise serializers.ValidationError("Must be an ISO week such as 2026-W03.") from error
        return week_key


class EditSerializer(Serializer):
    """The base of a PATCH body that `records.apply_edit` applies."""

    edited_at = CaptureTimeField(required=False)


class WeekQuerySerializer(Serializer):
    """`?weekKey=`, which defaults to the viewer's current week."""

    week_key = WeekKeyField(required=False)

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        return {"week_key": get_current_week_key(self.context["viewer"].calendar_zone), **attrs}

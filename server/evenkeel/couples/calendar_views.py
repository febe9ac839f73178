from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.views import ApiView
from evenkeel.couples.calendar import build_calendar
from evenkeel.couples.serializers import (
    CalendarSerializer,
    TimezoneListSerializer,
    TimezoneQuerySerializer,
)
from evenkeel.couples.timezones import search_timezones


class TimezonesView(ApiView):
    @extend_schema(parameters=[TimezoneQuerySerializer], responses=TimezoneListSerializer)
    def get(self, request: Request) -> Response:
        """Up to 20 time zones that match a city or a part of their name."""
        query = self.read_query(TimezoneQuerySerializer)
        timezones = search_timezones(home_timezone=self.user.timezone, **query)
        return Response(self.serialize(TimezoneListSerializer, {"results": timezones}))


class CalendarView(ApiView):
    @extend_schema(responses=CalendarSerializer)
    def get(self, request: Request) -> Response:
        """The previous, current and next week in the couple's zone, or a solo user's own."""
        calendar = build_calendar(zone=self.user.calendar_zone)
        return Response(self.serialize(CalendarSerializer, calendar))

from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.serializers import Serializer
from evenkeel.core.views import PublicView


class HealthSerializer(Serializer):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Check that the server reaches its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})

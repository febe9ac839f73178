from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.accounts.authentication import get_request_session
from evenkeel.accounts.models import PushPlatform
from evenkeel.core.serializers import Serializer
from evenkeel.core.views import ApiView
from evenkeel.push.services import set_push_token


class PushTokenSerializer(Serializer):
    token = serializers.RegexField(r"^[!-~]+$", max_length=1024)
    platform = serializers.ChoiceField(PushPlatform.values)


class PushTokenView(ApiView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Set the native push token of the calling device."""
        set_push_token(session=get_request_session(request), **self.read_body(PushTokenSerializer))
        return Response(status=204)

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.pagination import Pagination
from evenkeel.core.views import ApiView
from evenkeel.feelings.selectors import get_feeling, list_feelings
from evenkeel.feelings.serializers import (
    FeelingCreateSerializer,
    FeelingEditSerializer,
    FeelingReplyTextSerializer,
    FeelingSerializer,
)
from evenkeel.feelings.services import (
    create_feeling,
    delete_feeling,
    reply_to_feeling,
    update_feeling,
)


class TimelinePagination(Pagination):
    ordering = ("-posted_at", "-id")


class FeelingsView(ApiView):
    pagination_class = TimelinePagination

    @extend_schema(responses=FeelingSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Both partners' shared feelings and the caller's private ones, newest first."""
        return self.paginate(FeelingSerializer, list_feelings(viewer=self.user))

    @extend_schema(request=FeelingCreateSerializer, responses={201: FeelingSerializer})
    def post(self, request: Request) -> Response:
        feeling = create_feeling(user=self.user, **self.read_body(FeelingCreateSerializer))
        return Response(self.serialize(FeelingSerializer, feeling), status=201)


class FeelingView(ApiView):
    @extend_schema(responses=FeelingSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        feeling = get_feeling(viewer=self.user, feeling_id=pk)
        return Response(self.serialize(FeelingSerializer, feeling))

    @extend_schema(request=FeelingEditSerializer, responses=FeelingSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        """Share a private feeling, or withdraw a shared one by making it private."""
        edit = self.read_edit(FeelingEditSerializer)
        feeling = update_feeling(user=self.user, feeling_id=pk, **edit)
        return Response(self.serialize(FeelingSerializer, feeling))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        delete_feeling(user=self.user, feeling_id=pk)
        return Response(status=204)


class FeelingReplyView(ApiView):
    @extend_schema(request=FeelingReplyTextSerializer, responses=FeelingSerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        """Reply to the partner's feeling, or replace the earlier reply."""
        body = self.read_body(FeelingReplyTextSerializer)
        feeling = reply_to_feeling(user=self.user, feeling_id=pk, **body)
        return Response(self.serialize(FeelingSerializer, feeling))

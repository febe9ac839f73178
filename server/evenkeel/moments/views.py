from typing import Any
from uuid import UUID

from django.http import HttpResponse
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.camel_case import BoundedJSONParser
from evenkeel.core.media import build_media_response
from evenkeel.core.pagination import Pagination
from evenkeel.core.views import ApiView
from evenkeel.couples.selectors import list_couple_records
from evenkeel.moments.models import Moment
from evenkeel.moments.selectors import count_moments, draw_moment, get_moment
from evenkeel.moments.serializers import (
    DrawQuerySerializer,
    DrawSerializer,
    MomentCreateSerializer,
    MomentEditSerializer,
    MomentSerializer,
)
from evenkeel.moments.services import create_moment, delete_moment, update_moment

JPEG_TYPE = "image/jpeg"
JPEG_RESPONSES = {(200, JPEG_TYPE): OpenApiTypes.BINARY}
JSON_OR_MULTIPART = (BoundedJSONParser, CamelCaseMultiPartParser)


class CountedPagination(Pagination):
    """Declares the `count` that the view adds to each page."""

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["properties"]["count"] = {"type": "integer"}
        page_schema["required"].append("count")
        return page_schema


class MomentsView(ApiView):
    pagination_class = CountedPagination
    parser_classes = JSON_OR_MULTIPART

    @extend_schema(responses=MomentSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Both partners' moments, newest first, and their total `count`."""
        response = self.paginate(MomentSerializer, list_couple_records(Moment, viewer=self.user))
        response.data["count"] = count_moments(viewer=self.user)
        return response

    @extend_schema(request=MomentCreateSerializer, responses={201: MomentSerializer})
    def post(self, request: Request) -> Response:
        moment = create_moment(user=self.user, **self.read_body(MomentCreateSerializer))
        return Response(self.serialize(MomentSerializer, moment), status=201)


class MomentView(ApiView):
    parser_classes = JSON_OR_MULTIPART

    @extend_schema(request=MomentEditSerializer, responses=MomentSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        """A multipart `photo` adds or replaces the photo, and a null one removes it."""
        edit = self.read_edit(MomentEditSerializer)
        moment = update_moment(user=self.user, moment_id=pk, **edit)
        return Response(self.serialize(MomentSerializer, moment))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        delete_moment(user=self.user, moment_id=pk)
        return Response(status=204)


class DrawView(ApiView):
    @extend_schema(parameters=[DrawQuerySerializer], responses=DrawSerializer)
    def get(self, request: Request) -> Response:
        """A random moment other than `previousId`, unless that is the only one."""
        moment = draw_moment(viewer=self.user, **self.read_query(DrawQuerySerializer))
        return Response(self.serialize(DrawSerializer, {"moment": moment}))


class PhotoView(ApiView):
    @extend_schema(responses=JPEG_RESPONSES)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        moment = get_moment(viewer=self.user, moment_id=pk)
        return build_media_response(moment.photo, content_type=JPEG_TYPE)


class ThumbnailView(ApiView):
    @extend_schema(responses=JPEG_RESPONSES)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        moment = get_moment(viewer=self.user, moment_id=pk)
        return build_media_response(moment.thumbnail, content_type=JPEG_TYPE)

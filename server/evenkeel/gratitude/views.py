from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.pagination import Pagination
from evenkeel.core.views import ApiView
from evenkeel.couples.selectors import list_couple_records
from evenkeel.gratitude.models import Gratitude
from evenkeel.gratitude.serializers import (
    GratitudeCreateSerializer,
    GratitudeEditSerializer,
    GratitudeSerializer,
)
from evenkeel.gratitude.services import create_gratitude, delete_gratitude, update_gratitude


class DayPagination(Pagination):
    ordering = ("-date", "-user_id")


class GratitudeListView(ApiView):
    pagination_class = DayPagination

    @extend_schema(responses=GratitudeSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Both partners' notes, latest day first."""
        return self.paginate(GratitudeSerializer, list_couple_records(Gratitude, viewer=self.user))

    @extend_schema(request=GratitudeCreateSerializer, responses={201: GratitudeSerializer})
    def post(self, request: Request) -> Response:
        """Write the caller's note for the couple-local day of `createdAt`."""
        note = create_gratitude(user=self.user, **self.read_body(GratitudeCreateSerializer))
        return Response(self.serialize(GratitudeSerializer, note), status=201)


class GratitudeView(ApiView):
    @extend_schema(request=GratitudeEditSerializer, responses=GratitudeSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        """Edit a note. `editedAt` must fall on the note's day."""
        edit = self.read_body(GratitudeEditSerializer)
        note = update_gratitude(user=self.user, gratitude_id=pk, **edit)
        return Response(self.serialize(GratitudeSerializer, note))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        delete_gratitude(user=self.user, gratitude_id=pk)
        return Response(status=204)

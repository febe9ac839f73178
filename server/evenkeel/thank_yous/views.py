from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.serializers import WeekQuerySerializer
from evenkeel.core.views import ApiView
from evenkeel.thank_yous.selectors import get_thank_you, list_entry_thank_yous, list_thank_yous
from evenkeel.thank_yous.serializers import (
    ThankedEntryListSerializer,
    ThankYouCreateSerializer,
    ThankYouSerializer,
)
from evenkeel.thank_yous.services import create_thank_you, delete_thank_you


class ThankYousView(ApiView):
    @extend_schema(responses=ThankYouSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The thank-yous that the caller sent and received, newest first."""
        return self.paginate(ThankYouSerializer, list_thank_yous(viewer=self.user))

    @extend_schema(request=ThankYouCreateSerializer, responses={201: ThankYouSerializer})
    def post(self, request: Request) -> Response:
        """Thank the partner with a note, for one of their entries, or both."""
        thank_you = create_thank_you(user=self.user, **self.read_body(ThankYouCreateSerializer))
        return Response(self.serialize(ThankYouSerializer, thank_you), status=201)


class ThankYouView(ApiView):
    @extend_schema(responses=ThankYouSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        thank_you = get_thank_you(viewer=self.user, thank_you_id=pk)
        return Response(self.serialize(ThankYouSerializer, thank_you))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        delete_thank_you(user=self.user, thank_you_id=pk)
        return Response(status=204)


class ThankedEntriesView(ApiView):
    @extend_schema(
        operation_id="thanked_entries_list",
        parameters=[WeekQuerySerializer],
        responses=ThankedEntryListSerializer,
    )
    def get(self, request: Request) -> Response:
        """The entries of one week for which the caller has sent a thank-you."""
        thank_yous = list_entry_thank_yous(viewer=self.user, **self.read_query(WeekQuerySerializer))
        return Response(self.serialize(ThankedEntryListSerializer, {"results": thank_yous}))

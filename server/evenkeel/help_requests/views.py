from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.views import ApiView
from evenkeel.couples.selectors import list_couple_records
from evenkeel.help_requests import services
from evenkeel.help_requests.models import HelpRequest
from evenkeel.help_requests.serializers import (
    HelpRequestCreateSerializer,
    HelpRequestSerializer,
    HelpRequestTaskSerializer,
    RequestSuggestionListSerializer,
    RequestSuggestionQuerySerializer,
    RequestSuggestionSerializer,
)
from evenkeel.help_requests.suggestions import preview_request, suggest_requests

SERVICE_BY_ACTION = {
    "accept": services.accept_request,
    "postpone": services.postpone_request,
    "decline": services.decline_request,
    "complete": services.complete_request,
    "cancel": services.cancel_request,
    "reopen": services.reopen_request,
}


class HelpRequestsView(ApiView):
    @extend_schema(responses=HelpRequestSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Both partners' requests and offers, newest first."""
        help_requests = list_couple_records(HelpRequest, viewer=self.user)
        return self.paginate(HelpRequestSerializer, help_requests)

    @extend_schema(request=HelpRequestCreateSerializer, responses={201: HelpRequestSerializer})
    def post(self, request: Request) -> Response:
        """Ask for help. With `isOffer`, the caller is the doer and the request starts accepted."""
        body = self.read_body(HelpRequestCreateSerializer)
        help_request = services.create_request(user=self.user, **body)
        return Response(self.serialize(HelpRequestSerializer, help_request), status=201)


class HelpRequestActionView(ApiView):
    # A key of SERVICE_BY_ACTION, which urls.py sets for each route.
    action_name = ""

    @extend_schema(request=None, responses=HelpRequestSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        help_request = SERVICE_BY_ACTION[self.action_name](user=self.user, request_id=pk)
        return Response(self.serialize(HelpRequestSerializer, help_request))


class RequestSuggestionsView(ApiView):
    @extend_schema(
        operation_id="help_request_suggestions_list",
        parameters=[RequestSuggestionQuerySerializer],
        responses=RequestSuggestionListSerializer,
    )
    def get(self, request: Request) -> Response:
        """Tasks to ask for or, with `isOffer`, to take over. The best is first."""
        query = self.read_query(RequestSuggestionQuerySerializer)
        suggestions = suggest_requests(user=self.user, **query)
        return Response(self.serialize(RequestSuggestionListSerializer, {"results": suggestions}))


class RequestPreviewsView(ApiView):
    @extend_schema(request=HelpRequestTaskSerializer, responses=RequestSuggestionSerializer)
    def post(self, request: Request) -> Response:
        """The phrase, estimate and window for a typed task. Nothing is stored."""
        preview = preview_request(user=self.user, **self.read_body(HelpRequestTaskSerializer))
        return Response(self.serialize(RequestSuggestionSerializer, preview))

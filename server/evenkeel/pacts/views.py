from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.views import ApiView
from evenkeel.pacts import services
from evenkeel.pacts.selectors import get_pact, list_pacts
from evenkeel.pacts.serializers import (
    PactCreateSerializer,
    PactEditSerializer,
    PactListSerializer,
    PactRevisionSerializer,
    PactSerializer,
)


class PactsView(ApiView):
    @extend_schema(operation_id="pacts_list", responses=PactListSerializer)
    def get(self, request: Request) -> Response:
        """The couple's pacts that have not ended, newest first."""
        pacts = list_pacts(viewer=self.user).select_related("couple")
        return Response(self.serialize(PactListSerializer, {"results": pacts}))

    @extend_schema(request=PactCreateSerializer, responses={201: PactSerializer})
    def post(self, request: Request) -> Response:
        """Propose a pact. The caller counts as agreed."""
        pact = services.propose_pact(user=self.user, **self.read_body(PactCreateSerializer))
        return Response(self.serialize(PactSerializer, pact), status=201)


class PactView(ApiView):
    @extend_schema(responses=PactSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """One pact. A deleted one has the status `ended`."""
        return Response(self.serialize(PactSerializer, get_pact(viewer=self.user, pact_id=pk)))

    @extend_schema(request=PactEditSerializer, responses=PactSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        """Change terms, which returns the pact to `proposed`."""
        changes = self.read_body(PactEditSerializer)
        revision = changes.pop("revision", None)
        pact = services.edit_pact(user=self.user, pact_id=pk, revision=revision, changes=changes)
        return Response(self.serialize(PactSerializer, pact))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        services.delete_pact(user=self.user, pact_id=pk)
        return Response(status=204)


class AgreeView(ApiView):
    @extend_schema(request=PactRevisionSerializer, responses=PactSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        body = self.read_body(PactRevisionSerializer)
        pact = services.agree_to_pact(user=self.user, pact_id=pk, **body)
        return Response(self.serialize(PactSerializer, pact))


class DeclineView(ApiView):
    @extend_schema(request=PactRevisionSerializer, responses=PactSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Decline or withdraw a proposal. A pact that was agreed before returns to how it was."""
        body = self.read_body(PactRevisionSerializer)
        pact = services.decline_pact(user=self.user, pact_id=pk, **body)
        return Response(self.serialize(PactSerializer, pact))


class PauseView(ApiView):
    @extend_schema(request=None, responses=PactSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        pact = services.pause_pact(user=self.user, pact_id=pk)
        return Response(self.serialize(PactSerializer, pact))


class ResumeView(ApiView):
    @extend_schema(request=None, responses=PactSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Propose a paused or declined pact again."""
        pact = services.resume_pact(user=self.user, pact_id=pk)
        return Response(self.serialize(PactSerializer, pact))

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.views import ApiView
from evenkeel.entries.serializers import EntrySerializer
from evenkeel.pacts.occurrence_serializers import (
    OccurrenceDateSerializer,
    OccurrenceListSerializer,
    PactCompletionCreateSerializer,
    PactEntrySerializer,
)
from evenkeel.pacts.occurrence_services import complete_occurrence, skip_occurrence, take_occurrence
from evenkeel.pacts.occurrences import list_occurrences
from evenkeel.pacts.selectors import list_pacts


class SkipView(ApiView):
    @extend_schema(request=OccurrenceDateSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        """Skip one of the caller's occurrences."""
        skip_occurrence(user=self.user, pact_id=pk, **self.read_body(OccurrenceDateSerializer))
        return Response(status=204)


class TakeView(ApiView):
    @extend_schema(request=OccurrenceDateSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        """Take a skipped occurrence. For the pact's owner, this undoes the skip."""
        take_occurrence(user=self.user, pact_id=pk, **self.read_body(OccurrenceDateSerializer))
        return Response(status=204)


class OccurrencesView(ApiView):
    @extend_schema(operation_id="pact_occurrences_list", responses=OccurrenceListSerializer)
    def get(self, request: Request) -> Response:
        """This and next week's occurrences, and later ones up to the caller's 60th alert."""
        pacts = list(list_pacts(viewer=self.user))
        body = {"results": list_occurrences(viewer=self.user, pacts=pacts), "pacts": pacts}
        return Response(self.serialize(OccurrenceListSerializer, body))


class CompletionsView(ApiView):
    @extend_schema(request=PactCompletionCreateSerializer, responses={201: PactEntrySerializer})
    def post(self, request: Request) -> Response:
        """Complete an occurrence by logging an entry. Deleting that entry undoes it."""
        body = self.read_body(PactCompletionCreateSerializer)
        entry = complete_occurrence(user=self.user, **body)
        occurrence_key = {"pact_id": body["pact_id"], "date": body["date"]}
        return Response({**self.serialize(EntrySerializer, entry), **occurrence_key}, status=201)

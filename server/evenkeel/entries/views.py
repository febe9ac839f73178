from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.pagination import Pagination
from evenkeel.core.serializers import WeekQuerySerializer
from evenkeel.core.views import ApiView
from evenkeel.entries.repeats import list_repeats
from evenkeel.entries.selectors import get_entry, list_week_entries
from evenkeel.entries.serializers import (
    EntryCreateSerializer,
    EntryEditSerializer,
    EntrySerializer,
    RepeatListSerializer,
    SuggestionListSerializer,
    TitlesSerializer,
)
from evenkeel.entries.services import create_entry, delete_entry, update_entry
from evenkeel.entries.suggestions import suggest_for_titles


class WeekPagination(Pagination):
    ordering = ("-done_at", "-created_at", "-id")
    page_size = 500


class EntriesView(ApiView):
    pagination_class = WeekPagination

    @extend_schema(parameters=[WeekQuerySerializer], responses=EntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Both partners' entries of one week, newest first."""
        entries = list_week_entries(viewer=self.user, **self.read_query(WeekQuerySerializer))
        return self.paginate(EntrySerializer, entries)

    @extend_schema(request=EntryCreateSerializer, responses={201: EntrySerializer})
    def post(self, request: Request) -> Response:
        """Log an entry. The server fills the optional fields that are omitted."""
        entry = create_entry(user=self.user, **self.read_body(EntryCreateSerializer))
        return Response(self.serialize(EntrySerializer, entry), status=201)


class EntryView(ApiView):
    @extend_schema(responses=EntrySerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """One entry, as its week's list shows it."""
        return Response(self.serialize(EntrySerializer, get_entry(viewer=self.user, entry_id=pk)))

    @extend_schema(request=EntryEditSerializer, responses=EntrySerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        edit = self.read_edit(EntryEditSerializer)
        entry = update_entry(user=self.user, entry_id=pk, **edit)
        return Response(self.serialize(EntrySerializer, entry))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        delete_entry(user=self.user, entry_id=pk)
        return Response(status=204)


class SuggestionsView(ApiView):
    @extend_schema(request=TitlesSerializer, responses=SuggestionListSerializer)
    def post(self, request: Request) -> Response:
        """One suggestion per title, in the same order."""
        suggestions = suggest_for_titles(user=self.user, **self.read_body(TitlesSerializer))
        return Response(self.serialize(SuggestionListSerializer, {"results": suggestions}))


class RepeatsView(ApiView):
    @extend_schema(operation_id="entry_repeats_list", responses=RepeatListSerializer)
    def get(self, request: Request) -> Response:
        """The tasks that the caller is likely to log again."""
        repeats = list_repeats(user=self.user)
        return Response(self.serialize(RepeatListSerializer, {"results": repeats}))

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.views import ApiView
from evenkeel.date_ideas.selectors import get_latest_ideas, list_saved_ideas
from evenkeel.date_ideas.serializers import (
    DateIdeaEditSerializer,
    DateIdeaSerializer,
    GenerateIdeasSerializer,
    LatestIdeasSerializer,
)
from evenkeel.date_ideas.services import generate_date_ideas, update_date_idea


class LatestIdeasView(ApiView):
    @extend_schema(operation_id="date_ideas_list", responses=LatestIdeasSerializer)
    def get(self, request: Request) -> Response:
        """The latest generation without its dismissed ideas, and the generations left today."""
        return Response(self.serialize(LatestIdeasSerializer, get_latest_ideas(viewer=self.user)))


class GenerateIdeasView(ApiView):
    @extend_schema(request=GenerateIdeasSerializer, responses=LatestIdeasSerializer)
    def post(self, request: Request) -> Response:
        generate_date_ideas(user=self.user, **self.read_body(GenerateIdeasSerializer))
        return Response(self.serialize(LatestIdeasSerializer, get_latest_ideas(viewer=self.user)))


class SavedIdeasView(ApiView):
    @extend_schema(responses=DateIdeaSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.paginate(DateIdeaSerializer, list_saved_ideas(viewer=self.user))


class DateIdeaView(ApiView):
    @extend_schema(request=DateIdeaEditSerializer, responses=DateIdeaSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        """Save or dismiss an idea for both partners."""
        changes = self.read_body(DateIdeaEditSerializer)
        idea = update_date_idea(user=self.user, idea_id=pk, changes=changes)
        return Response(self.serialize(DateIdeaSerializer, idea))

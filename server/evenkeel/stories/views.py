from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.jobs import enqueue_task
from evenkeel.core.media import build_media_response
from evenkeel.core.pagination import Pagination
from evenkeel.core.views import ApiView
from evenkeel.stories.generation import IMAGE_CONTENT_TYPE
from evenkeel.stories.selectors import get_story, list_stories
from evenkeel.stories.serializers import StorySerializer, StoryVisibilitySerializer
from evenkeel.stories.services import delete_story, reset_failed_story, set_story_visibility
from evenkeel.stories.tasks import write_story


class StoryPagination(Pagination):
    ordering = "-week_key"
    page_size = 8


class StoriesView(ApiView):
    pagination_class = StoryPagination

    @extend_schema(responses=StorySerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.paginate(StorySerializer, list_stories(viewer=self.user))


class StoryView(ApiView):
    @extend_schema(responses=StorySerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return Response(self.serialize(StorySerializer, get_story(viewer=self.user, story_id=pk)))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Remove the story for the caller. The partner keeps it until they delete it too."""
        delete_story(user=self.user, story_id=pk)
        return Response(status=204)


class VisibilityView(ApiView):
    @extend_schema(request=StoryVisibilitySerializer, responses=StorySerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        """Set the label that both partners see. It publishes nothing."""
        body = self.read_body(StoryVisibilitySerializer)
        story = set_story_visibility(user=self.user, story_id=pk, **body)
        return Response(self.serialize(StorySerializer, story))


class RetryView(ApiView):
    @extend_schema(request=None, responses=StorySerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Generate a failed story again."""
        story = reset_failed_story(user=self.user, story_id=pk)
        enqueue_task(write_story, story_id=story.id)
        return Response(self.serialize(StorySerializer, story))


class StoryImageView(ApiView):
    field_name = "image"

    @extend_schema(responses={(200, IMAGE_CONTENT_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        file = getattr(get_story(viewer=self.user, story_id=pk), self.field_name)
        return build_media_response(file, content_type=IMAGE_CONTENT_TYPE)

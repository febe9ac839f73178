"""The read-only routes of an ended couple's archive."""

from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.media import build_media_response
from evenkeel.core.views import ApiView, SerializerClass
from evenkeel.gratitude.views import DayPagination
from evenkeel.moments.views import JPEG_RESPONSES, JPEG_TYPE
from evenkeel.privacy.selectors import ArchiveSection, list_archived_records, list_archives
from evenkeel.privacy.serializers import (
    ArchivedMomentSerializer,
    ArchivedNoteSerializer,
    ArchivedStorySerializer,
    ArchiveListSerializer,
)
from evenkeel.privacy.services import hide_archive
from evenkeel.stories.views import StoryPagination


class ArchivesView(ApiView):
    @extend_schema(operation_id="archives_list", responses=ArchiveListSerializer)
    def get(self, request: Request) -> Response:
        """One archive for each couple that the caller's partner left, unless it is empty."""
        archives = list_archives(viewer=self.user)
        return Response(self.serialize(ArchiveListSerializer, {"results": archives}))


class ArchiveView(ApiView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Hide the archive for good. Each author can still export their own records."""
        hide_archive(user=self.user, archive_id=pk)
        return Response(status=204)


class SectionView(ApiView):
    section: ArchiveSection
    serializer_class: SerializerClass = ArchivedNoteSerializer

    def get(self, request: Request, pk: UUID) -> Response:
        records = list_archived_records(viewer=self.user, archive_id=pk, section=self.section)
        return self.paginate(self.serializer_class, records)


@extend_schema(responses=ArchivedMomentSerializer(many=True))
class ArchivedMomentsView(SectionView):
    section = ArchiveSection.MOMENTS
    serializer_class = ArchivedMomentSerializer


@extend_schema(responses=ArchivedNoteSerializer(many=True))
class ArchivedGratitudeView(SectionView):
    section = ArchiveSection.GRATITUDE
    pagination_class = DayPagination


@extend_schema(responses=ArchivedNoteSerializer(many=True))
class ArchivedThankYousView(SectionView):
    section = ArchiveSection.THANK_YOUS


@extend_schema(responses=ArchivedStorySerializer(many=True))
class ArchivedStoriesView(SectionView):
    section = ArchiveSection.STORIES
    serializer_class = ArchivedStorySerializer
    pagination_class = StoryPagination


class ArchivedImageView(ApiView):
    section = ArchiveSection.MOMENTS
    field_name = "photo"

    @extend_schema(responses=JPEG_RESPONSES)
    def get(self, request: Request, pk: UUID, record: UUID) -> HttpResponse:
        records = list_archived_records(viewer=self.user, archive_id=pk, section=self.section)
        file = getattr(get_object_or_404(records, id=record), self.field_name)
        return build_media_response(file, content_type=JPEG_TYPE)

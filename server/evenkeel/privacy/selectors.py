from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Exists, OuterRef, QuerySet
from django.shortcuts import get_object_or_404

from evenkeel.accounts.models import User
from evenkeel.gratitude.models import Gratitude
from evenkeel.moments.models import Moment
from evenkeel.privacy.models import Archive
from evenkeel.stories.models import StoryStatus, WeeklyStory
from evenkeel.thank_yous.models import ThankYou


class ArchiveSection(models.TextChoices):
    MOMENTS = "moments"
    GRATITUDE = "gratitude"
    THANK_YOUS = "thank-yous"
    STORIES = "stories"


def list_archives(*, viewer: User) -> list[Archive]:
    """Return the viewer's archives that hold a record, the latest first."""
    annotations = {
        section.name: Exists(
            _list_section_records(viewer, section).filter(couple=OuterRef("couple"))
        )
        for section in ArchiveSection
    }
    archives = Archive.objects.filter(user=viewer).select_related("couple").annotate(**annotations)
    return [archive for archive in archives.order_by("-couple__ended_at") if list_sections(archive)]


def list_sections(archive: Archive) -> list[ArchiveSection]:
    """Return the sections that hold a record. `archive` comes from `list_archives`."""
    return [section for section in ArchiveSection if getattr(archive, section.name)]


def get_archive(*, viewer: User, archive_id: UUID) -> Archive:
    return get_object_or_404(Archive, id=archive_id, user=viewer)


def list_archived_records(
    *, viewer: User, archive_id: UUID, section: ArchiveSection
) -> QuerySet[Any]:
    archive = get_archive(viewer=viewer, archive_id=archive_id)
    return _list_section_records(viewer, section).filter(couple=archive.couple_id)


def _list_section_records(viewer: User, section: ArchiveSection) -> QuerySet[Any]:
    match section:
        case ArchiveSection.MOMENTS:
            return Moment.objects.all()
        case ArchiveSection.GRATITUDE:
            return Gratitude.objects.all()
        case ArchiveSection.THANK_YOUS:
            return ThankYou.objects.all()
        case ArchiveSection.STORIES:
            return WeeklyStory.objects.filter(status=StoryStatus.READY).exclude(deleted_by=viewer)

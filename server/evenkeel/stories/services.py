from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.events import publish_event
from evenkeel.core.media import delete_files_on_commit
from evenkeel.stories.generation import GeneratedStory, WeekSummary
from evenkeel.stories.models import StoryStatus, WeeklyStory
from evenkeel.stories.selectors import list_stories
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import add_unread_item, mark_items_seen


@transaction.atomic
def complete_story(*, story_id: UUID, summary: WeekSummary, content: GeneratedStory) -> None:
    """Store `content`, unless the story was completed or deleted while it was generated."""
    story = _lock_pending_story(story_id)
    if story is None:
        return
    story.status = StoryStatus.READY
    story.title = content.title
    story.text = content.text
    story.total_minutes = sum(entry.minutes for entry in summary.entries)
    story.entry_count = len(summary.entries)
    story.image = ContentFile(content.image, name="image")
    story.thumbnail = ContentFile(content.thumbnail, name="thumbnail")
    story.share_image = ContentFile(content.share_image, name="share_image")
    _save_story(story)
    for user_id in _list_viewer_ids(story):
        add_unread_item(
            couple=story.couple, recipient_id=user_id, kind=UnreadKind.STORY, item_id=story.id
        )


@transaction.atomic
def fail_story(*, story_id: UUID) -> None:
    if story := _lock_pending_story(story_id):
        story.status = StoryStatus.FAILED
        _save_story(story)


@transaction.atomic
def reset_failed_story(*, user: User, story_id: UUID) -> WeeklyStory:
    story = _lock_story(user, story_id)
    if story.status == StoryStatus.FAILED:
        story.status = StoryStatus.PENDING
        story.attempt_count = 0
        story.next_attempt_at = timezone.now()
        _save_story(story)
    return story


@transaction.atomic
def set_story_visibility(*, user: User, story_id: UUID, visibility: str) -> WeeklyStory:
    story = _lock_story(user, story_id)
    story.visibility = visibility
    _save_story(story)
    return story


@transaction.atomic
def delete_story(*, user: User, story_id: UUID) -> None:
    """Remove the story for `user`, and erase its content once both partners have."""
    story = _lock_story(user, story_id)
    story.deleted_by.add(user)
    mark_items_seen(user=user, item_ids=[story.id])
    if not _list_viewer_ids(story):
        delete_files_on_commit(*story.files)
        story.title = story.text = story.image = story.thumbnail = story.share_image = ""
        # A story that is not pending is never generated.
        story.status = StoryStatus.FAILED
    _save_story(story)


def _lock_story(user: User, story_id: UUID) -> WeeklyStory:
    return get_object_or_404(list_stories(viewer=user).select_for_update(), id=story_id)


def _lock_pending_story(story_id: UUID) -> WeeklyStory | None:
    stories = WeeklyStory.objects.filter(id=story_id, status=StoryStatus.PENDING)
    return stories.select_for_update().first()


def _list_viewer_ids(story: WeeklyStory) -> set[UUID]:
    return set(story.couple.member_ids) - set(story.deleted_by.values_list("id", flat=True))


def _save_story(story: WeeklyStory) -> None:
    story.save()
    publish_event(resource="stories", record_id=story.id, user_ids=story.couple.member_ids)

import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.signals import worker_init
from django.db.models import F, QuerySet
from django.utils import timezone

from evenkeel.ai.tagging import load_classifier
from evenkeel.core.jobs import schedule_task
from evenkeel.stories.generation import generate_story
from evenkeel.stories.models import StoryStatus, WeeklyStory
from evenkeel.stories.selectors import list_due_couples
from evenkeel.stories.services import complete_story, fail_story
from evenkeel.stories.week_summary import build_week_summary

MAX_ATTEMPT_COUNT = 3
# Longer than an attempt with the slowest configured models, so attempts do not overlap.
RETRY_DELAY = timedelta(minutes=5)
# Bounds the messages that one beat interval adds while the workers are behind.
DISPATCH_LIMIT = 2000

logger = logging.getLogger(__name__)


@worker_init.connect
def load_story_engines(**signal_arguments: object) -> None:
    load_classifier()


@shared_task
def write_story(*, story_id: UUID) -> None:
    """Make one attempt. Claiming it also schedules the next, in case this worker dies."""
    is_claimed = (
        _list_due_stories()
        .filter(id=story_id)
        .update(attempt_count=F("attempt_count") + 1, next_attempt_at=timezone.now() + RETRY_DELAY)
    )
    if not is_claimed:
        return
    story = WeeklyStory.objects.select_related("couple").get(id=story_id)
    if story.attempt_count > MAX_ATTEMPT_COUNT or not story.couple.is_active:
        fail_story(story_id=story_id)
        return
    try:
        summary = build_week_summary(couple=story.couple, week_key=story.week_key)
        complete_story(story_id=story_id, summary=summary, content=generate_story(summary))
    except Exception:
        logger.exception("Attempt %d for story %s failed", story.attempt_count, story_id)
        if story.attempt_count == MAX_ATTEMPT_COUNT:
            fail_story(story_id=story_id)


@shared_task
def dispatch_due_stories() -> None:
    """Create each due week's story, then start the stories whose next attempt is due."""
    for week_key, couple_ids in list_due_couples(now=timezone.now()).items():
        WeeklyStory.objects.bulk_create(
            (WeeklyStory(couple_id=couple_id, week_key=week_key) for couple_id in couple_ids),
            batch_size=1000,
            ignore_conflicts=True,
        )
    due_stories = _list_due_stories().order_by("next_attempt_at")
    for story_id in due_stories.values_list("id", flat=True)[:DISPATCH_LIMIT]:
        write_story.delay(story_id=story_id)


def _list_due_stories() -> QuerySet[WeeklyStory]:
    return WeeklyStory.objects.filter(
        status=StoryStatus.PENDING, next_attempt_at__lte=timezone.now()
    )


schedule_task(dispatch_due_stories, every=timedelta(minutes=1))

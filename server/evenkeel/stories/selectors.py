from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Exists, OuterRef, QuerySet
from django.shortcuts import get_object_or_404

from evenkeel.accounts.models import User
from evenkeel.core.weeks import get_week_key
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import list_couple_records
from evenkeel.entries.models import Entry
from evenkeel.stories.models import MIN_ENTRY_COUNT, WeeklyStory

# From the start of a week until its story is due: the next Monday at 06:00.
STORY_DELAY = timedelta(weeks=1, hours=6)


def list_stories(*, viewer: User) -> QuerySet[WeeklyStory]:
    return list_couple_records(WeeklyStory, viewer=viewer).exclude(deleted_by=viewer)


def get_story(*, viewer: User, story_id: UUID) -> WeeklyStory:
    return get_object_or_404(list_stories(viewer=viewer), id=story_id)


def list_due_couples(*, now: datetime) -> dict[str, list[UUID]]:
    """Return, by week key, the active couples whose latest finished week still needs its story."""
    couples = Couple.objects.filter(paired_at__isnull=False, ended_at=None)
    zones_by_week_key = defaultdict(list)
    for zone_name in couples.values_list("timezone", flat=True).distinct():
        local_time = now.astimezone(ZoneInfo(zone_name))
        zones_by_week_key[get_week_key((local_time - STORY_DELAY).date())].append(zone_name)
    return {
        week_key: _list_ids_without_story(couples.filter(timezone__in=zone_names), week_key)
        for week_key, zone_names in zones_by_week_key.items()
    }


def _list_ids_without_story(couples: QuerySet[Couple], week_key: str) -> list[UUID]:
    stories = WeeklyStory.objects.filter(couple=OuterRef("id"), week_key=week_key)
    entries = Entry.objects.filter(couple=OuterRef("id"), week_key=week_key)
    has_enough_entries = Exists(entries[MIN_ENTRY_COUNT - 1 :])
    return list(couples.filter(~Exists(stories), has_enough_entries).values_list("id", flat=True))

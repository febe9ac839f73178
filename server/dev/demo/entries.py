from collections.abc import Iterable
from datetime import date, datetime, timedelta
from functools import cache
from random import Random

from django.db.models import QuerySet

from dev.demo.couple import DemoCouple
from dev.demo.entry_tasks import ONE_OFF_TASKS_BY_WEEK, ROUTINE_TASKS, DemoTask
from evenkeel.ai.tagging import Classification, classify_titles_locally
from evenkeel.core.weeks import get_day_start, get_local_date, get_week_key
from evenkeel.entries.models import Entry, EntrySource
from evenkeel.entries.suggestions import compute_title_digest

# The current week first, then each earlier one.
ALEX_SHARE_BY_WEEK = (0.62, 0.54, 0.58, 0.45, 0.64, 0.50)
MIN_TASKS_TODAY = 3

ScheduledTask = tuple[DemoTask, datetime]


def add_demo_entries(demo: DemoCouple) -> None:
    """Add six weeks of entries, up to the present."""
    today = demo.today
    entries = []
    for weeks_ago, alex_share in enumerate(ALEX_SHARE_BY_WEEK):
        monday = today - timedelta(weeks=weeks_ago, days=today.weekday())
        days = [monday + timedelta(days=offset) for offset in range(7)]
        tasks = sorted(ROUTINE_TASKS + ONE_OFF_TASKS_BY_WEEK[weeks_ago], key=lambda task: task.hour)
        schedule = [item for day in days if day <= today for item in schedule_day(demo, tasks, day)]
        entries += divide_tasks(demo, schedule, alex_share)
    Entry.objects.bulk_create(entries)


def list_demo_entries(demo: DemoCouple, titles: Iterable[str]) -> QuerySet[Entry]:
    digests = [compute_title_digest(title) for title in titles]
    return Entry.objects.filter(couple=demo.couple, title_digest__in=digests)


def schedule_day(demo: DemoCouple, tasks: list[DemoTask], day: date) -> list[ScheduledTask]:
    """Return the day's past tasks. Early in the day, later ones are moved up to fill it."""
    random = Random(day.toordinal())
    day_start = get_day_start(day, demo.couple.zone)
    schedule = [
        (task, day_start + timedelta(hours=task.hour, minutes=random.randrange(60)))
        for task in tasks
        if day.isoweekday() in task.iso_weekdays
    ]
    # Monday needs all of its tasks to reach the total at which an imbalance is flagged.
    min_count = len(schedule) if day.isoweekday() == 1 else MIN_TASKS_TODAY
    return [
        (task, min(done_at, demo.now))
        for index, (task, done_at) in enumerate(schedule)
        if done_at <= demo.now or index < min_count
    ]


def divide_tasks(demo: DemoCouple, schedule: list[ScheduledTask], alex_share: float) -> list[Entry]:
    """Give Alex shared tasks, longest first, while they fit within `alex_share`."""
    remaining_minutes = round(alex_share * sum(task.minutes for task, _ in schedule) / 5) * 5
    entries = []
    for task, done_at in sorted(schedule, key=lambda item: (not item[0].doer, -item[0].minutes)):
        is_for_alex = task.doer == "alex" if task.doer else task.minutes <= remaining_minutes
        if is_for_alex:
            remaining_minutes -= task.minutes
        entries.append(build_entry(demo, task, done_at, is_for_alex=is_for_alex))
    return entries


def build_entry(demo: DemoCouple, task: DemoTask, done_at: datetime, *, is_for_alex: bool) -> Entry:
    classification = classify_title(task.title)
    local_date = get_local_date(done_at, demo.couple.zone)
    return Entry(
        couple=demo.couple,
        user=demo.alex if is_for_alex else demo.sam,
        title=task.title,
        title_digest=compute_title_digest(task.title),
        is_title_hidden=task.is_title_hidden,
        minutes=task.minutes,
        area=classification.area,
        tag=classification.tag,
        icon=classification.icon,
        source=EntrySource.TEXT if task.doer else EntrySource.VOICE,
        done_at=done_at,
        created_at=done_at,
        classified_at=done_at,
        local_date=local_date,
        week_key=get_week_key(local_date),
    )


@cache
def classify_title(title: str) -> Classification:
    return classify_titles_locally([title])[0]

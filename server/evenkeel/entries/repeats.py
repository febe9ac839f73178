"""Candidates for Home's one-tap chips, scored by frequency, recency and time of day."""

from datetime import UTC, datetime, timedelta

from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.ai.tagging import Area, Tag, TaskIcon, normalize_title
from evenkeel.entries.frequent_tasks import FrequentTask, list_frequent_tasks

CANDIDATE_COUNT = 16
RECENCY_HALF_LIFE = timedelta(days=14)
SIMILAR_HOUR_DISTANCE = 2
SIMILAR_HOUR_WEIGHT = 3

STARTER_TASKS = (
    FrequentTask("Dishes", 15, Area.CHORES, Tag.RHYTHM, TaskIcon.DISHES),
    FrequentTask("Cooking", 30, Area.CHORES, Tag.RHYTHM, TaskIcon.COOKING),
    FrequentTask("Laundry", 20, Area.CHORES, Tag.RHYTHM, TaskIcon.LAUNDRY),
    FrequentTask("Groceries", 60, Area.ERRANDS, Tag.RHYTHM, TaskIcon.GROCERIES),
    FrequentTask("Tidying up", 15, Area.CHORES, Tag.RHYTHM, TaskIcon.CLEANING),
    FrequentTask("Listened and supported", 20, Area.EMOTIONAL, Tag.PRESENCE, TaskIcon.SUPPORT),
    FrequentTask("Paid bills", 15, Area.ADMIN, Tag.RHYTHM, TaskIcon.MONEY),
    FrequentTask("Took out the trash", 5, Area.CHORES, Tag.RHYTHM, TaskIcon.TRASH),
)


def list_repeats(*, user: User) -> list[FrequentTask]:
    """Return the user's own tasks, followed by starters that resemble none of them."""
    tasks = list_frequent_tasks(user_id=user.id, limit=CANDIDATE_COUNT, weigh_entry=_weigh_recency)
    used_icons = {task.icon for task in tasks}
    used_titles = {normalize_title(task.title) for task in tasks}
    starters = [
        starter
        for starter in STARTER_TASKS
        if starter.icon not in used_icons and normalize_title(starter.title) not in used_titles
    ]
    return tasks + starters


def score_task_by_hour(task: FrequentTask) -> list[float]:
    """Return one score per UTC hour, so that the app ranks by time of day without a request."""
    weights = [
        (done_at.astimezone(UTC).hour, _weigh_recency(done_at)) for done_at in task.done_times
    ]
    scores = [sum((weight for _, weight in weights), 0.0)] * 24
    for hour, weight in weights:
        for offset in range(-SIMILAR_HOUR_DISTANCE, SIMILAR_HOUR_DISTANCE + 1):
            scores[(hour + offset) % 24] += weight * (SIMILAR_HOUR_WEIGHT - 1)
    return [round(score, 3) for score in scores]


def _weigh_recency(done_at: datetime) -> float:
    weight: float = 0.5 ** ((timezone.now() - done_at) / RECENCY_HALF_LIFE)
    return weight

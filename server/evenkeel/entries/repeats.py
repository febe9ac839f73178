"""Home's one-tap chips, ranked by frequency, recency and time of day."""

from datetime import datetime, timedelta
from functools import partial

from evenkeel.accounts.models import User
from evenkeel.ai.tagging import Area, Tag, TaskIcon, normalize_title
from evenkeel.entries.frequent_tasks import FrequentTask, list_frequent_tasks

REPEAT_COUNT = 8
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
    weigh_entry = partial(_weigh_entry, now=datetime.now(user.calendar_zone))
    tasks = list_frequent_tasks(user_id=user.id, limit=REPEAT_COUNT, weigh_entry=weigh_entry)
    used_icons = {task.icon for task in tasks}
    used_titles = {normalize_title(task.title) for task in tasks}
    starters = [
        starter
        for starter in STARTER_TASKS
        if starter.icon not in used_icons and normalize_title(starter.title) not in used_titles
    ]
    return (tasks + starters)[:REPEAT_COUNT]


def _weigh_entry(done_at: datetime, *, now: datetime) -> float:
    recency: float = 0.5 ** ((now - done_at) / RECENCY_HALF_LIFE)
    hour_difference = abs(done_at.astimezone(now.tzinfo).hour - now.hour)
    is_similar_hour = min(hour_difference, 24 - hour_difference) <= SIMILAR_HOUR_DISTANCE
    return recency * SIMILAR_HOUR_WEIGHT if is_similar_hour else recency

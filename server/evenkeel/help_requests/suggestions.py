"""Tasks that one partner could take over from the other."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from itertools import islice
from statistics import median_low, multimode

from django.utils.text import capfirst

from evenkeel.accounts.models import User
from evenkeel.ai.tagging import Area, Tag, classify_titles_locally, load_task_kinds, normalize_title
from evenkeel.ai.tagging.sensitive_titles import is_sensitive_title
from evenkeel.ai.tagging.words import split_words
from evenkeel.core.database import PosixTime
from evenkeel.core.weeks import get_week_key, shift_week_key
from evenkeel.couples.models import Couple
from evenkeel.entries.frequent_tasks import FrequentTask, list_frequent_tasks
from evenkeel.entries.models import Entry
from evenkeel.entries.suggestions import compute_title_digest, suggest_locally
from evenkeel.help_requests.models import RequestStatus
from evenkeel.help_requests.selectors import list_unexpired_requests
from evenkeel.help_requests.windows import Window, choose_window
from evenkeel.help_requests.wording import parse_task

SUGGESTION_COUNT = 5
CANDIDATE_COUNT = 20
MIN_USUAL_HOUR_SAMPLE_SIZE = 3
STARTER_PHRASES = (
    "do the dishes",
    "cook dinner",
    "do a load of laundry",
    "get the groceries",
    "vacuum the floors",
    "take out the trash",
)
FIRST_PERSON_WORDS = frozenset({"me", "my", "myself"})


@dataclass(frozen=True)
class RequestSuggestion:
    task: str
    phrase: str
    minutes: int
    window: Window
    area: str
    tag: str
    icon: str


@dataclass(frozen=True)
class RecentActivity:
    """What a couple logged this week and last. Times are in the couple's time zone."""

    doer_top_areas: list[str]
    times_by_digest: dict[str, list[datetime]]


def suggest_requests(*, user: User, is_offer: bool = False) -> list[RequestSuggestion]:
    """Return tasks to ask the partner for or, with `is_offer`, to take over; the best first."""
    couple, partner = user.active_couple, user.partner
    if couple is None or partner is None:
        return []
    owner, doer = (partner, user) if is_offer else (user, partner)
    now = datetime.now(couple.zone)
    activity = _load_recent_activity(couple, doer, now)
    # Sam cannot "drive Sam to work", and an offer to "wash my car" would name the wrong car.
    excluded_words = set(split_words(doer.display_name)[:1])
    if is_offer:
        excluded_words |= FIRST_PERSON_WORDS

    frequent_tasks = list_frequent_tasks(user_id=owner.id, couple=couple, limit=CANDIDATE_COUNT)
    candidates = (
        task
        for task in (*_rank_tasks(frequent_tasks, activity), *_list_starter_tasks())
        if excluded_words.isdisjoint(split_words(task.title))
    )
    return [
        RequestSuggestion(
            task=capfirst(phrase),
            phrase=phrase,
            minutes=task.minutes,
            window=_choose_task_window(task, activity, now),
            area=task.area,
            tag=task.tag,
            icon=task.icon,
        )
        for task, phrase in islice(_select_available_tasks(candidates, couple), SUGGESTION_COUNT)
    ]


def preview_request(*, user: User, task: str) -> RequestSuggestion:
    """Return the phrase that `task` would be sent as, with an estimate and a window."""
    parsed_task = parse_task(task)
    estimate = suggest_locally(user=user, title=parsed_task.phrase or task)
    window = parsed_task.window or choose_window(
        task=task,
        minutes=estimate.minutes,
        area=estimate.area,
        now=datetime.now(user.calendar_zone),
    )
    return RequestSuggestion(task=task, phrase=parsed_task.phrase, window=window, **vars(estimate))


def _load_recent_activity(couple: Couple, doer: User, now: datetime) -> RecentActivity:
    week_key = get_week_key(now.date())
    entries = Entry.objects.filter(
        couple=couple,
        week_key__in=[shift_week_key(week_key, weeks=-1), week_key],
        is_title_hidden=False,
    )
    doer_areas = []
    times_by_digest = defaultdict(list)
    rows = entries.values_list("user", "area", "title_digest", PosixTime("done_at"))
    for user_id, area, title_digest, done_time in rows:
        times_by_digest[title_digest].append(datetime.fromtimestamp(done_time, now.tzinfo))
        if user_id == doer.id and area != Area.EMOTIONAL:
            doer_areas.append(area)
    return RecentActivity(multimode(doer_areas), times_by_digest)


def _rank_tasks(tasks: list[FrequentTask], activity: RecentActivity) -> list[FrequentTask]:
    """Put repeats first, then the doer's most frequent area, then the most time spent."""
    return sorted(
        tasks,
        key=lambda task: (
            task.entry_count > 1,
            task.area in activity.doer_top_areas,
            task.entry_count * task.minutes,
        ),
        reverse=True,
    )


@cache
def _list_starter_tasks() -> list[FrequentTask]:
    kind_by_phrase = {kind.request_phrase: kind for kind in load_task_kinds()}
    kinds = (kind_by_phrase[phrase] for phrase in STARTER_PHRASES)
    return [
        FrequentTask(kind.request_phrase, kind.minutes, kind.area, kind.tag, kind.icon)
        for kind in kinds
    ]


def _select_available_tasks(
    tasks: Iterable[FrequentTask], couple: Couple
) -> Iterator[tuple[FrequentTask, str]]:
    """Yield each distinct transferable task with its phrase, unless it was already requested."""
    requests = list_unexpired_requests(couple=couple).exclude(status=RequestStatus.CANCELED)
    used_phrases = {normalize_title(phrase) for phrase in requests.values_list("phrase", flat=True)}
    for task in tasks:
        phrase = parse_task(task.title).phrase
        if phrase and normalize_title(phrase) not in used_phrases and _is_transferable(task):
            used_phrases.add(normalize_title(phrase))
            yield task, phrase


def _is_transferable(task: FrequentTask) -> bool:
    is_emotional_support = task.area == Area.EMOTIONAL or task.tag == Tag.PRESENCE
    if is_emotional_support or task.is_title_hidden or is_sensitive_title(task.title):
        return False
    kind = classify_titles_locally([task.title])[0].kind
    return kind.is_transferable if kind else task.area != Area.OTHER


def _choose_task_window(task: FrequentTask, activity: RecentActivity, now: datetime) -> Window:
    times = activity.times_by_digest.get(compute_title_digest(task.title), [])
    has_usual_hour = len(times) >= MIN_USUAL_HOUR_SAMPLE_SIZE
    window = choose_window(
        task=task.title,
        minutes=task.minutes,
        area=task.area,
        now=now,
        usual_hour=median_low(time.hour for time in times) if has_usual_hour else None,
    )
    was_done_today = any(time.date() == now.date() for time in times)
    return Window.TOMORROW if was_done_today and window != Window.WEEKEND else window

"""The tasks that a user repeats, from a bounded number of their latest entries."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from statistics import mode
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from evenkeel.core.database import PosixTime
from evenkeel.couples.models import Couple
from evenkeel.entries.models import Entry

RECENT_ENTRY_COUNT = 150
USUAL_MINUTES_SAMPLE_SIZE = 5
# A task takes these from its most recently classified entry.
TASK_FIELD_NAMES = ("title", "area", "tag", "icon", "is_title_hidden")


@dataclass(frozen=True)
class FrequentTask:
    title: str
    minutes: int
    area: str
    tag: str
    icon: str
    is_title_hidden: bool = False
    done_times: tuple[datetime, ...] = ()

    @property
    def entry_count(self) -> int:
        return len(self.done_times)


class EntryRow(NamedTuple):
    """What ranking needs of an entry. It omits the title, which is costly to decrypt."""

    id: UUID
    title_digest: str
    minutes: int
    has_edited_minutes: bool
    done_at: datetime
    classified_time: float


def list_frequent_tasks(
    *,
    user_id: UUID,
    limit: int,
    couple: Couple | None = None,
    weigh_entry: Callable[[datetime], float] = lambda done_at: 1,
) -> list[FrequentTask]:
    """Return the user's tasks by descending total weight, which by default is their count.

    Hidden titles are included. Pass `couple` to use only the entries shared with that couple.
    """
    groups = _group_recent_entries(user_id, couple)
    groups.sort(key=lambda rows: sum(weigh_entry(row.done_at) for row in rows), reverse=True)
    top_groups = groups[:limit]
    latest_entries = Entry.objects.filter(id__in=[rows[0].id for rows in top_groups])
    fields_by_id = {
        entry_id: dict(zip(TASK_FIELD_NAMES, values, strict=True))
        for entry_id, *values in latest_entries.values_list("id", *TASK_FIELD_NAMES)
    }
    return [
        FrequentTask(
            **fields_by_id[rows[0].id],
            minutes=_find_usual_minutes(rows),
            done_times=tuple(row.done_at for row in rows),
        )
        for rows in top_groups
        if rows[0].id in fields_by_id  # The entry may have been deleted between the queries.
    ]


def _group_recent_entries(user_id: UUID, couple: Couple | None) -> list[list[EntryRow]]:
    """Return one list per task, with its most recently classified entry first."""
    entries = Entry.objects.filter(user_id=user_id).order_by("-week_key", "-done_at")
    if couple:
        entries = entries.filter(couple=couple)
    values = entries.annotate(
        has_edited_minutes=Q(field_edit_times__has_key="minutes")
    ).values_list(
        "id",
        "title_digest",
        "minutes",
        "has_edited_minutes",
        PosixTime("done_at"),
        PosixTime("classified_at"),
    )
    rows = (
        EntryRow._make([*fields, datetime.fromtimestamp(done_time, UTC), classified_time])
        for *fields, done_time, classified_time in values[:RECENT_ENTRY_COUNT]
    )
    rows_by_digest = defaultdict(list)
    for row in sorted(rows, key=lambda row: row.classified_time, reverse=True):
        rows_by_digest[row.title_digest].append(row)
    return list(rows_by_digest.values())


def _find_usual_minutes(rows: list[EntryRow]) -> int:
    """Return the most common recent duration since the user last corrected it; ties go newest."""
    durations = []
    for row in rows[:USUAL_MINUTES_SAMPLE_SIZE]:
        durations.append(row.minutes)
        if row.has_edited_minutes:
            break
    return mode(durations)

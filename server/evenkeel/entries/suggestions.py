"""Area, tag, minutes and icon for a title: the user's own history first, then a classifier."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self

from evenkeel.accounts.models import User
from evenkeel.ai.tagging import (
    GENERIC_ICON_BY_AREA,
    Area,
    Classification,
    classify_titles,
    classify_titles_locally,
    normalize_title,
)
from evenkeel.core.database import release_database_connection
from evenkeel.core.encryption import compute_digest
from evenkeel.entries.models import Entry, EntrySource


@dataclass(frozen=True)
class Suggestion:
    area: str
    tag: str
    minutes: int
    icon: str

    @classmethod
    def from_task(cls, task: Entry | Classification) -> Self:
        return cls(task.area, task.tag, task.minutes, task.icon)


def compute_title_digest(title: str) -> str:
    """Return the digest that all wordings of one task share."""
    return compute_digest(normalize_title(title))


def suggest_for_titles(*, user: User, titles: Sequence[str]) -> list[Suggestion]:
    """Return one suggestion per title. It may wait for a configured language model."""
    entry_by_title = {title: _find_latest_entry(user, title) for title in titles}
    new_titles = [title for title, entry in entry_by_title.items() if entry is None]
    release_database_connection()
    result_by_title = dict(zip(new_titles, classify_titles(new_titles), strict=True))
    return [
        Suggestion.from_task(entry_by_title[title] or result_by_title[title]) for title in titles
    ]


def suggest_locally(*, user: User, title: str) -> Suggestion:
    task = _find_latest_entry(user, title) or classify_titles_locally([title])[0]
    return Suggestion.from_task(task)


def choose_icon(*, title: str, area: str) -> str:
    """Return the title's own icon, unless the user filed the task under a different area."""
    [task] = classify_titles_locally([title])
    return task.icon if task.area == area else GENERIC_ICON_BY_AREA[Area(area)]


def _find_latest_entry(user: User, title: str) -> Entry | None:
    return (
        Entry.objects.filter(user=user, title_digest=compute_title_digest(title))
        .exclude(source=EntrySource.REQUEST)  # Its minutes are the partner's estimate.
        .only("area", "tag", "minutes", "icon")
        .order_by("-classified_at")
        .first()
    )

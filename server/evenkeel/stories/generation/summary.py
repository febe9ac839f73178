"""The input of story generation."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

from evenkeel.ai.tagging import Area, TaskIcon
from evenkeel.ai.tagging.sensitive_titles import is_sensitive_title

_MAX_NAME_WORD_COUNT = 3


def is_emotional_support(area: Area, icon: TaskIcon) -> bool:
    return area == Area.EMOTIONAL or icon == TaskIcon.SUPPORT


@dataclass(frozen=True, kw_only=True)
class WeekEntry:
    author_index: int
    """The index of the author in `WeekSummary.names`."""
    title: str
    minutes: int
    area: Area
    icon: TaskIcon
    weekday: int
    """0 is Monday, in the couple's time zone."""
    is_title_hidden: bool = False
    is_first_time: bool = False
    """Whether the couple has earlier weeks, and none of them has an entry for this task."""

    @property
    def is_private(self) -> bool:
        """Whether the entry counts only toward the totals, with no phrase and no motif."""
        return self.is_title_hidden or is_sensitive_title(self.title)

    @property
    def is_quotable(self) -> bool:
        return not (self.is_private or is_emotional_support(self.area, self.icon))


@dataclass(frozen=True, kw_only=True)
class Commitment:
    """A help request that was completed, or a pact that was kept at least once."""

    doer_index: int
    """The index in `WeekSummary.names` of the partner who did the task."""
    title: str


@dataclass(frozen=True, kw_only=True)
class WeekSummary:
    seed: int
    """Constant for a couple, so that their consecutive weeks get different scenes and wording."""
    start_date: date
    """The Monday of the week."""
    names: tuple[str, str]
    entries: tuple[WeekEntry, ...]
    completed_requests: tuple[Commitment, ...] = ()
    kept_pacts: tuple[Commitment, ...] = ()

    @property
    def end_date(self) -> date:
        return self.start_date + timedelta(days=6)

    @property
    def author_indexes(self) -> set[int]:
        return {entry.author_index for entry in self.entries}

    @property
    def short_names(self) -> tuple[str, str]:
        """The names as the story writes them."""
        return _shorten_name(self.names[0]), _shorten_name(self.names[1])


def _shorten_name(name: str) -> str:
    """Return `name` without an email domain, and only its first word if it has many."""
    words = re.sub(r"(?<=\S)@\S+", "", name).split()
    return " ".join(words if len(words) <= _MAX_NAME_WORD_COUNT else words[:1])

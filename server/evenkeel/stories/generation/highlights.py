"""Finds what was particular to a week. Everything returned is safe to quote."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from evenkeel.ai.tagging import TaskIcon, classify_titles_locally, normalize_title
from evenkeel.ai.tagging.past_phrase import build_past_phrase
from evenkeel.ai.tagging.sensitive_titles import is_sensitive_title
from evenkeel.stories.generation.rotation import select_for_week
from evenkeel.stories.generation.summary import (
    Commitment,
    WeekEntry,
    WeekSummary,
    is_emotional_support,
)
from evenkeel.stories.generation.templates import load_topics

_MIN_BIG_JOB_MINUTES = 60
_MIN_REPETITION_COUNT = 2
_MAX_REPEATED_TOPIC_COUNT = 3
_MAX_CREDITS_PER_PARTNER = 2


@dataclass(frozen=True)
class Mention:
    entry: WeekEntry
    past_phrase: str


@dataclass(frozen=True)
class CommitmentMention:
    doer_index: int
    past_phrase: str | None
    """None if the title must not be quoted."""


@dataclass(frozen=True, kw_only=True)
class Highlights:
    count_by_repeated_icon: dict[TaskIcon, int]
    request: CommitmentMention | None
    pact: CommitmentMention | None
    big_job: Mention | None
    first_time: Mention | None
    shared_phrase: str | None
    """A task that both partners logged."""
    credits: tuple[list[Mention], list[Mention]]
    """Further tasks of each partner."""


def find_highlights(summary: WeekSummary) -> Highlights:
    entries = [entry for entry in summary.entries if entry.is_quotable]
    entries.sort(key=lambda entry: entry.minutes, reverse=True)
    icon_counts = Counter(entry.icon for entry in entries)
    del icon_counts[TaskIcon.OTHER]
    count_by_repeated_icon = {
        icon: count
        for icon, count in icon_counts.most_common(_MAX_REPEATED_TOPIC_COUNT)
        if count >= _MIN_REPETITION_COUNT
    }

    selector = _MentionSelector(summary)
    request = selector.select_commitment(summary.completed_requests)
    pact = selector.select_commitment(summary.kept_pacts)
    big_job = selector.select_entry(
        entry for entry in entries[:1] if entry.minutes >= _MIN_BIG_JOB_MINUTES
    )
    first_time = selector.select_entry(entry for entry in entries if entry.is_first_time)
    shared_entries, individual_entries = _partition_shared_entries(entries)
    shared_phrase = selector.select_shared_phrase(shared_entries)
    # Repeated topics have their own sentences, so the credits prefer the other tasks.
    credit_entries = sorted(
        individual_entries if shared_phrase else entries,
        key=lambda entry: entry.icon in count_by_repeated_icon,
    )
    return Highlights(
        count_by_repeated_icon=count_by_repeated_icon,
        request=request,
        pact=pact,
        big_job=big_job,
        first_time=first_time,
        shared_phrase=shared_phrase,
        credits=(
            selector.select_credits(credit_entries, author_index=0),
            selector.select_credits(credit_entries, author_index=1),
        ),
    )


def _partition_shared_entries(
    entries: Sequence[WeekEntry],
) -> tuple[list[WeekEntry], list[WeekEntry]]:
    """Return the entries whose task both partners logged, and the remaining entries."""
    logged_tasks = {(entry.author_index, normalize_title(entry.title)) for entry in entries}
    shared_entries, individual_entries = [], []
    for entry in entries:
        partner_index = 1 - entry.author_index
        if (partner_index, normalize_title(entry.title)) in logged_tasks:
            shared_entries.append(entry)
        else:
            individual_entries.append(entry)
    return shared_entries, individual_entries


class _MentionSelector:
    """Selects tasks so that no partner is mentioned twice for the same one."""

    def __init__(self, summary: WeekSummary) -> None:
        self._summary = summary
        self._selected_phrases: set[tuple[int, str]] = set()

    def select_entry(self, entries: Iterable[WeekEntry]) -> Mention | None:
        for entry in entries:
            phrase = build_past_phrase(entry.title) or load_topics()[entry.icon].past_phrase
            if self._reserve_phrase(entry.author_index, phrase):
                return Mention(entry, phrase)
        return None

    def select_shared_phrase(self, shared_entries: Sequence[WeekEntry]) -> str | None:
        mention = self.select_entry(shared_entries)
        if mention is None:
            return None
        self._reserve_phrase(1 - mention.entry.author_index, mention.past_phrase)
        return mention.past_phrase

    def select_credits(self, entries: Sequence[WeekEntry], *, author_index: int) -> list[Mention]:
        """Return tasks of one partner that have different icons, in the order of their days."""
        candidates = [entry for entry in entries if entry.author_index == author_index]
        mentions: list[Mention] = []
        while len(mentions) < _MAX_CREDITS_PER_PARTNER:
            mention = self.select_entry(candidates)
            if mention is None:
                break
            mentions.append(mention)
            candidates = [entry for entry in candidates if entry.icon != mention.entry.icon]
        return sorted(mentions, key=lambda mention: mention.entry.weekday)

    def select_commitment(self, commitments: Sequence[Commitment]) -> CommitmentMention | None:
        if not commitments:
            return None
        commitment = select_for_week(self._summary, "commitment", commitments)
        phrase = build_past_phrase(commitment.title) if self._is_quotable(commitment) else None
        if phrase and self._reserve_phrase(commitment.doer_index, phrase):
            return CommitmentMention(commitment.doer_index, phrase)
        return CommitmentMention(commitment.doer_index, None)

    def _is_quotable(self, commitment: Commitment) -> bool:
        [task] = classify_titles_locally([commitment.title])
        if is_emotional_support(task.area, task.icon) or is_sensitive_title(commitment.title):
            return False
        # Completing a commitment logs an entry, whose author may have hidden its title since.
        return normalize_title(commitment.title) not in {
            normalize_title(entry.title) for entry in self._summary.entries if not entry.is_quotable
        }

    def _reserve_phrase(self, partner_index: int, phrase: str) -> bool:
        """Record `phrase` for the partner, and return whether it is new."""
        key = (partner_index, normalize_title(phrase))
        is_new = key not in self._selected_phrases
        self._selected_phrases.add(key)
        return is_new

"""Turns the highlights and totals of a week into sentences."""

from collections import Counter
from dataclasses import dataclass

from evenkeel.ai.tagging import Area, TaskIcon
from evenkeel.ai.tagging.past_phrase import find_definite_object
from evenkeel.stories.generation.highlights import Highlights, Mention
from evenkeel.stories.generation.rotation import select_for_week
from evenkeel.stories.generation.summary import WeekSummary, is_emotional_support
from evenkeel.stories.generation.templates import (
    WEEKDAY_NAMES,
    fill_template,
    load_topics,
    spell_duration,
    spell_frequency,
    spell_number,
)

_MIN_BUSIEST_DAY_ENTRY_COUNT = 3


@dataclass(frozen=True)
class Sentence:
    text: str
    partner_indexes: tuple[int, ...] = ()
    """The partners whom the sentence credits."""
    story_title: str = ""
    """The title of a story that opens with this sentence."""


def describe_repetitions(summary: WeekSummary, highlights: Highlights) -> list[Sentence]:
    sentences = []
    for icon, count in highlights.count_by_repeated_icon.items():
        template = select_for_week(summary, f"{icon}_repetition", load_topics()[icon].repetitions)
        text = template.format(count=spell_number(count), times=spell_frequency(count))
        sentences.append(Sentence(text, story_title=_select_topic_title(summary, icon)))
    return sentences


def describe_notable_tasks(summary: WeekSummary, highlights: Highlights) -> list[Sentence]:
    sentences = []
    for key, mention in (("big_job", highlights.big_job), ("first_time", highlights.first_time)):
        if mention:
            entry = mention.entry
            text = fill_template(
                summary,
                key,
                name=summary.short_names[entry.author_index],
                task=mention.past_phrase,
                day=WEEKDAY_NAMES[entry.weekday],
                duration=spell_duration(entry.minutes),
            )
            title = _build_task_title(summary, mention)
            sentences.append(Sentence(text, (entry.author_index,), title))
    return sentences


def describe_commitments(summary: WeekSummary, highlights: Highlights) -> list[Sentence]:
    sentences = []
    for key, mention in (("request", highlights.request), ("pact", highlights.pact)):
        if mention:
            name = summary.short_names[mention.doer_index]
            if mention.past_phrase:
                text = fill_template(summary, key, name=name, task=mention.past_phrase)
            else:
                text = fill_template(summary, f"unquoted_{key}", name=name)
            sentences.append(Sentence(text, (mention.doer_index,)))
    return sentences


def describe_shared_task(summary: WeekSummary, highlights: Highlights) -> list[Sentence]:
    if highlights.shared_phrase is None:
        return []
    return [Sentence(fill_template(summary, "shared_task", task=highlights.shared_phrase), (0, 1))]


def describe_credits(summary: WeekSummary, highlights: Highlights) -> list[Sentence]:
    sentences: list[Sentence] = []
    for mentions in filter(None, highlights.credits):
        entry = mentions[0].entry
        position = "second" if sentences else "first"
        text = fill_template(
            summary,
            f"{position}_credit" if len(mentions) == 1 else f"{position}_double_credit",
            name=summary.short_names[entry.author_index],
            task=mentions[0].past_phrase,
            day=WEEKDAY_NAMES[entry.weekday],
            other_task=mentions[-1].past_phrase,
        )
        sentences.append(Sentence(text, (entry.author_index,)))
    return sentences


def describe_emotional_support(summary: WeekSummary) -> list[Sentence]:
    entries = (entry for entry in summary.entries if not entry.is_private)
    if any(is_emotional_support(entry.area, entry.icon) for entry in entries):
        return [Sentence(fill_template(summary, "emotional_support"))]
    return []


def describe_week(summary: WeekSummary) -> list[Sentence]:
    """Return sentences about the whole week, which name neither partner."""
    totals = fill_template(
        summary,
        "totals",
        count=spell_number(len(summary.entries)),
        duration=spell_duration(sum(entry.minutes for entry in summary.entries)),
    )
    return [Sentence(totals), Sentence(_describe_days(summary))]


def _describe_days(summary: WeekSummary) -> str:
    count_by_weekday = Counter(entry.weekday for entry in summary.entries)
    [(busiest_weekday, highest_count), *other_days] = count_by_weekday.most_common()
    day = WEEKDAY_NAMES[busiest_weekday]
    if not other_days:
        return fill_template(summary, "single_day", day=day)
    is_tied = any(count == highest_count for _, count in other_days)
    if highest_count >= _MIN_BUSIEST_DAY_ENTRY_COUNT and not is_tied:
        return fill_template(summary, "busiest_day", day=day, count=spell_number(highest_count))
    return fill_template(
        summary,
        "day_range",
        first_day=WEEKDAY_NAMES[min(count_by_weekday)],
        last_day=WEEKDAY_NAMES[max(count_by_weekday)],
    )


def _select_topic_title(summary: WeekSummary, icon: TaskIcon) -> str:
    return select_for_week(summary, f"{icon}_title", load_topics()[icon].titles)


def _build_task_title(summary: WeekSummary, mention: Mention) -> str:
    subject = find_definite_object(mention.past_phrase)
    if subject and mention.entry.area == Area.CHORES:
        return fill_template(summary, "subject_title", subject=subject)
    return _select_topic_title(summary, mention.entry.icon)

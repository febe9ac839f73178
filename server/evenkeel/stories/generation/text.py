"""The built-in text engine, which selects and orders sentences within the word limits."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from evenkeel.stories.generation.highlights import find_highlights
from evenkeel.stories.generation.rotation import select_for_week
from evenkeel.stories.generation.sentences import (
    Sentence,
    describe_commitments,
    describe_credits,
    describe_emotional_support,
    describe_notable_tasks,
    describe_repetitions,
    describe_shared_task,
    describe_week,
)
from evenkeel.stories.generation.summary import WeekSummary
from evenkeel.stories.generation.templates import fill_template

MIN_WORD_COUNT = 80
MAX_WORD_COUNT = 140
MAX_TITLE_LENGTH = 100
SENTENCES_PER_PARAGRAPH = 3

_REFLECTION_KEYS = ("reflection_on_effort", "reflection_on_home", "reflection_on_rest")


@dataclass(frozen=True)
class StoryText:
    title: str
    text: str


def write_story_text(summary: WeekSummary) -> StoryText:
    highlights = find_highlights(summary)
    repetitions = describe_repetitions(summary, highlights)
    notable_tasks = describe_notable_tasks(summary, highlights)
    commitments = describe_commitments(summary, highlights)
    credits = describe_shared_task(summary, highlights) + describe_credits(summary, highlights)
    credits += _credit_unmentioned_authors(summary, [*notable_tasks, *commitments, *credits])
    support = describe_emotional_support(summary)
    reflections = [Sentence(fill_template(summary, key)) for key in _REFLECTION_KEYS]
    background = [*describe_week(summary), *reflections]
    opening = _select_opening(summary, [*repetitions[:1], *notable_tasks])
    closing = _write_closing(summary)

    selected = _select_sentences(
        required=[opening, closing],
        preferred=[*commitments, *notable_tasks, *credits, *support, *repetitions],
        padding=background,
    )
    body = [*repetitions, *credits, *notable_tasks, *commitments, *support, *background]
    reading_order = dict.fromkeys([opening, *body, closing])
    text = _join_paragraphs([sentence.text for sentence in reading_order if sentence in selected])
    # US punctuation puts a period or comma inside the closing quotation mark.
    return StoryText(opening.story_title, re.sub(r"”([.,])", r"\1”", text))


def _join_paragraphs(sentences: list[str]) -> str:
    start_indexes = range(0, len(sentences), SENTENCES_PER_PARAGRAPH)
    paragraphs = (sentences[index : index + SENTENCES_PER_PARAGRAPH] for index in start_indexes)
    return "\n\n".join(map(" ".join, paragraphs))


def _select_opening(summary: WeekSummary, candidates: list[Sentence]) -> Sentence:
    if candidates:
        return select_for_week(summary, "opening", candidates)
    title = fill_template(summary, "general_title")
    return Sentence(fill_template(summary, "general_opening"), story_title=title)


def _credit_unmentioned_authors(summary: WeekSummary, sentences: list[Sentence]) -> list[Sentence]:
    """Return a sentence for the partners who logged only entries that cannot be quoted."""
    credited_indexes = {index for sentence in sentences for index in sentence.partner_indexes}
    indexes = tuple(sorted(summary.author_indexes - credited_indexes))
    if not indexes:
        return []
    name = " and ".join(summary.short_names[index] for index in indexes)
    return [Sentence(fill_template(summary, "unquoted_credit", name=name), indexes)]


def _write_closing(summary: WeekSummary) -> Sentence:
    key = "closing" if len(summary.author_indexes) == 2 else "single_author_closing"
    return Sentence(fill_template(summary, key))


def _select_sentences(
    *, required: list[Sentence], preferred: list[Sentence], padding: list[Sentence]
) -> set[Sentence]:
    """Return `required`, as much of `preferred` as fits, and `padding` up to the minimum length.

    The first sentence of `preferred` that credits each partner is always included.
    """
    selected = set(required)
    for partner_index in (0, 1):
        credits = [sentence for sentence in preferred if partner_index in sentence.partner_indexes]
        selected.update(credits[:1])
    for sentence in preferred:
        if _count_words(selected | {sentence}) <= MAX_WORD_COUNT:
            selected.add(sentence)
    for sentence in padding:
        if _count_words(selected) < MIN_WORD_COUNT:
            selected.add(sentence)
    return selected


def _count_words(sentences: Iterable[Sentence]) -> int:
    return sum(len(sentence.text.split()) for sentence in sentences)

"""A typed task as the phrase of a request, and as the title of the entry that completes it."""

import re
from dataclasses import dataclass

from django.utils.text import capfirst

from evenkeel.ai.tagging import build_request_phrase
from evenkeel.entries.models import MAX_TITLE_LENGTH
from evenkeel.help_requests.windows import Window
from evenkeel.stories.generation.past_phrase import build_past_phrase

WINDOW_BY_WORDS = {
    "in the next hour": Window.NEXT_HOUR,
    "right now": Window.NEXT_HOUR,
    "now": Window.NEXT_HOUR,
    "today": Window.TODAY,
    "tonight": Window.TONIGHT,
    "this evening": Window.TONIGHT,
    "tomorrow": Window.TOMORROW,
    "this weekend": Window.WEEKEND,
    "on the weekend": Window.WEEKEND,
}
OPENING = re.compile(
    r"^(?:(?:hey|please|pls|maybe|(?:can|could|would|will) (?:you|u)(?: mind)?"
    r"|i can|i will|i['’]ll),? )+",
    re.IGNORECASE,
)
ENDING = re.compile(
    rf"(?:,? (?:for |by )?(?P<window>{'|'.join(WINDOW_BY_WORDS)})"
    r"|,? (?:please|pls|thanks|thank you)| ?[.!?…])+$",
    re.IGNORECASE | re.ASCII,
)
# A statement, a second sentence or a time of its own does not fit "Could you ___ tonight?".
NOT_A_PHRASE = re.compile(
    r"^(?:i|we|you|it|there|don['’]?t)\b|[.!?] \w"
    r"|\b(?:is|are|was|were|needs|today|tonight|tomorrow|this (?:morning|afternoon))\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class ParsedTask:
    phrase: str
    """The imperative in "Could you ___?". Empty if the text has no such form."""
    window: Window | None
    """The window that the text ends with."""


def parse_task(task: str) -> ParsedTask:
    text = OPENING.sub("", " ".join(task.split()))
    ending = ENDING.search(text)
    window = WINDOW_BY_WORDS[ending["window"].lower()] if ending and ending["window"] else None
    text = ENDING.sub("", text)
    phrase = build_request_phrase(text)
    is_usable = len(phrase) <= MAX_TITLE_LENGTH and not NOT_A_PHRASE.search(text)
    return ParsedTask(phrase if is_usable else "", window)


def build_entry_title(*, task: str, phrase: str) -> str:
    """Return "Cooked dinner" for "cook dinner". A phrase that cannot be conjugated is kept."""
    past_phrase = build_past_phrase(phrase) or ""
    is_conjugated = bool(past_phrase) and build_request_phrase(past_phrase) == phrase
    return capfirst(past_phrase if is_conjugated else phrase or task)

"""A typed task as the phrase of a request, and as the title of the entry that completes it."""

import re
from dataclasses import dataclass

from django.utils.text import capfirst

from evenkeel.ai.tagging import build_request_phrase
from evenkeel.ai.tagging.past_phrase import build_past_phrase
from evenkeel.entries.models import MAX_TITLE_LENGTH
from evenkeel.help_requests.windows import Window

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
# In "lunch for tomorrow", the day belongs to the task and is not its window.
ENDING = re.compile(
    rf"(?:(?<!\bfor),? (?:by )?(?P<window>{'|'.join(WINDOW_BY_WORDS)})"
    r"|,? (?:please|pls|thanks|thank you)| ?[.!?…])+$",
    re.IGNORECASE | re.ASCII,
)
# A statement, a second sentence or a time of its own does not fit "Could you ___ tonight?".
NOT_A_PHRASE = re.compile(
    r"^(?:i|we|you|it|there|need|what|how|don['’]?t)\b|[.!?] \w|\b(?:is|are|was|were|needs)\b"
    r"|\b(?:today|tonight|tomorrow|yesterday|last night|this (?:morning|afternoon))\b",
    re.IGNORECASE,
)
# `build_request_phrase` adds this where it finds no verb. It suits only a short noun phrase.
GENERIC_VERB = "take care of"
MAX_GENERIC_OBJECT_WORD_COUNT = 2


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
    return ParsedTask(phrase if _is_usable_phrase(phrase, text) else "", window)


def build_entry_title(*, task: str, phrase: str) -> str:
    """Return "Cooked dinner" for "cook dinner". A phrase that cannot be conjugated is kept."""
    past_phrase = build_past_phrase(phrase) or ""
    is_conjugated = bool(past_phrase) and build_request_phrase(past_phrase) == phrase
    return capfirst(past_phrase if is_conjugated else phrase or task)


def _is_usable_phrase(phrase: str, text: str) -> bool:
    if len(phrase) > MAX_TITLE_LENGTH or NOT_A_PHRASE.search(text):
        return False
    has_added_verb = phrase.startswith(GENERIC_VERB) and "care of" not in text.lower()
    return not has_added_verb or len(text.split()) <= MAX_GENERIC_OBJECT_WORD_COUNT

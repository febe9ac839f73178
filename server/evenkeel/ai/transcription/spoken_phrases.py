"""The training sentences of the household language model."""

from collections.abc import Iterable
from itertools import product

MINUTE_COUNTS = [
    "5",
    "five",
    "ten",
    "fifteen",
    "twenty",
    "twenty five",
    "thirty",
    "forty",
    "forty five",
    "fifty",
    "ninety",
    "a few",
]
HOUR_COUNTS = ("2", "two", "three", "four", "two and a half", "a couple of")
DURATIONS = (
    *(f"{count} minutes" for count in MINUTE_COUNTS),
    *(f"{count} hours" for count in HOUR_COUNTS),
    "an hour",
    "half an hour",
    "an hour and a half",
    "a quarter of an hour",
)
DURATION_PREFIXES = ("for", "for about", "I spent", "spent", "it took", "took me")

WEEKDAYS = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
TIMES_OF_DAY = ("morning", "afternoon", "evening")
DAYS = (
    *(f"{prefix} {weekday}" for prefix, weekday in product(("on", "last"), WEEKDAYS)),
    *(f"{prefix} {time}" for prefix, time in product(("this", "yesterday", "all"), TIMES_OF_DAY)),
    "today",
    "earlier today",
    "tonight",
    "yesterday",
    "last night",
    "two days ago",
    "the day before yesterday",
    "over the weekend",
)
CONNECTIVES = ("I", "I just", "I also", "and", "and I", "and then", "then I", "after that")


def build_spoken_phrases(task_phrases: Iterable[str]) -> list[str]:
    """Return `task_phrases` and the durations, days and connectives that people say with them."""
    return [
        *task_phrases,
        *(f"{prefix} {duration}" for prefix, duration in product(DURATION_PREFIXES, DURATIONS)),
        *(f"{day} {connective}" for day, connective in product(DAYS, CONNECTIVES)),
    ]

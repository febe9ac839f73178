"""The vocabulary of spoken log entries: the tagging corpus, durations and days."""

import re
from itertools import product

from evenkeel.ai.tagging import load_corpus_phrases
from evenkeel.ai.tagging.lexicon import load_known_text, load_verbs_by_class
from evenkeel.ai.tagging.words import BASE_FORM_BY_IRREGULAR_VERB
from evenkeel.ai.transcription.vocabulary import FUNCTION_WORDS, Vocabulary, normalize_text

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

INVARIANT_VERBS = frozenset(
    {"cut", "let", "proofread", "put", "read", "reset", "set", "shut", "spread"}
)
# Pattern and replacement, for "baked", "dried", "mopped" and "cooked". The first match applies.
PAST_TENSE_RULES = (
    (r"e$", "ed"),
    (r"(?<=[^aeiou])y$", "ied"),
    (r"^((?:un|re|de)?[^aeiou]*[aeiou]([bdgmnprt]))$", r"\1\2ed"),
    (r"$", "ed"),
)


def build_household_vocabulary() -> Vocabulary:
    content_words = set(normalize_text(load_known_text()).split()) - FUNCTION_WORDS
    return Vocabulary(
        phrases=[
            *load_corpus_phrases(),
            *(f"{prefix} {duration}" for prefix, duration in product(DURATION_PREFIXES, DURATIONS)),
            *(f"{day} {connective}" for day, connective in product(DAYS, CONNECTIVES)),
        ],
        extra_words=[*FUNCTION_WORDS, *content_words, *(f"{word}s" for word in content_words)],
        past_tense_verbs=_list_past_tense_verbs(),
    )


def _list_past_tense_verbs() -> list[str]:
    verbs = {entry.split()[0] for entries in load_verbs_by_class().values() for entry in entries}
    regular_verbs = verbs - INVARIANT_VERBS - set(BASE_FORM_BY_IRREGULAR_VERB.values())
    return [
        *INVARIANT_VERBS,
        *(form for form, verb in BASE_FORM_BY_IRREGULAR_VERB.items() if verb in verbs),
        *map(_convert_to_past_tense, regular_verbs),
    ]


def _convert_to_past_tense(verb: str) -> str:
    pattern, replacement = next(rule for rule in PAST_TENSE_RULES if re.search(rule[0], verb))
    return re.sub(pattern, replacement, verb)

"""Conversion of a title to the terms and features that the classifier uses."""

import re
from collections.abc import Sequence
from itertools import pairwise

from evenkeel.ai.tagging.lexicon import Term, find_terms
from evenkeel.ai.tagging.spelling import SpellingCorrector
from evenkeel.ai.tagging.words import ARTICLES, split_words

_STOP_WORDS = (
    ARTICLES
    | {"i", "ive", "we", "my", "our", "your", "some", "all", "this", "just", "please", "finally"}
    | {"again", "today", "tonight", "tomorrow", "yesterday", "minutes", "mins", "hour", "hours"}
    | {"monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"}
)
# Text around the task: "remind me to mop", "I'll mop", "mopped while the baby slept".
_SURROUNDING_TEXT = re.compile(
    r"^(?:i )?(?:(?:remind me|remember|dont forget|need|have|had) to|ill) | (?:while|whilst) .*"
)
_NAME_PLACEHOLDER = "someone"


def extract_terms(title: str, corrector: SpellingCorrector) -> list[Term]:
    """Return the terms of `title`, with typos corrected and stop words removed.

    An unknown word is omitted, unless its capital letter marks it as a name.
    """
    names = _find_capitalized_words(title)
    words = []
    for word in _SURROUNDING_TEXT.sub("", " ".join(split_words(title))).split():
        if word in _STOP_WORDS or word.isdigit():
            continue
        corrected_word = corrector.correct_word(word)
        if corrector.is_known_word(corrected_word):
            words.append(corrected_word)
        elif word in names:
            words.append(_NAME_PLACEHOLDER)
    return find_terms(words)


def _find_capitalized_words(title: str) -> list[str]:
    """Return the words whose capital is not due to sentence case, title case or caps lock."""
    later_words = title.split()[1:]
    if title.isupper() or (title.istitle() and len(later_words) > 1):
        return []
    return split_words(" ".join(word for word in later_words if word[0].isupper()))


def extract_word_features(terms: Sequence[Term]) -> list[str]:
    """Return the stems, stem bigrams and word classes of `terms`."""
    return [
        *(symbol for term in terms for symbol in _list_symbols(term)),
        *(f"{left.stem}+{right.stem}" for left, right in pairwise(terms)),
    ]


def extract_area_features(terms: Sequence[Term]) -> list[str]:
    """Return the word features, and those that relate the first term to the later ones.

    The first term is usually the verb, whose object decides the area: "pick up" is an errand with
    a food and a chore with a room.
    """
    first_symbols = [symbol for term in terms[:1] for symbol in _list_symbols(term)]
    later_classes = [name for term in terms[1:] for name in term.word_classes]
    return [
        *extract_word_features(terms),
        *(f"first:{symbol}" for symbol in first_symbols),
        *(f"first:{symbol}+class:{name}" for symbol in first_symbols for name in later_classes),
        *(f"last:{symbol}" for term in terms[-1:] for symbol in _list_symbols(term)),
    ]


def _list_symbols(term: Term) -> list[str]:
    return [term.stem, *(f"class:{name}" for name in term.word_classes)]

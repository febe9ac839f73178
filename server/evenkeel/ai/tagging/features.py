"""Conversion of a title to the terms and features that the classifier uses."""

from collections.abc import Sequence
from itertools import pairwise

from evenkeel.ai.tagging.lexicon import Term, find_terms
from evenkeel.ai.tagging.spelling import SpellingCorrector
from evenkeel.ai.tagging.words import ARTICLES, split_words

_STOP_WORDS = ARTICLES | {"i", "ive", "we", "my", "our", "your", "some", "just", "please", "all"}
_REMINDER_PREFIXES = [
    prefix.split()
    for prefix in ("remind me to", "remember to", "dont forget to", "need to", "have to", "had to")
]


def extract_terms(title: str, corrector: SpellingCorrector) -> list[Term]:
    """Return the terms of `title`, with typos corrected and stop words removed.

    An unknown word is omitted, unless its capital letter inside the title marks it as a name.
    """
    capitalized_words = split_words(" ".join(w for w in title.split()[1:] if w[0].isupper()))
    has_meaningful_case = not (title.istitle() or title.isupper()) or len(title.split()) == 2
    words = []
    for word in split_words(title):
        corrected_word = corrector.correct_word(word)
        if corrector.is_known_word(corrected_word):
            words.append(corrected_word)
        elif has_meaningful_case and word in capitalized_words:
            words.append("someone")
    words = [word for word in words if word not in _STOP_WORDS and not word.isdigit()]
    for prefix in _REMINDER_PREFIXES:
        if words[: len(prefix)] == prefix:
            del words[: len(prefix)]
    return find_terms(words)


def extract_word_features(terms: Sequence[Term]) -> list[str]:
    """Return the stems, stem bigrams and word classes of `terms`."""
    return [
        *(term.stem for term in terms),
        *(f"{left.stem}+{right.stem}" for left, right in pairwise(terms)),
        *(f"class:{word_class}" for term in terms for word_class in term.word_classes),
    ]


def extract_features(terms: Sequence[Term]) -> list[str]:
    """Return the word features, and those that relate the first term to the later ones.

    The first term is usually the verb, whose object decides the area: "pick up" is an errand with
    a food and a chore with a room.
    """
    if not terms:
        return []
    heads = [terms[0].stem, *(f"class:{name}" for name in terms[0].word_classes)]
    later_classes = [name for term in terms[1:] for name in term.word_classes]
    return [
        *extract_word_features(terms),
        *(f"first:{head}" for head in heads),
        *(f"first:{head}+class:{name}" for head in heads for name in later_classes),
    ]

"""The words of a set of phrases, and the contexts in which they occur."""

import re
from collections import Counter
from collections.abc import Iterable
from functools import lru_cache
from itertools import pairwise, permutations

from evenkeel.ai.tagging.words import stem_word

START_WORD = "^"  # The context of a phrase's first word.
NUMBER_PATTERN = re.compile(r"\d+")
SEPARATOR_PATTERN = re.compile(r"[\W_]+")

FUNCTION_WORDS_BY_CLASS = {
    "determiner": "0 a an the my our your his her their its some all both this that",
    "pronoun": "i we you he she it they me him them",
    "conjunction": "and then or but while",
    "preposition": "for to of in into on at with from by about after before around through over",
    "particle": "up out off down away",
    "auxiliary or contraction": "is was s t",
}
FUNCTION_WORDS = frozenset(" ".join(FUNCTION_WORDS_BY_CLASS.values()).split())

get_stem = lru_cache(maxsize=16_384)(stem_word)


def normalize_text(text: str) -> str:
    """Lower-case `text`, replace its punctuation with spaces and its numerals with 0."""
    return SEPARATOR_PATTERN.sub(" ", NUMBER_PATTERN.sub("0", text.lower()))


class Vocabulary:
    """Contexts hold stems, so that "walk the dog" also supports "walked the dogs"."""

    def __init__(
        self,
        *,
        phrases: Iterable[str],
        extra_words: Iterable[str] = (),
        past_tense_verbs: Iterable[str] = (),
    ) -> None:
        self.past_tense_verbs = set(past_tense_verbs)
        self.words = {*extra_words, *self.past_tense_verbs}
        self.stem_counts: Counter[str] = Counter()
        self.first_stem_counts: Counter[str] = Counter()
        self.ngrams: set[tuple[str, ...]] = set()
        self.cooccurrences: set[tuple[str, ...]] = set()
        for phrase in phrases:
            self._add_phrase(normalize_text(phrase).split())

    def _add_phrase(self, words: list[str]) -> None:
        stems = [START_WORD, *map(get_stem, words)]
        content_stems = {get_stem(word) for word in words if word not in FUNCTION_WORDS}
        self.words.update(words)
        self.stem_counts.update(content_stems)
        self.first_stem_counts.update(stems[1:2])
        self.ngrams.update(pairwise(stems), zip(stems, stems[1:], stems[2:], strict=False))
        self.cooccurrences.update(permutations(content_stems, 2))

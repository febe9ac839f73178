"""Looks up a typed phrase among the catalog's interests, topics and their synonyms."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from difflib import get_close_matches
from functools import cache

from evenkeel.date_ideas.recommendation.catalog import load_catalog
from evenkeel.date_ideas.recommendation.data_files import read_data_file
from evenkeel.date_ideas.recommendation.text import split_words

STOP_WORDS = frozenset(
    {"i", "love", "like", "the", "and", "to", "going", "playing", "watching", "listening"}
)
# "hike", "hikes" and "hiking" share a stem, as do "run" and "running".
SUFFIX_PATTERN = re.compile(r"(?<=\w{3})((?<=m)ming|(?<=n)ning|ing|ies|ie|es|s|e|y)$")
MIN_TYPO_LENGTH = 5
MIN_TYPO_SIMILARITY = 0.87


@dataclass(frozen=True)
class Phrase:
    text: str
    term: str  # The interest or topic that `text` means.
    related_interest: str | None


class Vocabulary:
    def __init__(self, phrases: Sequence[Phrase]) -> None:
        self._phrases_by_key = {_build_key(phrase.text): phrase for phrase in phrases}
        self._phrases_by_stem = {
            SUFFIX_PATTERN.sub("", key): phrase for key, phrase in self._phrases_by_key.items()
        }

    def find_phrase(self, text: str) -> Phrase | None:
        """Match `text` regardless of case, accents, spacing, inflection or a small typo."""
        key = _build_key(text)
        return (
            self._phrases_by_key.get(key)
            or self._phrases_by_stem.get(SUFFIX_PATTERN.sub("", key))
            or self._find_misspelled_phrase(key)
        )

    def _find_misspelled_phrase(self, typed_key: str) -> Phrase | None:
        if len(typed_key) < MIN_TYPO_LENGTH:
            return None
        keys = [key for key in self._phrases_by_key if key[0] == typed_key[0]]
        transposed_keys = [key for key in keys if sorted(key) == sorted(typed_key)]
        matches = transposed_keys or get_close_matches(typed_key, keys, cutoff=MIN_TYPO_SIMILARITY)
        return self._phrases_by_key[matches[0]] if matches else None


@cache
def load_vocabulary() -> Vocabulary:
    data = read_data_file("interests.toml")
    interests_by_term = {
        term: interest for interest, terms in data["related"].items() for term in terms
    }
    catalog_terms = {term for idea in load_catalog() for term in idea.interests | idea.topics}
    return Vocabulary(
        [
            Phrase(text=text, term=term, related_interest=interests_by_term.get(term))
            for term in sorted(catalog_terms | interests_by_term.keys())
            for text in [*data["synonyms"].get(term, []), term]
        ]
    )


def _build_key(text: str) -> str:
    return "".join(word for word in split_words(text) if word not in STOP_WORDS)

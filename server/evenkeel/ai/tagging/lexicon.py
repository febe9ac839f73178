"""Word classes, which let the classifier generalize to words that no example phrase contains."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from evenkeel.ai.tagging.corpus import load_corpus_phrases
from evenkeel.ai.tagging.data_files import DATA_DIRECTORY, read_toml
from evenkeel.ai.tagging.words import split_words, stem_word


@dataclass(frozen=True)
class Term:
    """A word, or a two-word compound of the lexicon such as "hot dog"."""

    stem: str
    word_classes: tuple[str, ...]


@cache
def load_verbs_by_class() -> dict[str, list[str]]:
    return read_toml(DATA_DIRECTORY / "verbs.toml")


@cache
def _load_entries_by_class() -> dict[str, list[str]]:
    return load_verbs_by_class() | read_toml(DATA_DIRECTORY / "nouns.toml")


@cache
def _load_classes_by_stem() -> dict[str, tuple[str, ...]]:
    classes_by_stem = defaultdict(set)
    for word_class, entries in _load_entries_by_class().items():
        for entry in entries:
            classes_by_stem[" ".join(map(stem_word, split_words(entry)))].add(word_class)
    return {stem: tuple(sorted(classes)) for stem, classes in classes_by_stem.items()}


def load_known_text() -> str:
    """Return all corpus phrases and lexicon entries, in their original case."""
    entries = [entry for entries in _load_entries_by_class().values() for entry in entries]
    return " ".join([*load_corpus_phrases(), *entries])


def find_terms(words: Sequence[str]) -> list[Term]:
    """Return the terms of the lower-case `words`. A compound takes precedence over its parts."""
    classes_by_stem = _load_classes_by_stem()
    stems: list[str] = []
    for stem in map(stem_word, words):
        if stems and f"{stems[-1]} {stem}" in classes_by_stem:
            stems[-1] += f" {stem}"
        else:
            stems.append(stem)
    return [Term(stem, classes_by_stem.get(stem, ())) for stem in stems]

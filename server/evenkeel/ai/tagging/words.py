"""Tokenization, stemming and the normalized form of a title."""

import re
import unicodedata

from evenkeel.ai.tagging.data_files import DATA_DIRECTORY, read_toml

ARTICLES = frozenset({"a", "an", "the"})
CONJUNCTIONS = frozenset({"and", "then"})
BASE_FORM_BY_IRREGULAR_VERB: dict[str, str] = read_toml(DATA_DIRECTORY / "irregular_verbs.toml")

_LEADING_FILLERS = frozenset({"i", "ive", "we", "just", "do", "did", "done", "doing"})
_LATIN_ACCENTS = re.compile(r"(?<=[a-z])[\u0300-\u036f]+")
_APOSTROPHES_AND_VARIATION_SELECTORS = re.compile(r"['\u2018\u2019`\ufe0e\ufe0f]")
_PLURAL_SUFFIX = re.compile(r"(?<=..[^isu])s$")
_TENSE_SUFFIX = re.compile(r"(?P<stem>.*[aeiouy].*?)(?:(?<!e)ed|ing)")
_DOUBLED_CONSONANT = re.compile(r"..([bdgmnprt])\1$|[aeiou].*[eo]ll$")
_SHORT_SYLLABLE = re.compile(r"[^aeiouy]*[aeiouy][^aeiouwxy]")


def split_words(text: str) -> list[str]:
    """Return the case-folded words of `text`, without punctuation or Latin accents.

    Combining marks of other scripts and emoji are kept, because they distinguish words.
    """
    text = _LATIN_ACCENTS.sub("", unicodedata.normalize("NFKD", text).casefold())
    text = _APOSTROPHES_AND_VARIATION_SELECTORS.sub("", text).replace("&", " and ")
    return "".join(map(_separate_character, text)).split()


def _separate_character(character: str) -> str:
    category = unicodedata.category(character)
    if category[0] in "LMN":
        return character
    return f" {character} " if category == "So" else " "


def remove_tense_suffix(word: str) -> str:
    """Remove -ed or -ing, as in step 1b of the Porter stemmer: "mopped" gives "mop"."""
    match = _TENSE_SUFFIX.fullmatch(word)
    if match is None:
        return word
    stem = match["stem"]
    if _DOUBLED_CONSONANT.search(stem):
        return stem[:-1]
    return f"{stem}e" if _SHORT_SYLLABLE.fullmatch(stem) else stem


def stem_word(word: str) -> str:
    """Return the stem that all inflections of the lower-case `word` share."""
    stem = remove_tense_suffix(_PLURAL_SUFFIX.sub("", BASE_FORM_BY_IRREGULAR_VERB.get(word, word)))
    # A short syllable keeps its "e", so that "care" differs from "car".
    if len(stem) > 2 and stem.endswith("e") and not _SHORT_SYLLABLE.fullmatch(stem[:-1]):
        stem = stem[:-1]
    return f"{stem[:-1]}i" if stem.endswith("y") else stem


def normalize_title(title: str) -> str:
    """Return the identity of the task that `title` names.

    Case, spacing, accents, punctuation, articles and verb tense do not affect the result. Stored
    title digests derive from it, so a change to its output requires recomputing them.
    """
    words = [word for word in split_words(title) if word not in ARTICLES]
    if not words:
        return " ".join(title.casefold().split())
    while len(words) > 1 and words[0] in _LEADING_FILLERS:
        del words[0]
    # Only verb positions are stemmed, so that "buy paint" differs from "buy a painting".
    return " ".join(
        stem_word(word) if index == 0 or words[index - 1] in CONJUNCTIONS else word
        for index, word in enumerate(words)
    )

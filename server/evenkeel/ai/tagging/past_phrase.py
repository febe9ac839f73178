"""Conversion of a title to the predicate in "On Monday, Sam ___."."""

import re
import unicodedata
from collections import Counter
from functools import cache

from evenkeel.ai.tagging.corpus import TaskKind, load_corpus_phrases
from evenkeel.ai.tagging.lexicon import find_terms, load_verbs_by_class
from evenkeel.ai.tagging.local import classify_titles_locally
from evenkeel.ai.tagging.request_phrase import build_request_phrase
from evenkeel.ai.tagging.verbs import find_base_form, is_past_form
from evenkeel.ai.tagging.words import ARTICLES, split_words, stem_word

_MAX_TITLE_WORD_COUNT = 7
_MAX_TITLE_LENGTH = 50
_MAX_NOUN_PHRASE_WORD_COUNT = 3

_INVARIANT_VERBS = ("cut", "let", "put", "read", "reset", "set")
_NEGATION = re.compile(r"\b(no|not|never|forgot)\b|n’t\b|\bdidnt\b", re.IGNORECASE)
_CONTACT_DETAILS = re.compile(r"\S@\S|://|www\.|\d[\d -]{5,}")
_PLAIN_WORDS = re.compile(r"[a-zA-ZÀ-ž\d’ -]+")
# These refer to the author or start a second clause, so the title cannot follow a name.
_UNSUPPORTED_WORDS = re.compile(
    r"\b(i|me|my|myself|we|us|our|you|your|it|is|are|was|were|but|so|because|then|tomorrow)\b",
    re.IGNORECASE,
)
_PARTICLE = r"(?:up|out|off|down|away|over|for|with|to|at|in|on|care\ of)"
# An object that is complete as written. Shorthand such as "pay water bill" does not match.
_COMPLETE_OBJECT = re.compile(
    rf"""(?:{_PARTICLE}\ )*(?:
        (?:the|an?|some|all|both|\d+|two|three|four|five)\ .+
        | [A-Z].*
        | (?:\S+\ )?\S+[^s\W]s
        | (?:breakfast|brunch|lunch|dinner|supper|bedtime|bath\ ?time|homework|laundry|rent
            |bread|milk|coffee|soup|snow|takeout|gas)(?:\ .+)?
    )""",
    re.VERBOSE,
)
_DEFINITE_OBJECT = re.compile(rf"\S+ (?:{_PARTICLE} )?(the (?:[a-z]+ )?(?P<noun>[a-z]+))")


def build_past_phrase(title: str) -> str | None:
    """Return `title` in the past tense, or in quotation marks if it cannot be conjugated.

    Returns None if `title` is too long to quote, has no letters or contains contact details.
    """
    text = _remove_decoration(title)
    is_too_long = len(text) > _MAX_TITLE_LENGTH or len(text.split()) > _MAX_TITLE_WORD_COUNT
    if is_too_long or _CONTACT_DETAILS.search(text) or not any(map(str.isalpha, text)):
        return None
    imperative = build_request_phrase(text)
    kind = classify_titles_locally([text])[0].kind
    if kind and kind.request_phrase == f"go to the {text.lower()}":
        return kind.past_phrase
    phrase = _conjugate_title(text, imperative)
    if phrase is None and kind and _is_equivalent(text, imperative, kind):
        phrase = kind.past_phrase
    return phrase if phrase and not _NEGATION.search(text) else f"checked off “{text}”"


def find_definite_object(past_phrase: str) -> str | None:
    """Return "the oven" for "cleaned the oven", and None for a phrase of another form."""
    match = _DEFINITE_OBJECT.fullmatch(past_phrase)
    return match[1] if match and _is_noun_phrase([match["noun"]]) else None


def _remove_decoration(title: str) -> str:
    """Remove emoji, control characters, quotation marks and surrounding punctuation."""
    text = re.sub('["“”\ufe0f]', "", unicodedata.normalize("NFC", title)).replace("'", "’")
    characters = (
        " " if unicodedata.category(character).startswith(("C", "So", "Sk")) else character
        for character in text
    )
    return " ".join("".join(characters).split()).strip(".,;:!?…*- ")


def _conjugate_title(title: str, imperative: str) -> str | None:
    if not _PLAIN_WORDS.fullmatch(imperative) or _UNSUPPORTED_WORDS.search(imperative):
        return None
    title_words = split_words(title)
    past_by_base_form = {find_base_form(word): word for word in title_words if is_past_form(word)}
    verb, _, complement = imperative.partition(" ")
    has_own_verb = verb in map(find_base_form, title_words[:-1])
    if not (has_own_verb or _is_noun_phrase(title_words)):
        return None
    if not _COMPLETE_OBJECT.fullmatch(complement):
        return None
    # Without an article, "water bills" and "paint supplies" may be compound nouns.
    if title_words == [verb, complement] and _is_noun_phrase([verb]):
        return None
    past_form = _load_past_by_base_form().get(verb) or past_by_base_form.get(verb)
    # An infinitive also governs a second verb, as in "wash the car and mow the lawn".
    if past_form is None or " and " in complement:
        return f"found time to {imperative}"
    return f"{past_form} {complement}"


def _is_noun_phrase(words: list[str]) -> bool:
    verb_classes = load_verbs_by_class().keys()
    return (
        len(words) <= _MAX_NOUN_PHRASE_WORD_COUNT
        and not any(map(is_past_form, words))
        and all(
            term.word_classes - verb_classes
            for term in find_terms([word for word in words if word not in ARTICLES])
        )
    )


def _is_equivalent(title: str, imperative: str, kind: TaskKind) -> bool:
    """Return whether the phrase of `kind` says what `title` says.

    A kind is broader than its phrase, so a match alone does not make the phrase true.
    """
    title_stems = _collect_stems(title)
    kind_verb, _, kind_object = kind.request_phrase.partition(" ")
    has_same_verb = imperative.split()[0] == kind_verb or stem_word(kind_verb) in title_stems
    is_abbreviation = title_stems <= _collect_stems(kind.request_phrase)
    is_elaboration = _collect_stems(kind_object) <= title_stems
    return has_same_verb and (is_abbreviation or is_elaboration)


def _collect_stems(text: str) -> set[str]:
    return {stem_word(word) for word in split_words(text) if word not in ARTICLES}


@cache
def _load_past_by_base_form() -> dict[str, str]:
    """Return the simple past of the verbs that begin the classifier's example phrases."""
    first_word_counts = Counter(phrase.split()[0] for phrase in load_corpus_phrases())
    # The most frequent form is assigned last, so "took" replaces "taken".
    past_by_base_form = {
        find_base_form(word) or word: word
        for word, _ in reversed(first_word_counts.most_common())
        if is_past_form(word)
    }
    return past_by_base_form | {verb: verb for verb in _INVARIANT_VERBS}

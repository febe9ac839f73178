"""Titles about illness or loss, which generated text must not repeat."""

from evenkeel.ai.tagging.words import split_words

_SENSITIVE_WORDS = frozenset(
    {"funeral", "memorial", "burial", "cremation", "grave", "death", "died", "hospice", "hospital"}
    | {"cancer", "chemo", "surgery", "miscarriage", "ivf", "therapy", "therapist", "divorce"}
)


def is_sensitive_title(title: str) -> bool:
    return not _SENSITIVE_WORDS.isdisjoint(split_words(title))

"""Normalization of typed city names and interest tags."""

import re
import unicodedata

ACCENT_OR_APOSTROPHE_PATTERN = re.compile(r"[\u0300-\u036f'’]")
WORD_PATTERN = re.compile(r"\w+")
# Unicode defines no decomposition for these letters.
LETTER_REPLACEMENTS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "æ": "ae", "\u0131": "i"})


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lowercase, without accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_REPLACEMENTS)
    return WORD_PATTERN.findall(ACCENT_OR_APOSTROPHE_PATTERN.sub("", decomposed_text))

"""Correction of single-keystroke typos against a known vocabulary."""

from collections import Counter
from collections.abc import Iterable
from string import ascii_lowercase

from evenkeel.ai.tagging.words import stem_word

# A short word is often one edit away from an unrelated word, so it allows fewer kinds of edit.
_MIN_LENGTH_FOR_CORRECTION = 3
_MIN_LENGTH_FOR_INSERTION = 5
_MIN_LENGTH_FOR_DELETION = 6
_MIN_LENGTH_FOR_SUBSTITUTION = 6
_MAX_LENGTH_FOR_CORRECTION = 20


class SpellingCorrector:
    def __init__(self, known_words: Iterable[str]) -> None:
        self._word_counts = Counter(known_words)
        self._known_stems = {stem_word(word) for word in self._word_counts}

    def is_known_word(self, word: str) -> bool:
        return word in self._word_counts or stem_word(word) in self._known_stems

    def correct_word(self, word: str) -> str:
        """Return the most frequent known word one edit away from an unknown `word`, if any."""
        is_correctable = _MIN_LENGTH_FOR_CORRECTION <= len(word) <= _MAX_LENGTH_FOR_CORRECTION
        if not is_correctable or self.is_known_word(word):
            return word
        candidates = [edit for edit in _generate_edits(word) if edit in self._word_counts]
        return max(candidates, key=lambda candidate: self._word_counts[candidate], default=word)


def _generate_edits(word: str) -> list[str]:
    """Return the strings one edit away from `word` that keep its first letter."""
    splits = [(word[:index], word[index:]) for index in range(1, len(word) + 1)]
    edits = [head + tail[1] + tail[0] + tail[2:] for head, tail in splits if len(tail) > 1]
    if len(word) >= _MIN_LENGTH_FOR_INSERTION:
        edits += [head + letter + tail for head, tail in splits for letter in ascii_lowercase]
    if len(word) >= _MIN_LENGTH_FOR_DELETION:
        edits += [head + tail[1:] for head, tail in splits]
    if len(stem_word(word)) >= _MIN_LENGTH_FOR_SUBSTITUTION:
        edits += [head + letter + tail[1:] for head, tail in splits for letter in ascii_lowercase]
    return edits

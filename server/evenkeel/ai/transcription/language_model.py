"""A word trigram model that biases decoding toward household vocabulary."""

import math
import re
from bisect import bisect_left
from collections.abc import Iterable

BOUNDARY_WORD = "#"
MAX_CHARACTER = "\U0010ffff"
NUMBER_PATTERN = re.compile(r"\d+")
SEPARATOR_PATTERN = re.compile(r"[\W_]+")

# Weights of the trigram, bigram and unigram estimates.
INTERPOLATION_WEIGHTS = (0.3, 0.4, 0.3)
HINT_WEIGHT = 0.3
UNKNOWN_WORD_PROBABILITY = 1e-6
LANGUAGE_MODEL_WEIGHT = 0.4
NEUTRAL_WORD_PROBABILITY = 1e-3


def normalize_text(text: str) -> str:
    """Lower-case `text`, replace its punctuation with spaces and its numerals with 0."""
    return SEPARATOR_PATTERN.sub(" ", NUMBER_PATTERN.sub("0", text.lower()))


class TrigramModel:
    def __init__(self, phrases: Iterable[str]) -> None:
        self._trigrams: list[str] = []
        for phrase in phrases:
            words = [BOUNDARY_WORD, BOUNDARY_WORD, *normalize_text(phrase).split()]
            self._trigrams += [
                " ".join(words[index : index + 3]) + " " for index in range(len(words))
            ]
        self._trigrams.sort()

    def estimate_probability(self, *, context: tuple[str, ...], prefix: str) -> float:
        """Return the probability that `prefix` follows the two words of `context`.

        `prefix` is the start of a word, or a complete word when it ends with a space.
        """
        probability = 0.0
        for index, weight in enumerate(INTERPOLATION_WEIGHTS):
            history = "".join(f"{word} " for word in context[index:])
            if match_count := self._count_trigrams(history + prefix):
                probability += weight * match_count / self._count_trigrams(history)
        return probability

    def _count_trigrams(self, prefix: str) -> int:
        start_index = bisect_left(self._trigrams, prefix)
        return bisect_left(self._trigrams, prefix + MAX_CHARACTER, start_index) - start_index


class HouseholdBias:
    """Scores the candidate transcripts of one recording."""

    def __init__(self, *, corpus_model: TrigramModel, hint_phrases: Iterable[str]) -> None:
        self._corpus_model = corpus_model
        self._hint_model = TrigramModel(hint_phrases)
        self._score_cache = {"": 0.0}

    def score_text(self, text: str) -> float:
        """Return the term to add to the acoustic log probability of normalized `text`.

        The last word counts as incomplete unless a space follows it.
        """
        if text not in self._score_cache:
            word_index = text.rfind(" ", 0, -1) + 1
            previous_text, prefix = text[:word_index], text[word_index:]
            context = (BOUNDARY_WORD, BOUNDARY_WORD, *previous_text.split())[-2:]
            word_score = self._score_word(context=context, prefix=prefix)
            self._score_cache[text] = self.score_text(previous_text) + word_score
        return self._score_cache[text]

    def _score_word(self, *, context: tuple[str, ...], prefix: str) -> float:
        probability = (
            self._corpus_model.estimate_probability(context=context, prefix=prefix)
            + HINT_WEIGHT * self._hint_model.estimate_probability(context=context, prefix=prefix)
            + UNKNOWN_WORD_PROBABILITY
        )
        return LANGUAGE_MODEL_WEIGHT * math.log(probability / NEUTRAL_WORD_PROBABILITY)

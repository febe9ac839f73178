"""A log-linear word model that biases decoding toward household tasks and hint phrases.

Scores are added to acoustic log probabilities. An unknown word costs little, so the bias decides
between similar sounds and leaves a clearly spoken unusual word alone. The weights are tuned
on synthesized household and general sentences that the benchmark does not use.
"""

import math
import re
from collections.abc import Iterable, Sequence

from evenkeel.ai.transcription.vocabulary import FUNCTION_WORDS, START_WORD, Vocabulary, get_stem

FUNCTION_WORD_SCORE = -1.0
UNKNOWN_WORD_SCORE = -1.1
KNOWN_WORD_SCORE = -1.8
# The acoustic model underrates long words and already favors frequent ones.
CHARACTER_BONUS = 0.43
MAX_SCORED_CHARACTER_COUNT = 9
FREQUENCY_PENALTY = 0.45
# Unlike most sentences, a log entry usually starts with a verb in the past tense.
FIRST_WORD_PAST_TENSE_BONUS = 3.2
FIRST_WORD_CHARACTER_BONUS = 0.35
FIRST_WORD_FREQUENCY_BONUS = 0.45
BIGRAM_BONUS = 0.85
TRIGRAM_BONUS = 1.6
COOCCURRENCE_BONUS = 1.8
HINT_WORD_BONUS = 2.0
CONTEXT_WORD_COUNT = 4
# The corpus phrases have no subject, so "cooked" counts as the first word of "I cooked".
LEADING_SUBJECT_PATTERN = re.compile(r"^(i|we) ")


class WordScorer:
    """Scores words by one vocabulary. Its content words get an additional `word_bonus`."""

    def __init__(self, vocabulary: Vocabulary, *, word_bonus: float = 0) -> None:
        self._vocabulary = vocabulary
        self._word_bonus = word_bonus
        self._first_prefix_scores = self._build_prefix_scores(is_first=True)
        self._later_prefix_scores = self._build_prefix_scores(is_first=False)

    def score_word(self, word: str, *, context: Sequence[str], is_complete: bool) -> float:
        """Score `word` after the words of `context`. An incomplete one may start a longer word."""
        is_first = context[-1] == START_WORD
        score = self._score_in_isolation(word, is_first=is_first)
        if not is_first and word in self._vocabulary.words:
            score += self._score_context(word, context=context)
        if is_complete:
            return score
        prefix_scores = self._first_prefix_scores if is_first else self._later_prefix_scores
        return max(score, prefix_scores.get(word, score))

    def _score_in_isolation(self, word: str, *, is_first: bool) -> float:
        if word not in self._vocabulary.words:
            return UNKNOWN_WORD_SCORE
        if word in FUNCTION_WORDS:
            return FUNCTION_WORD_SCORE
        stem = get_stem(word)
        character_count = min(len(word), MAX_SCORED_CHARACTER_COUNT)
        score = KNOWN_WORD_SCORE + self._word_bonus + CHARACTER_BONUS * character_count
        score -= FREQUENCY_PENALTY * math.log1p(self._vocabulary.stem_counts[stem])
        if is_first:
            score += FIRST_WORD_PAST_TENSE_BONUS * (word in self._vocabulary.past_tense_verbs)
            score += FIRST_WORD_CHARACTER_BONUS * character_count
            score += FIRST_WORD_FREQUENCY_BONUS * math.log1p(
                self._vocabulary.first_stem_counts[stem]
            )
        return score

    def _score_context(self, word: str, *, context: Sequence[str]) -> float:
        stems = tuple(map(get_stem, (*context, word)))
        score = 0.0
        if stems[-2:] in self._vocabulary.ngrams:
            score += BIGRAM_BONUS
        if len(stems) >= 3 and stems[-3:] in self._vocabulary.ngrams:
            score += TRIGRAM_BONUS
        for context_stem in set(stems[:-1]):
            if (context_stem, stems[-1]) in self._vocabulary.cooccurrences:
                score += COOCCURRENCE_BONUS
        return score

    def _build_prefix_scores(self, *, is_first: bool) -> dict[str, float]:
        """Credit each prefix with part of its best word's score, to keep it in the beam."""
        scores: dict[str, float] = {}
        for word in self._vocabulary.words:
            word_score = self._score_in_isolation(word, is_first=is_first)
            for length in range(1, len(word)):
                score = word_score * (1 + length / len(word)) / 2
                scores[word[:length]] = max(score, scores.get(word[:length], score))
        return scores


class HouseholdBias:
    """Scores the candidate transcripts of one recording."""

    def __init__(self, *, scorer: WordScorer, hint_phrases: Iterable[str]) -> None:
        hint_scorer = WordScorer(Vocabulary(phrases=hint_phrases), word_bonus=HINT_WORD_BONUS)
        self._scorers = (scorer, hint_scorer)
        self._score_cache = {"": 0.0}

    def score_text(self, text: str) -> float:
        """Score normalized `text`. Its last word is incomplete unless a space follows it."""
        if text not in self._score_cache:
            word_index = text.rfind(" ", 0, -1) + 1
            previous_text, word = text[:word_index], text[word_index:].rstrip()
            previous_words = LEADING_SUBJECT_PATTERN.sub("", previous_text).split()
            context = [START_WORD, *previous_words][-CONTEXT_WORD_COUNT:]
            word_score = max(
                scorer.score_word(word, context=context, is_complete=text.endswith(" "))
                for scorer in self._scorers
            )
            # A repeated word earns no bonus, or the search would loop on a high-scoring phrase.
            if word in previous_words and word not in FUNCTION_WORDS:
                word_score = min(word_score, 0)
            self._score_cache[text] = self.score_text(previous_text) + word_score
        return self._score_cache[text]

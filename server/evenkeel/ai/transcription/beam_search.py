"""Beam search over the decoder's tokens, with shallow fusion of the household bias."""

from collections.abc import Callable
from dataclasses import dataclass
from itertools import chain, islice, repeat
from operator import attrgetter

import numpy as np

from evenkeel.ai.transcription.acoustic_model import ChunkDecoder
from evenkeel.ai.transcription.bias import HouseholdBias
from evenkeel.ai.transcription.tokenizer import END_TOKEN_ID, START_TOKEN_ID, Tokenizer
from evenkeel.ai.transcription.vocabulary import normalize_text

BEAM_WIDTH = 7
# The first word has no context and is misheard most often, so its tokens get a wider beam.
INITIAL_BEAM_WIDTHS = (96, 64, 48, 28, 20, 12)
# These hypotheses survive on their acoustic score alone, in case the speech is not about a task.
UNBIASED_BEAM_WIDTH = 4
CANDIDATES_PER_BEAM_SLOT = 12
# A hypothesis is pruned when its score is this far below the best one's.
PRUNING_THRESHOLD = 11.0
# The final ranking weights a bias score lightly up to the threshold, which most household
# sentences exceed and most other speech does not, and adds a second weight to the excess.
BIAS_WEIGHT = 0.5
HOUSEHOLD_SCORE_THRESHOLD = 7.0
EXCESS_BIAS_WEIGHT = 0.8
# Offsets the preference of beam search for short transcripts.
WORD_INSERTION_BONUS = 0.6
# The empty transcript has one token, so it outscores unclear speech unless it has a minimum.
MIN_EMPTY_TRANSCRIPT_SCORE = -0.5


@dataclass(frozen=True, slots=True)
class Hypothesis:
    token_ids: tuple[int, ...] = (START_TOKEN_ID,)
    normalized_text: str = ""
    acoustic_score: float = 0.0
    bias_score: float = 0.0
    parent_index: int = 0

    @property
    def is_finished(self) -> bool:
        return self.token_ids[-1] == END_TOKEN_ID

    @property
    def search_score(self) -> float:
        return self.acoustic_score + self.bias_score

    @property
    def final_score(self) -> float:
        if not self.normalized_text and self.acoustic_score < MIN_EMPTY_TRANSCRIPT_SCORE:
            return -np.inf
        excess_score = max(self.bias_score - HOUSEHOLD_SCORE_THRESHOLD, 0)
        weighted_score = BIAS_WEIGHT * self.bias_score + EXCESS_BIAS_WEIGHT * excess_score
        word_count = len(self.normalized_text.split())
        return self.acoustic_score + weighted_score + WORD_INSERTION_BONUS * word_count


@dataclass(frozen=True, kw_only=True)
class BeamSearch:
    decoder: ChunkDecoder
    tokenizer: Tokenizer
    bias: HouseholdBias | None

    def find_best_text(self, *, max_token_count: int, is_first_chunk: bool) -> str:
        widths = chain(INITIAL_BEAM_WIDTHS if is_first_chunk else (), repeat(BEAM_WIDTH))
        beam = [Hypothesis()]
        finished: list[Hypothesis] = []
        for width in islice(widths, max_token_count):
            candidates = [*finished, *self._expand_beam(beam, width=width)]
            survivors = dict.fromkeys(
                _select_best(candidates, key=attrgetter("search_score"), count=width)
                + _select_best(
                    candidates, key=attrgetter("acoustic_score"), count=UNBIASED_BEAM_WIDTH
                )
            )
            finished = [hypothesis for hypothesis in survivors if hypothesis.is_finished]
            beam = [hypothesis for hypothesis in survivors if not hypothesis.is_finished]
            if not beam:
                break
        best_hypothesis = max([*finished, *beam], key=attrgetter("final_score"))
        return self.tokenizer.decode_tokens(best_hypothesis.token_ids).strip()

    def _expand_beam(self, beam: list[Hypothesis], *, width: int) -> list[Hypothesis]:
        """Return the most probable one-token extensions of the hypotheses in `beam`."""
        log_probabilities = self.decoder.predict_next_tokens(
            token_ids=[hypothesis.token_ids[-1] for hypothesis in beam],
            parent_indexes=[hypothesis.parent_index for hypothesis in beam],
        )
        scores = log_probabilities + np.array([_compute_relative_scores(beam)], np.float32).T
        indexes = np.flatnonzero(scores > scores.max() - PRUNING_THRESHOLD)
        indexes = indexes[scores.take(indexes).argsort()[-width * CANDIDATES_PER_BEAM_SLOT :]]

        extensions = []
        for index in indexes.tolist():
            parent_index, token_id = divmod(index, scores.shape[1])
            parent = beam[parent_index]
            token_ids = (*parent.token_ids, token_id)
            # A trailing space marks the last word as complete.
            suffix = " " if token_id == END_TOKEN_ID else ""
            text = normalize_text(self.tokenizer.decode_tokens(token_ids) + suffix).lstrip()
            extensions.append(
                Hypothesis(
                    token_ids=token_ids,
                    normalized_text=text,
                    acoustic_score=parent.acoustic_score + log_probabilities.item(index),
                    bias_score=self.bias.score_text(text) if self.bias else 0.0,
                    parent_index=parent_index,
                )
            )
        return extensions


def _compute_relative_scores(beam: list[Hypothesis]) -> list[float]:
    """Return each score minus the best one, in the ranking that favors that hypothesis."""
    best_search_score = max(hypothesis.search_score for hypothesis in beam)
    best_acoustic_score = max(hypothesis.acoustic_score for hypothesis in beam)
    return [
        max(
            hypothesis.search_score - best_search_score,
            hypothesis.acoustic_score - best_acoustic_score,
        )
        for hypothesis in beam
    ]


def _select_best(
    hypotheses: list[Hypothesis], *, key: Callable[[Hypothesis], float], count: int
) -> list[Hypothesis]:
    """Return the best hypotheses, with only one of those that have the same normalized text."""
    ranked = sorted(hypotheses, key=key, reverse=True)
    min_score = key(ranked[0]) - PRUNING_THRESHOLD
    selected: dict[tuple[str, bool], Hypothesis] = {}
    for hypothesis in ranked:
        if len(selected) == count or key(hypothesis) < min_score:
            break
        selected.setdefault((hypothesis.normalized_text, hypothesis.is_finished), hypothesis)
    return list(selected.values())

"""Beam search over the decoder's tokens, with shallow fusion of the household bias."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from operator import attrgetter

import numpy as np
from numpy.typing import NDArray

from evenkeel.ai.transcription.acoustic_model import ChunkDecoder
from evenkeel.ai.transcription.language_model import HouseholdBias, normalize_text
from evenkeel.ai.transcription.tokenizer import END_TOKEN_ID, START_TOKEN_ID, Tokenizer

BEAM_WIDTH = 8
CANDIDATE_TOKEN_COUNT = 24
# A token or hypothesis is pruned when its log probability is this far below the best one's.
PRUNING_THRESHOLD = 8.0
# The empty transcript has one token, so it outscores unclear speech unless it has a minimum.
MIN_EMPTY_SCORE = -0.5


@dataclass(frozen=True, slots=True)
class Hypothesis:
    token_ids: tuple[int, ...] = (START_TOKEN_ID,)
    normalized_text: str = ""
    acoustic_score: float = 0.0
    score: float = 0.0
    parent_index: int = 0

    @property
    def is_finished(self) -> bool:
        return self.token_ids[-1] == END_TOKEN_ID


@dataclass(frozen=True, kw_only=True)
class BeamSearch:
    decoder: ChunkDecoder
    tokenizer: Tokenizer
    bias: HouseholdBias | None

    def find_best_text(self, *, max_token_count: int) -> str:
        beam = [Hypothesis()]
        finished: list[Hypothesis] = []
        for _ in range(max_token_count):
            survivors = _prune_hypotheses([*finished, *self._expand_beam(beam)])
            finished = [hypothesis for hypothesis in survivors if hypothesis.is_finished]
            beam = [hypothesis for hypothesis in survivors if not hypothesis.is_finished]
            if not beam:
                break
        best_hypothesis = max([*finished, *beam], key=attrgetter("score"))
        return self.tokenizer.decode_tokens(best_hypothesis.token_ids).strip()

    def _expand_beam(self, beam: list[Hypothesis]) -> Iterator[Hypothesis]:
        rows = self.decoder.predict_next_tokens(
            token_ids=[hypothesis.token_ids[-1] for hypothesis in beam],
            parent_indexes=[hypothesis.parent_index for hypothesis in beam],
        )
        for parent_index, parent in enumerate(beam):
            for token_id, log_probability in _select_candidate_tokens(rows[parent_index]):
                token_ids = (*parent.token_ids, token_id)
                text = self.tokenizer.decode_tokens(token_ids)
                if token_id == END_TOKEN_ID:
                    text += " "  # Marks the last word as complete.
                normalized_text = normalize_text(text).lstrip()
                if (
                    token_id == END_TOKEN_ID
                    and not normalized_text
                    and log_probability < MIN_EMPTY_SCORE
                ):
                    continue
                acoustic_score = parent.acoustic_score + log_probability
                bias_score = self.bias.score_text(normalized_text) if self.bias else 0.0
                yield Hypothesis(
                    token_ids=token_ids,
                    normalized_text=normalized_text,
                    acoustic_score=acoustic_score,
                    score=acoustic_score + bias_score,
                    parent_index=parent_index,
                )


def _select_candidate_tokens(log_probabilities: NDArray[np.float32]) -> list[tuple[int, float]]:
    token_ids = np.flatnonzero(log_probabilities > log_probabilities.max() - PRUNING_THRESHOLD)
    token_ids = token_ids[log_probabilities[token_ids].argsort()[-CANDIDATE_TOKEN_COUNT:]]
    return list(zip(token_ids.tolist(), log_probabilities[token_ids].tolist(), strict=True))


def _prune_hypotheses(hypotheses: Iterable[Hypothesis]) -> list[Hypothesis]:
    """Keep the best hypotheses, and only one of those that differ in case or punctuation alone."""
    ranked = sorted(hypotheses, key=attrgetter("score"), reverse=True)
    min_score = ranked[0].score - PRUNING_THRESHOLD
    survivors: dict[tuple[str, bool], Hypothesis] = {}
    for hypothesis in ranked:
        if len(survivors) == BEAM_WIDTH or hypothesis.score < min_score:
            break
        survivors.setdefault((hypothesis.normalized_text, hypothesis.is_finished), hypothesis)
    return list(survivors.values())

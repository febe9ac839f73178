"""Moonshine's encoder and decoder on onnxruntime."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from evenkeel.ai.transcription.audio import Samples

LAYER_COUNT = 6
# Batch, attention head, sequence position and head dimension.
EMPTY_CACHE_SHAPE = (1, 8, 0, 36)
# In the order of the decoder's outputs after the logits.
CACHE_INPUT_NAMES = [
    f"past_key_values.{layer_index}.{attention}.{tensor}"
    for layer_index in range(LAYER_COUNT)
    for attention in ("decoder", "encoder")
    for tensor in ("key", "value")
]
SELF_ATTENTION_INPUT_NAMES = [name for name in CACHE_INPUT_NAMES if ".decoder." in name]


class ChunkDecoder:
    """The decoder and its attention cache for one chunk of audio."""

    def __init__(
        self,
        *,
        session: onnxruntime.InferenceSession,
        hidden_states: NDArray[np.float32],
        attention_mask: NDArray[np.int64],
    ) -> None:
        self._session = session
        self._is_first_step = True
        self._inputs: dict[str, NDArray[np.generic]] = {
            "encoder_hidden_states": hidden_states,
            "encoder_attention_mask": attention_mask,
            **dict.fromkeys(CACHE_INPUT_NAMES, np.zeros(EMPTY_CACHE_SHAPE, dtype=np.float32)),
        }

    def predict_next_tokens(
        self, *, token_ids: Sequence[int], parent_indexes: Sequence[int]
    ) -> NDArray[np.float32]:
        """Return one row of next-token log probabilities for each sequence.

        Sequence i is sequence `parent_indexes[i]` of the previous call plus `token_ids[i]`.
        """
        for name in SELF_ATTENTION_INPUT_NAMES:
            self._inputs[name] = self._inputs[name].take(parent_indexes, axis=0)
        self._inputs["input_ids"] = np.array(token_ids, dtype=np.int64)[:, np.newaxis]
        self._inputs["use_cache_branch"] = np.array([not self._is_first_step])
        logits, *caches = self._session.run(None, self._inputs)
        for name, cache in zip(CACHE_INPUT_NAMES, caches, strict=True):
            # Only the first step outputs the cross-attention cache. Its one row is broadcast to
            # all sequences, which halves the time of a step.
            if self._is_first_step or name in SELF_ATTENTION_INPUT_NAMES:
                self._inputs[name] = cache
        self._is_first_step = False
        return _apply_log_softmax(logits[:, -1])


class AcousticModel:
    def __init__(self, model_directory: Path) -> None:
        self._encoder = _create_session(model_directory / "encoder_model.ort")
        self._decoder = _create_session(model_directory / "decoder_model_merged.ort")

    def create_decoder(self, samples: Samples) -> ChunkDecoder:
        attention_mask = np.ones((1, len(samples)), dtype=np.int64)
        (hidden_states,) = self._encoder.run(
            None, {"input_values": samples[np.newaxis], "attention_mask": attention_mask}
        )
        return ChunkDecoder(
            session=self._decoder, hidden_states=hidden_states, attention_mask=attention_mask
        )


def _create_session(path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 2  # The other cores serve other requests.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    return onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])


def _apply_log_softmax(logits: NDArray[np.float32]) -> NDArray[np.float32]:
    """Overwrite `logits`, since a copy takes 12 MB at the widest beam."""
    logits -= logits.max(axis=1, keepdims=True)
    logits -= np.log(np.exp(logits).sum(axis=1, keepdims=True))
    return logits

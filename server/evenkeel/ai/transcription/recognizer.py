"""The built-in recognizer: Moonshine Tiny (English), which the moonshine-voice package includes."""

from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from functools import cache

import numpy as np
from moonshine_voice import get_model_path

from evenkeel.ai.transcription.acoustic_model import AcousticModel
from evenkeel.ai.transcription.audio import RECOGNITION_SAMPLE_RATE, Samples
from evenkeel.ai.transcription.beam_search import BeamSearch
from evenkeel.ai.transcription.bias import HouseholdBias, WordScorer
from evenkeel.ai.transcription.household_vocabulary import build_household_vocabulary
from evenkeel.ai.transcription.segmentation import SpeechDetector, count_samples, split_at_pauses
from evenkeel.ai.transcription.tokenizer import Tokenizer

MODEL_NAME = "tiny-en"
CHUNK_PADDING_SECONDS = 0.3
# Faster than anyone speaks. The limit ends decoding when the model repeats itself.
MAX_TOKENS_PER_SECOND = 6.5
# The chunks of a recording are independent. Each concurrent one adds to the peak memory.
CONCURRENT_CHUNK_COUNT = 2


class Recognizer:
    """Not thread-safe, because its speech detector is not."""

    def __init__(self) -> None:
        model_directory = get_model_path(MODEL_NAME)
        self._detector = SpeechDetector(model_directory)
        self._acoustic_model = AcousticModel(model_directory)
        self._tokenizer = Tokenizer(model_directory / "tokenizer.bin")
        self._household_scorer = WordScorer(build_household_vocabulary())
        self._executor = ThreadPoolExecutor(CONCURRENT_CHUNK_COUNT, thread_name_prefix="decoder")

    def extract_speech(self, samples: Samples) -> Samples:
        return self._detector.extract_speech(samples)

    def transcribe_speech(self, speech: Samples, *, hint_phrases: Sequence[str] | None) -> str:
        bias = None
        if hint_phrases is not None:
            bias = HouseholdBias(scorer=self._household_scorer, hint_phrases=hint_phrases)
        futures = [
            self._start_transcription(chunk, bias=bias, is_first_chunk=index == 0)
            for index, chunk in enumerate(split_at_pauses(speech))
        ]
        return " ".join(text for future in futures if (text := future.result()))

    def _start_transcription(
        self, chunk: Samples, *, bias: HouseholdBias | None, is_first_chunk: bool
    ) -> Future[str]:
        """Encode `chunk` now, which needs the most memory, and decode it in the background."""
        samples = np.pad(chunk, count_samples(CHUNK_PADDING_SECONDS))
        max_token_count = round(len(samples) / RECOGNITION_SAMPLE_RATE * MAX_TOKENS_PER_SECOND)
        decoder = self._acoustic_model.create_decoder(samples)
        search = BeamSearch(decoder=decoder, tokenizer=self._tokenizer, bias=bias)
        return self._executor.submit(
            search.find_best_text, max_token_count=max_token_count, is_first_chunk=is_first_chunk
        )


@cache
def load_recognizer() -> Recognizer:
    return Recognizer()

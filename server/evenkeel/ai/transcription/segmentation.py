"""Removal of non-speech audio, and division of the rest into chunks that the model can decode."""

from pathlib import Path

import numpy as np
from moonshine_voice import ModelArch
from moonshine_voice.transcriber import Transcriber

from evenkeel.ai.transcription.audio import RECOGNITION_SAMPLE_RATE, Samples

# The detector's segments can omit a softly spoken first or last word.
SEGMENT_MARGIN_SECONDS = 1.0
PEAK_PERCENTILE = 99.5  # Below 100, so that a tap on the microphone is not the peak.
TARGET_PEAK_AMPLITUDE = 0.4
MAX_GAIN = 100
# The model's accuracy collapses on input of more than about 20 seconds, and the cost of each
# decoded token grows with the input's length. On very short input it adds stray words.
MAX_CHUNK_SECONDS = 10
MIN_CHUNK_SECONDS = 3
PAUSE_WINDOW_SECONDS = 0.2


def count_samples(seconds: float) -> int:
    return round(seconds * RECOGNITION_SAMPLE_RATE)


class SpeechDetector:
    """Voice activity detection. Not thread-safe: the library keeps state between calls."""

    def __init__(self, model_directory: Path) -> None:
        self._transcriber = Transcriber(
            model_directory,
            ModelArch.TINY,
            options={"skip_transcription": "true", "return_audio_data": "false"},
        )

    def extract_speech(self, samples: Samples) -> Samples:
        """Return the speech segments of `samples`, concatenated. Empty when there are none."""
        # One second of trailing silence resets the detector's state for the next recording.
        padded_samples = np.pad(_normalize_gain(samples), (0, count_samples(1)))
        transcript = self._transcriber.transcribe_without_streaming(
            padded_samples.tolist(), RECOGNITION_SAMPLE_RATE
        )
        is_speech = np.zeros(len(samples), dtype=bool)
        for line in transcript.lines:
            start_index = count_samples(max(line.start_time - SEGMENT_MARGIN_SECONDS, 0))
            end_index = count_samples(line.start_time + line.duration + SEGMENT_MARGIN_SECONDS)
            is_speech[start_index:end_index] = True
        return samples[is_speech]


def split_at_pauses(samples: Samples) -> list[Samples]:
    """Return consecutive chunks of at most MAX_CHUNK_SECONDS, cut where the audio is quietest."""
    min_length = count_samples(MIN_CHUNK_SECONDS)
    max_length = count_samples(MAX_CHUNK_SECONDS)
    chunks = []
    while len(samples) > max_length:
        search_end_index = min(max_length, len(samples) - min_length)
        split_index = min_length + _find_quietest_index(samples[min_length:search_end_index])
        chunks.append(samples[:split_index])
        samples = samples[split_index:]
    return [*chunks, samples]


def _normalize_gain(samples: Samples) -> Samples:
    """Amplify a quiet recording. The detector misses quiet speech that the model can decode."""
    peak_amplitude = float(np.percentile(np.abs(samples), PEAK_PERCENTILE))
    gain = TARGET_PEAK_AMPLITUDE / max(peak_amplitude, TARGET_PEAK_AMPLITUDE / MAX_GAIN)
    amplified_samples: Samples = np.clip(samples * np.float32(gain), -1, 1)
    return amplified_samples


def _find_quietest_index(samples: Samples) -> int:
    window_length = count_samples(PAUSE_WINDOW_SECONDS)
    cumulative_energy = np.cumsum(np.square(samples), dtype=np.float64)
    window_energies = cumulative_energy[window_length:] - cumulative_energy[:-window_length]
    return int(window_energies.argmin()) + window_length // 2

import numpy as np
import pytest

from evenkeel.ai.tests.speech import create_noise, create_silence
from evenkeel.ai.transcription.segmentation import (
    MAX_CHUNK_SECONDS,
    MIN_CHUNK_SECONDS,
    count_samples,
    split_at_pauses,
)


def test_audio_within_chunk_limit_is_not_split():
    assert len(split_at_pauses(create_noise(MAX_CHUNK_SECONDS))) == 1


def test_long_audio_is_split_inside_pause():
    samples = np.concatenate([create_noise(8), create_silence(0.5), create_noise(8)])

    first_chunk, _ = split_at_pauses(samples)

    assert count_samples(8) < len(first_chunk) < count_samples(8.5)


@pytest.mark.parametrize("duration_seconds", [MAX_CHUNK_SECONDS + 0.01, 65])
def test_chunk_lengths_are_within_limits(duration_seconds):
    lengths = [len(chunk) for chunk in split_at_pauses(create_noise(duration_seconds))]

    assert count_samples(MIN_CHUNK_SECONDS) <= min(lengths)
    assert max(lengths) <= count_samples(MAX_CHUNK_SECONDS)


def test_chunks_contain_every_sample_in_order():
    samples = create_noise(65)

    assert np.array_equal(np.concatenate(split_at_pauses(samples)), samples)

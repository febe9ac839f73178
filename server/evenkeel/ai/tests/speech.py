"""Synthesized recordings for the tests and the benchmark. Requires the `flite` program."""

import subprocess
import tempfile
from pathlib import Path

import numpy as np

from evenkeel.ai.tests.word_error_rate import normalize_transcript
from evenkeel.ai.transcription import transcribe_audio
from evenkeel.ai.transcription.audio import RECOGNITION_SAMPLE_RATE, decode_audio, encode_audio
from evenkeel.ai.transcription.segmentation import count_samples

CODEC_BY_CONTAINER = {"mp4": "aac", "webm": "libopus", "ogg": "libopus", "wav": "pcm_s16le"}
# Model-written sentences for measuring accuracy. Do not tune decoding parameters on them.
HOUSEHOLD_SENTENCES = Path(__file__).with_name("household_sentences.txt").read_text().splitlines()
TYPICAL_HINT_PHRASES = (
    "Alex",
    "Sam",
    "Emptied the dishwasher",
    "Cooked dinner",
    "Walked the dog",
    "Folded the towels",
    "Laundry",
    "School run",
    "Groceries",
    "Bedtime story",
)


def synthesize_speech(text, *, voice="slt"):
    with tempfile.TemporaryDirectory() as output_directory:
        path = Path(output_directory) / "speech.wav"
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        return decode_audio(path.read_bytes(), sample_rate=RECOGNITION_SAMPLE_RATE)


def synthesize_sentences(sentences, *, duration_seconds):
    """Return `duration_seconds` of audio in which `sentences` start at equal intervals."""
    interval_length = count_samples(duration_seconds / len(sentences))
    clips = [synthesize_speech(sentence) for sentence in sentences]
    return np.concatenate([np.pad(clip, (0, interval_length - len(clip))) for clip in clips])


def create_silence(seconds):
    return np.zeros(count_samples(seconds), dtype=np.float32)


def create_noise(seconds, *, amplitude=0.1):
    generator = np.random.default_rng(0)
    return generator.uniform(-amplitude, amplitude, count_samples(seconds)).astype(np.float32)


def encode_recording(samples, *, container_format="wav"):
    codec_name = CODEC_BY_CONTAINER[container_format]
    return encode_audio(samples, container_format=container_format, codec_name=codec_name)


def transcribe_samples(samples, *, hint_phrases=(), container_format="wav"):
    audio = encode_recording(samples, container_format=container_format)
    return normalize_transcript(transcribe_audio(audio, hint_phrases=hint_phrases))

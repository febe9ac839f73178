"""Transcription by the configured endpoint, with the built-in recognizer as the fallback."""

import logging
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

from evenkeel.ai.remote import RemoteModelError, get_endpoint, request_transcription
from evenkeel.ai.transcription.audio import RECOGNITION_SAMPLE_RATE, decode_audio, encode_audio
from evenkeel.ai.transcription.recognizer import load_recognizer

logger = logging.getLogger(__name__)

REMOTE_TIMEOUT_SECONDS = 15

# One thread runs all inference, because the recognizer is not thread-safe and concurrent
# recordings would multiply its peak memory.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="recognizer")


def transcribe_audio(audio: bytes, *, hint_phrases: Sequence[str] | None) -> str:
    """Return the transcript of `audio`, or an empty string when it contains no speech.

    A sequence of `hint_phrases`, even an empty one, biases recognition toward household tasks and
    those phrases. None applies no bias. Raises InvalidAudioError or AudioTooLongError.
    """
    samples = decode_audio(audio, sample_rate=RECOGNITION_SAMPLE_RATE)
    # Remote models also invent words for silence, so detection precedes both recognizers.
    speech = _executor.submit(lambda: load_recognizer().extract_speech(samples)).result()
    if speech.size == 0:
        return ""

    if endpoint := get_endpoint("transcription"):
        try:
            return request_transcription(
                endpoint=endpoint,
                wav_audio=encode_audio(samples),
                prompt=", ".join(hint_phrases or ()),
                timeout_seconds=REMOTE_TIMEOUT_SECONDS,
            )
        except RemoteModelError as error:
            logger.warning("Falling back to the built-in recognizer: %s", error)

    return _executor.submit(
        lambda: load_recognizer().transcribe_speech(speech, hint_phrases=hint_phrases)
    ).result()

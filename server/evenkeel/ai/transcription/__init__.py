"""Speech to text, and playback encoding, for uploaded recordings."""

from evenkeel.ai.transcription.audio import (
    MAX_DURATION_SECONDS,
    AudioTooLongError,
    InvalidAudioError,
    PlaybackAudio,
    encode_playback_audio,
)
from evenkeel.ai.transcription.recognizer import load_recognizer
from evenkeel.ai.transcription.services import transcribe_audio

__all__ = [
    "MAX_DURATION_SECONDS",
    "AudioTooLongError",
    "InvalidAudioError",
    "PlaybackAudio",
    "encode_playback_audio",
    "load_recognizer",
    "transcribe_audio",
]

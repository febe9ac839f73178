"""Validation that every route with an audio upload shares."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from rest_framework import serializers

from evenkeel.ai.transcription import MAX_DURATION_SECONDS, AudioTooLongError, InvalidAudioError
from evenkeel.core.errors import DomainError

MAX_AUDIO_BYTES = 5 * 1024 * 1024


class AudioUploadField(serializers.FileField):
    def __init__(self, **kwargs: Any) -> None:
        # An empty file fails later, as `invalid_audio`.
        super().__init__(allow_empty_file=True, **kwargs)

    def to_internal_value(self, data: Any) -> Any:
        upload = super().to_internal_value(data)
        if upload.size > MAX_AUDIO_BYTES:
            message = f"The recording exceeds {MAX_AUDIO_BYTES} bytes."
            raise serializers.ValidationError(message, "audio_too_large")
        return upload


@contextmanager
def translate_audio_errors() -> Iterator[None]:
    """Answer 400 `invalid_audio` or `audio_too_long` when decoding fails inside the block."""
    try:
        yield
    except InvalidAudioError as error:
        message = "The file is not M4A, WebM, Ogg or WAV audio."
        raise DomainError("invalid_audio", message, status=400) from error
    except AudioTooLongError as error:
        message = f"The recording exceeds {MAX_DURATION_SECONDS} seconds."
        raise DomainError("audio_too_long", message, status=400) from error

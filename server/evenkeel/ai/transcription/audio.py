"""Decoding of untrusted recordings, and encoding of the decoded samples."""

import io
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Literal

import av
import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float32]

MAX_DURATION_SECONDS = 65
RECOGNITION_SAMPLE_RATE = 16_000
PLAYBACK_SAMPLE_RATE = 32_000
PLAYBACK_BIT_RATE = 64_000
INT16_SCALE = 32_768

# FFmpeg detects the format from the content. Without these options an uploaded playlist
# would make it open the files and URLs listed there, and it would decode video tracks.
DEMUXER_OPTIONS = {
    "format_whitelist": "m4a,webm,ogg,wav",
    "codec_whitelist": "aac,opus,vorbis",
    "protocol_whitelist": "none",
}


class InvalidAudioError(Exception):
    """The upload is not decodable audio in an M4A, WebM, Ogg or WAV container."""


class AudioTooLongError(Exception):
    """The recording is longer than MAX_DURATION_SECONDS."""


@dataclass(frozen=True)
class PlaybackAudio:
    content: bytes
    duration_seconds: float


def decode_audio(audio: bytes, *, sample_rate: int) -> Samples:
    """Return the first audio stream as mono samples between -1 and 1."""
    # The integer format clips the NaN and out-of-range values that float input can contain.
    resampler = av.AudioResampler(format="s16", layout="mono", rate=sample_rate)
    frames = []
    try:
        for frame in _decode_frames(audio):
            frames.extend(resampler.resample(frame))
        frames.extend(resampler.resample(None))
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError("audio is not a valid M4A, WebM, Ogg or WAV file.") from error
    if not frames:
        raise InvalidAudioError("audio contains no samples.")
    samples = np.concatenate([frame.to_ndarray()[0] for frame in frames], dtype=np.float32)
    return samples / np.float32(INT16_SCALE)


def encode_playback_audio(audio: bytes) -> PlaybackAudio:
    """Re-encode `audio` as AAC in M4A, which iOS and Android play, without its metadata."""
    samples = decode_audio(audio, sample_rate=PLAYBACK_SAMPLE_RATE)
    content = encode_audio(
        samples, sample_rate=PLAYBACK_SAMPLE_RATE, container_format="ipod", codec_name="aac"
    )
    return PlaybackAudio(content=content, duration_seconds=len(samples) / PLAYBACK_SAMPLE_RATE)


def encode_audio(
    samples: Samples,
    *,
    sample_rate: int = RECOGNITION_SAMPLE_RATE,
    container_format: str = "wav",
    codec_name: Literal["aac", "libopus", "pcm_s16le"] = "pcm_s16le",
) -> bytes:
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
    frame.sample_rate = sample_rate
    frame.pts = 0
    output = io.BytesIO()
    # The bitexact flag omits the encoder tag.
    with av.open(output, "w", container_format, options={"fflags": "+bitexact"}) as container:
        stream = container.add_stream(codec_name, rate=sample_rate, layout="mono")
        stream.codec_context.bit_rate = PLAYBACK_BIT_RATE
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def _decode_frames(audio: bytes) -> Iterator[av.AudioFrame]:
    """Yield frames up to the duration limit. A header's duration can be absent or wrong."""
    with av.open(io.BytesIO(audio), "r", container_options=DEMUXER_OPTIONS) as container:
        if not container.streams.audio:
            raise InvalidAudioError("audio contains no audio stream.")
        duration_seconds = 0.0
        for frame in container.decode(container.streams.audio[0]):
            duration_seconds += frame.samples / frame.sample_rate
            # Rounding discounts the padding in the last frame of a compressed stream.
            if round(duration_seconds, 1) > MAX_DURATION_SECONDS:
                raise AudioTooLongError(f"audio is longer than {MAX_DURATION_SECONDS} seconds.")
            yield frame

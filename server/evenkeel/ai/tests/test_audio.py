import io
import wave

import av
import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evenkeel.ai.tests.speech import CODEC_BY_CONTAINER, create_noise, encode_recording
from evenkeel.ai.transcription import AudioTooLongError, InvalidAudioError, encode_playback_audio
from evenkeel.ai.transcription.audio import decode_audio, encode_audio


def decode_recording(audio):
    return decode_audio(audio, sample_rate=16_000)


def create_wav(*, sample_rate, frame_count, channel_count=1):
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(channel_count)
        writer.setsampwidth(2)
        writer.setframerate(sample_rate)
        writer.writeframes(bytes(frame_count * channel_count * 2))
    return output.getvalue()


def create_m4a_with_title(title):
    output = io.BytesIO()
    with (
        av.open(io.BytesIO(encode_recording(create_noise(1), container_format="mp4"))) as source,
        av.open(output, "w", "mp4") as target,
    ):
        target.metadata["title"] = title
        stream = target.add_stream("aac", rate=16_000, layout="mono")
        for frame in source.decode(audio=0):
            target.mux(stream.encode(frame))
    return output.getvalue()


@pytest.mark.parametrize("container_format", CODEC_BY_CONTAINER)
def test_recording_at_duration_limit_is_decoded(container_format):
    audio = encode_recording(create_noise(65), container_format=container_format)

    assert len(decode_recording(audio)) / 16_000 == pytest.approx(65, abs=0.1)


def test_stereo_recording_is_resampled_to_mono():
    audio = create_wav(sample_rate=44_100, frame_count=44_100, channel_count=2)

    assert decode_recording(audio).shape == (16_000,)


def test_recording_over_duration_limit_is_rejected():
    with pytest.raises(AudioTooLongError):
        decode_recording(create_wav(sample_rate=8_000, frame_count=8_000 * 66))


def test_small_file_with_days_of_audio_is_rejected():
    with pytest.raises(AudioTooLongError):
        decode_recording(create_wav(sample_rate=1, frame_count=1_000_000))


def test_recording_without_samples_is_rejected():
    with pytest.raises(InvalidAudioError):
        decode_recording(create_wav(sample_rate=16_000, frame_count=0))


@pytest.mark.parametrize("audio", [b"", b"plain text", b"RIFF\0\0\0\0WAVE", b"OggS" + bytes(99)])
def test_corrupt_file_is_rejected(audio):
    with pytest.raises(InvalidAudioError):
        decode_recording(audio)


def test_unsupported_container_is_rejected():
    audio = encode_audio(create_noise(1), container_format="adts", codec_name="aac")

    with pytest.raises(InvalidAudioError):
        decode_recording(audio)


def test_playlist_is_not_followed(tmp_path, monkeypatch):
    (tmp_path / "other.wav").write_bytes(encode_recording(create_noise(1)))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(InvalidAudioError):
        decode_recording(b"ffconcat version 1.0\nfile other.wav\n")


@pytest.mark.parametrize("container_format", ["webm", "ogg", "wav"])
def test_truncated_recording_is_decoded_up_to_truncation(container_format):
    audio = encode_recording(create_noise(10), container_format=container_format)

    samples = decode_recording(audio[: len(audio) // 2])

    assert len(samples) / 16_000 == pytest.approx(5, abs=1.1)


@pytest.mark.parametrize("container_format", CODEC_BY_CONTAINER)
@settings(derandomize=True, deadline=None, database=None)
@given(changes=st.dictionaries(st.integers(-600, 600), st.integers(0, 255), min_size=1))
def test_damaged_recording_is_decoded_or_rejected(container_format, changes):
    audio = bytearray(encode_recording(create_noise(0.2), container_format=container_format))
    for index, value in changes.items():
        audio[index] = value

    try:
        samples = decode_recording(bytes(audio))
    except (InvalidAudioError, AudioTooLongError):
        return
    assert np.abs(samples).max() <= 1


@pytest.mark.parametrize("container_format", CODEC_BY_CONTAINER)
def test_playback_audio_is_aac_in_m4a(container_format):
    audio = encode_recording(create_noise(1), container_format=container_format)

    with av.open(io.BytesIO(encode_playback_audio(audio).content)) as container:
        assert container.metadata["major_brand"] == "M4A "
        assert [stream.codec_context.name for stream in container.streams] == ["aac"]


def test_playback_audio_reports_duration():
    assert encode_playback_audio(encode_recording(create_noise(2.5))).duration_seconds == 2.5


def test_playback_audio_preserves_waveform():
    samples = np.sin(np.arange(16_000, dtype=np.float32) / 10) / 2

    decoded_samples = decode_recording(encode_playback_audio(encode_recording(samples)).content)

    assert np.corrcoef(samples, decoded_samples[: len(samples)])[0, 1] > 0.99


def test_playback_audio_omits_metadata():
    audio = create_m4a_with_title("12 Elm Street")

    assert b"12 Elm Street" in audio
    assert b"12 Elm Street" not in encode_playback_audio(audio).content

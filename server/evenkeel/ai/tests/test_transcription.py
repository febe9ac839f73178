from concurrent.futures import ThreadPoolExecutor

import pytest

from evenkeel.ai.tests.speech import (
    CODEC_BY_CONTAINER,
    HOUSEHOLD_SENTENCES,
    create_noise,
    create_silence,
    encode_recording,
    synthesize_sentences,
    synthesize_speech,
    transcribe_samples,
)
from evenkeel.ai.tests.word_error_rate import compute_word_error_rate
from evenkeel.ai.transcription import AudioTooLongError, InvalidAudioError, transcribe_audio
from evenkeel.ai.transcription.segmentation import count_samples

SENTENCE = "i made dinner for the family"


@pytest.fixture(scope="module")
def speech():
    return synthesize_speech(SENTENCE)


@pytest.fixture
def transcription_server(model_server):
    model_server.configure_endpoint("transcription")
    model_server.respond_with_transcript("Remote transcript.")
    return model_server


@pytest.mark.parametrize("container_format", CODEC_BY_CONTAINER)
def test_speech_is_transcribed(speech, container_format):
    assert transcribe_samples(speech, container_format=container_format) == SENTENCE


def test_single_word_is_transcribed():
    assert transcribe_samples(synthesize_speech("dishes")) == "dishes"


def test_quiet_speech_is_transcribed(speech):
    assert transcribe_samples(speech / 100) == SENTENCE


def test_speech_over_noise_is_transcribed():
    samples = synthesize_sentences([SENTENCE], duration_seconds=5) + create_noise(5, amplitude=0.01)

    assert transcribe_samples(samples) == SENTENCE


def test_spoken_answer_is_transcribed_without_bias():
    answer = "you make me feel safe when things get hard"

    assert transcribe_samples(synthesize_speech(answer), hint_phrases=None) == answer


@pytest.mark.parametrize("create_samples", [create_silence, create_noise])
def test_audio_without_speech_has_empty_transcript(create_samples):
    assert transcribe_audio(encode_recording(create_samples(3)), hint_phrases=()) == ""


def test_interrupted_speech_does_not_affect_next_recording(speech):
    transcribe_samples(speech[: len(speech) // 2])

    assert transcribe_samples(create_silence(3)) == ""


def test_55_seconds_with_pauses_keep_first_middle_and_last_sentence():
    sentences = [SENTENCE, *HOUSEHOLD_SENTENCES[:4], "I went to the store"]
    sentences += [*HOUSEHOLD_SENTENCES[4:8], "I went outside with the children"]

    transcript = transcribe_samples(synthesize_sentences(sentences, duration_seconds=55))

    assert transcript.startswith(SENTENCE)
    assert "i went to the store" in transcript
    assert transcript.endswith("i went outside with the children")


def test_minute_without_pauses_is_transcribed():
    text = " and then ".join(HOUSEHOLD_SENTENCES[:29])
    samples = synthesize_speech(text)

    transcript = transcribe_samples(samples)

    assert len(samples) > count_samples(55)
    assert compute_word_error_rate([(text, transcript)]) < 0.2


def test_concurrent_recordings_get_their_own_transcripts(speech):
    with ThreadPoolExecutor() as executor:
        transcripts = list(executor.map(transcribe_samples, [speech, create_silence(2)] * 2))

    assert transcripts == [SENTENCE, ""] * 2


def test_corrupt_audio_is_rejected():
    with pytest.raises(InvalidAudioError):
        transcribe_audio(b"not audio", hint_phrases=())


def test_audio_over_duration_limit_is_rejected():
    with pytest.raises(AudioTooLongError):
        transcribe_samples(create_silence(66))


def test_configured_endpoint_is_used_first(transcription_server, speech):
    assert transcribe_samples(speech) == "remote transcript"


def test_endpoint_receives_hint_phrases(transcription_server, speech):
    transcribe_samples(speech, hint_phrases=["Priya", "Walked Biscuit"])

    assert b"Priya, Walked Biscuit" in transcription_server.requests[0].body


def test_endpoint_failure_falls_back_to_built_in_recognizer(transcription_server, speech):
    transcription_server.respond_with_error(503)

    assert transcribe_samples(speech) == SENTENCE


def test_silence_is_not_sent_to_endpoint(transcription_server):
    transcribe_samples(create_silence(3))

    assert transcription_server.requests == []

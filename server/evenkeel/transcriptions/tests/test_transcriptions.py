from unittest.mock import Mock

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection

from evenkeel.ai.tests.speech import create_silence, encode_recording, synthesize_speech
from evenkeel.transcriptions.uploads import MAX_AUDIO_BYTES
from testing.api import get_error
from testing.entries import log_entry


def upload_audio(client, audio, **fields):
    body = {"audio": SimpleUploadedFile("recording.m4a", audio), **fields}
    return client.post("/transcriptions", body, format="multipart")


@pytest.fixture
def recognizer(monkeypatch):
    transcribe_audio = Mock(return_value="")
    monkeypatch.setattr("evenkeel.transcriptions.services.transcribe_audio", transcribe_audio)
    return transcribe_audio


def test_speech_is_transcribed(owner_client):
    audio = encode_recording(synthesize_speech("emptied the dishwasher"), container_format="mp4")
    assert "dishwasher" in upload_audio(owner_client, audio).json()["text"]


def test_silence_gives_no_text(solo_client):
    assert upload_audio(solo_client, encode_recording(create_silence(3))).json() == {"text": ""}


@pytest.mark.parametrize("audio", [b"", b"not audio"])
def test_corrupt_audio_is_refused(owner_client, audio):
    assert get_error(upload_audio(owner_client, audio)) == (400, "invalid_audio")


def test_long_audio_is_refused(owner_client):
    response = upload_audio(owner_client, encode_recording(create_silence(70)))
    assert get_error(response) == (400, "audio_too_long")


def test_large_audio_is_refused(owner_client):
    response = upload_audio(owner_client, bytes(MAX_AUDIO_BYTES + 1))
    assert get_error(response) == (400, "audio_too_large")


def test_entry_hints_are_own_titles_and_both_names(owner_client, partner_client, recognizer):
    log_entry(owner_client, title="Fed the axolotl")
    log_entry(partner_client, title="Bought a ring")
    upload_audio(owner_client, b"audio")
    recognizer.assert_called_once_with(b"audio", hint_phrases=["Fed the axolotl", "Alex", "Sam"])


def test_answer_gets_no_hints(owner_client, recognizer):
    upload_audio(owner_client, b"audio", purpose="answer")
    recognizer.assert_called_once_with(b"audio", hint_phrases=None)


@pytest.mark.django_db(transaction=True)
def test_transcribing_holds_no_database_connection(owner_client, recognizer):
    recognizer.side_effect = lambda *args, **kwargs: "held" if connection.connection else "released"
    assert upload_audio(owner_client, b"audio").json() == {"text": "released"}

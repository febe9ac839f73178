import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile

from evenkeel.questions.models import Answer
from evenkeel.questions.tests.helpers import build_upload, send_answer, send_spoken_answer
from testing.api import get_error

M4A_SIGNATURE = b"ftypM4A"


def test_spoken_answer_stores_its_transcript_and_duration(owner_client):
    answer = send_spoken_answer(owner_client)

    assert (answer["text"], answer["transcript"]) == (None, "Pancakes")
    assert answer["audioDurationSeconds"] == pytest.approx(1)


def test_spoken_answer_needs_no_transcript(owner_client):
    assert send_spoken_answer(owner_client, "")["transcript"] == ""


def test_audio_is_served_as_m4a(owner_client):
    response = owner_client.get(send_spoken_answer(owner_client)["audioPath"])

    assert response["Content-Type"] == "audio/mp4"
    assert M4A_SIGNATURE in response.content


def test_audio_is_encrypted_at_rest(owner_client):
    send_spoken_answer(owner_client)

    with default_storage.open(Answer.objects.get().audio.name) as stored_file:
        assert M4A_SIGNATURE not in stored_file.read()


def test_transcript_edit_keeps_the_audio(owner_client):
    send_spoken_answer(owner_client)

    answer = send_answer(owner_client, "Waffles", keepsAudio=True).json()["ownAnswer"]

    assert answer["transcript"] == "Waffles"
    assert owner_client.get(answer["audioPath"]).status_code == 200


def test_replacing_an_answer_deletes_its_audio_file(owner_client):
    send_spoken_answer(owner_client)
    file_name = Answer.objects.get().audio.name

    send_answer(owner_client, "Waffles")

    assert not default_storage.exists(file_name)


def test_second_spoken_answer_can_be_retried(owner_client, partner_client):
    send_answer(partner_client)
    answer = send_spoken_answer(owner_client)

    assert send_spoken_answer(owner_client) == answer


def test_locked_answer_refuses_another_recording(owner_client, partner_client):
    send_spoken_answer(owner_client)
    send_answer(partner_client)

    response = send_answer(owner_client, audio=build_upload(duration_seconds=2))

    assert get_error(response) == (409, "answers_locked")


@pytest.mark.parametrize("content", [b"", b"not audio"])
def test_undecodable_audio_is_refused(owner_client, content):
    response = send_answer(owner_client, audio=SimpleUploadedFile("recording.m4a", content))

    assert get_error(response) == (400, "invalid_audio")


def test_overlong_audio_is_refused(owner_client):
    response = send_answer(owner_client, audio=build_upload(duration_seconds=66))

    assert get_error(response) == (400, "audio_too_long")

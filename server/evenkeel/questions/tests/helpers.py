from django.core.files.uploadedfile import SimpleUploadedFile

from evenkeel.ai.tests.speech import create_noise, encode_recording

TODAY = "2026-03-10"
PAIRING_DATE = "2026-02-19"


def send_answer(client, text="Pancakes", *, date=TODAY, **fields):
    body = {"coupleId": client.user.current_couple_id, "text": text, **fields}
    request_format = "multipart" if "audio" in fields else "json"
    return client.put(f"/questions/{date}/answer", body, format=request_format)


def build_upload(*, duration_seconds=1):
    recording = encode_recording(create_noise(duration_seconds))
    return SimpleUploadedFile("recording.wav", recording)


def send_spoken_answer(client, text="Pancakes"):
    """Return the stored answer."""
    return send_answer(client, text, audio=build_upload()).json()["ownAnswer"]


def get_question(client, date=TODAY):
    return client.get(f"/questions/{date}").json()

from django.db.models import TextChoices

from evenkeel.accounts.models import User
from evenkeel.ai.transcription import transcribe_audio
from evenkeel.core.database import release_database_connection
from evenkeel.entries.frequent_tasks import list_frequent_tasks
from evenkeel.transcriptions.uploads import translate_audio_errors

HINT_TITLE_COUNT = 30


class Purpose(TextChoices):
    ENTRY = "entry"
    ANSWER = "answer"


def transcribe_recording(*, user: User, audio: bytes, purpose: str) -> str:
    """Return the recording's text, biased toward the user's household only for an entry."""
    hint_phrases = list_hint_phrases(user=user) if purpose == Purpose.ENTRY else None
    release_database_connection()
    with translate_audio_errors():
        return transcribe_audio(audio, hint_phrases=hint_phrases)


def list_hint_phrases(*, user: User) -> list[str]:
    tasks = list_frequent_tasks(user_id=user.id, limit=HINT_TITLE_COUNT)
    names = [member.display_name for member in (user, user.partner) if member]
    return [*(task.title for task in tasks), *filter(None, names)]

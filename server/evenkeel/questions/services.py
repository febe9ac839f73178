from datetime import date
from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from evenkeel.accounts.models import User
from evenkeel.ai.transcription import PlaybackAudio, encode_playback_audio
from evenkeel.core.database import release_database_connection
from evenkeel.core.errors import DomainError
from evenkeel.core.events import publish_event
from evenkeel.core.media import delete_files_on_commit
from evenkeel.couples.selectors import lock_active_couple
from evenkeel.questions.models import Answer
from evenkeel.questions.selectors import get_question
from evenkeel.transcriptions.uploads import translate_audio_errors
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner


def encode_answer_audio(*, upload: IO[bytes]) -> PlaybackAudio:
    """Encode `upload` for `save_answer`. This is slow, so it holds no connection or lock."""
    release_database_connection()
    with translate_audio_errors():
        return encode_playback_audio(upload.read())


@transaction.atomic
def save_answer(
    *,
    user: User,
    couple_id: UUID,
    local_date: date,
    text: str,
    audio: PlaybackAudio | None,
    keeps_audio: bool,
) -> None:
    """Create or replace the user's answer. `keeps_audio` retains its earlier recording."""
    couple = lock_active_couple(user=user, couple_id=couple_id)
    question = get_question(viewer=user, local_date=local_date)
    if question.own_answer and question.has_partner_answered:
        if _is_repeated_save(question.own_answer, text=text, audio=audio, keeps_audio=keeps_audio):
            return
        raise DomainError("answers_locked", "Both partners have answered this question.")

    answer = question.own_answer or Answer(
        couple=couple,
        user=user,
        date=local_date,
        question_text=question.text,
        question_mood=question.mood,
    )
    answer.text = text
    answer.created_at = timezone.now()
    if audio or not keeps_audio:
        _replace_audio(answer, audio)
    if not answer.text and not answer.audio:
        raise ValidationError({"text": "An answer without audio needs text."}, "blank")
    answer.save()

    publish_event(resource="questions", record_id=str(local_date), user_ids=couple.member_ids)
    if question.own_answer is None:
        notify_partner(sender=user, kind=UnreadKind.ANSWER, item_id=answer.id)


def _is_repeated_save(
    answer: Answer, *, text: str, audio: PlaybackAudio | None, keeps_audio: bool
) -> bool:
    if audio:
        return answer.text == text and answer.audio_duration_seconds == audio.duration_seconds
    return answer.text == text and (keeps_audio or not answer.audio)


def _replace_audio(answer: Answer, audio: PlaybackAudio | None) -> None:
    delete_files_on_commit(answer.audio)
    answer.audio = ContentFile(audio.content, name="answer.m4a") if audio else ""
    answer.audio_duration_seconds = audio.duration_seconds if audio else None

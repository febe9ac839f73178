from django.db import models
from django.db.models import Q

from evenkeel.core.fields import EncryptedTextField
from evenkeel.core.media import EncryptedFileField
from evenkeel.couples.models import CoupleRecord


class Answer(CoupleRecord):
    """One partner's answer to the question of the couple-local `date`."""

    date = models.DateField()
    # Copied from the catalog, because editing the catalog shifts the questions of past dates.
    question_text = models.CharField()
    question_mood = models.CharField()
    # The typed answer, or the transcript of `audio`.
    text = EncryptedTextField(blank=True)
    audio = EncryptedFileField(blank=True)
    audio_duration_seconds = models.FloatField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["couple", "date", "user"], name="answer_one_per_day"),
            models.CheckConstraint(
                condition=Q(audio="") ^ Q(audio_duration_seconds__isnull=False),
                name="answer_audio_has_duration",
            ),
        ]

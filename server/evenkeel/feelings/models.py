from django.db import models

from evenkeel.core.fields import EncryptedTextField
from evenkeel.core.models import UserRecord
from evenkeel.couples.models import CoupleRecord

MAX_INTENSITY = 5
MAX_NOTE_LENGTH = 500
MAX_REPLY_LENGTH = 500


class Emotion(models.TextChoices):
    HAPPY = "happy"
    LOVED = "loved"
    GRATEFUL = "grateful"
    CALM = "calm"
    TIRED = "tired"
    STRESSED = "stressed"
    OVERWHELMED = "overwhelmed"
    ANXIOUS = "anxious"
    SAD = "sad"
    LONELY = "lonely"
    UNSEEN = "unseen"
    FRUSTRATED = "frustrated"


class Need(models.TextChoices):
    LISTEN = "listen"
    HUG = "hug"
    HAND = "hand"
    SPACE = "space"
    TALK = "talk"
    SHARING = "sharing"


class Feeling(CoupleRecord):
    emotion = models.CharField(choices=Emotion)
    intensity = models.PositiveSmallIntegerField()
    need = models.CharField(choices=Need, blank=True)
    note = EncryptedTextField(blank=True)
    is_private = models.BooleanField(default=False)
    # The timeline's sort key: `created_at`, or the time at which a private feeling was shared.
    posted_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["couple", "-posted_at", "-id"], name="feeling_newest")]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(intensity__range=(1, MAX_INTENSITY)),
                name="feeling_intensity_in_range",
            )
        ]


class FeelingReply(UserRecord):
    # NULL after the purge of the feeling's author, so that the reply can still be exported.
    feeling = models.OneToOneField(Feeling, models.CASCADE, null=True, related_name="reply")
    text = EncryptedTextField()

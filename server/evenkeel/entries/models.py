from django.db import models
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.fields import EncryptedTextField
from evenkeel.core.models import UserRecord
from evenkeel.couples.models import Couple

MAX_TITLE_LENGTH = 120
MAX_MINUTES = 600


class TagSource(models.TextChoices):
    AUTO = "auto"
    USER = "user"


class EntrySource(models.TextChoices):
    VOICE = "voice"
    TEXT = "text"
    REQUEST = "request"
    PACT = "pact"
    TODO = "todo"


class Entry(UserRecord):
    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    # NULL for a solo entry. Only its author sees an entry without an active couple.
    couple = models.ForeignKey(Couple, models.PROTECT, null=True, related_name="+", db_index=False)
    title = EncryptedTextField()
    title_digest = models.CharField()
    is_title_hidden = models.BooleanField(default=False)
    minutes = models.PositiveSmallIntegerField()
    # Values of the enums in ai.tagging.vocabulary.
    area = models.CharField()
    tag = models.CharField()
    icon = models.CharField()
    tag_source = models.CharField(choices=TagSource, default=TagSource.AUTO)
    # When the title, minutes, area or tag was last set. Suggestions follow the latest entry.
    classified_at = models.DateTimeField(default=timezone.now)
    source = models.CharField(choices=EntrySource)
    done_at = models.DateTimeField()
    local_date = models.DateField()
    week_key = models.CharField()

    class Meta:
        indexes = [
            models.Index(fields=["couple", "week_key"], name="entry_couple_week"),
            models.Index(fields=["user", "week_key", "done_at"], name="entry_user_week"),
            models.Index(fields=["user", "title_digest", "classified_at"], name="entry_user_task"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(minutes__range=(1, MAX_MINUTES)), name="entry_minutes_in_range"
            )
        ]

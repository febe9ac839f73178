from uuid import uuid4

from django.db import models
from django.db.models.fields.files import FieldFile
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.fields import EncryptedTextField
from evenkeel.core.media import EncryptedFileField
from evenkeel.couples.models import Couple

MIN_ENTRY_COUNT = 3


class StoryStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Visibility(models.TextChoices):
    PRIVATE = "private"
    SHARED = "shared"


class WeeklyStory(models.Model):
    """The row outlasts its deleted content, so that the week's story is not created again."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    couple = models.ForeignKey(Couple, models.CASCADE, related_name="+", db_index=False)
    week_key = models.CharField()
    status = models.CharField(choices=StoryStatus, default=StoryStatus.PENDING)
    visibility = models.CharField(choices=Visibility, default=Visibility.PRIVATE)
    title = EncryptedTextField(default="")
    text = EncryptedTextField(default="")
    total_minutes = models.PositiveIntegerField(default=0)
    entry_count = models.PositiveIntegerField(default=0)
    image = EncryptedFileField()
    thumbnail = EncryptedFileField()
    share_image = EncryptedFileField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    deleted_by = models.ManyToManyField(User, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["couple", "week_key"], name="story_unique_week")
        ]
        indexes = [
            models.Index(
                fields=["next_attempt_at"], condition=models.Q(status="pending"), name="story_due"
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def files(self) -> list[FieldFile]:
        return [self.image, self.thumbnail, self.share_image]

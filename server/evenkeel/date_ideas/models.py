from uuid import uuid4

from django.db import models
from django.utils import timezone

from evenkeel.core.fields import EncryptedTextField
from evenkeel.couples.models import Couple

DAILY_GENERATION_LIMIT = 5


class DateIdea(models.Model):
    """Its text is encrypted, because it reflects the couple's names, interests and city."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    couple = models.ForeignKey(Couple, models.CASCADE, related_name="+", db_index=False)
    # The recommender's identity of the idea, by which it is excluded from later generations.
    key = EncryptedTextField()
    title = EncryptedTextField()
    description = EncryptedTextField()
    reason = EncryptedTextField()
    # Values of the enums in recommendation.ideas.
    est_cost = models.CharField()
    setting = models.CharField()
    category = models.CharField()
    duration_minutes = models.PositiveSmallIntegerField()
    # The position in the latest generation, and NULL after the next one.
    rank = models.PositiveSmallIntegerField(null=True)
    saved = models.BooleanField(default=False)
    dismissed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["couple", "rank"], name="date_idea_latest"),
            models.Index(fields=["couple", "-created_at"], name="date_idea_newest"),
            models.Index(
                fields=["couple", "created_at"],
                condition=models.Q(saved=False, dismissed=False),
                name="date_idea_repeatable",
            ),
            models.Index(
                fields=["couple", "-created_at", "-id"],
                condition=models.Q(saved=True),
                name="date_idea_saved",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class AiUsage(models.Model):
    couple = models.ForeignKey(Couple, models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()
    date_idea_calls = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["couple", "date"], name="ai_usage_unique_date"),
            models.CheckConstraint(
                condition=models.Q(date_idea_calls__lte=DAILY_GENERATION_LIMIT),
                name="ai_usage_within_limit",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.couple_id} {self.date}"

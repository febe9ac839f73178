from django.db import models
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.couples.models import Couple


class PendingPush(models.Model):
    """A push that the gateway has not accepted yet. It holds no text that a user wrote."""

    couple = models.ForeignKey(Couple, models.CASCADE, related_name="+")
    recipient = models.ForeignKey(User, models.CASCADE, related_name="+")
    sender = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    kind = models.CharField()
    item_id = models.UUIDField(db_index=True)
    body = models.CharField()
    due_at = models.DateTimeField(default=timezone.now, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.kind} {self.item_id}"

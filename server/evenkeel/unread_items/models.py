from uuid import uuid4

from django.db import models
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.couples.models import Couple
from evenkeel.unread_items.kinds import UnreadKind


class UnreadItem(models.Model):
    """Points at a record that `recipient` has not opened. Opening the record deletes the row."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    couple = models.ForeignKey(Couple, models.CASCADE, related_name="+")
    recipient = models.ForeignKey(User, models.CASCADE, related_name="+")
    kind = models.CharField(choices=UnreadKind)
    item_id = models.UUIDField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["couple", "recipient", "-created_at"], name="unread_item_newest")
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["item_id", "kind", "recipient"], name="unread_item_unique"
            )
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.item_id}"

from uuid import UUID, uuid4

from django.conf import settings
from django.db import models
from django.utils import timezone


class UserRecord(models.Model):
    """A record that one user authored, usually under an id that their app generated."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    user_id: UUID
    created_at = models.DateTimeField(default=timezone.now)
    # Field name to the POSIX time of its latest edit; see `records.apply_edit`.
    field_edit_times = models.JSONField(default=dict)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return str(self.id)


class Tombstone(models.Model):
    """Marks a record id as deleted, so that a late create does not restore the record."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False
    )
    record_id = models.UUIDField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "record_id"], name="tombstone_unique_record")
        ]

    def __str__(self) -> str:
        return str(self.record_id)

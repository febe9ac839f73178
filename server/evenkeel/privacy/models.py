from uuid import uuid4

from django.db import models
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.fields import EncryptedTextField
from evenkeel.couples.models import Couple


class Archive(models.Model):
    """Lets `user` read part of a couple that their partner left. Hiding it deletes the row."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    couple = models.OneToOneField(Couple, models.CASCADE, related_name="+")
    # A copy, so that the leaver's later profile edits do not reach `user`. Their purge empties it.
    partner_name = EncryptedTextField()

    def __str__(self) -> str:
        return str(self.id)


class AccountDeletion(models.Model):
    """A deleted account that awaits its purge. The purge's last step deletes this row."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    requested_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.user_id)

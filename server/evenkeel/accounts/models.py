from datetime import time
from typing import ClassVar, Self
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils.timezone import now

from evenkeel.core.fields import EncryptedJSONField, EncryptedTextField
from evenkeel.couples.models import Couple


class Budget(models.TextChoices):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class ReminderTone(models.TextChoices):
    GENTLE = "gentle"
    DIRECT = "direct"


class BalanceChipStyle(models.TextChoices):
    PERCENTAGES = "percentages"
    WORDS = "words"


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class IdentityProvider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid4)
    email = models.EmailField(unique=True)
    display_name = EncryptedTextField(default="")
    interests = EncryptedJSONField(default=list)
    city = EncryptedTextField(default="")
    budget = models.CharField(choices=Budget, default=Budget.MEDIUM)
    timezone = models.CharField(default="UTC")
    quiet_start = models.TimeField(default=time(22))
    quiet_end = models.TimeField(default=time(7))
    reminder_tone = models.CharField(choices=ReminderTone, default=ReminderTone.GENTLE)
    evening_reminder_enabled = models.BooleanField(default=False)
    balance_chip_style = models.CharField(
        choices=BalanceChipStyle, default=BalanceChipStyle.PERCENTAGES
    )
    # The couple that has not ended, which may still be an invite. Features use `active_couple`.
    current_couple = models.ForeignKey(
        Couple, models.SET_NULL, null=True, related_name="current_members"
    )
    created_at = models.DateTimeField(default=now)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return str(self.id)

    @property
    def active_couple(self) -> Couple | None:
        """The user's couple if it has two members; None while the user is solo."""
        couple = self.current_couple
        return couple if couple and couple.is_active and self.id in couple.member_ids else None

    @property
    def partner_id(self) -> UUID | None:
        if not (couple := self.active_couple):
            return None
        return couple.invitee_id if couple.inviter_id == self.id else couple.inviter_id

    @property
    def partner(self) -> "User | None":
        """Costs one query at first use, unlike `partner_id`."""
        if not (couple := self.active_couple):
            return None
        return couple.invitee if couple.inviter_id == self.id else couple.inviter

    @property
    def calendar_zone(self) -> ZoneInfo:
        """The zone of days and weeks: the couple's, or the user's own while solo."""
        return ZoneInfo((self.active_couple or self).timezone)


class Session(models.Model):
    """One signed-in device. Its push token ends with it."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    token_digest = models.CharField(unique=True)
    push_token = models.CharField(default="", db_index=True)
    push_platform = models.CharField(choices=PushPlatform, default="")
    created_at = models.DateTimeField(default=now)

    def __str__(self) -> str:
        return str(self.id)


class PlatformIdentity(models.Model):
    """A Google or Apple account that opens `user`."""

    user = models.ForeignKey(User, models.CASCADE, related_name="identities")
    provider = models.CharField(choices=IdentityProvider)
    subject = models.CharField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="one_user_per_identity")
        ]

    def __str__(self) -> str:
        return str(self.id)


class UsedNonce(models.Model):
    """The nonce of an accepted ID token, kept until the nonce has expired."""

    value = models.CharField(primary_key=True)
    used_at = models.DateTimeField(default=now, db_index=True)

    def __str__(self) -> str:
        return self.value


class PasswordResetCode(models.Model):
    """Only a user's newest code is valid. Earlier rows count toward the daily limit."""

    user = models.ForeignKey(User, models.CASCADE, related_name="reset_codes")
    code_digest = models.CharField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=now, db_index=True)

    def __str__(self) -> str:
        return str(self.id)

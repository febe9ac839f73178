from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils.timezone import now

from evenkeel.core.models import UserRecord


class Couple(models.Model):
    """An invite until `paired_at`, then active until `ended_at`, then history.

    Membership is two columns, so the database cannot hold a third member. A member becomes NULL
    only when their account is purged.
    """

    id = models.UUIDField(primary_key=True, default=uuid4)
    inviter = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    invitee = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    timezone = models.CharField()
    invite_code = models.CharField(null=True, blank=True, unique=True)
    invite_expires_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=now)
    paired_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    left_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~Q(inviter=F("invitee")), name="couple_members_differ"
            ),
            models.CheckConstraint(
                condition=Q(paired_at=None) | Q(invite_code=None), name="couple_invite_single_use"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_active(self) -> bool:
        return self.paired_at is not None and self.ended_at is None

    @property
    def member_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.inviter_id, self.invitee_id) if user_id]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class CoupleRecord(UserRecord):
    """A record that `user` authored for a couple.

    Each subclass declares an index that starts with `couple` and continues with its list's order.
    """

    couple = models.ForeignKey(Couple, models.CASCADE, related_name="+", db_index=False)

    class Meta:
        abstract = True

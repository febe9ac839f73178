from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.fields import EncryptedTextField
from evenkeel.couples.models import CoupleRecord
from evenkeel.entries.models import MAX_MINUTES
from evenkeel.help_requests.windows import Window


class RequestStatus(models.TextChoices):
    SENT = "sent"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    DONE = "done"
    CANCELED = "canceled"
    # Never stored; see `HelpRequest.current_status`.
    EXPIRED = "expired"


UNFINISHED_STATUSES = (RequestStatus.SENT, RequestStatus.ACCEPTED)


class HelpRequest(CoupleRecord):
    """A task that `to_user` does for `from_user`. It is an offer if `to_user` is its author."""

    from_user = models.ForeignKey(User, models.CASCADE, related_name="+")
    to_user = models.ForeignKey(User, models.CASCADE, related_name="+")
    task = EncryptedTextField()
    # `task` as the imperative in "Could you ___?". Empty if it has no such form.
    phrase = EncryptedTextField()
    minutes = models.PositiveSmallIntegerField()
    # Values of the enums in ai.tagging.vocabulary.
    area = models.CharField()
    tag = models.CharField()
    icon = models.CharField()
    window = models.CharField(choices=Window)
    status = models.CharField(choices=RequestStatus, default=RequestStatus.SENT)
    is_postponed = models.BooleanField(default=False)
    # Whether a push could reach the author's partner when the request was created.
    was_reachable_by_push = models.BooleanField(default=False)
    expires_at = models.DateTimeField()
    accepted_at = models.DateTimeField(null=True)
    responded_at = models.DateTimeField(null=True)
    completed_at = models.DateTimeField(null=True)
    # The entry that completion created. Its author may have deleted it since.
    entry_id = models.UUIDField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["couple", "-created_at", "-id"], name="help_request_newest"),
            models.Index(fields=["couple", "expires_at"], name="help_request_expiry"),
            models.Index(fields=["couple", "completed_at"], name="help_request_completion"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(minutes__range=(1, MAX_MINUTES)), name="help_request_minutes_in_range"
            ),
            models.CheckConstraint(
                condition=~Q(from_user=F("to_user")), name="help_request_users_differ"
            ),
            models.CheckConstraint(
                condition=Q(status=RequestStatus.DONE) ^ Q(completed_at=None),
                name="help_request_done_has_time",
            ),
        ]

    @property
    def is_offer(self) -> bool:
        return self.user_id == self.to_user_id

    @property
    def current_status(self) -> str:
        has_expired = self.status in UNFINISHED_STATUSES and self.expires_at <= timezone.now()
        return RequestStatus.EXPIRED if has_expired else self.status

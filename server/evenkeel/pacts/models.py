from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from evenkeel.accounts.models import User
from evenkeel.core.fields import EncryptedJSONField, EncryptedTextField
from evenkeel.couples.models import CoupleRecord
from evenkeel.entries.models import MAX_MINUTES, Entry

ALERT_LEADS_MIN = [15, 30, 60]
ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]


class PactStatus(models.TextChoices):
    PROPOSED = "proposed"
    ACTIVE = "active"
    PAUSED = "paused"
    DECLINED = "declined"
    ENDED = "ended"


class PactChange(models.TextChoices):
    """The latest action on a pact, from which the app words the partner's unread item."""

    PROPOSED = "proposed"
    EDITED = "edited"
    RESUMED = "resumed"
    AGREED = "agreed"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    PAUSED = "paused"
    DELETED = "deleted"
    TAKEN = "taken"


class Pact(CoupleRecord):
    """A recurring agreement. An ended pact keeps its row, for unread items and stories."""

    title = EncryptedTextField()
    # Whether the partner of `user` ever changed the title. If so, their purge erases it.
    was_retitled_by_partner = models.BooleanField(default=False)
    owner_user = models.ForeignKey(User, models.CASCADE, related_name="+")
    weekdays = ArrayField(models.PositiveSmallIntegerField())
    time = models.TimeField()  # Wall-clock time in the couple's zone.
    alert_lead_min = models.PositiveSmallIntegerField()
    minutes = models.PositiveSmallIntegerField()
    # Classified from the title; values of the enums in ai.tagging.vocabulary.
    area = models.CharField()
    tag = models.CharField()
    icon = models.CharField()

    status = models.CharField(choices=PactStatus, default=PactStatus.PROPOSED)
    revision = models.PositiveIntegerField(default=1)
    last_change = models.CharField(choices=PactChange, default=PactChange.PROPOSED)
    changed_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    proposed_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    # The terms last accepted by the partner who must now agree.
    previous_terms = EncryptedJSONField(null=True)
    # Declining a proposal restores these two.
    agreed_terms = EncryptedJSONField(null=True)
    fallback_status = models.CharField(choices=PactStatus, default=PactStatus.DECLINED)
    # The couple-local date of the latest agreement, before which there is no occurrence.
    agreed_on = models.DateField(null=True)

    class Meta:
        indexes = [models.Index(fields=["couple", "status"], name="pact_couple_status")]
        constraints = [
            models.CheckConstraint(
                condition=Q(weekdays__contained_by=ISO_WEEKDAYS, weekdays__len__gt=0),
                name="pact_weekdays_iso",
            ),
            models.CheckConstraint(
                condition=Q(alert_lead_min__in=ALERT_LEADS_MIN), name="pact_alert_lead_preset"
            ),
            models.CheckConstraint(
                condition=Q(minutes__range=(1, MAX_MINUTES)), name="pact_minutes_in_range"
            ),
            models.CheckConstraint(
                condition=~Q(status=PactStatus.ACTIVE) | Q(agreed_on__isnull=False),
                name="pact_active_after_agreement",
            ),
        ]

    @property
    def agreed_by(self) -> list[UUID]:
        if self.status == PactStatus.ACTIVE:
            return self.couple.member_ids
        return [self.proposed_by_id] if self.status == PactStatus.PROPOSED else []


class OccurrenceRecord(CoupleRecord):
    """What `user` did about the occurrence of `pact` on the couple-local `date`."""

    pact = models.ForeignKey(Pact, models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["couple", "date"], name="%(class)s_couple_date")]
        constraints = [models.UniqueConstraint(fields=["pact", "date"], name="%(class)s_once")]


class PactSkip(OccurrenceRecord):
    taken_by = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")


class PactCompletion(OccurrenceRecord):
    """Deleting the entry deletes the completion, which reopens the occurrence."""

    entry = models.OneToOneField(Entry, models.CASCADE, related_name="+")

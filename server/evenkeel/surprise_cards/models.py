from django.db import models
from django.db.models import Q
from django.db.models.functions import Coalesce

from evenkeel.core.fields import EncryptedTextField
from evenkeel.couples.models import CoupleRecord


class CardDesign(models.TextChoices):
    SUNSET = "sunset"
    STARLIGHT = "starlight"
    GARDEN = "garden"
    HEARTS = "hearts"
    SAILING = "sailing"
    PARTY = "party"


class CardStatus(models.TextChoices):
    SEALED = "sealed"
    REVEALED = "revealed"


class SurpriseCard(CoupleRecord):
    """A card from `user`. No route returns its `content` until both partners are ready."""

    content = EncryptedTextField()
    design = models.CharField(choices=CardDesign)
    is_sender_ready = models.BooleanField(default=False)
    is_recipient_ready = models.BooleanField(default=False)
    revealed_at = models.DateTimeField(null=True)
    status_changed_at = models.GeneratedField(
        expression=Coalesce("revealed_at", "created_at"),
        output_field=models.DateTimeField(),
        db_persist=True,
    )

    class Meta:
        indexes = [
            models.Index(fields=["couple", "-status_changed_at", "-id"], name="card_newest"),
            models.Index(
                fields=["couple", "-status_changed_at", "-id"],
                condition=Q(revealed_at=None),
                name="card_sealed_newest",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(revealed_at=None) ^ Q(is_sender_ready=True, is_recipient_ready=True),
                name="card_revealed_by_both",
            )
        ]

    @property
    def status(self) -> CardStatus:
        return CardStatus.REVEALED if self.revealed_at else CardStatus.SEALED

from django.db import models

from evenkeel.core.fields import EncryptedTextField
from evenkeel.couples.models import CoupleRecord

MAX_GRATITUDE_LENGTH = 280


class Gratitude(CoupleRecord):
    # The couple-local day of `created_at`.
    date = models.DateField()
    text = EncryptedTextField()

    class Meta:
        # The constraint's index also serves the list.
        constraints = [
            models.UniqueConstraint(fields=["couple", "date", "user"], name="gratitude_one_per_day")
        ]

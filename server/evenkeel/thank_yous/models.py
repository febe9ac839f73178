from django.db import models

from evenkeel.core.fields import EncryptedTextField
from evenkeel.couples.models import CoupleRecord
from evenkeel.entries.models import Entry

MAX_TEXT_LENGTH = 140


class ThankYou(CoupleRecord):
    text = EncryptedTextField(blank=True)
    # The title is read from the entry and never copied, so hiding it later hides it here too.
    entry = models.OneToOneField(Entry, models.SET_NULL, null=True, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["couple", "-created_at", "-id"], name="thank_you_newest")]

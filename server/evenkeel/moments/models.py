from django.db import models
from django.db.models import Q

from evenkeel.core.fields import EncryptedTextField
from evenkeel.core.media import EncryptedFileField
from evenkeel.couples.models import CoupleRecord

MAX_MOMENT_LENGTH = 500


class Moment(CoupleRecord):
    text = EncryptedTextField()
    photo = EncryptedFileField(blank=True)
    thumbnail = EncryptedFileField(blank=True)
    photo_aspect_ratio = models.FloatField(null=True)
    # An active couple's moments are numbered from 0 without gaps, so that counting them and
    # drawing one uniformly are both index lookups.
    draw_index = models.PositiveIntegerField()

    class Meta:
        indexes = [models.Index(fields=["couple", "-created_at", "-id"], name="moment_newest")]
        constraints = [
            models.UniqueConstraint(fields=["couple", "draw_index"], name="moment_unique_index"),
            models.CheckConstraint(
                condition=Q(photo="", thumbnail="") | ~(Q(photo="") | Q(thumbnail="")),
                name="moment_photo_has_thumbnail",
            ),
        ]

from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from evenkeel.accounts.models import User
from evenkeel.couples.selectors import list_couple_records
from evenkeel.feelings.models import Feeling


def list_feelings(*, viewer: User) -> QuerySet[Feeling]:
    """Return the active couple's shared feelings and the viewer's private ones."""
    feelings = list_couple_records(Feeling, viewer=viewer)
    return feelings.filter(Q(is_private=False) | Q(user=viewer)).select_related("reply")


def get_feeling(*, viewer: User, feeling_id: UUID) -> Feeling:
    return get_object_or_404(list_feelings(viewer=viewer), id=feeling_id)

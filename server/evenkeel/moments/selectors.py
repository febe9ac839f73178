from random import SystemRandom
from uuid import UUID

from django.db.models import Max
from django.shortcuts import get_object_or_404

from evenkeel.accounts.models import User
from evenkeel.couples.selectors import list_couple_records
from evenkeel.moments.models import Moment


def get_moment(*, viewer: User, moment_id: UUID) -> Moment:
    return get_object_or_404(list_couple_records(Moment, viewer=viewer), id=moment_id)


def count_moments(*, viewer: User) -> int:
    moments = list_couple_records(Moment, viewer=viewer)
    last_index: int | None = moments.aggregate(last_index=Max("draw_index"))["last_index"]
    return 0 if last_index is None else last_index + 1


def draw_moment(*, viewer: User, previous_id: UUID | None = None) -> Moment | None:
    """Return a uniformly random moment other than `previous_id`, unless that is the only one."""
    moment_count = count_moments(viewer=viewer)
    # At most one of two distinct candidates is the previous moment.
    indexes = SystemRandom().sample(range(moment_count), min(moment_count, 2))
    candidates = list_couple_records(Moment, viewer=viewer).filter(draw_index__in=indexes)
    return min(
        candidates,
        key=lambda moment: (moment.id == previous_id, indexes.index(moment.draw_index)),
        default=None,
    )

"""Which couple an entry belongs to."""

from uuid import UUID

from evenkeel.accounts.models import User
from evenkeel.core.weeks import get_local_date, get_week_key
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import CoupleEndedError, list_couples
from evenkeel.entries.models import Entry


def get_capture_couple(*, user: User, couple_id: UUID) -> Couple:
    """Return the user's couple with this id, even if it has ended since the entry was captured."""
    couple = user.active_couple
    if couple is None or couple.id != couple_id:
        couple = list_couples(user=user).filter(id=couple_id).first()
    if couple is None:
        raise CoupleEndedError
    return couple


def share_solo_entries(*, couple: Couple) -> None:
    """Move both members' solo entries of the week of pairing into `couple`."""
    Entry.objects.filter(
        user__in=couple.member_ids, couple=None, week_key__gte=_get_first_week_key(couple)
    ).update(couple=couple)


def find_couple_for_solo_entry(*, user: User, week_key: str) -> Couple | None:
    """Apply the rule of `share_solo_entries` to an entry that arrives or moves after pairing."""
    couple = user.active_couple
    return couple if couple and week_key >= _get_first_week_key(couple) else None


def _get_first_week_key(couple: Couple) -> str:
    assert couple.paired_at is not None
    return get_week_key(get_local_date(couple.paired_at, couple.zone))

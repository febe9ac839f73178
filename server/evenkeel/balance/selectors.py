from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, Sum

from evenkeel.accounts.models import User
from evenkeel.ai.tagging import Area, Tag
from evenkeel.entries.models import Entry

IMBALANCE_PERCENT = 60
IMBALANCE_MIN_TOTAL_MINUTES = 120

MinutesByUser = dict[UUID, int]


@dataclass(frozen=True)
class WeekBalance:
    week_key: str
    minutes_by_user: MinutesByUser
    minutes_by_tag: dict[str, MinutesByUser]
    minutes_by_area: dict[str, MinutesByUser]

    @property
    def heavier_user_id(self) -> UUID | None:
        """None for an even split or a solo user."""
        if len(set(self.minutes_by_user.values())) == 1:
            return None
        return max(self.minutes_by_user, key=lambda user_id: self.minutes_by_user[user_id])

    @property
    def imbalance_flag(self) -> bool:
        minutes = self.minutes_by_user.values()
        return (
            self.heavier_user_id is not None
            and sum(minutes) >= IMBALANCE_MIN_TOTAL_MINUTES
            and max(minutes) * 100 > sum(minutes) * IMBALANCE_PERCENT
        )


def compute_week_balance(*, viewer: User, week_key: str) -> WeekBalance:
    """Total the active couple's entries, or a solo viewer's own, in one query."""
    couple = viewer.active_couple
    user_ids = couple.member_ids if couple else [viewer.id]
    entries = Entry.objects.filter(
        Q(couple=couple) if couple else Q(user=viewer), week_key=week_key
    )

    balance = WeekBalance(
        week_key=week_key,
        minutes_by_user=dict.fromkeys(user_ids, 0),
        minutes_by_tag=_build_zero_totals(Tag, user_ids),
        minutes_by_area=_build_zero_totals(Area, user_ids),
    )
    totals = entries.values_list("user", "tag", "area").annotate(total_minutes=Sum("minutes"))
    for user_id, tag, area, minutes in totals:
        balance.minutes_by_user[user_id] += minutes
        balance.minutes_by_tag[tag][user_id] += minutes
        balance.minutes_by_area[area][user_id] += minutes
    return balance


def _build_zero_totals(keys: Iterable[str], user_ids: list[UUID]) -> dict[str, MinutesByUser]:
    return {key: dict.fromkeys(user_ids, 0) for key in keys}

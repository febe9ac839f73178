"""Reads the facts that a story may use: entries, completed requests and kept pacts."""

from datetime import timedelta

from django.db.models import Exists, OuterRef

from evenkeel.accounts.models import User
from evenkeel.ai.tagging import Area, TaskIcon
from evenkeel.core.weeks import get_day_start, get_week_monday
from evenkeel.couples.models import Couple
from evenkeel.entries.models import Entry
from evenkeel.help_requests.selectors import list_completed_requests
from evenkeel.pacts.selectors import list_kept_pacts
from evenkeel.stories.generation import Commitment, WeekEntry, WeekSummary


def build_week_summary(*, couple: Couple, week_key: str) -> WeekSummary:
    monday = get_week_monday(week_key)
    users_by_id = User.objects.in_bulk(couple.member_ids)
    first_name, second_name = (users_by_id[user_id].display_name for user_id in couple.member_ids)
    requests = list_completed_requests(
        couple=couple,
        start=get_day_start(monday, couple.zone),
        end=get_day_start(monday + timedelta(weeks=1), couple.zone),
    ).exclude(area=Area.EMOTIONAL)
    hidden_entries = Entry.objects.filter(id=OuterRef("entry_id"), is_title_hidden=True)
    pacts = list_kept_pacts(couple=couple, start=monday, end=monday + timedelta(days=6))
    return WeekSummary(
        seed=couple.id.time_low,
        start_date=monday,
        names=(first_name, second_name),
        entries=_list_week_entries(couple, week_key),
        completed_requests=tuple(
            Commitment(doer_index=couple.member_ids.index(request.to_user_id), title=request.task)
            for request in requests.exclude(Exists(hidden_entries))
        ),
        kept_pacts=tuple(
            Commitment(doer_index=couple.member_ids.index(pact.doer_id), title=pact.title)
            for pact in pacts
        ),
    )


def _list_week_entries(couple: Couple, week_key: str) -> tuple[WeekEntry, ...]:
    entries = Entry.objects.filter(couple=couple, week_key=week_key).order_by("done_at")
    earlier_entries = Entry.objects.filter(couple=couple, week_key__lt=week_key)
    earlier_digests = set(earlier_entries.values_list("title_digest", flat=True).distinct())
    return tuple(
        WeekEntry(
            author_index=couple.member_ids.index(entry.user_id),
            title=entry.title,
            minutes=entry.minutes,
            area=Area(entry.area),
            icon=TaskIcon(entry.icon),
            weekday=entry.local_date.weekday(),
            is_title_hidden=entry.is_title_hidden,
            is_first_time=bool(earlier_digests) and entry.title_digest not in earlier_digests,
        )
        for entry in entries
    )

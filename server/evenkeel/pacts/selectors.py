from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import QuerySet

from evenkeel.accounts.models import User
from evenkeel.ai.tagging import Area
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import get_couple_record, list_couple_records
from evenkeel.pacts.models import Pact, PactCompletion, PactStatus

LISTED_STATUSES = [status for status in PactStatus if status != PactStatus.ENDED]


@dataclass(frozen=True)
class KeptPact:
    title: str
    doer_id: UUID


def list_pacts(*, viewer: User) -> QuerySet[Pact]:
    pacts = list_couple_records(Pact, viewer=viewer)
    return pacts.filter(status__in=LISTED_STATUSES).order_by("-created_at", "-id")


def get_pact(*, viewer: User, pact_id: UUID) -> Pact:
    """Return a pact of the viewer's active couple, also an ended one. Any other id is a 404."""
    return get_couple_record(Pact, viewer=viewer, id=pact_id)


def list_kept_pacts(*, couple: Couple, start: date, end: date) -> list[KeptPact]:
    """Return each title and doer once, for the local dates `start` to `end` inclusive.

    Hidden and emotional-support titles are omitted, because a story must not quote them.
    """
    rows = (
        PactCompletion.objects.filter(couple=couple, date__range=(start, end))
        .exclude(entry__is_title_hidden=True)
        .exclude(entry__area=Area.EMOTIONAL)
        .order_by("date", "created_at")
        .values_list("entry__title", "user_id")
    )
    return [KeptPact(title, doer_id) for title, doer_id in dict.fromkeys(rows)]

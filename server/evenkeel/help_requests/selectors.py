from datetime import datetime

from django.db.models import QuerySet
from django.utils import timezone

from evenkeel.couples.models import Couple
from evenkeel.help_requests.models import UNFINISHED_STATUSES, HelpRequest


def list_unexpired_requests(*, couple: Couple) -> QuerySet[HelpRequest]:
    """Return the requests whose window has not ended, whatever their status."""
    return HelpRequest.objects.filter(couple=couple, expires_at__gt=timezone.now())


def list_open_requests(*, couple: Couple) -> QuerySet[HelpRequest]:
    return list_unexpired_requests(couple=couple).filter(status__in=UNFINISHED_STATUSES)


def list_completed_requests(
    *, couple: Couple, start: datetime, end: datetime
) -> QuerySet[HelpRequest]:
    """Return the requests and offers that `to_user` completed from `start` until before `end`."""
    return HelpRequest.objects.filter(
        couple=couple, completed_at__gte=start, completed_at__lt=end
    ).order_by("completed_at")

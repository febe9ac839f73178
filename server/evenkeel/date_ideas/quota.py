"""The limit on generations per couple and local day."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db.models import F

from evenkeel.core.errors import DomainError
from evenkeel.core.weeks import get_today
from evenkeel.couples.models import Couple
from evenkeel.date_ideas.models import DAILY_GENERATION_LIMIT, AiUsage


def count_generations_left(*, couple: Couple) -> int:
    today = get_today(couple.zone)
    usage = AiUsage.objects.filter(couple=couple, date=today).first()
    return DAILY_GENERATION_LIMIT - (usage.date_idea_calls if usage else 0)


@contextmanager
def reserve_generation(*, couple: Couple) -> Iterator[None]:
    """Use one of today's generations or answer 429. An exception in the block refunds it."""
    today = get_today(couple.zone)
    AiUsage.objects.bulk_create([AiUsage(couple=couple, date=today)], ignore_conflicts=True)
    usage = AiUsage.objects.filter(couple=couple, date=today)
    available_usage = usage.filter(date_idea_calls__lt=DAILY_GENERATION_LIMIT)
    if not available_usage.update(date_idea_calls=F("date_idea_calls") + 1):
        detail = f"The couple has used today's {DAILY_GENERATION_LIMIT} generations."
        raise DomainError("date_idea_limit", detail, status=429)
    try:
        yield
    except Exception:
        usage.update(date_idea_calls=F("date_idea_calls") - 1)
        raise

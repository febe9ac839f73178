from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.database import release_database_connection
from evenkeel.core.errors import DomainError
from evenkeel.core.events import publish_event
from evenkeel.core.weeks import get_local_date
from evenkeel.couples.models import Couple
from evenkeel.couples.selectors import CoupleEndedError, list_couple_records, lock_active_couple
from evenkeel.date_ideas.models import DateIdea
from evenkeel.date_ideas.quota import reserve_generation
from evenkeel.date_ideas.recommendation import Cost, Partner, RecommendedIdea, recommend_date_ideas

# An idea that was neither saved nor dismissed can be suggested again after this time.
REPEAT_INTERVAL = timedelta(days=3)
# More than the catalog holds. Only a configured language model can exceed it.
MAX_EXCLUDED_IDEA_COUNT = 350


def generate_date_ideas(*, user: User, couple_id: UUID, budget: str, city: str) -> None:
    """Replace the couple's latest ideas. No transaction is open while a model is consulted."""
    couple = user.active_couple
    if couple is None or couple.id != couple_id:
        raise CoupleEndedError
    with reserve_generation(couple=couple):
        ideas = _recommend_unseen_ideas(couple, Cost(budget), city)
        if not ideas:
            raise DomainError("no_date_ideas_left", f"No unseen idea fits the budget {budget}.")
        _replace_latest_ideas(user, couple_id, ideas)


def update_date_idea(*, user: User, idea_id: UUID, changes: Mapping[str, bool]) -> DateIdea:
    ideas = list_couple_records(DateIdea, viewer=user).filter(id=idea_id)
    ideas.update(**changes)
    idea = get_object_or_404(ideas.select_related("couple"))
    publish_event(resource="date-ideas", record_id=idea.id, user_ids=idea.couple.member_ids)
    return idea


def _recommend_unseen_ideas(couple: Couple, budget: Cost, city: str) -> list[RecommendedIdea]:
    now = timezone.now()
    ideas = DateIdea.objects.filter(couple=couple)
    ideas.filter(
        rank=None, saved=False, dismissed=False, created_at__lt=now - REPEAT_INTERVAL
    ).delete()
    newest_ideas = ideas.order_by("-created_at")[:MAX_EXCLUDED_IDEA_COUNT]
    excluded_keys = list(newest_ideas.values_list("key", flat=True))
    partners = [Partner(user.display_name, user.interests) for user in couple.current_members.all()]
    release_database_connection()
    return recommend_date_ideas(
        partners=partners,
        budget=budget,
        city=city,
        timezone=couple.timezone,
        local_date=get_local_date(now, couple.zone),
        excluded_keys=excluded_keys,
        seed=uuid4().hex,
    )


@transaction.atomic
def _replace_latest_ideas(user: User, couple_id: UUID, ideas: Sequence[RecommendedIdea]) -> None:
    couple = lock_active_couple(user=user, couple_id=couple_id)
    DateIdea.objects.filter(couple=couple, rank__isnull=False).update(rank=None)
    DateIdea.objects.bulk_create(
        DateIdea(couple=couple, rank=rank, est_cost=idea.cost, **idea.model_dump(exclude={"cost"}))
        for rank, idea in enumerate(ideas)
    )
    publish_event(resource="date-ideas", record_id=couple.id, user_ids=couple.member_ids)

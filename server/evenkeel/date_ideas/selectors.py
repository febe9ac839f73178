from dataclasses import dataclass

from django.db.models import QuerySet

from evenkeel.accounts.models import User
from evenkeel.couples.selectors import list_couple_records
from evenkeel.date_ideas.models import DateIdea
from evenkeel.date_ideas.quota import count_generations_left


@dataclass(frozen=True)
class LatestIdeas:
    results: list[DateIdea]
    generations_left: int


def get_latest_ideas(*, viewer: User) -> LatestIdeas:
    couple = viewer.active_couple
    ideas = list_couple_records(DateIdea, viewer=viewer).filter(rank__isnull=False, dismissed=False)
    return LatestIdeas(
        results=list(ideas.order_by("rank")),
        generations_left=count_generations_left(couple=couple) if couple else 0,
    )


def list_saved_ideas(*, viewer: User) -> QuerySet[DateIdea]:
    return list_couple_records(DateIdea, viewer=viewer).filter(saved=True)

"""Combines the model, the catalog and the ranking into one recommendation."""

import logging
from collections.abc import Collection, Sequence
from datetime import date

from evenkeel.ai.remote import RemoteModelError, get_endpoint
from evenkeel.date_ideas.recommendation.catalog import CandidateIdea, load_catalog
from evenkeel.date_ideas.recommendation.gazetteer import load_gazetteer
from evenkeel.date_ideas.recommendation.ideas import Cost, Partner, RecommendedIdea
from evenkeel.date_ideas.recommendation.interests import build_profile
from evenkeel.date_ideas.recommendation.location import resolve_location
from evenkeel.date_ideas.recommendation.ranking import select_ideas
from evenkeel.date_ideas.recommendation.reasons import write_reason
from evenkeel.date_ideas.recommendation.remote_ideas import request_ideas

logger = logging.getLogger(__name__)


def load_recommender() -> None:
    """Load the catalog and the gazetteer now, so that the first request does not wait."""
    load_catalog()
    load_gazetteer()


def recommend_date_ideas(
    *,
    partners: Sequence[Partner],
    budget: Cost,
    city: str,
    timezone: str,
    local_date: date,
    excluded_keys: Collection[str],
    seed: int | str,
) -> list[RecommendedIdea]:
    """Return five ideas, or fewer when `excluded_keys` leaves fewer feasible ones.

    A configured model's ideas come first, and the catalog supplies the rest. From the catalog,
    equal arguments give equal results. Order `excluded_keys` newest first: all are excluded, but
    only the first ones fit in the model's prompt.
    """
    profiles = [build_profile(partner) for partner in partners]
    location = resolve_location(city=city, timezone=timezone, local_date=local_date)

    model_ideas: list[CandidateIdea] = []
    if endpoint := get_endpoint("date_ideas"):
        try:
            model_ideas = request_ideas(
                endpoint=endpoint,
                profiles=profiles,
                budget=budget,
                city=city,
                location=location,
                excluded_keys=excluded_keys,
            )
        except RemoteModelError as error:
            logger.warning("Using the date idea catalog as a fallback: %s", error)

    ideas_by_key = {idea.key: idea for idea in [*load_catalog(), *model_ideas]}
    for key in excluded_keys:
        ideas_by_key.pop(key, None)
    selected_ideas = select_ideas(
        ideas=[
            idea
            for idea in ideas_by_key.values()
            if idea.cost.is_within(budget) and idea.is_feasible(location)
        ],
        preferred_keys={idea.key for idea in model_ideas},
        profiles=profiles,
        budget=budget,
        seed=seed,
    )
    return [
        RecommendedIdea(**idea.model_dump(), reason=write_reason(idea=idea, profiles=profiles))
        for idea in selected_ideas
    ]

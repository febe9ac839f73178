"""Date ideas for a couple, from a self-hosted model or the built-in catalog."""

from evenkeel.date_ideas.recommendation.ideas import (
    Category,
    Cost,
    Partner,
    RecommendedIdea,
    Setting,
)
from evenkeel.date_ideas.recommendation.recommender import load_recommender, recommend_date_ideas

__all__ = [
    "Category",
    "Cost",
    "Partner",
    "RecommendedIdea",
    "Setting",
    "load_recommender",
    "recommend_date_ideas",
]

"""The built-in ideas. `data/ideas/<category>.toml` holds one table per idea.

A table's name is the idea's key. Saved and dismissed ideas refer to it, so never rename one.
"""

from collections.abc import Mapping
from functools import cache
from typing import Literal

from pydantic import ConfigDict

from evenkeel.date_ideas.recommendation.data_files import read_data_file
from evenkeel.date_ideas.recommendation.ideas import Category, IdeaContent
from evenkeel.date_ideas.recommendation.location import Location, Season, TownSize

Climate = Literal["any", "fair", "warm", "cool", "cold", "spring", "fall", "growing", "harvest"]

SEASONS_BY_CLIMATE: Mapping[Climate, set[Season]] = {
    "any": set(Season),
    "fair": set(Season) - {Season.WINTER},
    "warm": {Season.SUMMER, Season.TROPICAL},
    "cool": {Season.FALL, Season.WINTER, Season.MILD_WINTER},
    "cold": {Season.WINTER},
    "spring": {Season.SPRING},
    "fall": {Season.FALL},
    "growing": {Season.SPRING, Season.SUMMER, Season.TROPICAL},
    "harvest": {Season.SUMMER, Season.FALL},
}


class CandidateIdea(IdeaContent):
    """`interests` are the app's preset tags; `topics` are narrower and match custom tags."""

    model_config = ConfigDict(extra="forbid")

    key: str
    interests: frozenset[str]
    topics: frozenset[str] = frozenset()
    climate: Climate = "any"
    minimum_town_size: TownSize = TownSize.SMALL

    def is_feasible(self, location: Location) -> bool:
        is_in_season = location.season in SEASONS_BY_CLIMATE[self.climate]
        return is_in_season and location.town_size.is_at_least(self.minimum_town_size)


@cache
def load_catalog() -> tuple[CandidateIdea, ...]:
    return tuple(
        CandidateIdea(key=key, category=category, **fields)
        for category in Category
        for key, fields in read_data_file(f"ideas/{category}.toml").items()
    )

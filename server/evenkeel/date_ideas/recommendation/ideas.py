"""Value types of the recommender."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field

MAX_KEY_LENGTH = 80


class Cost(StrEnum):
    """In ascending order."""

    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"

    def is_within(self, budget: "Cost") -> bool:
        return list(Cost).index(self) <= list(Cost).index(budget)


class Setting(StrEnum):
    HOME = "home"
    OUT = "out"


class Category(StrEnum):
    """Selects the artwork of an idea's card."""

    FOOD = "food"
    DRINKS = "drinks"
    OUTDOORS = "outdoors"
    ACTIVE = "active"
    CULTURE = "culture"
    MUSIC = "music"
    FILM = "film"
    GAMES = "games"
    MAKING = "making"
    COZY = "cozy"
    LEARNING = "learning"
    TRIP = "trip"


@dataclass(frozen=True)
class Partner:
    name: str
    interests: Sequence[str]


class IdeaContent(BaseModel):
    model_config = ConfigDict(frozen=True, str_strip_whitespace=True)

    title: str = Field(min_length=3, max_length=60, pattern=r"^\P{Cc}+$")
    description: str = Field(min_length=20, max_length=280, pattern=r"^\P{Cc}+$")
    cost: Cost
    duration_minutes: int = Field(ge=10, le=48 * 60)
    setting: Setting
    category: Category


class RecommendedIdea(IdeaContent):
    key: str = Field(min_length=1, max_length=MAX_KEY_LENGTH)
    reason: str

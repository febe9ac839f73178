"""Derives the season and town size that decide which ideas are feasible."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from evenkeel.date_ideas.recommendation.city_search import find_city, find_timezone_city
from evenkeel.date_ideas.recommendation.gazetteer import City, load_gazetteer

MAX_TROPICAL_LATITUDE = 23.44
MAX_MILD_WINTER_LATITUDE = 38
DEFAULT_LATITUDE = 45  # For a time zone without cities, such as UTC.
MIN_MEDIUM_POPULATION = 50_000
MIN_LARGE_POPULATION = 250_000
SUBURB_RADIUS_KILOMETERS = 25


class Season(StrEnum):
    SPRING = "spring"
    SUMMER = "summer"
    FALL = "fall"
    WINTER = "winter"
    MILD_WINTER = "mild winter"
    TROPICAL = "tropical"


class TownSize(StrEnum):
    """In ascending order."""

    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"

    def is_at_least(self, minimum: "TownSize") -> bool:
        return list(TownSize).index(self) >= list(TownSize).index(minimum)


@dataclass(frozen=True)
class Location:
    season: Season
    town_size: TownSize


def resolve_location(*, city: str, timezone: str, local_date: date) -> Location:
    """An unknown or blank `city` counts as a small town at the latitude of `timezone`."""
    known_city = find_city(text=city, timezone=timezone)
    reference_city = known_city or find_timezone_city(timezone)
    latitude = reference_city.latitude if reference_city else DEFAULT_LATITUDE
    return Location(
        season=_get_season(latitude=latitude, month=local_date.month),
        town_size=_get_town_size(known_city) if known_city else TownSize.SMALL,
    )


def _get_season(*, latitude: float, month: int) -> Season:
    if abs(latitude) <= MAX_TROPICAL_LATITUDE:
        return Season.TROPICAL
    northern_month = month if latitude > 0 else (month + 6) % 12
    if northern_month in (3, 4, 5):
        return Season.SPRING
    if northern_month in (6, 7, 8):
        return Season.SUMMER
    if northern_month in (9, 10, 11):
        return Season.FALL
    return Season.MILD_WINTER if abs(latitude) <= MAX_MILD_WINTER_LATITUDE else Season.WINTER


def _get_town_size(city: City) -> TownSize:
    """A suburb has the size of the largest city nearby, because its venues are within reach."""
    population = load_gazetteer().get_largest_population(
        center=city, radius_kilometers=SUBURB_RADIUS_KILOMETERS
    )
    if population >= MIN_LARGE_POPULATION:
        return TownSize.LARGE
    return TownSize.MEDIUM if population >= MIN_MEDIUM_POPULATION else TownSize.SMALL

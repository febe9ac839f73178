"""The choices of the time zone picker. Hermes cannot list time zones itself."""

from functools import cache
from typing import Any
from zoneinfo import ZoneInfo

from django.utils.timezone import now

from evenkeel.core.serializers import list_timezone_names
from evenkeel.date_ideas.recommendation.city_search import find_city
from evenkeel.date_ideas.recommendation.text import split_words

# Other names, such as "US/Eastern" and "Etc/GMT+5", are aliases or fixed offsets.
REGIONS = ("Africa", "America", "Asia", "Atlantic", "Australia", "Europe", "Indian", "Pacific")
MAX_RESULT_COUNT = 20
MIN_LARGE_CITY_POPULATION = 100_000


def search_timezones(*, search: str, home_timezone: str) -> list[dict[str, Any]]:
    """Return the zone of the city called `search` and the zones whose name contains it."""
    normalized_search = _normalize_name(search)
    matches = {name: text for name, text in _index_timezones().items() if normalized_search in text}
    best_names = [name for name, text in matches.items() if f" {normalized_search}" in text]
    city = find_city(text=search, timezone=home_timezone)
    if city and city.timezone in list_timezone_names():
        # A small town's name, such as "Port", is more often the start of a longer name.
        index = 0 if city.population >= MIN_LARGE_CITY_POPULATION else len(best_names)
        best_names.insert(index, city.timezone)
    names = list(dict.fromkeys([*best_names, *matches]))
    instant = now()
    return [
        {"name": name, "local_time": instant.astimezone(ZoneInfo(name)).time()}
        for name in names[:MAX_RESULT_COUNT]
    ]


@cache
def _index_timezones() -> dict[str, str]:
    """Map each zone to its normalized name, in the order of the zones' cities."""
    names = [name for name in list_timezone_names() if name.startswith(REGIONS)]
    names.sort(key=lambda name: name.rpartition("/")[2])
    return {name: _normalize_name(name) for name in names}


def _normalize_name(text: str) -> str:
    return " ".join(split_words(text.replace("_", " ")))

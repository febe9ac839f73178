"""Finds the city that typed text such as "Portland, Maine" refers to."""

from evenkeel.date_ideas.recommendation.gazetteer import City, CityMatch, load_gazetteer
from evenkeel.date_ideas.recommendation.text import split_words

# Cities that share a name are ranked by population multiplied by these weights.
SAME_TIMEZONE_WEIGHT = 100
SAME_COUNTRY_WEIGHT = 10
PRIMARY_NAME_WEIGHT = 10
MAX_WORD_COUNT = 12


def find_city(*, text: str, timezone: str) -> City | None:
    timezone_city = find_timezone_city(timezone)
    home_country_code = timezone_city.country_code if timezone_city else None

    def score_match(match: CityMatch) -> int:
        score = match.city.population * (PRIMARY_NAME_WEIGHT if match.is_primary_name else 1)
        if timezone_city and match.city.timezone == timezone_city.timezone:
            score *= SAME_TIMEZONE_WEIGHT
        if match.city.country_code == home_country_code:
            score *= SAME_COUNTRY_WEIGHT
        return score

    matches = _find_matches(text, home_country_code)
    return max(matches, key=score_match).city if matches else None


def find_timezone_city(timezone: str) -> City | None:
    """Return the largest city in `timezone`.

    Phones also report aliases that GeoNames lacks, such as "America/Buenos_Aires". Those resolve
    to the city in their name.
    """
    if city := load_gazetteer().find_largest_city(timezone=timezone):
        return city
    matches = _find_matches(timezone.partition("/")[2].replace("_", " "))
    return max((match.city for match in matches), key=lambda city: city.population, default=None)


def _find_matches(text: str, home_country_code: str | None = None) -> list[CityMatch]:
    """Parse `text` as a city name and an optional region, trying the longest name first."""
    words = _split_name_words(text)[:MAX_WORD_COUNT]
    word_count_before_comma = len(_split_name_words(text.partition(",")[0]))
    for word_count in range(len(words), 0, -1):
        matches = load_gazetteer().find_cities(" ".join(words[:word_count]))
        region_words = words[word_count:]
        if region_codes := _find_region_codes(region_words):
            matches = _filter_by_region(matches, region_codes, home_country_code)
        elif region_words and word_count != word_count_before_comma:
            continue  # "York Harbor" is not York, whereas "München, Bayern" is München.
        if matches:
            return matches
    return []


def _split_name_words(text: str) -> list[str]:
    """Return the words of `text` without a numeric postal code."""
    return [word for word in split_words(text) if not word.isdigit()]


def _filter_by_region(
    matches: list[CityMatch], region_codes: set[str], home_country_code: str | None
) -> list[CityMatch]:
    region_matches = [match for match in matches if match.city.region_codes & region_codes]
    country_codes = {code.partition(".")[0] for code in region_codes}
    if region_matches or home_country_code in country_codes:
        return region_matches
    # A local abbreviation can equal a foreign code: in Brazil, "MG" is a state, not Madagascar.
    return [match for match in matches if match.city.country_code == home_country_code]


def _find_region_codes(words: list[str]) -> set[str]:
    """Return the codes of the longest region name at the start of `words`."""
    for word_count in range(len(words), 0, -1):
        if region_codes := load_gazetteer().find_region_codes(" ".join(words[:word_count])):
            return region_codes
    return set()

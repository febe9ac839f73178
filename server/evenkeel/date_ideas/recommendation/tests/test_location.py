from datetime import date

import pytest

from evenkeel.date_ideas.recommendation.city_search import find_city
from evenkeel.date_ideas.recommendation.location import Season, TownSize, resolve_location
from evenkeel.date_ideas.recommendation.tests.helpers import JANUARY, JULY


@pytest.mark.parametrize(
    ("text", "expected_region_code"),
    [
        ("sao paulo", "BR.27"),
        ("  SÃO   PAULO ", "BR.27"),
        ("NYC", "US.NY"),
        ("New York, NY 10001", "US.NY"),
        ("Portland", "US.OR"),
        ("Portland, Maine", "US.ME"),
        ("portland me", "US.ME"),
        ("Portland, Maine, USA", "US.ME"),
        ("Washington, D.C.", "US.DC"),
        ("Saint Louis", "US.MO"),
        ("München", "DE"),
        ("10115 Berlin", "DE"),
        ("Muenchen", "DE"),
        ("München, Bayern", "DE"),
        ("London, UK", "GB"),
        ("London Ontario", "CA"),
        ("Perth, WA", "AU"),
        ("Tromso", "NO"),
        ("東京", "JP"),
    ],
)
def test_city_is_found_as_people_type_it(text, expected_region_code):
    assert expected_region_code in find_city(text=text, timezone="UTC").region_codes


@pytest.mark.parametrize(
    ("text", "timezone", "expected_region_code"),
    [
        ("Portland", "America/New_York", "US.ME"),
        ("Perth", "Europe/London", "GB"),
        ("Perth", "Australia/Sydney", "AU"),
        ("Córdoba", "Europe/Madrid", "ES"),
        ("Belo Horizonte, MG", "America/Sao_Paulo", "BR"),
        ("Paris", "America/New_York", "FR"),
        ("Portland, Oregon", "America/New_York", "US.OR"),
    ],
)
def test_timezone_disambiguates_a_shared_name(text, timezone, expected_region_code):
    assert expected_region_code in find_city(text=text, timezone=timezone).region_codes


@pytest.mark.parametrize(
    "text", ["", " , ", "🏡", "Xyzzyville", "York Harbor", "Paris, Maine", "Paris, ME"]
)
def test_unknown_town_is_not_mistaken_for_a_city(text):
    assert find_city(text=text, timezone="America/New_York") is None


@pytest.mark.parametrize(
    ("city", "local_date", "expected_season"),
    [
        ("Oslo", JANUARY, Season.WINTER),
        ("Oslo", date(2027, 3, 1), Season.SPRING),
        ("Oslo", JULY, Season.SUMMER),
        ("Oslo", date(2027, 11, 30), Season.FALL),
        ("Christchurch", date(2027, 12, 1), Season.SUMMER),
        ("Christchurch", date(2027, 6, 1), Season.WINTER),
        ("Miami", JANUARY, Season.MILD_WINTER),
        ("Singapore", JANUARY, Season.TROPICAL),
    ],
)
def test_season_follows_latitude_and_month(city, local_date, expected_season):
    location = resolve_location(city=city, timezone="UTC", local_date=local_date)

    assert location.season == expected_season


@pytest.mark.parametrize(
    ("timezone", "expected_season"),
    [
        ("Australia/Sydney", Season.SUMMER),
        ("America/Buenos_Aires", Season.SUMMER),
        ("Africa/Lagos", Season.TROPICAL),
        ("Europe/Berlin", Season.WINTER),
        ("UTC", Season.WINTER),
    ],
)
def test_blank_city_takes_its_season_from_the_timezone(timezone, expected_season):
    location = resolve_location(city="", timezone=timezone, local_date=JANUARY)

    assert location.season == expected_season


@pytest.mark.parametrize(
    ("city", "expected_size"),
    [
        ("Chicago", TownSize.LARGE),
        ("Hoboken, NJ", TownSize.LARGE),
        ("Portland, Maine", TownSize.MEDIUM),
        ("Laramie", TownSize.SMALL),
        ("Xyzzyville", TownSize.SMALL),
    ],
)
def test_town_size_follows_the_largest_city_nearby(city, expected_size):
    assert resolve_location(city=city, timezone="UTC", local_date=JULY).town_size == expected_size

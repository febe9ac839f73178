import re

import pytest

from evenkeel.date_ideas.recommendation import Cost
from evenkeel.date_ideas.recommendation.catalog import load_catalog
from evenkeel.date_ideas.recommendation.data_files import read_data_file
from evenkeel.date_ideas.recommendation.location import Location, Season, TownSize
from evenkeel.date_ideas.recommendation.tests.helpers import IDEAS_BY_KEY, PRESET_INTERESTS

CATALOG = load_catalog()
CATALOG_INTERESTS = {interest for idea in CATALOG for interest in idea.interests}
ASSUMPTION_PATTERN = re.compile(
    r"\b(kids?|children|babysitter|he|she|his|her|wife|husband|car|drive|wine|beer|cocktails?)\b",
    re.IGNORECASE,
)


def test_catalog_has_at_least_300_distinct_titles():
    assert len({idea.title for idea in CATALOG}) >= 300


def test_keys_are_unique_across_categories():
    assert len(IDEAS_BY_KEY) == len(CATALOG)


def test_every_description_has_two_sentences():
    assert [idea.key for idea in CATALOG if idea.description.count(".") != 2] == []


def test_no_idea_mentions_children_gender_a_car_or_alcohol():
    text = " ".join(f"{idea.title} {idea.description}" for idea in CATALOG)

    assert ASSUMPTION_PATTERN.findall(text) == []


def test_interests_are_the_preset_tags():
    assert {interest.lower() for interest in PRESET_INTERESTS} == CATALOG_INTERESTS


def test_every_synonym_refers_to_a_catalog_term():
    topics = {topic for idea in CATALOG for topic in idea.topics}

    assert set(read_data_file("interests.toml")["synonyms"]) <= CATALOG_INTERESTS | topics


def test_every_related_phrase_refers_to_a_catalog_interest():
    assert set(read_data_file("interests.toml")["related"]) <= CATALOG_INTERESTS


@pytest.mark.parametrize("interest", PRESET_INTERESTS)
def test_preset_has_low_cost_ideas_for_a_small_town_in_winter(interest):
    location = Location(season=Season.WINTER, town_size=TownSize.SMALL)
    ideas = [idea for idea in CATALOG if idea.cost == Cost.LOW and idea.is_feasible(location)]

    assert sum(interest.lower() in idea.interests for idea in ideas) >= 3

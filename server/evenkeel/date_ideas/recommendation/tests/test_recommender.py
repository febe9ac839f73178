import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evenkeel.date_ideas.recommendation import Cost, Setting
from evenkeel.date_ideas.recommendation.location import TownSize
from evenkeel.date_ideas.recommendation.tests.helpers import (
    IDEAS_BY_KEY,
    PRESET_INTERESTS,
    build_partners,
    recommend_ideas,
    recommend_keys,
)


def recommend_five_generations(**overrides):
    keys = []
    for seed in range(5):
        keys += recommend_keys(excluded_keys=keys, seed=seed, **overrides)
    return [IDEAS_BY_KEY[key] for key in keys]


def test_equal_arguments_give_equal_ideas():
    assert recommend_ideas(seed="couple:1") == recommend_ideas(seed="couple:1")


def test_seed_varies_the_ideas():
    assert len({key for seed in range(10) for key in recommend_keys(seed=seed)}) >= 15


def test_25_ideas_are_distinct_at_low_budget_in_a_small_town_in_winter():
    assert len({idea.key for idea in recommend_five_generations(city="Laramie")}) == 25


@pytest.mark.parametrize(
    ("budget", "allowed_costs"), [(Cost.LOW, {"low"}), (Cost.MEDIUM, {"low", "medium"})]
)
def test_ideas_stay_within_budget(budget, allowed_costs):
    assert {idea.cost for idea in recommend_five_generations(budget=budget)} <= allowed_costs


def test_high_budget_includes_a_high_cost_idea():
    assert Cost.HIGH in {idea.cost for idea in recommend_ideas(budget=Cost.HIGH)}


def test_small_town_gets_no_idea_that_needs_a_city():
    ideas = recommend_five_generations(city="Laramie", budget=Cost.HIGH)

    assert {idea.minimum_town_size for idea in ideas} == {TownSize.SMALL}


@pytest.mark.parametrize(("city", "is_warm"), [("Oslo", False), ("Sydney", True), ("Lagos", True)])
def test_warm_weather_ideas_in_january_depend_on_the_city(city, is_warm):
    partners = build_partners(["picnics"], ["Nature"])

    ideas = recommend_five_generations(partners=partners, city=city)

    assert any(idea.climate == "warm" for idea in ideas) == is_warm


@pytest.mark.parametrize("interest", ["Video games", "Hiking"])
def test_ideas_mix_home_with_going_out(interest):
    ideas = recommend_ideas(partners=build_partners([interest], [interest]))

    assert sum(idea.setting == Setting.HOME for idea in ideas) in (2, 3)


@pytest.mark.parametrize("interest", PRESET_INTERESTS[10:])
def test_partner_with_one_interest_gets_two_ideas_beside_a_partner_with_ten(interest):
    keys = recommend_keys(partners=build_partners(PRESET_INTERESTS[:10], [interest]))

    assert sum(interest.lower() in IDEAS_BY_KEY[key].interests for key in keys) >= 2


def test_ideas_follow_one_partner_when_the_other_has_no_interests():
    keys = recommend_keys(partners=build_partners(["Books"], []))

    assert sum("books" in IDEAS_BY_KEY[key].interests for key in keys) == 5


def test_order_of_partners_does_not_change_the_ideas():
    partners = build_partners(["Books", "Coffee"], ["Sports"])

    assert recommend_keys(partners=partners) == recommend_keys(partners=partners[::-1])


def test_custom_tag_selects_an_idea_on_its_topic():
    keys = recommend_keys(partners=build_partners(["Stargazing"], ["Cooking"]))

    assert any("astronomy" in IDEAS_BY_KEY[key].topics for key in keys)


def test_excluded_ideas_do_not_return_when_the_catalog_is_exhausted():
    excluded_keys = IDEAS_BY_KEY.keys() - {"sofa-karaoke"}

    assert recommend_keys(excluded_keys=excluded_keys) == ["sofa-karaoke"]


@settings(deadline=None, max_examples=30)
@given(city=st.text(), interests=st.lists(st.text(), max_size=10))
def test_any_city_and_interests_give_five_ideas(city, interests):
    assert len(recommend_ideas(city=city, partners=build_partners(interests, []))) == 5

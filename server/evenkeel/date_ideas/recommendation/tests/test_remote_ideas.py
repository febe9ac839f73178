import pytest

from evenkeel.date_ideas.recommendation import Setting, remote_ideas
from evenkeel.date_ideas.recommendation.tests.helpers import (
    IDEAS_BY_KEY,
    build_partners,
    recommend_ideas,
    recommend_keys,
)


def build_model_idea(**overrides):
    return {
        "title": "Honey tasting",
        "description": "Line up three jars of honey. Taste them on warm toast.",
        "cost": "low",
        "duration_minutes": 30,
        "setting": "home",
        "category": "food",
        "interests": ["cooking"],
    } | overrides


def count_catalog_keys(keys):
    return sum(key in IDEAS_BY_KEY for key in keys)


@pytest.fixture
def server(model_server):
    model_server.configure_endpoint("date_ideas")
    model_server.respond_with_output({"ideas": [build_model_idea()]})
    return model_server


def test_five_valid_model_ideas_replace_the_catalog(server):
    ideas = [
        build_model_idea(title=f"Idea {index}", setting=setting)
        for index, setting in enumerate(["home", "out", "home", "out", "home"])
    ]
    server.respond_with_output({"ideas": ideas})

    assert sorted(recommend_keys()) == [f"idea-{index}" for index in range(5)]


def test_catalog_completes_a_short_model_response(server):
    keys = recommend_keys()

    assert (keys[0], count_catalog_keys(keys)) == ("honey-tasting", 4)


def test_catalog_adds_outings_when_every_model_idea_is_at_home(server):
    ideas = [build_model_idea(title=f"Idea {index}") for index in range(7)]
    server.respond_with_output({"ideas": ideas})

    assert sum(idea.setting == Setting.OUT for idea in recommend_ideas()) == 2


def test_model_idea_over_budget_is_dropped(server):
    server.respond_with_output({"ideas": [build_model_idea(cost="high")]})

    assert "honey-tasting" not in recommend_keys()


def test_excluded_model_idea_is_dropped(server):
    assert "honey-tasting" not in recommend_keys(excluded_keys=["honey-tasting"])


def test_duplicate_model_idea_appears_once(server):
    ideas = [build_model_idea(), build_model_idea(title="HONEY tasting!")]
    server.respond_with_output({"ideas": ideas})

    assert recommend_keys().count("honey-tasting") == 1


def test_reason_omits_an_interest_that_neither_partner_has(server):
    server.respond_with_output({"ideas": [build_model_idea(interests=["beekeeping", "cooking"])]})

    ideas = recommend_ideas(partners=build_partners(["beekeeping"], ["Music"]))

    assert ideas[0].reason == "One for Ana, who likes “beekeeping”."


def test_prompt_data_has_the_request_without_names(server):
    recommend_ideas(excluded_keys=["sofa-karaoke"])

    assert server.requests[0].parse_user_data() == {
        "interests_by_partner": [["cooking"], ["music"]],
        "budget": "low",
        "city": "Chicago",
        "season": "winter",
        "town_size": "large",
        "excluded_ideas": ["sofa-karaoke"],
    }


@pytest.mark.parametrize("status_code", [429, 500])
def test_error_status_falls_back_to_the_catalog(server, status_code):
    server.respond_with_error(status_code)

    assert count_catalog_keys(recommend_keys()) == 5


@pytest.mark.parametrize(
    "fields",
    [{"category": "shopping"}, {"title": "x" * 61}, {"title": "Tea\x00time"}, {"title": "???"}],
)
def test_invalid_output_falls_back_to_the_catalog(server, fields):
    server.respond_with_output({"ideas": [build_model_idea(**fields)]})

    assert count_catalog_keys(recommend_keys()) == 5


def test_timeout_falls_back_to_the_catalog(server, monkeypatch):
    monkeypatch.setattr(remote_ideas, "TIMEOUT_SECONDS", 0.05)
    server.delay_seconds = 30

    assert count_catalog_keys(recommend_keys()) == 5

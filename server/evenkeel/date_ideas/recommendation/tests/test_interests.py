import pytest

from evenkeel.date_ideas.recommendation.interests import build_profile, resolve_tag
from evenkeel.date_ideas.recommendation.reasons import write_reason
from evenkeel.date_ideas.recommendation.tests.helpers import (
    IDEAS_BY_KEY,
    PRESET_INTERESTS,
    build_partners,
)


@pytest.mark.parametrize("text", PRESET_INTERESTS)
def test_preset_tag_resolves_to_itself(text):
    assert resolve_tag(text).term == text.lower()


@pytest.mark.parametrize(
    ("text", "expected_term"),
    [
        ("  HIKES ", "hiking"),
        ("boardgame", "board games"),
        ("Théâtre", "theater"),
        ("cafe", "coffee"),
        ("star gazing", "astronomy"),
        ("Sci Fi", "science fiction"),
        ("watching films 🎬", "movies"),
        ("run", "running"),
        ("mystery", "mysteries"),
        ("foodie", "eating out"),
        ("photograpy", "photography"),
        ("cofee", "coffee"),
        ("muisc", "music"),
        ("baking", "baking"),
        ("planes", "planes"),
        ("planets", "astronomy"),
        ("biking", "cycling"),
    ],
)
def test_custom_tag_resolves_to_its_catalog_term(text, expected_term):
    assert resolve_tag(text).term == expected_term


@pytest.mark.parametrize("text", ["cars", "hunting", "Vikings", "parties", "coding"])
def test_unknown_tag_is_not_mistaken_for_a_typo(text):
    assert resolve_tag(text).term == text


@pytest.mark.parametrize("text", ["", "  ", "no hiking", "Don’t like sports"])
def test_blank_or_negated_tag_is_ignored(text):
    assert resolve_tag(text) is None


@pytest.mark.parametrize(
    ("ana_interests", "sam_interests", "expected_reason"),
    [
        (["Dancing"], ["dance"], "Ana and Sam both like dancing."),
        (["Music"], ["Fitness"], "Ana likes music, and Sam is into fitness."),
        (["Books"], ["Music", "SALSA"], "One for Sam, who likes salsa."),
        (["jazz"], [], "Inspired by Ana’s interest in jazz."),
        (["line dancing"], [], "Inspired by Ana’s interest in “line dancing”."),
        (["Books"], [], "A soundtrack for Ana and Sam to share."),
    ],
)
def test_reason_names_only_matching_interests(ana_interests, sam_interests, expected_reason):
    profiles = [build_profile(partner) for partner in build_partners(ana_interests, sam_interests)]

    assert write_reason(idea=IDEAS_BY_KEY["salsa-in-socks"], profiles=profiles) == expected_reason

import pytest

from evenkeel.ai.tagging.past_phrase import build_past_phrase, find_definite_object


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("dishes", "did the dishes"),
        ("FINALLY cleaned the oven!!", "cleaned the oven"),
        ("Cleaned The Garage", "cleaned the garage"),
        ("  mow   lawn ", "mowed the lawn"),
        ("I've taken the bins out", "took the bins out"),
        ("Planted tomatoes 🍅", "planted tomatoes"),
        ("read Mia a story", "read Mia a story"),
        ("setting the table", "set the table"),
        ("buy diapers", "bought diapers"),
        ("Post office", "went to the post office"),
        ("oven cleaned", "cleaned the oven"),
        ("cooked dinner and cleaned up", "found time to cook dinner and clean up"),
    ],
)
def test_title_becomes_a_past_tense_predicate(title, expected):
    assert build_past_phrase(title) == expected


@pytest.mark.parametrize("noun", ["dog", "car"])
def test_bare_noun_gets_no_invented_action(noun):
    assert build_past_phrase(noun) == f"took care of the {noun}"


@pytest.mark.parametrize(
    "title",
    ["the fridge was gross", "the dog threw up", "drove my dad home", "no dishes", "asdf", "洗碗"],
)
def test_title_that_cannot_follow_a_name_is_quoted(title):
    assert build_past_phrase(title) == f"checked off “{title}”"


@pytest.mark.parametrize("title", ["🧹🧹", "!!!", "cleaned " * 15, "x" * 120])
def test_unreadable_or_long_title_has_no_phrase(title):
    assert build_past_phrase(title) is None


@pytest.mark.parametrize(
    "title", ["emailed kim@example.com", "called 555 010 0199", "paid at https://example.com"]
)
def test_title_with_contact_details_has_no_phrase(title):
    assert build_past_phrase(title) is None


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("cleaned the oven", "the oven"),
        ("cleaned out the garage", "the garage"),
        ("took the bins out", None),
        ("baked a cake", None),
    ],
)
def test_definite_object_is_found_only_at_the_end_of_a_phrase(phrase, expected):
    assert find_definite_object(phrase) == expected

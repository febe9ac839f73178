import subprocess
import sys
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

import evenkeel
from evenkeel.ai.tagging import Area, Classification, Tag, TaskIcon, classify_titles_locally


def classify_title(title):
    return classify_titles_locally([title])[0]


@pytest.mark.parametrize(
    ("title", "expected_area", "expected_tag"),
    [
        ("Scrubbed the kitchen tiles", Area.CHORES, Tag.RHYTHM),
        ("Took Imogen to ballet", Area.PARENTING, Tag.CARE),
        ("Bought leeks and potatoes", Area.ERRANDS, Tag.RHYTHM),
        ("Phoned my aunt for a chat", Area.EMOTIONAL, Tag.PRESENCE),
        ("Renewed our travel insurance", Area.ADMIN, Tag.RHYTHM),
        ("Roasted a chicken for the kids", Area.PARENTING, Tag.CARE),
        ("Collected Grandad’s parcel", Area.ERRANDS, Tag.CARE),
        ("Washed the dog’s blanket", Area.CHORES, Tag.CARE),
        ("Comforted my son", Area.PARENTING, Tag.PRESENCE),
    ],
)
def test_task_and_beneficiary_decide_area_and_tag(title, expected_area, expected_tag):
    result = classify_title(title)

    assert (result.area, result.tag) == (expected_area, expected_tag)


@pytest.mark.parametrize(
    "title",
    ["Made hot dogs", "Bought baby spinach", "Mopped while the baby slept", "I’ll do the dishes"],
)
def test_incidental_word_is_not_a_beneficiary(title):
    assert classify_title(title).tag is Tag.RHYTHM


@pytest.mark.parametrize(
    ("title", "expected_minutes", "expected_icon"),
    [
        ("Emptied the dishwasher", 10, TaskIcon.DISHES),
        ("A load of laundry", 20, TaskIcon.LAUNDRY),
        ("School run", 25, TaskIcon.SCHOOL),
        ("Cooking", 30, TaskIcon.COOKING),
        ("Groceries", 60, TaskIcon.GROCERIES),
        ("Mowed the lawn", 60, TaskIcon.GARDEN),
    ],
)
def test_common_task_has_its_estimate_and_icon(title, expected_minutes, expected_icon):
    result = classify_title(title)

    assert (result.minutes, result.icon) == (expected_minutes, expected_icon)


@pytest.mark.parametrize(
    ("title", "expected_kind_id"),
    [
        ("emptyed the dishwaser", "empty_dishwasher"),
        ("luandry", "do_laundry"),
        ("grocries", "buy_groceries"),
        ("cleaned the bathroon", "clean_bathroom"),
        ("  WALKED   THE DOG!! ", "walk_dog"),
    ],
)
def test_typos_and_formatting_do_not_change_the_kind(title, expected_kind_id):
    assert classify_title(title).kind.id == expected_kind_id


@pytest.mark.parametrize("title", ["", "asdf qwer", "12345", "🎉", "洗碗", "Watched a movie"])
def test_non_task_gets_the_defaults(title):
    assert classify_title(title) == Classification(None, Area.OTHER, Tag.RHYTHM, 15, TaskIcon.OTHER)


def test_vague_task_has_an_area_but_no_kind():
    result = classify_title("Sorted the thing")

    assert (result.area, result.kind) == (Area.CHORES, None)


@settings(derandomize=True, deadline=None)
@given(st.text(max_size=120))
def test_any_text_gets_a_valid_estimate(title):
    assert 1 <= classify_title(title).minutes <= 600


def test_importing_the_package_does_not_import_scikit_learn():
    script = "import sys, evenkeel.ai.tagging; print('sklearn' in sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=Path(evenkeel.__file__).parents[1], text=True
    )

    assert output.strip() == "False"

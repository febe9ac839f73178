import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evenkeel.ai.tagging import normalize_title


@pytest.mark.parametrize(
    ("title", "variant"),
    [
        ("Emptied the dishwasher!", "empty dishwasher"),
        ("did the dishes", "Dishes"),
        ("  MOWED   the lawn ", "mowing lawn"),
        ("Made purée", "make puree"),
        ("Took Mia’s coat", "take Mias coat"),
        ("School drop-off", "school drop off"),
        ("I just mopped", "Did the mopping"),
        ("Washed & folded towels", "wash and fold the towels"),
        ("Baked a cake", "bake cake"),
        ("Cancelled the gym", "cancel gym"),
        ("Installed blinds", "install blinds"),
        ("Refilled the soap", "refill soap"),
        ("Added salt", "add salt"),
        ("Weeded", "weed"),
        ("Fed the cat", "Feeding the cat"),
    ],
)
def test_variants_of_a_task_are_equal(title, variant):
    assert normalize_title(title) == normalize_title(variant)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("Loaded the dishwasher", "Unloaded the dishwasher"),
        ("Bins in", "Bins out"),
        ("Bought paint", "Bought a painting"),
        ("Car plan", "Care plan"),
        ("2 loads of laundry", "3 loads of laundry"),
        ("洗碗", "做饭"),
        ("かき", "かぎ"),
        ("काम", "कम"),
        ("мой", "мои"),
        ("🧺", "🍳"),
        ("Fed 🐶", "Fed 🐱"),
        ("???", "!!!"),
    ],
)
def test_different_tasks_stay_distinct(title, other_title):
    assert normalize_title(title) != normalize_title(other_title)


def test_output_is_stable_for_stored_digests():
    assert normalize_title("Emptied and wiped the bins") == "empti and wipe bins"


@settings(derandomize=True, deadline=None)
@given(st.text().filter(str.strip))
def test_nonblank_title_has_nonempty_identity(title):
    assert normalize_title(title)

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evenkeel.ai.tagging import build_request_phrase

VERB_PHRASES = {
    "Cooked dinner": "cook dinner",
    "Swept the porch": "sweep the porch",
    "Mowing the lawn": "mow the lawn",
    "Water the plants": "water the plants",
    "Washed, dried and folded the towels": "wash, dry and fold the towels",
    "Deep cleaned the oven": "deep clean the oven",
    "Power wash the deck": "power wash the deck",
    "Alphabetized the spices": "alphabetize the spices",
    "Emptied dishwasher": "empty the dishwasher",
    "Took out trash": "take out the trash",
    "Bought curtains": "buy curtains",
    "Buy cleaning supplies": "buy cleaning supplies",
    "I finally fixed the gate this morning!": "fix the gate",
}
NOUN_PHRASES = {
    "Dishes": "do the dishes",
    "Weekly groceries": "do the weekly groceries",
    "Ironing": "do the ironing",
    "Washing up": "do the washing up",
    "3 loads of laundry": "do 3 loads of laundry",
    "Dinner": "make dinner",
    "Bins": "take out the bins",
    "Water bill": "pay the water bill",
    "Post office": "go to the post office",
    "Bath time": "do bath time",
    "Car insurance": "take care of the car insurance",
}
CAPITALIZED_PHRASES = {
    "Took Mia to ballet": "take Mia to ballet",
    "Took Mia To Ballet": "take Mia to ballet",
    "Called Rose": "call Rose",
    "Picked up Bill": "pick up Bill",
    "CLEANED THE OVEN": "clean the oven",
    "Mia’s lunch": "make Mia’s lunch",
    "Mum’s prescription": "take care of Mum’s prescription",
    "Costco run": "do the Costco run",
    "DMV paperwork": "do the DMV paperwork",
}


@pytest.mark.parametrize(
    ("title", "expected"), (VERB_PHRASES | NOUN_PHRASES | CAPITALIZED_PHRASES).items()
)
def test_title_becomes_an_imperative(title, expected):
    assert build_request_phrase(title) == expected


def test_title_in_another_script_is_kept():
    assert build_request_phrase("洗碗") == "take care of 洗碗"


@settings(derandomize=True, deadline=None)
@given(st.text())
def test_any_text_gives_a_phrase(title):
    assert build_request_phrase(title)

import re
from datetime import date, timedelta
from itertools import combinations

from hypothesis import given
from hypothesis import strategies as st

from evenkeel.questions.catalog import Mood, get_question_for_date
from evenkeel.questions.catalog.schedule import load_questions

QUESTION_TEXTS = [question.text for mood in Mood for question in load_questions(mood)]
START_DATES = st.dates(min_value=date(2020, 1, 1), max_value=date(2200, 1, 1))


def list_questions(start_date, day_count):
    return [get_question_for_date(start_date + timedelta(days=day)) for day in range(day_count)]


def test_catalog_has_at_least_380_questions():
    assert len(set(QUESTION_TEXTS)) >= 380


def test_every_line_is_a_question_of_at_most_100_characters():
    assert [text for text in QUESTION_TEXTS if not re.fullmatch(r"[A-Z].{10,98}\?", text)] == []


def test_no_two_questions_share_most_of_their_words():
    words_by_text = {text: set(re.findall(r"[\w’]+", text.lower())) for text in QUESTION_TEXTS}

    similar_pairs = [
        (first, second)
        for (first, first_words), (second, second_words) in combinations(words_by_text.items(), 2)
        if len(first_words & second_words) / len(first_words | second_words) > 0.7
    ]

    assert similar_pairs == []


@given(START_DATES)
def test_no_question_repeats_within_366_days(start_date):
    assert len({question.text for question in list_questions(start_date, 366)}) == 366


@given(START_DATES)
def test_five_consecutive_days_cover_every_mood(start_date):
    assert {question.mood for question in list_questions(start_date, 5)} == set(Mood)


def test_every_question_is_asked_within_two_years():
    asked_texts = {question.text for question in list_questions(date(2027, 1, 1), 730)}

    assert asked_texts == set(QUESTION_TEXTS)


def test_date_has_the_same_question_after_the_catalog_reloads():
    expected_question = get_question_for_date(date(2027, 1, 8))
    load_questions.cache_clear()

    assert get_question_for_date(date(2027, 1, 8)) == expected_question

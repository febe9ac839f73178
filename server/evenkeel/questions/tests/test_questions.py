from datetime import date

import pytest
import time_machine

from evenkeel.couples.models import Couple
from evenkeel.questions.catalog import Mood, Question, get_question_for_date
from evenkeel.questions.tests.helpers import PAIRING_DATE, TODAY, get_question, send_answer
from testing.api import get_invalid_fields


def list_dates(page):
    return [question["date"] for question in page["results"]]


def test_both_partners_get_the_catalog_question(owner_client, partner_client):
    texts = {get_question(client)["text"] for client in (owner_client, partner_client)}

    assert texts == {get_question_for_date(date.fromisoformat(TODAY)).text}


def test_today_follows_the_couple_time_zone(owner_client):
    with time_machine.travel("2026-03-11T03:59:00Z"):
        page = owner_client.get("/questions").json()

    assert list_dates(page)[0] == TODAY


def test_pages_cover_each_day_since_pairing_once(owner_client):
    first_page = owner_client.get("/questions").json()
    last_page = owner_client.get("/questions", {"cursor": first_page["next"]}).json()

    dates = list_dates(first_page) + list_dates(last_page)
    assert dates == sorted(set(dates), reverse=True)
    assert (len(dates), dates[-1], last_page["next"]) == (20, PAIRING_DATE, None)


def test_malformed_cursor_is_a_field_error(owner_client):
    assert get_invalid_fields(owner_client.get("/questions?cursor=soon")) == {"cursor"}


@pytest.mark.parametrize("day", ["2026-03-11", "2026-02-18", "2026-02-30", "0001-01-01"])
def test_date_outside_the_couple_has_no_question(owner_client, day):
    assert owner_client.get(f"/questions/{day}").status_code == 404


def test_solo_user_has_no_questions(solo_client):
    assert solo_client.get("/questions").json() == {"results": [], "next": None}


def test_answered_question_survives_a_catalog_edit(owner_client, partner_client, monkeypatch):
    original_text = send_answer(owner_client).json()["text"]
    monkeypatch.setattr(
        "evenkeel.questions.selectors.get_question_for_date",
        lambda _date: Question(text="Another question?", mood=Mood.DEEP),
    )

    assert send_answer(partner_client).json()["text"] == original_text


def test_first_answer_survives_a_time_zone_change(couple, owner_client):
    send_answer(owner_client, date=PAIRING_DATE)
    Couple.objects.filter(id=couple.id).update(timezone="Pacific/Auckland")

    assert get_question(owner_client, PAIRING_DATE)["ownAnswer"]["text"] == "Pancakes"


def test_page_takes_one_query_after_authentication(owner_client, django_assert_num_queries):
    send_answer(owner_client)
    send_answer(owner_client, date="2026-03-09")

    with django_assert_num_queries(2):
        owner_client.get("/questions")

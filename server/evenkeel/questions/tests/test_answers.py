from uuid import uuid4

import pytest

from evenkeel.questions.models import Answer
from evenkeel.questions.tests.helpers import get_question, send_answer
from testing.api import get_error, get_invalid_fields
from testing.concurrency import run_concurrently
from testing.unread_items import list_unread_kinds


def test_typed_answer_is_trimmed_and_has_no_transcript(owner_client):
    answer = send_answer(owner_client, "  Crêpes 🥞 ").json()["ownAnswer"]

    assert (answer["text"], answer["transcript"], answer["audioPath"]) == ("Crêpes 🥞", None, None)


@pytest.mark.parametrize("text", ["", "   ", "a" * 1001])
def test_blank_or_overlong_text_is_a_field_error(owner_client, text):
    assert get_invalid_fields(send_answer(owner_client, text)) == {"text"}


def test_past_day_can_be_answered(owner_client):
    send_answer(owner_client, date="2026-03-01")

    assert get_question(owner_client, "2026-03-01")["ownAnswer"]["text"] == "Pancakes"


def test_future_day_cannot_be_answered(owner_client):
    assert send_answer(owner_client, date="2026-03-11").status_code == 404


def test_answer_can_be_replaced_before_the_partner_answers(owner_client):
    send_answer(owner_client)

    assert send_answer(owner_client, "Waffles").json()["ownAnswer"]["text"] == "Waffles"


def test_answers_lock_once_both_exist(owner_client, partner_client):
    send_answer(owner_client)
    send_answer(partner_client)

    assert get_error(send_answer(owner_client, "Waffles")) == (409, "answers_locked")


def test_second_answer_can_be_retried(owner_client, partner_client):
    send_answer(partner_client)
    first_response = send_answer(owner_client)

    assert send_answer(owner_client).json() == first_response.json()


def test_answer_for_another_couple_is_refused(owner_client):
    assert get_error(send_answer(owner_client, coupleId=uuid4())) == (409, "couple_ended")


def test_answer_gives_the_partner_an_unread_item(owner_client, partner_client):
    send_answer(owner_client)

    assert list_unread_kinds(partner_client) == ["answer"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_store_one_answer(owner_client):
    responses = run_concurrently(*[lambda: send_answer(owner_client)] * 2)

    assert [response.status_code for response in responses] == [200, 200]
    assert Answer.objects.count() == 1

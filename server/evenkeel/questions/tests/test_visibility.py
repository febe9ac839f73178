import pytest

from evenkeel.couples.services import end_couple
from evenkeel.questions.tests.helpers import TODAY, get_question, send_answer, send_spoken_answer


@pytest.fixture
def partner_answer(partner_client):
    return send_spoken_answer(partner_client, "A secret")


@pytest.mark.parametrize("path", ["/questions", f"/questions/{TODAY}", "/unread-items"])
def test_no_route_exposes_a_hidden_answer(owner_client, partner_answer, path):
    response = owner_client.get(path)

    assert response.status_code == 200
    assert "secret" not in response.text


def test_hidden_answer_shows_only_that_it_exists(owner_client, partner_answer):
    question = get_question(owner_client)

    assert (question["hasPartnerAnswered"], question["partnerAnswer"]) == (True, None)


def test_hidden_audio_is_not_found(owner_client, partner_answer):
    assert owner_client.get(partner_answer["audioPath"]).status_code == 404


def test_answering_another_day_leaves_the_audio_hidden(owner_client, partner_answer):
    send_answer(owner_client, date="2026-03-09")

    assert owner_client.get(partner_answer["audioPath"]).status_code == 404


def test_events_carry_only_ids(owner, events, partner_answer):
    assert events[owner.id] == [("questions", TODAY), ("unread-items", partner_answer["id"])]


def test_answering_reveals_the_partner_answer(owner_client, partner_answer):
    assert send_answer(owner_client).json()["partnerAnswer"] == partner_answer


def test_answering_reveals_the_partner_audio(owner_client, partner_answer):
    send_answer(owner_client)

    assert owner_client.get(partner_answer["audioPath"]).status_code == 200


def test_typed_answer_has_no_audio(owner_client):
    answer_id = send_answer(owner_client).json()["ownAnswer"]["id"]

    assert owner_client.get(f"/answers/{answer_id}/audio").status_code == 404


def test_stranger_cannot_read_the_audio(stranger_client, partner_answer):
    send_answer(stranger_client)

    assert stranger_client.get(partner_answer["audioPath"]).status_code == 404


def test_unpairing_withdraws_the_audio(couple, owner_client, partner_client, partner_answer):
    send_answer(owner_client)
    end_couple(leaver=partner_client.user, couple_id=couple.id)

    assert owner_client.get(partner_answer["audioPath"]).status_code == 404

from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from evenkeel.date_ideas.models import DateIdea
from evenkeel.date_ideas.recommendation import recommend_date_ideas
from testing.api import get_error
from testing.concurrency import run_concurrently


def post_generation(client, **fields):
    body = {"coupleId": client.user.active_couple.id, "budget": "low", "city": "", **fields}
    return client.post("/date-ideas/generate", body)


def generate_ideas(client, generation_count=1):
    responses = [post_generation(client) for _ in range(generation_count)]
    return [idea for response in responses for idea in response.json()["results"]]


def get_generations_left(client):
    return client.get("/date-ideas").json()["generationsLeft"]


@pytest.fixture
def recommender(monkeypatch):
    mock = Mock(wraps=recommend_date_ideas)
    monkeypatch.setattr("evenkeel.date_ideas.services.recommend_date_ideas", mock)
    return mock


def test_partner_sees_the_latest_five_ideas(owner_client, partner_client):
    ideas = generate_ideas(owner_client, 2)
    assert partner_client.get("/date-ideas").json()["results"] == ideas[5:]


def test_one_day_has_no_repeated_idea(owner_client):
    assert len({idea["title"] for idea in generate_ideas(owner_client, 5)}) == 25


def test_sixth_generation_is_refused_for_both_partners(owner_client, partner_client):
    generate_ideas(owner_client, 5)
    assert get_error(post_generation(partner_client)) == (429, "date_idea_limit")


def test_quota_resets_at_the_couples_midnight(owner_client, time_machine):
    time_machine.move_to(datetime(2026, 1, 12, 4, 58, tzinfo=UTC))
    generate_ideas(owner_client)
    time_machine.shift(timedelta(minutes=2))
    assert get_generations_left(owner_client) == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_share_the_last_generation(owner_client, partner_client):
    generate_ideas(owner_client, 4)
    responses = run_concurrently(
        partial(post_generation, owner_client), partial(post_generation, partner_client)
    )
    assert sorted(response.status_code for response in responses) == [200, 429]


def test_failed_generation_is_refunded(owner_client, recommender):
    recommender.return_value = []
    assert get_error(post_generation(owner_client)) == (409, "no_date_ideas_left")
    assert get_generations_left(owner_client) == 5


def test_saved_idea_outlasts_the_next_generation(owner_client, partner_client):
    idea_id = generate_ideas(owner_client)[0]["id"]
    owner_client.patch(f"/date-ideas/{idea_id}", {"saved": True})
    generate_ideas(owner_client)
    saved_ideas = partner_client.get("/date-ideas/saved").json()["results"]
    assert [idea["id"] for idea in saved_ideas] == [idea_id]


def test_dismissed_idea_is_still_excluded_a_year_later(owner_client, recommender, time_machine):
    idea_id = generate_ideas(owner_client, 2)[0]["id"]
    owner_client.patch(f"/date-ideas/{idea_id}", {"dismissed": True})
    time_machine.move_to(datetime.now(UTC) + timedelta(days=365))
    generate_ideas(owner_client)
    assert DateIdea.objects.get(id=idea_id).key in recommender.call_args.kwargs["excluded_keys"]

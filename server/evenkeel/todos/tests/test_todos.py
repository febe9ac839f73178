from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from evenkeel.todos.models import Todo
from testing.api import get_invalid_fields

EARLIER = "2026-01-12T10:00:00Z"
LATER = "2026-01-12T10:05:00Z"


def post_todo(client, **fields):
    return client.post("/todos", {"id": str(uuid4()), "title": "Call the dentist", **fields})


def list_titles(client):
    return [todo["title"] for todo in client.get("/todos").json()["results"]]


@pytest.fixture
def todo(owner):
    return Todo.objects.create(user=owner, title="Buy stamps", remind_at=timezone.now())


def test_create_returns_times_in_utc(owner_client):
    body = post_todo(owner_client, dueAt="2030-05-01T09:00:00+02:00", remindAt=LATER).json()

    assert (body["dueAt"], body["remindAt"]) == ("2030-05-01T07:00:00Z", LATER)


def test_solo_user_can_create(solo_client):
    post_todo(solo_client, title="  Buy stamps ")

    assert list_titles(solo_client) == ["Buy stamps"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", "  "), ("title", "x" * 121), ("dueAt", "soon"), ("remindAt", "2030-02-30T09:00Z")],
)
def test_create_rejects_invalid_field(owner_client, field, value):
    response = post_todo(owner_client, **{field: value})

    assert list(get_invalid_fields(response)) == [field]


def test_repeated_create_returns_the_existing_todo(owner_client, todo):
    response = post_todo(owner_client, id=str(todo.id))

    assert (response.status_code, response.json()["title"]) == (201, "Buy stamps")


def test_create_after_delete_does_not_restore(owner_client, todo):
    owner_client.delete(f"/todos/{todo.id}")

    assert post_todo(owner_client, id=str(todo.id)).status_code == 410
    assert list_titles(owner_client) == []


def test_completion_is_dated_by_the_edit(owner_client, todo):
    body = owner_client.patch(f"/todos/{todo.id}", {"done": True, "editedAt": EARLIER}).json()

    assert (body["done"], body["completedAt"]) == (True, EARLIER)


def test_retried_completion_does_not_override_a_later_undo(owner_client, todo):
    owner_client.patch(f"/todos/{todo.id}", {"done": False, "editedAt": LATER})

    body = owner_client.patch(f"/todos/{todo.id}", {"done": True, "editedAt": EARLIER}).json()

    assert body["done"] is False


def test_edit_can_remove_the_reminder(owner_client, todo):
    body = owner_client.patch(f"/todos/{todo.id}", {"remindAt": None}).json()

    assert (body["title"], body["remindAt"]) == ("Buy stamps", None)


@pytest.mark.parametrize(("hours_ago", "expected"), [(24, ["Buy stamps"]), (26, [])])
def test_list_includes_only_recent_completions(owner_client, todo, hours_ago, expected):
    Todo.objects.update(completed_at=timezone.now() - timedelta(hours=hours_ago))

    assert list_titles(owner_client) == expected


def test_list_query_count_is_constant(owner, owner_client, django_assert_max_num_queries):
    Todo.objects.bulk_create(Todo(user=owner, title="Buy stamps") for _ in range(50))

    with django_assert_max_num_queries(2):
        owner_client.get("/todos")


def test_partner_cannot_list(partner_client, todo):
    assert list_titles(partner_client) == []


def test_partner_cannot_edit(partner_client, todo):
    assert partner_client.patch(f"/todos/{todo.id}", {"done": True}).status_code == 404


def test_partner_cannot_delete(partner_client, todo):
    assert partner_client.delete(f"/todos/{todo.id}").status_code == 404


def test_event_reaches_only_the_author(owner, partner, owner_client, events):
    todo_id = post_todo(owner_client).json()["id"]

    assert (events[owner.id], events[partner.id]) == ([("todos", todo_id)], [])


def test_unpairing_keeps_todos(couple, owner_client, todo):
    owner_client.post("/couples/leave", {"coupleId": str(couple.id)})

    assert list_titles(owner_client) == ["Buy stamps"]

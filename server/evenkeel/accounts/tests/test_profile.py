import pytest

from testing.api import get_invalid_fields


def test_changes_are_saved(owner_client):
    changes = {"displayName": "Zoë", "city": "São Paulo", "quietStart": "21:30", "budget": "low"}
    owner_client.patch("/me", changes)
    assert changes.items() <= owner_client.get("/me").json().items()


def test_partner_sees_only_the_name_and_interests(owner, owner_client, partner_client):
    owner_client.patch("/me", {"interests": ["jazz"]})
    expected = {"id": str(owner.id), "displayName": "Alex", "interests": ["jazz"]}
    assert partner_client.get("/me").json()["partner"] == expected


def test_repeated_interests_are_merged(owner_client):
    user = owner_client.patch("/me", {"interests": ["Jazz", " jazz ", "hiking"]}).json()
    assert user["interests"] == ["jazz", "hiking"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("displayName", " "),
        ("displayName", "x" * 51),
        ("interests", list("abcdefghijk")),
        ("quietEnd", "25:00"),
        ("timezone", "Mars/Olympus"),
    ],
)
def test_invalid_field_is_named(owner_client, name, value):
    assert get_invalid_fields(owner_client.patch("/me", {name: value})) == {name}


def test_change_is_published_to_both_partners(owner, partner, owner_client, events):
    owner_client.patch("/me", {"displayName": "Al"})
    assert events[owner.id] == events[partner.id] == [("me", str(owner.id))]


def test_query_count(owner_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        owner_client.get("/me")

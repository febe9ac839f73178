import pytest

from testing.entries import list_entries, log_entry


@pytest.fixture
def entry_path(owner_client):
    return f"/entries/{log_entry(owner_client, doneAt='2026-01-12T04:00:00Z')['id']}"


def test_edited_tag_is_the_users(owner_client, entry_path):
    assert owner_client.patch(entry_path, {"tag": "care"}).json()["tagSource"] == "user"


def test_new_title_changes_the_icon_but_not_the_minutes(owner_client, entry_path):
    entry = owner_client.patch(entry_path, {"title": "Cooked dinner"}).json()
    assert (entry["icon"], entry["minutes"]) == ("cooking", 10)


def test_week_key_survives_a_zone_change(owner_client, entry_path):
    owner_client.patch("/couples/current", {"timezone": "Europe/Berlin"})
    assert owner_client.patch(entry_path, {"minutes": 5}).json()["weekKey"] == "2026-W02"


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("partner_client", 404), ("stranger_client", 404), ("anonymous_client", 401)],
)
def test_only_the_author_changes_an_entry(
    request, owner_client, method, client_name, expected_status
):
    entry = log_entry(owner_client)
    send_request = getattr(request.getfixturevalue(client_name), method)
    assert send_request(f"/entries/{entry['id']}", {"minutes": 1}).status_code == expected_status
    assert list_entries(owner_client) == [entry]

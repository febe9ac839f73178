import pytest

from testing.api import get_invalid_fields
from testing.entries import log_entry

BUILT_IN = {"area": "chores", "tag": "rhythm", "minutes": 10, "icon": "dishes"}
CORRECTION = {"area": "parenting", "tag": "care", "minutes": 25}
CORRECTED = {**CORRECTION, "icon": "baby"}


def get_suggestions(client, *titles):
    return client.post("/entry-suggestions", {"titles": titles}).json()["results"]


def test_correction_before_saving_is_learned_for_other_wordings(owner_client):
    log_entry(owner_client, title="Emptied the dishwasher", **CORRECTION)
    assert get_suggestions(owner_client, " ÉMPTY  dishwasher!") == [CORRECTED]


def test_edit_of_an_older_entry_is_learned(owner_client):
    older_entry = log_entry(owner_client)
    log_entry(owner_client)
    owner_client.patch(f"/entries/{older_entry['id']}", CORRECTION)
    assert get_suggestions(owner_client, "Emptied the dishwasher") == [CORRECTED]


def test_correction_fills_the_next_entry(owner_client):
    log_entry(owner_client, **CORRECTION)
    assert CORRECTED.items() <= log_entry(owner_client).items()


def test_correction_does_not_affect_the_partner(owner_client, partner_client):
    log_entry(owner_client, **CORRECTION)
    assert get_suggestions(partner_client, "Emptied the dishwasher") == [BUILT_IN]


def test_results_follow_the_order_of_titles(owner_client):
    log_entry(owner_client, title="Zorbing", minutes=77)
    suggestions = get_suggestions(owner_client, "Zorbing", "Emptied the dishwasher", "Zorbing")
    assert [suggestion["minutes"] for suggestion in suggestions] == [77, 10, 77]


@pytest.mark.parametrize("title_count", [0, 11])
def test_title_count_is_limited(owner_client, title_count):
    response = owner_client.post("/entry-suggestions", {"titles": ["Dishes"] * title_count})
    assert get_invalid_fields(response) == {"titles"}

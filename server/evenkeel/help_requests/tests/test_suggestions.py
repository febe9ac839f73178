import pytest

from evenkeel.help_requests.tests.helpers import post_action, send_request
from testing.entries import log_entry


def log_on_earlier_days(client, title, *, day_count=2, utc_hour=20, **fields):
    for day in range(11, 11 - day_count, -1):
        log_entry(client, title=title, doneAt=f"2027-01-{day:02}T{utc_hour}:00:00Z", **fields)


def list_suggestions(client, **query):
    return client.get("/help-request-suggestions", query).json()["results"]


def list_phrases(client, **query):
    return [suggestion["phrase"] for suggestion in list_suggestions(client, **query)]


@pytest.fixture
def starter_phrases(owner_client):
    return list_phrases(owner_client)


def test_suggestion_names_a_task_its_minutes_and_a_window(owner_client):
    log_on_earlier_days(owner_client, "Cooked dinner", minutes=40)
    expected = {"task": "Cook dinner", "phrase": "cook dinner", "minutes": 40, "window": "tonight"}
    assert expected.items() <= list_suggestions(owner_client)[0].items()


def test_repeats_precede_single_entries_and_starters(owner_client):
    log_on_earlier_days(owner_client, "Watered the plants", minutes=5)
    log_entry(owner_client, title="Mowed the lawn", minutes=90)
    assert list_phrases(owner_client)[:3] == ["water the plants", "mow the lawn", "do the dishes"]


def test_recipients_frequent_area_is_preferred(owner_client, partner_client):
    log_on_earlier_days(owner_client, "Cooked dinner", minutes=40)
    log_on_earlier_days(owner_client, "Paid the bills", minutes=10)
    log_entry(partner_client, title="Booked the dentist")
    assert list_phrases(owner_client)[0] == "pay the bills"


@pytest.mark.parametrize(
    ("title", "fields"),
    [
        ("Listened after a hard day", {}),
        ("Baked cookies", {"tag": "presence"}),
        ("Wrapped the presents", {"isTitleHidden": True}),
        ("Nursed the baby", {}),
        ("Booked the funeral flowers", {}),
        ("Drove Sam to the station", {}),
    ],
)
def test_task_that_cannot_be_handed_over_is_skipped(owner_client, starter_phrases, title, fields):
    log_on_earlier_days(owner_client, title, **fields)
    assert list_phrases(owner_client) == starter_phrases


def test_requested_task_is_skipped(owner_client):
    send_request(owner_client, task="dishes")
    assert "do the dishes" not in list_phrases(owner_client)


def test_declined_task_is_skipped_during_its_window(owner_client, partner_client):
    post_action(partner_client, send_request(owner_client, task="dishes"), "decline")
    assert "do the dishes" not in list_phrases(owner_client)


def test_canceled_task_is_suggested_again(owner_client):
    post_action(owner_client, send_request(owner_client, task="dishes"), "cancel")
    assert "do the dishes" in list_phrases(owner_client)


def test_own_task_replaces_the_equal_starter(owner_client):
    log_on_earlier_days(owner_client, "Did the dishes")
    assert list_phrases(owner_client).count("do the dishes") == 1


def test_task_done_today_is_suggested_for_tomorrow(owner_client):
    log_entry(owner_client, title="Cooked dinner")
    assert list_suggestions(owner_client)[0]["window"] == "tomorrow"


def test_morning_habit_is_suggested_for_tomorrow_in_the_afternoon(owner_client):
    log_on_earlier_days(owner_client, "Walked the dog", day_count=3, utc_hour=12)
    assert list_suggestions(owner_client)[0]["window"] == "tomorrow"


def test_every_suggestion_fits_the_task_limit(owner_client):
    log_on_earlier_days(owner_client, "Laundry for " + "x" * 108, area="chores")
    assert max(len(item["task"]) for item in list_suggestions(owner_client)) <= 120


def test_offer_is_a_task_of_the_partner(owner_client, partner_client):
    log_on_earlier_days(owner_client, "Folded the laundry")
    assert list_phrases(partner_client, isOffer=True)[0] == "fold the laundry"


def test_offer_skips_a_title_in_the_first_person(owner_client, partner_client, starter_phrases):
    log_on_earlier_days(owner_client, "Washed my car")
    assert list_phrases(partner_client, isOffer=True) == starter_phrases


def test_solo_user_gets_no_suggestions(solo_client):
    assert list_suggestions(solo_client) == []


def test_query_count(owner_client, django_assert_num_queries):
    for title in ("Cooked dinner", "Walked the dog"):
        log_on_earlier_days(owner_client, title)
    with django_assert_num_queries(6):
        list_suggestions(owner_client)


def test_preview_uses_the_senders_minutes_and_the_typed_window(owner_client):
    log_entry(owner_client, title="Cooked dinner", minutes=55)
    response = owner_client.post("/help-request-previews", {"task": "cook dinner tomorrow"})
    expected = {"phrase": "cook dinner", "minutes": 55, "window": "tomorrow"}
    assert expected.items() <= response.json().items()

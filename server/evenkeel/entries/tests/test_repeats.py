from datetime import timedelta

from django.utils import timezone

from testing.entries import log_entry


def list_repeats(client, field="title"):
    return [repeat[field] for repeat in client.get("/entry-repeats").json()["results"]]


def log_past_entry(client, title, **age):
    log_entry(client, title=title, doneAt=timezone.now() - timedelta(**age))


def test_new_user_gets_eight_starters_without_parenting(solo_client):
    areas = list_repeats(solo_client, "area")
    assert len(areas) == 8
    assert "parenting" not in areas


def test_own_task_replaces_the_similar_starter(owner_client):
    log_entry(owner_client, title="Washed the dishes")
    assert list_repeats(owner_client)[:2] == ["Washed the dishes", "Cooking"]


def test_frequent_task_ranks_first(owner_client):
    for title in ("Ironed", "Ironed", "Mopped"):
        log_entry(owner_client, title=title)
    assert list_repeats(owner_client)[:2] == ["Ironed", "Mopped"]


def test_recent_task_outranks_an_abandoned_one(owner_client):
    log_past_entry(owner_client, "Mopped", days=1)
    for days in (60, 61, 62):
        log_past_entry(owner_client, "Ironed", days=days)
    assert list_repeats(owner_client)[:2] == ["Mopped", "Ironed"]


def test_task_scores_highest_around_its_time_of_day(owner_client):
    yesterday = timezone.now() - timedelta(days=1)
    log_entry(owner_client, doneAt=yesterday.replace(hour=23))
    scores = list_repeats(owner_client, "scoresByUtcHour")[0]
    assert [hour for hour in range(24) if scores[hour] == max(scores)] == [0, 1, 21, 22, 23]


def test_one_long_session_does_not_change_the_usual_minutes(owner_client):
    for minutes in (30, 30, 180):
        log_entry(owner_client, minutes=minutes)
    assert list_repeats(owner_client, "minutes")[0] == 30


def test_edited_minutes_become_the_usual_minutes(owner_client):
    entries = [log_entry(owner_client, minutes=30) for _ in range(3)]
    owner_client.patch(f"/entries/{entries[0]['id']}", {"minutes": 45})
    assert list_repeats(owner_client, "minutes")[0] == 45


def test_hidden_title_stays_hidden_when_repeated(owner_client):
    log_entry(owner_client, isTitleHidden=True)
    assert list_repeats(owner_client, "isTitleHidden")[0] is True


def test_partners_tasks_are_not_offered(owner_client, partner_client):
    log_entry(partner_client, title="Ironed")
    assert "Ironed" not in list_repeats(owner_client)


def test_query_count(owner_client, django_assert_num_queries):
    for index in range(10):
        log_entry(owner_client, title=f"Task {index}")
    with django_assert_num_queries(3):
        list_repeats(owner_client)

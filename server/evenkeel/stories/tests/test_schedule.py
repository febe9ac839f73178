from datetime import timedelta

import pytest

from evenkeel.couples.services import end_couple
from evenkeel.stories.tasks import RETRY_DELAY, dispatch_due_stories
from evenkeel.stories.tests.helpers import list_statuses, list_stories, log_last_week

pytestmark = pytest.mark.usefixtures("monday", "generate_story")


def dispatch_repeatedly(clock, run_count):
    for _ in range(run_count):
        dispatch_due_stories()
        clock.shift(RETRY_DELAY)


def test_story_is_due_on_monday_at_six_in_the_couples_zone(owner_client):
    log_last_week(owner_client)
    dispatch_due_stories()
    assert [story["weekKey"] for story in list_stories(owner_client)] == ["2026-W02"]


def test_story_is_not_due_a_minute_earlier(owner_client, monday):
    log_last_week(owner_client)
    monday.shift(timedelta(minutes=-1))
    dispatch_due_stories()
    assert list_stories(owner_client) == []


def test_two_entries_give_no_story(owner_client):
    log_last_week(owner_client, entry_count=2)
    dispatch_due_stories()
    assert list_stories(owner_client) == []


def test_late_entries_give_a_story_during_the_following_week(owner_client, monday):
    monday.shift(timedelta(days=5))
    log_last_week(owner_client, age=timedelta(days=8))
    dispatch_due_stories()
    assert list_statuses(owner_client) == ["ready"]


def test_repeated_runs_generate_one_story(owner_client, monday, generate_story):
    log_last_week(owner_client)
    dispatch_repeatedly(monday, 3)
    assert generate_story.call_count == 1


def test_ended_couple_gets_no_story(owner, couple, owner_client, generate_story):
    log_last_week(owner_client)
    end_couple(leaver=owner, couple_id=couple.id)
    dispatch_due_stories()
    generate_story.assert_not_called()


def test_failure_is_retried_twice(owner_client, monday, generate_story):
    generate_story.side_effect = TimeoutError
    log_last_week(owner_client)
    dispatch_repeatedly(monday, 5)
    assert (generate_story.call_count, list_statuses(owner_client)) == (3, ["failed"])


def test_workers_that_die_leave_no_story_pending(owner_client, monday, generate_story):
    generate_story.side_effect = SystemExit
    log_last_week(owner_client)
    for _ in range(3):
        with pytest.raises(SystemExit):
            dispatch_due_stories()
        monday.shift(RETRY_DELAY)
    dispatch_due_stories()
    assert list_statuses(owner_client) == ["failed"]


def test_retry_generates_a_failed_story(owner_client, monday, generate_story):
    generate_story.side_effect = TimeoutError
    log_last_week(owner_client)
    dispatch_repeatedly(monday, 3)
    generate_story.side_effect = None
    owner_client.post(f"/stories/{list_stories(owner_client)[0]['id']}/retry")
    assert list_statuses(owner_client) == ["ready"]


def test_only_a_task_missing_from_earlier_weeks_is_a_first(owner_client, generate_story):
    log_last_week(owner_client, entry_count=2, age=timedelta(days=10))
    log_last_week(owner_client)
    dispatch_due_stories()
    [summary] = generate_story.call_args.args
    assert [entry.title for entry in summary.entries if entry.is_first_time] == ["Mowed the lawn"]

from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from evenkeel.help_requests.windows import choose_window, compute_expiry

TUESDAY, FRIDAY, SUNDAY = "2027-01-12", "2027-01-15", "2027-01-17"


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("America/New_York"))


@pytest.mark.parametrize(
    ("window", "now", "expected"),
    [
        ("next_hour", f"{TUESDAY} 14:10", f"{TUESDAY} 15:10"),
        ("today", f"{TUESDAY} 14:10", "2027-01-13 00:00"),
        ("tonight", f"{TUESDAY} 14:10", "2027-01-13 00:00"),
        ("tonight", f"{TUESDAY} 23:40", "2027-01-13 00:40"),
        ("tomorrow", f"{TUESDAY} 14:10", "2027-01-14 00:00"),
        ("weekend", f"{TUESDAY} 14:10", "2027-01-18 00:00"),
        ("weekend", f"{SUNDAY} 14:10", "2027-01-18 00:00"),
        ("none", f"{TUESDAY} 14:10", "2027-01-13 14:10"),
        pytest.param("none", "2027-03-13 14:10", "2027-03-14 15:10", id="daylight saving"),
    ],
)
def test_expiry(window, now, expected):
    assert compute_expiry(window=window, now=parse_local_time(now)) == parse_local_time(expected)


@pytest.mark.parametrize(
    ("task", "minutes", "area", "now", "expected"),
    [
        ("Dishes", 15, "chores", f"{TUESDAY} 09:00", "today"),
        ("Dishes", 15, "chores", f"{TUESDAY} 18:00", "tonight"),
        ("Dishes", 15, "chores", f"{TUESDAY} 22:00", "tomorrow"),
        ("Cook dinner", 60, "chores", f"{FRIDAY} 09:00", "tonight"),
        ("Make breakfast", 15, "chores", f"{TUESDAY} 07:00", "today"),
        ("Make breakfast", 15, "chores", f"{TUESDAY} 14:00", "tomorrow"),
        ("Post office", 20, "errands", f"{TUESDAY} 19:00", "tomorrow"),
        ("Mow the lawn", 60, "chores", f"{TUESDAY} 19:00", "tomorrow"),
        ("Mow the lawn", 60, "chores", f"{FRIDAY} 14:00", "weekend"),
    ],
)
def test_window_suits_the_task_and_the_time(task, minutes, area, now, expected):
    window = choose_window(task=task, minutes=minutes, area=area, now=parse_local_time(now))
    assert window == expected

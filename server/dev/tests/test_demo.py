from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from dev.demo.build import DEMO_PASSWORD, DEMO_TIMEZONE, build_demo_couple
from evenkeel.entries.models import Entry
from testing.api import ApiClient


@pytest.mark.parametrize("hour", [0, 23])
@pytest.mark.parametrize("day", range(11, 18))
def test_alex_carries_about_62_percent_on_any_weekday(db, time_machine, monkeypatch, day, hour):
    monkeypatch.setattr("dev.demo.stories.STORY_COUNT", 0)  # Rendering their pictures is slow.
    time_machine.move_to(
        datetime(2027, 1, day, hour, 5, tzinfo=ZoneInfo(DEMO_TIMEZONE)).timestamp()
    )
    alex = build_demo_couple().alex
    balance = ApiClient(alex).get("/balance").json()
    minutes = balance["minutesByUser"]
    assert minutes[str(alex.id)] / sum(minutes.values()) == pytest.approx(0.62, abs=0.02)
    assert balance["imbalanceFlag"]


@pytest.mark.parametrize(
    "instant",
    ["2027-01-04T00:05-05:00", "2027-03-14T03:05-04:00", "2027-11-07T01:30-05:00"],
    ids=["after week 53", "clocks go forward", "clocks go back"],
)
def test_no_entry_is_in_the_future(db, time_machine, instant):
    time_machine.move_to(instant)
    demo = build_demo_couple()
    assert Entry.objects.latest("done_at").done_at <= demo.now


def test_demo_login_works(anonymous_client):
    build_demo_couple()
    body = {"email": "sam@example.com", "password": DEMO_PASSWORD}
    user = anonymous_client.post("/auth/login", body).json()["user"]
    assert user["partner"]["displayName"] == "Alex"


@pytest.mark.urls("dev.urls")
def test_each_request_builds_a_separate_couple(db, client):
    first, second = (
        client.post("/api/v1/dev/demo-couples", {}, "application/json").json() for _ in range(2)
    )
    assert first["alex"]["user"]["coupleId"] == first["sam"]["user"]["coupleId"]
    assert first["alex"]["user"]["coupleId"] != second["alex"]["user"]["coupleId"]


def test_production_has_no_demo_route(anonymous_client):
    assert anonymous_client.post("/dev/demo-couples").status_code == 404

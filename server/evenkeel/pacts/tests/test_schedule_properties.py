"""Each example covers a year of occurrences, so it includes the zone's clock changes."""

from datetime import date, datetime, time, timedelta
from itertools import islice, pairwise
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from evenkeel.pacts.models import ALERT_LEADS_MIN, ISO_WEEKDAYS, Pact
from evenkeel.pacts.schedule import compute_instants, iterate_dates

WEEK_COUNT = 53
BERLIN = ZoneInfo("Europe/Berlin")
# Both hemispheres, changes at midnight and by 30 minutes, and offsets from -11 to +14 hours.
ZONE_NAMES = [
    "Africa/Cairo",
    "America/New_York",
    "America/Nuuk",
    "America/Santiago",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Europe/Berlin",
    "Europe/Dublin",
    "Pacific/Chatham",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
]

CLOCK_CHANGE_HOURS = st.sampled_from([23, 0, 1, 2, 3])
PACTS = st.builds(
    Pact,
    weekdays=st.just(ISO_WEEKDAYS) | st.lists(st.integers(1, 7), min_size=1, unique=True),
    time=st.builds(time, CLOCK_CHANGE_HOURS | st.integers(0, 23), st.integers(0, 59)),
    alert_lead_min=st.sampled_from(ALERT_LEADS_MIN),
)
FIRST_DATES = st.dates(date(2024, 1, 1), date(2035, 1, 1))
ZONES = st.sampled_from(ZONE_NAMES).map(ZoneInfo)

use_fixed_seed = settings(derandomize=True, deadline=None, database=None)


def list_year_dates(pact, first_date):
    return list(islice(iterate_dates(pact, first_date=first_date), WEEK_COUNT * len(pact.weekdays)))


@use_fixed_seed
@given(PACTS, FIRST_DATES)
def test_each_weekday_occurs_once_a_week(pact, first_date):
    weeks_and_weekdays = [
        ((day - first_date).days // 7, day.isoweekday())
        for day in list_year_dates(pact, first_date)
    ]

    assert sorted(weeks_and_weekdays) == [
        (week, weekday) for week in range(WEEK_COUNT) for weekday in sorted(pact.weekdays)
    ]


@use_fixed_seed
@given(PACTS, FIRST_DATES, ZONES)
def test_start_is_the_agreed_local_time_or_later_by_the_skipped_interval(pact, first_date, zone):
    for day in list_year_dates(pact, first_date):
        starts_at, _ = compute_instants(pact, day=day, zone=zone)
        local_start = starts_at.astimezone(zone)
        earlier_offset = (starts_at - timedelta(hours=1)).astimezone(zone).utcoffset()
        skipped_interval = max(local_start.utcoffset() - earlier_offset, timedelta(0))

        delay = local_start.replace(tzinfo=None) - datetime.combine(day, pact.time)

        assert delay in (timedelta(0), skipped_interval)


@use_fixed_seed
@given(PACTS, FIRST_DATES, ZONES)
def test_alert_precedes_the_start_by_the_lead_in_elapsed_time(pact, first_date, zone):
    for day in list_year_dates(pact, first_date):
        starts_at, alert_at = compute_instants(pact, day=day, zone=zone)

        assert starts_at.timestamp() - alert_at.timestamp() == pact.alert_lead_min * 60


@use_fixed_seed
@given(PACTS, FIRST_DATES, ZONES)
def test_alerts_are_at_least_23_hours_apart(pact, first_date, zone):
    days = list_year_dates(pact, first_date)
    alerts = [compute_instants(pact, day=day, zone=zone)[1] for day in days]

    assert min(later - earlier for earlier, later in pairwise(alerts)) >= timedelta(hours=23)


def test_skipped_local_time_moves_forward():
    pact = Pact(time=time(2, 30), alert_lead_min=15)

    starts_at, _ = compute_instants(pact, day=date(2027, 3, 28), zone=BERLIN)

    assert starts_at.astimezone(BERLIN).isoformat() == "2027-03-28T03:30:00+02:00"


def test_repeated_local_time_is_its_first_instance():
    pact = Pact(time=time(2, 30), alert_lead_min=15)

    starts_at, _ = compute_instants(pact, day=date(2027, 10, 31), zone=BERLIN)

    assert starts_at.astimezone(BERLIN).isoformat() == "2027-10-31T02:30:00+02:00"

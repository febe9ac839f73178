import pytest


def search_timezones(client, search):
    return client.get("/timezones", {"search": search}).json()["results"]


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        (" NEW yor ", "America/New_York"),
        ("São Paulo", "America/Sao_Paulo"),
        ("Europe/Lisbon", "Europe/Lisbon"),
        ("Seattle", "America/Los_Angeles"),
        ("München", "Europe/Berlin"),
        ("port", "America/Port-au-Prince"),
        ("Porto", "Europe/Lisbon"),
        ("lon", "Europe/London"),
    ],
)
def test_zone_is_found_by_its_name_or_a_city(owner_client, search, expected):
    assert search_timezones(owner_client, search)[0]["name"] == expected


def test_result_has_the_local_time(owner_client, time_machine):
    time_machine.move_to("2026-01-12T12:00:00Z", tick=False)
    assert search_timezones(owner_client, "Kathmandu")[0]["localTime"] == "17:45"


def test_unknown_name_has_no_results(owner_client):
    assert search_timezones(owner_client, "zzzzqq") == []


def test_short_search_is_limited_to_twenty_results(owner_client):
    assert len(search_timezones(owner_client, "a")) == 20

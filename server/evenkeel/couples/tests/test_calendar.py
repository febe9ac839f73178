def test_calendar_has_three_weeks_across_a_new_year(owner_client, time_machine):
    time_machine.move_to("2027-01-04T04:59:00Z")
    weeks = owner_client.get("/calendar").json()["weeks"]
    assert [week["weekKey"] for week in weeks] == ["2026-W52", "2026-W53", "2027-W01"]


def test_days_follow_the_couples_zone_through_a_clock_change(
    owner_client, partner_client, time_machine
):
    time_machine.move_to("2027-03-24T12:00:00Z")
    partner_client.patch("/couples/current", {"timezone": "Europe/Berlin"})
    week = owner_client.get("/calendar").json()["weeks"][1]
    assert week["days"][6] == {"date": "2027-03-28", "startsAt": "2027-03-27T23:00:00Z"}
    assert week["endsAt"] == "2027-03-28T22:00:00Z"


def test_solo_user_with_an_invite_has_their_own_zone(solo_client):
    solo_client.post("/couples", {"timezone": "Europe/Berlin"})
    assert solo_client.get("/calendar").json()["timezone"] == "America/New_York"

import pytest

from testing.entries import log_entry


def get_balance(client, **query):
    return client.get("/balance", query).json()


@pytest.mark.parametrize(
    ("owner_minutes", "partner_minutes", "expected_flag", "is_owner_heavier"),
    [
        (72, 48, False, True),
        (73, 47, True, True),
        (60, 60, False, False),
        (119, 0, False, True),
        (120, 0, True, True),
        (0, 0, False, False),
    ],
)
def test_imbalance_rule(
    owner_client, partner_client, owner_minutes, partner_minutes, expected_flag, is_owner_heavier
):
    for client, minutes in ((owner_client, owner_minutes), (partner_client, partner_minutes)):
        if minutes:
            log_entry(client, minutes=minutes)
    balance = get_balance(partner_client)
    assert balance["imbalanceFlag"] is expected_flag
    assert balance["heavierUserId"] == (str(owner_client.user.id) if is_owner_heavier else None)


def test_totals_are_keyed_by_user_id(owner, partner, owner_client, partner_client):
    log_entry(owner_client, minutes=70, area="chores", tag="rhythm")
    log_entry(owner_client, minutes=30, area="admin", tag="rhythm", isTitleHidden=True)
    log_entry(partner_client, minutes=40, area="chores", tag="care")
    balance = get_balance(owner_client)
    assert balance["minutesByUser"] == {str(owner.id): 100, str(partner.id): 40}
    assert balance["minutesByTag"]["rhythm"] == {str(owner.id): 100, str(partner.id): 0}
    assert balance["minutesByArea"]["chores"] == {str(owner.id): 70, str(partner.id): 40}


def test_moving_an_entry_to_sunday_moves_the_flag(owner_client):
    def get_flags():
        week_keys = ("2026-W02", "2026-W03")
        return [get_balance(owner_client, weekKey=key)["imbalanceFlag"] for key in week_keys]

    sunday, monday = "2026-01-11T15:00:00Z", "2026-01-12T15:00:00Z"
    log_entry(owner_client, minutes=100, doneAt=sunday)
    log_entry(owner_client, minutes=100, doneAt=monday)
    entry = log_entry(owner_client, minutes=45, doneAt=monday)
    assert get_flags() == [False, True]
    owner_client.patch(f"/entries/{entry['id']}", {"doneAt": sunday})
    assert get_flags() == [True, False]


def test_solo_user_has_own_minutes_and_no_flag(solo, solo_client):
    log_entry(solo_client, minutes=200)
    balance = get_balance(solo_client)
    assert (balance["minutesByUser"], balance["imbalanceFlag"]) == ({str(solo.id): 200}, False)


def test_other_couples_do_not_count(owner_client, stranger_client):
    log_entry(stranger_client)
    assert sum(get_balance(owner_client)["minutesByUser"].values()) == 0


def test_query_count(owner_client, django_assert_num_queries):
    log_entry(owner_client)
    with django_assert_num_queries(2):
        get_balance(owner_client)

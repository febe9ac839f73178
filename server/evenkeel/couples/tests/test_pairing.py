from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from testing.api import ApiClient, get_error
from testing.concurrency import run_concurrently
from testing.factories import make_user


@pytest.fixture
def inviter_client(db):
    return ApiClient(make_user("Alex"))


@pytest.fixture
def code(inviter_client):
    return create_code(inviter_client)


def create_code(client):
    return client.post("/couples", {"timezone": "Europe/Berlin"}).json()["inviteCode"]


def join_with_code(client, code):
    return client.post("/couples/join", {"code": code})


def test_inviter_is_solo_until_someone_joins(inviter_client, code):
    user = inviter_client.get("/me").json()
    assert (user["coupleId"], user["partner"]) == (None, None)
    assert user["couple"]["inviteUrl"] == f"http://testserver/join/{code}"


def test_invite_names_the_inviter(solo_client, code):
    assert solo_client.get(f"/couples/invites/{code}").json() == {"inviterName": "Alex"}


def test_joining_pairs_both_users(inviter_client, solo_client, code):
    joiner = join_with_code(solo_client, code).json()
    inviter = inviter_client.get("/me").json()
    assert joiner["coupleId"] == inviter["coupleId"] == inviter["couple"]["id"]
    assert (joiner["partner"]["id"], inviter["partner"]["id"]) == (inviter["id"], joiner["id"])


def test_inviter_is_told_of_the_join(inviter_client, solo_client, code, events):
    couple_id = join_with_code(solo_client, code).json()["coupleId"]
    assert events[inviter_client.user.id] == [("me", couple_id)]


@pytest.mark.parametrize(
    "template",
    [" {0} {1} ", "{0}-{1}", "evenkeel://join/{0}{1}", "Join https://a.test/join/{0}{1}?x=1"],
)
def test_code_is_accepted_as_people_enter_it(solo_client, code, template):
    text = template.format(code[:3].lower(), code[3:])
    assert join_with_code(solo_client, text).status_code == 200


def test_own_code_is_refused(inviter_client, code):
    assert get_error(join_with_code(inviter_client, code)) == (409, "own_invite")


def test_eight_day_old_code_is_refused(solo_client, code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=8))
    assert get_error(join_with_code(solo_client, code)) == (410, "invite_expired")


def test_paired_user_cannot_join(owner_client, code):
    assert get_error(join_with_code(owner_client, code)) == (409, "already_paired")


def test_paired_user_cannot_invite(owner_client):
    assert get_error(owner_client.post("/couples")) == (409, "already_paired")


def test_regenerating_revokes_the_old_code(inviter_client, solo_client, code):
    create_code(inviter_client)
    assert get_error(join_with_code(solo_client, code)) == (404, "invite_not_found")


def test_joining_revokes_the_joiners_own_code(solo_client, code):
    own_code = create_code(solo_client)
    assert join_with_code(solo_client, code).json()["partner"]["displayName"] == "Alex"
    assert get_error(join_with_code(ApiClient(make_user()), own_code)) == (404, "invite_not_found")


def test_lookups_and_joins_share_one_rate_limit(solo_client, code):
    for _ in range(15):
        solo_client.get("/couples/invites/wrong")
    assert get_error(join_with_code(solo_client, code)) == (429, "throttled")


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_joins_succeeds(code):
    joins = [partial(join_with_code, ApiClient(make_user()), code) for _ in range(2)]
    assert sorted(response.status_code for response in run_concurrently(*joins)) == [200, 404]


@pytest.mark.django_db(transaction=True)
def test_users_who_join_each_other_at_once_form_one_couple(inviter_client, solo_client, code):
    responses = run_concurrently(
        partial(join_with_code, solo_client, code),
        partial(join_with_code, inviter_client, create_code(solo_client)),
    )
    assert [response.status_code for response in responses].count(200) == 1

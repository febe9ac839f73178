from collections import Counter
from functools import partial
from random import Random
from uuid import uuid4

import pytest

from evenkeel.moments.models import Moment
from evenkeel.moments.selectors import draw_moment
from evenkeel.moments.services import create_moment, delete_moment
from testing.concurrency import run_concurrently


def add_moment(user):
    return create_moment(user=user, id=uuid4(), couple_id=user.current_couple_id, text="Snow").id


def request_draw(client, **parameters):
    return client.get("/moments/draw", parameters).json()["moment"]


def list_draw_indexes():
    return sorted(Moment.objects.values_list("draw_index", flat=True))


def test_empty_jar_draws_nothing_from_another_couple(owner, stranger_client):
    add_moment(owner)

    assert request_draw(stranger_client) is None


def test_solo_user_draws_nothing(solo_client):
    assert request_draw(solo_client) is None


def test_previous_moment_is_not_drawn_again(owner, partner_client):
    previous_id, other_id = add_moment(owner), add_moment(owner)

    drawn_ids = {request_draw(partner_client, previousId=previous_id)["id"] for _ in range(12)}

    assert drawn_ids == {str(other_id)}


def test_only_moment_is_drawn_again(owner, owner_client):
    moment_id = add_moment(owner)

    assert request_draw(owner_client, previousId=moment_id)["id"] == str(moment_id)


def test_draws_are_uniform_after_deletes(owner, monkeypatch):
    generator = Random(1)
    monkeypatch.setattr("evenkeel.moments.selectors.SystemRandom", lambda: generator)
    moment_ids = [add_moment(owner) for _ in range(7)]
    for moment_id in moment_ids[:3]:
        delete_moment(user=owner, moment_id=moment_id)

    draw_counts = Counter(draw_moment(viewer=owner).id for _ in range(400))

    assert draw_counts == pytest.approx(dict.fromkeys(moment_ids[3:], 100), abs=25)


@pytest.mark.parametrize("deleted_index", [0, 1, 2])
def test_delete_leaves_no_gap_in_draw_indexes(owner, deleted_index):
    moment_ids = [add_moment(owner) for _ in range(3)]

    delete_moment(user=owner, moment_id=moment_ids[deleted_index])

    assert list_draw_indexes() == [0, 1]


@pytest.mark.django_db(transaction=True)
def test_concurrent_writes_leave_no_gap_in_draw_indexes(owner, partner):
    first_id, _, last_id = [add_moment(owner) for _ in range(3)]

    run_concurrently(
        partial(delete_moment, user=owner, moment_id=first_id),
        partial(delete_moment, user=owner, moment_id=last_id),
        partial(add_moment, owner),
        partial(add_moment, partner),
    )

    assert list_draw_indexes() == [0, 1, 2]

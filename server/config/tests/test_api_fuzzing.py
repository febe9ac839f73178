"""Schemathesis calls every operation of openapi.yaml as a paired user who has used every feature.

FUZZING_EXAMPLE_COUNT selects a long run, which adds boundary values and has a random seed.
"""

import os
from unittest.mock import patch

import pytest
import schemathesis
import time_machine
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.db import connection
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from evenkeel.core.rate_limits import get_limiter
from evenkeel.privacy.tests.helpers import list_archives, post_leave, roll_back_changes
from testing.factories import PASSWORD
from testing.scenario import build_full_couple, make_marked_client

LONG_RUN_EXAMPLE_COUNT = int(os.environ.get("FUZZING_EXAMPLE_COUNT", "0"))
LONG_RUN = {"generation": {"max-examples": LONG_RUN_EXAMPLE_COUNT, "database": "none"}}
SHORT_RUN = {
    "seed": 1,
    "generation": {"max-examples": 8, "database": "none"},
    "phases": {"coverage": {"enabled": False}},
}
CURRENT_TIME = "2026-03-11T16:00:00Z"
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
# A path's first segment, and what the scenario's kinds of that resource end with.
KIND_SUFFIXES_BY_RESOURCE = {
    "answers": "answer",
    "archives": "archive",
    "date-ideas": "date_idea",
    "entries": "entry",
    "feelings": "feeling",
    "gratitude": "gratitude",
    "help-requests": "request",
    "moments": "moment",
    "pacts": ("pact", "proposal"),
    "stories": "story",
    "surprise-cards": "card",
    "thank-yous": "thank_you",
    "todos": "todo",
}


def load_schema():
    options = LONG_RUN if LONG_RUN_EXAMPLE_COUNT else SHORT_RUN
    config = schemathesis.Config.from_dict({"suppress-health-check": ["all"], **options})
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)
    schema.config.generation.update(with_security_parameters=False)
    schema.app = WSGIHandler()
    return schema


schema = load_schema()


@pytest.fixture(scope="module")
def members(django_db_setup, django_db_blocker):
    """The caller, who also has the archive of an earlier couple, and their partner."""
    with django_db_blocker.unblock(), roll_back_changes(), time_machine.travel(CURRENT_TIME):
        client = make_marked_client("Alex")
        _, leaver = build_full_couple(client, make_marked_client("Kim"))
        post_leave(leaver.client, leaver.couple)
        caller, partner = build_full_couple(client, make_marked_client("Sam"))
        caller.record_ids |= {
            "archive": list_archives(client)[0]["id"],
            "archived_photo": leaver.record_ids["moment"],
            "archived_image": leaver.record_ids["story"],
        }
        yield caller, partner


@pytest.fixture(scope="module", autouse=True)
def _keep_connection_open():
    """Django closes the connection around each request, which would end the transaction."""
    with patch.object(connection, "close_if_unusable_or_obsolete"):
        yield


def list_known_values(path, caller, partner):
    """Return, by parameter or field name, the values that get a request past its lookups."""
    suffixes = KIND_SUFFIXES_BY_RESOURCE.get(path.split("/")[3], ())
    records = [*caller.record_ids.items(), *partner.record_ids.items()]
    return {
        "id": [record_id for kind, record_id in records if kind.endswith(suffixes)],
        "record": [caller.record_ids["archived_photo"], caller.record_ids["archived_image"]],
        "coupleId": [str(caller.couple.id)],
        "ownerUserId": [str(caller.user.id), str(partner.user.id)],
        "entryId": [partner.record_ids["entry"], partner.record_ids["hidden_entry"]],
        "pactId": [caller.record_ids["pact"], partner.record_ids["proposal"]],
        "replacesId": [caller.record_ids["gratitude"]],
        "date": [str(caller.get_date(day_offset)) for day_offset in (0, 1, 3, -3)],
        "revision": [1, 2],
        "timezone": ["Pacific/Kiritimati", "Etc/GMT+12"],
        "email": [caller.user.email],
        "password": [PASSWORD],
    }


def substitute_known_values(values, known_values, data):
    """Replace generated values with known ones, four times out of five."""
    if isinstance(values, dict):
        for name in values:
            if known_values.get(name):
                values[name] = data.draw(st.sampled_from([*known_values[name] * 4, values[name]]))


@pytest.mark.django_db
@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
@schema.parametrize()
@schema.given(data=st.data())
def test_response_conforms_to_the_schema(case, data, members):
    get_limiter.cache_clear()
    known_values = list_known_values(case.path, *members)
    substitute_known_values(case.path_parameters, known_values, data)
    substitute_known_values(case.body, known_values | {"id": []}, data)
    with roll_back_changes():
        response = case.call(headers={"Authorization": f"Bearer {members[0].client.token}"})
    case.validate_response(response, checks=CHECKS)

from typing import Any, NamedTuple

import pytest
from django.urls import URLResolver, get_resolver, resolve

from evenkeel.privacy.tests.access_scenario import CURRENT, ENDED, ROLES, AccessScenario, Authorship
from evenkeel.privacy.tests.access_table import ACCESS_TABLE, OK, Access

pytestmark = pytest.mark.django_db


class Case(NamedTuple):
    """A row of the table, applied to the records of one `authorship`."""

    authorship: Authorship
    request_line: str
    access: Access
    body: Any = None

    def __str__(self):
        return f"{self.request_line} of {self.authorship.author} with {self.authorship.partner}"

    def build_expected_statuses(self):
        access, authorship = self.access, self.authorship
        author, partner = access.ended if authorship.has_ended else (access.author, access.partner)
        return dict.fromkeys(ROLES, access.outsider) | {
            authorship.author: author,
            authorship.partner: partner,
            "stranger": access.solo or access.outsider,
            "anonymous": access.anonymous,
        }


CURRENT_CASES = [Case(CURRENT, *row) for row in ACCESS_TABLE]
ENDED_CASES = [
    case._replace(authorship=authorship)
    for case in CURRENT_CASES
    if case.access.ended
    for authorship in ENDED
]


@pytest.fixture(scope="module")
def scenario(module_media_directory):
    return AccessScenario()


@pytest.fixture(scope="module", params=CURRENT_CASES + ENDED_CASES, ids=str)
def case(request):
    return request.param


@pytest.fixture(scope="module")
def responses(scenario, case):
    return {
        role: scenario.send_request(
            role=role, request_line=case.request_line, body=case.body, authorship=case.authorship
        )
        for role in ROLES
    }


def list_operations(patterns, prefix=""):
    for pattern in patterns:
        route = prefix + str(pattern.pattern)
        if isinstance(pattern, URLResolver):
            yield from list_operations(pattern.url_patterns, route)
        elif view_class := getattr(pattern.callback, "view_class", None):
            methods = ["get", "post", "put", "patch", "delete"]
            yield from ((method, route) for method in methods if hasattr(view_class, method))
        else:
            yield "get", route


def test_table_has_every_route_and_method(scenario):
    requests = [scenario.build_request(case.request_line, CURRENT) for case in CURRENT_CASES]
    tested_operations = {(method, resolve(path.split("?")[0]).route) for method, path in requests}
    assert tested_operations == set(list_operations(get_resolver().url_patterns))


def test_leak_check_detects_another_couples_records(scenario):
    request = {"request_line": "GET /moments"}
    _, text = scenario.send_request(role="owner", body=None, authorship=CURRENT, **request)
    forbidden_texts = scenario.list_forbidden_texts(role="former_partner", **request)
    owner = scenario.members[CURRENT]
    expected = {owner.build_marker("moment"), owner.record_ids["moment"]}
    assert expected <= {forbidden for forbidden in forbidden_texts if forbidden in text}


def test_each_role_gets_its_status(case, responses):
    statuses = {role: OK if status < 300 else status for role, (status, _) in responses.items()}
    assert statuses == case.build_expected_statuses()


def test_no_response_holds_a_record_hidden_from_its_caller(scenario, case, responses):
    leaks = [
        (role, forbidden)
        for role, (_, text) in responses.items()
        for forbidden in scenario.list_forbidden_texts(role=role, request_line=case.request_line)
        if forbidden in text
    ]
    assert leaks == []

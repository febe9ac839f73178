"""An API client that validates every response against the OpenAPI schema."""

import re
from functools import cache

from django.test import TestCase
from drf_spectacular.generators import SchemaGenerator
from jsonschema import Draft202012Validator, FormatChecker
from rest_framework.test import APIClient

from evenkeel.accounts.sessions import start_session

API_PREFIX = "/api/v1"


class ApiClient(APIClient):
    """Signed in as `user`. Paths omit /api/v1, bodies are JSON, and on-commit callbacks run."""

    default_format = "json"

    def __init__(self, user=None):
        super().__init__()
        self.user = user
        if user:
            self.token = start_session(user=user)
            self.credentials(HTTP_AUTHORIZATION=f"Bearer {self.token}")

    def generic(self, method, path, *args, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            response = super().generic(method, API_PREFIX + path, *args, **kwargs)
        validate_response(method, response)
        return response


def get_error(response):
    """Return the status and the first error's code, such as `(409, "couple_ended")`."""
    return response.status_code, response.json()["errors"][0]["code"]


def get_invalid_fields(response):
    assert response.status_code == 400
    return {error["attr"] for error in response.json()["errors"]}


def validate_response(method, response):
    if response.status_code >= 400:
        validate_json(response.json(), {"$ref": "#/components/schemas/Error"})
        return
    declared_responses = find_operation(method, response.resolver_match.route)["responses"]
    assert str(response.status_code) in declared_responses
    if response.get("Content-Type") == "application/json":
        content = declared_responses[str(response.status_code)]["content"]
        validate_json(response.json(), content["application/json"]["schema"])


@cache
def find_operation(method, route):
    paths = {erase_parameters(path): item for path, item in build_openapi()["paths"].items()}
    return paths[erase_parameters(f"/{route}")][method.lower()]


def erase_parameters(path):
    return re.sub(r"<.+?>|\{.+?\}", "*", path)


def validate_json(value, schema):
    root_schema = {**schema, "components": build_openapi()["components"]}
    Draft202012Validator(root_schema, format_checker=FormatChecker()).validate(value)


@cache
def build_openapi():
    return SchemaGenerator(urlconf="config.urls").get_schema(public=True)

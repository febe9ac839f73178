"""The API's one error shape: `{type, errors: [{code, detail, attr}]}`."""

from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent
from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import Error
from rest_framework.exceptions import APIException

from evenkeel.core.camel_case import camelize_name
from evenkeel.core.database import replace_broken_connections


class DomainError(APIException):
    """A refusal by a product rule. The app maps the stable `code` to its own wording."""

    def __init__(self, code: str, detail: str, *, status: int = 409) -> None:
        super().__init__(detail, code)
        self.code = code
        self.status_code = status


class ErrorHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, OperationalError):
            replace_broken_connections()
            return DomainError("database_unavailable", "Repeat the request later.", status=503)
        if isinstance(exc, RequestDataTooBig | TooManyFieldsSent | TooManyFilesSent):
            return DomainError("body_too_large", "The request has too much data.", status=400)
        return super().convert_known_exceptions(exc)


class ErrorFormatter(ExceptionFormatter):
    def get_errors(self) -> list[Error]:
        return [
            Error(error.code, error.detail, error.attr and camelize_name(error.attr))
            for error in super().get_errors()
        ]


def render_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = {"code": "not_found", "detail": "No route has this path.", "attr": None}
    return JsonResponse({"type": "client_error", "errors": [error]}, status=404)

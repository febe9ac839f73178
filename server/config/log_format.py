"""Logging that holds no user text, token or invite code."""

import logging
import re
import traceback
from typing import Any

# Django logs the path of every 5xx response.
INVITE_PATH_PATTERN = re.compile(r"(/join/|/couples/invites/).+")


class RedactingFormatter(logging.Formatter):
    """Prints an exception's type and stack without its message, which may quote user input."""

    def format(self, record: logging.LogRecord) -> str:
        # Celery also interpolates a failed task's exception into the line itself.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": "[redacted]"}
        return INVITE_PATH_PATTERN.sub(r"\1[redacted]", super().format(record))

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        _, exception, stack = exc_info
        return "".join([*traceback.format_tb(stack), type(exception).__qualname__])


def build_logging(*, formatter_class: str) -> dict[str, Any]:
    line_format = "%(asctime)s %(levelname)s %(name)s %(message)s"
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"line": {"class": formatter_class, "format": line_format}},
        "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "line"}},
        "root": {"handlers": ["console"], "level": "WARNING"},
        # Below these levels both log request paths, and a path can hold an invite code.
        "loggers": {"django.request": {"level": "ERROR"}, "uvicorn.access": {"level": "WARNING"}},
    }

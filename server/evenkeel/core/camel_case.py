"""JSON has camelCase keys on the wire and snake_case keys in Python."""

from functools import lru_cache
from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel, underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser
from rest_framework.renderers import JSONRenderer

MAX_JSON_BYTES = 64 * 1024


@lru_cache(maxsize=1024)
def camelize_name(name: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, name))


def camelize_keys(value: Any) -> Any:
    """The library's `camelize` for plain JSON values, without a regex match per key."""
    if isinstance(value, dict):
        return {camelize_name(key): camelize_keys(item) for key, item in value.items()}
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value


class CamelCaseRenderer(JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> Any:
        return super().render(camelize_keys(data), *args, **kwargs)


class BoundedJSONParser(JSONParser):
    def parse(self, stream: IO[Any], *args: Any, **kwargs: Any) -> Any:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise ParseError(f"The body exceeds {MAX_JSON_BYTES} bytes.", "body_too_large")
        try:
            return underscoreize(super().parse(BytesIO(body), *args, **kwargs))
        except RecursionError as error:
            raise ParseError("The body is nested too deeply.") from error

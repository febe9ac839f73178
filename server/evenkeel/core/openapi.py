"""drf-spectacular hooks for what every operation has in common."""

from typing import Any

from drf_spectacular.plumbing import get_lib_doc_excludes

from evenkeel.core.camel_case import camelize_name
from evenkeel.core.serializers import AttributeSerializer, EditSerializer, Serializer
from evenkeel.core.views import ApiView, PublicView

ERROR_SCHEMA = {
    "type": "object",
    "required": ["type", "errors"],
    "properties": {
        "type": {"type": "string", "enum": ["validation_error", "client_error", "server_error"]},
        "errors": {
            "type": "array",
            "items": {
                "type": "object",
                "required": ["code", "detail", "attr"],
                "properties": {
                    "code": {"type": "string"},
                    "detail": {"type": "string"},
                    "attr": {"type": ["string", "null"]},
                },
            },
        },
    },
}
ERROR_RESPONSE = {
    "description": "The request was refused or failed.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}


def apply_api_conventions(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Give every operation the error response and camelCase query parameters."""
    result["components"]["schemas"]["Error"] = ERROR_SCHEMA
    result["components"]["responses"] = {"Error": ERROR_RESPONSE}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["4XX"] = {"$ref": "#/components/responses/Error"}
            for parameter in operation.get("parameters", []):
                if parameter["in"] == "query":
                    parameter["name"] = camelize_name(parameter["name"])
    return result


def list_undocumented_base_classes() -> list[type]:
    """Return the classes whose docstrings their subclasses' descriptions must not inherit."""
    library_classes = get_lib_doc_excludes()  # type: ignore[no-untyped-call]
    return [*library_classes, ApiView, PublicView, Serializer, AttributeSerializer, EditSerializer]

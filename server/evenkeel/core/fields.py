"""Model fields that are encrypted at rest. Their values cannot be filtered or ordered by."""

import json
from typing import TYPE_CHECKING, Any

from django.db import models

from evenkeel.core.encryption import decrypt_bytes, encrypt_bytes

# Django's fields are generic only in the type stubs.
if TYPE_CHECKING:
    TextField = models.TextField[str, str]
    AnyField = models.Field[Any, Any]
else:
    TextField = models.TextField
    AnyField = models.Field


class EncryptedTextField(TextField):
    def get_prep_value(self, value: Any) -> str | None:
        return None if value is None else encrypt_bytes(value.encode()).decode()

    def from_db_value(self, value: str | None, *args: Any) -> str | None:
        return None if value is None else decrypt_bytes(value).decode()


class EncryptedJSONField(AnyField):
    def get_internal_type(self) -> str:
        return "TextField"

    def get_prep_value(self, value: Any) -> str | None:
        return None if value is None else encrypt_bytes(json.dumps(value).encode()).decode()

    def from_db_value(self, value: str | None, *args: Any) -> Any:
        return None if value is None else json.loads(decrypt_bytes(value))

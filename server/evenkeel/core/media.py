"""Photos, recordings and images: encrypted at rest and served only by authenticated routes."""

from functools import partial
from typing import IO, Any
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import Storage, default_storage
from django.db import models, transaction
from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from django.utils.deconstruct import deconstructible
from rest_framework.exceptions import NotFound

from evenkeel.core.database import release_database_connection
from evenkeel.core.encryption import decrypt_bytes, encrypt_bytes


@deconstructible
class EncryptedStorage(Storage):
    """Encrypts files on their way to the configured storage backend. They have no URL."""

    def _save(self, name: str, content: IO[bytes]) -> str:
        content.seek(0)
        return default_storage.save(name, ContentFile(encrypt_bytes(content.read())))

    def _open(self, name: str, mode: str = "rb") -> "ContentFile[bytes]":
        with default_storage.open(name) as stored_file:
            return ContentFile(decrypt_bytes(stored_file.read()), name=name)

    def exists(self, name: str) -> bool:
        return default_storage.exists(name)

    def delete(self, name: str) -> None:
        default_storage.delete(name)


def generate_file_name(record: models.Model, uploaded_name: str) -> str:
    return f"{record._meta.app_label}/{uuid4().hex}"


class EncryptedFileField(models.FileField):
    """A file on `EncryptedStorage`, under a random name."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.update(storage=EncryptedStorage(), upload_to=generate_file_name)
        super().__init__(**kwargs)


def build_media_response(file: FieldFile, *, content_type: str) -> HttpResponse:
    """Return the decrypted `file`, or 404 for an empty field. The caller authorizes the viewer."""
    if not file:
        raise NotFound
    release_database_connection()  # A slow download must not occupy the pool.
    with file.open("rb") as content:
        headers = {"Cache-Control": "private, no-store"}
        return HttpResponse(content.read(), content_type=content_type, headers=headers)


def delete_files_on_commit(*files: FieldFile) -> None:
    for file in files:
        if file.name:
            transaction.on_commit(partial(file.storage.delete, file.name))

"""Re-encrypts stored values and files with the first of ENCRYPTION_KEYS.

Each one is replaced atomically, and skipped if it already uses that key, so a run may be
interrupted and may overlap with requests.
"""

import os
from pathlib import Path
from typing import Any

from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage, default_storage
from django.db import transaction
from django.db.models import Model, TextField, Value
from django.db.models.functions import Cast

from evenkeel.core.encryption import reencrypt_bytes
from evenkeel.privacy.rows import iterate_rows


def rotate_values(*, model: type[Model], field_name: str) -> int:
    """Return the number of values that were re-encrypted."""
    # The cast to a plain text field bypasses the field's own decryption and encryption.
    records = model._default_manager.annotate(ciphertext=Cast(field_name, TextField()))
    rows = records.filter(ciphertext__isnull=False).values("pk", "ciphertext")
    rotated_count = 0
    for row in iterate_rows(rows, ordering=["pk"]):
        if new_ciphertext := reencrypt_bytes(row["ciphertext"]):
            # Matching the old ciphertext keeps an edit that was made since the read.
            unchanged_record = records.filter(pk=row["pk"], ciphertext=row["ciphertext"])
            rotated_count += unchanged_record.update(**{field_name: Value(new_ciphertext.decode())})
    return rotated_count


def rotate_files(*, model: type[Model], field_name: str) -> int:
    """Return the number of files that were re-encrypted. Their names stay the same."""
    rows = model._default_manager.exclude(**{field_name: ""}).values("pk")
    return sum(
        _rotate_file(model, row["pk"], field_name) for row in iterate_rows(rows, ordering=["pk"])
    )


@transaction.atomic
def _rotate_file(model: type[Model], record_id: Any, field_name: str) -> bool:
    # The row lock delays a concurrent delete, whose file this would otherwise write again.
    record = model._default_manager.select_for_update(no_key=True).filter(pk=record_id)
    file_name = record.values_list(field_name, flat=True).first()
    if not file_name or not default_storage.exists(file_name):
        return False
    with default_storage.open(file_name) as stored_file:
        new_ciphertext = reencrypt_bytes(stored_file.read())
    if new_ciphertext:
        _replace_file(file_name, new_ciphertext)
    return new_ciphertext is not None


def _replace_file(file_name: str, content: bytes) -> None:
    """An object store overwrites atomically. A file system needs a rename for that."""
    if not isinstance(default_storage, FileSystemStorage):
        with default_storage.open(file_name, "wb") as stored_file:
            stored_file.write(content)
        return
    temporary_name = default_storage.save(f"{file_name}.tmp", ContentFile(content))
    temporary_path = Path(default_storage.path(temporary_name))
    try:
        with temporary_path.open("ab") as temporary_file:
            os.fsync(temporary_file)
        temporary_path.replace(default_storage.path(file_name))
    finally:
        temporary_path.unlink(missing_ok=True)

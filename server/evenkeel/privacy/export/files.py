"""The files of a user's export. Their content is read only as it is consumed."""

import json
from collections.abc import Iterable, Iterator
from pathlib import Path

from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import Q

from evenkeel.accounts.models import User
from evenkeel.core.camel_case import camelize_keys
from evenkeel.core.media import EncryptedStorage
from evenkeel.privacy.export.rules import ENTRY_RULE, EXPORT_RULES, MEDIA_PATH_BY_FIELD, ExportRule
from evenkeel.privacy.export.spreadsheet import encode_entries_csv
from evenkeel.privacy.export.streaming import ZipMember
from evenkeel.privacy.rows import Row, iterate_rows, list_file_fields

README_PATH = Path(__file__).with_name("README.txt")


def list_export_files(*, user: User) -> Iterator[ZipMember]:
    yield ZipMember("README.txt", [README_PATH.read_bytes()])
    entries = _iterate_own_rows(ENTRY_RULE, user)
    yield ZipMember("entries.csv", encode_entries_csv(entries, zone=user.calendar_zone))
    for rule in EXPORT_RULES:
        yield ZipMember(f"{rule.name}.json", _encode_json_array(_iterate_json_objects(rule, user)))
        yield from _list_media_files(rule, user)


def _iterate_own_rows(rule: ExportRule, user: User) -> Iterator[Row]:
    is_own = Q()
    for field_name in rule.user_fields:
        is_own |= Q(**{field_name: user.id})
    rows = rule.model._default_manager.filter(is_own).values(*rule.list_columns())
    return iterate_rows(rows, ordering=rule.ordering)


def _iterate_json_objects(rule: ExportRule, user: User) -> Iterator[Row]:
    """A file field's value becomes the file's path in the ZIP, or None."""
    media_fields = _list_media_fields(rule)
    for row in _iterate_own_rows(rule, user):
        paths = {name: _build_media_path(row, name) if row[name] else None for name in media_fields}
        yield camelize_keys(row | paths)


def _encode_json_array(objects: Iterable[Row]) -> Iterator[bytes]:
    """Write one object per line."""
    yield b"["
    for index, value in enumerate(objects):
        separator = ",\n" if index else "\n"
        yield (separator + json.dumps(value, cls=DjangoJSONEncoder, ensure_ascii=False)).encode()
    yield b"\n]\n"


def _list_media_files(rule: ExportRule, user: User) -> Iterator[ZipMember]:
    for field_name in _list_media_fields(rule):
        for row in _iterate_own_rows(rule, user):
            if row[field_name] and (content := _read_media_file(row[field_name])):
                yield ZipMember(_build_media_path(row, field_name), [content])


def _read_media_file(file_name: str) -> bytes | None:
    """Return None for a file that was deleted after its row was read."""
    try:
        return bytes(EncryptedStorage().open(file_name).read())
    except FileNotFoundError:
        return None


def _list_media_fields(rule: ExportRule) -> list[str]:
    return [name for name in list_file_fields(rule.model) if name not in rule.omitted_fields]


def _build_media_path(row: Row, field_name: str) -> str:
    return MEDIA_PATH_BY_FIELD[field_name].format(date=row["created_at"].date(), id=row["id"])

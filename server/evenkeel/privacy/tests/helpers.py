import json
from contextlib import contextmanager
from io import BytesIO
from zipfile import ZipFile

from asgiref.sync import async_to_sync
from django.apps import apps
from django.db import transaction

from evenkeel.core.media import EncryptedStorage
from evenkeel.privacy.rows import list_file_fields
from testing.factories import PASSWORD

PASSWORD_PROOF = {"password": PASSWORD}


def post_leave(client, couple):
    return client.post("/couples/leave", {"coupleId": couple.id})


def list_archives(client):
    return client.get("/archives").json()["results"]


def get_archive_path(client):
    return f"/archives/{list_archives(client)[0]['id']}"


@async_to_sync
async def read_zip(response):
    """Return the content of each file in a streamed ZIP, by path."""
    zip_file = ZipFile(BytesIO(b"".join([chunk async for chunk in response])))
    return {path: zip_file.read(path) for path in zip_file.namelist()}


def download_export(client):
    return read_zip(client.post("/me/export", PASSWORD_PROOF))


def export_records(client, name):
    return json.loads(download_export(client)[f"{name}.json"])


def list_product_models():
    models = apps.get_models(include_auto_created=True)
    return [model for model in models if model._meta.app_config.name.startswith("evenkeel.")]


def read_all_rows():
    """Return every decrypted row, by model."""
    return {model: list(model.objects.order_by("pk").values()) for model in list_product_models()}


def read_referenced_files():
    """Return the decrypted content of each file that a row names, by name."""
    return {
        row[field_name]: EncryptedStorage().open(row[field_name]).read()
        for model, rows in read_all_rows().items()
        for field_name in list_file_fields(model)
        for row in rows
        if row[field_name]
    }


def read_stored_files(directory):
    paths = [path for path in directory.rglob("*") if path.is_file()]
    return {path.relative_to(directory).as_posix(): path.read_bytes() for path in paths}


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)

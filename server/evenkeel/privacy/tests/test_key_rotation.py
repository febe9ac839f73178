from io import StringIO
from pathlib import Path
from unittest.mock import patch

import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command

from evenkeel.core.encryption import reencrypt_bytes
from evenkeel.moments.tests.helpers import build_image, post_moment
from evenkeel.privacy.key_rotation import rotate_values
from evenkeel.privacy.tests.helpers import read_all_rows, read_referenced_files, read_stored_files
from evenkeel.todos.models import Todo

NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def data_before_rotation(members, settings):
    """Makes NEW_KEY the first key, and returns the decrypted rows and files."""
    settings.ENCRYPTION_KEYS = [NEW_KEY, *settings.ENCRYPTION_KEYS]
    return read_data()


def read_data():
    return read_all_rows(), read_referenced_files()


def run_rotation():
    output = StringIO()
    call_command("rotate_encryption_keys", stdout=output)
    return output.getvalue()


def interrupt_rotation():
    with (
        patch.object(Path, "replace", side_effect=KeyboardInterrupt),
        pytest.raises(KeyboardInterrupt),
    ):
        run_rotation()


def test_everything_is_readable_without_the_old_key(data_before_rotation, settings):
    run_rotation()
    settings.ENCRYPTION_KEYS = [NEW_KEY]
    assert read_data() == data_before_rotation


def test_second_run_finds_nothing_to_do(data_before_rotation):
    run_rotation()
    assert run_rotation().endswith("Re-encrypted 0 values and files.\n")


def test_everything_is_readable_after_an_interruption(data_before_rotation):
    interrupt_rotation()
    assert read_data() == data_before_rotation


def test_interruption_leaves_no_temporary_file(data_before_rotation, media_directory):
    interrupt_rotation()
    assert read_stored_files(media_directory).keys() == read_referenced_files().keys()


def test_interrupted_rotation_can_be_completed(data_before_rotation, settings):
    interrupt_rotation()
    run_rotation()
    settings.ENCRYPTION_KEYS = [NEW_KEY]
    assert read_data() == data_before_rotation


def test_concurrent_edit_is_kept(data_before_rotation, monkeypatch):
    def edit_then_reencrypt(ciphertext):
        Todo.objects.update(title="Edited")
        return reencrypt_bytes(ciphertext)

    monkeypatch.setattr("evenkeel.privacy.key_rotation.reencrypt_bytes", edit_then_reencrypt)
    rotate_values(model=Todo, field_name="title")
    assert {todo.title for todo in Todo.objects.all()} == {"Edited"}


def test_file_in_another_storage_backend_is_rotated(owner_client, settings):
    photo_path = post_moment(owner_client, photo=build_image()).json()["photoPath"]
    expected = owner_client.get(photo_path).content
    settings.ENCRYPTION_KEYS = [NEW_KEY, *settings.ENCRYPTION_KEYS]
    run_rotation()
    settings.ENCRYPTION_KEYS = [NEW_KEY]
    assert owner_client.get(photo_path).content == expected


def test_missing_old_key_is_reported(solo, settings):
    settings.ENCRYPTION_KEYS = [NEW_KEY]
    with pytest.raises(CommandError, match=r"decrypts accounts\.User\.display_name"):
        run_rotation()

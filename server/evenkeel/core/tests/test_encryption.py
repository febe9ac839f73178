import pytest
from cryptography.fernet import Fernet, InvalidToken
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection
from django.db.models.fields.files import FieldFile

from evenkeel.core.media import EncryptedFileField, build_media_response, delete_files_on_commit
from testing.factories import make_user

NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def stored_file():
    field = EncryptedFileField()
    return FieldFile(None, field, field.storage.save("photo", ContentFile(b"private marker")))


def test_text_and_json_are_ciphertext_in_the_database(db):
    make_user("private marker", interests=["private marker"])
    with connection.cursor() as cursor:
        cursor.execute("SELECT display_name, interests FROM accounts_user")
        assert "private marker" not in "".join(cursor.fetchone())


def test_older_key_still_decrypts(solo, settings):
    settings.ENCRYPTION_KEYS = [NEW_KEY, *settings.ENCRYPTION_KEYS]
    solo.refresh_from_db()
    assert solo.display_name == "Robin"


def test_wrong_key_raises(solo, settings):
    settings.ENCRYPTION_KEYS = [NEW_KEY]
    with pytest.raises(InvalidToken):
        solo.refresh_from_db()


def test_file_is_ciphertext_in_the_storage(stored_file):
    assert b"private marker" not in default_storage.open(stored_file.name).read()


def test_media_response_is_decrypted(stored_file):
    assert build_media_response(stored_file, content_type="image/png").content == b"private marker"


def test_file_is_deleted_only_after_commit(db, stored_file, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        delete_files_on_commit(stored_file)
        assert default_storage.exists(stored_file.name)
    assert not default_storage.exists(stored_file.name)

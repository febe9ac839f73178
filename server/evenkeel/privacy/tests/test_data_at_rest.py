"""Runs the backup and restore commands of docs/deployment.md on the test database."""

import logging
import os
import re
import shutil
import subprocess

import pytest
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg.conninfo import make_conninfo

from config.log_format import RedactingFormatter
from evenkeel.core.encryption import decrypt_bytes
from evenkeel.privacy.tests.helpers import (
    PASSWORD_PROOF,
    download_export,
    post_leave,
    read_all_rows,
    read_referenced_files,
    read_stored_files,
)
from testing.factories import PASSWORD
from testing.scenario import MARKER, build_full_couple, make_marked_client

# pg_dump sees only committed rows.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def members(media_directory, caplog):
    caplog.set_level(logging.INFO)
    alex, sam = build_full_couple(make_marked_client("Alex"), make_marked_client("Sam"))
    download_export(alex.client)
    post_leave(sam.client, sam.couple)
    return alex, sam


@pytest.fixture
def run_documented_commands(media_directory, tmp_path):
    """Returns a function that runs the first shell block under a heading of the page."""
    page = (settings.BASE_DIR.parent / "docs" / "deployment.md").read_text()
    database = connection.settings_dict
    parameters = {
        name.lower(): database[name] or None for name in ("HOST", "PORT", "USER", "PASSWORD")
    }
    environment = os.environ | {
        "DATABASE_URL": make_conninfo(dbname=database["NAME"], **parameters),
        "MEDIA_DIRECTORY": str(media_directory),
        "BACKUP_DIRECTORY": str(tmp_path),
    }

    def run_commands(heading):
        script = re.search(rf"# {heading}\n.*?```sh\n(.*?)```", page, re.DOTALL)[1]
        subprocess.run(["sh", "-euc", script], env=environment, check=True)

    return run_commands


def find_secrets(text, members):
    secrets = [MARKER, PASSWORD, *(member.client.token for member in members)]
    return [secret for secret in secrets if secret.lower() in text.lower()]


def test_database_dump_has_no_marker(members, alex, run_documented_commands, tmp_path):
    run_documented_commands("Backup")
    dump = subprocess.check_output(
        ["pg_restore", "--file=-", tmp_path / "database.dump"], text=True
    )
    assert all(record_id in dump for record_id in alex.record_ids.values())
    assert find_secrets(dump, members) == []


def test_media_directory_holds_only_encrypted_files_of_records(members, media_directory):
    stored_files = read_stored_files(media_directory)
    decrypted_files = {name: decrypt_bytes(content) for name, content in stored_files.items()}
    assert decrypted_files == read_referenced_files() != {}
    assert find_secrets(str(stored_files), members) == []


def test_logs_have_no_marker(members, alex, caplog):
    alex.client.post("/entries", {"title": MARKER * 100, "minutes": MARKER})
    alex.client.post("/me/delete", PASSWORD_PROOF)
    records = caplog.get_records("setup") + caplog.records
    log_text = "\n".join(RedactingFormatter().format(record) for record in records)
    assert "purge_deleted_account" in log_text
    assert find_secrets(log_text, members) == []


def test_restored_backup_is_readable(members, run_documented_commands, media_directory):
    expected = read_all_rows(), read_referenced_files()
    run_documented_commands("Backup")
    call_command("flush", interactive=False)
    shutil.rmtree(media_directory)
    run_documented_commands("Restore")
    assert (read_all_rows(), read_referenced_files()) == expected

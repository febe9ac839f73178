from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage

from evenkeel.accounts.models import User
from evenkeel.privacy.purge import PLACEHOLDER_USER_ID
from evenkeel.privacy.tasks import dispatch_pending_purges, purge_deleted_account
from evenkeel.privacy.tests.helpers import (
    PASSWORD_PROOF,
    download_export,
    export_records,
    get_archive_path,
    post_leave,
    read_all_rows,
    read_referenced_files,
    read_stored_files,
)
from testing.entries import list_entries
from testing.pacts import complete_occurrence

# These refer to the purged user or their records, and lose that reference.
FILES_WITH_REFERENCES = {
    "profile.json",
    "couples.json",
    "help-requests.json",
    "pacts.json",
    "pact-skips.json",
    "feeling-replies.json",
    "thank-yous.json",
}


def delete_and_purge(member):
    assert member.client.post("/me/delete", PASSWORD_PROOF).status_code == 204


def read_database_text():
    return str(list(read_all_rows().values())).lower()


def test_no_row_names_the_user(sam):
    delete_and_purge(sam)
    text = read_database_text()
    identifiers = [str(sam.user.id), sam.user.email, sam.user.display_name.lower()]
    assert [identifier for identifier in identifiers if identifier in text] == []


def test_no_record_story_or_date_idea_remains(sam):
    delete_and_purge(sam)
    text = read_database_text()
    assert [kind for kind, record_id in sam.record_ids.items() if record_id in text] == []


def test_only_remaining_text_is_the_task_that_the_partner_logged(sam):
    delete_and_purge(sam)
    text = read_database_text()
    kinds = [kind for kind in [*sam.record_ids, "reply"] if sam.build_marker(kind) in text]
    assert kinds == ["done_request"]


def test_title_written_into_the_partners_pact_is_erased(alex, sam):
    pact_path = f"/pacts/{alex.record_ids['pact']}"
    sam.client.patch(pact_path, {"title": "reworded by sam"})
    alex.client.patch(pact_path, {"time": "09:00"})
    assert "reworded by sam" in read_database_text()
    delete_and_purge(sam)
    assert "reworded by sam" not in read_database_text()


def test_only_the_partners_files_remain(sam, media_directory):
    delete_and_purge(sam)
    file_names = read_stored_files(media_directory).keys()
    assert file_names == read_referenced_files().keys()
    # One photo with its thumbnail, and two spoken answers.
    assert sorted(name.split("/")[0] for name in file_names) == ["moments"] * 2 + ["questions"] * 2


def test_partners_independent_records_are_unchanged(alex, sam):
    files_before = download_export(alex.client)
    delete_and_purge(sam)
    files_after = download_export(alex.client)
    changed_paths = {path for path in files_before if files_before[path] != files_after[path]}
    assert changed_paths == FILES_WITH_REFERENCES


@pytest.mark.parametrize(
    "kind",
    ["open_request", "done_request", "proposal", "pact", "paused_pact", "reply", "thank_you"],
)
def test_partners_text_that_refers_to_the_user_survives(alex, sam, kind):
    delete_and_purge(sam)
    assert alex.build_marker(kind).encode() in b"".join(download_export(alex.client).values())


def test_partners_skip_that_the_user_took_survives(alex, sam):
    delete_and_purge(sam)
    assert len(export_records(alex.client, "pact-skips")) == 2


def test_partners_entry_for_the_users_pact_survives(alex, sam):
    pact = alex.client.get(f"/pacts/{sam.record_ids['pact']}").json()
    entry_id = complete_occurrence(alex.client, pact, alex.get_date(1)).json()["id"]
    [entry] = [entry for entry in list_entries(alex.client) if entry["id"] == entry_id]
    delete_and_purge(sam)
    assert entry in list_entries(alex.client)


def test_records_leave_a_former_partners_archive(alex, sam):
    post_leave(sam.client, sam.couple)
    delete_and_purge(sam)
    moments = alex.client.get(f"{get_archive_path(alex.client)}/moments").json()["results"]
    assert [moment["id"] for moment in moments] == [alex.record_ids["moment"]]


def test_only_the_placeholder_remains_after_both_purges(alex, sam, media_directory):
    delete_and_purge(sam)
    delete_and_purge(alex)
    assert [row["id"] for rows in read_all_rows().values() for row in rows] == [PLACEHOLDER_USER_ID]
    assert read_stored_files(media_directory) == {}


def test_interrupted_purge_completes_on_the_next_run(sam, media_directory):
    with patch.object(FileSystemStorage, "delete", side_effect=OSError):
        delete_and_purge(sam)
    assert User.objects.filter(id=sam.user.id).exists()
    dispatch_pending_purges()
    assert not User.objects.filter(id=sam.user.id).exists()
    assert read_stored_files(media_directory).keys() == read_referenced_files().keys()


def test_task_ignores_an_account_that_was_not_deleted(sam):
    expected = read_all_rows()
    purge_deleted_account(user_id=sam.user.id)
    assert read_all_rows() == expected

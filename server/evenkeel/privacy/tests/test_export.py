import csv
from io import StringIO
from os import urandom

import pytest

from evenkeel.privacy.export.spreadsheet import escape_formulas
from evenkeel.privacy.export.streaming import MIN_CHUNK_BYTES, ZipMember, stream_zip
from evenkeel.privacy.tests.helpers import PASSWORD_PROOF, download_export, export_records
from testing.api import get_error
from testing.entries import log_entry

FORMULA_TITLE = '=SUM(1,2), the "big" shop 🧺'


def read_csv_rows(client):
    text = download_export(client)["entries.csv"].decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def read_export_text(client):
    return b"".join(download_export(client).values()).decode(errors="replace")


def test_wrong_password_is_refused(solo_client):
    response = solo_client.post("/me/export", {"password": "wrong"})
    assert get_error(response) == (400, "wrong_password")


def test_every_authored_text_is_exported(alex):
    text = read_export_text(alex.client)
    authored_kinds = {*alex.record_ids, "reply"} - {"story", "date_idea"}
    assert {kind for kind in authored_kinds if alex.build_marker(kind) not in text} == set()


def test_no_credential_is_exported(alex):
    text = read_export_text(alex.client)
    session = alex.user.sessions.get()
    credentials = [alex.user.password, session.token_digest, session.push_token]
    assert [credential for credential in credentials if credential in text] == []


def test_moment_names_its_photo(alex):
    [moment] = export_records(alex.client, "moments")
    expected = alex.client.get(f"/moments/{moment['id']}/photo").content
    assert download_export(alex.client)[moment["photo"]] == expected


def test_answer_names_its_recording(alex):
    answer = export_records(alex.client, "answers")[0]
    expected = alex.client.get(f"/answers/{answer['id']}/audio").content
    assert download_export(alex.client)[answer["audio"]] == expected


def test_json_has_the_exact_title(solo_client):
    log_entry(solo_client, title=FORMULA_TITLE)
    assert export_records(solo_client, "entries")[0]["title"] == FORMULA_TITLE


def test_csv_has_the_title_as_text(solo_client):
    log_entry(solo_client, title=FORMULA_TITLE)
    assert read_csv_rows(solo_client)[0]["Title"] == f"'{FORMULA_TITLE}"


def test_csv_has_local_times(solo_client):
    log_entry(solo_client, doneAt="2026-03-11T02:30:00Z")
    assert read_csv_rows(solo_client)[0]["Done at (America/New_York)"] == "2026-03-10 22:30"


def test_csv_starts_with_a_byte_order_mark(solo_client):
    assert download_export(solo_client)["entries.csv"].startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+1 load", "'+1 load"),
        ("-2", "'-2"),
        ("@home", "'@home"),
        ("\uff1d1", "'\uff1d1"),
        ("Dishes;=1+1", "Dishes;'=1+1"),
        ("Dishes\n =1+1", "Dishes\n' =1+1"),
        ("Drop-off; 1+1", "Drop-off; 1+1"),
    ],
)
def test_only_a_possible_formula_is_escaped(text, expected):
    assert escape_formulas(text) == expected


def test_batches_hold_each_entry_once_in_order(solo_client, monkeypatch):
    monkeypatch.setattr("evenkeel.privacy.rows.BATCH_SIZE", 2)
    days = ["03-10", "02-01", "03-09", "03-09", "03-09", "02-20"]
    entries = [log_entry(solo_client, doneAt=f"2026-{day}T16:00:00Z") for day in days]
    entries.sort(key=lambda entry: (entry["doneAt"], entry["id"]))
    exported_ids = [entry["id"] for entry in export_records(solo_client, "entries")]
    assert exported_ids == [entry["id"] for entry in entries]


def test_response_is_asynchronous_so_that_asgi_does_not_buffer_it(solo_client):
    assert solo_client.post("/me/export", PASSWORD_PROOF).is_async


def test_first_chunk_is_sent_before_a_member_is_fully_read():
    parts = iter([urandom(MIN_CHUNK_BYTES) for _ in range(10)])
    next(stream_zip([ZipMember("large", parts)]))
    assert len(list(parts)) >= 8

"""Entries as a CSV file that spreadsheets open as plain text and numbers."""

import codecs
import csv
import re
from collections.abc import Iterable, Iterator
from io import StringIO
from zoneinfo import ZoneInfo

from evenkeel.privacy.rows import Row

# A cell starts at the value's start and, in a spreadsheet that splits on other delimiters, after
# a semicolon, tab or line break. The escapes are the full-width forms of = + - @.
FORMULA_START = re.compile(r'(^|[;\t\r\n])(?=[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20])')


def encode_entries_csv(entries: Iterable[Row], *, zone: ZoneInfo) -> Iterator[bytes]:
    yield codecs.BOM_UTF8  # Without it, Excel decodes the file in a legacy code page.
    yield _encode_line(
        [f"Done at ({zone.key})", "Title", "Minutes", "Area", "Tag", "Source", "Hidden", "Week"]
    )
    for entry in entries:
        yield _encode_line(
            [
                entry["done_at"].astimezone(zone).strftime("%Y-%m-%d %H:%M"),
                escape_formulas(entry["title"]),
                entry["minutes"],
                entry["area"],
                entry["tag"],
                entry["source"],
                "yes" if entry["is_title_hidden"] else "no",
                entry["week_key"],
            ]
        )


def escape_formulas(text: str) -> str:
    return FORMULA_START.sub(r"\1'", text)


def _encode_line(values: list[object]) -> bytes:
    line = StringIO()
    csv.writer(line, quoting=csv.QUOTE_NONNUMERIC).writerow(values)
    return line.getvalue().encode()

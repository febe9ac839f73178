"""Access to the TOML files in `data/`."""

import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(relative_path: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"))

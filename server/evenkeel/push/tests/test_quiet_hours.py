import json
from datetime import datetime, time
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from evenkeel.push.quiet_hours import delay_past_quiet_hours

# The app's implementation is tested against the same file.
CASES = json.loads(Path(__file__).with_name("quiet_hours_cases.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_delivery_time(case):
    delivery_time = delay_past_quiet_hours(
        datetime.fromisoformat(case["instant"]),
        quiet_start=time.fromisoformat(case["quietStart"]),
        quiet_end=time.fromisoformat(case["quietEnd"]),
        zone=ZoneInfo(case["timezone"]),
    )
    assert delivery_time == datetime.fromisoformat(case["expected"])

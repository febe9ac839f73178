import logging

import pytest

from config.log_format import RedactingFormatter


@pytest.mark.parametrize("path_prefix", ["/join/", "/api/v1/couples/invites/"])
def test_server_error_line_omits_the_invite_code(path_prefix):
    record = logging.makeLogRecord(
        {"msg": "%s: %s", "args": ("Service Unavailable", f"{path_prefix}ABC 234")}
    )
    assert RedactingFormatter().format(record) == f"Service Unavailable: {path_prefix}[redacted]"

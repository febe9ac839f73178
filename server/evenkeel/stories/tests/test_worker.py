import os
import subprocess
import sys
import time
from contextlib import contextmanager
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

import pytest
from celery import Celery
from django.db import connection

from evenkeel.stories.selectors import STORY_DELAY
from evenkeel.stories.tasks import dispatch_due_stories
from evenkeel.stories.tests.helpers import list_statuses, list_stories, log_last_week

TIMEOUT_SECONDS = 120


@contextmanager
def run_process(arguments, **options):
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield
        finally:
            process.kill()


def wait_until(is_met):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_met():
        assert time.monotonic() < deadline, f"Condition not met within {TIMEOUT_SECONDS} s"
        time.sleep(0.2)


def build_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres://"))
    return f"postgres://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@pytest.fixture
def broker_url():
    # pytest's own temporary paths exceed the length limit of a socket path on macOS.
    with TemporaryDirectory() as directory:
        socket_path = f"{directory}/redis.sock"
        with run_process(
            ["redis-server", "--port", "0", "--unixsocket", socket_path], cwd=directory
        ):
            wait_until(lambda: os.access(socket_path, os.F_OK))
            yield f"redis+socket://{socket_path}"


@pytest.fixture
def worker(transactional_db, broker_url, settings):
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": build_test_database_url(),
        "REDIS_URL": broker_url.replace("redis+socket", "unix"),
        "CELERY_BROKER_URL": broker_url,
    }
    arguments = [sys.executable, "-m", "celery", "--app=config", "worker", "--pool=solo"]
    with run_process(arguments, env=environment, cwd=settings.BASE_DIR):
        yield Celery(broker=broker_url, set_as_current=False, fixups=[])


def test_real_worker_writes_the_story(worker, owner_client):
    log_last_week(owner_client, entry_count=5, age=STORY_DELAY)

    worker.send_task(dispatch_due_stories.name)
    wait_until(lambda: list_statuses(owner_client) == ["ready"])

    assert 80 <= len(list_stories(owner_client)[0]["text"].split()) <= 140

"""A module builds the full couple once. Each test gets its own copy of the rows and files."""

import shutil

import pytest
import time_machine
from django.test import override_settings

from evenkeel.privacy.tests.helpers import roll_back_changes
from testing.scenario import build_full_couple, make_marked_client


def store_media_in(directory):
    backend = "django.core.files.storage.FileSystemStorage"
    return override_settings(
        STORAGES={"default": {"BACKEND": backend, "OPTIONS": {"location": directory}}}
    )


@pytest.fixture(scope="module", autouse=True)
def _set_current_time():
    """Noon on a Wednesday in New York, so that no day or week ends during a module."""
    with time_machine.travel("2026-03-11T16:00:00Z"):
        yield


@pytest.fixture(scope="module")
def module_media_directory(django_db_setup, django_db_blocker, tmp_path_factory):
    """Opens a transaction and a media directory that last until the module's last test."""
    directory = tmp_path_factory.mktemp("media")
    with django_db_blocker.unblock(), roll_back_changes(), store_media_in(directory):
        yield directory


@pytest.fixture(scope="module")
def module_members(module_media_directory):
    return build_full_couple(make_marked_client("Alex"), make_marked_client("Sam"))


@pytest.fixture
def media_directory(tmp_path):
    with store_media_in(tmp_path / "media"):
        yield tmp_path / "media"


@pytest.fixture
def members(db, module_members, module_media_directory, media_directory):
    shutil.copytree(module_media_directory, media_directory)
    return module_members


@pytest.fixture
def alex(members):
    return members[0]


@pytest.fixture
def sam(members):
    return members[1]

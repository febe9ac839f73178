from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from evenkeel.stories.generation import GeneratedStory
from evenkeel.stories.tasks import dispatch_due_stories
from evenkeel.stories.tests.helpers import list_stories, log_last_week


@pytest.fixture
def monday(time_machine):
    """Moves the clock to a Monday at 06:00 in New York."""
    time_machine.move_to(datetime(2026, 1, 12, 11, tzinfo=UTC))
    return time_machine


@pytest.fixture
def generate_story(monkeypatch):
    """Replaces the engines, which take half a second per story."""
    content = GeneratedStory(
        title="A week", text="It went well.", image=b"1", thumbnail=b"2", share_image=b"3"
    )
    mock = Mock(return_value=content)
    monkeypatch.setattr("evenkeel.stories.tasks.generate_story", mock)
    return mock


@pytest.fixture
def story_path(monday, generate_story, owner_client):
    log_last_week(owner_client)
    dispatch_due_stories()
    return f"/stories/{list_stories(owner_client)[0]['id']}"

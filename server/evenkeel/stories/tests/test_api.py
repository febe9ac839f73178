import pytest
from django.core.files.storage import default_storage

from evenkeel.stories.models import WeeklyStory
from evenkeel.stories.tasks import dispatch_due_stories
from evenkeel.stories.tests.helpers import list_stories


def test_new_story_is_private(story_path, partner_client):
    assert partner_client.get(story_path).json()["visibility"] == "private"


def test_new_story_is_announced(story_path, partner_client):
    [item] = partner_client.get("/unread-items").json()["results"]
    assert f"/stories/{item['itemId']}" == story_path


def test_partner_sees_the_shared_label(story_path, owner_client, partner_client):
    owner_client.put(f"{story_path}/visibility", {"visibility": "shared"})
    assert partner_client.get(story_path).json()["visibility"] == "shared"


def test_shared_story_is_not_public(story_path, owner_client, stranger_client):
    owner_client.put(f"{story_path}/visibility", {"visibility": "shared"})
    assert stranger_client.get(f"{story_path}/share-image").status_code == 404


@pytest.mark.parametrize(
    ("route", "expected_content"), [("image", b"1"), ("thumbnail", b"2"), ("share-image", b"3")]
)
def test_each_image_has_its_route(story_path, owner_client, route, expected_content):
    assert owner_client.get(f"{story_path}/{route}").content == expected_content


def test_delete_removes_the_story_for_the_caller_only(story_path, owner_client, partner_client):
    owner_client.delete(story_path)
    assert (len(list_stories(owner_client)), len(list_stories(partner_client))) == (0, 1)


def test_content_is_erased_when_both_delete(story_path, owner_client, partner_client):
    file_names = [file.name for file in WeeklyStory.objects.get().files]
    owner_client.delete(story_path)
    partner_client.delete(story_path)
    assert WeeklyStory.objects.get().text == ""
    assert not any(map(default_storage.exists, file_names))


def test_deleted_story_is_not_generated_again(
    story_path, owner_client, partner_client, generate_story
):
    owner_client.delete(story_path)
    partner_client.delete(story_path)
    dispatch_due_stories()
    assert generate_story.call_count == 1

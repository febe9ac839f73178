import pytest

from evenkeel.privacy.tests.helpers import (
    export_records,
    get_archive_path,
    list_archives,
    post_leave,
)


@pytest.fixture
def archive_path(alex, sam):
    post_leave(sam.client, sam.couple)
    return get_archive_path(alex.client)


def test_archive_has_four_sections(alex, archive_path):
    [archive] = list_archives(alex.client)
    assert archive["sections"] == ["moments", "gratitude", "thank-yous", "stories"]


def test_leaver_has_no_archive(sam, archive_path):
    assert list_archives(sam.client) == []


def test_empty_archive_is_not_listed(couple, owner_client, partner_client):
    post_leave(partner_client, couple)
    assert list_archives(owner_client) == []


@pytest.mark.parametrize(
    ("section", "kind"),
    [
        ("moments", "moment"),
        ("gratitude", "gratitude"),
        ("thank-yous", "thank_you"),
        ("stories", "story"),
    ],
)
def test_section_holds_both_partners_records(alex, sam, archive_path, section, kind):
    records = alex.client.get(f"{archive_path}/{section}").json()["results"]
    assert {record["id"] for record in records} == {alex.record_ids[kind], sam.record_ids[kind]}


@pytest.mark.parametrize("path_template", ["/moments/{moment}/photo", "/stories/{story}/image"])
def test_archive_serves_the_same_image(alex, sam, path_template):
    image_path = path_template.format(**sam.record_ids)
    expected = alex.client.get(image_path).content
    post_leave(sam.client, sam.couple)
    response = alex.client.get(get_archive_path(alex.client) + image_path)
    assert (response["Content-Type"], response.content) == ("image/jpeg", expected)


def test_deleted_story_does_not_return(alex, sam):
    alex.client.delete(f"/stories/{alex.record_ids['story']}")
    post_leave(sam.client, sam.couple)
    assert "stories" not in list_archives(alex.client)[0]["sections"]


def test_leavers_new_name_does_not_reach_the_archive(alex, sam, archive_path):
    sam.client.patch("/me", {"displayName": "Call me"})
    assert list_archives(alex.client)[0]["partnerName"].startswith("Sam")


def test_hidden_archive_is_unreadable(alex, archive_path):
    alex.client.delete(archive_path)
    assert list_archives(alex.client) == []
    assert alex.client.get(f"{archive_path}/moments").status_code == 404


def test_both_authors_can_export_after_the_archive_is_hidden(members, alex, archive_path):
    alex.client.delete(archive_path)
    texts = [export_records(member.client, "moments")[0]["text"] for member in members]
    assert texts == [member.build_marker("moment") for member in members]

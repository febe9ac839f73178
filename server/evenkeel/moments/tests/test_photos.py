from datetime import timedelta
from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.utils.timezone import now
from PIL import ExifTags, Image

from evenkeel.couples.services import end_couple
from evenkeel.moments.models import Moment
from evenkeel.moments.photos import ACCEPTED_FORMATS, MAX_PHOTO_BYTES
from evenkeel.moments.tests.helpers import build_image, encode_image, patch_moment, post_moment
from testing.api import get_error

RED = pytest.approx((255, 0, 0), abs=12)
JPEG_SIGNATURE = b"\xff\xd8\xff"


def build_phone_photo(image_format):
    """Return a photo with orientation 6 (rotate clockwise), a GPS position and a comment."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (42.0, 21.0, 36.0)}
    return build_image(image_format, exif=exif.tobytes(), comment="At home", xmp=b"<xmp/>")


def download_image(client, path):
    return Image.open(BytesIO(client.get(path).content))


def list_file_names():
    return list(Moment.objects.values_list("photo", "thumbnail").get())


@pytest.fixture
def moment(owner_client):
    return post_moment(owner_client, photo=build_phone_photo("JPEG")).json()


@pytest.mark.parametrize("client_name", ["owner_client", "partner_client"])
def test_rotated_jpeg_is_upright_eight_days_later(moment, client_name, request, time_machine):
    time_machine.move_to(now() + timedelta(days=8))

    image = download_image(request.getfixturevalue(client_name), moment["photoPath"])

    assert (image.size, image.getpixel((70, 10))) == ((80, 120), RED)


def test_rotated_heic_is_upright(owner_client):
    moment = post_moment(owner_client, photo=build_phone_photo("HEIF")).json()

    image = download_image(owner_client, moment["photoPath"])

    assert (image.size, image.getpixel((70, 10))) == ((80, 120), RED)


def test_jpeg_with_a_damaged_exif_tag_is_upright(owner_client):
    rational_latitude_tag = bytes.fromhex("0002 0005 00000003")
    text_latitude_tag = bytes.fromhex("0002 0002 00000003")
    content = build_phone_photo("JPEG")
    assert rational_latitude_tag in content
    damaged_content = content.replace(rational_latitude_tag, text_latitude_tag)

    moment = post_moment(owner_client, photo=damaged_content).json()

    assert download_image(owner_client, moment["photoPath"]).size == (80, 120)


@pytest.mark.parametrize("path_field", ["photoPath", "thumbnailPath"])
class TestMediaRoute:
    def test_image_has_no_metadata(self, moment, partner_client, path_field):
        image = download_image(partner_client, moment[path_field])

        assert [marker for marker, _ in image.applist] == ["APP0"]

    def test_stranger_gets_404(self, moment, stranger_client, path_field):
        assert stranger_client.get(moment[path_field]).status_code == 404

    def test_anonymous_caller_gets_401(self, moment, anonymous_client, path_field):
        assert anonymous_client.get(moment[path_field]).status_code == 401

    def test_partner_who_left_gets_404(self, moment, partner_client, couple, path_field):
        end_couple(leaver=partner_client.user, couple_id=couple.id)

        assert partner_client.get(moment[path_field]).status_code == 404

    def test_removed_photo_is_404(self, moment, owner_client, path_field):
        patch_moment(owner_client, moment, photo=None)

        assert owner_client.get(moment[path_field]).status_code == 404

    def test_replaced_photo_has_a_new_path(self, moment, owner_client, path_field):
        edited_moment = patch_moment(owner_client, moment, photo=build_image()).json()

        assert edited_moment[path_field] not in (None, moment[path_field])


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_accepted_format_is_served_as_jpeg(owner_client, image_format):
    moment = post_moment(owner_client, photo=build_image(image_format)).json()

    assert download_image(owner_client, moment["photoPath"]).format == "JPEG"


def test_large_photo_is_resized(owner_client):
    moment = post_moment(owner_client, photo=build_image(size=(4032, 3024))).json()

    assert download_image(owner_client, moment["photoPath"]).size == (2048, 1536)
    assert download_image(owner_client, moment["thumbnailPath"]).size == (640, 480)


def test_transparent_pixels_become_white(owner_client):
    moment = post_moment(owner_client, photo=encode_image(Image.new("RGBA", (8, 8)), "PNG")).json()

    assert download_image(owner_client, moment["photoPath"]).getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b'<svg xmlns="http://www.w3.org/2000/svg"/>', build_image("TIFF")],
    ids=["empty", "PDF", "SVG", "TIFF"],
)
def test_unsupported_file_is_refused(owner_client, content):
    assert get_error(post_moment(owner_client, photo=content)) == (400, "invalid_photo")


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_truncated_image_is_refused(owner_client, image_format):
    content = build_image(image_format)[:-60]

    assert get_error(post_moment(owner_client, photo=content)) == (400, "invalid_photo")


def test_file_above_the_byte_limit_is_refused(owner_client):
    content = build_image().ljust(MAX_PHOTO_BYTES + 1, b"\0")

    assert get_error(post_moment(owner_client, photo=content)) == (400, "photo_too_large")


@pytest.mark.parametrize("size", [(10_000, 6_001), (14_000, 14_000)])
def test_image_above_the_pixel_limit_is_refused(owner_client, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert get_error(post_moment(owner_client, photo=content)) == (400, "photo_too_large")


def test_refused_replacement_leaves_the_moment_unchanged(moment, owner_client):
    patch_moment(owner_client, moment, photo=b"not an image")

    assert owner_client.get("/moments").json()["results"] == [moment]


def test_text_edit_keeps_the_photo(moment, owner_client):
    edited_moment = patch_moment(owner_client, moment, text="Second snow").json()

    assert edited_moment["photoPath"] == moment["photoPath"]


def test_late_upload_does_not_restore_a_removed_photo(moment, owner_client):
    upload_time = (now() - timedelta(hours=1)).isoformat()
    patch_moment(owner_client, moment, photo=None)

    response = patch_moment(owner_client, moment, photo=build_image(), editedAt=upload_time)

    assert response.json()["photoPath"] is None


def test_files_are_encrypted_at_rest(moment):
    contents = [default_storage.open(name).read() for name in list_file_names()]

    assert [JPEG_SIGNATURE in content for content in contents] == [False, False]


def test_replacement_deletes_the_previous_files(moment, owner_client):
    file_names = list_file_names()

    patch_moment(owner_client, moment, photo=build_image())

    assert [default_storage.exists(name) for name in file_names] == [False, False]


def test_delete_removes_the_files(moment, owner_client):
    file_names = list_file_names()

    owner_client.delete(f"/moments/{moment['id']}")

    assert [default_storage.exists(name) for name in file_names] == [False, False]

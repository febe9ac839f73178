from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def build_image(image_format="JPEG", *, size=(120, 80), **save_options):
    """Return an encoded image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    return encode_image(image, image_format, **save_options)


def encode_image(image, image_format, **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def post_moment(client, **fields):
    defaults = {"id": uuid4(), "coupleId": client.user.current_couple_id, "text": "First snow"}
    return _send_fields(client.post, "/moments", defaults | fields)


def patch_moment(client, moment, **fields):
    return _send_fields(client.patch, f"/moments/{moment['id']}", fields)


def _send_fields(send_request, path, fields):
    if fields.get("photo") is None:
        return send_request(path, fields)
    upload = SimpleUploadedFile("photo.jpg", fields["photo"], "image/jpeg")
    return send_request(path, fields | {"photo": upload}, format="multipart")

"""Converts an uploaded photo to upright sRGB JPEGs without metadata."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from evenkeel.core.errors import DomainError

MAX_PHOTO_BYTES = 20 * 1024 * 1024
MAX_PHOTO_PIXELS = 60_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")
FULL_SIZE_BOUNDS = (2048, 2048)
THUMBNAIL_BOUNDS = (640, 640)
JPEG_QUALITY = 85

register_heif_opener()


class PhotoTooLargeError(DomainError):
    def __init__(self) -> None:
        message = f"The photo exceeds {MAX_PHOTO_BYTES} bytes or {MAX_PHOTO_PIXELS} pixels."
        super().__init__("photo_too_large", message, status=400)


@dataclass(frozen=True)
class EncodedPhoto:
    full_size: bytes
    thumbnail: bytes
    aspect_ratio: float


def encode_photo(content: bytes) -> EncodedPhoto:
    """Answer 400 `photo_too_large` or `invalid_photo` if `content` is not an acceptable image."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    try:
        return _encode_both_sizes(_convert_to_srgb(_decode_upright(content)))
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise PhotoTooLargeError from error
    # Decoders report damaged data with many exception types, and the app would retry a 500 forever.
    except Exception as error:
        message = f"The photo is not a complete image in one of {', '.join(ACCEPTED_FORMATS)}."
        raise DomainError("invalid_photo", message, status=400) from error


def _encode_both_sizes(image: Image.Image) -> EncodedPhoto:
    aspect_ratio = image.width / image.height
    full_size = _encode_jpeg(image)
    image.thumbnail(THUMBNAIL_BOUNDS)
    return EncodedPhoto(full_size, _encode_jpeg(image), aspect_ratio)


def _decode_upright(content: bytes) -> Image.Image:
    image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise Image.DecompressionBombError(f"The image exceeds {MAX_PHOTO_PIXELS} pixels.")
    image.thumbnail(FULL_SIZE_BOUNDS, reducing_gap=1)
    image.load()
    # The pixels are intact at this point, so damaged EXIF data is no reason to refuse the photo.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new white image, which has no metadata and no transparency."""
    rgba_image = image.convert("RGBA")
    rgb_image = Image.new("RGB", image.size, "white")
    rgb_image.paste(rgba_image, mask=rgba_image)
    if profile := image.info.get("icc_profile"):
        # A damaged or non-RGB profile leaves the colors as they are.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(rgb_image, BytesIO(profile), srgb_profile, inPlace=True)
    return rgb_image


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()

"""Converts an uploaded image to an upright JPEG without location data or other metadata."""

from io import BytesIO
from typing import NamedTuple

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from rest_framework.exceptions import ValidationError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_MEGAPIXELS = 52
MAX_PHOTO_SIZE = (4096, 4096)
MAX_THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 85
UPRIGHT_ORIENTATION = 1


class Photo(NamedTuple):
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def convert_photo(content: bytes) -> Photo:
    """Raise `ValidationError` for `file` unless `content` is a complete image within the limit."""
    try:
        image = _decode_image(content)
    except UnidentifiedImageError as error:
        message = "This file is not a JPEG, PNG or WebP photo, nor a PDF."
        raise ValidationError({"file": message}) from error
    except Image.DecompressionBombError as error:
        message = f"Choose a photo of at most {MAX_MEGAPIXELS} megapixels."
        raise ValidationError({"file": message}) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError({"file": "This photo is damaged or incomplete."}) from error
    thumbnail = image.copy()
    thumbnail.thumbnail(MAX_THUMBNAIL_SIZE)
    return Photo(_encode_jpeg(image), _encode_jpeg(thumbnail), image.width, image.height)


def _decode_image(content: bytes) -> Image.Image:
    """Return an upright RGB image whose only metadata is its colour profile."""
    source: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
        raise Image.DecompressionBombError(f"size {source.size} exceeds MAX_MEGAPIXELS")
    if source.mode == "I;16":
        # A plain conversion clips 16-bit values at 255 instead of scaling them.
        source = source.point(lambda value: value / 256).convert("L")
    source.thumbnail(MAX_PHOTO_SIZE)
    image = _copy_to_rgb(source)
    # `exif_transpose` re-encodes every EXIF tag and fails on a corrupt one, so it gets only this.
    image.getexif()[ExifTags.Base.Orientation] = _read_orientation(source)
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _read_orientation(source: Image.Image) -> int:
    try:
        return int(source.getexif()[ExifTags.Base.Orientation])
    except Exception:
        # Missing or corrupt EXIF data raises many error types, and the pixels are still usable.
        return UPRIGHT_ORIENTATION


def _copy_to_rgb(source: Image.Image) -> Image.Image:
    # JPEG has no alpha channel, so transparent pixels become white.
    image = Image.new("RGB", source.size, "white")
    image.paste(source, mask=source.convert("RGBA") if source.has_transparency_data else None)
    if source.mode in ("RGB", "RGBA"):
        image.info["icc_profile"] = source.info.get("icc_profile")
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return buffer.getvalue()

import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms
from rest_framework.exceptions import ValidationError

from wrenchline.attachments.photos import convert_photo
from wrenchline.attachments.tests.files import build_photo, encode_image


def open_converted(content):
    return Image.open(BytesIO(convert_photo(content).content))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "L"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("PNG", "RGB"), ("WEBP", "RGB")],
)
def test_accepted_image_becomes_a_jpeg_of_the_same_colour(image_format, mode):
    source = Image.new("RGB", (16, 16), (102, 102, 102)).convert(mode)

    image = open_converted(encode_image(source, image_format))

    assert image.format == "JPEG"
    assert image.getpixel((8, 8)) == pytest.approx((102, 102, 102), abs=2)


def test_sixteen_bit_grey_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (16, 16), 102 * 256), "PNG")

    assert open_converted(content).getpixel((8, 8)) == (102, 102, 102)


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG")

    assert open_converted(content).getpixel((8, 8)) == (255, 255, 255)


def test_exif_rotation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_converted(build_photo((800, 600), exif=exif)).size == (600, 800)


def test_location_is_removed_from_exif_xmp_and_comment():
    location = b"52.5200N 13.4050E"
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: location}
    content = build_photo(exif=exif, xmp=location, comment=location)

    photo = convert_photo(content)

    assert content.count(location) == 3
    assert location not in photo.content + photo.thumbnail_content


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert open_converted(build_photo(icc_profile=profile)).info["icc_profile"] == profile


def test_large_photo_is_scaled_down():
    assert open_converted(build_photo((8192, 1024))).size == (4096, 512)


@pytest.mark.parametrize("size", [(8000, 6501), (20000, 10000)])
def test_photo_past_the_pixel_limit_is_refused(size):
    content = encode_image(Image.new("1", size), "PNG")

    with pytest.raises(ValidationError, match="at most 52 megapixels"):
        convert_photo(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_photo_is_refused(image_format):
    content = build_photo(image_format=image_format)

    with pytest.raises(ValidationError, match="damaged or incomplete"):
        convert_photo(content[: len(content) // 2])


def test_other_image_format_is_refused():
    with pytest.raises(ValidationError, match="not a JPEG, PNG or WebP photo"):
        convert_photo(build_photo(image_format="TIFF"))


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_photo_with_corrupt_exif_is_kept():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone maker"})
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    generator = random.Random(8)
    pixel_counts = set()

    for _ in range(500):
        corrupt_exif = bytearray(exif.tobytes())
        for index in generator.sample(range(len(corrupt_exif)), 3):
            corrupt_exif[index] = generator.randrange(16)
        photo = convert_photo(build_photo((8, 6), exif=bytes(corrupt_exif)))
        pixel_counts.add(photo.width * photo.height)

    assert pixel_counts == {48}

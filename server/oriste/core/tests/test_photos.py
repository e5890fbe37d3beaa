import random

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image
from rest_framework.exceptions import ValidationError

from oriste.core.photos import MAX_PHOTO_BYTE_COUNT, process_photo
from oriste.core.tests.images import build_upload


def build_camera_upload(image_format="JPEG", size=(4032, 3024)):
    """Returns a photo with EXIF orientation 6 and GPS, whose stored left half is red."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (37.0, 58.0, 0.0)}
    return build_upload(image, image_format=image_format, exif=exif.tobytes(), comment=b"private")


def get_error_codes(upload):
    with pytest.raises(ValidationError) as error:
        process_photo(upload)
    return error.value.get_codes()


def test_camera_photo_is_turned_upright():
    image = Image.open(process_photo(build_camera_upload()).image)

    assert image.size == (1536, 2048)
    assert image.getpixel((768, 100)) == pytest.approx((255, 0, 0), abs=3)


def test_heif_photo_is_turned_upright_once():
    image = Image.open(process_photo(build_camera_upload("HEIF", size=(400, 300))).image)

    assert (image.format, image.size) == ("JPEG", (300, 400))


def test_photo_with_a_malformed_exif_tag_is_turned_upright():
    # Two tags: orientation 6, and XResolution stored as text instead of a rational.
    tags = bytes.fromhex("0002011200030000000100060000011a0002000000026100000000000000")

    photo = process_photo(build_upload(exif=b"Exif\0\0MM\0*\0\0\0\x08" + tags, dpi=(72, 72)))

    assert Image.open(photo.image).size == (48, 64)


def test_photo_and_thumbnail_have_no_metadata():
    photo = process_photo(build_camera_upload())

    for file in (photo.image, photo.thumbnail):
        assert [marker for marker, _ in Image.open(file).applist] == ["APP0"]


def test_thumbnail_keeps_the_aspect_ratio():
    assert Image.open(process_photo(build_camera_upload()).thumbnail).size == (360, 480)


def test_noisy_photo_stays_within_2_mb():
    noise = Image.frombytes("RGB", (2048, 2048), random.Random(1).randbytes(2048 * 2048 * 3))

    assert process_photo(build_upload(noise, quality=50)).image.size <= MAX_PHOTO_BYTE_COUNT


def test_transparent_pixels_become_white():
    upload = build_upload(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), image_format="PNG")

    assert Image.open(process_photo(upload).image).getpixel((4, 4)) == (255, 255, 255)


def test_text_file_named_jpg_is_refused():
    assert get_error_codes(SimpleUploadedFile("photo.jpg", b"plain text")) == ["photo_invalid"]


def test_truncated_jpeg_is_refused():
    content = build_camera_upload().read()

    assert get_error_codes(SimpleUploadedFile("photo.jpg", content[: len(content) // 2])) == ["photo_invalid"]


def test_file_over_2_mb_is_refused():
    assert get_error_codes(SimpleUploadedFile("photo.jpg", bytes(MAX_PHOTO_BYTE_COUNT + 1))) == ["photo_too_large"]


@pytest.mark.parametrize("edge", [6000, 20_000])
def test_huge_pixel_count_is_refused_from_the_header(edge):
    header = build_upload(Image.new("1", (edge, edge)), image_format="PNG").read(100)

    assert get_error_codes(SimpleUploadedFile("photo.png", header)) == ["photo_too_many_pixels"]

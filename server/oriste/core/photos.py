import hashlib
import struct
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from django.core.files.base import ContentFile, File
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener
from rest_framework.exceptions import ValidationError

MAX_PHOTO_BYTE_COUNT = 2 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 480
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
JPEG_QUALITIES = (85, 70, 50, 30)
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

register_heif_opener(thumbnails=False)


@dataclass(frozen=True)
class ProcessedPhoto:
    image: "ContentFile[bytes]"
    thumbnail: "ContentFile[bytes]"
    # SHA-256 of the uploaded bytes; identifies a repeated upload.
    digest: str


def process_photo(upload: "File[Any]") -> ProcessedPhoto:
    """Re-encodes `upload` as an upright JPEG without metadata. CPU-bound: call it outside account_transaction."""
    if upload.size > MAX_PHOTO_BYTE_COUNT:
        raise ValidationError(f"The photo exceeds {MAX_PHOTO_BYTE_COUNT} bytes.", code="photo_too_large")
    content = upload.read()
    image = decode_image(content)
    image_file = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return ProcessedPhoto(image=image_file, thumbnail=encode_jpeg(image), digest=hashlib.sha256(content).hexdigest())


def decode_image(content: bytes) -> Image.Image:
    """Returns upright RGB pixels, at most MAX_EDGE_PIXELS on the long edge, in an image that has no metadata."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            # Image.open reads only the header, so no pixel buffer exists yet.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            source.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            upright = apply_orientation(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ValidationError(f"The photo exceeds {MAX_PIXEL_COUNT} pixels.", code="photo_too_many_pixels") from error
    except (OSError, ValueError, SyntaxError, EOFError, IndexError, RuntimeError, struct.error) as error:
        raise ValidationError("The file is not a JPEG, PNG, WebP or HEIF image.", code="photo_invalid") from error
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def apply_orientation(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose also rewrites the EXIF block, which raises when any other tag is malformed.
    method = TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    return image if method is None else image.transpose(method)


def encode_jpeg(image: Image.Image) -> "ContentFile[bytes]":
    """Encodes `image` at the highest of JPEG_QUALITIES that fits in MAX_PHOTO_BYTE_COUNT."""
    for quality in JPEG_QUALITIES:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        if output.tell() <= MAX_PHOTO_BYTE_COUNT:
            return ContentFile(output.getvalue())
    raise ValidationError(f"The photo does not compress to {MAX_PHOTO_BYTE_COUNT} bytes.", code="photo_too_large")

from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def build_upload(image=None, *, color="steelblue", image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), color)).save(output, image_format, **save_options)
    return SimpleUploadedFile("photo.jpg", output.getvalue(), content_type="image/jpeg")

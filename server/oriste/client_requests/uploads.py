from collections.abc import Sequence
from typing import Any

from django.core.files.base import File
from rest_framework.exceptions import ErrorDetail, ValidationError

from oriste.client_requests.models import MAX_PHOTO_COUNT, ClientRequest, RequestPhoto
from oriste.client_requests.services import record_answer
from oriste.clients.models import ActivityKind
from oriste.core.errors import RuleError
from oriste.core.photos import process_photo
from oriste.core.staged_files import StagedFiles, keep_files, stage_files
from oriste.core.transactions import lock_row

LIMIT_REACHED = ErrorDetail(f"The request already has {MAX_PHOTO_COUNT} photos.", code="photo_limit_reached")


def add_photos(*, request: ClientRequest, uploads: Sequence["File[Any]"]) -> None:
    """Stores every acceptable upload, and then raises ValidationError that names the index of each refused one."""
    if request.is_past_expiry:
        raise RuleError("request_expired", "The request has expired.")
    errors_by_index: dict[int, Any] = {}
    photos_by_index: dict[int, RequestPhoto] = {}
    with stage_files() as files:
        # Decoding and the media store are slow, so they come before the account's lock.
        for index, upload in enumerate(uploads):
            try:
                photos_by_index[index] = store_files(files, request, upload)
            except ValidationError as error:
                errors_by_index[index] = error.detail
        errors_by_index |= {index: [LIMIT_REACHED] for index in attach_photos(request, photos_by_index)}
    if errors_by_index:
        raise ValidationError({"photos": {str(index): errors for index, errors in errors_by_index.items()}})


def store_files(files: StagedFiles, request: ClientRequest, upload: "File[Any]") -> RequestPhoto:
    """Returns an unsaved row whose files are in storage."""
    processed = process_photo(upload)
    image = files.save("request-photos", "jpg", processed.image)
    thumbnail = files.save("request-photos", "jpg", processed.thumbnail)
    return RequestPhoto(request=request, digest=processed.digest, image=image, thumbnail=thumbnail)


def attach_photos(request: ClientRequest, photos_by_index: dict[int, RequestPhoto]) -> list[int]:
    """Saves the photos that `request` lacks, and returns the indexes of those beyond MAX_PHOTO_COUNT."""
    excess_indexes = []
    with lock_row(request):
        digests = set(request.photos.values_list("digest", flat=True))
        previous_count = len(digests)
        for index, photo in photos_by_index.items():
            if photo.digest in digests:
                continue
            if len(digests) == MAX_PHOTO_COUNT:
                excess_indexes.append(index)
                continue
            photo.index = len(digests)
            keep_files(photo.image.name, photo.thumbnail.name)
            photo.save()
            digests.add(photo.digest)
        if new_count := len(digests) - previous_count:
            push_body = request.account.translate(
                el="Έστειλε 1 φωτογραφία" if new_count == 1 else f"Έστειλε {new_count} φωτογραφίες",
                en="Sent 1 photo" if new_count == 1 else f"Sent {new_count} photos",
            )
            record_answer(request, kind=ActivityKind.PHOTOS_RECEIVED, push_body=push_body, count=new_count)
    return excess_indexes

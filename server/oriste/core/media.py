import re
from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage
from django.db.models.fields.files import FieldFile
from django.http import HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse
from rest_framework.request import Request

from oriste.core.database import release_connection

CHUNK_BYTES = 256 * 1024
SINGLE_RANGE = re.compile(r"bytes=(?P<first>\d{1,18})-(?P<last>\d{1,18})?|bytes=-(?P<suffix_length>\d{1,18})")


def parse_range_header(header: str, size: int) -> range | None:
    """Returns the requested offsets (empty if unsatisfiable), or None if `header` is not a single byte range."""
    match = SINGLE_RANGE.fullmatch(header)
    if match is None:
        return None
    if match["suffix_length"]:
        return range(max(size - int(match["suffix_length"]), 0), size)
    stop = min(int(match["last"]) + 1, size) if match["last"] else size
    return range(int(match["first"]), stop)


async def stream_file(name: str, offsets: range) -> AsyncIterator[bytes]:
    file = await sync_to_async(default_storage.open)(name)
    with file:
        await sync_to_async(file.seek)(offsets.start)
        for offset in offsets[::CHUNK_BYTES]:
            yield await sync_to_async(file.read)(min(CHUNK_BYTES, offsets.stop - offset))


def build_media_response(request: HttpRequest | Request, file: FieldFile, content_type: str) -> HttpResponseBase:
    """Streams `file` with Range support. FileResponse ignores Range and, under ASGI, buffers the whole file."""
    size = file.size
    requested_offsets = parse_range_header(request.headers.get("Range", ""), size)
    if requested_offsets is not None and len(requested_offsets) == 0:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size}"})

    offsets = requested_offsets or range(size)
    headers = {"Accept-Ranges": "bytes", "Content-Length": str(len(offsets)), "Cache-Control": "private, no-store"}
    if requested_offsets:
        headers["Content-Range"] = f"bytes {offsets.start}-{offsets.stop - 1}/{size}"
    release_connection()
    return StreamingHttpResponse(
        stream_file(str(file.name), offsets), content_type, status=206 if requested_offsets else 200, headers=headers
    )

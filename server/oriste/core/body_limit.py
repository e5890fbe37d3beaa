import json
from typing import Any

from django.conf import settings

from oriste.core.errors import build_error_envelope


def get_max_body_bytes(path: str) -> int:
    limits = (limit for prefix, limit in settings.LARGE_BODY_PATHS.items() if path.startswith(prefix))
    return next(limits, settings.MAX_BODY_BYTES)


async def send_refusal(send: Any, status: int, code: str, detail: str) -> None:
    headers = [(b"content-type", b"application/json"), (b"connection", b"close")]
    await send({"type": "http.response.start", "status": status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(build_error_envelope(code, detail)).encode()})


def limit_body_size(application: Any) -> Any:
    """Wraps an ASGI application to refuse a request from its headers; Django would spool the whole body first."""

    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        headers = dict(scope["headers"])
        max_body_bytes = get_max_body_bytes(scope["path"])
        if b"transfer-encoding" in headers:
            await send_refusal(send, 411, "length_required", "The request needs a Content-Length header.")
        elif int(headers.get(b"content-length", 0)) > max_body_bytes:
            await send_refusal(send, 413, "request_too_large", f"The request body exceeds {max_body_bytes} bytes.")
        else:
            await application(scope, receive, send)

    return handle_request

"""The HTTP request that the transcriber and the language model share."""

from typing import Any

import httpx
from rest_framework.serializers import Serializer

from oriste.providers.tls import get_ssl_context

CONNECT_TIMEOUT_SEC = 5


class ModelError(Exception):
    """A model server was unreachable, refused the request or sent an unusable reply."""


def validate_reply(serializer_class: type[Serializer[Any]], reply: object) -> dict[str, Any]:
    """Returns the validated fields. The error names invalid fields but no content, which is personal data."""
    serializer = serializer_class(data=reply)
    if not serializer.is_valid():
        raise ModelError(f"The reply does not match {serializer_class.__name__}: {', '.join(serializer.errors)}")
    return dict(serializer.validated_data)


def post_model_request(url: str, *, api_key: str, timeout_sec: float, **content: Any) -> object:
    """Posts `content` (the body arguments of `httpx.post`) and returns the decoded JSON reply."""
    headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
    timeout = httpx.Timeout(timeout_sec, connect=CONNECT_TIMEOUT_SEC)
    try:
        response = httpx.post(url, headers=headers, timeout=timeout, verify=get_ssl_context(), **content)
    except httpx.HTTPError as error:
        raise ModelError(f"The request to the model server failed with {error!r}") from error
    if not response.is_success:
        raise ModelError(f"The model server answered with status {response.status_code}")
    try:
        return response.json()
    except ValueError as error:
        raise ModelError("The model server's reply is not JSON") from error

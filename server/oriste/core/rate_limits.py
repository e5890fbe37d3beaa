"""Fixed-window rate limits, counted in PostgreSQL because DRF's cache-based throttles are not atomic."""

from datetime import timedelta
from typing import cast

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from oriste.core.models import RateLimitWindow


def get_client_ip(request: HttpRequest | Request) -> str:
    return str(BaseThrottle().get_ident(cast(Request, request)))


def enforce_rate_limit(key: str, *, limit: int, window: timedelta) -> None:
    """Counts one request under `key`, and raises Throttled if `limit` is already reached in the current window."""
    now = timezone.now()
    key_digest = salted_hmac("rate_limit", key, algorithm="sha256").hexdigest()
    with transaction.atomic():
        counter, _ = RateLimitWindow.objects.select_for_update().get_or_create(
            key_digest=key_digest, defaults={"expires_at": now + window}
        )
        if counter.expires_at <= now:
            counter.request_count = 0
            counter.expires_at = now + window
        if counter.request_count >= limit:
            raise Throttled(wait=(counter.expires_at - now).total_seconds())
        counter.request_count += 1
        counter.save()

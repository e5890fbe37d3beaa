import math
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from urllib.parse import urlsplit
from uuid import UUID

import httpx
from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from oriste.providers.tls import get_ssl_context

SEND_TIMEOUT_SEC = 10
KANNEL_CALLBACK_USERNAME = "kannel"
KANNEL_CODING_UCS2 = 2
KANNEL_REPORT_DELIVERED = 1
KANNEL_REPORT_UNDELIVERED = 2
KANNEL_REPORT_REJECTED = 16
KANNEL_REPORT_MASK = KANNEL_REPORT_DELIVERED | KANNEL_REPORT_UNDELIVERED | KANNEL_REPORT_REJECTED


class SmsRefusedError(Exception):
    """The gateway did not take the message, so another attempt cannot duplicate it."""


class SmsOutcomeUnknownError(Exception):
    """The gateway may have taken the message, so it must not be submitted again."""


@dataclass(frozen=True)
class OutgoingSms:
    message_id: UUID
    from_number: str
    to_number: str
    body: str
    not_after: datetime | None = None


class SmsBackend(Protocol):
    def send(self, sms: OutgoingSms) -> None:
        """Submits `sms` whole, or raises SmsRefusedError or SmsOutcomeUnknownError."""


def get_sms_backend() -> SmsBackend:
    backend: SmsBackend = import_string(settings.SMS_BACKEND)()
    return backend


class KannelBackend:
    def send(self, sms: OutgoingSms) -> None:
        # The POST interface keeps the password and the text out of URLs, and so out of logs.
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": settings.KANNEL_USERNAME,
            "X-Kannel-Password": settings.KANNEL_PASSWORD,
            "X-Kannel-From": sms.from_number,
            "X-Kannel-To": sms.to_number,
            "X-Kannel-Coding": str(KANNEL_CODING_UCS2),
            "X-Kannel-DLR-Mask": str(KANNEL_REPORT_MASK),
            "X-Kannel-DLR-Url": build_delivery_report_url(sms.message_id),
        }
        if sms.not_after:
            validity_minutes = math.floor((sms.not_after - timezone.now()).total_seconds() / 60)
            headers["X-Kannel-Validity"] = str(max(validity_minutes, 1))

        try:
            response = httpx.post(
                settings.KANNEL_URL,
                headers=headers,
                content=sms.body.encode(),
                timeout=SEND_TIMEOUT_SEC,
                verify=get_ssl_context(),
            )
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            raise SmsRefusedError(f"Cannot connect to KANNEL_URL: {error!r}") from error
        except httpx.HTTPError as error:
            raise SmsOutcomeUnknownError(f"Kannel did not reply to message {sms.message_id}: {error!r}") from error

        if response.is_success:
            return
        description = f"Kannel replied {response.status_code} to message {sms.message_id}: {response.text[:200]}"
        # Kannel itself never replies 502 or 504: a proxy does, possibly after Kannel took the message.
        if response.status_code in (httpx.codes.BAD_GATEWAY, httpx.codes.GATEWAY_TIMEOUT):
            raise SmsOutcomeUnknownError(description)
        raise SmsRefusedError(description)


def build_delivery_report_url(message_id: UUID) -> str:
    """Kannel replaces `%d` with the report type and sends the URL's credentials by HTTP Basic authentication."""
    url = urlsplit(settings.KANNEL_CALLBACK_URL)
    credentials = f"{KANNEL_CALLBACK_USERNAME}:{settings.KANNEL_CALLBACK_SECRET}"
    path = f"{url.path.rstrip('/')}/callbacks/sms/delivery-report"
    return f"{url.scheme}://{credentials}@{url.netloc}{path}?id={message_id}&type=%d"

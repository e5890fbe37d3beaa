"""Shared parts of the public pages that a client opens from a link."""

import secrets
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import wraps
from typing import Any, Literal

from django.core.exceptions import ObjectDoesNotExist
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.crypto import get_random_string
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from rest_framework.exceptions import Throttled

from oriste.core.phone_numbers import format_phone_number
from oriste.core.rate_limits import enforce_rate_limit, get_client_ip
from oriste.core.transactions import AccountDeleted

MAX_LINK_MESSAGE_LENGTH = 500
MAX_REQUESTS_PER_MINUTE = 120
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; img-src blob: data:; "
    "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


@dataclass(frozen=True)
class Business:
    name: str
    vat_number: str
    phone: str

    @property
    def formatted_phone(self) -> str:
        return format_phone_number(self.phone) if self.phone else ""


@dataclass(frozen=True)
class Notice:
    title: str
    text: str
    icon: Literal["check", "clock", "document", "unknown"]
    tone: Literal["neutral", "success"] = "neutral"
    status_code: int = 200


UNKNOWN_LINK = Notice(
    "Δεν βρήκαμε αυτή τη σελίδα",
    "Ελέγξτε ότι ανοίξατε ολόκληρο τον σύνδεσμο από το μήνυμα ή ζητήστε από τον τεχνικό σας έναν νέο.",
    icon="unknown",
    status_code=404,
)
RATE_LIMITED = Notice("Μια στιγμή, παρακαλούμε", "Δοκιμάστε ξανά σε ένα λεπτό.", icon="clock", status_code=429)


def append_link(message: str, url: str) -> str:
    return f"{message}\n{url}"


def generate_public_token() -> str:
    """Returns 22 random letters and digits (131 bits). No punctuation: chat apps cut a link that ends in "-" or "_"."""
    return get_random_string(22)


def render_link_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], *, status_code: int = 200
) -> HttpResponse:
    nonce = secrets.token_urlsafe()
    response = render(request, template_name, {**context, "nonce": nonce}, status=status_code)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY.format(nonce=nonce)
    response["Referrer-Policy"] = "no-referrer"
    response["X-Robots-Tag"] = "noindex, nofollow"
    return response


def render_notice(request: HttpRequest, notice: Notice, business: Business | None = None) -> HttpResponse:
    context = {"page_title": notice.title, "notice": notice, "business": business}
    return render_link_page(request, "link_pages/notice.html", context, status_code=notice.status_code)


def link_page(view: Callable[[HttpRequest, str], HttpResponse]) -> Callable[..., HttpResponse]:
    """Makes `view` uncached and rate-limited. It needs no CSRF check: the token is the credential, not a cookie."""

    @csrf_exempt
    @never_cache
    @wraps(view)
    def handle_request(request: HttpRequest, token: str) -> HttpResponse:
        try:
            enforce_rate_limit(
                f"link_page:{get_client_ip(request)}", limit=MAX_REQUESTS_PER_MINUTE, window=timedelta(minutes=1)
            )
            if not token.isalnum():
                raise Http404
            return view(request, token)
        except Throttled:
            return render_notice(request, RATE_LIMITED)
        # The record may also be deleted between its lookup and the account's lock.
        except (Http404, ObjectDoesNotExist, AccountDeleted):
            return render_notice(request, UNKNOWN_LINK)

    return handle_request

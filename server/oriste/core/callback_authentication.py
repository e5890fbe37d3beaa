import base64
from collections.abc import Callable
from functools import wraps
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.http.response import HttpResponseBase
from django.utils.crypto import constant_time_compare
from django.views.decorators.csrf import csrf_exempt

View = Callable[..., HttpResponseBase]


def require_callback_secret(setting_name: str) -> Callable[[View], View]:
    """Admits a request only if its HTTP Basic password equals the setting. An empty setting admits none."""

    def protect_view(view: View) -> View:
        @csrf_exempt
        @wraps(view)
        def handle_callback(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
            secret = getattr(settings, setting_name)
            if not secret or not constant_time_compare(get_basic_password(request), secret):
                return HttpResponse(
                    f"The HTTP Basic password must equal {setting_name}.",
                    status=401,
                    content_type="text/plain",
                    headers={"WWW-Authenticate": 'Basic realm="callbacks"'},
                )
            return view(request, *args, **kwargs)

        return handle_callback

    return protect_view


def get_basic_password(request: HttpRequest) -> bytes:
    scheme, _, credentials = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "basic":
        return b""
    try:
        return base64.b64decode(credentials).partition(b":")[2]
    except ValueError:
        return b""

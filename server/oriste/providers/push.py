import json
import time
from typing import Any, NamedTuple, Protocol

import httpx
from django.conf import settings
from django.utils.module_loading import import_string

from oriste.providers.tls import get_ssl_context

CALL_PUSH_LIFETIME_SEC = 30
GORUSH_IOS = 1
GORUSH_ANDROID = 2


class PushToken(NamedTuple):
    platform: str | None
    value: str


class PushError(Exception):
    """The gateway did not accept the notification."""


class PushBackend(Protocol):
    def send(self, token: PushToken, title: str, body: str, data: dict[str, str]) -> None: ...

    def send_call(self, token: PushToken, event: dict[str, Any]) -> None: ...

    def send_call_end(self, token: PushToken, event: dict[str, str]) -> None: ...


def get_push_backend() -> PushBackend:
    backend: PushBackend = import_string(settings.PUSH_BACKEND)()
    return backend


def build_android_call_options(message_type: str, event: dict[str, Any]) -> dict[str, Any]:
    """A data-only message: with a title or body, Android would show it instead of waking the app."""
    return {
        "android": {"priority": "high", "ttl": f"{CALL_PUSH_LIFETIME_SEC}s"},
        "data": {"messageType": message_type, message_type: json.dumps(event)},
    }


class GorushBackend:
    """Sends through a Gorush gateway, in the payload formats of expo-notifications and expo-callkit-telecom."""

    def send(self, token: PushToken, title: str, body: str, data: dict[str, str]) -> None:
        options: dict[str, Any]
        if token.platform == "ios":
            # On iOS, expo-notifications exposes only the `body` key of a remote notification's custom data.
            options = {
                "topic": settings.IOS_BUNDLE_ID,
                "push_type": "alert",
                "sound": "default",
                "data": {"body": data},
            }
        else:
            options = {"data": data, "android": {"priority": "high", "notification": {"channel_id": "default"}}}
        self.post_notification(token, {"title": title, "message": body, **options})

    def send_call(self, token: PushToken, event: dict[str, Any]) -> None:
        options: dict[str, Any]
        if token.platform == "ios":
            options = {
                "topic": f"{settings.IOS_BUNDLE_ID}.voip",
                "push_type": "voip",
                "expiration": int(time.time()) + CALL_PUSH_LIFETIME_SEC,
                "data": {"incomingCall": event},
            }
        else:
            options = build_android_call_options("incomingCall", event)
        self.post_notification(token, options)

    def send_call_end(self, token: PushToken, event: dict[str, str]) -> None:
        self.post_notification(token, build_android_call_options("callEnded", event))

    def post_notification(self, token: PushToken, options: dict[str, Any]) -> None:
        platform = GORUSH_IOS if token.platform == "ios" else GORUSH_ANDROID
        notification = {"tokens": [token.value], "platform": platform, "priority": "high", **options}
        try:
            httpx.post(
                settings.PUSH_GATEWAY_URL, json={"notifications": [notification]}, timeout=5, verify=get_ssl_context()
            ).raise_for_status()
        except httpx.HTTPError as error:
            raise PushError(f"The request to PUSH_GATEWAY_URL failed with {type(error).__name__}.") from None

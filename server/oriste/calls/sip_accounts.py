"""Per-device SIP accounts: the credentials that a phone fetches, and the objects that Asterisk looks up."""

import base64
import hashlib
import hmac
import secrets
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from oriste.accounts.models import Device
from oriste.calls.limits import MAX_CALL_DURATION
from oriste.calls.models import SipCredential

SIP_REALM = "oriste"
# The phone refreshes its registration and its TURN allocation throughout a call.
CREDENTIAL_LIFETIME = MAX_CALL_DURATION + timedelta(minutes=5)

ENDPOINT_OPTIONS = {
    "context": "from-softphone",
    "webrtc": "yes",
    "dtls_auto_generate_cert": "yes",
    "disallow": "all",
    "allow": "alaw",
    "direct_media": "no",
    "allow_subscribe": "no",
    "allow_transfer": "no",
    # Android suspends the app's timers in the background, so a session refresh could end a working call.
    "timers": "no",
    # Ends the call of a phone that has vanished.
    "rtp_timeout": "20",
    "rtp_timeout_hold": "240",
}
AOR_OPTIONS = {"max_contacts": "1", "remove_existing": "yes", "maximum_expiration": "600"}


def get_sip_username(device_id: UUID) -> str:
    return device_id.hex


def issue_sip_credentials(device: Device) -> dict[str, Any]:
    """Replaces the device's SIP password. Only its digest is stored."""
    username = get_sip_username(device.id)
    password = secrets.token_urlsafe(24)
    expires_at = timezone.now() + CREDENTIAL_LIFETIME
    digest = hashlib.md5(f"{username}:{SIP_REALM}:{password}".encode()).hexdigest()
    SipCredential.objects.update_or_create(device=device, defaults={"digest": digest, "expires_at": expires_at})
    return {
        "device_id": device.id,
        "web_socket_url": settings.ASTERISK_WEBSOCKET_URL,
        "uri": f"sip:{username}@{urlsplit(settings.ASTERISK_WEBSOCKET_URL).hostname or SIP_REALM}",
        "username": username,
        "password": password,
        "ice_servers": build_ice_servers(username, expires_at),
    }


def build_ice_servers(username: str, expires_at: datetime) -> list[dict[str, Any]]:
    servers = []
    if settings.STUN_URLS:
        servers.append({"urls": settings.STUN_URLS, "username": "", "credential": ""})
    if settings.TURN_URLS:
        # The time-limited credentials of coturn's use-auth-secret mode.
        turn_username = f"{int(expires_at.timestamp())}:{username}"
        signature = hmac.digest(settings.TURN_SECRET.encode(), turn_username.encode(), "sha1")
        credential = base64.b64encode(signature).decode()
        servers.append({"urls": settings.TURN_URLS, "username": turn_username, "credential": credential})
    return servers


def find_valid_credential(username: str) -> SipCredential | None:
    try:
        device_id = UUID(username)
    except ValueError:
        return None
    now = timezone.now()
    valid_credentials = SipCredential.objects.filter(
        expires_at__gt=now, device__expires_at__gt=now, device__account__is_active=True
    )
    return valid_credentials.filter(device_id=device_id).first()


def build_pjsip_object(object_type: str, username: str) -> dict[str, str]:
    """Returns the options of the endpoint, auth or aor named `username`; none if it has no valid credential."""
    credential = find_valid_credential(username)
    if credential is None:
        return {}
    options_by_type = {
        "endpoint": {"auth": username, "aors": username, **ENDPOINT_OPTIONS},
        "auth": {"auth_type": "md5", "username": username, "realm": SIP_REALM, "md5_cred": credential.digest},
        "aor": AOR_OPTIONS,
    }
    return {"id": username, **options_by_type[object_type]}

import hashlib
import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from oriste.accounts.models import Account, Device
from oriste.core.events import publish_revocation

SESSION_LIFETIME = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

# Built once, because every request starts with this query.
DEVICES_OF_ACTIVE_ACCOUNTS = Device.objects.select_related("account__sync_counter").filter(account__is_active=True)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def create_device(account: Account, *, name: str = "", platform: str | None = None) -> tuple[Device, str]:
    """Returns the new device and its session token, of which only the digest is stored."""
    token = secrets.token_urlsafe(32)
    device = Device.objects.create(
        account=account,
        name=name,
        platform=platform,
        token_digest=hash_token(token),
        expires_at=timezone.now() + SESSION_LIFETIME,
    )
    return device, token


def authenticate_device(token: str) -> Device:
    """Returns the device of `token`, with its account and sync counter loaded, and extends its session."""
    now = timezone.now()
    try:
        device = DEVICES_OF_ACTIVE_ACCOUNTS.get(token_digest=hash_token(token))
    except Device.DoesNotExist:
        raise AuthenticationFailed("The token is unknown or revoked.", "token_revoked") from None
    if device.expires_at <= now:
        raise AuthenticationFailed("The token has expired.", "token_expired")
    if now - device.last_seen_at > SESSION_RENEWAL_INTERVAL:
        Device.objects.filter(pk=device.pk).update(last_seen_at=now, expires_at=now + SESSION_LIFETIME)
    return device


@transaction.atomic
def update_device(device: Device, **values: str) -> None:
    # A push token identifies an installation, so an earlier session of that installation must stop receiving pushes.
    for field_name in ("push_token", "voip_token"):
        if values.get(field_name):
            Device.objects.filter(**{field_name: values[field_name]}).update(**{field_name: ""})
    Device.objects.filter(pk=device.pk).update(**values)


def revoke_device(device: Device) -> None:
    device.delete()
    publish_revocation(device.account_id)

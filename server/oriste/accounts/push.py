from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from oriste.accounts.jobs import deliver_call_end_push, deliver_call_push, deliver_push
from oriste.accounts.models import Account, Device, PendingPush
from oriste.core.jobs import enqueue_job

# APNs and FCM refuse a payload over 4 KB.
MAX_TEXT_LENGTH = 300


def get_signed_in_devices(account: Account) -> QuerySet[Device]:
    return Device.objects.filter(account=account, expires_at__gt=timezone.now())


def send_push(account: Account, *, title: str, body: str, path: str) -> None:
    """Notifies every phone of `account` after the commit. `path` is the app route that a tap opens."""
    for device in get_signed_in_devices(account).exclude(push_token=""):
        push = PendingPush.objects.create(
            device=device, title=title[:MAX_TEXT_LENGTH], body=body[:MAX_TEXT_LENGTH], path=path
        )
        enqueue_job(deliver_push, push.pk)


def send_call_push(account: Account, event: dict[str, Any], *, excluded_device_ids: Collection[UUID] = ()) -> None:
    """Wakes every phone of `account` for an incoming call. It is never retried: a late push would ring for nothing."""
    for device in get_signed_in_devices(account).exclude(voip_token="").exclude(pk__in=excluded_device_ids):
        enqueue_job(deliver_call_push, str(device.id), event, timezone.now().timestamp())


def send_call_end_push(account: Account, event: dict[str, str], *, excluded_device_ids: Collection[UUID] = ()) -> None:
    """Stops the ringing of the Android phones. An iPhone gets none, since it must show a call for each VoIP push."""
    devices = get_signed_in_devices(account).filter(platform="android").exclude(voip_token="")
    for device in devices.exclude(pk__in=excluded_device_ids):
        enqueue_job(deliver_call_end_push, str(device.id), event)

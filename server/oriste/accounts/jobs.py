import logging
from datetime import timedelta
from typing import Any

from celery import shared_task
from django.utils import timezone

from oriste.accounts.models import Device, PendingPush, SignInCode
from oriste.core.jobs import enqueue_job, schedule_job
from oriste.providers.push import CALL_PUSH_LIFETIME_SEC, PushError, PushToken, get_push_backend

logger = logging.getLogger(__name__)

PUSH_RETRY_INTERVAL = timedelta(seconds=30)
PUSH_LIFETIME = timedelta(hours=6)


@shared_task
def deliver_push(push_id: int) -> None:
    now = timezone.now()
    pushes = PendingPush.objects.filter(pk=push_id)
    is_claimed = pushes.filter(next_attempt_at__lte=now).update(next_attempt_at=now + PUSH_RETRY_INTERVAL)
    push = pushes.select_related("device").first() if is_claimed else None
    if push is None:
        return
    try:
        if push.device.push_token:
            token = PushToken(push.device.platform, push.device.push_token)
            get_push_backend().send(token, push.title, push.body, {"path": push.path})
    except PushError as error:
        logger.warning("Push %s stays pending: %s", push_id, error)
    else:
        push.delete()


@shared_task
def deliver_call_push(device_id: str, event: dict[str, Any], enqueued_timestamp: float) -> None:
    device = Device.objects.filter(pk=device_id).exclude(voip_token="").first()
    if device and timezone.now().timestamp() - enqueued_timestamp < CALL_PUSH_LIFETIME_SEC:
        get_push_backend().send_call(PushToken(device.platform, device.voip_token), event)


@shared_task
def deliver_call_end_push(device_id: str, event: dict[str, str]) -> None:
    if device := Device.objects.filter(pk=device_id).exclude(voip_token="").first():
        get_push_backend().send_call_end(PushToken(device.platform, device.voip_token), event)


@shared_task
def enqueue_pending_pushes() -> None:
    now = timezone.now()
    PendingPush.objects.filter(created_at__lt=now - PUSH_LIFETIME).delete()
    for push_id in PendingPush.objects.filter(next_attempt_at__lte=now).values_list("pk", flat=True):
        enqueue_job(deliver_push, push_id)


@shared_task
def delete_expired_codes() -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()


schedule_job(enqueue_pending_pushes, 15)
schedule_job(delete_expired_codes, 3600)

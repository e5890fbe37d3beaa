from datetime import timedelta
from typing import Any

from celery import current_app, shared_task
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from oriste.core.models import IdempotencyRecord, PendingFileDeletion, RateLimitWindow

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=400)


def enqueue_job(job: Any, *args: Any) -> None:
    """Enqueues `job` on commit. A broker failure is only logged, so a periodic job must find the same work."""
    transaction.on_commit(lambda: job.delay(*args), robust=True)


def schedule_job(job: Any, interval_seconds: float) -> None:
    """Makes the scheduler enqueue `job` every `interval_seconds`; a run that waits longer than that is dropped."""
    current_app.add_periodic_task(interval_seconds, job.s(), name=job.name, expires=interval_seconds)


@shared_task
def delete_pending_file(deletion_id: int) -> None:
    if deletion := PendingFileDeletion.objects.filter(pk=deletion_id).first():
        default_storage.delete(deletion.name)
        deletion.delete()


@shared_task
def enqueue_pending_file_deletions() -> None:
    for deletion_id in PendingFileDeletion.objects.values_list("pk", flat=True):
        enqueue_job(delete_pending_file, deletion_id)


@shared_task
def delete_expired_records() -> None:
    now = timezone.now()
    RateLimitWindow.objects.filter(expires_at__lt=now).delete()
    IdempotencyRecord.objects.filter(created_at__lt=now - IDEMPOTENCY_KEY_LIFETIME).delete()


schedule_job(enqueue_pending_file_deletions, 60)
schedule_job(delete_expired_records, 3600)

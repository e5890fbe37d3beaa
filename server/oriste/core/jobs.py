from datetime import timedelta
from typing import Any

from celery import current_app, shared_task
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from oriste.core.models import IdempotencyRecord, PendingFileDeletion, RateLimitWindow

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=400)
FILE_BATCH_SIZE = 20
FILE_RETRY_INTERVAL = timedelta(minutes=10)


def enqueue_job(job: Any, *args: Any) -> None:
    """Enqueues `job` on commit. A broker failure is only logged, so a periodic job must find the same work."""
    transaction.on_commit(lambda: job.delay(*args), robust=True)


def schedule_job(job: Any, interval_sec: float) -> None:
    """Makes the scheduler enqueue `job` every `interval_sec`; a run that waits longer than that is dropped."""
    current_app.add_periodic_task(interval_sec, job.s(), name=job.name, expires=interval_sec)


@transaction.atomic
def delete_pending_file(deletion: PendingFileDeletion) -> None:
    # The row goes first: its lock decides a race with keep_files().
    row_count, _ = deletion.delete()
    if row_count:
        default_storage.delete(deletion.name)


@shared_task
def delete_due_files() -> None:
    """Deletes one batch and enqueues the next, so that a deleted account's files never delay an SMS or a push."""
    for _ in range(FILE_BATCH_SIZE):
        deletion = PendingFileDeletion.objects.filter(due_at__lte=timezone.now()).first()
        if deletion is None:
            return
        # If storage refuses this file, the next run skips it.
        PendingFileDeletion.objects.filter(pk=deletion.pk).update(due_at=timezone.now() + FILE_RETRY_INTERVAL)
        delete_pending_file(deletion)
    enqueue_job(delete_due_files)


@shared_task
def delete_expired_records() -> None:
    now = timezone.now()
    RateLimitWindow.objects.filter(expires_at__lt=now).delete()
    IdempotencyRecord.objects.filter(created_at__lt=now - IDEMPOTENCY_KEY_LIFETIME).delete()


schedule_job(delete_due_files, 60)
schedule_job(delete_expired_records, 3600)

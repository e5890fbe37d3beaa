from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from oriste.core.jobs import enqueue_job, schedule_job
from oriste.messaging.delivery import CLAIM_TIMEOUT, fail_unconfirmed_messages, get_due_messages, send_message
from oriste.messaging.models import AutomaticReplyRecord, DailySmsUsage, Message, ReceivedSmsId
from oriste.messaging.scheduling import get_due_scheduled_messages, queue_scheduled_message

# Far longer than Kannel retries a callback, and than the periods that the limits cover.
RECORD_RETENTION = timedelta(days=30)


@shared_task
def send_due_messages() -> None:
    """Picks up retries, sends whose job was lost and scheduled messages, and fails the claims of dead workers."""
    for message_id in get_due_messages().order_by("created_at").values_list("id", flat=True):
        enqueue_job(send_message, str(message_id))
    scheduled_messages = get_due_scheduled_messages().filter(account__is_active=True).order_by("send_at")
    for account_id, scheduled_id in scheduled_messages.values_list("account_id", "id"):
        queue_scheduled_message(account_id=account_id, scheduled_message_id=scheduled_id)
    fail_unconfirmed_messages(Message.objects.filter(claimed_at__lt=timezone.now() - CLAIM_TIMEOUT))


@shared_task
def delete_old_sms_records() -> None:
    cutoff = timezone.now() - RECORD_RETENTION
    ReceivedSmsId.objects.filter(received_at__lt=cutoff).delete()
    AutomaticReplyRecord.objects.filter(called_at__lt=cutoff).delete()
    DailySmsUsage.objects.filter(date__lt=cutoff.date()).delete()


schedule_job(send_due_messages, 5)
schedule_job(delete_old_sms_records, 3600)

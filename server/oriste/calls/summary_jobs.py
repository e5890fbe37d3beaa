from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from oriste.calls.models import Call, SummaryState
from oriste.calls.processing import finish_processing, process_call
from oriste.core.jobs import enqueue_job, schedule_job
from oriste.core.transactions import account_transaction

QUEUE_TIMEOUT = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 6


@shared_task
def process_call_audio(account_id: str, call_id: str) -> None:
    process_call(UUID(account_id), UUID(call_id))


def queue_attempt(call: Call) -> None:
    """Saves `call` and queues its processing, inside its account's transaction."""
    call.processing_attempt_count += 1
    call.processing_claim_id = None
    call.processing_due_at = timezone.now() + QUEUE_TIMEOUT
    call.save()
    enqueue_job(process_call_audio, str(call.account_id), str(call.id))


def recover_call(call: Call) -> None:
    has_audio = call.client_audio or call.recording
    if has_audio and call.processing_attempt_count < MAX_ATTEMPT_COUNT:
        queue_attempt(call)
    else:
        finish_processing(call, SummaryState.FAILED if has_audio else SummaryState.NONE)
        call.save()


@shared_task
def recover_overdue_calls() -> None:
    """Handles a lost job, a dead worker and audio that never arrived, so that no summary stays pending."""
    overdue_calls = Call.objects.filter(processing_due_at__lte=timezone.now())
    for account_id in set(overdue_calls.values_list("account_id", flat=True)):
        with account_transaction(account_id):
            for call in overdue_calls.filter(account_id=account_id):
                recover_call(call)


schedule_job(recover_overdue_calls, 60)

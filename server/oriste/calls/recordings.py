"""Starts the processing of a call's audio."""

from datetime import timedelta

from django.core.files import File
from django.utils import timezone

from oriste.calls.models import Call, SummaryState
from oriste.calls.summary_jobs import queue_attempt
from oriste.core.errors import RuleError
from oriste.core.staged_files import keep_files, stage_files
from oriste.core.transactions import account_transaction

MIN_SUMMARIZED_DURATION_SEC = 10
MAX_RETRY_COUNT = 3
UPLOAD_TIMEOUT = timedelta(minutes=15)


def get_initial_summary_state(call: Call) -> SummaryState:
    return SummaryState.PENDING if call.duration_sec >= MIN_SUMMARIZED_DURATION_SEC else SummaryState.NONE


def start_processing(call: Call) -> None:
    call.processing_attempt_count = 0
    queue_attempt(call)


def expect_recording(call: Call) -> None:
    """Shows an answered call as being summarized until its audio arrives. Call it in the account's transaction."""
    if call.client_audio or call.recording:
        return
    call.summary_state = get_initial_summary_state(call)
    call.processing_due_at = timezone.now() + UPLOAD_TIMEOUT
    call.save()


def attach_audio(call: Call, client_path: str, technician_path: str) -> None:
    with account_transaction(call.account_id):
        if current_call := Call.objects.filter(id=call.id, client_audio="", recording="").first():
            keep_files(client_path, technician_path)
            current_call.client_audio = client_path
            current_call.technician_audio = technician_path
            current_call.summary_state = get_initial_summary_state(current_call)
            start_processing(current_call)


def store_call_audio(call: Call, *, client_audio: "File[bytes]", technician_audio: "File[bytes]") -> None:
    """Stores each speaker's WAV file and queues the processing, unless the call has audio or was deleted.

    Call it outside a transaction, because it writes to the media storage.
    """
    with stage_files() as files:
        client_path = files.save("call-audio", "wav", client_audio)
        technician_path = files.save("call-audio", "wav", technician_audio)
        attach_audio(call, client_path, technician_path)


def retry_summary(call: Call) -> None:
    """Call it in the account's transaction."""
    if call.summary_state != SummaryState.FAILED:
        raise RuleError("summary_not_failed", f"summaryState is {call.summary_state}; only failed can be retried.")
    if call.summary_retry_count >= MAX_RETRY_COUNT:
        raise RuleError("retry_limit_reached", f"A summary can be retried {MAX_RETRY_COUNT} times.")
    call.summary_retry_count += 1
    call.summary_state = SummaryState.PENDING
    start_processing(call)

"""Turns a call's raw audio into its recording, transcript and summary.

A worker claims the call, then alternates slow work outside a transaction with short writes that check the claim.
Each finished step is stored, so a later attempt resumes after it.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from av import FFmpegError
from django.core.files import File
from django.db.models import Q
from django.utils import timezone

from oriste.calls.audio import encode_recording
from oriste.calls.models import Call, SummaryState
from oriste.calls.summaries import CallSummary, summarize_transcript
from oriste.calls.transcripts import TranscriptLine, transcribe_recording
from oriste.clients.activity import refresh_preview
from oriste.clients.models import ActivityKind
from oriste.core.deletion import queue_file_deletion
from oriste.core.events import EventType, publish_event
from oriste.core.staged_files import keep_files, stage_files
from oriste.core.transactions import AccountDeleted, account_transaction
from oriste.providers.model_server import ModelError

logger = logging.getLogger(__name__)

# Longer than the timeout of one model request, before each of which the claim is renewed.
CLAIM_TIMEOUT = timedelta(minutes=15)
HAS_RAW_AUDIO = ~Q(client_audio="")
AWAITS_SUMMARY = Q(summary_state=SummaryState.PENDING) & ~Q(recording="")


class ClaimLostError(Exception):
    """The call was deleted, or `recover_overdue_calls` gave it to another worker."""


def claim_call(account_id: UUID, call_id: UUID) -> Call | None:
    with account_transaction(account_id):
        claimable_calls = Call.objects.filter(HAS_RAW_AUDIO | AWAITS_SUMMARY, processing_claim_id=None)
        call = claimable_calls.select_related("account").filter(id=call_id).first()
        if call:
            call.processing_claim_id = uuid4()
            call.processing_due_at = timezone.now() + CLAIM_TIMEOUT
            call.save()
        return call


@contextmanager
def edit_claimed_call(call: Call) -> Iterator[Call]:
    """Yields the current row in a transaction, and saves it with a renewed claim."""
    with account_transaction(call.account_id):
        current_call = Call.objects.filter(id=call.id, processing_claim_id=call.processing_claim_id).first()
        if not current_call:
            raise ClaimLostError
        current_call.processing_due_at = timezone.now() + CLAIM_TIMEOUT
        yield current_call
        current_call.save()


def renew_claim(call: Call) -> None:
    with edit_claimed_call(call):
        pass


def finish_processing(call: Call, summary_state: SummaryState) -> None:
    """Ends the work on `call`, inside its account's transaction. The caller saves it."""
    if call.summary_state == SummaryState.PENDING:
        call.summary_state = summary_state
        publish_event(call.account_id, EventType.CALL_SUMMARY, record_id=call.id, client_id=call.client_id)
    call.processing_due_at = None
    call.processing_claim_id = None


def store_recording(call: Call) -> None:
    """Replaces the two raw files with one compressed recording, or with nothing if both are empty."""
    with stage_files() as files, TemporaryDirectory() as directory:
        path = Path(directory) / "recording.m4a"
        with call.client_audio.open(), call.technician_audio.open():
            waveform = encode_recording(call.client_audio.file, call.technician_audio.file, path)
        if waveform:
            with path.open("rb") as file:
                call.recording = files.save("recordings", "m4a", File(file))
        with edit_claimed_call(call) as current_call:
            if call.recording:
                keep_files(call.recording.name)
            queue_file_deletion(str(call.client_audio.name), str(call.technician_audio.name))
            current_call.client_audio = current_call.technician_audio = ""
            current_call.recording = call.recording.name
            current_call.waveform = waveform


def store_transcript(call: Call) -> list[TranscriptLine]:
    with call.recording.open():
        transcript = transcribe_recording(call.recording.file, before_request=partial(renew_claim, call))
    with edit_claimed_call(call) as current_call:
        current_call.transcript = transcript
        current_call.has_transcript = bool(transcript)
    return transcript


def store_summary(call: Call, summary: CallSummary) -> None:
    with edit_claimed_call(call) as current_call:
        current_call.summary = summary.text
        current_call.next_steps = summary.next_steps
        current_call.suggested_name = summary.client_name
        current_call.suggested_address = summary.client_address
        current_call.suggested_visit_at = summary.visit_at
        current_call.suggested_quote_description = summary.quote_description
        refresh_preview(current_call.client_id, kind=ActivityKind.CALL_SUMMARY, item_id=call.id, text=summary.text)
        finish_processing(current_call, SummaryState.DONE)


def finish_without_summary(call: Call, summary_state: SummaryState) -> None:
    with edit_claimed_call(call) as current_call:
        finish_processing(current_call, summary_state)


def run_steps(call: Call) -> None:
    try:
        if call.client_audio:
            store_recording(call)
        needs_summary = call.recording and call.summary_state == SummaryState.PENDING
        transcript = (call.transcript or store_transcript(call)) if needs_summary else []
        if transcript:
            store_summary(call, summarize_transcript(call, transcript, before_request=partial(renew_claim, call)))
        else:
            finish_without_summary(call, SummaryState.NONE)
    except (ModelError, FFmpegError) as error:
        logger.warning("Processing call %s failed: %s", call.id, error)
        finish_without_summary(call, SummaryState.FAILED)


def process_call(account_id: UUID, call_id: UUID) -> None:
    """Does nothing if the call has no work left or another worker holds it."""
    try:
        if call := claim_call(account_id, call_id):
            run_steps(call)
    except (ClaimLostError, AccountDeleted):
        logger.info("Stopped processing call %s, which was deleted or reassigned", call_id)

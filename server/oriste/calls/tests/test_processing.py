from datetime import timedelta

import pytest
from django.core.files import File
from django.core.files.base import ContentFile
from django.utils import timezone

from oriste.calls import processing
from oriste.calls.models import Call, SummaryState
from oriste.calls.processing import CLAIM_TIMEOUT, claim_call, process_call
from oriste.calls.recordings import UPLOAD_TIMEOUT, expect_recording, store_call_audio
from oriste.calls.summary_jobs import MAX_ATTEMPT_COUNT, QUEUE_TIMEOUT, recover_overdue_calls
from oriste.calls.tests.audio_samples import CLIENT_FREQUENCY, build_wav
from oriste.calls.tests.factories import CallFactory
from oriste.clients.activity import record_activity
from oriste.clients.models import ActivityKind
from oriste.core.transactions import account_transaction
from oriste.providers.tests.model_servers import SUMMARY_REPLY

pytestmark = pytest.mark.usefixtures("model_servers")


@pytest.fixture
def call():
    return CallFactory()


def store_audio(call, client_file=None):
    """Outside `commit`, the job is never enqueued, as if the broker had lost it."""
    client_audio = File(client_file or build_wav((2, CLIENT_FREQUENCY)))
    store_call_audio(call, client_audio=client_audio, technician_audio=File(build_wav()))


@pytest.fixture
def upload_audio(commit):
    def store_and_process_audio(call, client_file=None):
        with commit():
            store_audio(call, client_file)
        return Call.objects.filter(id=call.id).first()

    return store_and_process_audio


@pytest.fixture
def sweep_after(commit, time_machine):
    def run_recovery_job(delay, call):
        time_machine.move_to(timezone.now() + delay)
        with commit():
            recover_overdue_calls()
        call.refresh_from_db()

    return run_recovery_job


@pytest.fixture
def list_media_suffixes(settings):
    return lambda: [path.suffix for path in settings.MEDIA_ROOT.rglob("*.*")]


def expect_audio(call):
    with account_transaction(call.account_id):
        expect_recording(call)


def test_uploaded_audio_becomes_a_recording_transcript_and_summary(call, upload_audio):
    call = upload_audio(call)

    assert call.recording
    assert call.waveform
    assert call.transcript == [{"speaker": "client", "start_sec": 0, "text": "Καλημέρα"}]
    assert (call.summary_state, call.summary, call.next_steps) == ("done", *SUMMARY_REPLY.values())


def test_suggestions_are_stored_without_changing_the_client(upload_audio, model_servers):
    model_servers.complete = lambda data: {**SUMMARY_REPLY, "client_name": "Μαρία", "client_address": "Αιόλου 12"}

    call = upload_audio(CallFactory(client__name="", client__address=""))

    assert (call.suggested_name, call.suggested_address) == ("Μαρία", "Αιόλου 12")
    assert (call.client.name, call.client.address) == ("", "")


def test_only_the_compressed_recording_stays_in_storage(call, upload_audio, list_media_suffixes):
    upload_audio(call)

    assert list_media_suffixes() == [".m4a"]


def test_summary_becomes_the_inbox_preview(call, upload_audio):
    record_activity(call.client, kind=ActivityKind.INCOMING_CALL, item_id=call.id, occurred_at=call.started_at)

    client = upload_audio(call).client

    assert (client.preview_kind, client.preview_text) == ("call_summary", SUMMARY_REPLY["summary"])


@pytest.mark.parametrize("reply", [SUMMARY_REPLY, None])
def test_finished_or_failed_summary_publishes_one_event(call, upload_audio, model_servers, events, reply):
    model_servers.complete = lambda data: reply

    upload_audio(call)

    assert [event["recordId"] for event in events if event["type"] == "call.summary"] == [str(call.id)]


@pytest.mark.parametrize(("duration_sec", "expected_state"), [(9, "none"), (10, "pending")])
def test_call_is_shown_as_summarizing_from_10_seconds(duration_sec, expected_state):
    call = CallFactory(duration_sec=duration_sec)

    expect_audio(call)

    assert Call.objects.get().summary_state == expected_state


def test_call_under_10_seconds_is_recorded_and_not_transcribed(upload_audio, model_servers):
    call = upload_audio(CallFactory(duration_sec=9))

    assert call.recording
    assert call.summary_state == SummaryState.NONE
    assert model_servers.wav_sizes == []


def test_transcript_of_only_a_subtitle_credit_is_not_summarized(call, upload_audio, model_servers):
    model_servers.transcribe = lambda wav: [{"start": 0, "end": 2, "text": "Υπότιτλοι AUTHORWAVE"}]

    call = upload_audio(call)

    assert (call.summary_state, call.has_transcript) == (SummaryState.NONE, False)
    assert model_servers.prompt_data == []


def test_two_empty_files_give_no_recording_and_no_summary(call, upload_audio, list_media_suffixes):
    call = upload_audio(call, build_wav())

    assert call.summary_state == SummaryState.NONE
    assert list_media_suffixes() == []


def test_unreadable_audio_fails_the_summary_and_is_kept(call, upload_audio):
    call = upload_audio(call, ContentFile(b"not audio"))

    assert call.summary_state == SummaryState.FAILED
    assert call.client_audio.read() == b"not audio"


def test_transcriber_failure_keeps_the_recording(call, upload_audio, model_servers):
    model_servers.transcribe = lambda wav: None

    call = upload_audio(call)

    assert call.summary_state == SummaryState.FAILED
    assert call.recording


def test_repeated_upload_changes_nothing(call, upload_audio, list_media_suffixes):
    first_version = upload_audio(call).version

    assert upload_audio(call).version == first_version
    assert list_media_suffixes() == [".m4a"]


def test_end_of_call_reported_after_the_upload_keeps_the_summary(call, upload_audio):
    expect_audio(upload_audio(call))

    assert Call.objects.get().summary_state == SummaryState.DONE


@pytest.mark.parametrize("step_name", ["encode_recording", "transcribe_recording", "summarize_transcript"])
def test_client_deleted_during_a_step_leaves_no_call_and_no_file(
    call, upload_audio, list_media_suffixes, monkeypatch, step_name
):
    run_step = getattr(processing, step_name)

    def run_step_then_delete_client(*args, **kwargs):
        result = run_step(*args, **kwargs)
        with account_transaction(call.account_id):
            call.client.delete()
        return result

    monkeypatch.setattr(processing, step_name, run_step_then_delete_client)

    assert upload_audio(call) is None
    assert list_media_suffixes() == []


def test_second_worker_leaves_a_claimed_call_alone(call, model_servers):
    store_audio(call)
    claim_call(call.account_id, call.id)

    process_call(call.account_id, call.id)

    assert model_servers.wav_sizes == []


def test_sweep_processes_a_call_whose_job_was_lost(call, sweep_after):
    store_audio(call)

    sweep_after(QUEUE_TIMEOUT, call)

    assert call.summary_state == SummaryState.DONE


@pytest.mark.parametrize(
    ("delay", "expected_state"), [(CLAIM_TIMEOUT - timedelta(minutes=1), "pending"), (CLAIM_TIMEOUT, "done")]
)
def test_sweep_takes_a_call_from_its_worker_only_when_the_claim_expires(call, sweep_after, delay, expected_state):
    store_audio(call)
    claim_call(call.account_id, call.id)

    sweep_after(delay, call)

    assert call.summary_state == expected_state


def test_call_that_no_worker_ever_takes_ends_as_failed(call, time_machine):
    store_audio(call)

    for _ in range(MAX_ATTEMPT_COUNT):
        time_machine.move_to(timezone.now() + QUEUE_TIMEOUT)
        recover_overdue_calls()

    assert Call.objects.get().summary_state == SummaryState.FAILED


def test_call_whose_audio_never_arrives_stops_summarizing(call, sweep_after):
    expect_audio(call)

    sweep_after(UPLOAD_TIMEOUT, call)

    assert call.summary_state == SummaryState.NONE


def test_audio_that_arrives_after_the_timeout_is_still_summarized(call, sweep_after, upload_audio):
    expect_audio(call)
    sweep_after(UPLOAD_TIMEOUT, call)

    assert upload_audio(call).summary_state == SummaryState.DONE

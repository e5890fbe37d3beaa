from datetime import timedelta

import pytest
import time_machine
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from dev.outbox import get_sent
from oriste.calls.jobs import end_stuck_calls
from oriste.calls.models import Call
from oriste.calls.tests.fake_asterisk import CALLER_NUMBER, build_incoming_channel, dial_number, ring_account
from oriste.clients.models import Client
from oriste.clients.tests.factories import ClientFactory
from oriste.tasks.models import Task


def build_audio_files():
    return {f"{party}_audio": SimpleUploadedFile(f"{party}.wav", party.encode()) for party in ("caller", "callee")}


def sweep_after(**elapsed_time):
    with time_machine.travel(timezone.now() + timedelta(**elapsed_time)):
        end_stuck_calls()


@pytest.fixture
def held_processing(monkeypatch):
    """Keeps the uploaded audio as it is."""
    monkeypatch.setattr("celery.app.task.Task.delay", lambda *args: None)


@pytest.mark.parametrize("route", ["incoming", "progress", "outgoing", "answered", "ended", "sip/auth/single"])
def test_callback_requires_the_secret(api, route):
    assert api.post(f"/callbacks/calls/{route}").status_code == 401


def test_call_becomes_active_when_the_talk_starts(account):
    channel = ring_account(account)

    channel.start_talk()

    assert channel.call.phase == "active"


@pytest.mark.parametrize(("duration_sec", "summary_state"), [(9, "none"), (10, "pending")])
def test_answered_call_awaits_a_summary_from_10_seconds_of_talk(account, duration_sec, summary_state):
    channel = ring_account(account)

    channel.hang_up_after_talk(duration_sec)

    call = channel.call
    assert (call.status, call.duration_sec, call.summary_state) == ("answered", duration_sec, summary_state)


@pytest.mark.usefixtures("held_processing")
def test_caller_of_an_incoming_call_is_the_client(account):
    channel = ring_account(account)

    channel.hang_up_after_talk(**build_audio_files())

    assert (channel.call.client_audio.read(), channel.call.technician_audio.read()) == (b"caller", b"callee")


@pytest.mark.usefixtures("held_processing")
def test_caller_of_an_outgoing_call_is_the_technician(api):
    channel = dial_number(api)

    channel.hang_up_after_talk(**build_audio_files())

    assert (channel.call.client_audio.read(), channel.call.technician_audio.read()) == (b"callee", b"caller")


def test_audio_of_a_call_that_ended_during_the_notice_is_dropped(account, settings):
    ring_account(account).hang_up("ANSWER", **build_audio_files())

    assert not settings.MEDIA_ROOT.exists()


def test_repeated_record_has_no_further_effect(account, api):
    channel = ring_account(account)

    channel.hang_up()
    channel.hang_up()

    assert (len(get_sent("pushes")), Task.objects.get().missed_count, Client.objects.get().unread_count) == (1, 1, 1)


def test_late_callbacks_do_not_revive_an_ended_call(account):
    channel = build_incoming_channel(account)
    channel.hang_up()

    channel.route().start_talk()

    assert channel.instruction["action"] == "hangup"
    assert channel.call.phase == "ended"


def test_call_made_while_the_server_was_down_is_missed_with_its_task_and_reply(account):
    channel = build_incoming_channel(account)

    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        channel.hang_up("SERVER_UNAVAILABLE")

    call = channel.call
    assert (call.status, call.end_reason) == ("missed", "unavailable")
    assert call.started_at.timestamp() == channel.fields["started_at"]
    assert (Task.objects.count(), len(get_sent("sms"))) == (1, 1)


def test_blocked_call_made_while_the_server_was_down_is_not_stored(account):
    ClientFactory(account=account, phones=[CALLER_NUMBER], is_blocked=True)

    build_incoming_channel(account).hang_up("SERVER_UNAVAILABLE")

    assert not Call.objects.exists()


def test_record_does_not_restore_a_deleted_client(account, api, settings):
    channel = ring_account(account)
    api.delete(f"/clients/{channel.call.client_id}")

    channel.route().hang_up_after_talk(**build_audio_files())

    assert not Client.objects.exists()
    assert not settings.MEDIA_ROOT.exists()


def test_sweep_leaves_a_call_that_may_still_ring(account):
    channel = ring_account(account)

    sweep_after(seconds=29)

    assert channel.call.phase == "ringing"


def test_sweep_turns_a_stuck_ringing_call_into_a_missed_call(account):
    channel = ring_account(account)

    sweep_after(seconds=36)

    assert (channel.call.status, channel.call.end_reason, Task.objects.count()) == ("missed", "no_answer", 1)


def test_sweep_ends_an_outgoing_call_whose_invite_never_came(api):
    api.post("/calls", {"toNumber": CALLER_NUMBER})

    sweep_after(seconds=31)

    assert Call.objects.get().status == "failed"


@pytest.mark.parametrize(("elapsed_minutes", "phase"), [(119, "active"), (126, "ended")])
def test_sweep_ends_an_active_call_only_after_the_maximum_duration(account, elapsed_minutes, phase):
    channel = ring_account(account)
    channel.start_talk()

    sweep_after(minutes=elapsed_minutes)

    assert channel.call.phase == phase


def test_record_with_talk_time_corrects_a_call_presumed_missed(account):
    channel = ring_account(account)
    sweep_after(minutes=1)

    channel.hang_up_after_talk(300)

    assert (channel.call.status, channel.call.duration_sec) == ("answered", 300)
    assert Task.objects.get().done


def test_late_record_of_an_outgoing_call_that_rang_completes_the_callback_task(account, api):
    ring_account(account).hang_up()
    channel = dial_number(api)
    sweep_after(minutes=3)

    channel.hang_up("NOANSWER", has_rung=True)

    assert Task.objects.get().done


def test_late_record_of_a_missed_call_does_not_count_it_twice(account):
    channel = ring_account(account)
    sweep_after(minutes=3)

    channel.hang_up("NOANSWER", has_rung=True)

    assert Task.objects.get().missed_count == 1

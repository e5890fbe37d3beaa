from datetime import timedelta
from functools import partial

import pytest
import time_machine
from django.utils import timezone

from dev.outbox import get_sent
from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.calls.models import Call
from oriste.calls.tests.fake_asterisk import CALLER_NUMBER, AsteriskChannel, ring_account
from oriste.clients.models import Client
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.concurrency import run_concurrently
from oriste.core.tests.responses import get_error_code
from oriste.tasks.models import Task

OTHER_CALLER_NUMBER = "+306940000102"


def test_call_rings_and_publishes_an_event(account, events):
    channel = ring_account(account)

    assert channel.instruction == {"action": "wait"}
    assert channel.call.phase == "ringing"
    assert [event["recordId"] for event in events if event["type"] == "call.incoming"] == [str(channel.call.id)]


def test_wake_up_push_names_the_client(account, api):
    ClientFactory(account=account, name="Μαρία Παπαδάκη", phones=[CALLER_NUMBER])

    ring_account(account)

    [push] = get_sent("callPushes")
    assert push["event"]["caller"] == {"id": CALLER_NUMBER, "displayName": "Μαρία Παπαδάκη"}


@pytest.mark.parametrize("from_number", ["+306940000101", "00306940000101", "306940000101", "6940000101"])
def test_each_form_of_a_number_reaches_the_same_client(account, from_number):
    client = ClientFactory(account=account, phones=[CALLER_NUMBER])

    assert ring_account(account, from_number).call.client == client


def test_call_to_an_unassigned_number_is_rejected_and_not_stored():
    channel = AsteriskChannel(direction="in", from_number=CALLER_NUMBER, to_number="+302105550000").route()
    channel.hang_up("REFUSED")

    assert channel.instruction["cause"] == "1"
    assert not Call.objects.exists()


def test_repeated_route_request_rings_once(account, api):
    ring_account(account).route()

    assert Call.objects.count() == 1
    assert len(get_sent("callPushes")) == 1


def test_asterisk_dials_the_phone_that_answered(account, api):
    create_api_client(account)
    channel = ring_account(account)

    api.post(f"/calls/{channel.call.id}/answer")

    assert channel.poll_progress() == {
        "action": "dial",
        "call_id": str(channel.call.id),
        "destination": api.device.id.hex,
        "max_duration_sec": "7200",
        "play_notice": "1",
    }


def test_notice_is_not_played_when_turned_off():
    account = AccountFactory(record_announcement=False)
    channel = ring_account(account)

    create_api_client(account).post(f"/calls/{channel.call.id}/answer")

    assert channel.poll_progress()["play_notice"] == "0"


def test_repeated_answer_from_the_same_phone_succeeds(account, api):
    path = f"/calls/{ring_account(account).call.id}/answer"
    api.post(path)

    assert api.post(path).json()["deviceId"] == str(api.device.id)


def test_second_phone_cannot_answer_a_taken_call(account, api):
    path = f"/calls/{ring_account(account).call.id}/answer"
    api.post(path)

    assert get_error_code(create_api_client(account).post(path)) == "answered_elsewhere"


@pytest.mark.django_db(transaction=True)
def test_one_of_two_simultaneous_answers_wins(account):
    path = f"/calls/{ring_account(account).call.id}/answer"

    responses = run_concurrently(*(partial(create_api_client(account).post, path) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_ended_call_cannot_be_answered(account, api):
    channel = ring_account(account)
    channel.hang_up()

    assert get_error_code(api.post(f"/calls/{channel.call.id}/answer")) == "call_ended"


def test_call_of_another_account_cannot_be_answered(api):
    channel = ring_account(AccountFactory())

    assert api.post(f"/calls/{channel.call.id}/answer").status_code == 404


def test_declined_call_is_missed_and_the_caller_hears_busy(account, api):
    channel = ring_account(account)

    call = api.post(f"/calls/{channel.call.id}/decline").json()

    assert (call["status"], call["endReason"]) == ("missed", "declined")
    assert channel.poll_progress()["cause"] == "17"


def test_decline_does_not_end_a_call_that_another_phone_answered(account, api):
    channel = ring_account(account)
    api.post(f"/calls/{channel.call.id}/answer")

    create_api_client(account).post(f"/calls/{channel.call.id}/decline")

    assert channel.call.phase == "connecting"


@pytest.mark.parametrize(("elapsed_sec", "action"), [(28, "wait"), (30, "hangup")])
def test_ringing_stops_after_30_seconds(account, elapsed_sec, action):
    channel = ring_account(account)

    with time_machine.travel(timezone.now() + timedelta(seconds=elapsed_sec)):
        assert channel.poll_progress()["action"] == action


def test_call_ends_when_the_answering_phone_never_registers(account, api):
    channel = ring_account(account)
    api.post(f"/calls/{channel.call.id}/answer")

    with time_machine.travel(timezone.now() + timedelta(seconds=40)):
        assert channel.poll_progress()["dial_status"] == "CHANUNAVAIL"


def test_call_to_a_technician_whose_only_phone_is_in_use_is_missed_as_busy(account, api):
    api.post(f"/calls/{ring_account(account).call.id}/answer")

    channel = ring_account(account, OTHER_CALLER_NUMBER)

    assert channel.instruction["cause"] == "17"
    assert (channel.call.status, channel.call.end_reason) == ("missed", "busy")


def test_second_call_wakes_only_the_free_phone(account, api):
    api.post(f"/calls/{ring_account(account).call.id}/answer")
    free_phone = create_api_client(account)

    ring_account(account, OTHER_CALLER_NUMBER)

    assert [push["token"] for push in get_sent("callPushes")] == [api.device.voip_token, free_phone.device.voip_token]


def test_second_call_is_busy_while_the_first_still_rings(account, api):
    create_api_client(account)
    ring_account(account)

    assert ring_account(account, OTHER_CALLER_NUMBER).call.end_reason == "busy"


def test_blocked_caller_hears_busy_and_leaves_no_trace(account, api, events):
    ClientFactory(account=account, phones=[CALLER_NUMBER], is_blocked=True)

    channel = ring_account(account)
    channel.hang_up("BUSY")

    assert channel.instruction["cause"] == "17"
    assert not Call.objects.exists()
    assert not Task.objects.exists()
    assert Client.objects.get().last_activity_at is None
    assert events == get_sent("callPushes") == get_sent("pushes") == get_sent("sms") == []

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine

from dev.outbox import get_sent
from oriste.calls.tests.fake_asterisk import CALLER_NUMBER, ring_account
from oriste.clients.models import Client
from oriste.tasks.models import Task

SATURDAY_MORNING = datetime(2027, 1, 9, 10, tzinfo=ZoneInfo("Europe/Athens"))
MONDAY_MORNING = datetime(2027, 1, 11, 10, tzinfo=ZoneInfo("Europe/Athens"))


@pytest.mark.parametrize(
    ("dial_status", "end_reason"),
    [("", "cancelled"), ("NOANSWER", "no_answer"), ("ANSWER", "cancelled"), ("CHANUNAVAIL", "failed")],
)
def test_call_without_talk_time_is_missed(account, dial_status, end_reason):
    channel = ring_account(account)

    channel.hang_up(dial_status)

    assert (channel.call.status, channel.call.end_reason, channel.call.summary_state) == ("missed", end_reason, "none")


def test_missed_call_marks_the_thread(account):
    ring_account(account).hang_up()

    client = Client.objects.get()
    assert (client.preview_kind, client.unread_count, client.has_missed_call) == ("missed_call", 1, True)


def test_missed_call_sends_a_push(account, api):
    ring_account(account).hang_up()

    assert [(push["title"], push["body"]) for push in get_sent("pushes")] == [("Αναπάντητη κλήση", "694 000 0101")]


def test_missed_call_publishes_an_event(account, events):
    ring_account(account).hang_up()

    assert [event["type"] for event in events].count("call.missed") == 1


def test_two_missed_calls_share_one_callback_task(account):
    ring_account(account).hang_up()
    ring_account(account).hang_up()

    assert [(task.kind, task.missed_count) for task in Task.objects.all()] == [("callback", 2)]


@time_machine.travel(MONDAY_MORNING)
def test_call_missed_during_working_hours_gets_the_reply(account):
    channel = ring_account(account)

    channel.hang_up()

    assert [sms["to"] for sms in get_sent("sms")] == [CALLER_NUMBER]
    assert channel.call.automatic_reply == "sent"


def test_second_missed_call_within_12_hours_sends_no_sms(account):
    with time_machine.travel(SATURDAY_MORNING):
        ring_account(account).hang_up()

    with time_machine.travel(SATURDAY_MORNING + timedelta(hours=1)):
        channel = ring_account(account)
        channel.hang_up()

    assert len(get_sent("sms")) == 1
    assert channel.call.automatic_reply == "already_sent"


@pytest.mark.parametrize(("started_at", "sms_count"), [(SATURDAY_MORNING, 1), (MONDAY_MORNING, 0)])
def test_answered_call_gets_the_reply_only_outside_working_hours(account, started_at, sms_count):
    with time_machine.travel(started_at):
        ring_account(account).hang_up_after_talk()

    assert len(get_sent("sms")) == sms_count


def test_landline_gets_a_task_and_the_reason_for_no_reply(account):
    channel = ring_account(account, "+302105550101")

    channel.hang_up()

    assert channel.call.automatic_reply == "no_mobile"
    assert Task.objects.count() == 1


def test_withheld_callers_share_one_thread_with_pushes_and_no_sms_or_task(account, api):
    for from_number in ("anonymous", "", "\x00"):
        ring_account(account, from_number).hang_up()

    client = Client.objects.get()
    assert (client.is_hidden_number, client.calls.count(), len(get_sent("pushes"))) == (True, 3, 3)
    assert get_sent("sms") == []
    assert not Task.objects.exists()


def test_later_answered_call_completes_the_callback_task(account):
    ring_account(account).hang_up()

    ring_account(account).hang_up_after_talk()

    assert Task.objects.get().done

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
import time_machine

from dev.outbox import get_sent
from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.calls.models import Call
from oriste.calls.tests.fake_asterisk import CALLER_NUMBER, build_outgoing_channel, dial_number, ring_account
from oriste.clients.models import Client
from oriste.core.tests.responses import get_error_code
from oriste.tasks.models import Task

ATHENS = ZoneInfo("Europe/Athens")


def create_call(api, to_number=CALLER_NUMBER):
    return api.post("/calls", {"id": str(uuid4()), "toNumber": to_number})


def test_approved_call_is_dialled_from_the_business_number(account, api):
    channel = dial_number(api, "694 000 0101")

    assert channel.instruction["destination"] == CALLER_NUMBER
    assert channel.instruction["caller_id"] == account.business_number
    assert channel.call.phase == "ringing"


@pytest.mark.parametrize(
    ("to_number", "code"),
    [
        ("112", "emergency_number"),
        ("1 66", "emergency_number"),
        ("69400", "invalid_phone"),
        ("9011234567", "premium_number"),
        ("9091234567", "premium_number"),
        ("8061234567", "premium_number"),
        ("+449098790123", "premium_number"),
        ("+12025550123", "country_not_allowed"),
    ],
)
def test_forbidden_destination_is_refused_and_creates_no_client(api, to_number, code):
    assert get_error_code(create_call(api, to_number)) == code
    assert not Client.objects.exists()


def test_own_number_is_refused(account, api):
    assert get_error_code(create_call(api, account.business_number)) == "own_number"


def test_account_without_a_number_cannot_call():
    assert get_error_code(create_call(create_api_client(AccountFactory(line=None)))) == "no_business_number"


def test_call_beyond_the_concurrency_limit_is_refused(api, settings):
    settings.CALL_CONCURRENCY_LIMIT = 1
    dial_number(api)

    assert get_error_code(create_call(api)) == "too_many_calls"


def test_call_is_limited_to_the_remaining_daily_minutes(api, settings):
    settings.CALL_DAILY_MINUTE_LIMIT = 10
    dial_number(api).hang_up_after_talk(duration_sec=240)

    assert dial_number(api).instruction["max_duration_sec"] == "360"


def test_daily_minutes_stay_spent_after_the_client_is_deleted(api, settings):
    settings.CALL_DAILY_MINUTE_LIMIT = 10
    dial_number(api).hang_up_after_talk(duration_sec=600)
    api.delete(f"/clients/{Client.objects.get().id}")

    assert get_error_code(create_call(api)) == "daily_minutes_reached"


def test_concurrent_calls_cannot_exceed_the_daily_minutes_together(api, settings):
    settings.CALL_DAILY_MINUTE_LIMIT = 10
    call_ids = [create_call(api).json()["id"] for _ in range(2)]

    actions = [build_outgoing_channel(api, call_id).route().instruction["action"] for call_id in call_ids]

    assert actions == ["dial", "hangup"]


def test_daily_minutes_renew_at_local_midnight(api, settings):
    settings.CALL_DAILY_MINUTE_LIMIT = 10
    with time_machine.travel(datetime(2026, 1, 11, 23, 30, tzinfo=ATHENS)):
        dial_number(api).hang_up_after_talk(duration_sec=600)

    with time_machine.travel(datetime(2026, 1, 12, 0, 1, tzinfo=ATHENS)):
        assert create_call(api).status_code == 201


@pytest.mark.parametrize("call_id", ["", "not-a-uuid", "00000000-0000-4000-8000-000000000000"])
def test_invite_without_an_approved_call_is_refused(api, call_id):
    assert build_outgoing_channel(api, call_id).route().instruction["cause"] == "21"


def test_call_approved_for_another_phone_is_refused(account, api):
    call_id = create_call(api).json()["id"]

    assert build_outgoing_channel(create_api_client(account), call_id).route().instruction["cause"] == "21"


def test_approval_is_valid_for_one_invite(api):
    call_id = dial_number(api).call.id

    assert build_outgoing_channel(api, call_id).route().instruction["cause"] == "21"


def test_phone_can_cancel_before_its_invite(api):
    call_id = create_call(api).json()["id"]

    api.post(f"/calls/{call_id}/decline")

    assert Call.objects.get().end_reason == "cancelled"
    assert build_outgoing_channel(api, call_id).route().instruction["action"] == "hangup"


@pytest.mark.parametrize(
    ("dial_status", "has_rung", "end_reason", "is_task_done"),
    [
        ("NOANSWER", 1, "no_answer", True),
        ("CANCEL", 1, "cancelled", True),
        ("DECLINED", 1, "declined", True),
        ("CANCEL", 0, "cancelled", False),
        ("BUSY", 0, "busy", False),
        ("CHANUNAVAIL", 0, "failed", False),
        ("CONGESTION", 1, "failed", False),
    ],
)
def test_unanswered_call_completes_the_callback_task_only_if_it_rang(
    account, api, dial_status, has_rung, end_reason, is_task_done
):
    ring_account(account).hang_up()
    channel = dial_number(api)

    channel.hang_up(dial_status, has_rung=has_rung)

    assert (channel.call.end_reason, Task.objects.get().done) == (end_reason, is_task_done)


def test_unanswered_call_is_not_a_missed_call(api):
    channel = dial_number(api)

    channel.hang_up("NOANSWER", has_rung=1)

    assert (channel.call.status, channel.call.client.preview_kind) == ("failed", "unanswered_call")
    assert get_sent("pushes") == get_sent("sms") == []

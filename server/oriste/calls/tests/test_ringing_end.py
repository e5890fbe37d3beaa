from dev.outbox import get_sent
from oriste.accounts.tests.factories import create_api_client
from oriste.calls.tests.fake_asterisk import build_incoming_channel, ring_account


def list_tokens_and_reasons():
    return [(push["token"], push["event"]["reason"]) for push in get_sent("callEnds")]


def test_answer_stops_the_ringing_of_the_other_phones_only(account, api):
    other_phone = create_api_client(account)
    channel = ring_account(account)

    api.post(f"/calls/{channel.call.id}/answer")
    channel.hang_up_after_talk()

    assert list_tokens_and_reasons() == [(other_phone.device.voip_token, "answeredElsewhere")]


def test_caller_hang_up_stops_the_ringing(account, api):
    ring_account(account).hang_up()

    assert list_tokens_and_reasons() == [(api.device.voip_token, "unanswered")]


def test_call_end_push_names_the_call(account, api):
    channel = ring_account(account)

    channel.hang_up()

    [push] = get_sent("callEnds")
    assert push["event"]["serverCallId"] == str(channel.call.id)


def test_call_refused_as_busy_sends_no_call_end_push(account, api):
    ring_account(account)

    ring_account(account, "+306940000102")

    assert get_sent("callEnds") == []


def test_call_made_while_the_server_was_down_sends_no_call_end_push(account, api):
    build_incoming_channel(account).hang_up("SERVER_UNAVAILABLE")

    assert get_sent("callEnds") == []

from dev.outbox import get_sent
from oriste.calls.models import Call
from oriste.core.tests.responses import get_error_code

CLIENT_NUMBER = "+306940000101"


def simulate_call(api, account, **fields):
    return api.post("/dev/calls", {"from": CLIENT_NUMBER, "to": account.business_number, **fields}).json()["id"]


def test_missed_call_keeps_its_start_time_and_gets_the_reply(account, api):
    call_id = simulate_call(api, account, status="missed", startedAt="2027-01-09T08:00:00Z")

    assert api.get(f"/calls/{call_id}").json()["startedAt"] == "2027-01-09T08:00:00.000Z"
    assert len(get_sent("sms")) == 1


def test_answered_call_is_summarized(account, api):
    simulate_call(api, account, status="answered", durationSec=12)

    assert Call.objects.get().summary_state == "done"


def test_ringing_call_can_be_answered_and_hung_up(account, api):
    call_id = simulate_call(api, account, status="ringing")

    api.post(f"/calls/{call_id}/answer")
    api.post(f"/dev/calls/{call_id}/connect")
    api.post(f"/dev/calls/{call_id}/hang-up", {"durationSec": 12})

    call = Call.objects.get()
    assert (call.status, call.duration_sec, call.summary_state) == ("answered", 12, "done")


def test_call_that_is_hung_up_at_once_has_no_summary(account, api):
    simulate_call(api, account, status="answered", durationSec=0)

    assert Call.objects.get().summary_state == "none"


def test_outgoing_call_can_meet_a_busy_client(api):
    call_id = api.post("/calls", {"toNumber": CLIENT_NUMBER}).json()["id"]

    api.post(f"/dev/calls/{call_id}/dial")
    api.post(f"/dev/calls/{call_id}/hang-up", {"endReason": "busy"})

    assert api.get(f"/dev/calls/{call_id}").json()["endReason"] == "busy"


def test_call_to_an_unassigned_number_is_refused(api):
    response = api.post("/dev/calls", {"from": CLIENT_NUMBER, "to": "2105550000", "status": "missed"})

    assert get_error_code(response) == "unknown_number"

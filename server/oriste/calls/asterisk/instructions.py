"""What the dialplan in deploy/asterisk/etc/extensions.conf is told to do next."""

from django.utils import timezone

from oriste.calls.limits import MAX_CALL_DURATION, REGISTRATION_GRACE, RING_TIMEOUT
from oriste.calls.models import Call, CallPhase, EndReason
from oriste.calls.sip_accounts import get_sip_username

Instruction = dict[str, str | int]

WAIT: Instruction = {"action": "wait"}
# `cause` is a Q.850 code, and `dial_status` comes back in the call's record.
UNKNOWN_NUMBER: Instruction = {"action": "hangup", "cause": 1, "dial_status": "REFUSED"}
BUSY: Instruction = {"action": "hangup", "cause": 17, "dial_status": "BUSY"}
NO_ANSWER: Instruction = {"action": "hangup", "cause": 19, "dial_status": "NOANSWER"}
UNREACHABLE: Instruction = {"action": "hangup", "cause": 19, "dial_status": "CHANUNAVAIL"}
REFUSED: Instruction = {"action": "hangup", "cause": 21, "dial_status": "REFUSED"}


def build_incoming_instruction(call: Call | None) -> Instruction:
    """`call` is None for a blocked caller, who hears the same busy tone as a declined one."""
    if call is None:
        return BUSY
    if call.phase == CallPhase.ENDED:
        return BUSY if call.end_reason in (EndReason.BUSY, EndReason.DECLINED) else NO_ANSWER
    elapsed_time = timezone.now() - call.started_at
    if call.device_id is None:
        return WAIT if elapsed_time < RING_TIMEOUT else NO_ANSWER
    if elapsed_time >= RING_TIMEOUT + REGISTRATION_GRACE:
        return UNREACHABLE
    return build_dial_instruction(call, get_sip_username(call.device_id), int(MAX_CALL_DURATION.total_seconds()))


def build_outgoing_instruction(call: Call | None) -> Instruction:
    if call is None:
        return REFUSED
    return {**build_dial_instruction(call, call.to_number, call.receipt.charged_sec), "caller_id": call.from_number}


def build_dial_instruction(call: Call, destination: str, max_duration_sec: int) -> Instruction:
    return {
        "action": "dial",
        "call_id": str(call.id),
        "destination": destination,
        "max_duration_sec": max_duration_sec,
        "play_notice": int(call.account.record_announcement),
    }

"""The transitions that incoming and outgoing calls share. Pass a call that was read in the open account transaction."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from oriste.accounts.hours import is_open_at
from oriste.calls.models import Call, CallPhase, CallStatus, EndReason
from oriste.calls.notifications import notify_missed_call, notify_ringing_end
from oriste.calls.recordings import expect_recording
from oriste.clients.activity import record_activity
from oriste.clients.models import ActivityKind
from oriste.messaging.automatic_replies import send_automatic_reply
from oriste.tasks.services import complete_callback_task, open_callback_task


@dataclass(frozen=True, kw_only=True)
class CallEnding:
    reason: EndReason
    ended_at: datetime
    # None if the two parties never talked.
    answered_at: datetime | None = None
    # Whether an outgoing call reached the client's phone.
    has_rung: bool = False

    @property
    def duration_sec(self) -> int:
        return max(0, round((self.ended_at - self.answered_at).total_seconds())) if self.answered_at else 0


def get_live_calls(account_id: UUID) -> QuerySet[Call]:
    return Call.objects.filter(account_id=account_id).exclude(phase=CallPhase.ENDED)


def start_talk(call: Call) -> None:
    if call.phase in (CallPhase.RINGING, CallPhase.CONNECTING):
        call.phase = CallPhase.ACTIVE
        call.answered_at = timezone.now()
        call.save()


def decline_call(call: Call, *, device_id: UUID) -> None:
    """Ends a ringing incoming call, or a call that `device_id` has not connected yet. Any other call is unchanged."""
    if call.is_incoming and call.phase == CallPhase.RINGING:
        end_call(call, CallEnding(reason=EndReason.DECLINED, ended_at=timezone.now()))
    elif call.phase == CallPhase.CONNECTING and call.device_id == device_id:
        reason = EndReason.FAILED if call.is_incoming else EndReason.CANCELLED
        end_call(call, CallEnding(reason=reason, ended_at=timezone.now()))


def end_call(call: Call, ending: CallEnding) -> None:
    """The first ending stands, except that proof that the client was reached replaces what the server presumed."""
    has_reached_client = ending.answered_at is not None or (ending.has_rung and not call.is_incoming)
    is_correction = has_reached_client and ending.ended_at != call.ended_at
    if call.phase == CallPhase.ENDED and not is_correction:
        return

    # A call that is refused as busy, or stored after an outage, is in the ringing phase but rang no phone.
    has_rung_phones = ending.reason not in (EndReason.BUSY, EndReason.UNAVAILABLE)
    if call.is_incoming and call.phase == CallPhase.RINGING and has_rung_phones:
        notify_ringing_end(call)

    previous_status = call.status
    if ending.answered_at:
        call.status = CallStatus.ANSWERED
    else:
        call.status = CallStatus.MISSED if call.is_incoming else CallStatus.FAILED
    call.phase = CallPhase.ENDED
    call.end_reason = ending.reason
    call.answered_at = ending.answered_at
    call.ended_at = ending.ended_at
    call.duration_sec = ending.duration_sec
    if previous_status is None and is_automatic_reply_due(call):
        call.automatic_reply = send_automatic_reply(
            client=call.client, phone=call.from_number, called_at=call.started_at
        )
    call.save()

    if call.status != previous_status:
        record_call_activity(call)
    if call.status == CallStatus.MISSED:
        open_callback_task(call.client, call_id=call.id, missed_at=call.started_at)
        notify_missed_call(call)
    elif has_reached_client:
        complete_callback_task(call.client, contacted_at=call.started_at)
    if call.status == CallStatus.ANSWERED:
        expect_recording(call)


def is_automatic_reply_due(call: Call) -> bool:
    if not call.is_incoming or not call.from_number:
        return False
    return call.status == CallStatus.MISSED or not is_open_at(call.account, call.started_at)


def record_call_activity(call: Call) -> None:
    if call.status == CallStatus.ANSWERED:
        kind = ActivityKind.INCOMING_CALL if call.is_incoming else ActivityKind.OUTGOING_CALL
    else:
        kind = ActivityKind.MISSED_CALL if call.is_incoming else ActivityKind.UNANSWERED_CALL
    record_activity(
        call.client,
        kind=kind,
        item_id=call.id,
        occurred_at=call.started_at,
        is_unread=kind == ActivityKind.MISSED_CALL,
        phone=call.client_number or None,
    )

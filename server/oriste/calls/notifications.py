from collections.abc import Collection
from uuid import UUID

from oriste.accounts.push import send_call_end_push, send_call_push, send_push
from oriste.calls.models import Call
from oriste.core.events import EventType, publish_event


def notify_incoming_call(call: Call, *, busy_device_ids: Collection[UUID]) -> None:
    publish_event(call.account_id, EventType.CALL_INCOMING, record_id=call.id, client_id=call.client_id)
    # The format of expo-callkit-telecom. It has no caller.phoneNumber, which iOS would show in place of the name.
    incoming_call = {
        "eventId": str(call.id),
        "serverCallId": str(call.id),
        "hasVideo": False,
        "caller": {
            "id": call.from_number or "anonymous",
            "displayName": call.client.get_display_name(call.account.language),
        },
        "metadata": {"clientId": str(call.client_id), "phoneNumber": call.from_number},
    }
    send_call_push(call.account, incoming_call, excluded_device_ids=busy_device_ids)


def notify_ringing_end(call: Call) -> None:
    """Tells every phone but the one that answered, if any did."""
    reason = "answeredElsewhere" if call.device_id else "unanswered"
    event = {"eventId": f"{call.id}-end", "serverCallId": str(call.id), "reason": reason}
    send_call_end_push(call.account, event, excluded_device_ids=[call.device_id] if call.device_id else [])


def notify_missed_call(call: Call) -> None:
    publish_event(call.account_id, EventType.CALL_MISSED, record_id=call.id, client_id=call.client_id)
    send_push(
        call.account,
        title=call.account.translate(el="Αναπάντητη κλήση", en="Missed call"),
        body=call.client.get_display_name(call.account.language),
        path=f"/thread/{call.client_id}",
    )

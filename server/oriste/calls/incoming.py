from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from oriste.accounts.models import Account
from oriste.accounts.numbers import find_account_by_number
from oriste.accounts.push import get_signed_in_devices
from oriste.calls.lifecycle import CallEnding, end_call, get_live_calls
from oriste.calls.models import Call, CallDirection, CallPhase, CallReceipt, EndReason
from oriste.calls.notifications import notify_incoming_call, notify_ringing_end
from oriste.clients.services import get_or_create_client, is_phone_blocked
from oriste.core.errors import RuleError
from oriste.core.phone_numbers import parse_carrier_number
from oriste.core.transactions import account_transaction


def find_called_account(to_number: str) -> Account | None:
    number = parse_carrier_number(to_number)
    return find_account_by_number(number) if number else None


def store_incoming_call(account: Account, *, provider_id: str, from_number: str, started_at: datetime) -> Call | None:
    """Stores a new call in the open account transaction. A blocked caller leaves only a receipt, and gives None."""
    caller_number = parse_carrier_number(from_number)
    call = None
    if not is_phone_blocked(account, caller_number):
        call = Call.objects.create(
            account=account,
            client=get_or_create_client(account, caller_number),
            direction=CallDirection.INCOMING,
            from_number=caller_number or "",
            to_number=account.business_number or "",
            phase=CallPhase.RINGING,
            started_at=started_at,
        )
    CallReceipt.objects.create(provider_id=provider_id, account=account, call=call)
    return call


def receive_call(account: Account, *, provider_id: str, from_number: str) -> Call | None:
    """Rings the account's free phones, or ends the call as busy. Returns None for a blocked caller."""
    with account_transaction(account.id):
        if receipt := CallReceipt.objects.filter(pk=provider_id).first():
            return receipt.call
        other_calls = list(get_live_calls(account.id))
        call = store_incoming_call(account, provider_id=provider_id, from_number=from_number, started_at=timezone.now())
        if call is None:
            return None
        busy_device_ids = {other_call.device_id for other_call in other_calls if other_call.device_id}
        if other_calls and not can_ring_second_call(account, other_calls, busy_device_ids):
            end_call(call, CallEnding(reason=EndReason.BUSY, ended_at=timezone.now()))
        else:
            notify_incoming_call(call, busy_device_ids=busy_device_ids)
        return call


def can_ring_second_call(account: Account, live_calls: list[Call], busy_device_ids: set[UUID]) -> bool:
    # A call that no phone has taken yet is ringing on all the free ones.
    if len(live_calls) >= settings.CALL_CONCURRENCY_LIMIT or any(call.device_id is None for call in live_calls):
        return False
    return get_signed_in_devices(account).exclude(pk__in=busy_device_ids).exists()


def answer_call(call: Call, *, device_id: UUID) -> None:
    """Assigns `call`, read in the open account transaction, to the first phone that answers."""
    if call.phase == CallPhase.ENDED:
        raise RuleError("call_ended", "The call has ended.")
    if call.device_id == device_id:
        return
    if call.device_id or call.phase != CallPhase.RINGING:
        raise RuleError("answered_elsewhere", "Another device has taken the call.")
    call.phase = CallPhase.CONNECTING
    call.device_id = device_id
    call.save()
    notify_ringing_end(call)

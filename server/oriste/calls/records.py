"""Applies what Asterisk reports about a call. Reports may repeat and arrive in any order."""

from dataclasses import dataclass
from datetime import datetime

from oriste.calls.incoming import find_called_account, store_incoming_call
from oriste.calls.lifecycle import CallEnding, end_call, start_talk
from oriste.calls.models import Call, CallDirection, CallReceipt
from oriste.core.transactions import account_transaction


@dataclass(frozen=True, kw_only=True)
class CallRecord:
    provider_id: str
    direction: CallDirection
    # The numbers are as the carrier sent them, and empty for an outgoing call.
    from_number: str
    to_number: str
    started_at: datetime
    ending: CallEnding


def find_call(provider_id: str) -> Call | None:
    return Call.objects.filter(receipt__provider_id=provider_id).first()


def apply_talk_start(provider_id: str) -> None:
    if receipt := CallReceipt.objects.filter(pk=provider_id).first():
        with account_transaction(receipt.account_id):
            if call := find_call(provider_id):
                start_talk(call)


def apply_call_record(record: CallRecord) -> Call | None:
    """Ends the call, and first stores it if the server missed its start. Returns None if there is no call to keep."""
    receipts = CallReceipt.objects.filter(pk=record.provider_id)
    if receipt := receipts.first():
        account = receipt.account
    elif record.direction == CallDirection.INCOMING and (called_account := find_called_account(record.to_number)):
        account = called_account
    else:
        return None

    with account_transaction(account.id):
        if not receipts.exists():
            store_incoming_call(
                account, provider_id=record.provider_id, from_number=record.from_number, started_at=record.started_at
            )
        if record.direction == CallDirection.OUTGOING:
            receipts.update(charged_sec=record.ending.duration_sec)
        if call := find_call(record.provider_id):
            end_call(call, record.ending)
        return call

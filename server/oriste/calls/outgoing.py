import re
from uuid import UUID

from django.conf import settings
from django.db.models import Sum
from django.utils import timezone

from oriste.accounts.models import Account, Device
from oriste.calls.lifecycle import CallEnding, end_call, get_live_calls
from oriste.calls.limits import MAX_CALL_DURATION
from oriste.calls.models import Call, CallDirection, CallPhase, CallReceipt, EndReason
from oriste.clients.services import get_or_create_client
from oriste.core.errors import RuleError
from oriste.core.phone_numbers import is_allowed_country, is_premium_number, parse_phone_number
from oriste.core.transactions import account_transaction

EMERGENCY_NUMBERS = {"100", "108", "112", "166", "199"}
MIN_CALL_ALLOWANCE_SEC = 60


def parse_destination(account: Account, text: str) -> str:
    """Returns `text` in E.164, or raises RuleError if the line may not call it."""
    if re.sub(r"\D", "", text) in EMERGENCY_NUMBERS:
        raise RuleError("emergency_number", "Emergency numbers must be dialled from the phone itself.", "to_number")
    number = parse_phone_number(text)
    if number is None:
        raise RuleError("invalid_phone", "toNumber is not a valid phone number.", "to_number")
    if not is_allowed_country(number):
        raise RuleError("country_not_allowed", f"{number} is outside the allowed countries.", "to_number")
    if is_premium_number(number):
        raise RuleError("premium_number", f"{number} is a premium-rate or shared-cost number.", "to_number")
    if number == account.business_number:
        raise RuleError("own_number", f"{number} is the account's business number.", "to_number")
    return number


def get_remaining_daily_sec(account: Account) -> int:
    day_start = timezone.now().astimezone(account.zone).replace(hour=0, minute=0, second=0, microsecond=0)
    receipts = CallReceipt.objects.filter(account=account, created_at__gte=day_start)
    charged_sec: int = receipts.aggregate(total=Sum("charged_sec", default=0))["total"]
    return settings.CALL_DAILY_MINUTE_LIMIT * 60 - charged_sec


def create_outgoing_call(device: Device, *, call_id: UUID, to_number: str) -> Call:
    """Approves a call. The phone then sends its INVITE, and Asterisk asks for it through `start_dialing`."""
    account = device.account
    number = parse_destination(account, to_number)
    if account.business_number is None:
        raise RuleError("no_business_number", "The account has no business number yet.")
    with account_transaction(account.id):
        if get_live_calls(account.id).count() >= settings.CALL_CONCURRENCY_LIMIT:
            raise RuleError("too_many_calls", f"The limit is {settings.CALL_CONCURRENCY_LIMIT} concurrent calls.")
        if get_remaining_daily_sec(account) < MIN_CALL_ALLOWANCE_SEC:
            raise RuleError("daily_minutes_reached", f"The limit is {settings.CALL_DAILY_MINUTE_LIMIT} minutes a day.")
        return Call.objects.create(
            id=call_id,
            account=account,
            client=get_or_create_client(account, number),
            direction=CallDirection.OUTGOING,
            from_number=account.business_number,
            to_number=number,
            device_id=device.id,
            phase=CallPhase.CONNECTING,
        )


def start_dialing(device: Device, *, call_id: UUID, provider_id: str) -> Call | None:
    """Binds a call approved for `device` to Asterisk's ID, once. Returns None if it must not be dialled."""
    with account_transaction(device.account_id):
        device_calls = get_live_calls(device.account_id).filter(direction=CallDirection.OUTGOING, device_id=device.id)
        call = device_calls.filter(pk=call_id).first()
        if call is None:
            return None
        if call.phase != CallPhase.CONNECTING:
            return call if call.receipt.provider_id == provider_id else None

        allowance_sec = min(get_remaining_daily_sec(device.account), int(MAX_CALL_DURATION.total_seconds()))
        if allowance_sec < MIN_CALL_ALLOWANCE_SEC:
            end_call(call, CallEnding(reason=EndReason.FAILED, ended_at=timezone.now()))
            return None
        CallReceipt.objects.create(
            provider_id=provider_id, account=device.account, call=call, charged_sec=allowance_sec
        )
        call.phase = CallPhase.RINGING
        call.save()
        return call

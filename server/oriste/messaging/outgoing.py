from datetime import datetime

from django.conf import settings
from django.utils import timezone

from oriste.accounts.models import Account
from oriste.clients.activity import clear_preview, record_activity
from oriste.clients.models import ActivityKind, Client
from oriste.core.errors import RuleError
from oriste.core.jobs import enqueue_job
from oriste.core.phone_numbers import is_allowed_country, is_mobile_number
from oriste.core.transactions import account_transaction, lock_row
from oriste.messaging.delivery import send_message
from oriste.messaging.models import (
    DailySmsUsage,
    Message,
    MessageChannel,
    MessageDirection,
    MessageKind,
    MessageStatus,
    ScheduledMessage,
    SmsFailureReason,
)
from oriste.messaging.segments import MAX_SMS_LENGTH, count_segments, get_sms_length


def queue_sms(
    *,
    client: Client,
    body: str,
    kind: MessageKind = MessageKind.MANUAL,
    phone: str | None = None,
    not_after: datetime | None = None,
) -> Message:
    """Stores an SMS to `phone`, by default the client's last-used mobile, and sends it after the commit.

    A refusal raises RuleError, with a SmsFailureReason as its code, before anything is written.
    """
    with account_transaction(client.account_id):
        if client.may_be_stale:
            client.refresh_from_db(from_queryset=Client.objects.select_related("account__line"))
        if not_after and not_after <= timezone.now():
            raise RuleError(SmsFailureReason.EXPIRED, f"The message expired at {not_after.isoformat()}.")
        recipient = validate_recipient(phone or client.sms_phone)
        validate_sms_length(body)
        if not client.account.business_number:
            raise RuleError(SmsFailureReason.NO_BUSINESS_NUMBER, "The account has no business number yet.")
        reserve_segments(client.account, count_segments(body))

        message = Message.objects.create(
            account_id=client.account_id,
            client=client,
            direction=MessageDirection.OUT,
            channel=MessageChannel.SMS,
            kind=kind,
            phone=recipient,
            body=body,
            status=MessageStatus.QUEUED,
            next_attempt_at=timezone.now(),
            not_after=not_after,
        )
        # The Inbox keeps showing the missed call that caused an automatic reply.
        if kind != MessageKind.AUTOMATIC_REPLY:
            record_outgoing_activity(message)
        enqueue_job(send_message, str(message.id))
    return message


def record_viber_share(*, client: Client, body: str, kind: MessageKind = MessageKind.MANUAL) -> Message:
    with account_transaction(client.account_id):
        message = Message.objects.create(
            account_id=client.account_id,
            client=client,
            direction=MessageDirection.OUT,
            channel=MessageChannel.VIBER_SHARE,
            kind=kind,
            body=body,
            status=MessageStatus.SENT,
            sent_at=timezone.now(),
        )
        record_outgoing_activity(message)
    return message


def resend_message(*, message: Message) -> Message:
    """Replaces a failed SMS with a new one, so that a late report for the old one cannot change the new one."""
    with lock_row(message):
        if message.status != MessageStatus.FAILED:
            raise RuleError("not_failed", f"Only a failed message can be resent; this one is {message.status}.")

        replacement = queue_sms(
            client=message.client,
            body=message.body,
            kind=MessageKind(message.kind),
            phone=message.phone if message.phone in message.client.phones else None,
            not_after=message.not_after,
        )
        ScheduledMessage.objects.filter(message=message).update(message=replacement)
        delete_message(message)
    return replacement


def delete_message(message: Message) -> None:
    clear_preview(message.client_id, item_id=message.id)
    message.delete()


def validate_recipient(phone: str | None) -> str:
    if not phone or not is_mobile_number(phone):
        raise RuleError(SmsFailureReason.NO_MOBILE, "The client has no mobile number.")
    if not is_allowed_country(phone):
        raise RuleError(SmsFailureReason.COUNTRY_NOT_ALLOWED, "SMS to the country of this number is not allowed.")
    return phone


def validate_sms_length(body: str, field: str | None = "body") -> None:
    length = get_sms_length(body)
    if length > MAX_SMS_LENGTH:
        detail = f"The text has {length} UTF-16 code units; the limit is {MAX_SMS_LENGTH}."
        raise RuleError(SmsFailureReason.MESSAGE_TOO_LONG, detail, field=field)


def reserve_segments(account: Account, segment_count: int) -> None:
    """Counts segments against the account's local day. The caller holds the account's lock."""
    day = {"account": account, "date": timezone.localdate(timezone=account.zone)}
    usage = DailySmsUsage.objects.filter(**day).first() or DailySmsUsage(**day)
    usage.segment_count += segment_count
    if usage.segment_count > settings.SMS_DAILY_SEGMENT_LIMIT:
        detail = f"The daily limit of {settings.SMS_DAILY_SEGMENT_LIMIT} SMS segments is reached."
        raise RuleError(SmsFailureReason.DAILY_CAP_REACHED, detail)
    usage.save()


def record_outgoing_activity(message: Message) -> None:
    record_activity(
        message.client,
        kind=ActivityKind.OUTGOING_MESSAGE,
        item_id=message.id,
        occurred_at=message.created_at,
        text=message.body,
        phone=message.phone or None,
    )

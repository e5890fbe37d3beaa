"""Takes a queued SMS to the gateway at most once: claim and commit, call the gateway, record the result."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from oriste.clients.activity import refresh_preview
from oriste.clients.models import ActivityKind
from oriste.core.events import EventType, publish_event
from oriste.core.transactions import account_transaction
from oriste.messaging.models import (
    Message,
    MessageChannel,
    MessageDirection,
    MessageStatus,
    ScheduledMessage,
    ScheduledMessageStatus,
    SmsFailureReason,
)
from oriste.messaging.notifications import notify_send_failed
from oriste.messaging.segments import align_to_segments
from oriste.providers.sms import OutgoingSms, SmsOutcomeUnknownError, SmsRefusedError, get_sms_backend

logger = logging.getLogger(__name__)

RETRY_DELAYS = (timedelta(seconds=10), timedelta(seconds=30))
CLAIM_TIMEOUT = timedelta(minutes=2)
# After an outage or a suspension, a text such as "I will be there at 10" would mislead the client.
MAX_SEND_DELAY = timedelta(hours=1)

# A status only moves forward in this list. Delivered follows failed, because a report can settle an unknown outcome.
STATUS_ORDER = [MessageStatus.QUEUED, MessageStatus.SENT, MessageStatus.FAILED, MessageStatus.DELIVERED]


@shared_task
def send_message(message_id: str) -> None:
    sms = claim_message(UUID(message_id))
    if sms is None:
        return

    try:
        get_sms_backend().send(sms)
    except SmsRefusedError as error:
        logger.warning("SMS %s was refused: %s", message_id, error)
        record_refusal(sms.message_id)
    except SmsOutcomeUnknownError as error:
        logger.error("The outcome of SMS %s is unknown: %s", message_id, error)
        record_status(sms.message_id, MessageStatus.FAILED, SmsFailureReason.OUTCOME_UNKNOWN)
    else:
        record_status(sms.message_id, MessageStatus.SENT)


def get_due_messages() -> QuerySet[Message]:
    return Message.objects.filter(status=MessageStatus.QUEUED, claimed_at=None, next_attempt_at__lte=timezone.now())


def get_deadline_failure(*, due_at: datetime, not_after: datetime | None) -> SmsFailureReason | None:
    """Returns why it is too late to send. A message with `not_after` stays valid until then, however late it is."""
    if not_after:
        return SmsFailureReason.EXPIRED if not_after <= timezone.now() else None
    return SmsFailureReason.OVERDUE if due_at + MAX_SEND_DELAY < timezone.now() else None


def claim_message(message_id: UUID) -> OutgoingSms | None:
    """Returns the SMS to submit, or None if the message is not due, is too late or belongs to another worker."""
    with lock_message(get_due_messages().filter(id=message_id)) as message:
        if message is None:
            return None
        if failure_reason := get_deadline_failure(due_at=message.created_at, not_after=message.not_after):
            advance_status(message, MessageStatus.FAILED, failure_reason)
            return None
        sender = message.account.sms_sender
        if not sender:
            advance_status(message, MessageStatus.FAILED, SmsFailureReason.NO_BUSINESS_NUMBER)
            return None

        message.claimed_at = timezone.now()
        message.attempt_count += 1
        message.save()
        return OutgoingSms(
            message_id=message.id,
            from_number=sender,
            to_number=message.phone,
            body=align_to_segments(message.body),
            not_after=message.not_after,
        )


def record_refusal(message_id: UUID) -> None:
    with lock_message(Message.objects.filter(id=message_id, status=MessageStatus.QUEUED)) as message:
        if message is None:
            return
        if message.attempt_count > len(RETRY_DELAYS):
            advance_status(message, MessageStatus.FAILED, SmsFailureReason.REFUSED)
            return
        message.claimed_at = None
        message.next_attempt_at = timezone.now() + RETRY_DELAYS[message.attempt_count - 1]
        message.save()


def record_status(message_id: UUID, status: MessageStatus, failure_reason: SmsFailureReason | None = None) -> None:
    """Records the gateway's reply or a delivery report. One for a deleted message is ignored."""
    outgoing_sms = Message.objects.filter(id=message_id, direction=MessageDirection.OUT, channel=MessageChannel.SMS)
    with lock_message(outgoing_sms) as message:
        if message is not None:
            advance_status(message, status, failure_reason)


def fail_unconfirmed_messages(messages: QuerySet[Message]) -> int:
    """Fails those of `messages` that are still queued and may have left already. Returns their count."""
    queued_messages = messages.filter(status=MessageStatus.QUEUED)
    failed_count = 0
    for message_id in list(queued_messages.values_list("id", flat=True)):
        with lock_message(queued_messages.filter(id=message_id)) as message:
            if message is not None:
                advance_status(message, MessageStatus.FAILED, SmsFailureReason.OUTCOME_UNKNOWN)
                failed_count += 1
    return failed_count


@contextmanager
def lock_message(matching_message: QuerySet[Message]) -> Iterator[Message | None]:
    """Yields the message as read under its account's lock, or None if it no longer matches."""
    account_id = matching_message.values_list("account_id", flat=True).first()
    if account_id is None:
        yield None
        return
    with account_transaction(account_id):
        yield matching_message.select_related("account").first()


def advance_status(message: Message, status: MessageStatus, failure_reason: SmsFailureReason | None = None) -> None:
    if STATUS_ORDER.index(status) <= STATUS_ORDER.index(MessageStatus(message.status)):
        return

    has_failed = status == MessageStatus.FAILED
    message.status = status
    message.failure_reason = failure_reason
    if not has_failed:
        message.sent_at = message.sent_at or timezone.now()
    message.save()

    ScheduledMessage.objects.filter(message=message).update(
        status=ScheduledMessageStatus.FAILED if has_failed else ScheduledMessageStatus.SENT,
        failure_reason=failure_reason,
    )
    preview_kind = ActivityKind.FAILED_MESSAGE if has_failed else ActivityKind.OUTGOING_MESSAGE
    refresh_preview(message.client_id, kind=preview_kind, item_id=message.id, text=message.body)
    publish_event(message.account_id, EventType.MESSAGE_STATUS, record_id=message.id, client_id=message.client_id)
    if has_failed:
        notify_send_failed(message)

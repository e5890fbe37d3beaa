from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from oriste.clients.models import Client
from oriste.core.errors import RuleError
from oriste.core.transactions import account_transaction, lock_row
from oriste.messaging.delivery import get_deadline_failure
from oriste.messaging.models import (
    MessageKind,
    MessageStatus,
    ScheduledMessage,
    ScheduledMessageStatus,
    SmsFailureReason,
)
from oriste.messaging.notifications import notify_send_failed
from oriste.messaging.outgoing import delete_message, queue_sms, validate_recipient, validate_sms_length
from oriste.messaging.signals import reminder_cancelled

MIN_LEAD_TIME = timedelta(minutes=5)
# The longest calendar year, so that the same date next year is always in range.
MAX_LEAD_TIME = timedelta(days=366)


def schedule_message(
    *,
    client: Client,
    body: str,
    send_at: datetime,
    appointment_id: UUID | None = None,
    not_after: datetime | None = None,
    is_service_reminder: bool = False,
) -> ScheduledMessage:
    """Stores an SMS for `send_at`. It fails instead of leaving at or after `not_after`.

    A refusal raises RuleError before anything is written.
    """
    with lock_row(client):
        validate_send_at(send_at, not_after)
        validate_recipient(client.sms_phone)
        validate_sms_length(body)
        return ScheduledMessage.objects.create(
            account_id=client.account_id,
            client=client,
            body=body,
            send_at=send_at,
            appointment_id=appointment_id,
            not_after=not_after,
            is_service_reminder=is_service_reminder,
        )


def update_scheduled_message(*, scheduled_message: ScheduledMessage, body: str, send_at: datetime) -> ScheduledMessage:
    """Changes the text and the time. A message that failed before it was queued becomes pending again."""
    with lock_row(scheduled_message):
        is_rescheduled = scheduled_message.status == ScheduledMessageStatus.FAILED and not scheduled_message.message
        if is_rescheduled:
            validate_recipient(scheduled_message.client.sms_phone)
        else:
            require_unsent(scheduled_message)
        if is_rescheduled or send_at != scheduled_message.send_at:
            validate_send_at(send_at, scheduled_message.not_after)
        validate_sms_length(body)

        withdraw_queued_message(scheduled_message)
        scheduled_message.status = ScheduledMessageStatus.PENDING
        scheduled_message.failure_reason = None
        scheduled_message.body = body
        scheduled_message.send_at = send_at
        scheduled_message.save()
    return scheduled_message


def cancel_scheduled_message(*, scheduled_message: ScheduledMessage) -> ScheduledMessage:
    """Cancels a message that has not left, or dismisses one that failed. A repeat changes nothing."""
    with lock_row(scheduled_message):
        was_pending = scheduled_message.status == ScheduledMessageStatus.PENDING
        mark_cancelled(scheduled_message)
        if was_pending and scheduled_message.appointment_id:
            reminder_cancelled.send(ScheduledMessage, appointment_id=scheduled_message.appointment_id)
    return scheduled_message


def mark_cancelled(scheduled_message: ScheduledMessage) -> None:
    if scheduled_message.status not in (ScheduledMessageStatus.FAILED, ScheduledMessageStatus.CANCELLED):
        require_unsent(scheduled_message)
        withdraw_queued_message(scheduled_message)
    scheduled_message.status = ScheduledMessageStatus.CANCELLED
    scheduled_message.save(update_fields=["status", "message"])


def cancel_reminders(*, account_id: UUID, appointment_id: UUID) -> None:
    with account_transaction(account_id):
        for reminder in ScheduledMessage.objects.filter(account_id=account_id, appointment_id=appointment_id):
            is_claimed = reminder.message and reminder.message.claimed_at
            if reminder.status in (ScheduledMessageStatus.PENDING, ScheduledMessageStatus.FAILED) and not is_claimed:
                mark_cancelled(reminder)
            # A reminder that a worker is submitting cannot be stopped, but it must not be retried or resent.
            if reminder.message and reminder.message.status in (MessageStatus.QUEUED, MessageStatus.FAILED):
                reminder.message.not_after = timezone.now()
                reminder.message.save()


def get_due_scheduled_messages() -> QuerySet[ScheduledMessage]:
    return ScheduledMessage.objects.filter(
        status=ScheduledMessageStatus.PENDING, message=None, send_at__lte=timezone.now()
    )


def queue_scheduled_message(*, account_id: UUID, scheduled_message_id: UUID) -> None:
    """Turns a due scheduled message into a queued SMS, unless an edit, a cancellation or a worker came first."""
    with account_transaction(account_id):
        scheduled_message = get_due_scheduled_messages().filter(id=scheduled_message_id).first()
        if scheduled_message is None:
            return
        if failure_reason := get_deadline_failure(
            due_at=scheduled_message.send_at, not_after=scheduled_message.not_after
        ):
            fail_scheduled_message(scheduled_message, failure_reason)
            return
        try:
            scheduled_message.message = queue_sms(
                client=scheduled_message.client,
                body=scheduled_message.body,
                kind=MessageKind.SCHEDULED,
                not_after=scheduled_message.not_after,
            )
        except RuleError as error:
            fail_scheduled_message(scheduled_message, SmsFailureReason(error.code))
        else:
            scheduled_message.save()


def fail_scheduled_message(scheduled_message: ScheduledMessage, failure_reason: SmsFailureReason) -> None:
    scheduled_message.status = ScheduledMessageStatus.FAILED
    scheduled_message.failure_reason = failure_reason
    scheduled_message.save()
    notify_send_failed(scheduled_message)


def validate_send_at(send_at: datetime, not_after: datetime | None) -> None:
    lead_time = send_at - timezone.now()
    if lead_time < MIN_LEAD_TIME:
        raise RuleError("send_at_too_soon", "sendAt must be at least 5 minutes ahead.", field="send_at")
    if lead_time > MAX_LEAD_TIME:
        raise RuleError("send_at_too_late", "sendAt must be at most 1 year ahead.", field="send_at")
    if not_after and send_at >= not_after:
        raise RuleError("send_at_after_visit", f"sendAt must be before {not_after.isoformat()}.", field="send_at")


def require_unsent(scheduled_message: ScheduledMessage) -> None:
    message = scheduled_message.message
    if scheduled_message.status != ScheduledMessageStatus.PENDING or (message and message.claimed_at):
        raise RuleError("not_pending", "The message was cancelled, or its sending has begun.")


def withdraw_queued_message(scheduled_message: ScheduledMessage) -> None:
    """Deletes the SMS that waits for a worker or for a retry, if there is one."""
    message = scheduled_message.message
    if message:
        scheduled_message.message = None
        delete_message(message)

from oriste.core.transactions import account_transaction
from oriste.messaging.delivery import fail_unconfirmed_messages
from oriste.messaging.models import Message, SmsFailureReason
from oriste.messaging.scheduling import fail_scheduled_message, get_due_scheduled_messages


def fail_overdue_sends() -> int:
    """Fails every send that may have left between a backup and its restore, and returns their count.

    Call it before the workers start.
    """
    failed_count = fail_unconfirmed_messages(Message.objects.all())
    for scheduled_message in get_due_scheduled_messages():
        with account_transaction(scheduled_message.account_id):
            fail_scheduled_message(scheduled_message, SmsFailureReason.OUTCOME_UNKNOWN)
        failed_count += 1
    return failed_count

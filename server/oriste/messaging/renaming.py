from typing import Any

from oriste.accounts.models import Account
from oriste.messaging.models import ScheduledMessage, ScheduledMessageStatus
from oriste.messaging.segments import MAX_SMS_LENGTH, get_sms_length


def rename_business_in_pending_messages(account: Account, previous_values: dict[str, Any], **kwargs: Any) -> None:
    """Replaces the "name: " prefix of reminders. Elsewhere in a text, the same word could be the client's name."""
    if "business_name" not in previous_values:
        return
    previous_prefix = f"{previous_values['business_name']}: "
    for scheduled_message in ScheduledMessage.objects.filter(
        account=account, status=ScheduledMessageStatus.PENDING, message=None, body__startswith=previous_prefix
    ):
        body = f"{account.business_name}: {scheduled_message.body.removeprefix(previous_prefix)}"
        if get_sms_length(body) <= MAX_SMS_LENGTH:
            scheduled_message.body = body
            scheduled_message.save()

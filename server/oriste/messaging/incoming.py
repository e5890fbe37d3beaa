import logging
from datetime import datetime

from oriste.accounts.numbers import find_account_by_number
from oriste.clients.activity import record_activity
from oriste.clients.models import ActivityKind
from oriste.clients.services import get_or_create_client
from oriste.core.events import EventType, publish_event
from oriste.core.phone_numbers import parse_carrier_number
from oriste.core.transactions import account_transaction
from oriste.messaging.models import (
    MAX_SENDER_LENGTH,
    Message,
    MessageChannel,
    MessageDirection,
    MessageStatus,
    ReceivedSmsId,
)
from oriste.messaging.notifications import notify_message_received

logger = logging.getLogger(__name__)


def receive_sms(
    *, provider_id: str, from_number: str, to_number: str, body: str, received_at: datetime
) -> Message | None:
    """Stores an incoming SMS. Returns None if it is a repeat, or if no account has `to_number`.

    A sender that is not a phone number, such as a carrier's name, goes to the hidden-number thread.
    """
    business_number = parse_carrier_number(to_number)
    account = find_account_by_number(business_number) if business_number else None
    if account is None:
        logger.warning("SMS %s is addressed to %r, which no account has.", provider_id, to_number)
        return None

    phone = parse_carrier_number(from_number)
    with account_transaction(account.id):
        _, is_new = ReceivedSmsId.objects.get_or_create(provider_id=provider_id)
        if not is_new:
            return None

        client = get_or_create_client(account, phone)
        message = Message.objects.create(
            account=account,
            client=client,
            direction=MessageDirection.IN,
            channel=MessageChannel.SMS,
            phone=phone or from_number[:MAX_SENDER_LENGTH],
            # PostgreSQL cannot store U+0000.
            body=body.replace("\x00", ""),
            status=MessageStatus.DELIVERED,
            sent_at=received_at,
            created_at=received_at,
        )
        record_activity(
            client,
            kind=ActivityKind.INCOMING_MESSAGE,
            item_id=message.id,
            occurred_at=message.created_at,
            text=message.body,
            is_unread=not client.is_blocked,
            phone=phone,
        )
        publish_event(account.id, EventType.MESSAGE_RECEIVED, record_id=message.id, client_id=client.id)
        if not client.is_blocked:
            notify_message_received(message)
    return message

from datetime import datetime, timedelta

from django.utils.crypto import salted_hmac

from oriste.accounts.reply_text import get_automatic_reply_text
from oriste.clients.models import Client
from oriste.core.errors import RuleError
from oriste.core.transactions import account_transaction
from oriste.messaging.models import AutomaticReplyOutcome, AutomaticReplyRecord, MessageKind
from oriste.messaging.outgoing import queue_sms

REPLY_INTERVAL = timedelta(hours=12)


def send_automatic_reply(*, client: Client, phone: str, called_at: datetime) -> AutomaticReplyOutcome:
    """Queues the reply to a call from `phone`, or returns why none is sent."""
    phone_digest = salted_hmac("automatic-reply", phone, algorithm="sha256").hexdigest()
    with account_transaction(client.account_id):
        account = client.account
        # The interval extends both ways, because a call can be reported after a later one.
        if AutomaticReplyRecord.objects.filter(
            account=account,
            phone_digest=phone_digest,
            called_at__gt=called_at - REPLY_INTERVAL,
            called_at__lt=called_at + REPLY_INTERVAL,
        ).exists():
            return AutomaticReplyOutcome.ALREADY_SENT

        body = get_automatic_reply_text(account, called_at)
        try:
            queue_sms(client=client, body=body, kind=MessageKind.AUTOMATIC_REPLY, phone=phone)
        except RuleError as error:
            return AutomaticReplyOutcome(error.code)

        AutomaticReplyRecord.objects.create(account=account, phone_digest=phone_digest, called_at=called_at)
        return AutomaticReplyOutcome.SENT

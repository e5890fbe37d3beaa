from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.demo.clients import get_demo_client
from oriste.accounts.models import Account
from oriste.clients.activity import record_activity
from oriste.clients.models import ActivityKind
from oriste.messaging.models import (
    Message,
    MessageChannel,
    MessageDirection,
    MessageKind,
    MessageStatus,
    ScheduledMessage,
    ScheduledMessageStatus,
    SmsFailureReason,
)

IN, OUT = MessageDirection.IN, MessageDirection.OUT
SERVICE_REMINDER = "Ήρθε ο καιρός για το σέρβις σας. Καλέστε μας ή απαντήστε εδώ για να κλείσουμε ραντεβού."

# Client key, age in hours, direction and text.
DELIVERED_SMS = [
    ("maria", 3.2, OUT, "Κυρία Μαρία, κλείστε τη βάνα και κατεβάστε τον διακόπτη του θερμοσίφωνα."),
    ("maria", 1.5, IN, "Εντάξει, σας περιμένω αύριο."),
    ("taverna", 54, OUT, "Γεια σας κύριε Στέλιο, ξεκινάω τώρα και θα είμαι εκεί σε περίπου μισή ώρα."),
    ("taverna", 48, IN, "Ευχαριστούμε, όλα δουλεύουν μια χαρά 👍"),
    ("anna", 122, IN, "Γεια σας! Τρέχει το καζανάκι. Αν λείπω, έχει κλειδί η αδελφή μου: 694 000 0177."),
    ("anna", 121.6, OUT, "Γεια σας Άννα, θα περάσω αύριο και θα την πάρω μισή ώρα πριν."),
    ("dimitra", 200, IN, "Διάλεξα αυτή την μπαταρία: https://example.com/mpataria-niptira. Ταιριάζει;"),
    ("dimitra", 199, OUT, "Ταιριάζει. Πάρτε μαζί και δύο σπιράλ 3/8."),
    ("john", 290, IN, "Hello, the shower drains very slowly. Could you come this week?"),
    ("john", 289.5, OUT, "Hello John, I can come tomorrow morning."),
    ("bakery", 410, OUT, "Γεια σας κύριε Ηλία, ήρθε το ανταλλακτικό. Πότε σας βολεύει να περάσω;"),
    ("bakery", 408, IN, "Μετά τις 3, που σβήνουμε τον φούρνο."),
]


def create_demo_rows(account: Account) -> None:
    for client_key, age_hours, direction, body in DELIVERED_SMS:
        create_message(account, client_key, age_hours, body, direction=direction)

    create_message(
        account,
        "manolis",
        170,
        "Μανώλη, για το μπάνιο θέλουμε 12 μέτρα πολυστρωματική Φ16 και έναν συλλέκτη 5 παροχών.",
        channel=MessageChannel.VIBER_SHARE,
        status=MessageStatus.SENT,
        phone="",
    )
    create_message(
        account,
        "vasilis",
        98,
        "Γεια σας Βασίλη, ήρθε το ανταλλακτικό. Πότε σας βολεύει να περάσω;",
        status=MessageStatus.FAILED,
        failure_reason=SmsFailureReason.UNDELIVERABLE,
    )
    create_scheduled_messages(account)


def create_scheduled_messages(account: Account) -> None:
    body = f"{account.business_name}: {SERVICE_REMINDER}"
    sent_message = create_message(account, "eleni", 74, body, kind=MessageKind.SCHEDULED)
    ScheduledMessage.objects.create(
        account=account,
        client=sent_message.client,
        body=body,
        send_at=sent_message.created_at,
        status=ScheduledMessageStatus.SENT,
        message=sent_message,
        is_service_reminder=True,
    )

    morning = timezone.localtime(timezone=account.zone).replace(hour=10, minute=0, second=0, microsecond=0)
    for client_key, day_count in [("petros", 12), ("sotiris", 162)]:
        client = get_demo_client(account, client_key)
        send_at = morning + timedelta(days=day_count)
        ScheduledMessage.objects.create(
            account=account, client=client, body=body, send_at=send_at, is_service_reminder=True
        )


def create_message(account: Account, client_key: str, age_hours: float, body: str, **overrides: Any) -> Message:
    client = get_demo_client(account, client_key)
    created_at = timezone.now() - timedelta(hours=age_hours)
    defaults = {
        "direction": OUT,
        "channel": MessageChannel.SMS,
        "status": MessageStatus.DELIVERED,
        "phone": client.sms_phone,
    }
    message = Message.objects.create(
        account=account, client=client, body=body, created_at=created_at, sent_at=created_at, **defaults | overrides
    )

    if message.status == MessageStatus.FAILED:
        kind = ActivityKind.FAILED_MESSAGE
    else:
        kind = ActivityKind.INCOMING_MESSAGE if message.direction == IN else ActivityKind.OUTGOING_MESSAGE
    record_activity(client, kind=kind, item_id=message.id, occurred_at=created_at, text=body, phone=message.phone)
    return message

from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from dev.call_audio import attach_demo_summary
from dev.demo import conversations
from dev.demo.clients import get_demo_client
from dev.demo.conversations import Conversation
from oriste.accounts.models import Account
from oriste.accounts.reply_text import get_automatic_reply_text
from oriste.calls.lifecycle import record_call_activity
from oriste.calls.models import Call, CallDirection, CallPhase, CallStatus, EndReason
from oriste.clients.models import Client
from oriste.clients.services import get_or_create_client
from oriste.messaging.models import AutomaticReplyOutcome, Message, MessageKind
from oriste.tasks.models import Task, TaskKind
from oriste.tasks.services import complete_callback_task, create_task, open_callback_task

INCOMING, OUTGOING = CallDirection.INCOMING, CallDirection.OUTGOING
NEW_CALLER_NUMBER = "+306970000143"

# Client key, days ago, local hour, direction, and the conversation (None if nobody answered). Oldest first.
HISTORY = [
    ("petros", 27, 11, INCOMING, None),
    ("petros", 24, 9, OUTGOING, conversations.FOLLOW_UP),
    ("building", 20, 9, INCOMING, conversations.BOILER),
    ("dimitra", 18, 11, INCOMING, None),
    ("dimitra", 18, 12, OUTGOING, conversations.FOLLOW_UP),
    ("anna", 15, 10, INCOMING, conversations.CISTERN),
    ("giorgos", 13, 14, OUTGOING, None),
    ("anna", 11, 9, OUTGOING, conversations.FOLLOW_UP),
    ("landline", 10, 8, INCOMING, None),
    ("landline", 10, 10, INCOMING, conversations.CISTERN),
    ("sotiris", 8, 16, INCOMING, conversations.BOILER),
    ("kostas", 6, 9, INCOMING, None),
    ("kostas", 6, 11, OUTGOING, conversations.BATHROOM),
    ("eleni", 5, 13, OUTGOING, conversations.FOLLOW_UP),
    ("taverna", 4, 9, INCOMING, conversations.GREASE_TRAP),
    ("christos", 3, 15, OUTGOING, None),
    ("nikos", 1, 16, INCOMING, conversations.BLOCKED_SINK),
]


def get_local_time(account: Account, *, day_offset: int, hour: int, minute: int = 0) -> datetime:
    day = timezone.now().astimezone(account.zone) + timedelta(days=day_offset)
    return day.replace(hour=hour, minute=minute, second=0, microsecond=0)


def create_call(client: Client, direction: CallDirection, started_at: datetime, **values: Any) -> Call:
    numbers = [client.phones[0] if client.phones else "", client.account.business_number or ""]
    from_number, to_number = numbers if direction == INCOMING else reversed(numbers)
    call = Call.objects.create(
        account=client.account,
        client=client,
        direction=direction,
        from_number=from_number,
        to_number=to_number,
        phase=CallPhase.ENDED,
        created_at=started_at,
        started_at=started_at,
        ended_at=started_at + timedelta(seconds=values.get("duration_sec", 0)),
        **values,
    )
    record_call_activity(call)
    return call


def create_answered_call(
    client: Client, direction: CallDirection, started_at: datetime, conversation: Conversation, **suggestions: Any
) -> Call:
    call = create_call(
        client,
        direction,
        started_at,
        status=CallStatus.ANSWERED,
        end_reason=EndReason.COMPLETED,
        answered_at=started_at,
        duration_sec=sum(map(len, conversation.lines)) // 6,
    )
    dialogue = [("client" if index % 2 else "technician", line) for index, line in enumerate(conversation.lines)]
    attach_demo_summary(
        call, dialogue=dialogue, summary=conversation.summary, next_steps=conversation.next_steps, **suggestions
    )
    complete_callback_task(client, contacted_at=started_at)
    return call


def create_missed_call(client: Client, started_at: datetime) -> None:
    outcome = AutomaticReplyOutcome.SENT if client.sms_phone else AutomaticReplyOutcome.NO_MOBILE
    call = create_call(
        client,
        INCOMING,
        started_at,
        status=CallStatus.MISSED,
        end_reason=EndReason.NO_ANSWER,
        automatic_reply=outcome if client.phones else None,
    )
    open_callback_task(client, call_id=call.id, missed_at=started_at)
    if client.sms_phone:
        sent_at = started_at + timedelta(seconds=31)
        Message.objects.create(
            account=client.account,
            client=client,
            direction="out",
            channel="sms",
            kind=MessageKind.AUTOMATIC_REPLY,
            phone=client.sms_phone,
            body=get_automatic_reply_text(client.account, started_at),
            status="delivered",
            created_at=sent_at,
            sent_at=sent_at,
        )


def load_history(account: Account) -> None:
    create_missed_call(get_or_create_client(account, None), get_local_time(account, day_offset=-9, hour=19))
    for index, (client_key, day_count, hour, direction, conversation) in enumerate(HISTORY):
        client = get_demo_client(account, client_key)
        started_at = get_local_time(account, day_offset=-day_count, hour=hour, minute=index * 17 % 60)
        if conversation:
            create_answered_call(client, direction, started_at, conversation)
        elif direction == INCOMING:
            create_missed_call(client, started_at)
        else:
            create_call(client, direction, started_at, status=CallStatus.FAILED, end_reason=EndReason.NO_ANSWER)
    for client in Client.objects.filter(account=account, calls__status=CallStatus.MISSED):
        client.read_count = client.incoming_count
        client.save()


def create_demo_rows(account: Account) -> None:
    load_history(account)
    now = timezone.now()

    create_answered_call(
        get_or_create_client(account, NEW_CALLER_NUMBER),
        INCOMING,
        now - timedelta(hours=4),
        conversations.NEW_CALLER,
        suggested_name="Στέλλα Μαρίνου",
        suggested_address="Ιπποκράτους 54",
        suggested_visit_at=get_local_time(account, day_offset=2, hour=12),
        suggested_quote_description="Αλλαγή μπαταρίας λουτρού",
    )

    maria = get_demo_client(account, "maria")
    create_missed_call(maria, now - timedelta(hours=5))
    call = create_answered_call(
        maria,
        INCOMING,
        now - timedelta(hours=3, minutes=29),
        conversations.WATER_HEATER,
        suggested_visit_at=get_local_time(account, day_offset=1, hour=10),
        suggested_quote_description="Αντικατάσταση θερμοσίφωνα 80 λίτρων",
    )
    create_task(
        Task(
            account=account,
            client=maria,
            kind=TaskKind.NEXT_STEP,
            source_call_id=call.id,
            step_index=0,
            title=call.next_steps[0],
        )
    )

    create_missed_call(get_demo_client(account, "unnamed"), now - timedelta(minutes=20))

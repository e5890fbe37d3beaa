"""Describes a client's thread in plain text, for a prompt.

Job notes, appointment notes and draft quotes are left out: a model could repeat them to the client.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from oriste.appointments.models import Appointment
from oriste.calls.models import Call, CallDirection
from oriste.client_requests.models import ClientRequest
from oriste.clients.models import Client
from oriste.core.money import format_money
from oriste.messaging.models import Message, MessageDirection, MessageStatus, ScheduledMessageStatus
from oriste.quotes.models import Quote

TIME_FORMAT = "%a %Y-%m-%d %H:%M"


@dataclass(frozen=True)
class TimelineItem:
    occurred_at: datetime
    description: str


def format_local_time(instant: datetime, zone: ZoneInfo) -> str:
    return instant.astimezone(zone).strftime(TIME_FORMAT)


def describe_call(call: Call) -> str:
    caller = "client" if call.direction == CallDirection.INCOMING else "technician"
    return f"Call by the {caller}, {call.status or 'in progress'}. {call.summary} {'; '.join(call.next_steps)}"


def describe_message(message: Message) -> str:
    sender = "client" if message.direction == MessageDirection.IN else "technician"
    delivery = ", never delivered" if message.status == MessageStatus.FAILED else ""
    return f"Message from the {sender}{delivery}: {message.body}"


def describe_appointment(appointment: Appointment, zone: ZoneInfo) -> str:
    start = format_local_time(appointment.start_at, zone)
    return f"Appointment for {start}, {appointment.status}. {appointment.address}"


def describe_quote(quote: Quote) -> str:
    work = "; ".join(line["description"] for line in quote.lines)
    return f"Quote {quote.number}, {quote.status}, {format_money(quote.gross_total_cents)} with VAT: {work}"


def describe_request(request: ClientRequest) -> str:
    return f"Link that asks the client for {request.kind}, {request.status}."


def generate_items(client: Client, count_per_kind: int) -> Iterator[TimelineItem]:
    zone = client.account.zone
    for call in client.calls.defer("transcript").order_by("-started_at")[:count_per_kind]:
        yield TimelineItem(call.started_at, describe_call(call))
    for message in client.messages.order_by("-created_at")[:count_per_kind]:
        yield TimelineItem(message.created_at, describe_message(message))
    for appointment in client.appointments.order_by("-created_at")[:count_per_kind]:
        yield TimelineItem(appointment.created_at, describe_appointment(appointment, zone))
    for quote in client.quotes.exclude(status="draft").order_by("-created_at")[:count_per_kind]:
        yield TimelineItem(quote.created_at, describe_quote(quote))
    for request in client.requests.order_by("-created_at")[:count_per_kind]:
        yield TimelineItem(request.created_at, describe_request(request))
    pending_messages = client.scheduled_messages.filter(status=ScheduledMessageStatus.PENDING, message=None)
    for scheduled in pending_messages.order_by("-created_at")[:count_per_kind]:
        send_at = format_local_time(scheduled.send_at, zone)
        yield TimelineItem(scheduled.created_at, f"Message scheduled for {send_at}, not sent yet: {scheduled.body}")


def list_last_items(client: Client, count: int) -> list[TimelineItem]:
    """Returns the thread's last `count` items of all kinds, oldest first."""
    return sorted(generate_items(client, count), key=lambda item: item.occurred_at)[-count:]

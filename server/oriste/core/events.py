from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import models, transaction

from oriste.core.write_context import get_current_write


class EventType(models.TextChoices):
    CALL_INCOMING = "call.incoming"
    CALL_MISSED = "call.missed"
    CALL_SUMMARY = "call.summary"
    MESSAGE_RECEIVED = "message.received"
    MESSAGE_STATUS = "message.status"
    QUOTE_STATUS = "quote.status"
    REQUEST_ANSWERED = "request.answered"
    SYNC_CHANGED = "sync.changed"


def get_group_name(account_id: UUID) -> str:
    return f"account.{account_id}"


def build_event(
    event_type: str, version: int, record_id: UUID | None = None, client_id: UUID | None = None
) -> dict[str, Any]:
    return {
        "type": EventType(event_type).value,
        "version": version,
        "recordId": record_id and str(record_id),
        "clientId": client_id and str(client_id),
    }


def send_to_sockets(account_id: UUID, message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    async_to_sync(channel_layer.group_send)(get_group_name(account_id), message)


def publish_event(
    account_id: UUID, event_type: str, *, record_id: UUID | None = None, client_id: UUID | None = None
) -> None:
    """Sends an event to the account's open sockets when the open account transaction commits.

    Delivery is best effort: a phone that misses an event finds the newer version on its next heartbeat.
    """
    write = get_current_write(account_id)

    def send_event() -> None:
        event = build_event(event_type, write.version, record_id, client_id)
        send_to_sockets(account_id, {"type": "forward_event", "event": event})

    transaction.on_commit(send_event, robust=True)


def publish_revocation(account_id: UUID) -> None:
    """Makes each open socket of the account verify its token again when the current transaction commits."""
    transaction.on_commit(lambda: send_to_sockets(account_id, {"type": "verify_token"}), robust=True)

"""Maintains the Inbox state that a client row carries: order, preview, unread count and missed-call flag."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any
from uuid import UUID

from oriste.clients.models import MAX_PREVIEW_LENGTH, ActivityKind, Client, ItemPreview
from oriste.core.phone_numbers import is_mobile_number
from oriste.core.transactions import account_transaction

PREVIEW_FIELDS = [
    "last_activity_at",
    "preview_item_id",
    "preview_kind",
    "preview_text",
    "preview_amount_cents",
    "preview_count",
]
INBOX_FIELDS = [*PREVIEW_FIELDS, "last_used_mobile", "incoming_count", "last_missed_call_at", "last_contacted_at"]


def record_activity(
    client: Client,
    *,
    kind: ActivityKind,
    item_id: UUID,
    occurred_at: datetime,
    text: str = "",
    amount_cents: int | None = None,
    count: int | None = None,
    is_unread: bool = False,
    phone: str | None = None,
) -> None:
    """Records one event of the thread. An event older than `last_activity_at` leaves the preview as it is."""
    with edit_client(client):
        preview = ItemPreview(
            client=client,
            item_id=item_id,
            occurred_at=occurred_at,
            kind=kind,
            text=shorten_text(text),
            amount_cents=amount_cents,
            count=count,
        )
        save_preview(preview)
        is_latest = client.last_activity_at is None or occurred_at >= client.last_activity_at
        if is_latest:
            for field_name, value in get_preview_values(preview).items():
                setattr(client, field_name, value)
        if is_latest and phone in client.phones and is_mobile_number(phone):
            client.last_used_mobile = phone
        if is_unread:
            client.incoming_count += 1
        if kind == ActivityKind.MISSED_CALL:
            client.last_missed_call_at = get_latest_instant(client.last_missed_call_at, occurred_at)


def refresh_preview(
    client_id: UUID, *, kind: ActivityKind, item_id: UUID, text: str = "", amount_cents: int | None = None
) -> None:
    """Rewrites the preview of `item_id` without reordering the Inbox. The caller holds the account's lock."""
    text = shorten_text(text)
    previews = ItemPreview.objects.filter(client_id=client_id, item_id=item_id)
    if previews.update(kind=kind, text=text, amount_cents=amount_cents):
        Client.objects.filter(id=client_id, preview_item_id=item_id).update(
            preview_kind=kind, preview_text=text, preview_amount_cents=amount_cents
        )


def clear_preview(client_id: UUID, *, item_id: UUID) -> None:
    """Replaces the preview of the deleted item `item_id` with the previous one. The caller holds the account's lock."""
    previews = ItemPreview.objects.filter(client_id=client_id)
    previews.filter(item_id=item_id).delete()
    # Every field of an unsaved ItemPreview is empty, which takes an empty thread out of the Inbox.
    latest_preview = previews.order_by("-occurred_at", "-id").first() or ItemPreview()
    Client.objects.filter(id=client_id, preview_item_id=item_id).update(**get_preview_values(latest_preview))


def record_contact(client: Client, *, contacted_at: datetime) -> None:
    """Marks the calls missed up to `contacted_at` as returned."""
    with edit_client(client):
        client.last_contacted_at = get_latest_instant(client.last_contacted_at, contacted_at)


def set_missed_call_returned(client: Client, *, missed_at: datetime, is_returned: bool) -> None:
    """Applies the technician's own statement about the call missed at `missed_at`, in either direction."""
    with edit_client(client):
        if is_returned:
            client.last_contacted_at = get_latest_instant(client.last_contacted_at, missed_at)
        elif client.last_contacted_at == missed_at:
            client.last_contacted_at = None


def get_latest_instant(*instants: datetime | None) -> datetime | None:
    return max((instant for instant in instants if instant is not None), default=None)


@contextmanager
def edit_client(client: Client) -> Iterator[None]:
    """Saves the changes that the block makes to the INBOX_FIELDS of `client`."""
    with account_transaction(client.account_id):
        if client.may_be_stale:
            client.refresh_from_db()
        yield
        client.save(update_fields=INBOX_FIELDS)


def shorten_text(text: str) -> str:
    return " ".join(text.split())[:MAX_PREVIEW_LENGTH]


def save_preview(preview: ItemPreview) -> None:
    """Inserts `preview`, or replaces the earlier one of its item."""
    ItemPreview.objects.bulk_create(
        [preview],
        update_conflicts=True,
        unique_fields=["item_id", "client"],
        update_fields=["occurred_at", "kind", "text", "amount_cents", "count"],
    )


def get_preview_values(preview: ItemPreview) -> dict[str, Any]:
    """Returns the values of the Client fields that show `preview`."""
    return {
        "last_activity_at": preview.occurred_at,
        "preview_item_id": preview.item_id,
        "preview_kind": preview.kind,
        "preview_text": preview.text,
        "preview_amount_cents": preview.amount_cents,
        "preview_count": preview.count,
    }

"""Maintains the Inbox state that a client row carries: order, preview, unread count and missed-call flag."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from oriste.clients.models import MAX_PREVIEW_LENGTH, ActivityKind, Client, ItemPreview
from oriste.core.phone_numbers import is_mobile_number
from oriste.core.transactions import account_transaction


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
        preview = client.item_previews.filter(item_id=item_id).first() or ItemPreview(client=client, item_id=item_id)
        preview.occurred_at = occurred_at
        save_preview(preview, kind, text, amount_cents, count)
        is_latest = client.last_activity_at is None or occurred_at >= client.last_activity_at
        if is_latest:
            show_preview(client, preview)
        if is_latest and phone in client.phones and is_mobile_number(phone):
            client.last_used_mobile = phone
        if is_unread:
            client.incoming_count += 1
        if kind == ActivityKind.MISSED_CALL:
            client.last_missed_call_at = get_latest_instant(client.last_missed_call_at, occurred_at)


def refresh_preview(
    client: Client,
    *,
    kind: ActivityKind,
    item_id: UUID,
    text: str = "",
    amount_cents: int | None = None,
    count: int | None = None,
) -> None:
    """Rewrites the preview of `item_id`, without moving the thread in the Inbox."""
    with edit_client(client):
        if preview := client.item_previews.filter(item_id=item_id).first():
            save_preview(preview, kind, text, amount_cents, count)
            if client.preview_item_id == item_id:
                show_preview(client, preview)


def clear_preview(client: Client, *, item_id: UUID) -> None:
    """Replaces the preview of the deleted item `item_id` with the previous one. An empty thread leaves the Inbox."""
    with edit_client(client):
        client.item_previews.filter(item_id=item_id).delete()
        if client.preview_item_id == item_id:
            # Every field of an unsaved ItemPreview is empty.
            show_preview(client, client.item_previews.order_by("occurred_at", "id").last() or ItemPreview())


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
    with account_transaction(client.account_id):
        client.refresh_from_db()
        yield
        client.save()


def save_preview(preview: ItemPreview, kind: str, text: str, amount_cents: int | None, count: int | None) -> None:
    preview.kind = kind
    preview.text = " ".join(text.split())[:MAX_PREVIEW_LENGTH]
    preview.amount_cents = amount_cents
    preview.count = count
    preview.save()


def show_preview(client: Client, preview: ItemPreview) -> None:
    client.last_activity_at = preview.occurred_at
    client.preview_item_id = preview.item_id
    client.preview_kind = preview.kind
    client.preview_text = preview.text
    client.preview_amount_cents = preview.amount_cents
    client.preview_count = preview.count

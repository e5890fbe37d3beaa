"""The status changes of a quote, from sending to its decision or expiry."""

from dataclasses import asdict
from datetime import datetime, time, timedelta, tzinfo
from typing import Any
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from oriste.accounts.business import get_business
from oriste.accounts.push import send_push
from oriste.clients.activity import record_activity, refresh_preview
from oriste.clients.models import ActivityKind
from oriste.core.errors import RuleError
from oriste.core.events import EventType, publish_event
from oriste.core.link_pages import append_link
from oriste.core.money import format_money
from oriste.core.transactions import lock_row
from oriste.messaging.models import MessageChannel, MessageKind
from oriste.messaging.outgoing import queue_sms
from oriste.quotes.follow_ups import FOLLOW_UP_DELAY
from oriste.quotes.models import UNDECIDED_STATUSES, Quote, QuoteStatus
from oriste.tasks.services import complete_follow_up_task

ACTIVITY_KIND_BY_STATUS: dict[str, ActivityKind] = {
    QuoteStatus.SENT: ActivityKind.QUOTE_SENT,
    QuoteStatus.VIEWED: ActivityKind.QUOTE_VIEWED,
    QuoteStatus.ACCEPTED: ActivityKind.QUOTE_ACCEPTED,
    QuoteStatus.DECLINED: ActivityKind.QUOTE_DECLINED,
    QuoteStatus.EXPIRED: ActivityKind.QUOTE_EXPIRED,
}


def send_quote(*, quote: Quote, channel: str, message: str) -> None:
    """Locks a draft, or sends an open quote again. For Viber, the app shares the link after this returns."""
    with lock_row(quote):
        if quote.status == QuoteStatus.DRAFT:
            lock_quote(quote)
            supersede_earlier_versions(quote)
        elif not quote.is_open:
            raise RuleError("quote_closed", f"Quote {quote.number} is decided or expired.")
        if channel == MessageChannel.SMS:
            queue_sms(client=quote.client, body=append_link(message, quote.public_url), kind=MessageKind.QUOTE)
        record_quote_activity(quote)


def mark_viewed(*, quote: Quote) -> None:
    with lock_row(quote):
        if quote.is_open and quote.status == QuoteStatus.SENT:
            quote.viewed_at = timezone.now()
            save_status(quote, QuoteStatus.VIEWED)


def record_client_decision(*, quote: Quote, decision: str) -> None:
    """Does nothing unless `quote` is open, so the first decision stands."""
    with lock_row(quote):
        if quote.is_open:
            save_decision(quote, decision, is_unread=True)
            send_decision_push(quote)


def record_phone_decision(*, quote: Quote, decision: str) -> None:
    """Records what the client told the technician, who may also honour a quote that has run out of validity."""
    with lock_row(quote):
        if quote.status == decision:
            return
        if quote.status == QuoteStatus.DRAFT:
            raise RuleError("quote_not_sent", f"Quote {quote.number} has not been sent.")
        if quote.is_decided or quote.is_superseded:
            raise RuleError("quote_closed", f"Quote {quote.number} is already decided or superseded.")
        save_decision(quote, decision, is_unread=False)


def expire_quote(*, quote: Quote) -> None:
    with lock_row(quote):
        if quote.status in UNDECIDED_STATUSES and not quote.is_open:
            save_status(quote, QuoteStatus.EXPIRED)


def compute_expiry(sent_at: datetime, valid_days: int, zone: tzinfo) -> datetime:
    last_valid_day = sent_at.astimezone(zone).date() + timedelta(days=valid_days)
    return datetime.combine(last_valid_day, time.max, zone)


def lock_quote(quote: Quote) -> None:
    quote.sent_at = timezone.now()
    quote.expires_at = compute_expiry(quote.sent_at, quote.valid_days, quote.account.zone)
    quote.follow_up_at = quote.sent_at + FOLLOW_UP_DELAY
    quote.business = asdict(get_business(quote.account))
    save_status(quote, QuoteStatus.SENT)


def supersede_earlier_versions(revision: Quote) -> None:
    """Expires every other undecided quote that descends from the same first version as `revision`."""
    is_in_a_chain = Q(revision_of__isnull=False) | Q(revisions__isnull=False)
    quotes_by_id = Quote.objects.filter(is_in_a_chain, client_id=revision.client_id).in_bulk()
    first_version_id = find_first_version_id(revision, quotes_by_id)
    for quote in quotes_by_id.values():
        is_replaceable = quote != revision and quote.sent_at and not (quote.is_decided or quote.is_superseded)
        if is_replaceable and find_first_version_id(quote, quotes_by_id) == first_version_id:
            quote.is_superseded = True
            save_status(quote, QuoteStatus.EXPIRED)


def find_first_version_id(quote: Quote, quotes_by_id: dict[Any, Quote]) -> UUID:
    # The chain has no cycle, because revision_of is set only when a quote is created.
    while quote.revision_of_id in quotes_by_id:
        quote = quotes_by_id[quote.revision_of_id]
    return quote.id


def save_decision(quote: Quote, decision: str, *, is_unread: bool) -> None:
    quote.decided_at = timezone.now()
    save_status(quote, decision)
    record_quote_activity(quote, is_unread=is_unread)


def save_status(quote: Quote, status: str) -> None:
    quote.status = status
    quote.save()
    if status not in UNDECIDED_STATUSES:
        complete_follow_up_task(quote.account_id, quote_id=quote.id)
    refresh_preview(
        quote.client_id,
        kind=ACTIVITY_KIND_BY_STATUS[status],
        item_id=quote.id,
        text=quote.number,
        amount_cents=quote.gross_total_cents,
    )
    publish_event(quote.account_id, EventType.QUOTE_STATUS, record_id=quote.id, client_id=quote.client_id)


def record_quote_activity(quote: Quote, *, is_unread: bool = False) -> None:
    record_activity(
        quote.client,
        kind=ACTIVITY_KIND_BY_STATUS[quote.status],
        item_id=quote.id,
        occurred_at=timezone.now(),
        text=quote.number,
        amount_cents=quote.gross_total_cents,
        is_unread=is_unread,
    )


def send_decision_push(quote: Quote) -> None:
    if quote.client.is_blocked:
        return
    account = quote.account
    if quote.status == QuoteStatus.ACCEPTED:
        outcome = account.translate(el="Δέχτηκε την προσφορά", en="Accepted quote")
    else:
        outcome = account.translate(el="Απέρριψε την προσφορά", en="Declined quote")
    send_push(
        account,
        title=quote.client.get_display_name(account.language),
        body=f"{outcome} {quote.number} · {format_money(quote.gross_total_cents)}",
        path=f"/thread/{quote.client_id}?itemId={quote.id}",
    )

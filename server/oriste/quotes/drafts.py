from typing import Any
from uuid import UUID

from django.utils import timezone

from oriste.accounts.models import Account
from oriste.core.errors import RuleError
from oriste.core.transactions import account_transaction, lock_row
from oriste.quotes.models import Quote, QuoteNumberCounter, QuoteStatus
from oriste.quotes.totals import compute_totals


def create_draft(*, account_id: UUID, **fields: Any) -> Quote:
    with account_transaction(account_id):
        quote = Quote(account_id=account_id, **fields)
        quote.number = allocate_number(quote.client.account)
        set_totals(quote)
        quote.save()
    return quote


def update_draft(*, quote: Quote, **fields: Any) -> Quote:
    with lock_row(quote):
        require_draft(quote)
        for name, value in fields.items():
            setattr(quote, name, value)
        set_totals(quote)
        quote.save()
    return quote


def delete_draft(*, quote: Quote) -> None:
    with lock_row(quote):
        require_draft(quote)
        quote.delete()


def require_draft(quote: Quote) -> None:
    if quote.status != QuoteStatus.DRAFT:
        raise RuleError("quote_locked", f"Quote {quote.number} has been sent; create a revision instead.")


def allocate_number(account: Account) -> str:
    """The caller holds the account's lock, which serializes the increment."""
    year = timezone.localdate(timezone=account.zone).year
    counter, _ = QuoteNumberCounter.objects.get_or_create(account=account, year=year)
    counter.last_number += 1
    counter.save()
    return f"Q-{year}-{counter.last_number:03}"


def set_totals(quote: Quote) -> None:
    totals = compute_totals(quote.lines)
    quote.net_total_cents = totals.net_cents
    quote.vat_total_cents = totals.vat_cents
    quote.gross_total_cents = totals.gross_cents

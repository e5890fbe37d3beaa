"""One demo quote or more in each status, oldest first."""

from dataclasses import asdict, dataclass
from datetime import timedelta

from django.utils import timezone

from dev.demo.clients import get_demo_client
from oriste.accounts.business import get_business
from oriste.accounts.models import Account
from oriste.clients.activity import record_activity
from oriste.quotes.drafts import create_draft
from oriste.quotes.follow_ups import FOLLOW_UP_DELAY, create_follow_up
from oriste.quotes.lifecycle import ACTIVITY_KIND_BY_STATUS, compute_expiry
from oriste.quotes.models import Quote, QuoteStatus
from oriste.quotes.totals import QuoteLine


@dataclass(frozen=True)
class DemoQuote:
    client_key: str
    status: QuoteStatus
    age: timedelta
    # Description, quantity, unit price in euros and VAT percentage.
    lines: list[tuple[str, float, float, int]]
    notes: str = ""
    is_unread: bool = False


DEMO_QUOTES = [
    DemoQuote(
        "petros",
        QuoteStatus.EXPIRED,
        timedelta(days=36),
        [("Συντήρηση ηλιακού θερμοσίφωνα", 1, 60, 24), ("Ανόδιο μαγνησίου", 1, 18.5, 24)],
    ),
    DemoQuote(
        "building",
        QuoteStatus.ACCEPTED,
        timedelta(days=12),
        [("Κυκλοφορητής inverter", 1, 340, 24), ("Βάνα 1¼ ιντσών", 2, 24, 24), ("Εργατικά", 4, 35, 24)],
        "Η θέρμανση θα μείνει κλειστή περίπου τέσσερις ώρες.",
    ),
    DemoQuote("thanasis", QuoteStatus.DECLINED, timedelta(days=9), [("Εντοιχιζόμενο καζανάκι", 1, 265, 24)]),
    DemoQuote(
        "taverna",
        QuoteStatus.ACCEPTED,
        timedelta(days=5),
        [("Λιποσυλλέκτης 60 λίτρων", 1, 420, 24), ("Σωλήνας PVC Φ50 (μέτρο)", 6.5, 4.2, 24), ("Εργατικά", 5, 35, 24)],
    ),
    DemoQuote(
        "sotiris",
        QuoteStatus.SENT,
        timedelta(days=4),
        [("Δοχείο διαστολής 8 λίτρων", 1, 68, 24), ("Σέρβις λέβητα αερίου", 1, 70, 24)],
    ),
    DemoQuote(
        "kostas",
        QuoteStatus.ACCEPTED,
        timedelta(hours=5),
        [("Θερμοσίφωνας 80 λίτρων", 1, 272, 24), ("Σπιράλ inox", 2, 7.5, 24), ("Εργατικά", 3, 35, 24)],
        "Περιλαμβάνει την απομάκρυνση του παλιού.",
        is_unread=True,
    ),
    DemoQuote(
        "maria",
        QuoteStatus.VIEWED,
        timedelta(hours=3),
        [("Αντίσταση 4 kW", 2, 50, 24), ("Εργατικά", 1, 30, 13)],
        "Εγγύηση δύο ετών.",
    ),
    DemoQuote(
        "manolis",
        QuoteStatus.DRAFT,
        timedelta(hours=1),
        [("Υδραυλικά μπάνιου, πλήρης αντικατάσταση", 1, 1450, 24), ("Μπαταρία ντους", 1, 96, 24)],
    ),
]


def create_demo_rows(account: Account) -> None:
    for demo_quote in DEMO_QUOTES:
        quote = create_draft(
            account_id=account.id,
            client=get_demo_client(account, demo_quote.client_key),
            created_at=timezone.now() - demo_quote.age,
            lines=[build_line(*values) for values in demo_quote.lines],
            notes=demo_quote.notes,
        )
        if demo_quote.status != QuoteStatus.DRAFT:
            add_history(quote, demo_quote)


def build_line(description: str, quantity: float, price: float, vat_percent: int) -> QuoteLine:
    return {
        "description": description,
        "quantity_milli": round(quantity * 1000),
        "unit_price_cents": round(price * 100),
        "vat_rate_bps": vat_percent * 100,
    }


def add_history(quote: Quote, demo_quote: DemoQuote) -> None:
    quote.status = demo_quote.status
    quote.business = asdict(get_business(quote.account))
    quote.sent_at = quote.created_at
    quote.expires_at = compute_expiry(quote.created_at, quote.valid_days, quote.account.zone)
    quote.follow_up_at = quote.created_at + FOLLOW_UP_DELAY
    if quote.status != QuoteStatus.SENT:
        quote.viewed_at = quote.created_at + timedelta(minutes=12)
    if quote.is_decided:
        quote.decided_at = quote.created_at + timedelta(hours=2)
    quote.save()
    record_activity(
        quote.client,
        kind=ACTIVITY_KIND_BY_STATUS[quote.status],
        item_id=quote.id,
        occurred_at=quote.decided_at or quote.created_at,
        text=quote.number,
        amount_cents=quote.gross_total_cents,
        is_unread=demo_quote.is_unread,
    )
    if demo_quote.age >= FOLLOW_UP_DELAY:
        create_follow_up(quote=quote)

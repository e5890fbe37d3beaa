"""The quote's link page. A GET changes nothing, because chat apps fetch links to preview them."""

from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.http import require_http_methods, require_POST

from oriste.accounts.business import get_business
from oriste.core.link_pages import Business, Notice, link_page, render_link_page, render_notice
from oriste.core.money import format_decimal, format_money
from oriste.quotes.lifecycle import mark_viewed, record_client_decision
from oriste.quotes.models import Quote, QuoteDecision, QuoteStatus
from oriste.quotes.totals import QuoteLine, compute_line_net, compute_totals

EXPIRED_QUOTE = Notice(
    "Η προσφορά έχει λήξει",
    "Αν σας ενδιαφέρει ακόμη, καλέστε μας και θα σας στείλουμε νέα με χαρά.",
    icon="clock",
    status_code=410,
)
SUPERSEDED_QUOTE = Notice(
    "Υπάρχει νεότερη προσφορά",
    "Αυτή η προσφορά αντικαταστάθηκε. Θα βρείτε τη νέα στο πιο πρόσφατο μήνυμά μας.",
    icon="document",
    status_code=410,
)


@link_page
@require_http_methods(["GET", "HEAD", "POST"])
def handle_quote_page(request: HttpRequest, token: str) -> HttpResponse:
    quote = get_sent_quote(token)
    if request.method == "POST":
        if decision := parse_decision(request.POST.get("decision")):
            record_client_decision(quote=quote, decision=decision)
        return HttpResponseRedirect(request.path, status=303)
    if not (quote.is_open or quote.is_decided):
        notice = SUPERSEDED_QUOTE if quote.is_superseded else EXPIRED_QUOTE
        return render_notice(request, notice, get_business(quote.account))
    context = {**build_quote_context(quote), "pending_decision": parse_decision(request.GET.get("confirm"))}
    return render_link_page(request, "quotes/quote.html", context)


@link_page
@require_POST
def record_quote_view(request: HttpRequest, token: str) -> HttpResponse:
    mark_viewed(quote=get_sent_quote(token))
    return HttpResponse(status=204)


def get_sent_quote(token: str) -> Quote:
    sent_quotes = Quote.objects.exclude(status=QuoteStatus.DRAFT).select_related("account", "client")
    return get_object_or_404(sent_quotes, public_token=token)


def parse_decision(value: str | None) -> str | None:
    return value if value in QuoteDecision.values else None


def build_quote_context(quote: Quote) -> dict[str, Any]:
    totals = compute_totals(quote.lines)
    zone = quote.account.zone
    return {
        "page_title": "Προσφορά",
        "business": Business(**quote.business),
        "quote": quote,
        "sent_on": timezone.localdate(quote.sent_at, zone),
        "valid_until": timezone.localdate(quote.expires_at, zone),
        "decided_on": quote.decided_at and timezone.localdate(quote.decided_at, zone),
        "lines": [format_line(line) for line in quote.lines],
        "net_total": format_money(totals.net_cents),
        "vat_by_rate": [
            (format_decimal(rate, scale=2), format_money(cents)) for rate, cents in totals.vat_cents_by_rate.items()
        ],
        "gross_total": format_money(totals.gross_cents),
    }


def format_line(line: QuoteLine) -> dict[str, str]:
    return {
        "description": line["description"],
        "quantity": format_decimal(line["quantity_milli"], scale=3),
        "unit_price": format_money(line["unit_price_cents"]),
        "vat_rate": format_decimal(line["vat_rate_bps"], scale=2),
        "net": format_money(compute_line_net(line)),
    }

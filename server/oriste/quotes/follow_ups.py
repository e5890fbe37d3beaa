from datetime import timedelta

from oriste.core.link_pages import append_link
from oriste.core.money import format_money
from oriste.core.transactions import lock_row
from oriste.quotes.models import Quote
from oriste.tasks.services import create_follow_up_task

FOLLOW_UP_DELAY = timedelta(days=3)


def create_follow_up(*, quote: Quote) -> None:
    """Creates the follow-up task of an open quote once, even if the technician then deletes that task."""
    with lock_row(quote):
        if quote.follow_up_at is None:
            return
        quote.follow_up_at = None
        quote.save()
        if not quote.is_open or quote.client.is_blocked:
            return
        action = quote.account.translate(el="Ρώτα για την προσφορά", en="Follow up on quote")
        message = (
            f"{quote.account.business_name}: Είδατε την προσφορά μας των {format_money(quote.gross_total_cents)}; "
            "Για ό,τι χρειαστείτε, είμαστε στη διάθεσή σας."
        )
        create_follow_up_task(
            quote.client,
            quote_id=quote.id,
            title=f"{action} {quote.number}",
            message_draft=append_link(message, quote.public_url),
        )

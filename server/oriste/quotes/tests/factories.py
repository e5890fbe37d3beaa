from oriste.clients.tests.factories import ClientFactory
from oriste.quotes.drafts import create_draft
from oriste.quotes.lifecycle import send_quote
from oriste.quotes.tests.cases import build_line


def create_draft_quote(account, **fields):
    client = fields.pop("client", None) or ClientFactory(account=account)
    return create_draft(account_id=account.id, client=client, **{"lines": [build_line()], **fields})


def create_sent_quote(account, **fields):
    """Returns a quote for 62.00 € that was sent without an SMS."""
    quote = create_draft_quote(account, **fields)
    send_quote(quote=quote, channel="viber_share", message="Η προσφορά μας:")
    return quote


def get_stored_status(quote):
    quote.refresh_from_db()
    return quote.status

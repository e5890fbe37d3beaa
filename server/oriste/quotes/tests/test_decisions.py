from datetime import timedelta
from functools import partial

import pytest
import time_machine

from dev.outbox import get_sent
from oriste.core.tests.concurrency import run_concurrently
from oriste.core.tests.responses import get_error_code
from oriste.quotes.lifecycle import record_client_decision
from oriste.quotes.models import Quote
from oriste.quotes.tests.factories import create_draft_quote, create_sent_quote, get_stored_status


def decide_on_page(anonymous_api, quote, decision):
    return anonymous_api.post(f"/q/{quote.public_token}", {"decision": decision}, format="multipart")


def record_by_phone(api, quote, status):
    return api.post(f"/quotes/{quote.id}/decision", {"status": status})


@pytest.mark.parametrize(("decision", "verb"), [("accepted", "Δέχτηκε"), ("declined", "Απέρριψε")])
def test_decision_on_the_page_notifies_the_technician(api, anonymous_api, account, events, decision, verb):
    quote = create_sent_quote(account)

    decide_on_page(anonymous_api, quote, decision)

    assert get_stored_status(quote) == decision
    assert [(push["title"], push["body"]) for push in get_sent("pushes")] == [
        ("Μαρία Παπαδάκη", f"{verb} την προσφορά {quote.number} · 62,00\u00a0€")
    ]
    assert [event["recordId"] for event in events if event["type"] == "quote.status"] == [str(quote.id)]


@pytest.mark.parametrize("second_decision", ["accepted", "declined"])
def test_first_decision_stands(api, anonymous_api, account, second_decision):
    quote = create_sent_quote(account)
    decide_on_page(anonymous_api, quote, "accepted")

    response = decide_on_page(anonymous_api, quote, second_decision)

    assert (response.status_code, get_stored_status(quote)) == (303, "accepted")
    assert (len(get_sent("pushes")), quote.client.unread_count) == (1, 1)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_decisions_count_once(api, account):
    quote = create_sent_quote(account)

    run_concurrently(
        *(partial(record_client_decision, quote=Quote.objects.get(), decision=d) for d in ["accepted", "declined"])
    )

    quote.refresh_from_db()
    assert (len(get_sent("pushes")), quote.client.unread_count) == (1, 1)


def test_quote_past_its_validity_cannot_be_accepted_even_before_the_expiry_job(anonymous_api, account):
    quote = create_sent_quote(account, valid_days=1)

    with time_machine.travel(timedelta(days=3)):
        decide_on_page(anonymous_api, quote, "accepted")

    assert get_stored_status(quote) == "sent"


def test_unknown_decision_changes_nothing(anonymous_api, account):
    quote = create_sent_quote(account)

    decide_on_page(anonymous_api, quote, "draft")

    assert get_stored_status(quote) == "sent"


def test_decision_given_by_phone_raises_no_push_or_unread_count(api, account):
    quote = create_sent_quote(account)

    record_by_phone(api, quote, "accepted")

    assert (get_stored_status(quote), quote.client.unread_count, get_sent("pushes")) == ("accepted", 0, [])


def test_decision_given_by_phone_does_not_overrule_the_client(api, anonymous_api, account):
    quote = create_sent_quote(account)
    decide_on_page(anonymous_api, quote, "declined")

    assert get_error_code(record_by_phone(api, quote, "accepted")) == "quote_closed"


def test_draft_takes_no_decision(api, account):
    assert get_error_code(record_by_phone(api, create_draft_quote(account), "accepted")) == "quote_not_sent"

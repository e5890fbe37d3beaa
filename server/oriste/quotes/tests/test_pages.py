import re
from datetime import timedelta

import pytest
import time_machine

from oriste.core.link_pages import MAX_REQUESTS_PER_MINUTE
from oriste.core.money import format_money
from oriste.quotes.lifecycle import record_client_decision
from oriste.quotes.tests.cases import TOTALS_CASES, build_case_lines, build_line
from oriste.quotes.tests.factories import create_draft_quote, create_sent_quote, get_stored_status


@pytest.fixture
def open_page(anonymous_api):
    return lambda quote, query="", **options: anonymous_api.get(f"/q/{quote.public_token}{query}", **options)


@pytest.mark.parametrize("case", TOTALS_CASES, ids=lambda case: case["name"])
def test_page_shows_the_totals_of_the_shared_case(open_page, account, case):
    page = open_page(create_sent_quote(account, lines=build_case_lines(case))).text

    expected_cents = [case["netTotalCents"], *(row["vatCents"] for row in case["vatByRate"]), case["grossTotalCents"]]
    assert re.findall("<dd>(.*?)</dd>", page) == [format_money(cents) for cents in expected_cents]


@pytest.mark.parametrize("user_agent", ["WhatsApp/2.23.20.0", "Viber", "Mozilla/5.0"])
def test_link_preview_leaves_the_quote_sent(open_page, account, user_agent):
    quote = create_sent_quote(account)

    open_page(quote, headers={"User-Agent": user_agent})

    assert get_stored_status(quote) == "sent"


def test_preview_tags_hold_no_name_or_amount(open_page, account):
    head = open_page(create_sent_quote(account)).text.partition("</head>")[0]

    assert not re.search("Παπαδάκη|Νικολάου|62,00", head)


def test_confirmation_step_decides_nothing(open_page, account):
    quote = create_sent_quote(account)

    assert "Αποδέχεστε την προσφορά;" in open_page(quote, "?confirm=accepted").text
    assert get_stored_status(quote) == "sent"


def test_post_from_the_page_marks_the_quote_viewed(anonymous_api, account):
    quote = create_sent_quote(account)

    anonymous_api.post(f"/q/{quote.public_token}/view")

    assert get_stored_status(quote) == "viewed"


def test_view_does_not_undo_a_decision(anonymous_api, account):
    quote = create_sent_quote(account)
    record_client_decision(quote=quote, decision="accepted")

    anonymous_api.post(f"/q/{quote.public_token}/view")

    assert get_stored_status(quote) == "accepted"


def test_page_keeps_the_business_details_that_it_was_sent_with(open_page, api, account):
    quote = create_sent_quote(account)

    assert api.patch("/account", {"businessName": "Νέα Επωνυμία"}).status_code == 200

    assert "Υδραυλικά Νικολάου" in open_page(quote).text


def test_markup_in_a_line_stays_text(open_page, account):
    quote = create_sent_quote(account, lines=[build_line(description="<b>Σωλήνας</b>")], notes="<b>x</b>")

    assert "<b>" not in open_page(quote).text


def test_page_of_the_longest_greek_quote_is_under_50_kb(open_page, account):
    quote = create_sent_quote(account, lines=[build_line(description="ω" * 300)] * 50, notes="ω" * 2000)

    assert len(open_page(quote).content) < 50_000


def test_page_is_not_cached_indexed_or_framed(open_page, account):
    headers = open_page(create_sent_quote(account)).headers

    assert "no-store" in headers["Cache-Control"]
    assert "noindex" in headers["X-Robots-Tag"]
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_expired_quote_shows_a_notice_without_prices(open_page, account):
    quote = create_sent_quote(account)

    with time_machine.travel(timedelta(days=32)):
        page = open_page(quote).text

    assert "Η προσφορά έχει λήξει" in page
    assert "€" not in page


def test_superseded_quote_does_not_reveal_the_revision(open_page, account):
    original = create_sent_quote(account)
    revision = create_sent_quote(account, client=original.client, revision_of=original)

    page = open_page(original).text

    assert "Υπάρχει νεότερη προσφορά" in page
    assert revision.public_token not in page


def test_draft_is_not_public(open_page, account):
    assert open_page(create_draft_quote(account)).status_code == 404


@pytest.mark.parametrize("path", ["/q/unknown", "/q/%00", "/r/unknown", "/q/", "/r/abc/"])
def test_unknown_link_gets_a_notice(anonymous_api, path):
    response = anonymous_api.get(path)

    assert response.status_code == 404
    assert "Δεν βρήκαμε αυτή τη σελίδα" in response.text


def test_link_pages_are_rate_limited(anonymous_api):
    status_codes = [anonymous_api.get("/q/unknown").status_code for _ in range(MAX_REQUESTS_PER_MINUTE + 1)]

    assert status_codes[-2:] == [404, 429]

from functools import partial

import pytest
import time_machine

from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.concurrency import run_concurrently
from oriste.core.tests.responses import get_error_code
from oriste.quotes.models import QuoteNumberCounter
from oriste.quotes.tests.factories import create_draft_quote, create_sent_quote

LINE = {"description": "Αντίσταση", "quantityMilli": 2000, "unitPriceCents": 5000, "vatRateBps": 2400}


def post_quote(api, client, **fields):
    return api.post("/quotes", {"clientId": str(client.id), "lines": [LINE], **fields})


def test_server_computes_the_totals_and_ignores_submitted_ones(api, account):
    quote = post_quote(api, ClientFactory(account=account), grossTotalCents=1, status="accepted").json()

    assert (quote["netTotalCents"], quote["vatTotalCents"], quote["grossTotalCents"]) == (10000, 2400, 12400)
    assert (quote["status"], quote["validDays"], quote["lines"]) == ("draft", 30, [LINE])


def test_editing_the_lines_recomputes_the_totals(api, account):
    response = api.patch(f"/quotes/{create_draft_quote(account).id}", {"lines": [LINE, LINE]})

    assert response.json()["grossTotalCents"] == 24800


@pytest.mark.parametrize(
    ("fields", "expected_attr"),
    [
        ({"lines": [{**LINE, "quantityMilli": 0}]}, "lines.0.quantityMilli"),
        ({"lines": [{**LINE, "quantityMilli": 10_000_001}]}, "lines.0.quantityMilli"),
        ({"lines": [{**LINE, "unitPriceCents": -1}]}, "lines.0.unitPriceCents"),
        ({"lines": [{**LINE, "unitPriceCents": 100_000_001}]}, "lines.0.unitPriceCents"),
        ({"lines": [{**LINE, "vatRateBps": 3001}]}, "lines.0.vatRateBps"),
        ({"lines": [{**LINE, "description": " "}]}, "lines.0.description"),
        ({"lines": [LINE] * 51}, "lines"),
        ({"lines": []}, "lines"),
        ({"validDays": 0}, "validDays"),
    ],
)
def test_value_outside_its_limit_is_refused_by_name(api, account, fields, expected_attr):
    response = post_quote(api, ClientFactory(account=account), **fields)

    assert [error["attr"] for error in response.json()["errors"]] == [expected_attr]


def test_fifty_lines_at_the_limits_are_stored(api, account):
    line = {**LINE, "quantityMilli": 10_000_000, "unitPriceCents": 100_000_000, "vatRateBps": 3000}

    response = post_quote(api, ClientFactory(account=account), lines=[line] * 50)

    assert response.json()["grossTotalCents"] == 65 * 10**12


def test_patch_with_an_incomplete_line_is_refused(api, account):
    response = api.patch(f"/quotes/{create_draft_quote(account).id}", {"lines": [{"description": "Σιφόνι"}]})

    assert get_error_code(response) == "required"


def test_sent_quote_cannot_be_edited(api, account):
    assert get_error_code(api.patch(f"/quotes/{create_sent_quote(account).id}", {"notes": "x"})) == "quote_locked"


def test_sent_quote_cannot_be_deleted(api, account):
    assert get_error_code(api.delete(f"/quotes/{create_sent_quote(account).id}")) == "quote_locked"


def test_quote_of_another_account_cannot_be_revised(api, account):
    foreign_quote = create_sent_quote(AccountFactory())

    response = post_quote(api, ClientFactory(account=account), revisionOfId=str(foreign_quote.id))

    assert get_error_code(response) == "does_not_exist"


def test_draft_cannot_become_a_revision_of_itself(api, account):
    quote_id = str(create_draft_quote(account).id)

    assert get_error_code(api.patch(f"/quotes/{quote_id}", {"revisionOfId": quote_id})) == "read_only"


@pytest.mark.django_db(transaction=True)
@time_machine.travel("2027-01-11T08:00Z")
def test_simultaneous_drafts_from_two_phones_get_consecutive_numbers(account):
    client = ClientFactory(account=account)

    responses = run_concurrently(*(partial(post_quote, create_api_client(account), client) for _ in range(2)))

    assert sorted(response.json()["number"] for response in responses) == ["Q-2027-001", "Q-2027-002"]


def test_number_of_a_deleted_draft_is_not_reused(api, account):
    api.delete(f"/quotes/{create_draft_quote(account).id}")

    assert [quote["number"] for quote in api.get("/quotes").json()["results"]] == []
    assert create_draft_quote(account).number.endswith("-002")


def test_numbers_restart_at_local_new_year(account):
    with time_machine.travel("2027-12-31T21:59Z"):
        create_draft_quote(account)

    with time_machine.travel("2027-12-31T22:00Z"):
        assert create_draft_quote(account).number == "Q-2028-001"


@time_machine.travel("2027-06-01T08:00Z")
def test_numbers_pass_999(account):
    QuoteNumberCounter.objects.create(account=account, year=2027, last_number=999)

    assert create_draft_quote(account).number == "Q-2027-1000"


def test_each_account_has_its_own_sequence(account):
    create_draft_quote(AccountFactory())

    assert create_draft_quote(account).number.endswith("-001")

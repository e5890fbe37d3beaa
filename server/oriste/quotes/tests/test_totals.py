from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import given, strategies

from oriste.quotes.tests.cases import TOTALS_CASES, build_case_lines, build_line
from oriste.quotes.totals import compute_line_net, compute_line_vat, compute_totals

line_strategy = strategies.builds(
    build_line,
    strategies.integers(1, 10_000_000),
    strategies.integers(0, 100_000_000),
    strategies.integers(0, 3000),
)


@pytest.mark.parametrize("case", TOTALS_CASES, ids=lambda case: case["name"])
def test_totals_match_the_shared_case(case):
    lines = build_case_lines(case)

    totals = compute_totals(lines)

    assert [(compute_line_net(line), compute_line_vat(line)) for line in lines] == [
        (line["netCents"], line["vatCents"]) for line in case["lines"]
    ]
    assert list(totals.vat_cents_by_rate.items()) == [(row["vatRateBps"], row["vatCents"]) for row in case["vatByRate"]]
    assert (totals.net_cents, totals.vat_cents, totals.gross_cents) == (
        case["netTotalCents"],
        case["vatTotalCents"],
        case["grossTotalCents"],
    )


@given(strategies.lists(line_strategy, max_size=50))
def test_totals_of_any_quote_match_decimal_arithmetic(lines):
    expected_net = expected_vat = 0
    for line in lines:
        net = (Decimal(line["quantity_milli"]) / 1000 * line["unit_price_cents"]).quantize(1, ROUND_HALF_UP)
        expected_net += net
        expected_vat += (net * line["vat_rate_bps"] / 10_000).quantize(1, ROUND_HALF_UP)

    totals = compute_totals(lines)

    assert (totals.net_cents, totals.vat_cents) == (expected_net, expected_vat)

import json
from pathlib import Path

TOTALS_CASES = json.loads((Path(__file__).parents[4] / "test-cases/quote-totals.json").read_text())


def build_line(quantity_milli=1000, unit_price_cents=5000, vat_rate_bps=2400, description="Εργατικά"):
    return {
        "description": description,
        "quantity_milli": quantity_milli,
        "unit_price_cents": unit_price_cents,
        "vat_rate_bps": vat_rate_bps,
    }


def build_case_lines(case):
    return [build_line(line["quantityMilli"], line["unitPriceCents"], line["vatRateBps"]) for line in case["lines"]]

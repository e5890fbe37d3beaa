from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypedDict


class QuoteLine(TypedDict):
    description: str
    quantity_milli: int
    unit_price_cents: int
    vat_rate_bps: int


@dataclass(frozen=True)
class QuoteTotals:
    net_cents: int
    vat_cents: int
    # Ordered by rate, descending.
    vat_cents_by_rate: dict[int, int]

    @property
    def gross_cents(self) -> int:
        return self.net_cents + self.vat_cents


def divide_half_up(numerator: int, denominator: int) -> int:
    return (numerator + denominator // 2) // denominator


def compute_line_net(line: QuoteLine) -> int:
    return divide_half_up(line["unit_price_cents"] * line["quantity_milli"], 1000)


def compute_line_vat(line: QuoteLine) -> int:
    return divide_half_up(compute_line_net(line) * line["vat_rate_bps"], 10_000)


def compute_totals(lines: Sequence[QuoteLine]) -> QuoteTotals:
    vat_cents_by_rate: Counter[int] = Counter()
    for line in lines:
        vat_cents_by_rate[line["vat_rate_bps"]] += compute_line_vat(line)
    return QuoteTotals(
        net_cents=sum(map(compute_line_net, lines)),
        vat_cents=vat_cents_by_rate.total(),
        vat_cents_by_rate=dict(sorted(vat_cents_by_rate.items(), reverse=True)),
    )

interface PricedLine {
  quantityMilli: number;
  unitPriceCents: number;
  vatRateBps: number;
}

interface QuoteTotals {
  netTotalCents: number;
  vatTotalCents: number;
  grossTotalCents: number;
  /** Sorted by `vatRateBps`, descending. */
  vatByRate: { vatRateBps: number; vatCents: number }[];
}

/** Returns `value * numerator / denominator`, rounded half up. BigInt keeps the intermediate product exact. */
function scaleHalfUp(value: number, numerator: number, denominator: number): number {
  return Number((BigInt(value) * BigInt(numerator) + BigInt(denominator / 2)) / BigInt(denominator));
}

export function computeLineAmounts(line: PricedLine): { netCents: number; vatCents: number } {
  const netCents = scaleHalfUp(line.unitPriceCents, line.quantityMilli, 1000);
  return { netCents, vatCents: scaleHalfUp(netCents, line.vatRateBps, 10_000) };
}

export function computeQuoteTotals(lines: readonly PricedLine[]): QuoteTotals {
  const vatCentsByRate = new Map<number, number>();
  let netTotalCents = 0;
  let vatTotalCents = 0;
  for (const line of lines) {
    const { netCents, vatCents } = computeLineAmounts(line);
    netTotalCents += netCents;
    vatTotalCents += vatCents;
    vatCentsByRate.set(line.vatRateBps, (vatCentsByRate.get(line.vatRateBps) ?? 0) + vatCents);
  }
  const vatByRate = [...vatCentsByRate]
    .map(([vatRateBps, vatCents]) => ({ vatRateBps, vatCents }))
    .sort((first, second) => second.vatRateBps - first.vatRateBps);
  return { netTotalCents, vatTotalCents, grossTotalCents: netTotalCents + vatTotalCents, vatByRate };
}

import * as fc from 'fast-check';

import cases from '../../../test-cases/quote-totals.json';
import { computeLineAmounts, computeQuoteTotals } from '../quoteTotals';

const lineArbitrary = fc.record({
  quantityMilli: fc.integer({ min: 1, max: 10_000_000 }),
  unitPriceCents: fc.integer({ min: 0, max: 100_000_000 }),
  vatRateBps: fc.integer({ min: 0, max: 3000 }),
});

function expectRoundedHalfUp(rounded, numerator, denominator) {
  const doubledError = 2n * (BigInt(rounded) * denominator - numerator);
  expect(doubledError).toBeGreaterThan(-denominator);
  expect(doubledError).toBeLessThanOrEqual(denominator);
}

test.each(cases)('$name', ({ name, lines, ...expectedTotals }) => {
  expect(lines.map(computeLineAmounts)).toEqual(lines.map(({ netCents, vatCents }) => ({ netCents, vatCents })));
  expect(computeQuoteTotals(lines)).toEqual(expectedTotals);
});

test('net and VAT of any line are the exact products rounded half up', () => {
  fc.assert(
    fc.property(lineArbitrary, (line) => {
      const { netCents, vatCents } = computeLineAmounts(line);

      expectRoundedHalfUp(netCents, BigInt(line.quantityMilli) * BigInt(line.unitPriceCents), 1000n);
      expectRoundedHalfUp(vatCents, BigInt(netCents) * BigInt(line.vatRateBps), 10_000n);
    }),
  );
});

test('net plus VAT by rate equals the gross total of any quote', () => {
  fc.assert(
    fc.property(fc.array(lineArbitrary, { maxLength: 50 }), (lines) => {
      const totals = computeQuoteTotals(lines);

      const sum = totals.vatByRate.reduce((total, rate) => total + rate.vatCents, totals.netTotalCents);
      expect(sum).toBe(totals.grossTotalCents);
    }),
  );
});

import type { Row } from '../../../src/api/types';
import { computeQuoteTotals } from '../../../src/domain/quoteTotals';
import type { Quote, QuoteLine } from '../../../src/state/quotes';
import { buildBaseRow } from './base';

const TOKEN = 'A'.repeat(22);

export function buildQuoteLine(overrides: Partial<QuoteLine> = {}): QuoteLine {
  return { description: 'Heating element', quantityMilli: 2000, unitPriceCents: 5000, vatRateBps: 2400, ...overrides };
}

/** A draft for 124.00 € unless `overrides` says otherwise. */
export function buildQuote(overrides: Partial<Quote> & { clientId: string }): Quote {
  const { lines = [buildQuoteLine()], status = 'draft' } = overrides;
  const { vatByRate, ...totals } = computeQuoteTotals(lines);
  const isSent = status !== 'draft';
  return {
    ...buildBaseRow(),
    ...totals,
    revisionOfId: null,
    number: 'Q-2027-001',
    lines,
    validDays: 30,
    notes: '',
    status,
    isSuperseded: false,
    publicToken: TOKEN,
    publicUrl: `https://oriste.example/q/${TOKEN}`,
    sentAt: isSent ? '2027-01-11T08:00:00.000Z' : null,
    viewedAt: null,
    decidedAt: status === 'accepted' || status === 'declined' ? '2027-01-12T08:00:00.000Z' : null,
    expiresAt: isSent ? '2027-02-10T21:59:59.999Z' : null,
    ...overrides,
  };
}

export function buildRequest(overrides: Partial<Row<'requests'>> & { clientId: string }): Row<'requests'> {
  return {
    ...buildBaseRow(),
    kind: 'photo',
    message: 'Please send photos.',
    status: 'open',
    publicToken: TOKEN,
    publicUrl: `https://oriste.example/r/${TOKEN}`,
    expiresAt: '2027-01-18T08:00:00.000Z',
    answeredAt: null,
    answeredData: null,
    appliedFields: [],
    photoPaths: [],
    ...overrides,
  };
}

import { createSelector } from '@reduxjs/toolkit';

import type { Row } from '../api/types';
import { indexEarlierLines } from '../domain/lineSuggestions';
import type { RootState } from './rootReducer';
import { selectClientRows, selectRows } from './selectors';

export type Quote = Row<'quotes'>;
export type QuoteLine = Quote['lines'][number];

export function isQuoteOpen(quote: Quote): boolean {
  return quote.status === 'sent' || quote.status === 'viewed';
}

function sortNewestFirst(quotes: readonly Quote[]): Quote[] {
  return [...quotes].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

const selectQuotes = (state: RootState) => selectRows(state, 'quotes');

export const selectQuotesNewestFirst = createSelector(selectQuotes, sortNewestFirst);

export const selectEarlierLines = createSelector(selectQuotes, (quotes) => indexEarlierLines(quotes));

/** Returns the newest quote that awaits the client's decision. */
export function selectOpenQuote(state: RootState, clientId: string): Quote | undefined {
  return sortNewestFirst(selectClientRows(state, 'quotes', clientId).filter(isQuoteOpen))[0];
}

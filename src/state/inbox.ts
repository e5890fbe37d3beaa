import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getClientSearchKey, getUnreadCount } from '../domain/clients';
import { createSearchKey, createSearchMatcher } from '../domain/search';
import type { Client } from './clients';
import type { RootState } from './rootReducer';
import { selectRows } from './selectors';
import {
  compareItems,
  toAppointmentItems,
  toCallItems,
  toMessageItems,
  toNoteItems,
  type TimelineItem,
} from './timeline';

export type InboxFilter = 'all' | 'unread' | 'missed';
export type SearchableItem = Extract<TimelineItem, { type: 'call' | 'message' | 'appointment' | 'note' }>;

/** A single letter occurs in nearly every item. */
const MIN_ITEM_QUERY_LENGTH = 2;
const ITEMS_PER_STEP = 1000;

function compareByLastActivity(first: Client, second: Client): number {
  const [firstTime, secondTime] = [first.lastActivityAt ?? '', second.lastActivityAt ?? ''];
  return Number(firstTime < secondTime) - Number(firstTime > secondTime);
}

const selectClientsByLastActivity = createSelector([(state: RootState) => selectRows(state, 'clients')], (clients) =>
  [...clients].sort(compareByLastActivity),
);

export const selectThreadsByFilter = createSelector(
  [selectClientsByLastActivity],
  (clients): Record<InboxFilter, Client[]> => {
    const all = clients.filter((client) => client.lastActivityAt);
    return {
      all,
      unread: all.filter((client) => getUnreadCount(client) > 0),
      missed: all.filter((client) => client.hasMissedCall),
    };
  },
);

export const selectUnreadThreadCount = createSelector(
  (state: RootState) => selectRows(state, 'clients'),
  (clients) => clients.filter((client) => getUnreadCount(client) > 0).length,
);

export function getItemText(item: SearchableItem): string {
  switch (item.type) {
    case 'call':
      return [item.row.summary, ...item.row.nextSteps].join(' · ');
    case 'message':
      return item.row.body;
    case 'appointment':
      return item.row.note;
    case 'note':
      return item.row.text;
  }
}

const getItemSearchKey = weakMapMemoize((item: SearchableItem) => createSearchKey(getItemText(item)));

const selectSearchableItems = createSelector(
  [
    (state: RootState) => selectRows(state, 'calls'),
    (state: RootState) => selectRows(state, 'messages'),
    (state: RootState) => selectRows(state, 'appointments'),
    (state: RootState) => selectRows(state, 'notes'),
  ],
  (calls, messages, appointments, notes) => [
    ...toCallItems(calls),
    ...toMessageItems(messages),
    ...toAppointmentItems(appointments),
    ...toNoteItems(notes),
  ],
);

/** Newest first. Computed once per change of the data, not once per keystroke. */
const selectSearchIndex = createSelector([selectSearchableItems], (items) =>
  items
    .map((item) => ({ item, searchKey: getItemSearchKey(item) }))
    .sort((first, second) => compareItems(second.item, first.item)),
);

/** Builds the search index a part at a time, so that the first keystroke finds it ready. */
export function* prepareSearchIndex(state: RootState): Generator<void> {
  for (const [index, item] of selectSearchableItems(state).entries()) {
    if (index % ITEMS_PER_STEP === 0) yield;
    getItemSearchKey(item);
  }
  yield;
  selectRows(state, 'clients').forEach(getClientSearchKey);
  yield;
  selectSearchIndex(state);
}

export const selectSearchResults = createSelector(
  [selectClientsByLastActivity, selectSearchIndex, (_: RootState, query: string) => query],
  (clients, searchIndex, query) => {
    const matches = createSearchMatcher(query);
    const entries = query.length >= MIN_ITEM_QUERY_LENGTH ? searchIndex : [];
    return {
      clients: clients.filter((client) => matches(getClientSearchKey(client))),
      items: entries.filter(({ searchKey }) => matches(searchKey)).map(({ item }) => item),
    };
  },
);

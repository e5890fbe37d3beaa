import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getClientSearchKey, getUnreadCount } from '../domain/clients';
import { createSearchKey } from '../domain/search';
import { createSearchIndex, findMatches } from '../domain/searchIndex';
import { sortByKey } from '../domain/sorting';
import { selectClients, type Client } from './clients';
import type { RootState } from './rootReducer';
import { selectRows } from './selectors';
import { toAppointmentItems, toCallItems, toMessageItems, toNoteItems, type TimelineItem } from './timeline';

export type InboxFilter = 'all' | 'unread' | 'missed';
export type SearchableItem = Extract<TimelineItem, { type: 'call' | 'message' | 'appointment' | 'note' }>;

/** A single letter occurs in nearly every item. */
const MIN_ITEM_QUERY_LENGTH = 2;
const ITEMS_PER_STEP = 1000;
/** Fills the Inbox of a tall phone. */
const RECENT_CLIENT_COUNT = 12;

const sortByLastActivity = weakMapMemoize((clients: readonly Client[]) =>
  sortByKey(clients, (client) => client.lastActivityAt ?? '', 'descending'),
);

export const groupThreadsByFilter = weakMapMemoize((clients: readonly Client[]): Record<InboxFilter, Client[]> => {
  const all = sortByLastActivity(clients).filter((client) => client.lastActivityAt);
  return {
    all,
    unread: all.filter((client) => getUnreadCount(client) > 0),
    missed: all.filter((client) => client.hasMissedCall),
  };
});

export const selectRecentClientIds = createSelector([selectClients], (clients) =>
  sortByLastActivity(clients)
    .slice(0, RECENT_CLIENT_COUNT)
    .map((client) => client.id),
);

export const selectHasThreads = createSelector([selectClients], (clients) =>
  clients.some((client) => client.lastActivityAt),
);

export const selectUnreadThreadCount = createSelector(
  [selectClients],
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
const selectItemIndex = createSelector([selectSearchableItems], (items) =>
  createSearchIndex(
    sortByKey(items, (item) => item.occurredAt, 'descending'),
    getItemSearchKey,
  ),
);

const selectClientIndex = createSelector([selectClients], (clients) =>
  createSearchIndex(sortByLastActivity(clients), getClientSearchKey),
);

export const selectSearchIndexes = createSelector([selectClientIndex, selectItemIndex], (clientIndex, itemIndex) => ({
  clientIndex,
  itemIndex,
}));

/** Builds the search index a part at a time, so that the first keystroke finds it ready. */
export function* prepareSearchIndex(state: RootState): Generator<void> {
  for (const [index, item] of selectSearchableItems(state).entries()) {
    if (index % ITEMS_PER_STEP === 0) yield;
    getItemSearchKey(item);
  }
  yield;
  selectClientIndex(state);
  yield;
  selectItemIndex(state);
}

/** Returns the first `limit` matches: clients, then items. */
export const selectSearchResults = createSelector(
  [selectSearchIndexes, (_: RootState, query: string) => query, (_: RootState, __: string, limit: number) => limit],
  ({ clientIndex, itemIndex }, query, limit) => {
    const clients = findMatches(clientIndex, query, limit);
    const items = query.length >= MIN_ITEM_QUERY_LENGTH ? findMatches(itemIndex, query, limit - clients.length) : [];
    return { clients, items };
  },
);

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Row } from '../api/types';
import { createSortKey, sortByKey } from '../domain/sorting';
import type { NewRow } from './outbox';
import type { RootState } from './rootReducer';
import { selectRows } from './selectors';

export type Client = Row<'clients'>;

export const selectClients = (state: RootState) => selectRows(state, 'clients');

const getSortKey = weakMapMemoize((client: Client) => createSortKey(client.name || (client.phones[0] ?? '')));

const sortByName = weakMapMemoize((clients: readonly Client[]) => sortByKey(clients, getSortKey));

/** Returns the client book in A–Z order. It leaves out the hidden number and blocked numbers that have no name. */
export const listBookClients = weakMapMemoize((clients: readonly Client[]) =>
  sortByName(clients).filter((client) => client.name !== '' || !(client.isHiddenNumber || client.isBlocked)),
);

export const selectBlockedClients = createSelector([selectClients], (clients) =>
  sortByName(clients).filter((client) => client.isBlocked),
);

/** Every number with its client's ID, in A–Z order of the clients. */
export const selectPhoneEntries = createSelector([selectClients], (clients) =>
  sortByName(clients).flatMap(({ id, phones }) => phones.map((phone) => ({ clientId: id, phone }))),
);

/** The numbers that no other client may take. An unnamed client's number is free, since saving it merges the thread. */
export const selectNamedClientPhones = createSelector(
  [selectClients],
  (clients) => new Set(clients.flatMap((client) => (client.name ? client.phones : []))),
);

/** Until the server merges them, a client saved offline and an unnamed thread can hold the same number. */
export function selectClientsByPhone(state: RootState, phone: string): Client[] {
  return selectClients(state).filter((client) => client.phones.includes(phone));
}

export function selectClientByPhone(state: RootState, phone: string): Client | undefined {
  const holders = selectClientsByPhone(state, phone);
  return holders.find((client) => client.name !== '') ?? holders[0];
}

export function buildNewClient(fields: Partial<Client>): NewRow<'clients'> {
  return {
    name: '',
    salutation: '',
    phones: [],
    email: '',
    address: '',
    notes: '',
    isBlocked: false,
    isHiddenNumber: false,
    messageDraft: '',
    lastUsedMobile: '',
    incomingCount: 0,
    readCount: 0,
    unreadCount: 0,
    hasMissedCall: false,
    lastActivityAt: null,
    previewItemId: null,
    previewKind: '',
    previewText: '',
    previewAmountCents: null,
    previewCount: null,
    ...fields,
  };
}

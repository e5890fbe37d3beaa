import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import type { Account, CollectionName, Row } from '../api/types';
import type { RootState } from './rootReducer';
import { resolveMergedId } from './sync/cacheSlice';
import { isUnsent, type OutboxEntry } from './sync/outboxSlice';
import { applyEntries } from './sync/overlay';
import { findRow, type StoredRow, type Table } from './sync/tables';

const EMPTY_TABLE: Table = {};
const NO_ROWS: readonly StoredRow[] = [];

function hasSameElements(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((element, index) => element === right[index]);
}

/** Keeps the previous array while its elements are the same, so that dependent selectors do not run again. */
const STABLE_ARRAY_OPTIONS = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameElements } };

const selectEntries = (state: RootState) => state.outbox.entries;

function isShown(entry: OutboxEntry, isEditingRejected: boolean): boolean {
  return entry.status !== 'rejected' || (isEditingRejected && entry.operation !== 'delete');
}

function listRows(table: Table): StoredRow[] {
  return Object.values(table).flatMap((bucket) => Object.values(bucket));
}

const getTableSelector = weakMapMemoize((collection: string) => {
  const selectShownEntries = createSelector(
    [selectEntries, (state: RootState) => state.outbox.isEditingRejected],
    (entries, isEditingRejected) =>
      entries.filter((entry) => entry.collection === collection && isShown(entry, isEditingRejected)),
    STABLE_ARRAY_OPTIONS,
  );
  const selectConfirmedTable = (state: RootState) => state.cache.tables[collection] ?? EMPTY_TABLE;
  return createSelector([selectConfirmedTable, selectShownEntries], applyEntries);
});

const getAllRowsSelector = weakMapMemoize((collection: string) =>
  createSelector([getTableSelector(collection)], listRows, STABLE_ARRAY_OPTIONS),
);

const selectClientIds = createSelector(
  [getAllRowsSelector('clients')],
  (clients) => clients.map((client) => client.id),
  STABLE_ARRAY_OPTIONS,
);
const selectClientIdSet = createSelector([selectClientIds], (clientIds) => new Set(clientIds));

const getClientIndexSelector = weakMapMemoize((collection: string) =>
  createSelector([getAllRowsSelector(collection)], (rows) => {
    const rowsByClientId = new Map<string, StoredRow[]>();
    for (const row of rows) {
      if (!row.clientId) continue;
      const clientRows = rowsByClientId.get(row.clientId);
      if (clientRows) clientRows.push(row);
      else rowsByClientId.set(row.clientId, [row]);
    }
    return rowsByClientId;
  }),
);

const getRowsSelector = weakMapMemoize((collection: string) => {
  // These IDs rarely change, so that a new client does not filter the rows of every collection again.
  const selectAbsentClientIds = createSelector(
    [getClientIndexSelector(collection), selectClientIdSet],
    (rowsByClientId, clientIds) => [...rowsByClientId.keys()].filter((clientId) => !clientIds.has(clientId)),
    STABLE_ARRAY_OPTIONS,
  );
  return createSelector([getAllRowsSelector(collection), selectAbsentClientIds], (rows, absentClientIds) => {
    const absentClientIdSet = new Set<StoredRow['clientId']>(absentClientIds);
    return absentClientIdSet.size > 0 ? rows.filter((row) => !absentClientIdSet.has(row.clientId)) : rows;
  });
});

/** Returns the ID of the row that absorbed `rowId` in a merge, or `rowId` itself. */
export function selectCurrentId(state: RootState, rowId: string): string {
  return resolveMergedId(state.cache.checkpoint.mergedIds, rowId);
}

export function selectRow<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  rowId: string | null | undefined,
): Row<Name> | undefined {
  if (!rowId) return undefined;
  return findRow(getTableSelector(collection)(state), selectCurrentId(state, rowId)) as Row<Name> | undefined;
}

/** Returns the rows in no defined order, without those whose client is absent. */
export function selectRows<Name extends CollectionName>(state: RootState, collection: Name): readonly Row<Name>[] {
  return getRowsSelector(collection)(state) as Row<Name>[];
}

export function selectClientRows<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  clientId: string,
): readonly Row<Name>[] {
  const client = selectRow(state, 'clients', clientId);
  const rowsByClientId = getClientIndexSelector(collection)(state);
  return ((client && rowsByClientId.get(client.id)) ?? NO_ROWS) as Row<Name>[];
}

export function selectOptionalAccount(state: RootState): Account | undefined {
  return selectRow(state, 'accounts', state.session.credentials?.accountId);
}

export function selectAccount(state: RootState): Account {
  const account = selectOptionalAccount(state);
  if (!account) throw new Error('selectAccount requires a signed-in account whose first sync is complete.');
  return account;
}

/** True while the first connection attempt runs, so that a normal start shows no Offline banner. */
export const selectIsOnline = (state: RootState): boolean => state.session.connection !== 'offline';

export const selectUnsentEntries = createSelector([selectEntries], (entries) => entries.filter(isUnsent));

export const selectRejectedEntries = createSelector(
  [selectEntries],
  (entries) => entries.filter((entry) => entry.status === 'rejected'),
  STABLE_ARRAY_OPTIONS,
);

const selectPendingRowIds = createSelector(
  [selectUnsentEntries],
  (entries) => new Set(entries.map((entry) => entry.rowId)),
);

export function selectIsPending(state: RootState, rowId: string): boolean {
  return selectPendingRowIds(state).has(rowId);
}

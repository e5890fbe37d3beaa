import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncPage } from '../../api/types';
import { getBucketKey, type StoredRow, type Table } from './tables';

/** How far the cached rows reach. It is stored after the rows that it covers. */
export interface Checkpoint {
  cursor: string | null;
  version: number;
  isFirstSyncComplete: boolean;
  /** Maps the ID of a merged row to the ID of the row that absorbed it. */
  mergedIds: Record<string, string>;
}

interface CacheState {
  /** A start loads the outbox and the account with the recent clients, then all clients, then the other collections. */
  loadStatus: 'none' | 'recentClients' | 'allClients' | 'complete';
  checkpoint: Checkpoint;
  latestVersion: number;
  tables: Record<string, Table>;
}

export const INITIAL_CHECKPOINT: Checkpoint = { cursor: null, version: 0, isFirstSyncComplete: false, mergedIds: {} };

const initialState: CacheState = { loadStatus: 'none', checkpoint: INITIAL_CHECKPOINT, latestVersion: 0, tables: {} };

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cacheLoaded(state, { payload }: PayloadAction<Pick<CacheState, 'loadStatus' | 'checkpoint' | 'tables'>>) {
      state.loadStatus = payload.loadStatus;
      state.checkpoint = payload.checkpoint;
      // Immer does not traverse a frozen value, which saves a walk over every row.
      for (const [collection, table] of Object.entries(payload.tables)) state.tables[collection] = freeze(table);
    },
    pageReceived(state, { payload: page }: PayloadAction<SyncPage>) {
      if (page.reset) {
        // Open screens need the account until its row arrives again.
        state.tables = { accounts: state.tables.accounts ?? {} };
        state.checkpoint.mergedIds = {};
      }
      for (const [collection, rows] of Object.entries(page)) {
        if (collection === 'tombstones' || !Array.isArray(rows)) continue;
        for (const row of rows as StoredRow[]) {
          const table = (state.tables[collection] ??= {});
          const bucket = (table[getBucketKey(row.id)] ??= {});
          bucket[row.id] = freeze(row);
        }
      }
      for (const { collection, id, mergedInto } of page.tombstones) {
        delete state.tables[collection]?.[getBucketKey(id)]?.[id];
        if (mergedInto) state.checkpoint.mergedIds[id] = mergedInto;
      }
      state.checkpoint.cursor = page.cursor;
      state.checkpoint.version = page.version;
      state.checkpoint.isFirstSyncComplete ||= !page.hasMore;
      state.latestVersion = page.latestVersion;
    },
  },
});

export const { cacheLoaded, pageReceived } = cacheSlice.actions;

export function resolveMergedId(mergedIds: Checkpoint['mergedIds'], rowId: string): string {
  const targetId = mergedIds[rowId];
  return targetId ? resolveMergedId(mergedIds, targetId) : rowId;
}

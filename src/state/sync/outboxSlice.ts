import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RowWrite } from '../../api/rowWrites';
import type { Row, Tombstone } from '../../api/types';
import {
  hasMergeableFields,
  pickBaseFields,
  rebaseClientChanges,
  type MergeableFields,
} from '../../domain/clientMerge';
import { pageReceived } from './cacheSlice';

export interface Rejection {
  code: string;
  field: string | null;
}

export interface NewEntry extends RowWrite {
  /** Also the request's Idempotency-Key. */
  id: string;
  /** Creates that share a `batchId` leave in one request, with it as the Idempotency-Key. */
  batchId?: string;
  /** The values that a client update replaces. They distinguish what the user removed from what a merge added. */
  baseFields?: MergeableFields;
}

export interface OutboxEntry extends NewEntry {
  sequence: number;
  /** `attempted` means that the server may hold the entry's key, so its fields must not change. */
  status: 'queued' | 'attempted' | 'accepted' | 'rejected';
  /** The sync version of the write, once it is accepted. */
  version?: number;
  rejection?: Rejection;
  /** True from the tombstone of a merge until the surviving client's row, which may come on a later page. */
  needsRebase?: boolean;
}

interface OutboxState {
  entries: OutboxEntry[];
  /** True while an editor that was opened from "Not saved" needs the rejected values on screen. */
  isEditingRejected: boolean;
}

export const DEPENDENCY_REJECTED = 'dependency_rejected';

const initialState: OutboxState = { entries: [], isEditingRejected: false };

export function isUnsent(entry: OutboxEntry): boolean {
  return entry.status === 'queued' || entry.status === 'attempted';
}

/** Whether `entry` replaces a value to which a merge of two clients adds. */
export function canOverwriteMerge(entry: NewEntry): boolean {
  return entry.collection === 'clients' && entry.operation === 'update' && hasMergeableFields(entry.fields);
}

function absorbEntry(entry: OutboxEntry, laterEntry: NewEntry): void {
  Object.assign(entry.fields, laterEntry.fields);
  if (canOverwriteMerge(entry)) entry.baseFields = { ...laterEntry.baseFields, ...entry.baseFields };
}

function findEntries(state: OutboxState, entryIds: string[]): OutboxEntry[] {
  return state.entries.filter((entry) => entryIds.includes(entry.id));
}

/** Queues a rejected entry again, with every dependant. The sender rejects those that are still blocked. */
function requeueEntry(state: OutboxState, entryId: string): void {
  for (const entry of state.entries) {
    if (entry.id === entryId || entry.rejection?.code === DEPENDENCY_REJECTED) {
      entry.status = 'attempted';
      delete entry.rejection;
    }
  }
}

/** Folds the rejected writes of a row and the user's correction into one entry. Returns false if the row has none. */
function correctRejectedRow(state: OutboxState, correction: NewEntry): boolean {
  const [first, ...later] = state.entries.filter(
    (entry) => entry.status === 'rejected' && entry.rowId === correction.rowId && entry.operation !== 'delete',
  );
  if (!first) return false;
  for (const entry of [...later, correction]) absorbEntry(first, entry);
  first.id = correction.id;
  state.entries = state.entries.filter((entry) => !later.includes(entry));
  requeueEntry(state, first.id);
  return true;
}

function addEntry(state: OutboxState, entry: NewEntry): void {
  if (entry.operation === 'delete' && state.isEditingRejected) {
    state.entries = state.entries.filter(({ status, rowId }) => status !== 'rejected' || rowId !== entry.rowId);
  }
  const last = state.entries.at(-1);
  if (entry.operation === 'update') {
    if (state.isEditingRejected && correctRejectedRow(state, entry)) return;
    if (Object.keys(entry.fields).length === 0) return;
    // Only the last entry can absorb a patch: an earlier one would overtake a row that the patch refers to.
    if (last?.status === 'queued' && last.rowId === entry.rowId && last.operation !== 'delete') {
      absorbEntry(last, entry);
      return;
    }
  }
  state.entries.push({ ...entry, sequence: (last?.sequence ?? 0) + 1, status: 'queued' });
}

function followMerge(state: OutboxState, { id, mergedInto }: Tombstone): void {
  if (!mergedInto) return;
  for (const entry of state.entries) {
    // A delete does not follow, because the user never asked to delete the row that absorbed this one.
    if (entry.rowId === id && entry.operation === 'update') {
      entry.rowId = mergedInto;
      // An edit of the absorbed client must not remove a phone from the surviving one.
      delete entry.baseFields?.phones;
    }
    if (entry.rowId === mergedInto && canOverwriteMerge(entry)) entry.needsRebase = true;
    if (entry.fields.clientId === id) entry.fields.clientId = mergedInto;
  }
}

/** Rebases each waiting entry on its row in `clients`, as the entries before it will leave that row. */
function rebaseEntries(state: OutboxState, clients: Row<'clients'>[]): void {
  const waitingEntries = state.entries.filter((entry) => entry.needsRebase);
  for (const client of clients) {
    let merged: MergeableFields = client;
    for (const entry of waitingEntries.filter(({ rowId }) => rowId === client.id)) {
      entry.fields = { ...rebaseClientChanges(entry.fields, entry.baseFields ?? {}, merged) };
      entry.baseFields = pickBaseFields(merged, entry.fields);
      delete entry.needsRebase;
      if (entry.status !== 'rejected') merged = { ...merged, ...entry.fields };
    }
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded(state, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      // The app may have stopped between sending an entry and storing that it had.
      state.entries = entries.map((entry) => (entry.status === 'queued' ? { ...entry, status: 'attempted' } : entry));
    },
    entriesAdded(state, { payload: entries }: PayloadAction<NewEntry[]>) {
      for (const entry of entries) addEntry(state, entry);
    },
    entriesAttempted(state, { payload: entryIds }: PayloadAction<string[]>) {
      for (const entry of findEntries(state, entryIds)) entry.status = 'attempted';
    },
    entriesAccepted(state, { payload }: PayloadAction<{ entryIds: string[]; version: number }>) {
      for (const entry of findEntries(state, payload.entryIds)) {
        entry.status = 'accepted';
        entry.version = payload.version;
      }
    },
    batchSplit(state, { payload: entryIds }: PayloadAction<string[]>) {
      for (const entry of findEntries(state, entryIds)) delete entry.batchId;
    },
    entryRejected(state, { payload }: PayloadAction<{ entryId: string; rejection: Rejection }>) {
      for (const entry of findEntries(state, [payload.entryId])) {
        entry.status = 'rejected';
        entry.rejection = payload.rejection;
      }
    },
    entryRetried(state, { payload: entryId }: PayloadAction<string>) {
      requeueEntry(state, entryId);
    },
    entryDiscarded(state, { payload: entryId }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.id !== entryId);
      // Its dependants have nothing left to wait for, and get a refusal of their own.
      requeueEntry(state, entryId);
    },
    rejectedEditingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isEditingRejected = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(pageReceived, (state, { payload: page }) => {
      if (page.reset) {
        // A restored backup may lack an accepted write. Its idempotency key makes a second delivery harmless.
        for (const entry of state.entries) if (entry.status === 'accepted') entry.status = 'attempted';
      }
      const isCached = (entry: OutboxEntry) => entry.status === 'accepted' && (entry.version ?? 0) <= page.version;
      if (state.entries.some(isCached)) state.entries = state.entries.filter((entry) => !isCached(entry));
      for (const tombstone of page.tombstones) followMerge(state, tombstone);
      rebaseEntries(state, page.clients ?? []);
    });
  },
});

export const {
  outboxLoaded,
  entriesAdded,
  entriesAttempted,
  entriesAccepted,
  batchSplit,
  entryRejected,
  entryRetried,
  entryDiscarded,
  rejectedEditingChanged,
} = outboxSlice.actions;

import { randomUUID } from 'expo-crypto';

import type { CollectionName, Row } from '../api/types';
import { pickChangedFields } from '../domain/changedFields';
import { pickBaseFields } from '../domain/clientMerge';
import { selectCurrentId, selectRow } from './selectors';
import type { AppStore } from './store';
import { canOverwriteMerge, entriesAdded, type NewEntry } from './sync/outboxSlice';

/** The server's limit for the rows of one batch request. */
const BATCH_SIZE = 200;

/** Read-only fields hold their expected values. They show until the server's row arrives, and the server ignores them. */
export type NewRow<Name extends CollectionName> = Omit<Row<Name>, 'id' | 'version' | 'createdAt'> & {
  id?: string;
  createdAt?: string;
};

/** Writes that show at once, survive a restart and reach the server in order. */
export interface Outbox {
  /** Returns the new row's ID. */
  create<Name extends CollectionName>(collection: Name, row: NewRow<Name>): string;
  /** Requires the collection's `batch` route. */
  createMany<Name extends CollectionName>(collection: Name, rows: readonly NewRow<Name>[]): void;
  /** Queues the `changes` that differ from the row as it is shown. */
  update<Name extends CollectionName>(collection: Name, rowId: string, changes: Partial<Row<Name>>): void;
  remove(collection: CollectionName, rowId: string): void;
}

export function createOutbox(store: AppStore): Outbox {
  const getCurrentId = (rowId: string) => selectCurrentId(store.getState(), rowId);

  function buildEntry(operation: NewEntry['operation'], collection: string, rowId: string, values: object): NewEntry {
    // The copy is what a restart would read back, and the store may freeze it without affecting the caller.
    const fields: NewEntry['fields'] = JSON.parse(JSON.stringify(values));
    if (typeof fields.clientId === 'string') fields.clientId = getCurrentId(fields.clientId);
    return { id: randomUUID(), operation, collection, rowId, fields };
  }

  function buildCreateEntry(collection: string, row: { id?: string; createdAt?: string }): NewEntry {
    const { id = randomUUID(), createdAt = new Date().toISOString(), ...fields } = row;
    return buildEntry('create', collection, id, { ...fields, createdAt });
  }

  return {
    create(collection, row) {
      const entry = buildCreateEntry(collection, row);
      store.dispatch(entriesAdded([entry]));
      return entry.rowId;
    },
    createMany(collection, rows) {
      const batchIds = Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, () => randomUUID());
      const entries = rows.map((row, index) => ({
        ...buildCreateEntry(collection, row),
        batchId: batchIds[Math.floor(index / BATCH_SIZE)],
      }));
      store.dispatch(entriesAdded(entries));
    },
    update(collection, rowId, changes) {
      const row: object = selectRow(store.getState(), collection, rowId) ?? {};
      const entry = buildEntry('update', collection, getCurrentId(rowId), pickChangedFields<object>(row, changes));
      if (canOverwriteMerge(entry)) entry.baseFields = pickBaseFields(row, entry.fields);
      store.dispatch(entriesAdded([entry]));
    },
    remove(collection, rowId) {
      store.dispatch(entriesAdded([buildEntry('delete', collection, getCurrentId(rowId), {})]));
    },
  };
}

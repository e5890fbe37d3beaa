import { weakMapMemoize } from '@reduxjs/toolkit';

import type { OutboxEntry } from './outboxSlice';
import { findRow, getBucketKey, type StoredRow, type Table } from './tables';

// Memoized so that a pending row keeps its identity, and its component its render, while other rows change.
const buildCreatedRow = weakMapMemoize((fields: object, id: string): StoredRow => ({ ...fields, id }));
const buildUpdatedRow = weakMapMemoize((row: StoredRow, fields: object): StoredRow => ({ ...row, ...fields }));

function applyEntry(row: StoredRow | undefined, entry: OutboxEntry): StoredRow | undefined {
  switch (entry.operation) {
    case 'create':
      return row ?? buildCreatedRow(entry.fields, entry.rowId);
    case 'update':
      return row && buildUpdatedRow(row, entry.fields);
    case 'delete':
      return undefined;
  }
}

/** Returns `table` with `entries` applied in order. Only the buckets that they touch are copied. */
export function applyEntries(table: Table, entries: readonly OutboxEntry[]): Table {
  if (entries.length === 0) return table;
  const result = { ...table };
  for (const entry of entries) {
    const bucketKey = getBucketKey(entry.rowId);
    const row = applyEntry(findRow(result, entry.rowId), entry);
    const bucket = { ...result[bucketKey] };
    if (row) bucket[entry.rowId] = row;
    else delete bucket[entry.rowId];
    result[bucketKey] = bucket;
  }
  return result;
}

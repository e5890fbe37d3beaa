/** The fields that the sync code reads. Selectors restore each collection's own row type. */
export interface StoredRow {
  id: string;
  clientId?: string | null;
}

export type Bucket = Record<string, StoredRow>;

/** A collection's rows in buckets, so that a change copies and stores one bucket and not the whole collection. */
export type Table = Record<string, Bucket>;

const BUCKET_COUNT = 128;

/** Row IDs are random UUIDs, so their last byte spreads rows evenly. */
export function getBucketKey(rowId: string): string {
  return String(parseInt(rowId.slice(-2), 16) % BUCKET_COUNT);
}

export function findRow(table: Table | undefined, rowId: string): StoredRow | undefined {
  return table?.[getBucketKey(rowId)]?.[rowId];
}

import type { CollectionName, Row, SyncPage } from '../../src/api/types';

interface VersionedRecord {
  collection: CollectionName;
  id: string;
  version: number;
  /** Null for a tombstone. */
  row: { id: string; clientId?: string | null } | null;
  mergedInto: string | null;
}

const PAGE_SIZE = 1000;

export type InMemoryDatabase = ReturnType<typeof createInMemoryDatabase>;

/** Versioned rows and tombstones, read as the real server's `/sync` reads them. */
export function createInMemoryDatabase(onChange: () => void) {
  let records = new Map<string, VersionedRecord>();
  let version = 0;
  let epoch = 1;

  function writeRecord(record: Omit<VersionedRecord, 'version'>): void {
    // Re-inserting keeps the map in version order.
    records.delete(record.id);
    records.set(record.id, { ...record, version: ++version });
    onChange();
  }

  function putRow<Name extends CollectionName>(collection: Name, row: Row<Name>): void {
    writeRecord({ collection, id: row.id, row, mergedInto: null });
  }

  /** Also deletes the rows of a client, or moves them to `mergedInto`, whose row gets a new version. */
  function deleteRow(collection: CollectionName, id: string, mergedInto: string | null = null): void {
    for (const record of [...records.values()].filter(({ row }) => row?.clientId === id)) {
      writeRecord({ ...record, row: mergedInto ? { ...record.row, id: record.id, clientId: mergedInto } : null });
    }
    writeRecord({ collection, id, row: null, mergedInto });
    const survivor = records.get(mergedInto ?? '');
    if (survivor) writeRecord(survivor);
  }

  function getRows<Name extends CollectionName>(collection: Name): Row<Name>[] {
    const rows = [...records.values()].filter((record) => record.collection === collection && record.row);
    return rows.map(({ row }) => row) as Row<Name>[];
  }

  function readPage(cursor: string | undefined): SyncPage {
    const [cursorEpoch = epoch, cursorVersion = 0] = cursor?.split('.').map(Number) ?? [];
    const reset = cursorEpoch !== epoch;
    const changes = [...records.values()].filter((record) => reset || record.version > cursorVersion);
    const pageRecords = changes.slice(0, PAGE_SIZE);
    const hasMore = changes.length > PAGE_SIZE;
    const pageVersion = hasMore ? pageRecords[PAGE_SIZE - 1]!.version : version;
    const rows: Partial<Record<CollectionName, object[]>> = {};
    for (const { collection, row } of pageRecords) if (row) (rows[collection] ??= []).push(row);
    const tombstones = pageRecords
      .filter(({ row }) => !row)
      .map(({ collection, id, mergedInto }) => ({ collection, id, mergedInto }));
    const position = { cursor: `${epoch}.${pageVersion}`, version: pageVersion, latestVersion: version };
    return { ...rows, ...position, tombstones, hasMore, reset } as SyncPage;
  }

  /** Returns the function that restores the backup under a new epoch. */
  function createBackup(): () => void {
    const backup = { records: new Map(records), version };
    return () => {
      ({ records, version } = backup);
      epoch += 1;
    };
  }

  return {
    putRow,
    deleteRow,
    getRows,
    readPage,
    createBackup,
    findRecord: (id: string) => records.get(id),
    getVersion: () => version,
  };
}

import type { Storage } from '../../services/storage';
import type { AppStore } from '../store';
import { cacheLoaded, INITIAL_CHECKPOINT, type Checkpoint } from './cacheSlice';
import { outboxLoaded, type OutboxEntry } from './outboxSlice';
import { eraseCache, isCacheKey, removeKeys, type StorageLayout } from './storageLayout';
import type { Bucket, Table } from './tables';

/** What the Inbox needs for its first paint. */
const FIRST_COLLECTIONS = ['accounts', 'clients'];

interface LoaderOptions {
  store: AppStore;
  storage: Storage;
  layout: StorageLayout;
  /** Receives each value as it is read, before the store has it. */
  onRead: (key: string, value: object) => void;
  /** Called once the first collections are in the store, and the outbox can change. */
  onOutboxLoaded: () => void;
}

/** Reads the outbox and the cache into the store, the first collections before the others. */
export async function loadStoredState({
  store,
  storage,
  layout,
  onRead,
  onOutboxLoaded,
}: LoaderOptions): Promise<void> {
  const keys = await storage.getAllKeys();
  const bucketKeys = keys.filter((key) => key.startsWith(layout.bucketPrefix));
  const parseBucketKey = (key: string) => key.slice(layout.bucketPrefix.length).split('/') as [string, string];
  const isFirst = (key: string) => FIRST_COLLECTIONS.includes(parseBucketKey(key)[0]);

  async function readValues<Value extends object>(valueKeys: string[]): Promise<[string, Value][]> {
    const pairs = valueKeys.length > 0 ? await storage.multiGet(valueKeys) : [];
    return pairs.flatMap(([key, text]): [string, Value][] => {
      if (text === null) return [];
      const value: Value = JSON.parse(text);
      onRead(key, value);
      return [[key, value]];
    });
  }

  async function readTables(tableKeys: string[]): Promise<Record<string, Table>> {
    const tables: Record<string, Table> = {};
    for (const [key, bucket] of await readValues<Bucket>(tableKeys)) {
      const [collection, bucketKey] = parseBucketKey(key);
      (tables[collection] ??= {})[bucketKey] = bucket;
    }
    return tables;
  }

  const entries = await readValues<OutboxEntry>(keys.filter((key) => key.startsWith(layout.entryPrefix)));
  store.dispatch(outboxLoaded(entries.map(([, entry]) => entry).sort((left, right) => left.sequence - right.sequence)));
  onOutboxLoaded();

  try {
    const checkpoint = (await readValues<Checkpoint>([layout.checkpointKey]))[0]?.[1];
    if (checkpoint) {
      store.dispatch(
        cacheLoaded({ loadStatus: 'partial', checkpoint, tables: await readTables(bucketKeys.filter(isFirst)) }),
      );
      const tables = await readTables(bucketKeys.filter((key) => !isFirst(key)));
      store.dispatch(cacheLoaded({ loadStatus: 'complete', checkpoint, tables }));
      return;
    }
    // These rows belong to another account, to an older format or to a first page whose checkpoint was not stored.
    await removeKeys(storage, keys.filter(isCacheKey));
  } catch (error) {
    console.warn('The stored cache is unreadable and will be pulled again.', error);
    await eraseCache(storage);
  }
  store.dispatch(cacheLoaded({ loadStatus: 'complete', checkpoint: INITIAL_CHECKPOINT, tables: {} }));
}

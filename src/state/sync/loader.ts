import type { Storage } from '../../services/storage';
import { uploadsLoaded, type PhotoUpload } from '../photoUploadsSlice';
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
  const storedCollections = new Set(bucketKeys.map((key) => parseBucketKey(key)[0]));
  const laterCollections = [...storedCollections].filter((collection) => !FIRST_COLLECTIONS.includes(collection));

  async function readPairs(valueKeys: string[]): Promise<[string, string][]> {
    const pairs = valueKeys.length > 0 ? await storage.multiGet(valueKeys) : [];
    return pairs.flatMap(([key, text]): [string, string][] => (text === null ? [] : [[key, text]]));
  }

  function parseValue<Value extends object>(key: string, text: string): Value {
    const value: Value = JSON.parse(text);
    onRead(key, value);
    return value;
  }

  async function readTables(collections: string[]): Promise<Record<string, Table>> {
    const tableKeys = bucketKeys.filter((key) => collections.includes(parseBucketKey(key)[0]));
    const tables: Record<string, Table> = {};
    for (const [key, text] of await readPairs(tableKeys)) {
      const [collection, bucketKey] = parseBucketKey(key);
      (tables[collection] ??= {})[bucketKey] = parseValue<Bucket>(key, text);
    }
    return tables;
  }

  /** Skips a value that is not JSON, which would otherwise block the others and the app at every start. */
  async function readOutboxValues<Value extends object>(prefix: string): Promise<Value[]> {
    const pairs = await readPairs(keys.filter((key) => key.startsWith(prefix)));
    return pairs.flatMap(([key, text]) => {
      try {
        return [parseValue<Value>(key, text)];
      } catch (error) {
        console.warn(`The stored value ${key} is unreadable and is skipped.`, error);
        return [];
      }
    });
  }

  const entries = await readOutboxValues<OutboxEntry>(layout.entryPrefix);
  const uploads = (await readOutboxValues<PhotoUpload[]>(layout.uploadsKey)).flat();
  store.dispatch(outboxLoaded(entries.sort((first, second) => first.sequence - second.sequence)));
  store.dispatch(uploadsLoaded(uploads));
  onOutboxLoaded();

  try {
    const [checkpointPair] = await readPairs([layout.checkpointKey]);
    if (checkpointPair) {
      const checkpoint = parseValue<Checkpoint>(...checkpointPair);
      store.dispatch(cacheLoaded({ loadStatus: 'partial', checkpoint, tables: await readTables(FIRST_COLLECTIONS) }));
      // One collection at a time, so that the Inbox can paint and respond between two of them.
      const tables: Record<string, Table> = {};
      for (const collection of laterCollections) Object.assign(tables, await readTables([collection]));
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

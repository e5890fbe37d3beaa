import type { Storage } from '../../services/storage';
import { uploadsLoaded, type PhotoUpload } from '../photoUploadsSlice';
import type { AppStore } from '../store';
import { cacheLoaded, INITIAL_CHECKPOINT, type Checkpoint } from './cacheSlice';
import { outboxLoaded, type OutboxEntry } from './outboxSlice';
import { eraseCache, isCacheKey, removeKeys, type StorageLayout } from './storageLayout';
import { getBucketKey, type Bucket, type Table } from './tables';

interface LoaderOptions {
  store: AppStore;
  storage: Storage;
  layout: StorageLayout;
  /** Receives each value as it is read, before the store has it. */
  onRead: (key: string, value: object) => void;
  /** Called once the outbox is in the store and can change. */
  onOutboxLoaded: () => void;
}

/** Reads the outbox and the cache into the store, the rows of the Inbox's first screen before the others. */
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
  const listBucketKeys = (collection: string) => bucketKeys.filter((key) => parseBucketKey(key)[0] === collection);

  async function readPairs(valueKeys: string[]): Promise<[string, string][]> {
    const pairs = valueKeys.length > 0 ? await storage.multiGet(valueKeys) : [];
    return pairs.flatMap(([key, text]): [string, string][] => (text === null ? [] : [[key, text]]));
  }

  function parseValue<Value extends object>(key: string, text: string): Value {
    const value: Value = JSON.parse(text);
    onRead(key, value);
    return value;
  }

  async function readTables(tableKeys: string[]): Promise<Record<string, Table>> {
    const tables: Record<string, Table> = {};
    for (const [key, text] of await readPairs(tableKeys)) {
      const [collection, bucketKey] = parseBucketKey(key);
      (tables[collection] ??= {})[bucketKey] = parseValue<Bucket>(key, text);
    }
    return tables;
  }

  /** Without `recentClientIds`, the first step reads every client. */
  async function loadTables(checkpoint: Checkpoint, recentClientIds?: string[]): Promise<void> {
    const recentBuckets = recentClientIds?.map(getBucketKey);
    const isRecent = (key: string) => recentBuckets?.includes(parseBucketKey(key)[1]) ?? true;
    const clientKeys = listBucketKeys('clients');
    const firstTables = await readTables([...listBucketKeys('accounts'), ...clientKeys.filter(isRecent)]);
    store.dispatch(cacheLoaded({ loadStatus: 'recentClients', checkpoint, tables: firstTables }));

    const otherTables = await readTables(clientKeys.filter((key) => !isRecent(key)));
    const clients = { ...firstTables.clients, ...otherTables.clients };
    store.dispatch(cacheLoaded({ loadStatus: 'allClients', checkpoint, tables: { clients } }));

    // One collection at a time, so that the Inbox can paint and respond between two of them.
    const tables: Record<string, Table> = {};
    for (const collection of new Set(bucketKeys.map((key) => parseBucketKey(key)[0]))) {
      if (collection === 'accounts' || collection === 'clients') continue;
      Object.assign(tables, await readTables(listBucketKeys(collection)));
    }
    store.dispatch(cacheLoaded({ loadStatus: 'complete', checkpoint, tables }));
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
    const pairs = await readPairs([layout.checkpointKey, layout.recentClientsKey]);
    const values = new Map(pairs.map(([key, text]) => [key, parseValue(key, text)]));
    const checkpoint = values.get(layout.checkpointKey) as Checkpoint | undefined;
    if (checkpoint) return await loadTables(checkpoint, values.get(layout.recentClientsKey) as string[] | undefined);
    // These rows belong to another account, to an older format or to a first page whose checkpoint was not stored.
    await removeKeys(storage, keys.filter(isCacheKey));
  } catch (error) {
    console.warn('The stored cache is unreadable and will be pulled again.', error);
    await eraseCache(storage);
  }
  store.dispatch(cacheLoaded({ loadStatus: 'complete', checkpoint: INITIAL_CHECKPOINT, tables: {} }));
}

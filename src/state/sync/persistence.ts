import { createBackoff } from '../../api/backoff';
import type { Storage } from '../../services/storage';
import { selectRecentClientIds } from '../inbox';
import type { RootState } from '../rootReducer';
import { saveSettled } from '../sessionSlice';
import type { AppStore } from '../store';
import { loadStoredState } from './loader';
import { createSerialJob } from './serialJob';
import { getStorageLayout, removeKeys } from './storageLayout';

interface Persistence {
  load: Promise<void>;
  /** Stores what has changed so far, and nothing after that. */
  stop(): Promise<void>;
}

type Values = Map<string, object>;

const STORED_SLICES = ['cache', 'outbox', 'photoUploads'] as const;

/** A full page touches nearly every bucket, so storing after each page would write the whole cache each time. */
function isBetweenPages({ cache, session }: RootState): boolean {
  return cache.checkpoint.version < cache.latestVersion && !session.hasPullFailed;
}

/** Loads the account's stored state, then writes each value whose identity in the store changes. */
export function startPersistence(store: AppStore, storage: Storage, accountId: string): Persistence {
  const layout = getStorageLayout(accountId);
  const backoff = createBackoff();
  const storedValues: Values = new Map();
  let state = store.getState();
  let unsubscribe = () => {};

  function listOutboxValues({ outbox, photoUploads: { uploads } }: RootState): Values {
    const values: Values = new Map(outbox.entries.map((entry) => [`${layout.entryPrefix}${entry.sequence}`, entry]));
    return uploads.length > 0 ? values.set(layout.uploadsKey, uploads) : values;
  }

  function listBuckets({ cache }: RootState): Values {
    return new Map(
      Object.entries(cache.tables).flatMap(([collection, table]) =>
        Object.entries(table).map(([key, bucket]) => [`${layout.bucketPrefix}${collection}/${key}`, bucket] as const),
      ),
    );
  }

  async function writeChanged(values: Values): Promise<void> {
    const changed = [...values].filter(([key, value]) => storedValues.get(key) !== value);
    if (changed.length === 0) return;
    await storage.multiSet(changed.map(([key, value]) => [key, JSON.stringify(value)]));
    for (const [key, value] of changed) storedValues.set(key, value);
  }

  async function removeAbsent(prefix: string, values: Values): Promise<void> {
    const keys = [...storedValues.keys()].filter((key) => key.startsWith(prefix) && !values.has(key));
    await removeKeys(storage, keys);
    for (const key of keys) storedValues.delete(key);
  }

  // In this order, a stop after any step leaves data from which the next pull recovers without loss.
  async function writeState(snapshot: RootState): Promise<void> {
    const outboxValues = listOutboxValues(snapshot);
    await writeChanged(outboxValues);
    if (isBetweenPages(snapshot)) return;
    if (snapshot.cache.loadStatus === 'complete') {
      const buckets = listBuckets(snapshot);
      await writeChanged(buckets);
      await removeAbsent(layout.bucketPrefix, buckets);
      await writeChanged(
        new Map<string, object>([
          [layout.checkpointKey, snapshot.cache.checkpoint],
          [layout.recentClientsKey, selectRecentClientIds(snapshot)],
        ]),
      );
    }
    await removeAbsent(layout.outboxPrefix, outboxValues);
  }

  const save: () => Promise<void> = createSerialJob(async () => {
    try {
      await writeState(state);
      backoff.reset();
      store.dispatch(saveSettled({ hasFailed: false }));
    } catch (error) {
      console.warn('Writing to storage failed and will be retried.', error);
      backoff.schedule(save);
      store.dispatch(saveSettled({ hasFailed: true }));
    }
  });

  function handleStoreChange(): void {
    const previous = state;
    state = store.getState();
    const hasChanged = STORED_SLICES.some((name) => state[name] !== previous[name]);
    if (hasChanged || isBetweenPages(state) !== isBetweenPages(previous)) void save();
  }

  const load = loadStoredState({
    store,
    storage,
    layout,
    onRead: (key, value) => storedValues.set(key, value),
    onOutboxLoaded: () => {
      state = store.getState();
      unsubscribe = store.subscribe(handleStoreChange);
    },
  });

  return {
    load,
    async stop() {
      await load;
      unsubscribe();
      await save();
      backoff.reset();
    },
  };
}

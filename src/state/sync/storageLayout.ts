import type { Storage } from '../../services/storage';

const CACHE_PREFIX = 'cache/';
/** Raise it when a release can no longer read stored rows. The app then discards them and pulls them again. */
const CACHE_FORMAT_VERSION = 1;
/** Unsent writes cannot be fetched again, so a release that raises it must migrate the entries. */
const OUTBOX_FORMAT_VERSION = 1;

export interface StorageLayout {
  /** A bucket's key is this prefix followed by `<collection>/<bucket key>`. */
  bucketPrefix: string;
  checkpointKey: string;
  /** Holds the last replies of routes that are not synced. */
  replyPrefix: string;
  /** An entry's key is this prefix followed by its `sequence`. */
  entryPrefix: string;
}

export function getStorageLayout(accountId: string): StorageLayout {
  const cachePrefix = `${CACHE_PREFIX}${CACHE_FORMAT_VERSION}/${accountId}/`;
  return {
    bucketPrefix: `${cachePrefix}rows/`,
    checkpointKey: `${cachePrefix}checkpoint`,
    replyPrefix: `${cachePrefix}replies/`,
    entryPrefix: `outbox/${OUTBOX_FORMAT_VERSION}/${accountId}/`,
  };
}

export function isCacheKey(key: string): boolean {
  return key.startsWith(CACHE_PREFIX);
}

export async function removeKeys(storage: Storage, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove([...keys]);
}

/** Removes the cached rows of every account and format, and keeps the outbox. */
export async function eraseCache(storage: Storage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(isCacheKey);
  // Checkpoints go first: rows without a checkpoint are discarded at the next start, whereas the reverse leaves gaps.
  await removeKeys(
    storage,
    keys.filter((key) => key.endsWith('/checkpoint')),
  );
  await removeKeys(storage, keys);
}

import type { Storage } from '../../services/storage';

const CACHE_PREFIX = 'cache/';
const OUTBOX_PREFIX = 'outbox/';
/** Raise it when a release can no longer read stored rows. The app then discards them and pulls them again. */
const CACHE_FORMAT_VERSION = 1;
/** Unsent writes cannot be fetched again, so a release that raises it must migrate the entries. */
const OUTBOX_FORMAT_VERSION = 1;

export interface StorageLayout {
  /** A bucket's key is this prefix followed by `<collection>/<bucket key>`. */
  bucketPrefix: string;
  checkpointKey: string;
  /** Holds the IDs of the clients that a start reads first. It may be absent or outdated. */
  recentClientsKey: string;
  /** Holds the last replies of routes that are not synced. */
  replyPrefix: string;
  /** Covers the entries and the uploads. */
  outboxPrefix: string;
  /** An entry's key is this prefix followed by its `sequence`. */
  entryPrefix: string;
  /** Exists only while photos wait to be uploaded. */
  uploadsKey: string;
}

export function getStorageLayout(accountId: string): StorageLayout {
  const cachePrefix = `${CACHE_PREFIX}${CACHE_FORMAT_VERSION}/${accountId}/`;
  const outboxPrefix = `${OUTBOX_PREFIX}${OUTBOX_FORMAT_VERSION}/${accountId}/`;
  return {
    bucketPrefix: `${cachePrefix}rows/`,
    checkpointKey: `${cachePrefix}checkpoint`,
    recentClientsKey: `${cachePrefix}recentClients`,
    replyPrefix: `${cachePrefix}replies/`,
    outboxPrefix,
    entryPrefix: `${outboxPrefix}entries/`,
    uploadsKey: `${outboxPrefix}uploads`,
  };
}

export function isCacheKey(key: string): boolean {
  return key.startsWith(CACHE_PREFIX);
}

/** Counts the writes that accounts other than `accountId` left when their sessions ended with a 401. */
export async function countOtherAccountsWrites(storage: Storage, accountId: string): Promise<number> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(OUTBOX_PREFIX) && !key.includes(`/${accountId}/`)).length;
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

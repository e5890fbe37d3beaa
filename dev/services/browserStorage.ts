import type { Storage } from '../../src/services/storage';

/** Chromium reads a store's values to list its keys, which AsyncStorage does not. The keys have a store of their own. */
const STORE_NAMES = ['values', 'keys'];
const DATABASE_VERSION = 2;

/** Version 1 has only the `values` store. */
function upgradeDatabase({ result: database, transaction }: IDBOpenDBRequest, oldVersion: number): void {
  if (oldVersion === 0) database.createObjectStore('values');
  const keyStore = database.createObjectStore('keys');
  const request = transaction!.objectStore('values').getAllKeys();
  request.onsuccess = () => request.result.forEach((key) => keyStore.put(null, key));
}

/** IndexedDB, because AsyncStorage's browser version uses localStorage, whose 5 MB cannot hold a large account. */
export function createBrowserStorage(): Storage {
  const database = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open('oriste', DATABASE_VERSION);
    request.onupgradeneeded = ({ oldVersion }) => upgradeDatabase(request, oldVersion);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    sendRequests: (valueStore: IDBObjectStore, keyStore: IDBObjectStore) => Result,
  ): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAMES, mode);
    const requests = sendRequests(transaction.objectStore('values'), transaction.objectStore('keys'));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async getAllKeys() {
      const request = await runTransaction('readonly', (_, keyStore) => keyStore.getAllKeys());
      return request.result.map(String);
    },
    async multiGet(keys) {
      const reads = await runTransaction('readonly', (valueStore) =>
        keys.map((key) => ({ key, request: valueStore.get(key) })),
      );
      return reads.map(({ key, request }) => [key, request.result ?? null]);
    },
    multiSet: (pairs) =>
      runTransaction('readwrite', (valueStore, keyStore) => {
        for (const [key, value] of pairs) {
          valueStore.put(value, key);
          keyStore.put(null, key);
        }
      }),
    multiRemove: (keys) =>
      runTransaction('readwrite', (valueStore, keyStore) => {
        for (const key of keys) {
          valueStore.delete(key);
          keyStore.delete(key);
        }
      }),
  };
}

import type { Storage } from '../../src/services/storage';

const STORE_NAME = 'values';

/** IndexedDB, because AsyncStorage's browser version uses localStorage, whose 5 MB cannot hold a large account. */
export function createBrowserStorage(): Storage {
  const database = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open('oriste');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    sendRequests: (store: IDBObjectStore) => Result,
  ): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAME, mode);
    const requests = sendRequests(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    getAllKeys: async () => (await runTransaction('readonly', (store) => store.getAllKeys())).result.map(String),
    async multiGet(keys) {
      const reads = await runTransaction('readonly', (store) => keys.map((key) => ({ key, request: store.get(key) })));
      return reads.map(({ key, request }) => [key, request.result ?? null]);
    },
    multiSet: (pairs) => runTransaction('readwrite', (store) => pairs.forEach(([key, value]) => store.put(value, key))),
    multiRemove: (keys) => runTransaction('readwrite', (store) => keys.forEach((key) => store.delete(key))),
  };
}

import type { Storage } from '../../src/services/storage';
import { createMemoryStorage } from '../services/memoryStorage';
import { buildErrorReply, type InMemoryServer } from './inMemoryServer';
import { startPhone, type TestPhone } from './testPhone';

interface Faults {
  isOffline: boolean;
  lostReplyCount: number;
  isStorageFull: boolean;
  /** While it is set, every request gets a 401 with this code. */
  tokenErrorCode: string | null;
  /** The number of storage writes that complete before the process crashes halfway through the next one. */
  writeCountBeforeCrash: number;
}

export const NO_FAULTS: Faults = {
  isOffline: false,
  lostReplyCount: 0,
  isStorageFull: false,
  tokenErrorCode: null,
  writeCountBeforeCrash: Infinity,
};

interface FaultyPhone {
  app: TestPhone;
  faults: Faults;
  restart(): Promise<void>;
}

/** Starts a phone whose requests, replies, token and storage fail as its `faults` say. */
export async function startFaultyPhone(server: InMemoryServer): Promise<FaultyPhone> {
  const faults = { ...NO_FAULTS };
  const memoryStorage = createMemoryStorage();
  const hasCrashed = () => faults.writeCountBeforeCrash < 0;

  async function fetch(request: Request, init: RequestInit): Promise<Response> {
    if (faults.isOffline || hasCrashed()) throw new TypeError('Network request failed');
    if (faults.tokenErrorCode) {
      return new Response(JSON.stringify(buildErrorReply(401, faults.tokenErrorCode).body), { status: 401 });
    }
    const response = await server.network.fetch(request, init);
    if (faults.lostReplyCount === 0 || request.method === 'GET') return response;
    faults.lostReplyCount -= 1;
    throw new TypeError('Network request failed');
  }

  /** Returns the part of a write that reaches the storage. */
  function truncateWrite<Item>(items: Item[]): Item[] {
    if (hasCrashed()) return [];
    faults.writeCountBeforeCrash -= 1;
    return hasCrashed() ? items.slice(0, Math.floor(items.length / 2)) : items;
  }

  const storage: Storage = {
    ...memoryStorage,
    multiRemove: (keys) => memoryStorage.multiRemove(truncateWrite(keys)),
    async multiSet(pairs) {
      if (faults.isStorageFull) throw new Error('database or disk is full');
      await memoryStorage.multiSet(truncateWrite(pairs));
    },
  };

  const startApp = () => startPhone({ ...server.network, fetch }, storage);
  const phone: FaultyPhone = {
    app: await startApp(),
    faults,
    async restart() {
      await phone.app.getSyncEngine()?.stop();
      faults.writeCountBeforeCrash = Infinity;
      phone.app = await startApp();
    },
  };
  return phone;
}

import type { CollectionName } from '../../src/api/types';
import type { Network } from '../../src/services/network';
import type { Storage } from '../../src/services/storage';
import type { TokenStore } from '../../src/services/tokenStore';
import { createOutbox } from '../../src/state/outbox';
import { createRuntime } from '../../src/state/runtime';
import { selectRejectedEntries, selectRows } from '../../src/state/selectors';
import { createMemoryStorage } from '../services/memoryStorage';
import { createMemoryTokenStore } from '../services/tokenStore';
import { ACCOUNT_ID, buildAccount } from './factories/base';
import { createInMemoryServer, type InMemoryServer } from './inMemoryServer';
import { createTestServices } from './testServices';

export const TEST_CREDENTIALS = { token: 'test-token', accountId: ACCOUNT_ID };

export type TestPhone = Awaited<ReturnType<typeof startPhone>>;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs pending promises and the timers of the next `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export function createAccountServer(): InMemoryServer {
  const server = createInMemoryServer();
  server.putRow('accounts', buildAccount());
  return server;
}

/** Starts the app's state layer with no screens, and lets it load and sync. */
export async function startPhone(
  network: Network,
  storage: Storage = createMemoryStorage(),
  tokenStore: TokenStore = createMemoryTokenStore(TEST_CREDENTIALS),
) {
  const runtime = createRuntime({ ...createTestServices(network, null), storage, tokenStore });
  await advanceTime();
  const { getState } = runtime.store;
  return {
    ...runtime,
    storage,
    tokenStore,
    getState,
    outbox: createOutbox(runtime.store),
    getRows: <Name extends CollectionName>(collection: Name) => selectRows(getState(), collection),
    getRejectedEntries: () => selectRejectedEntries(getState()),
  };
}

export async function restartPhone(phone: TestPhone, network: Network): Promise<TestPhone> {
  await phone.getSyncEngine()?.stop();
  return startPhone(network, phone.storage, phone.tokenStore);
}

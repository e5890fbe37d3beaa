import { AppState } from 'react-native';

import type { Api } from '../../api/client';
import { createEventSocket } from '../../api/eventSocket';
import type { Network } from '../../services/network';
import type { Storage } from '../../services/storage';
import type { Credentials } from '../../services/tokenStore';
import { connectionChanged } from '../sessionSlice';
import type { AppStore } from '../store';
import { startPersistence } from './persistence';
import { createPuller, type Pull } from './puller';
import { createSender, type Flush } from './sender';

export interface SyncEngine {
  pull: Pull;
  flush: Flush;
  /** Reconnects, sends and pulls now, whatever the backoff. */
  synchronize(): Promise<void>;
  stop(): Promise<void>;
}

interface SyncEngineOptions {
  store: AppStore;
  storage: Storage;
  network: Network;
  credentials: Credentials;
  getApi: (idempotencyKey?: string) => Api;
}

/** Keeps the store, the storage and the server in step for the length of one session. */
export function startSyncEngine({ store, storage, network, credentials, getApi }: SyncEngineOptions): SyncEngine {
  const abortController = new AbortController();
  const { signal } = abortController;
  const persistence = startPersistence(store, storage, credentials.accountId);
  const pull = createPuller({ store, api: getApi(), cacheLoad: persistence.load, signal });
  const flush = createSender({ store, getApi, pull, signal });

  const socket = createEventSocket({
    apiUrl: network.apiUrl,
    token: credentials.token,
    createSocket: network.createSocket,
    onConnect() {
      store.dispatch(connectionChanged('online'));
      void synchronize();
    },
    onEvent(event) {
      // A version below the cached one means that the server was restored from a backup.
      if (event.version !== store.getState().cache.checkpoint.version) void pull();
    },
    onDisconnect: () => store.dispatch(connectionChanged('offline')),
    // The pull's 401 says whether the token expired or was revoked.
    onUnauthorized: pull,
  });

  async function synchronize(): Promise<void> {
    if (signal.aborted) return;
    socket.open();
    await Promise.all([pull(), flush()]);
  }

  const unsubscribeFromNetwork = network.onConnectivityChange((isConnected) => {
    if (isConnected) {
      void synchronize();
    } else {
      socket.close();
      store.dispatch(connectionChanged('offline'));
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void synchronize();
  });

  return {
    pull,
    flush,
    synchronize,
    async stop() {
      abortController.abort();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      socket.close();
      await persistence.stop();
    },
  };
}

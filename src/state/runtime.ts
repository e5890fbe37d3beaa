import { createApi, readData, type Api } from '../api/client';
import { requireApiError, type ApiError } from '../api/errors';
import type { Services } from '../services/context';
import type { Credentials } from '../services/tokenStore';
import { createCallController, type CallController } from './calls/callController';
import { sessionEnded, sessionExpired, sessionStarted } from './sessionSlice';
import { createStore, type AppStore } from './store';
import { eraseCache, removeKeys } from './sync/storageLayout';
import { startSyncEngine, type SyncEngine } from './sync/syncEngine';
import { selectUnsyncedCount } from './unsyncedWork';

type Cleanup = () => Promise<void> | void;
type Unsubscribe = () => void;

/** The part of the app that lives outside React, because an incoming call can start it with no screen. */
export interface Runtime {
  store: AppStore;
  api: Api;
  callController: CallController;
  /** Resolves once the stored session, if there is one, has its token in the store. */
  sessionRestore: Promise<void>;
  /** Returns a client whose requests carry `idempotencyKey`. */
  getApi(idempotencyKey: string): Api;
  /** Null while signed out. */
  getSyncEngine(): SyncEngine | null;
  signIn(credentials: Credentials): Promise<void>;
  /** Revokes the token and erases everything that the app stored. */
  signOut(): Promise<void>;
  /** Registers the removal of cached data outside the key-value storage. It also runs when the token is revoked. */
  onSignOut(cleanup: Cleanup): Unsubscribe;
  /** Until the returned function is called, an expired token does not end the session. A revoked token does. */
  registerUnsavedInput(): Unsubscribe;
}

async function runCleanup(cleanup: Cleanup): Promise<void> {
  try {
    await cleanup();
  } catch (error) {
    console.warn('A sign-out cleanup failed. The sign-out continues.', error);
  }
}

export function createRuntime(services: Services): Runtime {
  const { network, permissions, softphone, storage, systemCallUi, tokenStore, uploadFiles } = services;
  const store = createStore();
  const cleanups = new Set<Cleanup>();
  let unsavedInputCount = 0;
  let engine: SyncEngine | null = null;

  const getToken = () => store.getState().session.credentials?.token ?? null;

  function getApi(idempotencyKey?: string): Api {
    return createApi(
      { apiUrl: network.apiUrl, fetch: (request, init) => network.fetch(request, init), getToken, onUnauthorized },
      idempotencyKey,
    );
  }

  function startSession(credentials: Credentials): void {
    store.dispatch(sessionStarted(credentials));
    engine = startSyncEngine({ store, storage, network, credentials, getApi });
  }

  async function endSession(eraseData: () => Promise<void>): Promise<void> {
    const stoppingEngine = engine;
    engine = null;
    await stoppingEngine?.stop();
    await runCleanup(eraseData);
    await runCleanup(() => tokenStore.clear());
    store.dispatch(sessionEnded());
  }

  async function eraseCachedData(): Promise<void> {
    await Promise.all([...cleanups].map(runCleanup));
    await eraseCache(storage);
  }

  // The outbox stays in storage, and resumes when its account signs in again.
  function onUnauthorized(token: string, error: ApiError): void {
    if (!engine || token !== getToken()) return;
    // Ending the session would drop writes that are only in memory. The retried request gets another 401 later.
    const state = store.getState();
    if (state.session.hasStorageFailed && selectUnsyncedCount(state) > 0) return;
    const isExpired = error.code === 'token_expired';
    if (isExpired && unsavedInputCount > 0) {
      store.dispatch(sessionExpired());
      return;
    }
    void endSession(async () => {
      if (!isExpired) await eraseCachedData();
    });
  }

  function registerUnsavedInput(): Unsubscribe {
    unsavedInputCount += 1;
    return () => {
      unsavedInputCount -= 1;
      // The pull's 401 ends the session without waiting for the backoff.
      if (store.getState().session.isExpired) void engine?.pull();
    };
  }

  async function revokeToken(): Promise<void> {
    // Signing out also works offline. The erased token then expires on the server.
    await readData(getApi().POST('/auth/sign-out')).catch(requireApiError);
  }

  const api = getApi();
  const sessionRestore = tokenStore.load().then((credentials) => {
    if (credentials) startSession(credentials);
    else store.dispatch(sessionEnded());
  });

  return {
    store,
    api,
    callController: createCallController({ store, api, sessionRestore, permissions, softphone, systemCallUi }),
    sessionRestore,
    getApi,
    getSyncEngine: () => engine,
    registerUnsavedInput,
    async signIn({ token, accountId }) {
      await tokenStore.save({ token, accountId });
      startSession({ token, accountId });
    },
    signOut: () =>
      endSession(async () => {
        void revokeToken();
        await runCleanup(() => uploadFiles.deleteAllFiles());
        await eraseCachedData();
        await removeKeys(storage, await storage.getAllKeys());
      }),
    onSignOut(cleanup) {
      cleanups.add(cleanup);
      return () => void cleanups.delete(cleanup);
    },
  };
}

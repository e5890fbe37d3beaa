import { createBackoff } from '../../api/backoff';
import { readData, type Api } from '../../api/client';
import { requireApiError, type ApiError } from '../../api/errors';
import { pullSettled } from '../sessionSlice';
import type { AppStore } from '../store';
import { pageReceived } from './cacheSlice';
import { createSerialJob } from './serialJob';

/** Fetches every change after the cursor. Resolves with the error if it failed, and then retries with backoff. */
export type Pull = () => Promise<ApiError | null>;

interface PullerOptions {
  store: AppStore;
  api: Api;
  /** A page must not be applied before the stored rows, which would overwrite it. */
  cacheLoad: Promise<void>;
  signal: AbortSignal;
}

export function createPuller({ store, api, cacheLoad, signal }: PullerOptions): Pull {
  const backoff = createBackoff();
  signal.addEventListener('abort', backoff.reset);

  async function pullPages(): Promise<void> {
    while (!signal.aborted) {
      const cursor = store.getState().cache.checkpoint.cursor ?? undefined;
      const page = await readData(api.GET('/sync', { params: { query: { cursor } } }));
      if (signal.aborted) return;
      store.dispatch(pageReceived(page));
      if (!page.hasMore) return;
    }
  }

  const pull: Pull = createSerialJob(async () => {
    await cacheLoad;
    const error = await pullPages().then(() => null, requireApiError);
    if (signal.aborted) return error;
    store.dispatch(pullSettled({ hasFailed: error !== null }));
    if (error) backoff.schedule(pull);
    else backoff.reset();
    return error;
  });
  return pull;
}

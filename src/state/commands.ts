import { readReply, type Api, type ApiReply } from '../api/client';
import { ApiError, requireApiError } from '../api/errors';
import type { Runtime } from './runtime';
import { selectIsOnline, selectRejectedEntries } from './selectors';

/** `data` is undefined when the server replays an idempotency key, because it stores no body. */
export type CommandResult<Data> = { ok: true; data: Data | undefined } | { ok: false; error: ApiError };

/** Runs a write that is never queued, after every queued write, and waits until the store has its result. */
export async function runCommand<Data>(
  runtime: Runtime,
  idempotencyKey: string,
  request: (api: Api) => Promise<ApiReply<Data>>,
): Promise<CommandResult<Data>> {
  const { store } = runtime;
  const engine = runtime.getSyncEngine();
  if (!engine || !selectIsOnline(store.getState())) return { ok: false, error: new ApiError(0, 'offline') };
  const flushError = await engine.flush();
  if (flushError) return { ok: false, error: flushError };

  const api = runtime.getApi(idempotencyKey);
  api.use({
    // A command on a row whose last edit was refused would act on old values, such as a quote's old price.
    onRequest({ request: { url } }) {
      const isStale = selectRejectedEntries(store.getState()).some((entry) => url.includes(entry.rowId));
      if (isStale) throw new ApiError(409, 'unsaved_changes');
    },
  });
  try {
    const { data, version } = await readReply(request(api));
    if (version > store.getState().cache.checkpoint.version) await engine.pull();
    return { ok: true, data };
  } catch (error) {
    return { ok: false, error: requireApiError(error) };
  }
}

import { createBackoff } from '../../api/backoff';
import { readReply, type Api, type ApiReply } from '../../api/client';
import { requireApiError, type ApiError } from '../../api/errors';
import { sendRowWrites } from '../../api/rowWrites';
import { listTypedTexts } from '../../domain/typedTexts';
import { selectRejectedEntries, selectUnsentEntries } from '../selectors';
import type { AppStore } from '../store';
import {
  batchSplit,
  canOverwriteMerge,
  DEPENDENCY_REJECTED,
  entriesAccepted,
  entriesAttempted,
  entryDiscarded,
  entryRejected,
  isUnsent,
  type OutboxEntry,
} from './outboxSlice';
import type { Pull } from './puller';
import { createSerialJob } from './serialJob';

const MAX_SERVER_ERROR_COUNT = 3;

/** Sends the unsent entries in order. Resolves with the error that stopped it, and then retries with backoff. */
export type Flush = () => Promise<ApiError | null>;

interface SenderOptions {
  store: AppStore;
  getApi: (idempotencyKey: string) => Api;
  pull: Pull;
  signal: AbortSignal;
}

function dependsOn(entry: OutboxEntry, rejected: OutboxEntry): boolean {
  if (rejected.operation !== 'create' || entry.operation === 'delete') return false;
  return entry.rowId === rejected.rowId || Object.values(entry.fields).includes(rejected.rowId);
}

/** A delete wins, and the user hears of it only when the losing write holds text. */
function isObsolete(entry: OutboxEntry, error: ApiError): boolean {
  return error.code === 'not_found' && listTypedTexts(entry.fields).length === 0;
}

export function createSender({ store, getApi, pull, signal }: SenderOptions): Flush {
  const backoff = createBackoff();
  let serverErrorCount = 0;

  const findEntry = (entryId: string) => store.getState().outbox.entries.find((entry) => entry.id === entryId);

  async function pullOrThrow(): Promise<void> {
    const error = await pull();
    if (error) throw error;
  }

  /** Throws `error` if the same entries should be sent again later. */
  async function handleFailure(entries: [OutboxEntry, ...OutboxEntry[]], error: ApiError): Promise<void> {
    if (error.isTransient || error.status === 401) throw error;
    if (error.status >= 500 && ++serverErrorCount < MAX_SERVER_ERROR_COUNT) throw error;
    if (entries.length > 1) {
      store.dispatch(batchSplit(entries.map((entry) => entry.id)));
      return;
    }
    const [sent] = entries;
    // The refusal may come from a merge that this phone has not seen. The pull then redirects or rebases the entry.
    await pullOrThrow();
    const current = findEntry(sent.id);
    if (current?.rowId !== sent.rowId || current.fields !== sent.fields) return;
    if (isObsolete(current, error)) store.dispatch(entryDiscarded(current.id));
    else store.dispatch(entryRejected({ entryId: current.id, rejection: { code: error.code, field: error.field } }));
  }

  function sendRequest(entries: [OutboxEntry, ...OutboxEntry[]]): Promise<ApiReply<unknown>> {
    const [entry] = entries;
    const api = getApi(entry.batchId ?? entry.id);
    if (!canOverwriteMerge(entry)) return sendRowWrites(api, entries);
    // The server refuses the write if a merge into this client is newer than `pulledVersion`.
    const query = { pulledVersion: store.getState().cache.checkpoint.version };
    return api.PATCH('/clients/{id}', { params: { path: { id: entry.rowId }, query }, body: entry.fields });
  }

  async function sendEntries(entries: [OutboxEntry, ...OutboxEntry[]]): Promise<void> {
    const entryIds = entries.map((entry) => entry.id);
    store.dispatch(entriesAttempted(entryIds));
    try {
      const { version } = await readReply(sendRequest(entries));
      store.dispatch(entriesAccepted({ entryIds, version }));
      void pull();
    } catch (error) {
      await handleFailure(entries, requireApiError(error));
    }
    serverErrorCount = 0;
  }

  async function sendAllEntries(): Promise<void> {
    // A restored backup may lack an accepted write. The pull queues it again before a later write can overtake it.
    const { entries } = store.getState().outbox;
    if (entries.some(isUnsent) && entries.some((entry) => entry.status === 'accepted')) await pullOrThrow();

    while (!signal.aborted) {
      // The pull rebases the entry on any merge so far. It also replaces a version from before a backup restore.
      const [nextEntry] = selectUnsentEntries(store.getState());
      if (nextEntry && canOverwriteMerge(nextEntry)) await pullOrThrow();

      const [entry, ...laterEntries] = selectUnsentEntries(store.getState());
      if (!entry || signal.aborted) return;
      if (selectRejectedEntries(store.getState()).some((rejected) => dependsOn(entry, rejected))) {
        store.dispatch(entryRejected({ entryId: entry.id, rejection: { code: DEPENDENCY_REJECTED, field: null } }));
      } else {
        await sendEntries([entry, ...laterEntries.filter(({ batchId }) => batchId && batchId === entry.batchId)]);
      }
    }
  }

  const flush: Flush = createSerialJob(async () => {
    const error = await sendAllEntries().then(() => null, requireApiError);
    if (error && !signal.aborted) backoff.schedule(flush);
    else backoff.reset();
    return error;
  });

  let unsentCount = 0;
  const unsubscribe = store.subscribe(() => {
    const previousCount = unsentCount;
    unsentCount = selectUnsentEntries(store.getState()).length;
    if (unsentCount > previousCount && !backoff.isScheduled()) void flush();
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    backoff.reset();
  });
  return flush;
}

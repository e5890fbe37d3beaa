import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { ApiError, requireApiError } from '../api/errors';
import { useServices } from '../services/context';
import { useAccount, useAppSelector, useAppStore, useIsOnline } from './hooks';
import { replyFetched, replyRestored, type StoredReply } from './repliesSlice';
import { selectOptionalAccount } from './selectors';
import { getStorageLayout } from './sync/storageLayout';

const OFFLINE_ERROR = new ApiError(0, 'offline');

interface StoredQuery<Data> {
  data: Data | undefined;
  fetchedAt: number | undefined;
  /** Set while offline or when the latest fetch failed; `data` is then the last known reply. */
  error: ApiError | undefined;
  refetch(): Promise<void>;
  setData(data: Data): Promise<void>;
}

/**
 * Reads something that is not synced, and keeps its last reply under `key` for offline use.
 * It calls `fetchData`, which must be memoized, on focus and on reconnection.
 */
export function useStoredQuery<Data>(key: string, fetchData: () => Promise<Data>): StoredQuery<Data> {
  const { storage } = useServices();
  const store = useAppStore();
  const accountId = useAccount().id;
  const isOnline = useIsOnline();
  const storageKey = getStorageLayout(accountId).replyPrefix + key;
  const reply = useAppSelector((state) => state.replies[storageKey]) as StoredReply<Data> | undefined;
  const [errorsByKey, setErrorsByKey] = useState<Record<string, ApiError | undefined>>({});

  useEffect(() => {
    void storage.multiGet([storageKey]).then(([pair]) => {
      if (pair?.[1]) store.dispatch(replyRestored({ key: storageKey, reply: JSON.parse(pair[1]) }));
    });
  }, [storage, storageKey, store]);

  const setData = useCallback(
    async (data: Data) => {
      // A reply that arrives after sign-out must not be written to the erased storage.
      if (selectOptionalAccount(store.getState())?.id !== accountId) return;
      const fetchedReply = { data, fetchedAt: Date.now() };
      store.dispatch(replyFetched({ key: storageKey, reply: fetchedReply }));
      setErrorsByKey((errors) => ({ ...errors, [key]: undefined }));
      await storage.multiSet([[storageKey, JSON.stringify(fetchedReply)]]);
    },
    [accountId, key, storage, storageKey, store],
  );

  const refetch = useCallback(
    () =>
      fetchData().then(setData, (cause: unknown) => {
        const error = requireApiError(cause);
        setErrorsByKey((errors) => ({ ...errors, [key]: error }));
      }),
    [fetchData, key, setData],
  );

  useFocusEffect(
    useCallback(() => {
      if (isOnline) void refetch();
    }, [isOnline, refetch]),
  );

  return {
    data: reply?.data,
    fetchedAt: reply?.fetchedAt,
    error: isOnline ? errorsByKey[key] : OFFLINE_ERROR,
    refetch,
    setData,
  };
}

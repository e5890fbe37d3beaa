import { useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';

import type { Api } from '../api/client';
import type { Account, CollectionName, Row } from '../api/types';
import { useServices } from '../services/context';
import type { RootState } from './rootReducer';
import { useRuntime } from './RuntimeProvider';
import {
  selectAccount,
  selectClientRows,
  selectIsOnline,
  selectIsPending,
  selectOptionalAccount,
  selectRow,
  selectRows,
} from './selectors';
import type { AppDispatch, AppStore } from './store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useRow<Name extends CollectionName>(
  collection: Name,
  rowId: string | null | undefined,
): Row<Name> | undefined {
  return useAppSelector((state) => selectRow(state, collection, rowId));
}

export function useRows<Name extends CollectionName>(collection: Name): readonly Row<Name>[] {
  return useAppSelector((state) => selectRows(state, collection));
}

export function useClientRows<Name extends CollectionName>(collection: Name, clientId: string): readonly Row<Name>[] {
  return useAppSelector((state) => selectClientRows(state, collection, clientId), shallowEqual);
}

export function useAccount(): Account {
  return useAppSelector(selectAccount);
}

export function useOptionalAccount(): Account | undefined {
  return useAppSelector(selectOptionalAccount);
}

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** True while unsaved input keeps a session open whose token has expired. */
export function useIsSessionExpired(): boolean {
  return useAppSelector((state) => state.session.isExpired);
}

export function useIsPending(rowId: string): boolean {
  return useAppSelector((state) => selectIsPending(state, rowId));
}

/** False just after a cold start, while the collections other than the account and the clients are being read. */
export function useIsCacheLoaded(): boolean {
  return useAppSelector((state) => state.cache.loadStatus === 'complete');
}

export function useApi(): Api {
  return useRuntime().api;
}

/** Returns the address and headers with which a player or an image loads an authenticated `path`. */
export function useMediaSource(path: string): { uri: string; headers: Record<string, string> } {
  const { apiUrl } = useServices().network;
  const token = useAppSelector((state) => state.session.credentials?.token);
  return useMemo(() => ({ uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } }), [apiUrl, path, token]);
}

export function useRefresh(): { isRefreshing: boolean; refresh: () => Promise<void> } {
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await runtime.getSyncEngine()?.synchronize();
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}

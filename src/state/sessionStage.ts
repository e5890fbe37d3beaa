import type { RootState } from './rootReducer';
import { selectOptionalAccount } from './selectors';

export type SessionStage = 'loading' | 'signedOut' | 'firstSync' | 'onboarding' | 'ready';

export function selectSessionStage(state: RootState): SessionStage {
  if (!state.session.isRestored) return 'loading';
  if (!state.session.credentials) return 'signedOut';
  if (state.cache.loadStatus === 'none') return 'loading';
  const account = selectOptionalAccount(state);
  if (!account || !state.cache.checkpoint.isFirstSyncComplete) return 'firstSync';
  return account.isOnboarded ? 'ready' : 'onboarding';
}

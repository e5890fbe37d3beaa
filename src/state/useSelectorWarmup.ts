import { useEffect } from 'react';

import { selectListedClients } from './clients';
import { useAppStore, useIsCacheLoaded } from './hooks';
import { prepareSearchIndex } from './inbox';
import type { RootState } from './rootReducer';
import { selectTimeline } from './timeline';

/** Leaves a frame between two steps. */
const STEP_INTERVAL_MS = 16;

function* runWarmupSteps(state: RootState): Generator<void> {
  // The timeline of any ID indexes every collection by client.
  selectTimeline(state, '');
  yield;
  selectListedClients(state);
  yield* prepareSearchIndex(state);
}

/** Fills the selectors whose first run grows with the account, so that no tap or keystroke has to wait for it. */
export function useSelectorWarmup(): void {
  const store = useAppStore();
  const isCacheLoaded = useIsCacheLoaded();

  useEffect(() => {
    if (!isCacheLoaded) return;
    const steps = runWarmupSteps(store.getState());
    const timer = setInterval(() => steps.next().done && clearInterval(timer), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCacheLoaded, store]);
}

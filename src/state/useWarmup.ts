import { useEffect } from 'react';

import { useAppStore, useIsCacheLoaded } from './hooks';
import type { RootState } from './rootReducer';

/** Leaves a frame between two steps. */
const STEP_INTERVAL_MS = 16;

/** Runs the steps of `createSteps` one at a time once the cache is loaded, so that no tap has to wait for their work. */
export function useWarmup(createSteps: (state: RootState) => Generator<void>): void {
  const store = useAppStore();
  const isCacheLoaded = useIsCacheLoaded();

  useEffect(() => {
    if (!isCacheLoaded) return;
    const steps = createSteps(store.getState());
    const timer = setInterval(() => steps.next().done && clearInterval(timer), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [createSteps, isCacheLoaded, store]);
}

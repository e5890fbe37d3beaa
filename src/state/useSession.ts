import { useEffect, useEffectEvent } from 'react';

import type { Runtime } from './runtime';
import { useRuntime } from './RuntimeProvider';

export function useSession(): Pick<Runtime, 'signIn' | 'signOut'> {
  return useRuntime();
}

/** Runs `cleanup` on sign-out. The calling component must stay mounted for the whole session. */
export function useSignOutCleanup(cleanup: () => Promise<void> | void): void {
  const runtime = useRuntime();
  const runCleanup = useEffectEvent(cleanup);
  useEffect(() => runtime.onSignOut(() => runCleanup()), [runtime]);
}

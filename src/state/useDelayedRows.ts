import { useEffect, useState } from 'react';

import type { CollectionName, Row } from '../api/types';
import { useAppStore, useRows } from './hooks';
import { selectRows } from './selectors';

const DELAY_MS = 50;

/**
 * Like `useRows`, but follows a change a few frames later, so that a long list behind the open screen does not delay
 * that screen. `useDeferredValue` cannot replace it: FlashList crashes when React discards a render with new data.
 */
export function useDelayedRows<Name extends CollectionName>(collection: Name): readonly Row<Name>[] {
  const store = useAppStore();
  const rows = useRows(collection);
  const [delayedRows, setDelayedRows] = useState(rows);
  const isOutdated = delayedRows !== rows;
  // A further change does not restart the timer, or frequent changes would postpone the update indefinitely.
  useEffect(() => {
    if (!isOutdated) return;
    const timer = setInterval(() => setDelayedRows(selectRows(store.getState(), collection)), DELAY_MS);
    return () => clearInterval(timer);
  }, [store, collection, isOutdated]);
  return delayedRows;
}

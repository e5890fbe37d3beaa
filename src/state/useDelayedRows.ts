import { useEffect, useState } from 'react';

import type { CollectionName, Row } from '../api/types';
import { useRows } from './hooks';

const DELAY_MS = 50;

/**
 * Like `useRows`, but follows a change a few frames later, so that a long list behind the open screen does not delay
 * that screen. `useDeferredValue` cannot replace it: FlashList crashes when React discards a render with new data.
 */
export function useDelayedRows<Name extends CollectionName>(collection: Name): readonly Row<Name>[] {
  const rows = useRows(collection);
  const [delayedRows, setDelayedRows] = useState(rows);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedRows(rows), DELAY_MS);
    return () => clearTimeout(timer);
  }, [rows]);
  return delayedRows;
}

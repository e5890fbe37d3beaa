import { useMemo } from 'react';

import { useAppStore } from './hooks';
import { createOutbox, type Outbox } from './outbox';

export function useOutbox(): Outbox {
  const store = useAppStore();
  return useMemo(() => createOutbox(store), [store]);
}

import { router } from 'expo-router';
import { useCallback } from 'react';

import { useAppStore } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { useOutbox } from '../../state/useOutbox';

/** Returns a function that adds `text` to a client's draft, after anything already typed, and opens the thread. */
export function useDraftMessage(): (clientId: string, text: string) => void {
  const store = useAppStore();
  const outbox = useOutbox();

  return useCallback(
    (clientId, text) => {
      const draft = selectRow(store.getState(), 'clients', clientId)?.messageDraft.trimEnd() ?? '';
      if (!draft.includes(text))
        outbox.update('clients', clientId, { messageDraft: draft ? `${draft}\n${text}` : text });
      router.navigate(`/thread/${clientId}`);
    },
    [outbox, store],
  );
}

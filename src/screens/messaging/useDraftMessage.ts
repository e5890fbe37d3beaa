import { router } from 'expo-router';
import { useCallback } from 'react';

import { useAppStore } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { useOutbox } from '../../state/useOutbox';

/**
 * Returns a function that adds `text` to a client's draft, after anything already typed, and opens the thread.
 * If the draft has a match of `outdatedPattern`, `text` replaces that match.
 */
export function useDraftMessage(): (clientId: string, text: string, outdatedPattern?: RegExp) => void {
  const store = useAppStore();
  const outbox = useOutbox();

  return useCallback(
    (clientId, text, outdatedPattern) => {
      const draft = selectRow(store.getState(), 'clients', clientId)?.messageDraft.trimEnd() ?? '';
      if (outdatedPattern?.test(draft)) {
        outbox.update('clients', clientId, { messageDraft: draft.replace(outdatedPattern, () => text) });
      } else if (!draft.includes(text)) {
        outbox.update('clients', clientId, { messageDraft: draft ? `${draft}\n${text}` : text });
      }
      router.navigate(`/thread/${clientId}`);
    },
    [outbox, store],
  );
}

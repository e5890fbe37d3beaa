import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Row } from '../../api/types';
import { useAppStore } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { useOutbox } from '../../state/useOutbox';
import { useUnsavedInput } from '../../ui';

const SAVE_DELAY_MS = 800;

interface Draft {
  text: string;
  /** Stores the text after a pause in typing. */
  typeText(text: string): void;
  /** Stores the typed text at once, for a screen that reads the draft from the client. */
  saveTypedText(): void;
  /** Puts a template or a suggestion in the draft. If that displaces typed text, `canUndo` becomes true. */
  replaceText(text: string): void;
  canUndo: boolean;
  undoReplacement(): void;
  /** Empties the draft, except for anything typed while `sentText` was being sent. */
  removeSentText(sentText: string): void;
}

/** The client's draft. Unsaved typing takes precedence over the stored text, which another phone may change. */
export function useDraft(client: Row<'clients'>): Draft {
  const store = useAppStore();
  const outbox = useOutbox();
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const unsavedTextRef = useRef<string | null>(null);
  const [replacement, setReplacement] = useState<{ displacedText: string; insertedText: string } | null>(null);
  const clientId = client.id;
  useUnsavedInput(unsavedText !== null);

  const typeText = useCallback((text: string | null) => {
    unsavedTextRef.current = text;
    setUnsavedText(text);
  }, []);

  const saveText = useCallback(
    (text: string | null) => {
      const isClientPresent = selectRow(store.getState(), 'clients', clientId) !== undefined;
      if (text !== null && isClientPresent) outbox.update('clients', clientId, { messageDraft: text });
      typeText(null);
    },
    [clientId, outbox, store, typeText],
  );

  useEffect(() => {
    if (unsavedText === null) return;
    const timer = setTimeout(() => saveText(unsavedTextRef.current), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveText, unsavedText]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveText(unsavedTextRef.current));
    return () => {
      subscription.remove();
      saveText(unsavedTextRef.current);
    };
  }, [saveText]);

  function getLatestText(): string {
    return unsavedTextRef.current ?? selectRow(store.getState(), 'clients', clientId)?.messageDraft ?? '';
  }

  function replaceText(insertedText: string) {
    const currentText = getLatestText();
    // After several replacements in a row, undo still returns to the typed text.
    setReplacement((previous) => ({
      displacedText: previous?.insertedText === currentText ? previous.displacedText : currentText,
      insertedText,
    }));
    saveText(insertedText);
  }

  function undoReplacement() {
    if (replacement) saveText(replacement.displacedText);
    setReplacement(null);
  }

  function removeSentText(sentText: string) {
    const currentText = getLatestText();
    if (currentText.startsWith(sentText)) saveText(currentText.slice(sentText.length).trimStart());
    setReplacement(null);
  }

  return {
    text: unsavedText ?? client.messageDraft,
    typeText,
    saveTypedText: () => saveText(unsavedTextRef.current),
    replaceText,
    canUndo: replacement !== null && replacement.displacedText.trim() !== '',
    undoReplacement,
    removeSentText,
  };
}

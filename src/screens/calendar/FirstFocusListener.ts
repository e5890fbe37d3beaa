import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onFirstFocus` once. It is a component of its own, because each change of focus renders it again. */
export function FirstFocusListener({ onFirstFocus }: { onFirstFocus: () => void }): null {
  const isFocused = useIsFocused();
  const wasFocused = useRef(false);
  const handleFirstFocus = useEffectEvent(onFirstFocus);
  useEffect(() => {
    if (!isFocused || wasFocused.current) return;
    wasFocused.current = true;
    handleFirstFocus();
  }, [isFocused]);
  return null;
}

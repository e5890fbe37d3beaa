import { useEffect, useState } from 'react';

/** FlashList's default on phones. */
const DRAW_DISTANCE = 250;
/** Longer than a screen's opening animation and than the pause between two keystrokes. */
const SETTLING_MS = 400;

/** Returns a list's `drawDistance`. Right after `contentKey` changes, the list renders only the rows in view. */
export function useDrawDistance(contentKey: string): number {
  const [settledKey, setSettledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return settledKey === contentKey ? DRAW_DISTANCE : 0;
}

import { useEffect, useState } from 'react';

/** FlashList's default on phones. */
export const DRAW_DISTANCE = 250;
/** Longer than the pause between two keystrokes. */
const SETTLING_MS = 400;

/** Returns the `drawDistance` of a list that starts at its top: 0 until `contentKey` has stopped changing. */
export function useDrawDistance(contentKey: string): number {
  const [settledKey, setSettledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return settledKey === contentKey ? DRAW_DISTANCE : 0;
}

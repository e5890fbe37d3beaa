import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { useDrawDistance } from '../../ui';

/** Returns the props of the FlashList under a search bar, and scrolls that list to its top when `query` changes. */
export function useSearchListProps<Item>(listRef: RefObject<FlashListRef<Item> | null>, query: string) {
  const drawDistance = useDrawDistance(query);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listRef, query]);
  return {
    drawDistance,
    // A row that moves to the top must come into view, not push itself above the visible rows.
    maintainVisibleContentPosition: { disabled: true },
    keyboardShouldPersistTaps: 'handled',
    // In a browser, keyboardDismissMode also blurs the search bar when a keystroke scrolls the list to the top.
    onScrollBeginDrag: Keyboard.dismiss,
  } as const;
}

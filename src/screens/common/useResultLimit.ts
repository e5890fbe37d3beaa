import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MIN_LIST_ROW_HEIGHT } from '../../ui';

/** A list of results takes at most this share of the window's height. */
const MAX_LIST_HEIGHT_RATIO = 0.8;

/**
 * Limits the results of `query` to one screen, so that a keystroke costs the same however many rows match.
 * While a list omits results, it takes `limitedListProps`, which remove the limit when the user scrolls.
 */
export function useResultLimit(query: string) {
  const { height } = useWindowDimensions();
  const [unlimitedQuery, setUnlimitedQuery] = useState<string>();
  const removeLimit = () => setUnlimitedQuery(query);
  const isLimited = query !== '' && query !== unlimitedQuery;
  return {
    limit: isLimited ? Math.ceil((height * MAX_LIST_HEIGHT_RATIO) / MIN_LIST_ROW_HEIGHT) : Infinity,
    limitedListProps: { onScroll: removeLimit, onEndReached: removeLimit, onEndReachedThreshold: 0.1 },
  };
}

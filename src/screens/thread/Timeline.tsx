import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useAppSelector } from '../../state/hooks';
import { selectTimeline, type TimelineItem } from '../../state/timeline';
import { createStyles, DRAW_DISTANCE, EmptyState, IconButton, shadows, spacing, useFormat, useNow } from '../../ui';
import { TimelineRow } from './TimelineRow';

const BOTTOM_ANCHORED = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
/** Enough for a screen reader to reach the next item. */
const INITIAL_DRAW_DISTANCE = 20;
const TARGET_OFFSET = { viewOffset: -spacing.xl };

type TimelineProps = { clientId: string; targetItemId?: string };

export const Timeline = memo(function Timeline({ clientId, targetItemId }: TimelineProps) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const format = useFormat();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [hasDragged, setHasDragged] = useState(false);
  const [isLayoutReset, setIsLayoutReset] = useState(false);
  const items = useAppSelector((state) => selectTimeline(state, clientId));
  const now = useNow();
  const [initialIndex] = useState(() => items.findIndex((item) => item.row.id === targetItemId));

  // Sending shows the new message even when the list is scrolled far back.
  const lastSentId = items.findLast(
    (item) => item.type === 'message' && item.row.direction === 'out' && item.row.kind === 'manual',
  )?.row.id;
  const shownSentId = useRef(lastSentId);
  useEffect(() => {
    if (shownSentId.current !== lastSentId) listRef.current?.scrollToEnd();
    shownSentId.current = lastSentId;
  }, [lastSentId]);

  useEffect(() => {
    if (isLayoutReset) void listRef.current?.scrollToIndex({ index: initialIndex, animated: false, ...TARGET_OFFSET });
  }, [isLayoutReset, initialIndex]);

  if (items.length === 0) return <EmptyState icon="message" title={t('empty.title')} message={t('empty.message')} />;

  /** Computed for the rendered rows only, because converting thousands of times to the account's zone is slow. */
  function getDayLabel(item: TimelineItem, previousItem: TimelineItem | undefined): string | undefined {
    const isFirstOfDay =
      !previousItem || format.toDateValue(previousItem.occurredAt) !== format.toDateValue(item.occurredAt);
    return isFirstOfDay ? format.relativeDay(item.occurredAt) : undefined;
  }

  /**
   * FlashList updates its estimated offsets only up to `initialScrollIndex`. With tall items, later ones then overlap
   * the target and show in its place.
   */
  function resetLayout(): void {
    listRef.current?.clearLayoutCacheOnUpdate();
    setIsLayoutReset(true);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    setIsFarFromEnd(contentSize.height - contentOffset.y > 2 * layoutMeasurement.height);
  }

  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        data={items}
        // The first drag raises it. Raised by a timer, it would move the content away from its end.
        drawDistance={hasDragged ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
        extraData={now}
        keyExtractor={(item) => item.row.id}
        getItemType={(item) => item.type}
        renderItem={({ item, index }) => (
          <TimelineRow
            item={item}
            dayLabel={getDayLabel(item, items[index - 1])}
            isHighlighted={item.row.id === targetItemId}
          />
        )}
        initialScrollIndex={initialIndex >= 0 ? initialIndex : undefined}
        initialScrollIndexParams={initialIndex >= 0 ? TARGET_OFFSET : undefined}
        maintainVisibleContentPosition={BOTTOM_ANCHORED}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onLoad={initialIndex >= 0 ? resetLayout : undefined}
        onScroll={handleScroll}
        onScrollBeginDrag={() => setHasDragged(true)}
      />
      {isFarFromEnd && (
        <IconButton
          icon="expand"
          variant="tonal"
          label={t('scrollToLatest')}
          style={styles.scrollButton}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  content: { paddingBottom: spacing.sm },
  scrollButton: { position: 'absolute', right: spacing.md, bottom: spacing.md, boxShadow: shadows.floating },
}));

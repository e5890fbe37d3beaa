import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type RefreshControlProps,
  type ScrollViewInstance,
  type ViewStyle,
} from 'react-native';

import {
  getMinuteOfDay,
  getScheduleForDay,
  layOutVisits,
  listClosedRanges,
  listFreeSlots,
  type Block,
  type MinuteRange,
  type Day,
} from '../../domain/calendar';
import type { Appointment } from '../../state/appointments';
import { useAccount } from '../../state/hooks';
import { createStyles, FAB_CLEARANCE, radii, spacing, Text, Touchable } from '../../ui';
import { FirstFocusListener } from './FirstFocusListener';
import { countDetailLines, VisitBlock } from './VisitBlock';

const HOUR_HEIGHT = 68;
const LABEL_WIDTH = 60;
const DEFAULT_FIRST_MINUTE = 8 * 60;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface DayGridProps {
  day: Day;
  now: number;
  /** The visits of `day`, by start. */
  appointments: readonly Appointment[];
  refreshControl: ReactElement<RefreshControlProps>;
  onBook: (day: Day, time: string) => void;
}

function toOffset(minutes: number): number {
  return (minutes / 60) * HOUR_HEIGHT;
}

function formatMinute(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function getRangeStyle({ start, end }: MinuteRange): ViewStyle {
  return { position: 'absolute', left: 0, right: 0, top: toOffset(start), height: toOffset(end - start) };
}

function getBlockStyle({ start, end, columnIndex, columnCount }: Block<Appointment>): ViewStyle {
  const width = 100 / columnCount;
  return { ...getRangeStyle({ start, end }), left: `${columnIndex * width}%`, right: 'auto', width: `${width}%` };
}

export function DayGrid({ day, now, appointments, refreshControl, onBook }: DayGridProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const account = useAccount();
  const { fontScale } = useWindowDimensions();
  const scrollView = useRef<ScrollViewInstance>(null);
  const blocks = layOutVisits(appointments, day);
  const nowMinute = now >= day.start && now < day.end ? getMinuteOfDay(now, day) : null;

  function scrollToFirstHour(): void {
    const dayStart = Math.min(blocks[0]?.start ?? DEFAULT_FIRST_MINUTE, DEFAULT_FIRST_MINUTE);
    const firstMinute = nowMinute === null ? dayStart : Math.max(dayStart, nowMinute - 150);
    scrollView.current?.scrollTo({ y: toOffset(firstMinute - (firstMinute % 60)), animated: false });
  }
  const handleDayChange = useEffectEvent(scrollToFirstHour);
  useEffect(() => handleDayChange(), [day.date]);

  return (
    <ScrollView
      ref={scrollView}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      onContentSizeChange={(_, height) => height > 0 && scrollToFirstHour()}
    >
      {/* The tab mounts in the background, possibly hours before it first opens. */}
      <FirstFocusListener onFirstFocus={scrollToFirstHour} />
      <View style={styles.grid}>
        {listClosedRanges(getScheduleForDay(account, day, now), day).map((range) => (
          <View key={range.start} style={[getRangeStyle(range), styles.closed]} />
        ))}
        {HOURS.map((hour) => (
          <View key={hour} aria-hidden style={[styles.hour, { top: hour * HOUR_HEIGHT }]}>
            <Text
              variant="caption"
              color="onSurfaceVariant"
              align="center"
              tabular
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {formatMinute(hour * 60)}
            </Text>
            <View style={styles.line} />
          </View>
        ))}
        {nowMinute !== null && (
          <View testID="now-line" style={[styles.now, { top: toOffset(nowMinute) }]}>
            <View style={styles.nowDot} />
          </View>
        )}
        <View style={styles.visits}>
          {listFreeSlots(blocks).map((slot) => (
            <Touchable
              key={slot.start}
              label={t('bookAt', { time: formatMinute(slot.start) })}
              onPress={() => onBook(day, formatMinute(slot.start))}
              style={getRangeStyle(slot)}
            />
          ))}
          {blocks.map((block) => (
            <View key={block.visit.id} style={[getBlockStyle(block), styles.blockFrame]}>
              <VisitBlock
                appointment={block.visit}
                detailLineCount={countDetailLines(toOffset(block.end - block.start), fontScale)}
                style={styles.block}
              />
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingTop: spacing.lg, paddingBottom: FAB_CLEARANCE },
  grid: { height: HOURS.length * HOUR_HEIGHT },
  closed: { left: LABEL_WIDTH, backgroundColor: colors.background },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 24,
    marginTop: -12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: LABEL_WIDTH },
  line: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  visits: { position: 'absolute', top: 0, bottom: 0, left: LABEL_WIDTH + 2, right: spacing.sm },
  blockFrame: { paddingVertical: 1, paddingHorizontal: 2 },
  block: { flex: 1, boxShadow: `0 0 0 1px ${colors.surface}` },
  now: {
    position: 'absolute',
    left: LABEL_WIDTH - 4,
    right: 0,
    height: 2,
    justifyContent: 'center',
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
  nowDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.error },
}));

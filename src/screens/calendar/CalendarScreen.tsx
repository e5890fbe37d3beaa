import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { findVisitsBetween } from '../../domain/appointments';
import { findVisitsOnDay, getDay, shiftDay, type Day } from '../../domain/calendar';
import { joinDetails } from '../../domain/text';
import { selectBookedAppointments } from '../../state/appointments';
import { useAppSelector, useIsCacheLoaded, useRefresh } from '../../state/hooks';
import {
  createStyles,
  Divider,
  Fab,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  SkeletonList,
  spacing,
  useColors,
  useFormat,
  useNow,
} from '../../ui';
import { DayGrid } from './DayGrid';
import { Swipeable } from './Swipeable';
import { WeekAgenda } from './WeekAgenda';
import { WeekStrip } from './WeekStrip';

type Mode = 'day' | 'week';

const DEFAULT_BOOKING_TIME = '09:00';

export const CalendarScreen = memo(function CalendarScreen() {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const now = useNow();
  const isCacheLoaded = useIsCacheLoaded();
  const { isRefreshing, refresh } = useRefresh();
  const [mode, setMode] = useState<Mode>('day');
  // Null follows the clock, so that the screen still shows today after midnight.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);

  const today = getDay(now, format.timeZone);
  const day = chosenDay ?? today;
  const monday = shiftDay(day, -day.weekday);
  const sunday = shiftDay(monday, 6);
  const bookedAppointments = useAppSelector(selectBookedAppointments);
  const weekAppointments = findVisitsBetween(bookedAppointments, monday.start, sunday.end);
  const dayAppointments = findVisitsOnDay(weekAppointments, day);

  const moveWeeks = (weekCount: number) => setChosenDay(shiftDay(day, 7 * weekCount));
  const moveDays = (dayCount: number) => setChosenDay(shiftDay(day, dayCount));

  function openDay(selectedDay: Day): void {
    setChosenDay(selectedDay);
    setMode('day');
  }

  function bookVisit(visitDay: Day, time?: string): void {
    // With no time on today, the editor proposes the next hour.
    const hasStart = time !== undefined || visitDay.date !== today.date;
    const startAt = format.toInstant(visitDay.date, time ?? DEFAULT_BOOKING_TIME);
    router.push({ pathname: '/appointment/new', params: hasStart ? { startAt } : {} });
  }

  const isThisYear = day.date.slice(0, 4) === today.date.slice(0, 4);
  const period = mode === 'day' ? format.pattern(day.start, 'EEEE d') : format.dateRange(monday.start, sunday.start);
  const count = (mode === 'day' ? dayAppointments : weekAppointments).length;
  const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.accent} />;

  return (
    <Screen
      kind="tab"
      title={format.pattern(day.start, isThisYear ? 'LLLL' : 'LLLL yyyy')}
      subtitle={joinDetails(period, isCacheLoaded && t('appointmentCount', { count }))}
      actions={[{ icon: 'today', label: t('common:today'), onPress: () => setChosenDay(null) }]}
    >
      <View style={styles.body}>
        <Row gap="xs" style={styles.toolbar}>
          <IconButton icon="previous" color="accent" label={t('previousWeek')} onPress={() => moveWeeks(-1)} />
          <View style={styles.fill}>
            <SegmentedControl<Mode>
              label={t('view')}
              options={[
                { value: 'day', label: t('day') },
                { value: 'week', label: t('week') },
              ]}
              value={mode}
              onChange={setMode}
            />
          </View>
          <IconButton icon="next" color="accent" label={t('nextWeek')} onPress={() => moveWeeks(1)} />
        </Row>
        {mode === 'day' && (
          <Swipeable testID="week-strip" onSwipe={moveWeeks}>
            <WeekStrip selectedDay={day} today={today} appointments={weekAppointments} onSelect={setChosenDay} />
          </Swipeable>
        )}
        <Divider />
        <Swipeable testID="calendar-page" onSwipe={mode === 'day' ? moveDays : moveWeeks} style={styles.fill}>
          {!isCacheLoaded && <SkeletonList />}
          {isCacheLoaded && mode === 'day' && (
            <DayGrid
              day={day}
              now={now}
              appointments={dayAppointments}
              refreshControl={refreshControl}
              onBook={bookVisit}
            />
          )}
          {isCacheLoaded && mode === 'week' && (
            <WeekAgenda
              selectedDay={day}
              today={today}
              appointments={weekAppointments}
              refreshControl={refreshControl}
              onOpenDay={openDay}
              onBook={bookVisit}
            />
          )}
        </Swipeable>
      </View>
      <Fab icon="add" label={t('newAppointment')} onPress={() => bookVisit(day)} />
    </Screen>
  );
});

const useStyles = createStyles((colors) => ({
  body: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  toolbar: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  fill: { flex: 1 },
}));

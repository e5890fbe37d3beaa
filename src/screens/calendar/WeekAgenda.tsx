import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';

import { findVisitsOnDay, getScheduleForDay, isWorkingDay, listWeekDays, type Day } from '../../domain/calendar';
import type { Appointment } from '../../state/appointments';
import { useAccount } from '../../state/hooks';
import { createStyles, FAB_CLEARANCE, Icon, spacing, Text, Touchable, TOUCH_TARGET, useFormat } from '../../ui';
import { DayBadge } from './DayBadge';
import { VisitBlock } from './VisitBlock';

interface WeekAgendaProps {
  selectedDay: Day;
  today: Day;
  appointments: readonly Appointment[];
  refreshControl: ReactElement<RefreshControlProps>;
  onOpenDay: (day: Day) => void;
  onBook: (day: Day) => void;
}

/** A row per day, because seven columns leave no room for a name on a phone. */
export function WeekAgenda({ selectedDay, today, appointments, refreshControl, onOpenDay, onBook }: WeekAgendaProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const account = useAccount();
  const format = useFormat();
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {listWeekDays(selectedDay).map((day) => {
        const visits = findVisitsOnDay(appointments, day);
        const isToday = day.date === today.date;
        const emptyLabel = t(isWorkingDay(getScheduleForDay(account, day, today.start), day) ? 'freeDay' : 'closedDay');
        return (
          <View key={day.start} style={styles.day}>
            <View style={styles.badge}>
              <DayBadge
                role="button"
                label={format.longDate(day.start)}
                day={day}
                isToday={isToday}
                isSelected={isToday}
                onPress={() => onOpenDay(day)}
              />
            </View>
            <View style={styles.visits}>
              {visits.map((appointment) => (
                <VisitBlock key={appointment.id} appointment={appointment} detailLineCount={1} />
              ))}
              {visits.length === 0 && (
                <Touchable
                  label={`${emptyLabel}. ${t('bookOn', { date: format.longDate(day.start) })}`}
                  onPress={() => onBook(day)}
                  style={styles.empty}
                >
                  <Text color="onSurfaceVariant">{emptyLabel}</Text>
                  <Icon name="add" color="accent" />
                </Touchable>
              )}
            </View>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingBottom: FAB_CLEARANCE },
  day: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  badge: { width: 64 },
  visits: { flex: 1, justifyContent: 'center', gap: 6 },
  empty: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
}));

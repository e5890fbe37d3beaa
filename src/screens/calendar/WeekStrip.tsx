import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findVisitsOnDay, listWeekDays, type Day } from '../../domain/calendar';
import type { Appointment } from '../../state/appointments';
import { createStyles, radii, spacing, useFormat } from '../../ui';
import { DayBadge } from './DayBadge';

interface WeekStripProps {
  selectedDay: Day;
  today: Day;
  appointments: readonly Appointment[];
  onSelect: (day: Day) => void;
}

export function WeekStrip({ selectedDay, today, appointments, onSelect }: WeekStripProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const format = useFormat();
  return (
    <View role="tablist" aria-label={t('week')} style={styles.strip}>
      {listWeekDays(selectedDay).map((day) => {
        const count = findVisitsOnDay(appointments, day).length;
        return (
          <View key={day.start} style={styles.day}>
            <DayBadge
              role="tab"
              label={`${format.longDate(day.start)}, ${t('appointmentCount', { count })}`}
              day={day}
              isToday={day.date === today.date}
              isSelected={day.date === selectedDay.date}
              onPress={() => onSelect(day)}
            />
            <View style={[styles.dot, count > 0 && styles.filledDot]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  filledDot: { backgroundColor: colors.accent },
}));

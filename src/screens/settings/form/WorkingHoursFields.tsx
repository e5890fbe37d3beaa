import { Fragment, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTimeRanges, type DayHours } from '../../../domain/workingHours';
import { useAccount } from '../../../state/hooks';
import {
  Card,
  Divider,
  FieldError,
  Row,
  spacing,
  Switch,
  SwitchRow,
  Text,
  Touchable,
  useFormat,
  useToday,
} from '../../../ui';
import { DayHoursSheet } from './DayHoursSheet';
import { useAccountFormContext } from './useAccountForm';

export const HOURS_FIELDS = ['workingHours', 'closedOnHolidays'] as const;

export function WorkingHoursFields() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const today = useToday();
  const nextHoliday = useAccount().holidays.find((date) => date >= today);
  const { control } = useAccountFormContext();
  const { field: hours, fieldState } = useController({ control, name: 'workingHours' });
  const { field: closedOnHolidays } = useController({ control, name: 'closedOnHolidays' });
  const [editedDay, setEditedDay] = useState<DayHours>();

  function updateDay(changedDay: DayHours, appliesToOpenDays = false): void {
    const isAffected = (day: DayHours): boolean =>
      day.weekday === changedDay.weekday || (appliesToOpenDays && day.open);
    hours.onChange(hours.value.map((day) => (isAffected(day) ? { ...changedDay, weekday: day.weekday } : day)));
    setEditedDay(undefined);
  }

  return (
    <>
      <Card>
        <Text variant="caption" color="onSurfaceVariant">
          {t('hours.help')}
        </Text>
        <View>
          {hours.value.map((day) => (
            <Fragment key={day.weekday}>
              <Divider />
              <DayRow
                day={day}
                onPress={() => setEditedDay({ ...day, open: true })}
                onToggle={(open) => updateDay({ ...day, open })}
              />
            </Fragment>
          ))}
        </View>
        <FieldError message={fieldState.error?.message} />
      </Card>
      <Card>
        <SwitchRow
          icon="holiday"
          label={t('hours.holidays')}
          description={
            nextHoliday && t('hours.nextHoliday', { date: format.weekdayDate(format.toInstant(nextHoliday)) })
          }
          value={closedOnHolidays.value}
          onValueChange={closedOnHolidays.onChange}
        />
      </Card>
      {editedDay && <DayHoursSheet initialDay={editedDay} onSave={updateDay} onClose={() => setEditedDay(undefined)} />}
    </>
  );
}

function DayRow({ day, onPress, onToggle }: { day: DayHours; onPress: () => void; onToggle: (open: boolean) => void }) {
  const { t } = useTranslation('settings');
  const name = useFormat().weekday(day.weekday);
  const ranges = day.open ? getTimeRanges(day).map(({ start, end }) => `${start}–${end}`) : [t('status.closed')];
  return (
    <Row gap="lg">
      <Touchable label={`${name}: ${ranges.join(', ')}`} onPress={onPress} style={styles.day}>
        <Text variant="bodyStrong">{name}</Text>
        <Text color={day.open ? 'accent' : 'onSurfaceVariant'} align="right" tabular>
          {ranges.join('\n')}
        </Text>
      </Touchable>
      <Switch label={name} value={day.open} onValueChange={onToggle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findHoursError, type DayHours } from '../../../domain/workingHours';
import { Button, FieldError, Row, Sheet, SwitchRow, TimeField, useFormat } from '../../../ui';

/** The usual split day of a Greek shop. */
const SPLIT_HOURS = { end: '14:00', secondStart: '17:00', secondEnd: '21:00' };

type DayHoursSheetProps = {
  initialDay: DayHours;
  onSave: (day: DayHours, appliesToOpenDays: boolean) => void;
  onClose: () => void;
};

export function DayHoursSheet({ initialDay, onSave, onClose }: DayHoursSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const [day, setDay] = useState(initialDay);
  const [appliesToOpenDays, setAppliesToOpenDays] = useState(false);
  const errorCode = findHoursError(day);

  function toggleSplit(isSplit: boolean): void {
    const singleEnd = initialDay.secondStart ? day.end : initialDay.end;
    setDay(isSplit ? { ...day, ...SPLIT_HOURS } : { ...day, end: singleEnd, secondStart: null, secondEnd: null });
  }

  function renderRange(startKey: 'start' | 'secondStart', endKey: 'end' | 'secondEnd') {
    const { [startKey]: start, [endKey]: end } = day;
    if (!start || !end) return null;
    return (
      <Row gap="md" align="flex-start">
        <TimeField
          label={t(`hours.${startKey}`)}
          value={start}
          onChange={(time) => setDay({ ...day, [startKey]: time })}
          style={styles.time}
        />
        <TimeField
          label={t(`hours.${endKey}`)}
          value={end}
          hint={end < start ? t('hours.nextDay') : undefined}
          onChange={(time) => setDay({ ...day, [endKey]: time })}
          style={styles.time}
        />
      </Row>
    );
  }

  return (
    <Sheet
      visible
      title={format.weekday(day.weekday)}
      onClose={onClose}
      footer={
        <Button label={t('common:done')} disabled={errorCode !== null} onPress={() => onSave(day, appliesToOpenDays)} />
      }
    >
      {renderRange('start', 'end')}
      {renderRange('secondStart', 'secondEnd')}
      {errorCode && <FieldError message={t(`errors.${errorCode}`)} />}
      <SwitchRow
        label={t('hours.split')}
        description={t('hours.splitHelp')}
        value={!!day.secondStart}
        onValueChange={toggleSplit}
      />
      <SwitchRow label={t('hours.applyToAll')} value={appliesToOpenDays} onValueChange={setAppliesToOpenDays} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ time: { flex: 1 } });

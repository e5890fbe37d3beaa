import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ChipGroup, DateField, FormTextField, Row, TimeField } from '../../ui';
import type { AppointmentFormOutput, AppointmentFormValues } from './appointmentForm';

const PRESET_DURATIONS = ['30', '60', '90', '120', '240'] as const;
const CUSTOM_DURATION = 'custom';

interface TimeCardProps {
  control: Control<AppointmentFormValues, unknown, AppointmentFormOutput>;
  children: ReactNode;
}

export function TimeCard({ control, children }: TimeCardProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });
  const { field: duration } = useController({ control, name: 'durationMin' });
  const [isCustom, setIsCustom] = useState(!PRESET_DURATIONS.some((preset) => preset === duration.value));

  function chooseDuration(value: string): void {
    setIsCustom(value === CUSTOM_DURATION);
    if (value !== CUSTOM_DURATION) duration.onChange(value);
  }

  return (
    <Card>
      <Row align="flex-start">
        <DateField
          label={t('editor.date')}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
          style={styles.date}
        />
        <TimeField
          label={t('editor.time')}
          value={time.field.value}
          error={time.fieldState.error?.message}
          onChange={time.field.onChange}
          style={styles.time}
        />
      </Row>
      <ChipGroup<string>
        showLabel
        label={t('editor.duration')}
        options={[
          ...PRESET_DURATIONS.map((value) => ({ value, label: t(`editor.durations.${value}`) })),
          { value: CUSTOM_DURATION, label: t('editor.customDuration') },
        ]}
        value={isCustom ? CUSTOM_DURATION : duration.value}
        onChange={chooseDuration}
      />
      {isCustom && (
        <FormTextField
          control={control}
          name="durationMin"
          label={t('editor.durationMinutes')}
          inputMode="numeric"
          maxLength={3}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2, maxWidth: 120 } });

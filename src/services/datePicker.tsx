import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

/** Values are wall-clock strings: yyyy-MM-dd in date mode and HH:mm in time mode. */
export type DatePickerTriggerProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  displayValue: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  children: ReactNode;
};

export interface DatePicker {
  /** Wraps `children` in a control that opens the picker. */
  Trigger: ComponentType<DatePickerTriggerProps>;
}

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// A day without a clock change, on which every wall-clock time exists.
const REFERENCE_DATE = new Date(2027, 0, 15);

function parseValue(value: string | undefined, mode: 'date' | 'time'): Date | undefined {
  return value ? parse(value, VALUE_PATTERNS[mode], REFERENCE_DATE) : undefined;
}

function SystemPickerTrigger({
  mode,
  label,
  value,
  displayValue,
  minimumDate,
  maximumDate,
  onChange,
  children,
}: DatePickerTriggerProps) {
  const { t, i18n } = useTranslation();
  const [sheetValue, setSheetValue] = useState<Date>();
  const options = { mode, minimumDate: parseValue(minimumDate, 'date'), maximumDate: parseValue(maximumDate, 'date') };

  function commitValue(date: Date): void {
    setSheetValue(undefined);
    onChange(format(date, VALUE_PATTERNS[mode]));
  }

  function openPicker(): void {
    const initialValue = parseValue(value, mode) ?? new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...options,
        value: initialValue,
        is24Hour: true,
        firstDayOfWeek: 1,
        onValueChange: (_, date) => commitValue(date),
      });
    } else {
      setSheetValue(initialValue);
    }
  }

  return (
    <>
      <Touchable label={`${label}: ${displayValue}`} onPress={openPicker}>
        {children}
      </Touchable>
      {sheetValue && (
        <Sheet
          visible
          title={label}
          onClose={() => setSheetValue(undefined)}
          footer={<Button label={t('done')} onPress={() => commitValue(sheetValue)} />}
        >
          <DateTimePicker
            {...options}
            value={sheetValue}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // iOS takes the hour cycle from the locale: en-GB has 24 hours, el-GR has 12.
            locale={mode === 'date' && i18n.language === 'el' ? 'el-GR' : 'en-GB'}
            onValueChange={(_, date) => setSheetValue(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

export const deviceDatePicker: DatePicker = { Trigger: SystemPickerTrigger };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

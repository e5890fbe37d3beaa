import { createContext, use } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DatePicker, DatePickerTriggerProps } from '../services/datePicker';
import { Field, ValueBox } from './Field';
import { useFormat } from './useFormat';

export const DatePickerContext = createContext<DatePicker | null>(null);

type PickerFieldProps = Omit<DatePickerTriggerProps, 'children'> & {
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

function PickerField({ error, hint, style, ...triggerProps }: PickerFieldProps) {
  const datePicker = use(DatePickerContext);
  if (!datePicker) throw new Error('DateField and TimeField must be rendered inside UiProvider.');
  return (
    <Field label={triggerProps.label} error={error} hint={hint} style={style}>
      <datePicker.Trigger {...triggerProps}>
        <ValueBox
          value={triggerProps.displayValue}
          icon={triggerProps.mode === 'date' ? 'calendar' : 'hours'}
          invalid={!!error}
        />
      </datePicker.Trigger>
    </Field>
  );
}

type DateFieldProps = Omit<PickerFieldProps, 'mode' | 'displayValue'>;

/** `value`, `minimumDate` and `maximumDate` are wall-clock dates (yyyy-MM-dd). */
export function DateField(props: DateFieldProps) {
  const format = useFormat();
  return (
    <PickerField
      {...props}
      mode="date"
      displayValue={props.value && format.weekdayDate(format.toInstant(props.value))}
    />
  );
}

/** `value` is a wall-clock time (HH:mm). */
export function TimeField(props: Omit<DateFieldProps, 'minimumDate' | 'maximumDate'>) {
  return <PickerField {...props} mode="time" displayValue={props.value} />;
}

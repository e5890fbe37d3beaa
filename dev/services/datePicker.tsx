import { TextInput, View } from 'react-native';

import type { DatePicker, DatePickerTriggerProps } from '../../src/services/datePicker';

function BrowserInputTrigger({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  children,
}: DatePickerTriggerProps) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}

function TextInputTrigger({ label, value, onChange, children }: DatePickerTriggerProps) {
  return (
    <View>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </View>
  );
}

/** Lays a transparent HTML date or time input over the field. */
export const browserDatePicker: DatePicker = { Trigger: BrowserInputTrigger };

/** Takes the value as typed text, for screen tests. */
export const textDatePicker: DatePicker = { Trigger: TextInputTrigger };

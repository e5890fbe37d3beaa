import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardTypeOptions } from 'react-native';

import { ChipGroup, Column, FormTextField } from '../../ui';

interface PresetFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  presets: { value: string; label: string }[];
  customLabel: string;
  customHint?: string;
  suffix?: string;
  keyboardType: KeyboardTypeOptions;
}

/** Offers the usual values of a text field as chips, and the field itself for any other value. */
export function PresetField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  presets,
  customLabel,
  customHint,
  suffix,
  keyboardType,
}: PresetFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isTyping, setIsTyping] = useState(false);
  const isCustom = isTyping || !presets.some((preset) => preset.value === field.value);

  function selectOption(value: string | null): void {
    setIsTyping(value === null);
    if (value !== null) field.onChange(value);
  }

  return (
    <Column>
      <ChipGroup<string | null>
        label={label}
        showLabel
        options={[...presets, { value: null, label: t('other') }]}
        value={isCustom ? null : field.value}
        onChange={selectOption}
      />
      {isCustom && (
        <FormTextField
          control={control}
          name={name}
          label={customLabel}
          hint={customHint}
          suffix={suffix}
          keyboardType={keyboardType}
          autoFocus={isTyping}
          selectTextOnFocus
          onFocus={() => setIsTyping(true)}
        />
      )}
    </Column>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, FormTextField } from '../../../ui';
import { useAccountFormContext } from './useAccountForm';

const PRESET_RATES = ['24', '13', '6', '0'];
const CUSTOM_RATE = 'custom';

export function VatRateField() {
  const { t } = useTranslation(['settings', 'common']);
  const { control } = useAccountFormContext();
  const { field } = useController({ control, name: 'defaultVatRateBps' });
  const [isCustom, setIsCustom] = useState(!PRESET_RATES.includes(field.value));
  const options = [
    ...PRESET_RATES.map((value) => ({ value, label: `${value}%` })),
    { value: CUSTOM_RATE, label: t('common:other') },
  ];

  function selectRate(value: string): void {
    setIsCustom(value === CUSTOM_RATE);
    if (value !== CUSTOM_RATE) field.onChange(value);
  }

  return (
    <>
      <ChipGroup
        showLabel
        label={t('vat.title')}
        options={options}
        value={isCustom ? CUSTOM_RATE : field.value}
        onChange={selectRate}
      />
      {isCustom && (
        <FormTextField
          selectTextOnFocus
          control={control}
          name="defaultVatRateBps"
          label={t('vat.custom')}
          hint={t('vat.customHint')}
          inputMode="decimal"
          suffix="%"
        />
      )}
    </>
  );
}

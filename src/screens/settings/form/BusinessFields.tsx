import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, FormTextField } from '../../../ui';
import { TRADES, useAccountFormContext } from './useAccountForm';

export const BUSINESS_FIELDS = ['businessName', 'trade', 'vatNumber'] as const;

export function BusinessFields() {
  const { t } = useTranslation('settings');
  const { control, setFocus } = useAccountFormContext();
  const { field: trade } = useController({ control, name: 'trade' });
  const tradeOptions = TRADES.map((value) => ({
    value,
    label: t(`trades.${value}`),
    icon: value === 'other' ? ('otherTrade' as const) : value,
  }));
  return (
    <>
      <FormTextField
        control={control}
        name="businessName"
        label={t('business.name')}
        placeholder={t('business.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="organization"
        onSubmitEditing={() => setFocus('vatNumber')}
      />
      <ChipGroup
        showLabel
        label={t('business.trade')}
        options={tradeOptions}
        value={trade.value}
        onChange={trade.onChange}
      />
      <FormTextField
        control={control}
        name="vatNumber"
        label={t('business.vatNumber')}
        hint={t('business.vatNumberHint')}
        inputMode="numeric"
        autoComplete="off"
      />
    </>
  );
}

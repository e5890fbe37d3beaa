import { useTranslation } from 'react-i18next';

import { PresetField } from '../../common/PresetField';
import { VAT_PRESETS } from '../../quotes/quoteForms';
import { useAccountFormContext } from './useAccountForm';

export function VatRateField() {
  const { t } = useTranslation('settings');
  const { control } = useAccountFormContext();
  return (
    <PresetField
      control={control}
      name="defaultVatRateBps"
      label={t('vat.title')}
      presets={VAT_PRESETS}
      customLabel={t('vat.custom')}
      customHint={t('vat.customHint')}
      suffix="%"
      keyboardType="decimal-pad"
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Card, Text } from '../../ui';
import { AccountFormScreen } from './form/AccountFormScreen';
import { VatRateField } from './form/VatRateField';

export function VatScreen() {
  const { t } = useTranslation('settings');
  return (
    <AccountFormScreen title={t('vat.title')} fields={['defaultVatRateBps']}>
      <Card>
        <Text color="onSurfaceVariant">{t('vat.help')}</Text>
        <VatRateField />
      </Card>
    </AccountFormScreen>
  );
}

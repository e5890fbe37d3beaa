import { useTranslation } from 'react-i18next';

import { Card } from '../../ui';
import { AccountFormScreen } from './form/AccountFormScreen';
import { BUSINESS_FIELDS, BusinessFields } from './form/BusinessFields';

export function BusinessScreen() {
  const { t } = useTranslation('settings');
  return (
    <AccountFormScreen title={t('business.title')} fields={BUSINESS_FIELDS}>
      <Card>
        <BusinessFields />
      </Card>
    </AccountFormScreen>
  );
}

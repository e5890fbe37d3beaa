import { useTranslation } from 'react-i18next';

import { AccountFormScreen } from './form/AccountFormScreen';
import { HOURS_FIELDS, WorkingHoursFields } from './form/WorkingHoursFields';

export function HoursScreen() {
  const { t } = useTranslation('settings');
  return (
    <AccountFormScreen title={t('hours.title')} fields={HOURS_FIELDS}>
      <WorkingHoursFields />
    </AccountFormScreen>
  );
}

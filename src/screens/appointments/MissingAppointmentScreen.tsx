import { useTranslation } from 'react-i18next';

import { MissingRowScreen } from '../common/MissingRowScreen';

export function MissingAppointmentScreen() {
  const { t } = useTranslation('calendar');
  return <MissingRowScreen title={t('appointment')} icon="calendar" message={t('missing')} />;
}

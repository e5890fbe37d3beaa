import { useTranslation } from 'react-i18next';

import { MissingRowScreen } from '../clients/MissingRowScreen';

export function MissingAppointmentScreen() {
  const { t } = useTranslation('calendar');
  return <MissingRowScreen title={t('appointment')} icon="calendar" message={t('missing')} />;
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Quote } from '../../state/quotes';
import { Button } from '../../ui';

export function BookAppointmentButton({ quote, variant }: { quote: Quote; variant?: 'tonal' }) {
  const { t } = useTranslation('quotes');
  const note = `${quote.number} · ${quote.lines[0]?.description}`;
  return (
    <Button
      variant={variant}
      icon="appointment"
      label={t('bookAppointment')}
      onPress={() => router.push({ pathname: '/appointment/new', params: { clientId: quote.clientId, note } })}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRow } from '../../state/hooks';
import { MissingRowScreen } from '../clients/MissingRowScreen';
import { ScheduledMessageForm } from './ScheduledMessageForm';

export function NewScheduledMessageScreen() {
  const prefill = useLocalSearchParams<{ clientId?: string; body?: string; sendAt?: string }>();
  return <ScheduledMessageForm prefill={prefill} />;
}

export function EditScheduledMessageScreen() {
  const { t } = useTranslation('scheduled');
  const { scheduledMessageId } = useLocalSearchParams<{ scheduledMessageId: string }>();
  const scheduledMessage = useRow('scheduledMessages', scheduledMessageId);

  if (!scheduledMessage) return <MissingRowScreen title={t('edit')} icon="schedule" message={t('missing')} />;
  return <ScheduledMessageForm scheduledMessage={scheduledMessage} prefill={scheduledMessage} />;
}

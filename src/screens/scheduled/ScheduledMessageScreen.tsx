import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow } from '../../state/hooks';
import { MissingRowScreen } from '../common/MissingRowScreen';
import { ScheduledMessageForm } from './ScheduledMessageForm';

/** Starts from the client's draft. The text is no route parameter, because the router would decode `%20` in its links. */
export function NewScheduledMessageScreen() {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const client = useRow('clients', clientId);
  const [prefill] = useState({ clientId, body: client?.messageDraft });
  return <ScheduledMessageForm prefill={prefill} />;
}

export function EditScheduledMessageScreen() {
  const { t } = useTranslation('scheduled');
  const { scheduledMessageId } = useLocalSearchParams<{ scheduledMessageId: string }>();
  const scheduledMessage = useRow('scheduledMessages', scheduledMessageId);

  if (!scheduledMessage) return <MissingRowScreen title={t('edit')} icon="schedule" message={t('missing')} />;
  return <ScheduledMessageForm scheduledMessage={scheduledMessage} prefill={scheduledMessage} />;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { translateErrorCode } from '../../i18n';
import { useServices } from '../../services/context';
import { useCommand } from '../../state/useCommand';

export type Channel = Row<'messages'>['channel'];

export interface MessageSender {
  isSending: boolean;
  errorMessage: string | null;
  clearError(): void;
  /** Resolves to whether the text left the composer: an SMS was queued, or the share sheet took it. */
  send(channel: Channel, body: string): Promise<boolean>;
}

export function useSendMessage(clientId: string): MessageSender {
  const { t } = useTranslation('messaging');
  const { shareSheet } = useServices();
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const createMessage = useCommand((api, channel: Channel, body: string) =>
    api.POST('/messages', { body: { clientId, channel, body } }),
  );

  async function sendSms(body: string): Promise<boolean> {
    const result = await createMessage.run('sms', body);
    if (!result.ok) setErrorMessage(translateErrorCode(result.error.code, 'messaging'));
    return result.ok;
  }

  async function shareToViber(body: string): Promise<boolean> {
    try {
      if ((await shareSheet.shareText(body)) === 'dismissed') return false;
    } catch {
      setErrorMessage(t('composer.shareFailed'));
      return false;
    }
    const result = await createMessage.run('viber_share', body);
    if (!result.ok) setErrorMessage(t('composer.shareNotRecorded'));
    return true;
  }

  async function send(channel: Channel, body: string): Promise<boolean> {
    setErrorMessage(null);
    setIsSending(true);
    const hasLeft = await (channel === 'sms' ? sendSms(body) : shareToViber(body));
    setIsSending(false);
    return hasLeft;
  }

  return { isSending, errorMessage, clearError: () => setErrorMessage(null), send };
}

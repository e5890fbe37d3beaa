import { useState } from 'react';

import type { Row } from '../../api/types';
import { translateErrorCode } from '../../i18n';
import { useCommand } from '../../state/useCommand';
import { useViberShare } from './useViberShare';

export type Channel = Row<'messages'>['channel'];

interface MessageSender {
  isSending: boolean;
  errorMessage: string | null;
  clearError(): void;
  /** Resolves to whether the text left the composer: an SMS was queued, or the share sheet took it. */
  send(channel: Channel, body: string): Promise<boolean>;
}

export function useSendMessage(clientId: string): MessageSender {
  const shareToViber = useViberShare(clientId);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const createMessage = useCommand((api, body: string) =>
    api.POST('/messages', { body: { clientId, channel: 'sms', body } }),
  );

  async function sendSms(body: string): Promise<boolean> {
    const result = await createMessage.run(body);
    if (!result.ok) setErrorMessage(translateErrorCode(result.error.code, 'messaging'));
    return result.ok;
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

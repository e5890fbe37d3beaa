import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { joinDetails } from '../../domain/text';
import { translateErrorCode } from '../../i18n';
import { useIsOnline } from '../../state/hooks';
import { useCommand } from '../../state/useCommand';
import { Bubble, Button, showToast, Text, useDialogs, useFormat, type IconName } from '../../ui';
import { useCopyText } from '../common/useCopyText';
import { LinkedText } from './LinkedText';

type Message = Row<'messages'>;

const STATUS_ICONS: Record<Message['status'], IconName> = {
  queued: 'pending',
  sent: 'sent',
  delivered: 'delivered',
  failed: 'failed',
};

export function MessageBubble({ message }: { message: Message }) {
  const { t } = useTranslation('messaging');
  const format = useFormat();
  const copyText = useCopyText();
  const copyBody = () => copyText(message.body);

  const isOutgoingSms = message.direction === 'out' && message.channel === 'sms';
  const hasNamedSender = message.direction === 'in' && !message.phone.startsWith('+');
  const details = [
    hasNamedSender && message.phone,
    message.kind === 'automatic_reply' && t('bubble.automaticReply'),
    message.channel === 'viber_share' && t('bubble.sharedToViber'),
    format.time(message.createdAt),
    isOutgoingSms && t(`status.${message.status}`),
  ];

  return (
    <Bubble
      direction={message.direction}
      text={<LinkedText text={message.body} onLongPress={copyBody} />}
      meta={joinDetails(...details)}
      metaIcon={isOutgoingSms ? STATUS_ICONS[message.status] : undefined}
      failed={message.status === 'failed'}
      onLongPress={copyBody}
    >
      {message.failureReason && (
        <Text variant="caption" color="error" align="right">
          {t(`errors.${message.failureReason}`)}
        </Text>
      )}
      {message.status === 'failed' && message.failureReason !== 'expired' && (
        <ResendButton key={message.id} message={message} />
      )}
    </Bubble>
  );
}

function ResendButton({ message }: { message: Message }) {
  const { t } = useTranslation('messaging');
  const { confirm } = useDialogs();
  const isOnline = useIsOnline();
  const resend = useCommand((api, id: string) => api.POST('/messages/{id}/resend', { params: { path: { id } } }));

  async function resendMessage() {
    if (message.failureReason === 'outcome_unknown') {
      const isConfirmed = await confirm({
        title: t('bubble.resendUnknownTitle'),
        message: t('bubble.resendUnknownMessage'),
        confirmLabel: t('bubble.resend'),
      });
      if (!isConfirmed) return;
    }
    const result = await resend.run(message.id);
    if (!result.ok) showToast({ tone: 'error', message: translateErrorCode(result.error.code, 'messaging') });
  }

  return (
    <Button
      compact
      variant="tonal"
      icon="retry"
      label={t('bubble.resend')}
      disabled={!isOnline}
      loading={resend.isRunning}
      onPress={resendMessage}
    />
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { Bubble, Text, useFormat } from '../../ui';
import { useCopyText } from '../common/useCopyText';

export function ScheduledMessageBubble({ scheduledMessage }: { scheduledMessage: Row<'scheduledMessages'> }) {
  const { t } = useTranslation(['scheduled', 'messaging']);
  const format = useFormat();
  const copyText = useCopyText();
  const { id, body, sendAt, status, failureReason } = scheduledMessage;
  const hasFailed = status === 'failed';

  return (
    <Bubble
      direction="out"
      variant="scheduled"
      text={body}
      meta={t(hasFailed ? 'notSent' : 'willSend', { when: format.relativeDayTime(sendAt, { inline: true }) })}
      metaIcon={hasFailed ? 'failed' : 'schedule'}
      failed={hasFailed}
      onPress={() => router.push(`/scheduled-message/${id}`)}
      onLongPress={() => copyText(body)}
    >
      {failureReason && (
        <Text variant="caption" color="error" align="right">
          {t(`messaging:errors.${failureReason}`)}
        </Text>
      )}
    </Bubble>
  );
}

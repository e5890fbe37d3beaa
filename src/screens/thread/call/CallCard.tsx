import { useTranslation } from 'react-i18next';

import type { Row } from '../../../api/types';
import { CardBubble, useFormat } from '../../../ui';
import { AnsweredCallCard } from './AnsweredCallCard';
import { UnansweredCallCard } from './UnansweredCallCard';

export function CallCard({ call }: { call: Row<'calls'> }) {
  const { t } = useTranslation('thread');
  const format = useFormat();

  if (call.phase !== 'ended') {
    return (
      <CardBubble
        direction={call.direction}
        icon="call"
        title={t('call.live')}
        subtitle={format.time(call.startedAt)}
      />
    );
  }
  return call.status === 'answered' ? <AnsweredCallCard call={call} /> : <UnansweredCallCard call={call} />;
}

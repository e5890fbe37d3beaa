import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../../api/types';
import { CardBubble, IconButton, Text, useFormat } from '../../../ui';
import { CallSummary } from './CallSummary';
import { NoReplyNotice } from './NoReplyNotice';
import { RecordingPlayer } from './RecordingPlayer';
import { TranscriptSheet } from './TranscriptSheet';

export function AnsweredCallCard({ call }: { call: Row<'calls'> }) {
  const { t } = useTranslation('thread');
  const format = useFormat();
  const [isTranscriptOpen, setIsTranscriptOpen] = useRecyclingState(false, [call.id]);
  const isIncoming = call.direction === 'in';

  return (
    <CardBubble
      direction={call.direction}
      icon={isIncoming ? 'callIncoming' : 'callOutgoing'}
      tone="success"
      title={t(isIncoming ? 'call.incoming' : 'call.outgoing')}
      subtitle={`${format.time(call.startedAt)} · ${format.clock(call.durationSec)}`}
      trailing={
        call.hasTranscript && (
          <IconButton icon="transcript" label={t('transcript.title')} onPress={() => setIsTranscriptOpen(true)} />
        )
      }
    >
      {call.hasRecording && <RecordingPlayer call={call} />}
      {!call.hasRecording && call.summaryState === 'none' && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('call.noRecording')}
        </Text>
      )}
      <CallSummary call={call} />
      <NoReplyNotice outcome={call.automaticReply} />
      {isTranscriptOpen && <TranscriptSheet call={call} onClose={() => setIsTranscriptOpen(false)} />}
    </CardBubble>
  );
}

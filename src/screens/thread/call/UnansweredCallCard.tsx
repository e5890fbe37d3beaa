import { useTranslation } from 'react-i18next';

import type { Row } from '../../../api/types';
import { formatPhoneNumber } from '../../../domain/phoneNumbers';
import { getClientNumber } from '../../../state/calls/selectors';
import { Button, CardBubble, useFormat } from '../../../ui';
import { useCallBlocker, useStartCall } from '../../call/useStartCall';
import { useCallbackReminder } from '../../tasks/useCallTasks';
import { AddedLabel } from './AddedLabel';
import { NoReplyNotice } from './NoReplyNotice';

type Call = Row<'calls'>;

function getTitleKey({ status, endReason }: Call) {
  if (status === 'missed') return 'call.missed';
  if (endReason === 'no_answer') return 'call.noAnswer';
  if (endReason === 'busy' || endReason === 'declined') return 'call.busy';
  return endReason === 'cancelled' ? 'call.cancelled' : 'call.failed';
}

function getDetailKey({ status, endReason }: Call) {
  if (status === 'missed' && endReason === 'declined') return 'call.youDeclined';
  return status === 'missed' && endReason === 'busy' ? 'call.youWereBusy' : undefined;
}

export function UnansweredCallCard({ call }: { call: Call }) {
  const { t } = useTranslation(['thread', 'common']);
  const time = useFormat().time(call.startedAt);
  const startCall = useStartCall();
  const callBlocker = useCallBlocker();
  const isIncoming = call.direction === 'in';
  const phoneNumber = getClientNumber(call);
  const detailKey = getDetailKey(call);

  return (
    <CardBubble
      direction={call.direction}
      icon={isIncoming ? 'callMissed' : 'callOutgoing'}
      tone={isIncoming ? 'error' : 'warning'}
      title={t(getTitleKey(call))}
      titleColor={isIncoming ? 'error' : undefined}
      subtitle={detailKey ? `${time} · ${t(detailKey)}` : time}
      trailing={
        !!phoneNumber && (
          <Button
            compact
            variant="tonal"
            label={t('common:call')}
            accessibilityLabel={t('call.callNumber', { number: formatPhoneNumber(phoneNumber) })}
            disabled={callBlocker !== null}
            onPress={() => startCall({ phoneNumber })}
          />
        )
      }
    >
      {isIncoming ? <NoReplyNotice outcome={call.automaticReply} /> : <CallAgainReminder call={call} />}
    </CardBubble>
  );
}

function CallAgainReminder({ call }: { call: Call }) {
  const { t } = useTranslation('thread');
  const { isAdded, addTask } = useCallbackReminder({ callId: call.id, clientId: call.clientId });
  if (isAdded) return <AddedLabel label={t('call.reminderAdded')} />;
  return <Button compact variant="tonal" icon="reminder" label={t('call.remindMe')} onPress={addTask} />;
}

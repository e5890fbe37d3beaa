import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/text';
import type { Appointment } from '../../state/appointments';
import { useIsPending } from '../../state/hooks';
import { CardBubble, Row, StatusChip, useFormat } from '../../ui';
import { formatVisitTime, STATUS_TONES } from './appointmentText';

export function AppointmentBubble({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat();
  const isPending = useIsPending(appointment.id);
  const { status } = appointment;
  return (
    <CardBubble
      direction="out"
      icon="appointment"
      tone={STATUS_TONES[status]}
      title={`${format.weekdayDate(appointment.startAt)}, ${formatVisitTime(format, appointment)}`}
      subtitle={joinDetails(appointment.address, appointment.note) || t('appointment')}
      onPress={() => router.push(`/appointment/${appointment.id}`)}
    >
      {(status !== 'scheduled' || isPending) && (
        <Row justify="flex-end" wrap>
          {isPending && <StatusChip tone="warning" icon="pending" label={t('common:pendingSync')} />}
          {status !== 'scheduled' && <StatusChip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />}
        </Row>
      )}
    </CardBubble>
  );
}

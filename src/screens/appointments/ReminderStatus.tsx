import { useTranslation } from 'react-i18next';

import { HOUR_OFFSET_MIN } from '../../domain/appointments';
import type { Appointment } from '../../state/appointments';
import { useClientRows, useIsOnline, useIsPending } from '../../state/hooks';
import { useOutbox } from '../../state/useOutbox';
import { Banner, useFormat } from '../../ui';
import { DetailRow } from './DetailRow';
import { ReminderRefusalBanner } from './ReminderRefusalBanner';

export function ReminderStatus({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isPending = useIsPending(appointment.id);
  const reminder = useClientRows('scheduledMessages', appointment.clientId)
    .filter((message) => message.appointmentId === appointment.id)
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
    .at(-1);

  // The server sends the reminder as it stands until the change to the appointment reaches it.
  if (isPending && !isOnline && reminder?.status === 'pending') {
    const time = format.relativeDayTime(reminder.sendAt, { inline: true });
    return <Banner rounded icon="warning" message={t('reminder.unsynced', { time })} />;
  }
  if (appointment.status !== 'scheduled') return null;
  if (appointment.reminderRefusal) {
    return (
      <ReminderRefusalBanner
        refusal={appointment.reminderRefusal}
        clientId={appointment.clientId}
        startAt={appointment.startAt}
        onChooseHour={() =>
          outbox.update('appointments', appointment.id, { reminderOffsetMin: HOUR_OFFSET_MIN, reminderRefusal: null })
        }
      />
    );
  }

  function describeReminder(): string {
    if (appointment.reminderOffsetMin !== null && isPending) return t('reminder.awaitingSync');
    if (appointment.reminderOffsetMin === null || !reminder || reminder.status === 'cancelled')
      return t('reminder.none');
    return t(`reminder.${reminder.status}`, { time: format.relativeDayTime(reminder.sendAt, { inline: true }) });
  }

  return <DetailRow icon="reminder" text={describeReminder()} />;
}

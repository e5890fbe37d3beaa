import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getAvailableOffsets, HOUR_OFFSET_MIN } from '../../domain/appointments';
import type { Appointment } from '../../state/appointments';
import { Banner, useFormat, useNow } from '../../ui';

interface ReminderRefusalBannerProps {
  refusal: NonNullable<Appointment['reminderRefusal']>;
  clientId: string;
  startAt: string;
  onChooseHour: () => void;
}

/** Says why no reminder will be sent, with the remedy if there is one. */
export function ReminderRefusalBanner({ refusal, clientId, startAt, onChooseHour }: ReminderRefusalBannerProps) {
  const { t } = useTranslation('calendar');
  const { timeZone } = useFormat();
  const now = useNow();
  if (refusal === 'too_late' && getAvailableOffsets(startAt, timeZone, now).includes(HOUR_OFFSET_MIN)) {
    const action = { label: t('reminder.useHour'), onPress: onChooseHour };
    return <Banner rounded icon="warning" message={t('reminder.tooLateForDay')} action={action} />;
  }
  const addMobile = { label: t('reminder.addMobile'), onPress: () => router.push(`/client/${clientId}`) };
  return (
    <Banner
      rounded
      icon="warning"
      message={t(`errors.${refusal}`)}
      action={refusal === 'no_mobile' ? addMobile : undefined}
    />
  );
}

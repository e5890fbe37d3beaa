import { useTranslation } from 'react-i18next';

import {
  buildConfirmationText,
  buildOnMyWayText,
  getArrivalTime,
  ON_MY_WAY_PATTERN,
} from '../../domain/appointmentMessages';
import type { Appointment } from '../../state/appointments';
import { useAccount } from '../../state/hooks';
import { useDialogs, useFormat } from '../../ui';
import { useDraftMessage } from '../messaging/useDraftMessage';

const TRAVEL_TIMES_MIN = [10, 20, 30, 45, 60];

interface AppointmentDrafts {
  draftConfirmation(appointment: Pick<Appointment, 'clientId' | 'startAt' | 'address'>): void;
  draftOnMyWay(clientId: string): Promise<void>;
}

/** Each draft opens in the client's thread, where the technician reads it and sends it. */
export function useAppointmentDrafts(): AppointmentDrafts {
  const { t } = useTranslation('calendar');
  const account = useAccount();
  const format = useFormat();
  const { chooseAction } = useDialogs();
  const draftMessage = useDraftMessage();

  return {
    draftConfirmation: (appointment) => draftMessage(appointment.clientId, buildConfirmationText(account, appointment)),
    async draftOnMyWay(clientId) {
      const options = TRAVEL_TIMES_MIN.map((travelMin) => {
        const value = getArrivalTime(Date.now(), travelMin);
        return {
          value,
          icon: 'hours' as const,
          label: t('onMyWay.option', { duration: format.duration(travelMin) }),
          description: t('onMyWay.arrival', { time: format.time(value) }),
        };
      });
      const arrivalTime = await chooseAction({ title: t('onMyWay.title'), options });
      if (arrivalTime) draftMessage(clientId, buildOnMyWayText(account, arrivalTime), ON_MY_WAY_PATTERN);
    },
  };
}

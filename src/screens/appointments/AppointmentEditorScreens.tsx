import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { HOUR_MS } from '../../domain/timeUnits';
import { useRow } from '../../state/hooks';
import { AppointmentEditor } from './AppointmentEditor';
import { MissingAppointmentScreen } from './MissingAppointmentScreen';

const DEFAULT_DURATION_MIN = 60;

type NewAppointmentParams = { clientId?: string; startAt?: string; address?: string; note?: string };

export function NewAppointmentScreen() {
  const { clientId, startAt = '', address, note = '' } = useLocalSearchParams<NewAppointmentParams>();
  const client = useRow('clients', clientId);
  const [nextHour] = useState(() => Math.ceil(Date.now() / HOUR_MS) * HOUR_MS);
  const initial = {
    clientId: client?.id ?? clientId ?? '',
    startAt: new Date(Date.parse(startAt) || nextHour).toISOString(),
    durationMin: DEFAULT_DURATION_MIN,
    address: address || (client?.address ?? ''),
    note,
  };
  return <AppointmentEditor initial={initial} />;
}

export function EditAppointmentScreen() {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const appointment = useRow('appointments', appointmentId);
  // The editor keeps the row as it was opened, so that a delete on another phone does not close it under the user.
  const [openedAppointment, setOpenedAppointment] = useState(appointment);
  if (appointment && !openedAppointment) setOpenedAppointment(appointment);
  if (!openedAppointment) return <MissingAppointmentScreen />;
  return <AppointmentEditor initial={openedAppointment} appointment={openedAppointment} />;
}

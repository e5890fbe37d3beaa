import type { Appointment } from '../../../src/state/appointments';
import { buildBaseRow } from './base';

export function buildAppointment(
  fields: Pick<Appointment, 'clientId' | 'startAt'> & Partial<Appointment>,
): Appointment {
  return {
    ...buildBaseRow(),
    durationMin: 60,
    address: '',
    note: '',
    status: 'scheduled',
    reminderOffsetMin: null,
    reminderRefusal: null,
    ...fields,
    startAt: new Date(fields.startAt).toISOString(),
  };
}

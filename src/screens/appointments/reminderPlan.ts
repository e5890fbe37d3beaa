import type { Row } from '../../api/types';
import { getAvailableOffsets } from '../../domain/appointments';
import { getSmsPhone } from '../../domain/clients';
import type { Appointment } from '../../state/appointments';
import type { AppointmentFormValues } from './appointmentForm';

export type ReminderPlan = Pick<Appointment, 'reminderOffsetMin' | 'reminderRefusal'>;

interface ReminderInput {
  choice: AppointmentFormValues['reminder'];
  startAt: string;
  client: Row<'clients'> | undefined;
  timeZone: string;
  now: number;
  /** The appointment being edited. */
  appointment?: Appointment;
}

/** Predicts the server's decision on a reminder, so that the editor can explain it offline too. */
export function planReminder({ choice, startAt, client, timeZone, now, appointment }: ReminderInput): ReminderPlan {
  const availableOffsets = getAvailableOffsets(startAt, timeZone, now);
  const lacksMobile = client !== undefined && getSmsPhone(client) === null;
  if (choice === 'automatic') {
    return { reminderOffsetMin: lacksMobile ? null : (availableOffsets[0] ?? null), reminderRefusal: null };
  }
  if (choice === null) return { reminderOffsetMin: null, reminderRefusal: null };
  if (lacksMobile) return { reminderOffsetMin: choice, reminderRefusal: 'no_mobile' };
  // An accepted reminder stands while nothing that it depends on changes, even if it has already been sent.
  const isStanding =
    appointment?.reminderRefusal === null &&
    appointment.startAt === startAt &&
    appointment.reminderOffsetMin === choice &&
    appointment.clientId === client?.id;
  return {
    reminderOffsetMin: choice,
    reminderRefusal: isStanding || availableOffsets.includes(choice) ? null : 'too_late',
  };
}

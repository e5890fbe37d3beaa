import { createSelector } from '@reduxjs/toolkit';

import type { Row } from '../api/types';
import { getEndTime } from '../domain/appointments';
import type { RootState } from './rootReducer';
import { selectCurrentId, selectRows } from './selectors';

export type Appointment = Row<'appointments'>;

/** The appointments that occupy time in the calendar, by start. */
export const selectBookedAppointments = createSelector(
  [(state: RootState) => selectRows(state, 'appointments')],
  (appointments) =>
    appointments
      .filter((appointment) => appointment.status !== 'cancelled')
      .sort((first, second) => (first.startAt + first.id < second.startAt + second.id ? -1 : 1)),
);

export const selectScheduledAppointments = createSelector([selectBookedAppointments], (appointments) =>
  appointments.filter((appointment) => appointment.status === 'scheduled'),
);

/** Returns the client's first scheduled appointment that has not ended at `now`. */
export function selectNextAppointment(state: RootState, clientId: string, now: number): Appointment | undefined {
  const currentId = selectCurrentId(state, clientId);
  return selectScheduledAppointments(state).find(
    (appointment) => appointment.clientId === currentId && getEndTime(appointment) > now,
  );
}

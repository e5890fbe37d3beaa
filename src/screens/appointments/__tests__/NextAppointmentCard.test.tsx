import { screen } from '@testing-library/react-native';

import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { NextAppointmentCard } from '../NextAppointmentCard';

const client = buildClient();

function renderCard(...visits) {
  const appointments = visits.map((visit) => buildAppointment({ clientId: client.id, ...visit }));
  const rows = { clients: [client], appointments };
  return renderApp({ element: <NextAppointmentCard />, now: '2027-01-11T11:00+02:00', rows });
}

test("shows today's first visit that is still to come", async () => {
  await renderCard(
    { startAt: '2027-01-11T15:00+02:00' },
    { startAt: '2027-01-11T08:00+02:00' },
    { startAt: '2027-01-11T11:30+02:00', status: 'cancelled' },
    { startAt: '2027-01-11T12:30+02:00', address: 'Πατησίων 80' },
  );

  expect(screen.getByText('12:30 · Μαρία Παπαδάκη')).toBeOnTheScreen();
  expect(screen.getByText('Next · Πατησίων 80')).toBeOnTheScreen();
});

test('shows nothing when the next visit is tomorrow', async () => {
  await renderCard({ startAt: '2027-01-12T00:30+02:00' });

  expect(screen.queryByRole('button')).toBeNull();
});

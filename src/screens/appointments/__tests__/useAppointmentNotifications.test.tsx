import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createOutbox } from '../../../state/outbox';

const client = buildClient();
const appointment = buildAppointment({ clientId: client.id, startAt: '2027-01-11T12:30+02:00', address: 'Αιόλου 12' });

async function renderOffline(appointments) {
  const rows = { clients: [client], appointments };
  const app = await renderApp({ element: <View />, now: '2027-01-11T09:00+02:00', isOnline: false, rows });
  return { ...app, outbox: createOutbox(app.store), notifications: app.services.localNotifications };
}

test('a visit booked offline gets a notification 30 minutes before', async () => {
  const { outbox, notifications } = await renderOffline([]);

  await act(async () => outbox.create('appointments', appointment));

  expect(notifications.scheduled).toEqual([
    {
      time: Date.parse('2027-01-11T12:00+02:00'),
      title: 'Appointment at 12:30',
      body: 'Μαρία Παπαδάκη · Αιόλου 12',
      path: `/appointment/${appointment.id}`,
    },
  ]);
});

test('moving a visit moves its notification', async () => {
  const { outbox, notifications } = await renderOffline([appointment]);

  await act(async () => outbox.update('appointments', appointment.id, { startAt: '2027-01-14T10:00:00.000Z' }));

  expect(notifications.scheduled).toMatchObject([{ time: Date.parse('2027-01-14T09:30Z') }]);
});

test.each([
  ['cancelling the visit', ({ outbox }) => outbox.update('appointments', appointment.id, { status: 'cancelled' })],
  ['deleting the client', ({ outbox }) => outbox.remove('clients', client.id)],
  ['signing out', ({ runtime }) => runtime.signOut()],
])('%s removes the notification', async (_, applyChange) => {
  const app = await renderOffline([appointment]);
  expect(app.notifications.scheduled).toHaveLength(1);

  await act(async () => applyChange(app));

  expect(app.notifications.scheduled).toEqual([]);
});
